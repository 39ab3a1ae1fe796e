import type { ArmPose, LegPose, Pose } from '../body/pose.types';
import { type Point, step } from '../drawing/geometry';
import type { Family } from '../movement.types';
import { AB_WHEEL_RADIUS, abWheel } from '../props/freeWeights';
import { aimed, anchored, onBall, shoulderAt } from './stances';

const TOES: Point = [-139.4, 0];

function plank(lean: number, leg: LegPose, farLeg?: LegPose): Pose {
  return { ...shoulderAt([0, 35.5], { lean, head: -4 }), leg, farLeg, arm: aimed(180, 90) };
}

function sidePlank(lean: number, curl: number, farArm: ArmPose): Pose {
  return {
    ...anchored([50, 18.5], [0, 35.5], { lean, curl }),
    leg: { to: [-131, 8], tilt: 75, flare: 90 },
    farLeg: { to: [-134, 18], tilt: 75, flare: 90 },
    arm: aimed(180, 90, 1, 0.5),
    farArm,
  };
}

function rollout(thigh: number, lean: number, wheelX: number): Pose {
  return {
    hip: step([0, 5.5], thigh, 43),
    lean,
    curl: 14,
    head: -14,
    leg: { aim: [thigh + 180, 272], tilt: 164 },
    arm: { to: [wheelX, AB_WHEEL_RADIUS] },
  };
}

export const PLANKS: Family = {
  plank: () => ({
    poses: [
      plank(66, onBall(TOES, 76)),
      plank(84, onBall(TOES, 100)),
      plank(81.5, onBall(TOES, 70)),
    ],
    cues: [
      'Lie with elbows under shoulders.',
      'Brace and lift your hips.',
      'Hold one line from head to heels.',
    ],
    props: [],
  }),
  'side-plank': () => ({
    view: 'front',
    poses: [
      sidePlank(76, -46, aimed(238, 232)),
      sidePlank(74, -20, aimed(250, 244)),
      sidePlank(72, 0, aimed(-4, -4)),
    ],
    cues: ['Elbow under shoulder, feet stacked.', 'Lift your hips.', 'Hold your body straight.'],
    props: [],
  }),
  'ab-wheel': () => ({
    poses: [rollout(4, 54, 54), rollout(40, 62, 112), rollout(66, 70, 148)],
    cues: [
      'Wheel under shoulders, hips tucked.',
      'Roll out with your ribs down.',
      'Stop before your back sags.',
    ],
    props: [abWheel],
    thumbnail: 'middle',
  }),
};
