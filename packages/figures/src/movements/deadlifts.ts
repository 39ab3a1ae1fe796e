import type { Pose } from '../body/pose.types';
import type { Point } from '../drawing/geometry';
import type { Family, Three } from '../movement.types';
import { barbell, dumbbells, kettlebell, PLATE_RADIUS, trapBar } from '../props/freeWeights';
import { midFoot, trace } from '../props/guides';
import { beam, farBeam, scenery } from '../props/hardware';
import { aimed, lifting, PLANTED, STANDING, underBar } from './stances';

const ON_FLOOR: Point = [0, PLATE_RADIUS];

const lockout = () => lifting([2, 82.4], -6.5, 0);
const romanian = (): Three<Pose> => [lockout(), lifting([0, 63], 9, 45), lifting([0, 39], 15, 74)];

const goodMorning = (hip: Point, lean: number) =>
  underBar({ hip, lean, arch: 1, head: -lean / 4, leg: PLANTED });

function sumo(hipHeight: number, pitch: number, barHeight: number): Pose {
  return {
    hip: [0, hipHeight],
    pitch,
    leg: { to: [43, 8], depth: pitch / 2, flare: 40 },
    arm: { to: [15, barHeight], flare: 90 },
  };
}

export const DEADLIFTS: Family = {
  deadlift: () => ({
    poses: [lifting(ON_FLOOR, 6, 67), lifting([0, 54], 4, 47), lockout()],
    cues: [
      'Bar over mid-foot, back flat.',
      'Push the floor away, bar close.',
      'Stand tall. Do not lean back.',
    ],
    props: [barbell, midFoot],
    thumbnail: 'start',
  }),
  'sumo-deadlift': () => ({
    view: 'front',
    poses: [sumo(54, 50, PLATE_RADIUS), sumo(71, 38, 46.5), sumo(86.5, 0, 72.6)],
    cues: [
      'Wide stance, hands inside your legs.',
      'Knees out, chest up.',
      'Stand tall and lock your hips.',
    ],
    props: [barbell],
    thumbnail: 'start',
  }),
  'trap-bar-deadlift': () => ({
    poses: [lifting([0, 31.5], 2, 47), lifting([0, 58], 1, 33), lifting([-3, 81.9], -4, 0)],
    cues: ['Hips low, back flat.', 'Push the floor away.', 'Stand tall, arms long.'],
    props: [trapBar, midFoot],
    thumbnail: 'start',
  }),
  'rack-pull': () => ({
    poses: [lifting([1, 52], 6, 52), lifting([1, 70], 3, 30), lockout()],
    cues: [
      'Bar on the pins, back flat.',
      'Drive your hips forward.',
      'Stand tall. Do not lean back.',
    ],
    props: [
      scenery(farBeam('-56,2.5 -56,188 44,188 44,2.5')),
      barbell,
      scenery(beam('-60,47 48,47')),
    ],
    thumbnail: 'start',
  }),
  'romanian-deadlift': () => ({
    poses: romanian(),
    cues: [
      'Bar on your thighs, knees soft.',
      'Push your hips back, bar close.',
      'Stop at a hamstring stretch.',
    ],
    props: [barbell, midFoot],
  }),
  'dumbbell-romanian-deadlift': () => ({
    poses: romanian(),
    cues: [
      'Dumbbells at your thighs.',
      'Push your hips back, back flat.',
      'Stop at a hamstring stretch.',
    ],
    props: [dumbbells('endOn')],
  }),
  'stiff-leg-deadlift': () => ({
    poses: [lifting([3, PLATE_RADIUS], 19, 94), lifting([1, 52], 16, 64), lockout()],
    cues: ['Hips high, knees almost straight.', 'Lift with a flat back.', 'Stand tall.'],
    props: [barbell, midFoot],
    thumbnail: 'start',
  }),
  'good-morning': () => ({
    poses: [goodMorning([-3, 93.8], 9), goodMorning([-21, 91], 44), goodMorning([-33, 87], 76)],
    cues: [
      'Bar on your back, knees soft.',
      'Push your hips back.',
      'Stop while your back is still flat.',
    ],
    props: [barbell],
  }),
  'kettlebell-swing': () => ({
    poses: [
      { hip: [-32, 82], lean: 66, arch: 1, head: -20, leg: PLANTED, arm: aimed(214, 216) },
      { hip: [-14, 91], lean: 20, head: -12, leg: PLANTED, arm: aimed(156, 154) },
      { ...STANDING, lean: -3, arm: aimed(97, 94) },
    ],
    cues: [
      'Hike the bell back, back flat.',
      'Snap your hips forward.',
      'Let it float to chest height.',
    ],
    props: [kettlebell(), trace()],
  }),
};
