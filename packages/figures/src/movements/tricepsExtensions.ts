import type { Point } from '../drawing/geometry';
import type { Family } from '../movement.types';
import { armPad, flatBench, rack, seat } from '../props/benches';
import { cableColumn } from '../props/cables';
import { barbell, dumbbell, dumbbells, ezBar, lightBarbell } from '../props/freeWeights';
import { trace } from '../props/guides';
import { handle } from '../props/hardware';
import { elbowLever, weightStack } from '../props/machines';
import {
  aimed,
  AT_ARM_PAD,
  ON_BENCH,
  PLANTED,
  SPLIT_STANCE,
  type Stance,
  STANDING,
  STANDING_SQUARE,
  withArms,
} from './stances';

const HIGH_PULLEY: Point = [44, 192];
const AT_PULLEY: Stance = { hip: [-12, 92], lean: 12, head: -4, leg: PLANTED };

const HAND_ON_KNEE: Stance = {
  hip: [-22, 84],
  lean: 72,
  head: -14,
  leg: { to: [-44, 8] },
  farLeg: { to: [12, 8] },
  farArm: { to: [12, 58] },
};

const pushdown = (stance: Stance) =>
  withArms(stance, aimed(180, 62), aimed(180, 116), aimed(176, 168));
const skullCrusher = () => withArms(ON_BENCH, aimed(-10, -12), aimed(-16, -72), aimed(-24, -116));
const overhead = () =>
  withArms(
    { ...STANDING, head: 16, shrug: 2, roll: -3 },
    aimed(-2, -3),
    aimed(-2, -66),
    aimed(-2, -126),
  );

export const TRICEPS_EXTENSIONS: Family = {
  'triceps-pushdown': () => ({
    poses: pushdown(AT_PULLEY),
    cues: ['Elbows tucked at your sides.', 'Only your forearms move.', 'Push to straight arms.'],
    props: cableColumn(HIGH_PULLEY, 'bar'),
    thumbnail: 'middle',
  }),
  'rope-pushdown': () => ({
    poses: pushdown(AT_PULLEY),
    cues: [
      'Palms facing, elbows tucked.',
      'Only your forearms move.',
      'Spread the ends by your thighs.',
    ],
    props: cableColumn(HIGH_PULLEY, 'rope'),
    thumbnail: 'middle',
  }),
  'single-arm-pushdown': () => ({
    poses: pushdown({ ...AT_PULLEY, farArm: { to: [48, 142] } }),
    cues: [
      'One handle, that elbow tucked.',
      'Keep your shoulders square.',
      'Push to a straight arm.',
    ],
    props: cableColumn(HIGH_PULLEY, 'stirrup'),
    thumbnail: 'middle',
  }),
  'skull-crusher': () => ({
    poses: skullCrusher(),
    cues: ['Bar over your shoulders.', 'Bend only your elbows.', 'Lower just past your forehead.'],
    props: [flatBench, ezBar, trace()],
    thumbnail: 'middle',
  }),
  'dumbbell-skull-crusher': () => ({
    poses: skullCrusher(),
    cues: ['Palms facing, arms straight.', 'Bend only your elbows.', 'Lower beside your ears.'],
    props: [flatBench, dumbbells('sideOn'), trace()],
    thumbnail: 'middle',
  }),
  'jm-press': () => ({
    poses: withArms(ON_BENCH, aimed(6, 4), aimed(36, -32), aimed(56, -72)),
    cues: [
      'Shoulder-width grip, arms straight.',
      'Elbows bend forward.',
      'Lower the bar towards your chin.',
    ],
    props: [rack(-80, 108), flatBench, barbell, trace()],
  }),
  'cable-triceps-extension': () => ({
    poses: withArms(
      { ...SPLIT_STANCE, lean: 32, head: 14, shrug: 2, roll: -3 },
      aimed(28, -92),
      aimed(30, -26),
      aimed(33, 33),
    ),
    cues: [
      'Split stance, rope behind your head.',
      'Elbows stay beside your head.',
      'Straighten up and forward.',
    ],
    props: cableColumn([-56, 150], 'rope'),
    thumbnail: 'middle',
  }),
  'dumbbell-triceps-extension': () => ({
    poses: overhead(),
    cues: ['One dumbbell in both hands.', 'Elbows keep pointing up.', 'Lower it behind your head.'],
    props: [dumbbell('cupped'), trace()],
  }),
  'barbell-triceps-extension': () => ({
    poses: overhead(),
    cues: ['Bar overhead, narrow grip.', 'Ribs down, elbows in.', 'Lower it behind your head.'],
    props: [lightBarbell, trace()],
  }),
  'single-arm-triceps-extension': () => ({
    view: 'rear',
    poses: withArms(
      { ...STANDING_SQUARE, farArm: aimed(-142, 135, 1, 0.85) },
      aimed(3, 0),
      aimed(3, -58),
      aimed(4, -116),
    ),
    cues: ['One dumbbell overhead.', 'Keep your upper arm still.', 'Lower it behind your head.'],
    props: [dumbbell('sideOn'), trace()],
    thumbnail: 'middle',
  }),
  'machine-triceps-extension': () => ({
    poses: withArms(AT_ARM_PAD, aimed(118, -4), aimed(118, 56), aimed(118, 114)),
    cues: ['Elbows in line with the pivot.', 'Push the handles away.', 'Finish on straight arms.'],
    props: [weightStack(92, 130), seat, armPad, elbowLever, handle],
  }),
  'triceps-kickback': () => ({
    poses: withArms(HAND_ON_KNEE, aimed(264, 178), aimed(264, 220), aimed(266, 264)),
    cues: [
      'Upper arm level with your trunk.',
      'Only the forearm moves.',
      'Straighten fully and pause.',
    ],
    props: [dumbbell('sideOn'), trace()],
  }),
};
