import type { LegPose, Pose, Trunk } from '../body/pose.types';
import { add, type Point } from '../drawing/geometry';
import type { Family, Three } from '../movement.types';
import { box, pullUpBar } from '../props/benches';
import { trace } from '../props/guides';
import { atAnkle, atKnee } from '../props/hardware';
import { kneePad, weightStack } from '../props/machines';
import { aimed, shoulderAt } from './stances';

const BAR: Point = [0, 226];
const FULL_HANG: Point = [-2, -63.9];

/** From the side, with the shoulders at `fromBar`. */
function hang(fromBar: Point, trunk: Omit<Trunk, 'hip'>, leg: LegPose): Pose {
  return { ...shoulderAt(add(BAR, fromBar), trunk), leg, arm: { to: BAR } };
}

function chinUp(leg: LegPose): Three<Pose> {
  return [
    hang(FULL_HANG, { shrug: 3, roll: -3 }, leg),
    hang([-15, -38], { lean: -12, head: -6 }, leg),
    hang([-17, -7], { lean: -12, arch: 1.5 }, leg),
  ];
}

function pullUp(leg: LegPose): Three<Pose> {
  const to = add(BAR, [32, 0]);
  return [
    { hip: add(BAR, [0, -117]), shrug: 4.5, leg, arm: { to } },
    { hip: add(BAR, [0, -88]), shrug: 1, leg, arm: { to, flare: 20 } },
    { hip: add(BAR, [0, -59]), leg, arm: { to, flare: 24 } },
  ];
}

export const HANGS: Family = {
  'pull-up': () => ({
    view: 'rear',
    poses: pullUp(aimed(180, 181)),
    cues: ['Full hang, legs together.', 'Drive your elbows down.', 'Chin over the bar, no swing.'],
    props: [pullUpBar],
    thumbnail: 'middle',
  }),
  'assisted-pull-up': () => ({
    view: 'rear',
    poses: pullUp(aimed(178, 0, 1, 0.05)),
    cues: ['Kneel on the pad, wide grip.', 'Drive your elbows down.', 'Chin above your hands.'],
    props: [weightStack(0, 222, atKnee, 'end'), pullUpBar, kneePad(0)],
    thumbnail: 'middle',
  }),
  'chin-up': () => ({
    poses: chinUp(aimed(174, 200)),
    cues: ['Full hang, palms facing you.', 'Pull your elbows to your ribs.', 'Chin over the bar.'],
    props: [pullUpBar],
    thumbnail: 'middle',
  }),
  'assisted-chin-up': () => ({
    poses: chinUp(aimed(180, 270)),
    cues: [
      'Kneel on the pad, palms facing you.',
      'Pull your elbows to your ribs.',
      'Chin above your hands.',
    ],
    props: [weightStack(-72, 222, atKnee, 'end'), pullUpBar, kneePad(-58)],
    thumbnail: 'middle',
  }),
  'dead-hang': () => ({
    poses: [
      hang([-8, -56], { lean: 6, roll: -3 }, { to: [-26, 34] }),
      { ...hang(FULL_HANG, { lean: 3, roll: -3 }, aimed(174, 184)), farLeg: { to: [-26, 34] } },
      hang(FULL_HANG, { shrug: 4, roll: -3 }, aimed(175, 180)),
    ],
    cues: [
      'Take an overhand grip.',
      'Step off and let your arms lengthen.',
      'Hang still and keep breathing.',
    ],
    props: [pullUpBar, box(-48, -10, 26)],
  }),
  'hanging-leg-raise': () => ({
    poses: [
      hang(FULL_HANG, { shrug: 3, roll: -3 }, aimed(178, 180)),
      hang([-6, -63.6], { lean: -10, curl: 10, shrug: 3, roll: -3 }, aimed(130, 134)),
      hang([-12, -62.8], { lean: -30, curl: 34, shrug: 3, roll: -3 }, aimed(78, 82)),
    ],
    cues: [
      'Hang still, legs together.',
      'Raise your legs without swinging.',
      'Curl your pelvis up at the top.',
    ],
    props: [pullUpBar, trace(atAnkle)],
    thumbnail: 'middle',
  }),
};
