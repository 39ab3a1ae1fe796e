import type { Pose, Reach } from '../body/pose.types';
import { add, type Point } from '../drawing/geometry';
import type { Family, Prop, Three } from '../movement.types';
import { bench, chestPad, post, seat } from '../props/benches';
import { type Attachment, cableColumn } from '../props/cables';
import { barbell, dumbbell, dumbbells, landmine, PLATE_RADIUS } from '../props/freeWeights';
import { beam, handle, scenery, support } from '../props/hardware';
import { footplate, gantry, lever, leverArc, leverPlate, weightStack } from '../props/machines';
import {
  along,
  each,
  lifting,
  onInclineFaceDown,
  PLANTED,
  rigid,
  SEATED,
  type Stance,
} from './stances';

const BENT_OVER: Stance = { hip: [-34, 84], lean: 66, arch: 1.3, head: -14, leg: PLANTED };
const AT_CHEST_PAD: Stance = { ...SEATED, lean: 8, head: -6, leg: { to: [34, 8] } };

const KNEE_ON_BENCH: Stance = {
  hip: [-30, 90],
  lean: 78,
  arch: 1,
  head: -12,
  leg: { to: [-42, 8] },
  farLeg: { aim: [163, 268], tilt: 130 },
  farArm: { to: [34, 46], palm: 90 },
};

function cableRow(lean: number, arm: Reach): Pose {
  return { hip: [0, 46], lean, head: -lean / 2, arch: 1, leg: { to: [78, 30], tilt: -68 }, arm };
}

function rowStation(attachment: Attachment): Prop[] {
  return [
    ...cableColumn([108, 68], attachment),
    support(...bench(-26, 42, 36), beam('90,32 112,20')),
    footplate,
  ];
}

/** The shoulder blades spread at full reach, and close at the end of the pull. */
function supportedRow([start, middle, end]: Three<Point>): Three<Pose> {
  return [
    { ...AT_CHEST_PAD, roll: 3, arm: { to: start } },
    { ...AT_CHEST_PAD, arm: { to: middle, flare: 20 } },
    { ...AT_CHEST_PAD, roll: -2, arm: { to: end, flare: 20 } },
  ];
}

export const ROWS: Family = {
  'barbell-row': () => ({
    poses: along(
      [
        [8, 41.5],
        [3, 61],
        [-3, 80],
      ],
      BENT_OVER,
      { flare: 20 },
    ),
    cues: [
      'Hinge over, back flat, arms long.',
      'Lead with your elbows.',
      'Bar to your lower ribs.',
    ],
    props: [barbell],
    thumbnail: 'start',
  }),
  'pendlay-row': () => ({
    poses: along(
      [
        [4, PLATE_RADIUS],
        [3, 45],
        [1, 66],
      ],
      lifting([4, PLATE_RADIUS], 16, 86),
      { flare: 30 },
    ),
    cues: ['Bar on the floor, back level.', 'Pull fast, hips still.', 'Touch the lower chest.'],
    props: [barbell],
    thumbnail: 'start',
  }),
  't-bar-row': () => {
    const { pivot, path } = leverArc([15, 50], [3, 82], 128);
    return {
      poses: along(path, { ...BENT_OVER, hip: [-31, 83], lean: 54 }, { flare: 15 }),
      cues: [
        'Straddle the bar, back flat.',
        'Elbows close to your sides.',
        'Pull the handle to your chest.',
      ],
      props: [landmine([pivot[0], 5])],
      thumbnail: 'start',
    };
  },
  'dumbbell-row': () => ({
    poses: along(
      [
        [20, 37],
        [10, 57],
        [-3, 77],
      ],
      KNEE_ON_BENCH,
    ),
    cues: [
      'Hand and knee braced, back flat.',
      'Pull without twisting.',
      'Dumbbell towards your hip.',
    ],
    props: [scenery(...bench(-60, 56)), dumbbell('level')],
    thumbnail: 'start',
  }),
  'bent-over-dumbbell-row': () => ({
    poses: along(
      [
        [12, 41.3],
        [3, 60],
        [-9, 80],
      ],
      BENT_OVER,
    ),
    cues: ['Hinge over, dumbbells hanging.', 'Drive your elbows back.', 'Finish beside your hips.'],
    props: [dumbbells('level')],
    thumbnail: 'start',
  }),
  'chest-supported-row': () => ({
    poses: along(
      [
        [14, 40.7],
        [6, 58],
        [-4, 76],
      ],
      onInclineFaceDown(),
    ),
    cues: [
      'Chest on the pad, arms hanging.',
      'Pull your elbows back.',
      'Squeeze your shoulder blades.',
    ],
    props: [chestPad(-6, 48), dumbbells('level')],
    thumbnail: 'start',
  }),
  'seated-cable-row': () => ({
    poses: [
      cableRow(12, { to: [71, 76] }),
      cableRow(3, { to: [45, 73] }),
      cableRow(-6, { to: [16, 70] }),
    ],
    cues: [
      'Sit tall, arms long, knees soft.',
      'Elbows close to your sides.',
      'Handle to your stomach.',
    ],
    props: rowStation('stirrup'),
    thumbnail: 'start',
  }),
  'wide-grip-cable-row': () => ({
    poses: [
      cableRow(10, { to: [69, 83], depth: 16, flare: 60 }),
      cableRow(2, { to: [42, 84], depth: 16, flare: 60 }),
      cableRow(-6, { to: [15, 84], depth: 16, flare: 60 }),
    ],
    cues: [
      'Wide overhand grip, sit tall.',
      'Pull with your elbows out.',
      'Bar to your lower chest.',
    ],
    props: rowStation('longBar'),
    thumbnail: 'start',
  }),
  'machine-row': () => {
    const { pivot, path } = leverArc([72, 94], [24, 86], 78);
    return {
      poses: supportedRow(path),
      cues: [
        'Chest on the pad, full reach.',
        'Pull your elbows back.',
        'Squeeze, chest still on the pad.',
      ],
      props: [
        weightStack(100, 140),
        gantry(86, pivot),
        lever(pivot),
        seat,
        chestPad(24, 46),
        handle,
      ],
      thumbnail: 'start',
    };
  },
  'iso-lateral-row': () => {
    const { pivot, path } = leverArc([72, 96], [22, 82], 80);
    return {
      poses: supportedRow(path),
      cues: ['Chest on the pad, arms long.', 'Pull both sides evenly.', 'Handles to your ribs.'],
      props: [
        scenery(...post(pivot), beam('6,2.3 70,2.3')),
        leverPlate(pivot, 0.55),
        lever(pivot),
        seat,
        chestPad(24, 46),
        handle,
      ],
      thumbnail: 'start',
    };
  },
  'iso-lateral-high-row': () => {
    const { pivot, path } = leverArc([58, 147], [22, 94], -78);
    return {
      poses: supportedRow(path),
      cues: ['Reach up for the handles.', 'Pull down and back.', 'Elbows finish at your sides.'],
      props: [
        gantry(-44, pivot),
        leverPlate(pivot, -0.3),
        lever(pivot),
        seat,
        chestPad(24, 44),
        handle,
      ],
      thumbnail: 'middle',
    };
  },
  'iso-lateral-low-row': () => {
    const { pivot, path } = leverArc([60, 68], [18, 75], -90);
    return {
      poses: supportedRow(path),
      cues: ['Reach down for the handles.', 'Pull up and back.', 'Finish at your waist.'],
      props: [
        gantry(92, pivot),
        leverPlate(pivot, 0.4),
        lever(pivot),
        seat,
        chestPad(24, 46),
        handle,
      ],
      thumbnail: 'start',
    };
  },
  'inverted-row': () => {
    const bar: Point = [-108, 92.5];
    return {
      poses: each([-79, -69.5, -60.5], (lean) => ({
        ...rigid({ to: [0, 9], tilt: -55 }, lean),
        arm: { to: bar, depth: 10, flare: 35 },
      })),
      cues: ['Hang with your body straight.', 'Pull, keeping your hips up.', 'Chest to the bar.'],
      props: [scenery(...post(add(bar, [0, 24]))), handle],
      thumbnail: 'middle',
    };
  },
};
