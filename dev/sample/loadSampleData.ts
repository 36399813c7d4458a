import { createBlankContent } from '@/domain/documents/documentContent';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { openServices } from '@/operations/appData';
import { confirmBackupSaved } from '@/operations/backup/backupStatus';
import { getToday } from '@/operations/clock';
import { changeStatus } from '@/operations/documents/changeStatus';
import { convertToInvoice } from '@/operations/documents/copyDocument';
import { getDocument } from '@/operations/documents/readDocument';
import { recordPayment } from '@/operations/documents/recordPayment';
import { saveDocument } from '@/operations/documents/saveDocument';
import { signDocument } from '@/operations/documents/signDocument';
import { storeImage } from '@/operations/images';
import { isOnboardingDone, updateProfile } from '@/operations/profile';
import type { PlatformServices, Services } from '@/operations/services';
import { updateSettings } from '@/operations/settings';
import { saveTaxRate } from '@/operations/taxRates';
import { subDays } from 'date-fns/subDays';

import { rasterizeSvg } from '../standIns/browserImages';

import { SAMPLE_BUSINESSES, type SampleBusiness } from './sampleBusinesses';
import { LOGO_SVG, SIGNATURE_SVG } from './sampleImages';

type Outcome = 'draft' | 'sent' | 'rejected' | 'invoiced' | 'partlyPaid' | 'paid';

/** Newest first. */
const JOB_HISTORY: [daysAgo: number, outcome: Outcome][] = [
  [0, 'sent'],
  [3, 'partlyPaid'],
  [4, 'draft'],
  [20, 'invoiced'],
  [22, 'paid'],
  [25, 'paid'],
  [29, 'rejected'],
  [33, 'paid'],
  [47, 'sent'],
  [58, 'paid'],
  [75, 'paid'],
  [90, 'paid'],
  [104, 'paid'],
  [120, 'paid'],
  [150, 'paid'],
  [175, 'paid'],
];

/** Fills a fresh installation through the app's own operations. It leaves existing data alone. */
export async function loadSampleData(platformServices: PlatformServices): Promise<void> {
  const services = await openServices(platformServices);
  if (await isOnboardingDone(services)) return;

  const business = SAMPLE_BUSINESSES[services.device.getLocale().language];
  const logoPath = storeImage(services, await rasterizeSvg(LOGO_SVG), 'png');
  const signaturePath = storeImage(services, await rasterizeSvg(SIGNATURE_SVG), 'png');
  updateProfile(services, { ...business.profile, logoPath, signaturePath });
  updateSettings(services, {
    paymentInstructions: { ...DEFAULT_SETTINGS.paymentInstructions, ...business.paymentInstructions },
  });
  if (business.taxRate) saveTaxRate(services, { ...business.taxRate, id: services.createId() }, true);

  for (const [jobIndex, [daysAgo, outcome]] of [...JOB_HISTORY.entries()].reverse()) {
    addJob({ ...services, getCurrentTime: () => subDays(new Date(), daysAgo) }, business, jobIndex, outcome);
  }
  confirmBackupSaved({ ...services, getCurrentTime: () => subDays(new Date(), 3) });
}

function addJob(
  services: Services,
  { jobs, clients, notes, taxRate }: SampleBusiness,
  jobIndex: number,
  outcome: Outcome,
): void {
  const { repository, createId } = services;
  const { currency, signaturePath } = repository.getProfile();
  const client = clients[jobIndex % clients.length];
  const items = jobs[jobIndex % jobs.length] ?? [];
  const quoteId = createId();

  saveDocument(services, {
    ...createBlankContent('quote', getToday(services), repository.getSettings()),
    id: quoteId,
    type: 'quote',
    currency,
    client: client ? { ...client, id: createId() } : null,
    items: items.map(([description, quantity, unit, unitPriceCents]) => ({
      description,
      quantityThousandths: quantity * 1000,
      unit,
      unitPriceCents,
      taxRate,
      category: null,
    })),
    notes,
    newSignaturePath: outcome === 'draft' ? null : signaturePath,
    ...(jobIndex === 0 && { discountType: 'percent', discountValue: 10_000 }),
  });
  if (outcome === 'draft') return;
  changeStatus(services, quoteId, 'sent');
  if (outcome === 'rejected') changeStatus(services, quoteId, 'rejected');
  if (outcome === 'sent' || outcome === 'rejected') return;

  const invoiceId = convertToInvoice(services, quoteId);
  changeStatus(services, invoiceId, 'sent');
  if (outcome === 'invoiced') return;
  const amountCents = outcome === 'paid' ? getDocument(services, invoiceId).totalCents : 50_000;
  const receiptId = recordPayment(services, invoiceId, {
    amountCents,
    paidDate: getToday(services),
    paymentMethod: currency === 'BRL' ? 'pix' : 'transfer',
  });
  if (signaturePath) signDocument(services, receiptId, signaturePath);
}
