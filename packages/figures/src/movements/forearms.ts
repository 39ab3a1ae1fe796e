import type { ArmPose, LegPose, Pose } from '../body/pose.types';
import type { Family, Three } from '../movement.types';
import { bench } from '../props/benches';
import { cableColumn } from '../props/cables';
import { dumbbells, lightBarbell } from '../props/freeWeights';
import { trace } from '../props/guides';
import { support } from '../props/hardware';
import { aimed, each, HANGING_ARM, onBall, type Stance, STANDING, standingCurl } from './stances';

const FOREARMS_ON_THIGHS: Stance = {
  hip: [0, 53],
  lean: 32,
  curl: 10,
  head: -16,
  leg: { to: [40, 8] },
};

const flexing = (stance: Stance, arm: ArmPose, wrists: Three<number>): Three<Pose> =>
  each(wrists, (wrist) => ({ ...stance, arm: { ...arm, wrist } }));

const onThighs = (wrists: Three<number>) => flexing(FOREARMS_ON_THIGHS, aimed(188, 98), wrists);

const stride = (height: number, leg: LegPose, farLeg: LegPose): Pose => ({
  hip: [0, height],
  lean: 2,
  leg,
  farLeg,
  arm: HANGING_ARM,
});

export const FOREARMS: Family = {
  'wrist-curl': () => ({
    poses: onThighs([60, 0, -60]),
    cues: [
      'Palms up, wrists past your knees.',
      'Forearms stay on your thighs.',
      'Curl your wrists all the way up.',
    ],
    props: [support(...bench(-40, 20)), dumbbells('endOn')],
  }),
  'wrist-extension': () => ({
    poses: onThighs([65, 5, -50]),
    cues: [
      'Palms down, wrists past your knees.',
      'Forearms stay on your thighs.',
      'Raise the backs of your hands.',
    ],
    props: [support(...bench(-40, 20)), lightBarbell],
  }),
  'behind-the-back-wrist-curl': () => ({
    poses: flexing(STANDING, aimed(196, 192), [-10, 35, 75]),
    cues: ['Bar behind your thighs.', 'Keep your arms straight.', 'Curl your wrists up and pause.'],
    props: [lightBarbell],
  }),
  'cable-wrist-curl': () => ({
    poses: flexing(STANDING, aimed(178, 96), [60, 0, -60]),
    cues: [
      'Palms up, elbows at your sides.',
      'Keep your forearms still.',
      'Curl your wrists towards you.',
    ],
    props: cableColumn([58, 14], 'bar'),
  }),
  'reverse-curl': () => ({
    poses: standingCurl(),
    cues: [
      'Overhand grip, arms long.',
      'Knuckles up, wrists straight.',
      'Curl with your elbows still.',
    ],
    props: [lightBarbell, trace()],
    thumbnail: 'middle',
  }),
  'farmers-carry': () => ({
    poses: [
      stride(93.9, { to: [-1, 8] }, { to: [3, 8] }),
      stride(91, { to: [20, 8] }, onBall([-16, 0], 24)),
      stride(91, onBall([-16, 0], 24), { to: [20, 8] }),
    ],
    cues: [
      'Stand tall with a tight grip.',
      'Take short, even steps.',
      'Keep your shoulders level.',
    ],
    props: [dumbbells('level')],
    thumbnail: 'middle',
  }),
};
