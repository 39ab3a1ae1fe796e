import type { Pose } from '../body/pose.types';
import { between, type Point } from '../drawing/geometry';
import type { Family, Prop, Three } from '../movement.types';
import { box, seat } from '../props/benches';
import { dumbbells } from '../props/freeWeights';
import { beam, onThigh, plate, rod, scenery, wheel } from '../props/hardware';
import { atShoulderPad, lever, rollerAt, shoulderPads, weightStack } from '../props/machines';
import { aimed, each, HANGING_ARM, onBall, rigid, underPads } from './stances';

const STEP_HEIGHT = 12;
const HEELS: Three<number> = [-20, 10, 42];

const onStep = (heel: number) => rigid(onBall([8, STEP_HEIGHT], heel), 1);
const stepAt = (x: number) => box(x - 4, x + 22, STEP_HEIGHT);

const calfMachine = (): Prop[] => [
  weightStack(78, 176, atShoulderPad),
  lever([64, 168], atShoulderPad),
  stepAt(8),
  shoulderPads,
];

function seatedRaise(heel: number): Pose {
  const leg = onBall([52, STEP_HEIGHT], heel);
  return { hip: [0, 60], lean: 4, leg, arm: { to: [36, leg.to[1] + 64] } };
}

/** The lever that carries the thigh pads, with its plate ahead of the knees. */
const thighLever: Prop = (body) => {
  const pivot: Point = [8, 34];
  const pads = onThigh(13)(body);
  const horn: Point = [84, 2 * pads[1] - 96];
  return {
    behind: [
      ...plate(horn, 16),
      rod([pivot, horn]),
      rod([between(pivot, horn, 0.65), pads]),
      ...wheel(pivot),
    ],
  };
};

export const CALF_RAISES: Family = {
  'standing-calf-raise': () => ({
    poses: each(HEELS, (heel) => underPads(onStep(heel))),
    cues: [
      'Heels low, knees straight.',
      'Push through the balls of your feet.',
      'Rise as high as you can.',
    ],
    props: calfMachine(),
  }),
  'single-leg-calf-raise': () => ({
    poses: each(HEELS, (heel) => underPads({ ...onStep(heel), farLeg: aimed(176, 250) })),
    cues: [
      'One foot on the step, heel low.',
      'Keep that knee straight.',
      'Rise as high as you can.',
    ],
    props: calfMachine(),
  }),
  'dumbbell-calf-raise': () => ({
    poses: each(HEELS, (heel) => ({ ...onStep(heel), arm: HANGING_ARM })),
    cues: [
      'Balls of your feet on the step.',
      'Rise without bending your knees.',
      'Pause on your toes.',
    ],
    props: [stepAt(8), dumbbells('level')],
  }),
  'seated-calf-raise': () => ({
    poses: each(HEELS, seatedRaise),
    cues: [
      'Pads on your thighs, heels low.',
      'Push through the balls of your feet.',
      'Pause at the top.',
    ],
    props: [scenery(beam('6,2.3 60,2.3')), thighLever, stepAt(52), seat, rollerAt(onThigh(13))],
  }),
};
