import type { LegPose, Pose } from '../body/pose.types';
import type { Point } from '../drawing/geometry';
import type { Family } from '../movement.types';
import { backrest, bench, dipBars, seat } from '../props/benches';
import { atKnee, handle, scenery } from '../props/hardware';
import { kneePad, lever, leverArc, thighPad, weightStack } from '../props/machines';
import { aimed, along, SEATED, shoulderAt } from './stances';

const KNEELING = aimed(178, 270);

function dip(shoulder: Point, lean: number, leg: LegPose): Pose {
  return {
    ...shoulderAt(shoulder, { lean, head: -lean / 3 }),
    leg,
    arm: { to: [0, 116], flare: 15 },
  };
}

function benchDip(shoulder: Point, lean: number): Pose {
  return {
    ...shoulderAt(shoulder, { lean }),
    leg: { to: [88, 9.5], tilt: -42 },
    arm: { to: [-9, 46], palm: 92 },
  };
}

export const DIPS: Family = {
  dip: () => ({
    poses: [
      dip([6, 179.6], 14, aimed(178, 250)),
      dip([16, 165], 26, aimed(176, 250)),
      dip([20, 145], 34, aimed(174, 250)),
    ],
    cues: [
      'Arms straight, lean forward.',
      'Lower with your chest leading.',
      'Upper arms level, then press.',
    ],
    props: [dipBars],
  }),
  'triceps-dip': () => ({
    poses: [
      dip([2, 179.9], 3, aimed(178, 200)),
      dip([11, 166], 8, aimed(174, 215)),
      dip([15, 149], 12, aimed(170, 230)),
    ],
    cues: ['Arms straight, trunk upright.', 'Elbows go straight back.', 'Stop near a right angle.'],
    props: [dipBars],
  }),
  'assisted-dip': () => ({
    poses: [
      dip([4, 179.8], 10, KNEELING),
      dip([13, 165], 20, KNEELING),
      dip([18, 146], 26, KNEELING),
    ],
    cues: [
      'Kneel on the pad, arms straight.',
      'Lower with a slight lean.',
      'Upper arms level, then press.',
    ],
    props: [weightStack(56, 200, atKnee), dipBars, kneePad(42)],
  }),
  'bench-dip': () => ({
    poses: [benchDip([4, 101.3], -14), benchDip([9, 90], -11), benchDip([11, 76], -9)],
    cues: [
      'Hands on the edge, arms straight.',
      'Keep your hips near the bench.',
      'Stop near a right angle.',
    ],
    props: [scenery(...bench(-38, 4))],
  }),
  'machine-dip': () => {
    const { pivot, path } = leverArc([14, 78], [14, 44], -62);
    return {
      poses: along(path, { ...SEATED, lean: 6 }, { depth: 8, flare: 15 }),
      cues: [
        'Handles beside your ribs.',
        'Press down, elbows in.',
        'Arms straight, shoulders down.',
      ],
      props: [weightStack(-62, 140), lever(pivot), seat, backrest(58), thighPad(70), handle],
      thumbnail: 'start',
    };
  },
};
