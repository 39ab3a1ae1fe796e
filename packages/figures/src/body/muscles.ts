import type { Muscle } from '@rackside/domain/exercise';

import { PALETTE } from '../drawing/palette';
import type { View } from './pose.types';

/** `pelvis` lies across the hip, and shows on both the trunk and the thigh. */
type Segment = 'torso' | 'pelvis' | 'thigh' | 'shin' | 'upperArm' | 'forearm';

/** The segment that a muscle lies on, then its outlines, which that segment clips. */
type Patches = Record<Muscle, readonly [Segment, ...string[]]>;

const ON_ARM = {
  shoulders: ['upperArm', '-8,0 -4,7 4,7.6 9,4 13,0.6 8.5,-3.6 3,-7.6 -4,-7'],
  biceps: ['upperArm', '10,5 14,1.2 21,0.4 28,2.6 24,7 14,8'],
  triceps: ['upperArm', '9,-6 14,-1.2 21,-0.4 29,-2.4 25,-7 14,-8'],
  forearms: ['forearm', '2,0 3.4,5 10,6 19,3.4 22,0 19,-3.4 10,-6 3.4,-5'],
} as const;

const FACE_OF_ARM = ['upperArm', '11,0 14,3.8 22,4 28,0 22,-4 14,-3.8'] as const;

const SIDE: Patches = {
  ...ON_ARM,
  chest: ['torso', '52,7 47,3 40,2.5 34,7 32.5,13 40,17 50,13'],
  back: ['torso', '20,-2 28,2 39,2 45,0 45,-7 42,-14 34,-13 29,-6.4'],
  lower_back: ['torso', '11.5,-9 13,-4.2 20,-3.4 28,-7 32,-13 16,-13'],
  traps: ['torso', '43.6,-13 46.6,-6.6 53,-2.6 58,-0.4 62,-4 57,-12'],
  abs: [
    'torso',
    '12,5.4 17.6,4.8 18.2,12 12,12',
    '19.2,4.9 24.4,5.4 24.8,13 19.2,13',
    '26,5.8 31,7 31.4,14 26,14',
  ],
  obliques: ['torso', '12.4,-2.4 12.6,3.4 22,3.6 31,4.8 26,1.6 19,-1.8'],
  glutes: ['pelvis', '11,-10 7.5,-4 1,-0.6 -6,0.4 -11,-2.4 -12,-12 -1,-17 8,-16'],
  quads: ['thigh', '3,7 8,12 26,11 39.5,4.6 36,1 24,-0.8 12,0.8'],
  hamstrings: ['thigh', '11,-6 16,-2.8 27,-2.2 38,-3.2 33,-9 17,-11'],
  adductors: ['thigh', '6,-0.6 11,0 21,-1.4 12,-2.8'],
  calves: ['shin', '2,-5 7,-0.8 17,-0.4 29,-3.2 24,-9 10,-10'],
};

/** From the front and rear, a patch on the torso is its right half. */
const FRONT: Patches = {
  ...ON_ARM,
  biceps: FACE_OF_ARM,
  chest: ['torso', '50,1.4 51,8 48,15 42,17.4 37,13 35.6,6 37.4,1.2 44,0.8'],
  back: ['torso', '26,15 33,14.8 39,17.6 40,22 30,19'],
  lower_back: ['torso', '12,13.6 17,12.6 21,13.4 17,16'],
  traps: ['torso', '54,6.4 53.6,14 57,14 61,6.4 58,5'],
  abs: [
    'torso',
    '12.4,1 12.4,5 19,6 19.2,1',
    '21,1 21,6.2 26.2,6.4 26.4,1',
    '28.2,1 28,6.5 33,6.6 33.8,1',
  ],
  obliques: ['torso', '12.2,8 20,7.8 33,9 33.6,13.4 26,17 12.6,17'],
  glutes: ['pelvis', '11,12 5,9.4 -2,11 -5,16 0,22 9,21'],
  quads: ['thigh', '4,4 9,10 27,9 39,3.4 39,-3 31,-3.6 17,-0.8'],
  hamstrings: ['thigh', '28,-5.4 33,-4.6 40,-4.6 36,-8'],
  adductors: ['thigh', '2,-3 7,0 16,-1.4 31,-5 24,-10 5,-10'],
  calves: ['shin', '5,-5 10,-2 19,-1.8 28,-3.8 18,-9', '5,5.4 11,3 19,2.8 26,4.2 16,9'],
};

const REAR: Patches = {
  ...ON_ARM,
  triceps: FACE_OF_ARM,
  chest: ['torso', '39,19.4 43,18.6 46,20 43,23'],
  back: ['torso', '17,6.4 20,9.6 25,14.6 36,21 45,21 41.5,14 38.5,8.4 30,2.6 24,4.6'],
  lower_back: ['torso', '12,0.9 12.2,5.4 17,5.2 23,3.6 28.6,1.2 20,0.7'],
  traps: ['torso', '32,1.2 41,7 49,10.5 53,15 56,9.6 61,3.4 58,1 45,0.9'],
  abs: ['torso', '12,13.8 16,13 20,13.6 16,16'],
  obliques: ['torso', '12.2,8.4 17,9 23,14.6 19,17 12.4,17'],
  glutes: ['torso', '8,2 9,9 4,15 -4,14.6 -8.4,8 -6,1.4'],
  quads: ['thigh', '12,7.6 22,5.6 36,5 26,10'],
  hamstrings: ['thigh', '11,0 14,5 26,4.6 38,2.4 38,-2.6 26,-4 14,-4'],
  adductors: ['thigh', '10,-6 16,-5 29,-5.4 20,-10'],
  calves: ['shin', '3,0 6,5.6 16,7 25,3.4 28,0 25,-3.4 16,-7 6,-5.6'],
};

const PATCHES: Record<View, Patches> = { side: SIDE, front: FRONT, rear: REAR };

export interface WorkingMuscles {
  primaryMuscle: Muscle;
  secondaryMuscles: readonly Muscle[];
}

/** Gives the patches to paint on a segment, the primary muscle's last. */
export type Highlights = (segment: Segment) => { outline: string; color: string }[];

export function highlightsOf(working: WorkingMuscles, view: View): Highlights {
  const { primaryMuscle, secondaryMuscles } = working;
  return (segment) =>
    [...secondaryMuscles, primaryMuscle].flatMap((muscle) => {
      const [liesOn, ...outlines] = PATCHES[view][muscle];
      const color = muscle === primaryMuscle ? PALETTE.primary : PALETTE.secondary;
      return liesOn === segment ? outlines.map((outline) => ({ outline, color })) : [];
    });
}
