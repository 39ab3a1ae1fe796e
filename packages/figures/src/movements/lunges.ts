import type { LegPose, Pose } from '../body/pose.types';
import type { Point } from '../drawing/geometry';
import { PALETTE } from '../drawing/palette';
import type { Family, Three } from '../movement.types';
import { bench, box } from '../props/benches';
import { barbell, dumbbells } from '../props/freeWeights';
import { scenery, slab } from '../props/hardware';
import { aimed, each, HANGING_ARM, onBall, type Stance, underBar } from './stances';

const FRONT_FOOT: LegPose = { to: [38, 8] };
const BACK_TOES: Point = [-48, 0];

const carrying = (stance: Stance): Pose => ({ ...stance, arm: HANGING_ARM });
const standingAt = (x: number): Stance => ({
  hip: [x + 1, 93.9],
  lean: 2,
  leg: { to: [x, 8] },
  farLeg: { to: [x, 8] },
});
const split = (hip: Point, heel: number): Stance => ({
  hip,
  lean: 6,
  head: -4,
  leg: FRONT_FOOT,
  farLeg: onBall(BACK_TOES, heel),
});

const stride = () => split([-6, 80], 40);
const kneeDown = () => split([0, 51], 74);
const forwardLunge = (): Three<Stance> => [standingAt(-61), stride(), kneeDown()];

function bulgarian(hip: Point, lean: number): Pose {
  return carrying({
    hip,
    lean,
    head: -lean / 2,
    leg: FRONT_FOOT,
    farLeg: { to: [-42, 47.5], tilt: 158 },
  });
}

function stepUp(hip: Point, lean: number, farLeg: LegPose): Pose {
  return carrying({ hip, lean, head: -lean / 2, leg: { to: [34, 48] }, farLeg });
}

export const LUNGES: Family = {
  'dumbbell-lunge': () => ({
    poses: each(forwardLunge(), carrying),
    cues: [
      'Stand tall, dumbbells at your sides.',
      'Take a long step forward.',
      'Back knee just above the floor.',
    ],
    props: [dumbbells('level')],
  }),
  'barbell-lunge': () => ({
    poses: each(forwardLunge(), underBar),
    cues: [
      'Bar on your upper back.',
      'Step forward, trunk tall.',
      'Both knees near a right angle.',
    ],
    props: [barbell],
  }),
  'reverse-lunge': () => ({
    poses: each(
      [standingAt(38), { ...split([8, 78], 44), lean: 14 }, { ...kneeDown(), lean: 14 }],
      carrying,
    ),
    cues: [
      'Stand tall, feet together.',
      'Step back onto your toes.',
      'Back knee just above the floor.',
    ],
    props: [dumbbells('level')],
  }),
  'split-squat': () => ({
    poses: each([split([-4, 82], 40), split([-2, 67], 56), kneeDown()], carrying),
    cues: [
      'Long split stance, back heel up.',
      'Lower straight down.',
      'Back knee just above the floor.',
    ],
    props: [dumbbells('level')],
  }),
  'bulgarian-split-squat': () => ({
    poses: [bulgarian([14, 89], 8), bulgarian([7, 72], 14), bulgarian([2, 53], 18)],
    cues: [
      'Top of your back foot on the bench.',
      'Keep your weight on the front leg.',
      'Front thigh about parallel.',
    ],
    props: [scenery(...bench(-80, -42)), dumbbells('level')],
  }),
  'step-up': () => ({
    poses: [
      stepUp([0, 93], 12, { to: [-8, 8] }),
      stepUp([16, 112], 18, aimed(188, 204)),
      stepUp([35, 133.9], 0, { to: [38, 48] }),
    ],
    cues: [
      'Whole foot on the box.',
      'Drive through the top leg.',
      'Stand tall, then step down slowly.',
    ],
    props: [box(20, 66, 40), dumbbells('level')],
    thumbnail: 'start',
  }),
  'wall-sit': () => ({
    poses: each([82, 67, 51], (height) => ({
      hip: [0, height],
      leg: { to: [43, 8] },
      arm: aimed(160, 10, 1, 0.6),
    })),
    cues: [
      'Back on the wall, feet out.',
      'Slide down slowly.',
      'Hold: thighs level, shins vertical.',
    ],
    props: [scenery(slab([-17, 88], 0, [176, 10], PALETTE.frame))],
  }),
};
