import { estimatedOneRepMax, recordHolder } from '../analytics';
import { lastDays, type Day } from '../calendar';
import type { Exercise } from '../exercise';
import type { Lift, Performance } from '../session';
import { loadableKg, type Rack } from './rounding';

/** A training max leaves room under the true one, so that every rep of a hard week is a clean one. */
export const TRAINING_MAX_SHARE = 0.9;
const RECENT_DAYS = 90;
// Beyond this, a set says more about endurance than about strength.
const MOST_TELLING_REPS = 12;

export type TrainingMaxSuggestion = {
  loadKg: number;
  oneRepMaxKg: number;
  /** The set that the estimate comes from. */
  basis: Lift & { date: Day };
};

export function suggestTrainingMax(
  performances: readonly Performance[],
  { equipment, tracking }: Pick<Exercise, 'equipment' | 'tracking'>,
  rack: Rack,
  today: Day,
): TrainingMaxSuggestion | null {
  if (tracking !== 'weight') return null;
  const lifts = performances
    .filter(({ date }) => date >= lastDays(RECENT_DAYS, today).from)
    .flatMap(({ date, lifts }) => lifts.map((lift) => ({ ...lift, date })))
    .filter(({ load, reps }) => load > 0 && reps <= MOST_TELLING_REPS);
  const basis = recordHolder(lifts, 'oneRepMax', tracking);
  if (!basis) return null;

  const oneRepMaxKg = estimatedOneRepMax(basis.load, basis.reps);
  return {
    loadKg: loadableKg(oneRepMaxKg * TRAINING_MAX_SHARE, equipment, rack),
    oneRepMaxKg,
    basis,
  };
}
