import {
  CHART_PERIODS,
  monthlyAverages,
  type Point,
  type Series,
} from '@rackside/domain/analytics';
import { mondayOf, monthOf, type Day } from '@rackside/domain/calendar';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Column, Loaded, Row, SectionHeading, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { useUser } from '@/hooks/useUser';
import { spacing } from '@/theme';

import { Change } from './Change';
import { Hint } from './Hint';
import { Plot } from './Plot';
import { QuietTabs } from './QuietTabs';
import type { PeriodChoice } from './usePeriod';
import { useScale, type Quantity } from './useScale';

// These swing from one point to the next, so years of them read only as averages.
const SWINGING: Quantity[] = ['volume', 'soreness', 'recovery'];
const MOST_SWINGING_POINTS = 120;

type ChartProps = {
  athleteId: string;
  title: string;
  quantity: Quantity;
  /** What the athlete should log next while there is no line yet. */
  hint: string;
};

type Props = ChartProps & {
  /** `undefined` until its `source` has been read. */
  series: Series | undefined;
  source: Pick<UseQueryResult, 'error' | 'refetch'>;
  period: PeriodChoice;
  /** Beside the title. */
  aside?: ReactNode;
  /** Controls between the title and the chart. */
  children?: ReactNode;
};

export function ChartCard({
  series,
  source: { error, refetch },
  period,
  aside,
  children,
  ...chart
}: Props): ReactElement {
  const { t } = useTranslation();
  const { title } = chart;
  return (
    <Card role="group" aria-label={title}>
      <SectionHeading title={title} aside={aside} />
      {children}
      <View style={series ? styles.chart : styles.awaited}>
        <Loaded query={{ data: series, error, refetch }}>
          {(points) => <Chart series={points} {...chart} />}
        </Loaded>
      </View>
      <QuietTabs
        label={t('progress.chart.period', { title })}
        options={CHART_PERIODS.map((value) => ({
          value,
          label: t(`progress.chart.periods.${value}`),
        }))}
        value={period.chosen}
        onChange={period.choose}
      />
    </Card>
  );
}

function Chart({
  athleteId,
  title,
  quantity,
  hint,
  series,
}: ChartProps & { series: Series }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const scale = useScale(quantity);
  const thisMonday = mondayOf(useToday());
  const isOwn = useUser().id === athleteId;
  const [markedDay, setMarkedDay] = useState<Day | null>(null);
  const isAveraged = SWINGING.includes(quantity) && series.length > MOST_SWINGING_POINTS;
  const drawn = useMemo(
    () => (isAveraged ? monthlyAverages(series) : series),
    [isAveraged, series],
  );

  const [first, latest] = [series[0], series.at(-1)];
  const nextStep = <Hint message={isOwn ? hint : t('progress.chart.clientHint')} />;
  if (!first || !latest) return nextStep;

  const touched = drawn.find(({ date }) => date === markedDay);
  const marked = touched ?? latest;
  const captionOf = ({ date }: Point): string => {
    if (touched && isAveraged)
      return t('progress.chart.average', { month: format.month(monthOf(date)) });
    const day = format.day(date);
    if (quantity === 'volume') {
      return date === thisMonday
        ? t('progress.chart.thisWeek')
        : t('progress.chart.weekOf', { day });
    }
    return date === latest.date ? t('progress.chart.latest', { day }) : format.day(date, 'medium');
  };

  return (
    <>
      <Row align="flex-end">
        <Column grow gap="none">
          <Text variant="numeralLarge">{scale.text(marked.value)}</Text>
          <Text variant="caption" tone="muted">
            {captionOf(marked)}
          </Text>
        </Column>
        {scale.showsChange && marked !== first && (
          <Column gap="xs" align="flex-end">
            <Change difference={marked.value - first.value} text={scale.text} />
            <Text variant="caption" tone="muted">
              {t('progress.chart.since', { day: format.day(first.date) })}
            </Text>
          </Column>
        )}
      </Row>
      {first === latest ? (
        nextStep
      ) : (
        <Plot
          series={drawn}
          scale={scale}
          label={t('progress.chart.summary', {
            title,
            first: scale.text(first.value),
            from: format.day(first.date),
            last: scale.text(latest.value),
            to: format.day(latest.date),
          })}
          marked={touched ?? drawn.at(-1)!}
          onMark={setMarkedDay}
        />
      )}
      {isAveraged && (
        <Text variant="caption" tone="muted" align="center">
          {t('progress.chart.averaged')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.md },
  // As tall as a chart, so that the tabs stay under the thumb while another period is read.
  awaited: { height: 265 },
});
