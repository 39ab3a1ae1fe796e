import type { Pose } from '../body/pose.types';
import { shoulderOf, trunkOf } from '../body/skeleton';
import { add, between, otherSide, type Point } from '../drawing/geometry';
import type { Family, Three } from '../movement.types';
import { backrest, declineBench, flatBench, rack, seat } from '../props/benches';
import { barbell, dumbbells } from '../props/freeWeights';
import { trace } from '../props/guides';
import { smithRails } from '../props/machines';
import { each, ON_BENCH, ON_DECLINE, ON_FLOOR, SEATED, type Stance, STRAIGHT_ARM } from './stances';

interface Groove {
  /** Where the hands stop, on the trunk. */
  touch: Point;
  depth: number;
  flare: number;
  /** How far towards the feet from the shoulders the arms lock out. */
  lockout?: number;
}

const ARCHED: Stance = { ...ON_BENCH, arch: 3.6 };
const ON_INCLINE: Stance = { ...SEATED, lean: -58, arch: 2, head: -10 };

function press(stance: Stance, { touch, depth, flare, lockout = 0 }: Groove): Three<Pose> {
  const top = add(shoulderOf(stance), [
    lockout,
    otherSide(otherSide(STRAIGHT_ARM, depth), lockout),
  ]);
  const bottom = trunkOf(stance)(touch);
  return each([top, between(top, bottom, 0.55), bottom], (to) => ({
    ...stance,
    arm: { to, depth, flare },
  }));
}

export const BENCH_PRESSES: Family = {
  'bench-press': () => ({
    poses: press(ARCHED, { touch: [36, 17], depth: 18, flare: 42 }),
    cues: [
      'Bar over shoulders, feet planted.',
      'Lower slowly, elbows tucked.',
      'Touch low chest, forearms vertical.',
    ],
    props: [rack(-80, 108), flatBench, barbell, trace()],
    thumbnail: 'middle',
  }),
  'close-grip-bench-press': () => ({
    poses: press(ARCHED, { touch: [30, 16], depth: 4, flare: 18 }),
    cues: [
      'Hands at shoulder width.',
      'Elbows brush your sides.',
      'Touch the lower chest, then press.',
    ],
    props: [rack(-80, 108), flatBench, barbell, trace()],
    thumbnail: 'middle',
  }),
  'incline-bench-press': () => ({
    poses: press(ON_INCLINE, { touch: [46, 16], depth: 20, flare: 32 }),
    cues: [
      'Shoulder blades back, arms straight.',
      'Lower with elbows under the bar.',
      'Touch the upper chest.',
    ],
    props: [rack(-76, 132), seat, backrest(84), barbell, trace()],
    thumbnail: 'middle',
  }),
  'decline-bench-press': () => ({
    poses: press(ON_DECLINE, { touch: [33, 17], depth: 18, flare: 48 }),
    cues: ['Legs hooked, bar over shoulders.', 'Lower under control.', 'Touch the lower chest.'],
    props: [rack(-80, 108), declineBench, barbell, trace()],
    thumbnail: 'middle',
  }),
  'floor-press': () => ({
    poses: press(ON_FLOOR, { touch: [33, 26], depth: 18, flare: 42 }),
    cues: [
      'Knees bent, bar over shoulders.',
      'Lower with elbows tucked.',
      'Pause with upper arms on the floor.',
    ],
    props: [rack(-82, 64), barbell, trace()],
    thumbnail: 'middle',
  }),
  'smith-bench-press': () => ({
    poses: press(ARCHED, { touch: [38, 17.5], depth: 18, flare: 45, lockout: 14 }),
    cues: [
      'Unhook the bar over your chest.',
      'Elbows stay under your wrists.',
      'Touch the lower chest.',
    ],
    props: [flatBench, barbell, smithRails],
    thumbnail: 'middle',
  }),
  'dumbbell-bench-press': () => ({
    poses: press(ON_BENCH, { touch: [39, 17], depth: 18, flare: 45 }),
    cues: [
      'Dumbbells over your shoulders.',
      'Lower with elbows at 45 degrees.',
      'Stretch beside the chest, then press.',
    ],
    props: [flatBench, dumbbells('endOn'), trace()],
    thumbnail: 'start',
  }),
  'incline-dumbbell-press': () => ({
    poses: press(ON_INCLINE, { touch: [46, 15], depth: 20, flare: 32 }),
    cues: [
      'Dumbbells over your shoulders.',
      'Keep your forearms vertical.',
      'Lower beside the upper chest.',
    ],
    props: [seat, backrest(84), dumbbells('endOn'), trace()],
    thumbnail: 'start',
  }),
};
