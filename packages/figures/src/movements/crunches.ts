import type { ArmPose, Pose } from '../body/pose.types';
import { trunkOf } from '../body/skeleton';
import { heading, step } from '../drawing/geometry';
import { PALETTE } from '../drawing/palette';
import { disc } from '../drawing/shapes';
import type { Family, Prop } from '../movement.types';
import { backrest, declineBench, seat } from '../props/benches';
import { cableColumn } from '../props/cables';
import { dumbbell } from '../props/freeWeights';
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

/** The near shoulder rolls back or forward as the trunk turns. */
function russianTwist(roll: number, arm: ArmPose): Pose {
  return { hip: [0, 11.5], lean: -36, head: 26, roll, leg: { to: [64, 10], tilt: -28 }, arm };
}

/** Shows which side the hands are on, by passing beyond the athlete at the end. */
const medicineBall: Prop = (body, [, , end]) => {
  const centre = step(body.arm.grip, heading(body.arm.wrist, body.arm.grip), 3);
  const ball = [disc(centre, 12, PALETTE.ground), disc(centre, 11, PALETTE.band)];
  return body === end ? { role: 'load', under: ball } : { role: 'load', held: ball };
};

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
    poses: [
      russianTwist(-7, { to: [-16, 16], depth: 26, flare: 30 }),
      russianTwist(0, { to: [16, 58], depth: 12, flare: 30 }),
      russianTwist(7, { to: [-1, 33], depth: 42, flare: 120 }),
    ],
    cues: [
      'Lean back, hands beside one hip.',
      'Turn your ribs. A ball is optional.',
      'Hands beside the other hip.',
    ],
    props: [medicineBall],
    thumbnail: 'start',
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
