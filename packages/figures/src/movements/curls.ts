import type { Family } from '../movement.types';
import { armPad, backrest, bench, chestPad, seat } from '../props/benches';
import { band, cableColumn } from '../props/cables';
import { dumbbell, dumbbells, ezBar, lightBarbell } from '../props/freeWeights';
import { trace } from '../props/guides';
import { handle, scenery } from '../props/hardware';
import { elbowLever, weightStack } from '../props/machines';
import {
  aimed,
  AT_ARM_PAD,
  onInclineFaceDown,
  SEATED,
  type Stance,
  standingCurl,
  STANDING_SQUARE,
  withArms,
} from './stances';

const preacherCurl = (stance: Stance) =>
  withArms(stance, aimed(130, 120), aimed(130, 70), aimed(130, 20));

const ELBOW_ON_THIGH: Stance = {
  hip: [0, 55],
  lean: 8,
  pitch: 48,
  leg: { to: [38, 8], depth: 32, flare: 38 },
  farArm: { to: [-34, 58], depth: 30, flare: 130 },
};

export const CURLS: Family = {
  'barbell-curl': () => ({
    poses: standingCurl(),
    cues: [
      'Underhand grip, arms long.',
      'Elbows stay at your sides.',
      'Squeeze without leaning back.',
    ],
    props: [lightBarbell, trace()],
    thumbnail: 'middle',
  }),
  'ez-bar-curl': () => ({
    view: 'front',
    poses: withArms(
      STANDING_SQUARE,
      aimed(174, 183),
      aimed(172, 190, 1, 0.22),
      aimed(172, -6, 1, 0.8),
    ),
    cues: [
      'Palms up on the angled grips.',
      'Keep your upper arms still.',
      'Curl to your shoulders.',
    ],
    props: [ezBar],
    thumbnail: 'middle',
  }),
  'dumbbell-curl': () => ({
    poses: standingCurl(),
    cues: ['Palms forward, arms long.', 'Keep your elbows still.', 'Curl to your shoulders.'],
    props: [dumbbells('endOn'), trace()],
    thumbnail: 'middle',
  }),
  'hammer-curl': () => ({
    poses: standingCurl(),
    cues: ['Palms facing in, arms long.', 'Thumbs stay on top.', 'Squeeze, then lower slowly.'],
    props: [dumbbells('sideOn'), trace()],
    thumbnail: 'middle',
  }),
  'cable-curl': () => ({
    poses: standingCurl(),
    cues: [
      'Face the low pulley, arms long.',
      'Elbows stay at your sides.',
      'Curl to your shoulders.',
    ],
    props: cableColumn([58, 14], 'bar'),
    thumbnail: 'middle',
  }),
  'cable-hammer-curl': () => ({
    poses: standingCurl(),
    cues: ['Hold the rope, palms facing.', 'Thumbs stay on top.', 'Squeeze, then lower slowly.'],
    props: cableColumn([58, 14], 'rope'),
    thumbnail: 'middle',
  }),
  'band-curl': () => ({
    poses: standingCurl(),
    cues: [
      'Stand on the band, palms forward.',
      'Elbows stay at your sides.',
      'Squeeze, then lower slowly.',
    ],
    props: [band(() => [2, 1.5])],
    thumbnail: 'middle',
  }),
  'incline-dumbbell-curl': () => ({
    poses: withArms({ ...SEATED, lean: -32 }, aimed(181, 177), aimed(180, 100), aimed(176, 32)),
    cues: [
      'Lie back and let your arms hang.',
      'Elbows point at the floor.',
      'Curl up, shoulders on the pad.',
    ],
    props: [seat, backrest(84), dumbbells('endOn'), trace()],
    thumbnail: 'start',
  }),
  'concentration-curl': () => ({
    view: 'front',
    poses: withArms(ELBOW_ON_THIGH, aimed(180, 188), aimed(180, 262), aimed(180, 322)),
    cues: [
      'Arm braced on your inner thigh.',
      'Only the forearm moves.',
      'Curl towards your shoulder.',
    ],
    props: [scenery(...bench(-56, 56)), dumbbell('endOn')],
    thumbnail: 'middle',
  }),
  'preacher-curl': () => ({
    poses: preacherCurl(AT_ARM_PAD),
    cues: [
      'Armpits at the top of the pad.',
      'Upper arms stay on the pad.',
      'Squeeze, then lower slowly.',
    ],
    props: [seat, armPad, ezBar, trace()],
    thumbnail: 'middle',
  }),
  'dumbbell-preacher-curl': () => ({
    poses: preacherCurl({ ...AT_ARM_PAD, farArm: aimed(135, 180, 0.9, 0.3) }),
    cues: ['One arm on the pad, palm up.', 'Keep the elbow down.', 'Curl towards your shoulder.'],
    props: [seat, armPad, dumbbell('endOn'), trace()],
    thumbnail: 'middle',
  }),
  'machine-preacher-curl': () => ({
    poses: preacherCurl(AT_ARM_PAD),
    cues: [
      'Elbows in line with the pivot.',
      'Arms stay flat on the pad.',
      'Curl towards your shoulders.',
    ],
    props: [weightStack(88, 130), seat, armPad, elbowLever, handle],
    thumbnail: 'middle',
  }),
  'machine-curl': () => ({
    poses: withArms({ ...SEATED, lean: -8 }, aimed(138, 122), aimed(138, 68), aimed(138, 12)),
    cues: [
      'Sit tall, elbows at the pivot.',
      'Curl without lifting your elbows.',
      'Squeeze at the top.',
    ],
    props: [weightStack(-50, 140), seat, backrest(60), armPad, elbowLever, handle, trace()],
    thumbnail: 'middle',
  }),
  'spider-curl': () => ({
    poses: withArms(onInclineFaceDown(), aimed(176, 172), aimed(176, 105), aimed(172, 48)),
    cues: ['Chest on the pad, bar hanging.', 'Upper arms stay vertical.', 'Squeeze at the top.'],
    props: [chestPad(-6, 42), lightBarbell, trace()],
    thumbnail: 'middle',
  }),
};
