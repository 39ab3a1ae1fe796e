import type { Pose } from '../body/pose.types';
import { shoulderOf } from '../body/skeleton';
import type { Point } from '../drawing/geometry';
import type { Family, Prop, Three } from '../movement.types';
import { backrest, flatBench, seat } from '../props/benches';
import { type Attachment, cable, cableColumn, latBar } from '../props/cables';
import { dumbbell } from '../props/freeWeights';
import { trace } from '../props/guides';
import { atElbow, handle } from '../props/hardware';
import { gantry, lever, leverArc, rollerAt, thighPad, weightStack } from '../props/machines';
import { aimed, ON_BENCH, PLANTED, SEATED, SEATED_SQUARE, type Stance, withArms } from './stances';

const HIGH_PULLEY: Point = [18, 196];

function pulldown([start, middle, end]: Three<Point>, flare: number, stance = SEATED): Three<Pose> {
  return [
    { ...stance, lean: -4, shrug: 3, head: -6, arm: { to: start } },
    { ...stance, lean: -11, arch: 1, head: -4, arm: { to: middle, flare } },
    { ...stance, lean: -16, arch: 2, arm: { to: end, flare } },
  ];
}

function pulldownStation(attachment: Attachment): Prop[] {
  return [
    weightStack(84, 196),
    gantry(70, HIGH_PULLEY),
    cable(HIGH_PULLEY, attachment),
    seat,
    thighPad(70),
  ];
}

export const PULLDOWNS: Family = {
  'lat-pulldown': () => ({
    view: 'rear',
    poses: [
      { ...SEATED_SQUARE, shrug: 4, arm: { to: [39, 169] } },
      { ...SEATED_SQUARE, shrug: 1, arm: { to: [39, 141], flare: 20 } },
      { ...SEATED_SQUARE, arm: { to: [39, 110], depth: 12, flare: 10 } },
    ],
    cues: ['Wide grip, arms long.', 'Drive your elbows down.', 'Bar to your upper chest.'],
    props: [weightStack(0, 194), latBar([0, 192]), seat],
    thumbnail: 'middle',
  }),
  'close-grip-lat-pulldown': () => ({
    poses: pulldown(
      [
        [13, 171],
        [13, 136],
        [9, 102],
      ],
      0,
    ),
    cues: [
      'Narrow handle, arms long.',
      'Elbows stay in front of you.',
      'Handle to your upper chest.',
    ],
    props: pulldownStation('stirrup'),
    thumbnail: 'middle',
  }),
  'underhand-lat-pulldown': () => ({
    poses: pulldown(
      [
        [12, 171.5],
        [16, 130],
        [6, 104],
      ],
      15,
    ),
    cues: [
      'Palms facing you, shoulder width.',
      'Elbows close to your sides.',
      'Bar to your upper chest.',
    ],
    props: pulldownStation('longBar'),
    thumbnail: 'middle',
  }),
  'single-arm-lat-pulldown': () => ({
    poses: pulldown(
      [
        [14, 171],
        [15, 134],
        [9, 98],
      ],
      10,
      { ...SEATED, farArm: { to: [32, 75] } },
    ),
    cues: ['Reach up with one arm.', 'Pull without twisting.', 'Elbow down to your side.'],
    props: pulldownStation('stirrup'),
    thumbnail: 'middle',
  }),
  'machine-lat-pulldown': () => {
    const { pivot, path } = leverArc([10, 172], [8, 110], -68);
    return {
      poses: pulldown(path, 35),
      cues: [
        'Thighs snug, arms overhead.',
        'Pull down with your chest up.',
        'Handles to shoulder height.',
      ],
      props: [weightStack(-72, 170), lever(pivot), seat, thighPad(64), handle],
      thumbnail: 'middle',
    };
  },
  'straight-arm-pulldown': () => ({
    poses: withArms(
      { hip: [-22, 90], lean: 30, head: -16, leg: PLANTED },
      aimed(60, 54),
      aimed(120, 114),
      aimed(186, 180),
    ),
    cues: [
      'Hinge slightly, arms reaching up.',
      'Sweep down on long arms.',
      'Finish at your thighs.',
    ],
    props: [...cableColumn([92, 192], 'bar'), trace()],
    thumbnail: 'middle',
  }),
  'machine-pullover': () => {
    const stance: Stance = { ...SEATED, lean: -10 };
    return {
      poses: withArms(stance, aimed(8, -50), aimed(88, 25), aimed(165, 105)),
      cues: [
        'Shoulders in line with the pivot.',
        'Drive the pads with your elbows.',
        'Bring the bar to your waist.',
      ],
      props: [
        weightStack(-56, 150),
        gantry(-42, shoulderOf(stance)),
        lever(shoulderOf(stance)),
        seat,
        backrest(),
        rollerAt(atElbow),
        handle,
        trace(),
      ],
      thumbnail: 'middle',
    };
  },
  'dumbbell-pullover': () => ({
    poses: withArms(
      { ...ON_BENCH, hip: [-8, 55], leg: { to: [32, 8] } },
      aimed(6, -4),
      aimed(-32, -50),
      aimed(-68, -92),
    ),
    cues: [
      'One dumbbell over your chest.',
      'Reach back, ribs down.',
      'Stop at a comfortable stretch.',
    ],
    props: [flatBench, dumbbell('cupped'), trace()],
    thumbnail: 'middle',
  }),
};
