import type { Pose } from '../body/pose.types';
import type { Family, Prop, Three } from '../movement.types';
import { backrest, rack, seat } from '../props/benches';
import { barbell, dumbbells, kettlebell } from '../props/freeWeights';
import { midFoot, traceBothHands } from '../props/guides';
import { handle } from '../props/hardware';
import { gantry, lever, leverArc, leverPlate, weightStack } from '../props/machines';
import {
  aimed,
  along,
  SEATED,
  SEATED_SQUARE,
  type Stance,
  STANDING,
  STANDING_SQUARE,
  withArms,
} from './stances';

const ON_SHOULDERS: Pose = {
  ...STANDING,
  lean: -8,
  arch: 1.5,
  head: 2,
  arm: { to: [2, 147], depth: 10, flare: -8 },
};
const LOCKED_OUT: Pose = {
  ...STANDING,
  lean: 7,
  head: -2,
  shrug: 2,
  roll: -2,
  arm: { to: [0, 210.8], depth: 10 },
};

const dumbbellPress = (stance: Stance): Three<Pose> =>
  withArms(stance, aimed(128, 2, 0.9, 1), aimed(72, -4), aimed(8, -8));

/** The dumbbells show their ends halfway through the turn of the palms. */
const turningDumbbells: Prop = (body, rep) =>
  dumbbells(body === rep[1] ? 'endOn' : 'level')(body, rep);

export const OVERHEAD_PRESSES: Family = {
  'overhead-press': () => ({
    poses: [
      ON_SHOULDERS,
      { ...ON_SHOULDERS, head: -8, arm: { to: [2, 180], depth: 10, flare: 62 } },
      LOCKED_OUT,
    ],
    cues: [
      'Bar on your shoulders, glutes tight.',
      'Head back, press straight up.',
      'Lock out over mid-foot.',
    ],
    props: [barbell, midFoot],
    thumbnail: 'middle',
  }),
  'push-press': () => ({
    poses: [
      ON_SHOULDERS,
      { ...STANDING, hip: [-11, 81], lean: -1, arm: { to: [2, 134.5], depth: 10, flare: -16 } },
      LOCKED_OUT,
    ],
    cues: [
      'Bar on your shoulders.',
      'Dip at the knees, trunk upright.',
      'Drive with your legs and lock out.',
    ],
    props: [barbell, midFoot],
  }),
  'seated-overhead-press': () => ({
    poses: withArms(
      { ...SEATED, lean: -8 },
      { to: [7, 108], depth: 10, flare: -8 },
      { to: [7, 141], depth: 10, flare: 62 },
      { to: [-4, 169.5], depth: 10 },
    ),
    cues: ['Bar at your upper chest.', 'Press close past your face.', 'Lock out, back on the pad.'],
    props: [rack(-44, 146), seat, backrest(58), barbell],
    thumbnail: 'middle',
  }),
  'dumbbell-shoulder-press': () => ({
    view: 'front',
    poses: dumbbellPress(STANDING_SQUARE),
    cues: [
      'Dumbbells at your shoulders.',
      'Wrists over elbows, ribs down.',
      'Finish on straight arms.',
    ],
    props: [dumbbells('level')],
    thumbnail: 'middle',
  }),
  'seated-dumbbell-press': () => ({
    view: 'front',
    poses: dumbbellPress(SEATED_SQUARE),
    cues: [
      'Back on the pad, feet planted.',
      'Wrists stay over your elbows.',
      'Finish on straight arms.',
    ],
    props: [backrest(86), seat, dumbbells('level')],
    thumbnail: 'middle',
  }),
  'arnold-press': () => ({
    view: 'front',
    poses: withArms(SEATED_SQUARE, aimed(178, -5, 0.8, 1), aimed(88, 0, 0.8, 1), aimed(8, -8)),
    cues: [
      'Palms facing you, elbows in front.',
      'Open your elbows as you turn.',
      'Finish with palms forward.',
    ],
    props: [backrest(86), seat, turningDumbbells, ...traceBothHands()],
    thumbnail: 'middle',
  }),
  'kettlebell-press': () => ({
    view: 'front',
    poses: withArms(
      { ...STANDING_SQUARE, farArm: aimed(-166, -172) },
      aimed(168, -8, 0.95),
      aimed(80, -2, 0.75, 1),
      aimed(4, -2),
    ),
    cues: [
      'Bell on your forearm, wrist straight.',
      'Press with a vertical forearm.',
      'Lock out without leaning.',
    ],
    props: [kettlebell(132)],
    thumbnail: 'middle',
  }),
  'machine-shoulder-press': () => {
    const { pivot, path } = leverArc([8, 112], [3, 167], 62);
    return {
      poses: along(path, { ...SEATED, lean: -7 }, { depth: 16, flare: 25 }),
      cues: [
        'Handles at shoulder height.',
        'Press with your back on the pad.',
        'Finish on straight arms.',
      ],
      props: [weightStack(-70, 150), lever(pivot), seat, backrest(), handle],
      thumbnail: 'middle',
    };
  },
  'plate-loaded-shoulder-press': () => {
    const { pivot, path } = leverArc([2, 110], [-3, 165.5], 72);
    return {
      poses: along(path, { ...SEATED, lean: -15 }, { depth: 16, flare: 25 }),
      cues: [
        'Handles beside your shoulders.',
        'Press both sides at one speed.',
        'Finish on straight arms.',
      ],
      props: [
        gantry(pivot[0], pivot),
        leverPlate(pivot, 0.35),
        lever(pivot),
        seat,
        backrest(),
        handle,
      ],
      thumbnail: 'middle',
    };
  },
};
