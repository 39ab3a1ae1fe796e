import type { LegPose, Pose } from '../body/pose.types';
import { trunkOf } from '../body/skeleton';
import type { Point } from '../drawing/geometry';
import type { Family } from '../movement.types';
import { bench, post } from '../props/benches';
import { cableColumn } from '../props/cables';
import { barbell } from '../props/freeWeights';
import { atAnkle, atGrip, beam, onShin, pad, scenery, support } from '../props/hardware';
import { footplate, lever, leverPlate, rollerAt } from '../props/machines';
import { aimed, anchored, armsCrossed, each, PLANTED, rigid, shoulderAt } from './stances';

const SHOULDER_BLADES: Point = [43, -12];

function hipThrust(lean: number): Pose {
  const trunk = anchored(SHOULDER_BLADES, [-48, 38], { lean, head: -lean / 3 });
  return {
    ...trunk,
    leg: { to: [38, 8] },
    arm: { to: trunkOf(trunk)([3, 13]), depth: 16, flare: 50 },
  };
}

function gluteBridge(lift: number): Pose {
  return {
    ...shoulderAt([-52, 11], { lean: -90 - lift, head: lift * 1.5 - 10, roll: -3 }),
    leg: { to: [36, 8] },
    arm: { to: [3, 3], palm: 90, flare: 80 },
  };
}

function backExtension(lean: number): Pose {
  return armsCrossed({ ...rigid({ to: [-60, 32], tilt: 45 }, 45), lean });
}

function kickback(leg: LegPose): Pose {
  return { hip: [-10, 93], lean: 42, head: -18, leg, farLeg: PLANTED, arm: { to: [66, 116] } };
}

export const HIP_EXTENSIONS: Family = {
  'hip-thrust': () => ({
    poses: each([-48, -69, -90], hipThrust),
    cues: [
      'Shoulder blades on the bench.',
      'Drive through your heels.',
      'Trunk level, shins vertical.',
    ],
    props: [support(...bench(-84, -44, 38)), barbell],
  }),
  'machine-hip-thrust': () => {
    const pivot: Point = [-56, 26];
    return {
      poses: each([-54, -72, -90], hipThrust),
      cues: [
        'Back on the pad, belt on your hips.',
        'Push through your heels.',
        'Extend your hips fully.',
      ],
      props: [
        scenery(beam('-64,2.3 24,2.3')),
        leverPlate(pivot, 1.4),
        support(...bench(-84, -44, 38)),
        lever(pivot),
        rollerAt(atGrip),
      ],
    };
  },
  'glute-bridge': () => ({
    poses: each([1, 14, 27], gluteBridge),
    cues: [
      'Knees bent, heels near your hips.',
      'Push through your heels.',
      'Straight from shoulders to knees.',
    ],
    props: [],
  }),
  'back-extension': () => ({
    poses: each([138, 92, 45], backExtension),
    cues: [
      'Fold forward at the hips.',
      'Rise with a long spine.',
      'Stop when your body is straight.',
    ],
    props: [
      scenery(beam('-78,2.3 20,2.3'), beam('-66,4 4,68'), beam('-52,18 -62,44'), ...post([2, 66])),
      support(pad('-11,62 5,78')),
      footplate,
      rollerAt(onShin(-9.5)),
    ],
  }),
  'cable-kickback': () => ({
    poses: each([{ ...aimed(152, 192), tilt: 4 }, aimed(200, 224), aimed(230, 234)], kickback),
    cues: [
      'Lean forward and hold the frame.',
      'Drive your heel back.',
      'Squeeze without arching your back.',
    ],
    props: cableColumn([62, 12], 'cuff', atAnkle),
  }),
};
