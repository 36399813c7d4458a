import { openServices } from '@/operations/appData';
import type { Repository } from '@/operations/repository';
import type { PlatformServices } from '@/operations/services';

type Fault = (services: PlatformServices) => Partial<PlatformServices>;

function throwInjectedFault(): never {
  throw new Error('fault injected by the injectFault query parameter');
}

const rejectWithFault = async (): Promise<never> => throwInjectedFault();

function overrideRepository(overrides: Partial<Repository>): Fault {
  return (services) => ({
    database: {
      ...services.database,
      openRepository: async () => ({ ...(await openServices(services)).repository, ...overrides }),
    },
  });
}

const FAULTS: Record<string, Fault> = {
  database: ({ database }) => ({ database: { ...database, openRepository: rejectWithFault } }),
  save: overrideRepository({ runTransaction: throwInjectedFault }),
  render: overrideRepository({ sumDocumentsByMonth: throwInjectedFault }),
  file: ({ files }) => ({
    files: {
      ...files,
      writeBase64: throwInjectedFault,
      writeText: throwInjectedFault,
      openWriter: throwInjectedFault,
    },
  }),
  stalledRead: ({ files }) => ({ files: { ...files, readBase64: () => new Promise(() => undefined) } }),
  pdf: () => ({ printer: { printPdf: rejectWithFault } }),
  share: ({ shareSheet }) => ({ shareSheet: { ...shareSheet, shareFile: rejectWithFault } }),
  image: ({ imageLibrary }) => ({ imageLibrary: { ...imageLibrary, pickImages: rejectWithFault } }),
  permission: ({ imageLibrary, device }) => ({
    imageLibrary: { ...imageLibrary, pickImages: async () => ({ status: 'denied' }) },
    device: { ...device, pickContact: async () => ({ status: 'denied' }) },
  }),
};

export function injectPreviewFault(services: PlatformServices, faultName: string | null): PlatformServices {
  if (faultName === null) return services;
  const fault = FAULTS[faultName];
  if (!fault) {
    throw new Error(`injectFault must be one of ${Object.keys(FAULTS).join(', ')}, received ${faultName}`);
  }
  return { ...services, ...fault(services) };
}
