import type { Day } from '../calendar';
import type { WeighIn } from './body.validation';

/** The athlete's weight on a day, in kg. `null` when they have never weighed in. */
export type BodyWeightOn = (day: Day) => number | null;

/** Reads the last weigh-in up to the day. Days before the first weigh-in borrow that one. */
export function bodyWeightLookup(weighIns: readonly WeighIn[]): BodyWeightOn {
  const sorted = [...weighIns].sort((a, b) => (a.date < b.date ? -1 : 1));
  return (day) => {
    let low = 0;
    let high = sorted.length - 1;
    while (low < high) {
      const middle = Math.ceil((low + high) / 2);
      if (sorted[middle]!.date <= day) low = middle;
      else high = middle - 1;
    }
    return sorted[low]?.weightKg ?? null;
  };
}
