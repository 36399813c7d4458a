import { Fragment, useCallback, useMemo, useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/screens/Screen';
import { ScreenBody } from '@/components/ui/screens/ScreenBody';
import { TabHeader } from '@/components/ui/screens/TabHeader';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useFormatter, useMessages } from '@/context/locale';
import { usePalette } from '@/context/theme';
import { createPeriodSelection, resolvePeriod } from '@/domain/period';
import { useQuery } from '@/hooks/queries/useQuery';
import { useReportMenu } from '@/hooks/useReportMenu';
import { useToday } from '@/hooks/useToday';
import { commonMessages } from '@/i18n/messages/common';
import { summaryMessages } from '@/i18n/messages/summary';
import type { Services } from '@/operations/services';
import { getSummary } from '@/operations/summary';

import { MonthlyChart } from './MonthlyChart';
import { PeriodPicker } from './PeriodPicker';
import { SummaryFigures } from './SummaryFigures';

export function SummaryScreen(): ReactElement {
  const common = useMessages(commonMessages);
  const messages = useMessages(summaryMessages);
  const { formatDate } = useFormatter();
  const palette = usePalette();
  const today = useToday();
  const [selection, setSelection] = useState(() => createPeriodSelection(today));
  const period = useMemo(() => resolvePeriod(selection, today), [selection, today]);
  const summaries = useQuery(useCallback((services: Services) => getSummary(services, period), [period]));
  const { openReportMenu, isPreparing } = useReportMenu(period);

  const monthName = formatDate(period.startDate, 'month');
  const periodNames = {
    thisMonth: monthName,
    lastMonth: monthName,
    year: String(selection.year),
    custom: undefined,
  };

  return (
    <Screen>
      <TabHeader title={common.tabs.summary}>
        {isPreparing ? (
          <ActivityIndicator className="size-12" color={palette.text} />
        ) : (
          <IconButton label={messages.shareReport} icon="share-outline" onPress={openReportMenu} />
        )}
      </TabHeader>
      <ScreenBody hasTabBar>
        <PeriodPicker
          selection={selection}
          onChange={(change) => setSelection({ ...selection, ...change })}
        />
        {summaries.map((summary) => (
          <Fragment key={summary.currency}>
            {summaries.length > 1 && <SectionTitle title={summary.currency} />}
            <SummaryFigures
              summary={summary}
              period={period}
              periodName={periodNames[selection.kind]}
              comparesWithPreviousMonth={selection.kind === 'lastMonth'}
            />
            <MonthlyChart months={summary.months} currency={summary.currency} />
          </Fragment>
        ))}
      </ScreenBody>
    </Screen>
  );
}
