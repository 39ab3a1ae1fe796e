import type { Pose } from '../body/pose.types';
import { shoulderOf } from '../body/skeleton';
import { otherSide } from '../drawing/geometry';
import type { Family } from '../movement.types';
import { barbell, PLATE_RADIUS } from '../props/freeWeights';
import { midFoot } from '../props/guides';
import {
  BAR_ON_SHOULDERS,
  frontRack,
  lifting,
  onBall,
  rigid,
  squatting,
  STRAIGHT_ARM,
} from './stances';

/** How far outside the shoulders the hands are in a snatch. */
const WIDE_GRIP = 28;

/** Ankles, knees and hips fully extended, with the bar at `height`. */
function extension(height: number, depth: number): Pose {
  return {
    ...rigid(onBall([6.5, 0], 32), -2),
    lean: -9,
    head: 6,
    shrug: 4,
    arm: { to: [7, height], depth, flare: 60 },
  };
}

const caught = (height: number, lean: number) =>
  frontRack(squatting(height, lean, BAR_ON_SHOULDERS));

function overheadSquat(): Pose {
  const stance = squatting(38, 28, [50, 0]);
  const height = shoulderOf(stance)[1] + otherSide(STRAIGHT_ARM, WIDE_GRIP);
  return { ...stance, arm: { to: [0, height], depth: WIDE_GRIP } };
}

export const OLYMPIC_LIFTS: Family = {
  'power-clean': () => ({
    poses: [lifting([2, PLATE_RADIUS], 5, 55), extension(96, 6), caught(76, 12)],
    cues: [
      'Back flat, shoulders over the bar.',
      'Extend hips and knees hard.',
      'Catch high with elbows up.',
    ],
    props: [barbell, midFoot],
  }),
  clean: () => ({
    poses: [lifting([2, PLATE_RADIUS], 5, 55), extension(96, 6), caught(36, 18)],
    cues: ['Back flat, chest up.', 'Extend hard, bar close.', 'Catch in a full front squat.'],
    props: [barbell, midFoot],
  }),
  snatch: () => ({
    poses: [
      lifting([2, PLATE_RADIUS], 5, 55, WIDE_GRIP),
      extension(106, WIDE_GRIP),
      overheadSquat(),
    ],
    cues: ['Wide grip, back flat.', 'Extend hard at the hips.', 'Catch overhead on locked arms.'],
    props: [barbell, midFoot],
  }),
};
