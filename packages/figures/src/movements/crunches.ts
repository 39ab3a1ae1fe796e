import type { ArmPose, Pose } from '../body/pose.types';
import { trunkOf } from '../body/skeleton';
import type { Family, Prop } from '../movement.types';
import { backrest, declineBench, seat } from '../props/benches';
import { cableColumn } from '../props/cables';
import { dumbbell } from '../props/freeWeights';
import { trace } from '../props/guides';
import { beam, handle, onShin, pad, rod, scenery, wheel } from '../props/hardware';
import { rollerAt, weightStack } from '../props/machines';
import {
  aimed,
  armsCrossed,
  each,
  ON_DECLINE,
  ON_FLOOR,
  type Stance,
  STANDING_SQUARE,
} from './stances';

const handsByEars = (stance: Stance): Pose => ({
  ...stance,
  arm: { to: trunkOf(stance)([69, -6]), depth: 10, flare: 50 },
});
const handsByFace = (stance: Stance): Pose => ({
  ...stance,
  arm: { to: trunkOf(stance)([68, 12]), flare: 15 },
});

function cableCrunch(lean: number, curl: number): Pose {
  return handsByFace({ hip: [-11, 47], lean, curl, leg: { aim: [165, 272], tilt: 164 } });
}

/** The upper pad and handles of a crunch machine, which follow the shoulders. */
const crunchYoke: Prop = ({ trunk, arm }, [start]) => {
  const pivot = start.trunk([18, -20]);
  return {
    under: [
      rod([pivot, trunk([44, -20]), trunk([86, -18]), trunk([88, 8]), arm.grip]),
      pad([trunk([38, -15.5]), trunk([58, -14])]),
      ...wheel(pivot),
    ],
  };
};

/** From the front, leaning back behind the knees, with both hands `across` from the middle. */
function russianTwist(across: number): Pose {
  const hands = (x: number): ArmPose => ({
    to: [across + x, 48 - Math.abs(across) * 0.7],
    depth: 14,
    flare: 130,
  });
  return {
    hip: [0, 10],
    curl: across / 2,
    pitch: 22,
    leg: { to: [8.2, 8], depth: 72, flare: 94 },
    arm: hands(3),
    farArm: hands(-3),
  };
}

function sideBend(curl: number): Pose {
  const stance = { ...STANDING_SQUARE, curl };
  return {
    ...stance,
    arm: aimed(174, 177),
    farArm: { to: trunkOf(stance)([10, -18]), flare: 160 },
  };
}

export const CRUNCHES: Family = {
  crunch: () => ({
    poses: each([4, 26, 50], (curl) =>
      handsByEars({ ...ON_FLOOR, lean: -90 - curl / 8, curl, head: 0 }),
    ),
    cues: [
      'Knees bent, fingertips by your ears.',
      'Curl your ribs towards your hips.',
      'Shoulder blades off the floor.',
    ],
    props: [],
  }),
  'sit-up': () => ({
    poses: each(
      [
        ON_FLOOR,
        { ...ON_FLOOR, lean: -70, curl: 40, head: 6 },
        { ...ON_FLOOR, lean: -22, curl: 36, head: 0 },
      ],
      armsCrossed,
    ),
    cues: [
      'Knees bent, feet flat.',
      'Curl up from the top of your spine.',
      'Chest near your thighs.',
    ],
    props: [],
    thumbnail: 'middle',
  }),
  'decline-crunch': () => ({
    poses: each([0, 34, 66], (curl) => armsCrossed({ ...ON_DECLINE, curl })),
    cues: [
      'Legs hooked, lie back.',
      'Curl your ribs towards your hips.',
      'Squeeze, then lower slowly.',
    ],
    props: [declineBench],
  }),
  'cable-crunch': () => ({
    poses: [cableCrunch(18, 8), cableCrunch(30, 42), cableCrunch(42, 78)],
    cues: [
      'Kneel with the rope by your head.',
      'Round your spine, hips still.',
      'Elbows towards your thighs.',
    ],
    props: cableColumn([66, 166], 'rope'),
    thumbnail: 'middle',
  }),
  'machine-crunch': () => ({
    poses: each([0, 34, 66], (curl) =>
      handsByFace({ hip: [0, 62], lean: -6, curl, leg: { to: [40, 16] } }),
    ),
    cues: [
      'Feet secured, hands on the handles.',
      'Curl your ribs towards your hips.',
      'Squeeze. Do not pull with your arms.',
    ],
    props: [
      weightStack(-40, 150),
      scenery(beam('6,24 50,24')),
      seat,
      backrest(16),
      crunchYoke,
      rollerAt(onShin(9.5)),
      handle,
    ],
  }),
  'russian-twist': () => ({
    view: 'front',
    poses: each([-30, 0, 30], russianTwist),
    cues: [
      'Lean back, hands beside one hip.',
      'Turn from your ribs.',
      'Hands beside the other hip.',
    ],
    props: [trace()],
  }),
  'dumbbell-side-bend': () => ({
    view: 'front',
    poses: each([0, 18, 36], sideBend),
    cues: [
      'Stand tall, dumbbell in one hand.',
      'Bend straight to the side.',
      'Stretch, then pull back upright.',
    ],
    props: [dumbbell('endOn')],
  }),
};
