import type { Pose } from '../body/pose.types';
import { trunkOf } from '../body/skeleton';
import type { Family } from '../movement.types';
import { barbell } from '../props/freeWeights';

function squat(height: number, lean: number): Pose {
  const [x, y] = trunkOf({ hip: [0, height], lean })([57, -8.6]);
  return {
    hip: [-x, height],
    lean,
    head: -lean / 2,
    leg: { to: [-6.5, 8] },
    arm: { to: [0, y], flare: 180 },
  };
}

export const SQUATS: Family = {
  'back-squat': () => ({
    poses: [squat(93.8, 10), squat(71, 32), squat(40, 39)],
    cues: [
      'Bar over mid-foot. Breathe in, brace.',
      'Hips and knees bend together.',
      'Hips below knees, heels down.',
    ],
    props: [barbell],
  }),
};
