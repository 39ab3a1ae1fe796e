export type Range = { readonly min: number; readonly max: number };

/** Every numeric range in the product. Weights are kg. */
export const RANGES = {
  sets: { min: 1, max: 20 },
  reps: { min: 1, max: 100 },
  restSec: { min: 0, max: 600 },
  load: { min: 0, max: 1000 },
  rpe: { min: 1, max: 10 },
  recovery: { min: 1, max: 10 },
  soreness: { min: 0, max: 5 },
  bodyWeight: { min: 20, max: 400 },
  weeks: { min: 1, max: 16 },
  dayIndex: { min: 0, max: 6 },
  setNo: { min: 1, max: 999 },
  order: { min: 0, max: 999 },
  durationSec: { min: 1, max: 86_400 },
  percent: { min: 1, max: 150 },
  trainingMax: { min: 1, max: 1000 },
  loadStep: { min: 0.1, max: 50 },
  misses: { min: 1, max: 10 },
  backOffPercent: { min: 1, max: 50 },
} as const satisfies Record<string, Range>;

/** The most characters in a text, or entries in a list. */
export const LIMITS = {
  name: 100,
  notes: 2000,
  instructions: 4000,
  sessionNotes: 10_000,
  routineItems: 50,
  sessionItems: 80,
  plannedSets: 50,
  images: 6,
  plates: 12,
  pushItems: 500,
} as const;
