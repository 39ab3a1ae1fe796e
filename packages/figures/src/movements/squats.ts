import type { Pose } from '../body/pose.types';
import { trunkOf } from '../body/skeleton';
import type { Point } from '../drawing/geometry';
import type { Family } from '../movement.types';
import { box } from '../props/benches';
import { barbell, kettlebell } from '../props/freeWeights';
import { midFoot } from '../props/guides';
import {
  atShoulderPad,
  gantry,
  lever,
  leverArc,
  leverPlate,
  SHOULDER_PAD,
  shoulderPads,
  smithRails,
} from '../props/machines';
import {
  aimed,
  anchored,
  BAR_ON_BACK,
  BAR_ON_SHOULDERS,
  frontRack,
  PLANTED,
  squatting,
  type Stance,
  STANDING,
  underBar,
  underPads,
} from './stances';

const backSquat = (height: number, lean: number) => underBar(squatting(height, lean, BAR_ON_BACK));
const frontSquat = (height: number, lean: number) =>
  frontRack(squatting(height, lean, BAR_ON_SHOULDERS));

const smithSquat = (height: number, lean: number): Pose => ({
  ...backSquat(height, lean),
  leg: { to: [10, 8] },
});

function gobletSquat(height: number, lean: number): Pose {
  const stance = squatting(height, lean, [48, 5]);
  return { ...stance, arm: { to: trunkOf(stance)([53, 20]) } };
}

function machineSquat(pads: Point, lean: number): Pose {
  const stance: Stance = {
    ...anchored(SHOULDER_PAD, pads, { lean, head: -lean / 3 }),
    leg: PLANTED,
  };
  return underPads(stance);
}

export const SQUATS: Family = {
  'back-squat': () => ({
    poses: [backSquat(93.7, 10), backSquat(71, 32), backSquat(40, 39)],
    cues: [
      'Bar over mid-foot. Breathe in, brace.',
      'Hips and knees bend together.',
      'Hips below knees, heels down.',
    ],
    props: [barbell, midFoot],
  }),
  'front-squat': () => ({
    poses: [frontSquat(93.8, -1), frontSquat(70, 13), frontSquat(37, 19)],
    cues: [
      'Bar on your shoulders, elbows high.',
      'Sit straight down, knees forward.',
      'Full depth, chest and elbows up.',
    ],
    props: [barbell, midFoot],
  }),
  'box-squat': () => ({
    poses: [backSquat(93.7, 10), backSquat(74, 38), backSquat(47, 46)],
    cues: ['Wide stance, box behind you.', 'Sit back under control.', 'Stay braced on the box.'],
    props: [box(-64, -22, 38), barbell, midFoot],
  }),
  'goblet-squat': () => ({
    poses: [gobletSquat(93.9, 0), gobletSquat(70, 20), gobletSquat(38, 26)],
    cues: [
      'Weight against your chest.',
      'Sit down with your chest up.',
      'Elbows between your knees.',
    ],
    props: [kettlebell(172)],
  }),
  'bodyweight-squat': () => ({
    poses: [
      { ...STANDING, arm: aimed(170, 160) },
      { ...squatting(70, 28, [50, 0]), arm: aimed(115, 108) },
      { ...squatting(39, 34, [50, 0]), arm: aimed(92, 88) },
    ],
    cues: ['Feet at shoulder width.', 'Reach forward as you sit.', 'Go deep with your heels down.'],
    props: [],
  }),
  'smith-squat': () => ({
    poses: [smithSquat(93.3, 8), smithSquat(71, 22), smithSquat(46, 30)],
    cues: [
      'Feet a little ahead of the bar.',
      'Sit down under the bar.',
      'Thighs at least parallel.',
    ],
    props: [barbell, smithRails],
  }),
  'machine-squat': () => {
    const { pivot, path } = leverArc([-8, 151.6], [-8, 97], 92);
    return {
      poses: [machineSquat(path[0], 4), machineSquat(path[1], 18), machineSquat(path[2], 28)],
      cues: ['Shoulders under the pads.', 'Knees follow your toes.', 'Thighs at least parallel.'],
      props: [
        gantry(pivot[0], pivot),
        leverPlate(pivot, 0.4, atShoulderPad),
        lever(pivot, atShoulderPad),
        shoulderPads,
      ],
    };
  },
};
