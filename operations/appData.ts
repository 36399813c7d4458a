import { DOCUMENT_TYPES } from '@/domain/documents/document';
import { DEFAULT_PREFIXES } from '@/domain/documents/numbering';
import { createEmptyParty } from '@/domain/parties/party';
import { DEFAULT_SETTINGS } from '@/domain/settings';

import { getTimestamp } from './clock';
import { EXPORT_DIRECTORY, IMAGE_DIRECTORY, PDF_DIRECTORY, STAGING_DIRECTORY } from './directories';
import { runAndLogError } from './runAndLogError';
import { FLAG_NAMES, type FlagStore, type PlatformServices, type Services } from './services';

/** Opens the database, and gives a fresh installation its default rows. */
export async function openServices(platformServices: PlatformServices): Promise<Services> {
  const repository = await platformServices.database.openRepository();
  const services = { ...platformServices, repository };
  if (!repository.hasProfile()) repository.runTransaction(() => insertDefaultRows(services));
  return services;
}

/** Returns the app to the state of a fresh installation. */
export async function deleteAllData(services: Services): Promise<void> {
  const { repository, files, flags } = services;
  repository.runTransaction(() => {
    repository.deleteAllRows();
    insertDefaultRows(services);
  });
  for (const directory of [IMAGE_DIRECTORY, PDF_DIRECTORY, EXPORT_DIRECTORY, STAGING_DIRECTORY]) {
    runAndLogError(services, () => files.deleteDirectory(directory));
  }
  runAndLogError(services, () => files.clearCache());
  runAndLogError(services, () => repository.compactDatabase());
  await removeAllFlags(flags).catch(services.logError);
}

async function removeAllFlags(flags: FlagStore): Promise<void> {
  for (const flagName of FLAG_NAMES) await flags.removeFlag(flagName);
}

function insertDefaultRows(services: Services): void {
  const { repository, device } = services;
  const { language, region, currency } = device.getLocale();
  repository.saveProfile({
    ...createEmptyParty(region),
    id: 'profile',
    logoPath: null,
    signaturePath: null,
    currency,
    updatedAt: getTimestamp(services),
  });
  repository.saveSettings({ ...DEFAULT_SETTINGS, lastPaymentMethod: region === 'BR' ? 'pix' : 'cash' });
  for (const type of DOCUMENT_TYPES) {
    repository.saveNumberingSetting({ type, prefix: DEFAULT_PREFIXES[language][type], nextSeq: 1 });
  }
}
