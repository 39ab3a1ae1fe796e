import type { Starter, StarterLift } from './starter';

const LINEAR = { progress: 'linear' } as const;
const DOUBLE = { progress: 'double' } as const;
const PAIRED = { superset: true } as const;
const EACH_SIDE = { notes: 'Do each side in turn.' };
const START_LIGHT = {
  ...LINEAR,
  notes: 'The first time, pick a load that you could lift ten times.',
};

const WAVE = [
  '4x6 @ 70%, 6+ @ 70%',
  '4x4 @ 77.5%, 4+ @ 77.5%',
  '2 @ 80%, 2+ @ 87.5%, 3x3 @ -12%',
  '3x4 @ 62.5%',
].map((sets) => `warm-up 6 @ 40%, warm-up 3 @ 55%, ${sets}`);

const wave = (slug: string): StarterLift => [slug, WAVE, 180];

export const STARTERS: readonly Starter[] = [
  {
    name: 'First Barbell',
    summary:
      'Learn five barbell lifts in two alternating workouts, and add weight each time you make your reps.',
    cover: 'back-squat',
    level: 'beginner',
    needs: 'gym',
    weeks: 8,
    dayIndexes: [0, 2, 4],
    routines: [
      {
        name: 'Squat and Bench',
        lifts: [
          ['back-squat', '3x5', 180, START_LIGHT],
          ['bench-press', '3x5', 150, START_LIGHT],
          ['barbell-row', '3x8', 120, LINEAR],
          ['plank', '3x30s', 60],
        ],
      },
      {
        name: 'Deadlift and Press',
        lifts: [
          ['deadlift', '2x5', 180, START_LIGHT],
          ['overhead-press', '3x5', 150, START_LIGHT],
          ['lat-pulldown', '3x8-12', 90, DOUBLE],
          ['goblet-squat', '2x10-12', 90, DOUBLE],
        ],
      },
    ],
  },
  {
    name: 'Two Dumbbells',
    summary:
      'The whole body in about forty minutes, in supersets. A pair of dumbbells and a bench are enough.',
    cover: 'dumbbell-shoulder-press',
    level: 'beginner',
    needs: 'dumbbells',
    weeks: 6,
    dayIndexes: [0, 2, 4],
    routines: [
      {
        name: 'Squat, Push, Row',
        lifts: [
          ['split-squat', '3x8-12', 90, { ...DOUBLE, ...EACH_SIDE }],
          ['dumbbell-bench-press', '3x8-12', 90, { ...DOUBLE, ...PAIRED }],
          ['dumbbell-row', '3x8-12', 90, { ...DOUBLE, ...EACH_SIDE }],
          ['hammer-curl', '2x10-15', 60, PAIRED],
          ['side-plank', '2x30s', 60, EACH_SIDE],
        ],
      },
      {
        name: 'Hinge, Press, Lunge',
        lifts: [
          ['dumbbell-romanian-deadlift', '3x8-12', 90, DOUBLE],
          ['dumbbell-shoulder-press', '3x8-12', 90, { ...DOUBLE, ...PAIRED }],
          ['reverse-lunge', '3x8-10', 90, { ...DOUBLE, ...EACH_SIDE }],
          ['dumbbell-pullover', '2x10-15', 60, PAIRED],
          ['farmers-carry', '2x40s', 60],
        ],
      },
    ],
  },
  {
    name: 'Own Your Weight',
    summary:
      'Push, pull and squat with no weights. The last set of each main lift shows how far you have come.',
    cover: 'push-up',
    level: 'beginner',
    needs: 'bar',
    weeks: 6,
    dayIndexes: [0, 2, 4],
    routines: [
      {
        name: 'Push and Squat',
        lifts: [
          ['push-up', '3x8, 8+', 90],
          ['bodyweight-squat', '3x15, 15+', 90],
          ['inverted-row', '3x6-10', 90],
          ['wall-sit', '2x40s', 60, PAIRED],
          ['plank', '2x40s', 60],
        ],
      },
      {
        name: 'Pull and Hinge',
        lifts: [
          [
            'chin-up',
            '3x3, 3+',
            120,
            { notes: 'No chin-up yet? Jump to the top and lower slowly.' },
          ],
          ['glute-bridge', '3x15, 15+', 60],
          ['bench-dip', '3x8-12', 90],
          ['lying-leg-raise', '2x10-15', 60, PAIRED],
          ['dead-hang', '2x30s', 60],
        ],
      },
    ],
  },
  {
    name: 'Upper and Lower',
    summary:
      'Work up to one hard set by feel, back off for volume, then build muscle in rep ranges.',
    cover: 'bench-press',
    level: 'intermediate',
    needs: 'gym',
    weeks: 8,
    dayIndexes: [0, 1, 3, 4],
    routines: [
      {
        name: 'Lower: Squat',
        lifts: [
          ['back-squat', '4 @ RPE 8, 3x5 @ -12%', 180],
          ['romanian-deadlift', '3x6-10', 120, DOUBLE],
          ['leg-extension', '3x10-15', 75, DOUBLE],
          ['standing-calf-raise', '3x10-15', 60, DOUBLE],
        ],
      },
      {
        name: 'Upper: Bench',
        lifts: [
          ['bench-press', '4 @ RPE 8, 3x6 @ -12%', 180],
          ['chest-supported-row', '4x8-12', 90, DOUBLE],
          ['lateral-raise', '3x12-20', 60, PAIRED],
          ['rope-pushdown', '3x10-15', 60, DOUBLE],
        ],
      },
      {
        name: 'Lower: Deadlift',
        lifts: [
          ['deadlift', '3 @ RPE 8, 2x5 @ -15%', 210],
          ['leg-press', '3x8-12', 120, DOUBLE],
          ['seated-leg-curl', '3x10-15', 75, DOUBLE],
          ['hanging-leg-raise', '3x8-12', 60],
        ],
      },
      {
        name: 'Upper: Press',
        lifts: [
          ['overhead-press', '5 @ RPE 8, 3x6 @ -10%', 150],
          ['pull-up', '4x5-8', 120, DOUBLE],
          ['incline-dumbbell-press', '3x8-12', 90, DOUBLE],
          ['face-pull', '3x12-20', 60, PAIRED],
          ['ez-bar-curl', '3x8-12', 60, DOUBLE],
        ],
      },
    ],
  },
  {
    name: 'Six-Four-Two Wave',
    summary:
      'Three weeks that climb in percentages of your training maxes, then a light one. One main lift a day.',
    cover: 'deadlift',
    level: 'intermediate',
    needs: 'gym',
    weeks: 4,
    dayIndexes: [0, 1, 3, 4],
    routines: [
      {
        name: 'Squat Day',
        lifts: [
          wave('back-squat'),
          ['lying-leg-curl', '3x8-12', 75, DOUBLE],
          ['ab-wheel', '3x8-12', 60],
        ],
      },
      {
        name: 'Bench Day',
        lifts: [
          wave('bench-press'),
          ['seated-cable-row', '4x8-12', 90, DOUBLE],
          ['skull-crusher', '3x10-12', 60, DOUBLE],
        ],
      },
      {
        name: 'Deadlift Day',
        lifts: [
          wave('deadlift'),
          ['bulgarian-split-squat', '3x8-10', 90, { ...DOUBLE, ...EACH_SIDE }],
          ['side-plank', '3x40s', 45, EACH_SIDE],
        ],
      },
      {
        name: 'Press Day',
        lifts: [
          wave('overhead-press'),
          ['chin-up', '4x5-8', 120, DOUBLE],
          ['reverse-fly', '3x12-15', 60],
        ],
      },
    ],
  },
  {
    name: 'Muscle Rotation',
    summary:
      'Push, pull and leg days take turns over five days a week. Fill the rep range, then add weight.',
    cover: 'lat-pulldown',
    level: 'intermediate',
    needs: 'gym',
    weeks: 6,
    dayIndexes: [0, 1, 2, 4, 5],
    routines: [
      {
        name: 'Push',
        lifts: [
          ['incline-bench-press', '3x6-10', 150, DOUBLE],
          ['seated-dumbbell-press', '3x8-12', 120, DOUBLE],
          ['pec-deck', '2x10-15, drop AMRAP @ -30%', 75, DOUBLE],
          ['cable-lateral-raise', '3x12-20', 60, PAIRED],
          ['cable-triceps-extension', '3x10-15', 60, DOUBLE],
        ],
      },
      {
        name: 'Pull',
        lifts: [
          ['lat-pulldown', '3x8-12', 120, DOUBLE],
          ['t-bar-row', '3x6-10', 120, DOUBLE],
          ['dumbbell-shrug', '2x10-15', 60, DOUBLE],
          ['reverse-pec-deck', '3x12-20', 60, PAIRED],
          ['incline-dumbbell-curl', '3x8-12', 60, DOUBLE],
        ],
      },
      {
        name: 'Legs',
        lifts: [
          ['hack-squat', '3x6-10', 180, DOUBLE],
          ['hip-thrust', '3x8-12', 120, DOUBLE],
          ['seated-leg-curl', '3x10-15', 75, DOUBLE],
          ['seated-calf-raise', '3x12-20', 60, PAIRED],
          ['cable-crunch', '3x10-15', 60, DOUBLE],
        ],
      },
    ],
  },
];
