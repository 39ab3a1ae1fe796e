import type { ArmPose, Pose } from '../body/pose.types';
import { add, type Point, step } from '../drawing/geometry';
import { PALETTE } from '../drawing/palette';
import type { Family, Prop } from '../movement.types';
import { backrest, chestPad, post, seat } from '../props/benches';
import {
  atAnkle,
  atKnee,
  beam,
  type Contact,
  handle,
  onShin,
  onThigh,
  pad,
  rod,
  scenery,
  slab,
  support,
} from '../props/hardware';
import { gantry, jointLever, rollerAt, weightStack } from '../props/machines';
import { aimed, each, grippingSeat, PLANTED } from './stances';

const kneeLever = (contact: Contact): Prop[] => [jointLever(atKnee, contact), rollerAt(contact)];

const seatedShin = (shin: number) =>
  grippingSeat({ hip: [0, 66], lean: -14, head: 8, leg: { aim: [90, shin], tilt: shin - 175 } });

const legChair = (): Prop[] => [
  weightStack(-54, 140, atAnkle),
  scenery(beam('6,48 30,50 43,66')),
  seat,
  backrest(70),
  handle,
];

function lyingCurl(shin: number): Pose {
  return { hip: [0, 76], lean: 102, head: -22, leg: aimed(258, shin), arm: { to: [72, 38] } };
}

function standingCurl(shin: number): Pose {
  return {
    hip: [-6, 93.9],
    lean: 22,
    head: -12,
    leg: { aim: [174, shin], tilt: shin - 190 },
    farLeg: PLANTED,
    arm: { to: [50, 118] },
  };
}

function nordicCurl(lean: number, arm: ArmPose): Pose {
  return {
    hip: step([0, 11], lean, 43),
    lean,
    head: -lean / 5,
    leg: { aim: [lean + 180, 278], tilt: 118 },
    arm,
  };
}

/** Seated and seen from the front, with the knees `spread` from the middle. */
function kneesApart(spread: number): Pose {
  return {
    hip: [0, 58],
    leg: { to: [spread, 12], depth: 46 - spread / 2, flare: 104 - spread * 2 },
    arm: { to: [29, 52], depth: 10, flare: 120 },
    armsBeyond: true,
  };
}

/** Pads outside the knees, or inside them when `offset` is negative, and a rest under each foot. */
function kneePads(offset: number): Prop {
  return ({ leg, farLeg }) => {
    const legs = [leg, farLeg];
    const rest = (ankle: Point, x: number) => add(ankle, [x, -9.5]);
    return {
      behind: legs.map(({ ankle, side }) =>
        rod([[0, 30], rest(ankle, -6 * side), rest(ankle, 10 * side)]),
      ),
      inFront: legs.map(({ knee, side }) =>
        slab(add(knee, [offset * side, -7]), 0, [22, 6], PALETTE.steel),
      ),
    };
  };
}

export const LEG_MACHINES: Family = {
  'leg-extension': () => ({
    poses: each([188, 140, 93], seatedShin),
    cues: [
      'Knees in line with the pivot.',
      'Lift smoothly, hips down.',
      'Straighten your legs and pause.',
    ],
    props: [...legChair(), ...kneeLever(onShin(9.5))],
  }),
  'seated-leg-curl': () => ({
    poses: each([96, 148, 202], seatedShin),
    cues: ['Thigh pad locked, legs long.', 'Pull your heels down.', 'Finish under the seat.'],
    props: [...legChair(), ...kneeLever(onShin(-9.5)), ...kneeLever(onThigh(13))],
    thumbnail: 'middle',
  }),
  'lying-leg-curl': () => ({
    poses: each([268, 325, 382], lyingCurl),
    cues: ['Pad just above your heels.', 'Curl with your hips down.', 'Heels towards your glutes.'],
    props: [
      weightStack(100, 120, atAnkle),
      support(...post([-28, 54]), ...post([42, 50]), beam('42,38 72,38'), pad('-34,57 0,63 52,48')),
      ...kneeLever(onShin(-9.5)),
      handle,
    ],
  }),
  'standing-leg-curl': () => ({
    poses: each([194, 246, 298], standingCurl),
    cues: [
      'Thigh on the pad, roller at the ankle.',
      'Keep your hips still.',
      'Heel towards your glutes.',
    ],
    props: [
      weightStack(68, 150, atAnkle),
      gantry(54, [12, 68]),
      support(pad('9,80 10,60')),
      chestPad(18, 40),
      ...kneeLever(onShin(-9.5)),
      handle,
    ],
  }),
  'nordic-curl': () => ({
    poses: [
      nordicCurl(2, aimed(170, 40)),
      nordicCurl(38, aimed(175, 70)),
      nordicCurl(68, { to: [98, 3], palm: 90 }),
    ],
    cues: [
      'Kneel tall, ankles anchored.',
      'Lower slowly, hips straight.',
      'Catch yourself with your hands.',
    ],
    props: [
      scenery(slab([-12, 2.5], 90, [52, 5], PALETTE.pad), beam('-33,3 -33,24')),
      rollerAt(onShin(-9.5)),
    ],
    thumbnail: 'middle',
  }),
  'hip-abduction': () => ({
    view: 'front',
    poses: each([11, 27, 42], kneesApart),
    cues: ['Pads outside your knees.', 'Push your legs apart.', 'Pause at your widest.'],
    props: [weightStack(0, 156, atKnee), backrest(80), seat, kneePads(9)],
  }),
  'hip-adduction': () => ({
    view: 'front',
    poses: each([42, 29, 16], kneesApart),
    cues: ['Pads inside your knees.', 'Squeeze your legs in.', 'Pause with the pads together.'],
    props: [weightStack(0, 156, atKnee), backrest(80), seat, kneePads(-9)],
    thumbnail: 'start',
  }),
};
