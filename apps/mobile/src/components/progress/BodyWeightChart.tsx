import { bodyWeightSeries, periodReaching } from '@rackside/domain/analytics';
import { isWithin } from '@rackside/domain/calendar';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useBodyWeights } from '@/hooks/useBodyWeights';
import { useLatestWeighIn } from '@/hooks/useLatestWeighIn';
import { useToday } from '@/hooks/useToday';

import { ChartCard } from './ChartCard';
import { usePeriod } from './usePeriod';

type Props = { athleteId: string; aside?: ReactNode };

export function BodyWeightChart({ athleteId, aside }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const latest = useLatestWeighIn(athleteId);
  const period = usePeriod(periodReaching(latest?.date ?? today, today));
  const weighIns = useBodyWeights(athleteId, period.range);
  const series = useMemo(
    () =>
      weighIns.data &&
      bodyWeightSeries(weighIns.data.filter(({ date }) => isWithin(date, period.range))),
    [weighIns.data, period.range],
  );

  return (
    <ChartCard
      athleteId={athleteId}
      title={t('progress.bodyWeight.title')}
      hint={t('progress.bodyWeight.hint')}
      quantity="bodyWeight"
      series={series}
      source={weighIns}
      period={period}
      aside={aside}
    />
  );
}
