import type { BodyWeightOn, WeighIn } from '../body';
import { addDays, mondayOf, type Day } from '../calendar';
import type { Muscle, Tracking } from '../exercise';
import type { Lift, Performance, Session, SessionLog } from '../session';
import { groupBy } from './groupBy';
import {
  effectiveLoad,
  estimatedOneRepMax,
  isWarmUp,
  movesBodyWeight,
  sessionVolume,
  type LoadContext,
} from './load';

export type Point = { date: Day; value: number };
/** At most one point a day, oldest first. */
export type Series = Point[];

const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);
export const mean = (values: number[]): number => sum(values) / values.length;
const highest = (values: number[]): number => Math.max(...values);

function perDay(readings: readonly Point[], combine: (values: number[]) => number): Series {
  return [...groupBy(readings, ({ date }) => date)]
    .map(([date, sameDay]) => ({ date, value: combine(sameDay.map(({ value }) => value)) }))
    .sort((a, b) => (a.date < b.date ? -1 : 1));
}

export function bodyWeightSeries(weighIns: readonly WeighIn[]): Series {
  return perDay(
    weighIns.map(({ date, weightKg }) => ({ date, value: weightKg })),
    mean,
  );
}

/** `oneRepMax` and `load` are kg, and `duration` is seconds. */
export type StrengthMeasure = 'oneRepMax' | 'load' | 'reps' | 'duration';

/** What can be charted for each kind of exercise, the default first. */
export const STRENGTH_MEASURES: Record<Tracking, readonly [StrengthMeasure, ...StrengthMeasure[]]> =
  {
    weight: ['oneRepMax', 'load', 'reps'],
    bodyweight: ['oneRepMax', 'reps'],
    assisted: ['oneRepMax', 'reps'],
    timed: ['duration', 'load'],
  };

function measureOf(measure: StrengthMeasure, lift: Lift, load: number): number {
  switch (measure) {
    case 'oneRepMax':
      return estimatedOneRepMax(load, lift.reps);
    case 'load':
      return load;
    case 'reps':
      return lift.reps;
    case 'duration':
      return lift.durationSec ?? 0;
  }
}

/** Each day's best set of one exercise. Warm-ups, and sets with nothing to measure, are left out. */
export function strengthSeries(
  performances: readonly Pick<Performance, 'date' | 'lifts'>[],
  measure: StrengthMeasure,
  tracking: Tracking,
  bodyWeightOn: BodyWeightOn,
): Series {
  const readings = performances.flatMap(({ date, lifts }) => {
    const bodyWeight = bodyWeightOn(date);
    if (measure === 'oneRepMax' && movesBodyWeight(tracking) && bodyWeight === null) return [];
    return lifts
      .filter((lift) => !isWarmUp(lift))
      .map((lift) => measureOf(measure, lift, effectiveLoad(lift.load, tracking, bodyWeight)))
      .filter((value) => value > 0)
      .map((value) => ({ date, value }));
  });
  return perDay(readings, highest);
}

export function recoverySeries(sessions: readonly Pick<Session, 'date' | 'recovery'>[]): Series {
  return perDay(
    sessions.flatMap(({ date, recovery }) => (recovery === null ? [] : { date, value: recovery })),
    mean,
  );
}

/** One muscle's soreness or, for `null`, the mean over the muscles that were rated that day. */
export function sorenessSeries(
  sessions: readonly Pick<Session, 'date' | 'soreness'>[],
  muscle: Muscle | null,
): Series {
  return perDay(
    sessions.flatMap(({ date, soreness }) =>
      soreness
        .filter((entry) => muscle === null || entry.muscle === muscle)
        .map(({ level }) => ({ date, value: level })),
    ),
    mean,
  );
}

/** Each week's volume in kg, dated by its Monday. A week off between two trained weeks is 0. */
export function weeklyVolumeSeries(logs: readonly SessionLog[], context: LoadContext): Series {
  const trained = perDay(
    logs
      .filter(({ sets }) => sets.length > 0)
      .map((log) => ({ date: mondayOf(log.session.date), value: sessionVolume(log, context) })),
    sum,
  );
  return trained.flatMap((week, index) => {
    const weeks = [week];
    const next = trained[index + 1]?.date ?? week.date;
    for (let date = addDays(week.date, 7); date < next; date = addDays(date, 7)) {
      weeks.push({ date, value: 0 });
    }
    return weeks;
  });
}
