import type { Pose } from '../body/pose.types';
import { parsePoints } from '../drawing/geometry';
import { PALETTE } from '../drawing/palette';
import { polygon } from '../drawing/shapes';
import type { Family, Prop, Three } from '../movement.types';
import { backrest, post, seat } from '../props/benches';
import { band, twinColumns } from '../props/cables';
import { dumbbells } from '../props/freeWeights';
import { traceBothHands } from '../props/guides';
import { atFarGrip, pad } from '../props/hardware';
import { flyArms, weightStack } from '../props/machines';
import { aimed, SEATED_SQUARE, type Stance, STANDING_SQUARE, withArms } from './stances';

/** Lying on a bench, seen from above the head end. */
const HEAD_FIRST: Stance = {
  hip: [0, 80],
  lean: 180,
  pitch: 62,
  leg: { to: [-33, 42], depth: 44, flare: 128 },
};

/** The mat runs away from the viewer, to give the far feet a floor. */
const benchHeadFirst: Prop = () => ({
  behind: [polygon(parsePoints('-74,0 74,0 52,50 -52,50'), PALETTE.shadow)],
  under: [
    ...post([0, 24]),
    polygon(parsePoints('-19,24 19,24 14,78 -14,78'), PALETTE.pad),
    pad('-17,24 17,24'),
  ],
});

/** From the rear, arms that reach ahead open out to the sides. */
function openingBack(stance: Stance): Three<Pose> {
  return [
    { ...stance, arm: aimed(100, 80, 0.2), armsBeyond: true },
    { ...stance, arm: aimed(98, 84, 0.7, 0.55) },
    { ...stance, arm: aimed(94, 87) },
  ];
}

export const FLIES: Family = {
  'dumbbell-fly': () => ({
    view: 'front',
    poses: withArms(HEAD_FIRST, aimed(-4, 14), aimed(-55, -28), aimed(-98, -68)),
    cues: [
      'Over your chest, palms facing.',
      'Open in a wide arc, elbows soft.',
      'Stop at a stretch across the chest.',
    ],
    props: [benchHeadFirst, dumbbells('endOn'), ...traceBothHands()],
    thumbnail: 'middle',
  }),
  'incline-dumbbell-fly': () => ({
    view: 'front',
    poses: withArms(
      { ...SEATED_SQUARE, pitch: 42 },
      aimed(8, -18, 0.9),
      aimed(58, 30),
      aimed(102, 72),
    ),
    cues: [
      'Over the upper chest, palms facing.',
      'Open wide with soft elbows.',
      'Hands level with your chest.',
    ],
    props: [backrest(88), seat, dumbbells('endOn'), ...traceBothHands()],
  }),
  'cable-crossover': () => ({
    view: 'front',
    poses: withArms(
      { ...STANDING_SQUARE, pitch: 20 },
      aimed(88, 66, 0.95),
      aimed(125, 148, 0.9),
      aimed(166, 222, 0.85),
    ),
    cues: [
      'Pulleys high, arms wide.',
      'Sweep down with soft elbows.',
      'Hands meet in front of you.',
    ],
    props: twinColumns([88, 196]),
    thumbnail: 'middle',
  }),
  'low-cable-fly': () => ({
    view: 'front',
    poses: withArms(
      STANDING_SQUARE,
      aimed(142, 150),
      aimed(128, 140, 0.7, 0.45),
      aimed(150, -52, 0.3, 0.7),
    ),
    cues: [
      'Pulleys low, palms forward.',
      'Sweep up and in, elbows soft.',
      'Hands meet at chest height.',
    ],
    props: twinColumns([80, 14]),
    thumbnail: 'middle',
  }),
  'pec-deck': () => ({
    view: 'front',
    poses: withArms(
      SEATED_SQUARE,
      aimed(104, 88, 0.95),
      aimed(115, 80, 0.65, 0.2),
      aimed(175, -78, 0.4, 0.45),
    ),
    cues: [
      'Handles at chest height.',
      'Hug forward with soft elbows.',
      'Squeeze the handles together.',
    ],
    props: [weightStack(0, 160), backrest(84), seat, flyArms(160)],
    thumbnail: 'start',
  }),
  'reverse-pec-deck': () => ({
    view: 'rear',
    poses: openingBack(SEATED_SQUARE),
    cues: [
      'Chest on the pad, arms ahead.',
      'Sweep out with soft elbows.',
      'Arms in line with your shoulders.',
    ],
    props: [weightStack(0, 160), backrest(56), seat, flyArms(160)],
  }),
  'cable-reverse-fly': () => ({
    view: 'rear',
    poses: openingBack(STANDING_SQUARE),
    cues: [
      'Cables crossed at shoulder height.',
      'Open your arms out and back.',
      'Finish in line with your shoulders.',
    ],
    props: twinColumns([92, 152], { crossed: true }),
  }),
  'reverse-fly': () => ({
    view: 'front',
    poses: withArms(
      { hip: [0, 88], pitch: 64, leg: { to: [15, 8], depth: 22, flare: 80 } },
      aimed(176, 186),
      aimed(130, 148),
      aimed(92, 108),
    ),
    cues: [
      'Hinge over, dumbbells hanging.',
      'Raise out with soft elbows.',
      'Arms level, trunk still.',
    ],
    props: [dumbbells('endOn'), ...traceBothHands()],
  }),
  'band-pull-apart': () => ({
    view: 'front',
    poses: withArms(STANDING_SQUARE, aimed(130, 100, 0.15, 0.1), aimed(98, 92, 0.6), aimed(95, 92)),
    cues: [
      'Arms ahead at shoulder height.',
      'Pull apart with straight arms.',
      'The band touches your chest.',
    ],
    props: [band(atFarGrip)],
  }),
};
