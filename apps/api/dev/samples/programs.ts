import { starterProgram, type StarterLift } from '@rackside/domain/starters';

const PAIRED = { superset: true } as const;

const WEEKLY_WAVE = ['3x6 @ 75%', '3x5 @ 80%', '2x3 @ 87.5%, 3+ @ 87.5%', '3x5 @ 65%'];
const mainLift = (slug: string, notes: string): StarterLift => [slug, WEEKLY_WAVE, 150, { notes }];

/** The sample coach's program. */
export const STRENGTH_BLOCK = starterProgram(
  {
    name: 'Strength Block',
    summary: 'Three weeks that climb, then a light one.',
    level: 'intermediate',
    needs: 'gym',
    cover: 'back-squat',
    weeks: 4,
    dayIndexes: [0, 1, 3, 4],
    routines: [
      {
        name: 'Lower A',
        lifts: [
          mainLift('deadlift', 'Reset between reps.'),
          ['leg-press', '3x10 RPE 8', 120],
          ['lying-leg-curl', '3x10-12', 75],
          ['plank', '3x45s', 60],
        ],
      },
      {
        name: 'Upper A',
        lifts: [
          mainLift('bench-press', 'Pause the first rep of each set.'),
          ['barbell-row', '3x8 RPE 8', 120],
          ['lateral-raise', '3x12-15', 60, PAIRED],
          ['triceps-pushdown', '3x10-12', 60],
        ],
      },
      {
        name: 'Lower B',
        lifts: [
          mainLift('back-squat', 'Same depth on every rep.'),
          ['romanian-deadlift', '3x8 RPE 7.5', 120],
          ['bulgarian-split-squat', '3x8-10', 90],
          ['standing-calf-raise', '3x10-15', 60],
        ],
      },
      {
        name: 'Upper B',
        lifts: [
          mainLift('overhead-press', 'Squeeze your glutes before you press.'),
          ['pull-up', '3x5-8', 120],
          ['incline-dumbbell-press', '3x10 RPE 8', 90],
          ['dumbbell-curl', '3x10-12', 60],
        ],
      },
    ],
  },
  'kg',
);

/** One week of what an athlete does without a coach. It repeats. */
export const OWN_WEEK = starterProgram(
  {
    name: 'Own training',
    summary: 'Four days a week.',
    level: 'intermediate',
    needs: 'gym',
    cover: 'bench-press',
    weeks: 1,
    dayIndexes: [0, 2, 4, 5],
    routines: [
      {
        name: 'Push',
        lifts: [
          ['bench-press', 'warm-up 8, 3x5', 150],
          ['overhead-press', '3x6-8', 120],
          ['incline-dumbbell-press', '3x8-12', 90],
          ['lateral-raise', '3x12-15', 60, PAIRED],
          ['triceps-pushdown', '3x10-12', 60],
        ],
      },
      {
        name: 'Pull',
        lifts: [
          ['deadlift', 'warm-up 5, 2x5', 180],
          ['pull-up', '3x6-10', 120],
          ['seated-cable-row', '3x8-12', 90],
          ['dumbbell-curl', '3x10-12', 60],
        ],
      },
      {
        name: 'Legs',
        lifts: [
          ['back-squat', 'warm-up 5, 3x5', 180],
          ['romanian-deadlift', '3x8', 120],
          ['leg-press', '3x10-12', 120],
          ['standing-calf-raise', '3x10-15', 60],
        ],
      },
      {
        name: 'Upper body',
        lifts: [
          ['barbell-row', '3x8', 120],
          ['dip', '3x8-12', 90],
          ['lat-pulldown', '3x8-12', 90],
          ['plank', '3x60s', 60],
        ],
      },
    ],
  },
  'kg',
);
