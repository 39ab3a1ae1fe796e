import {
  movesBodyWeight,
  periodReaching,
  STRENGTH_MEASURES,
  strengthSeries,
  type StrengthMeasure,
} from '@rackside/domain/analytics';
import type { Day } from '@rackside/domain/calendar';
import type { Exercise } from '@rackside/domain/exercise';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLoadContext } from '@/hooks/useLoadContext';
import { usePerformances } from '@/hooks/usePerformances';
import { useToday } from '@/hooks/useToday';

import { ChartCard } from './ChartCard';
import { QuietTabs } from './QuietTabs';
import { usePeriod } from './usePeriod';

type Props = { athleteId: string; exercise: Exercise; lastDate: Day; children?: ReactNode };

/** One exercise over time: its estimated 1RM, or another measure that suits how it is tracked. */
export function ExerciseChart({ athleteId, exercise, lastDate, children }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const period = usePeriod(periodReaching(lastDate, today));
  const performances = usePerformances(athleteId, exercise.id, period.range);
  const context = useLoadContext(athleteId, period.range.from);
  const [picked, setPicked] = useState<StrengthMeasure>();

  const { tracking } = exercise;
  const measures = STRENGTH_MEASURES[tracking];
  const lacksBodyWeight = movesBodyWeight(tracking) && context?.bodyWeightOn(today) === null;
  const measure =
    measures.find((each) => each === picked) ?? (lacksBodyWeight ? 'reps' : measures[0]);
  const series = useMemo(
    () =>
      performances.data &&
      context &&
      strengthSeries(performances.data, measure, tracking, context.bodyWeightOn),
    [performances.data, measure, tracking, context],
  );

  return (
    <ChartCard
      athleteId={athleteId}
      title={t(`progress.strength.measures.${measure}`)}
      hint={
        lacksBodyWeight && measure === 'oneRepMax'
          ? t('progress.strength.needsBodyWeight')
          : t('progress.strength.hint')
      }
      quantity={measure}
      series={series}
      source={performances}
      period={period}
      aside={
        <QuietTabs
          compact
          label={t('progress.strength.measure')}
          options={measures.map((value) => ({
            value,
            label: t(`progress.strength.shortMeasures.${value}`),
          }))}
          value={measure}
          onChange={setPicked}
        />
      }
    >
      {children}
    </ChartCard>
  );
}
