import type { LegPose, Pose } from '../body/pose.types';
import { BALL_OF_FOOT, footOf } from '../body/skeleton';
import { add, axes, parsePoints, step } from '../drawing/geometry';
import { PALETTE } from '../drawing/palette';
import { line } from '../drawing/shapes';
import type { Family, Prop } from '../movement.types';
import { backrest, flatBackOf, post, seat } from '../props/benches';
import {
  atAnkle,
  beam,
  farBeam,
  handle,
  pad,
  plate,
  rod,
  scenery,
  support,
  wheel,
} from '../props/hardware';
import { footplate, shoulderPads, slidingBackrest, weightStack } from '../props/machines';
import { each, grippingSeat, onBall, underPads } from './stances';

/** The heading of a leg press's rails. */
const RAILS = 45;

/** The tilt of a foot that is flat on the sled. */
const ON_SLED = RAILS - 180;

const inLegPress = (leg: LegPose): Pose => grippingSeat({ hip: [0, 42], lean: -60, head: 14, leg });

const legPress = (travel: number) =>
  inLegPress({ to: step([0, 42], RAILS, travel), tilt: ON_SLED });

function calfPress([travel, point]: readonly [number, number]): Pose {
  const ball = axes([0, 42], RAILS)([travel, 4]);
  return inLegPress({ ...onBall(ball, ON_SLED + point), toes: point });
}

/** The sled under the ball of the foot. Its platform reaches `belowBall` towards the rails. */
function sled(belowBall: number, railDrop: number): Prop {
  return ({ leg }) => {
    const place = axes(footOf(leg)(BALL_OF_FOOT), RAILS);
    const carriage = parsePoints(`4,8 34,${-railDrop} 10,${-railDrop} 4,0`).map(place);
    return {
      role: 'load',
      behind: [
        ...plate(place([30, 14 - railDrop]), 20),
        rod(carriage),
        ...wheel(place([10, -railDrop])),
        ...wheel(place([34, -railDrop])),
      ],
      under: [line([place([2.5, -belowBall]), place([2.5, 40 - belowBall])], 5, PALETTE.steel)],
    };
  };
}

const legPressFrame = (): Prop[] => [
  scenery(farBeam('-44,2.5 116,2.5'), beam('10,4 122,116'), ...post([110, 104])),
  support(pad('-6,27 14,34')),
  backrest(82),
  handle,
];

function hackSquat(travel: number): Pose {
  return underPads({
    hip: step([-14, 88], 148, travel),
    lean: -32,
    head: 6,
    leg: { to: [44, 26], tilt: -24 },
  });
}

const hackPlate: Prop = (body) => ({ behind: plate(flatBackOf(body)([42, -30]), 19) });

export const LEG_PRESSES: Family = {
  'leg-press': () => ({
    poses: each([84, 68, 52], legPress),
    cues: [
      'Back on the pad, knees unlocked.',
      'Knees follow your toes.',
      'Stop before your hips lift.',
    ],
    props: [...legPressFrame(), sled(26, 47)],
    thumbnail: 'middle',
  }),
  'calf-press': () => ({
    poses: each(
      [
        [88, -18],
        [94, 8],
        [99.4, 36],
      ],
      calfPress,
    ),
    cues: [
      'Balls of your feet on the edge.',
      'Push with your knees still.',
      'Point your toes fully.',
    ],
    props: [...legPressFrame(), sled(2, 38)],
  }),
  'seated-leg-press': () => ({
    poses: each([50, 67, 83], (x) =>
      grippingSeat({ hip: [0, 52], lean: -26, head: 10, leg: { to: [x, 66], tilt: -98 } }),
    ),
    cues: [
      'Start with knees deeply bent.',
      'Push through your whole foot.',
      'Stop just short of locking.',
    ],
    props: [
      weightStack(-68, 140, atAnkle),
      scenery(beam('0,24 122,24'), ...post([118, 24])),
      ({ leg: { ankle } }) => ({
        behind: [
          rod([
            add(ankle, [11, 12]),
            add(ankle, [28, -42]),
            add(ankle, [12, -42]),
            add(ankle, [12, -8]),
          ]),
          ...wheel(add(ankle, [20, -42])),
        ],
      }),
      seat,
      backrest(80),
      footplate,
      handle,
    ],
    thumbnail: 'middle',
  }),
  'hack-squat': () => ({
    poses: each([0, 20, 40], hackSquat),
    cues: [
      'Back flat on the pad.',
      'Let your knees travel forward.',
      'Go deep with your heels down.',
    ],
    props: [
      scenery(
        farBeam('-76,2.5 70,2.5'),
        beam('12,3 -84,157'),
        ...post([-72, 137]),
        beam('68,3 68,24'),
      ),
      hackPlate,
      slidingBackrest,
      footplate,
      shoulderPads,
    ],
  }),
};
