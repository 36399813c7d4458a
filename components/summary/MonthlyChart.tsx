import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';

import { Caption } from '@/components/ui/Caption';
import { Card } from '@/components/ui/cards/Card';
import { Text } from '@/components/ui/Text';
import { useFormatter, useMessages } from '@/context/locale';
import { usePalette } from '@/context/theme';
import { useLayoutWidth } from '@/hooks/useLayoutWidth';
import { capitalizeText } from '@/i18n/formatter';
import { summaryMessages } from '@/i18n/messages/summary';
import { termMessages } from '@/i18n/messages/terms';
import type { MonthlySums } from '@/operations/summary';
import { FONT_FAMILIES, TEXT_SIZES } from '@/theme/typography';

const CHART_HEIGHT = 170;
// With more months, each label is one letter.
const MAX_NAMED_MONTH_COUNT = 7;

export function MonthlyChart({
  months,
  currency,
}: {
  months: MonthlySums[];
  currency: string;
}): ReactElement {
  const palette = usePalette();
  const terms = useMessages(termMessages);
  const messages = useMessages(summaryMessages);
  const { formatDate, formatMoney } = useFormatter();
  const [width, onLayout] = useLayoutWidth();
  const [selectedMonth, setSelectedMonth] = useState<string>();
  const monthsWithData = months.filter(
    ({ invoicedCents, receivedCents }) => invoicedCents + receivedCents > 0,
  );
  const hasData = monthsWithData.length > 0;
  const selectedSums = months.find(({ month }) => month === selectedMonth) ?? monthsWithData.at(-1);

  const series = [
    { yKey: 'invoicedCents', label: terms.figures.invoiced, color: palette.accent },
    { yKey: 'receivedCents', label: terms.figures.received, color: palette.primary },
  ] as const;

  function describeMonth(sums: MonthlySums): string {
    const amounts = series.map(({ yKey, label }) => `${label} ${formatMoney(sums[yKey], currency)}`);
    return `${capitalizeText(formatDate(sums.month, 'shortMonth'))}: ${amounts.join(' · ')}`;
  }

  function formatMonthLabel(month: string): string {
    return capitalizeText(formatDate(month, 'shortMonth')).slice(
      0,
      months.length > MAX_NAMED_MONTH_COUNT ? 1 : 3,
    );
  }

  return (
    <Card>
      <View className="pb-1 pt-3.5" onLayout={onLayout}>
        <View className="flex-row flex-wrap items-center gap-x-3 px-3.5">
          <Text role="heading" weight="semibold" className="grow">
            {messages.chartTitle}
          </Text>
          {series.map(({ label, color }) => (
            <View key={label} aria-hidden className="flex-row items-center gap-1.5">
              <View className="size-2 rounded-full" style={{ backgroundColor: color }} />
              <Caption>{label}</Caption>
            </View>
          ))}
        </View>
        {!hasData && <Caption className="px-8 py-10 text-center">{messages.chartEmpty}</Caption>}
        {hasData && width > 0 && (
          <BarChart
            data={months.map((sums) => ({ ...sums }))}
            xKey="month"
            series={[...series]}
            width={width}
            height={CHART_HEIGHT}
            barRadius={4}
            legend={false}
            // The chart reserves room for the labels of the y axis even when they are hidden.
            formatYLabel={() => ''}
            showHorizontalGridLines={false}
            labelStrategy="show"
            formatXLabel={(month) => formatMonthLabel(String(month))}
            interaction={{
              mode: 'tap',
              onSelect: ({ raw }) => setSelectedMonth(raw?.month),
              onDeselect: () => setSelectedMonth(undefined),
            }}
            accessibilityLabel={months.map(describeMonth).join('. ')}
            theme={{
              background: palette.surface,
              plotBackground: palette.surface,
              text: palette.text,
              mutedText: palette.textMuted,
              typography: { fontFamily: FONT_FAMILIES.regular, axisLabelSize: TEXT_SIZES.caption.fontSize },
            }}
          />
        )}
        {selectedSums && (
          <Caption className="px-3.5 pb-2.5 text-center">{describeMonth(selectedSums)}</Caption>
        )}
      </View>
    </Card>
  );
}
