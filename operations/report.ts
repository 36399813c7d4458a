import { runWithErrorCode } from '@/domain/errors';
import type { Period } from '@/domain/period';
import type { Report } from '@/domain/report';
import { renderReportCsv } from '@/templates/reportCsv';
import { renderReportHtml } from '@/templates/reportHtml';

import { getToday } from './clock';
import { EXPORT_DIRECTORY } from './directories';
import { loadImageSources } from './images';
import type { Services } from './services';
import { getCurrentPresentation } from './settings';
import { getPeriodFigures } from './summary';

/** Returns the file's path, as createReportCsv does. */
export async function createReportPdf(services: Services, period: Period): Promise<string> {
  const path = getReportPath(period, 'pdf');
  await runWithErrorCode('pdfFailed', async () => {
    const report = buildReport(services, period);
    const { logoPath } = report.issuer;
    const images = await loadImageSources(services, logoPath ? [logoPath] : []);
    await services.printer.printPdf(renderReportHtml(report, images), path);
  });
  return path;
}

export function createReportCsv(services: Services, period: Period): string {
  const path = getReportPath(period, 'csv');
  services.files.writeText(path, renderReportCsv(buildReport(services, period)));
  return path;
}

function buildReport(services: Services, period: Period): Report {
  return {
    period,
    createdDate: getToday(services),
    issuer: services.repository.getProfile(),
    presentation: getCurrentPresentation(services),
    currencyFigures: getPeriodFigures(services, period),
    entries: services.repository.listReportEntries(period),
  };
}

function getReportPath({ startDate, endDate }: Period, extension: string): string {
  return `${EXPORT_DIRECTORY}/report-${startDate}_${endDate}.${extension}`;
}
