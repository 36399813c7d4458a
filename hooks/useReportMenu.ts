import { useMessages } from '@/context/locale';
import { useServices } from '@/context/services';
import type { Period } from '@/domain/period';
import { summaryMessages } from '@/i18n/messages/summary';
import { createReportCsv, createReportPdf } from '@/operations/report';
import { shareFile } from '@/operations/shareFile';
import { showMenu } from '@/store/dialogStore';

import { useAction } from './useAction';
import { useErrorReporter } from './useErrorReporter';

export function useReportMenu(period: Period): { openReportMenu: () => void; isPreparing: boolean } {
  const services = useServices();
  const messages = useMessages(summaryMessages);
  const reportError = useErrorReporter();

  const shareReport = useAction(async (format: 'pdf' | 'csv') => {
    const path =
      format === 'pdf' ? await createReportPdf(services, period) : createReportCsv(services, period);
    shareFile(services, path, format).catch(reportError);
  });

  return {
    isPreparing: shareReport.isRunning,
    openReportMenu: () =>
      showMenu(messages.shareReport, [
        {
          label: messages.reportPdf,
          hint: messages.reportPdfHint,
          icon: 'document-text-outline',
          tone: 'info',
          onPress: () => shareReport.run('pdf'),
        },
        {
          label: messages.reportCsv,
          hint: messages.reportCsvHint,
          icon: 'grid-outline',
          tone: 'success',
          onPress: () => shareReport.run('csv'),
        },
      ]),
  };
}
