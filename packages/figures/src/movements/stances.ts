import type { Aim, ArmPose, LegPose, Pose, Reach, Trunk } from '../body/pose.types';
import { ARM_LENGTH, BALL_OF_FOOT, BONES, footOf, LEG_LENGTH, trunkOf } from '../body/skeleton';
import { add, otherSide, type Point, step, subtract } from '../drawing/geometry';
import type { Three } from '../movement.types';

/** A pose that still needs its arms. */
export type Stance = Omit<Pose, 'arm'>;

/** Just short of locked, so that a straight limb still reaches its target. */
export const STRAIGHT_ARM = ARM_LENGTH - 0.05;
const STRAIGHT_LEG = LEG_LENGTH - 0.1;

/** A flat foot whose middle is at x = 0. */
export const PLANTED = { to: [-6.5, 8] } as const satisfies LegPose;

export const STANDING: Stance = { hip: [-5, 93.9], leg: PLANTED };
export const STANDING_SQUARE: Stance = { hip: [0, 93.7], leg: { to: [14, 8] } };
export const SPLIT_STANCE: Stance = {
  hip: [0, 87],
  leg: { to: [22, 8] },
  farLeg: { to: [-33, 8] },
};
export const SEATED: Stance = { hip: [0, 55], leg: { to: [44, 8] } };
export const AT_ARM_PAD: Stance = { ...SEATED, lean: 14, head: -8 };
export const SEATED_SQUARE: Stance = { hip: [0, 55], leg: { to: [25, 8], depth: 40, flare: 60 } };
export const ON_BENCH: Stance = {
  hip: [0, 55],
  lean: -90,
  arch: 1.5,
  head: -12,
  leg: { to: [36, 8] },
};
export const ON_DECLINE: Stance = {
  hip: [0, 72],
  lean: -108,
  head: -10,
  leg: { aim: [76, 160], tilt: -12 },
};
export const ON_FLOOR: Stance = { hip: [0, 12], lean: -90, head: -12, leg: { to: [48, 8] } };

export const HANGING_ARM: ArmPose = { aim: [180, 178] };

export function each<From, To>(
  [start, middle, end]: Three<From>,
  make: (from: From) => To,
): Three<To> {
  return [make(start), make(middle), make(end)];
}

/** A rep in which only the arms move. */
export const withArms = (stance: Stance, ...arms: Three<ArmPose>): Three<Pose> =>
  each(arms, (arm) => ({ ...stance, arm }));

/** A rep in which only the hands move, along a path. */
export const along = (
  path: Three<Point>,
  stance: Stance,
  elbows: Omit<Reach, 'to'> = {},
): Three<Pose> => each(path, (to) => ({ ...stance, arm: { to, ...elbows } }));

/** A free limb, from the headings of its bones and how much of each shows. */
export const aimed = (upper: number, lower: number, seenUpper = 1, seenLower = seenUpper): Aim => ({
  aim: [upper, lower],
  seen: [seenUpper, seenLower],
});

/** Moves a trunk so that `spot` on it, as `[up the spine, towards the chest]`, lands on `at`. */
export function anchored(spot: Point, at: Point, trunk: Omit<Trunk, 'hip'>): Trunk {
  return { ...trunk, hip: subtract(at, trunkOf({ ...trunk, hip: [0, 0] })(spot)) };
}

export function shoulderAt(at: Point, trunk: Omit<Trunk, 'hip'>): Trunk {
  return anchored([BONES.spine + (trunk.shrug ?? 0), trunk.roll ?? 0], at, trunk);
}

/** Standing, with a weight at `grip` that hangs on straight arms from shoulders over `shoulderX`. */
export function lifting(grip: Point, shoulderX: number, lean: number, depth = 0): Pose {
  const drop = otherSide(otherSide(STRAIGHT_ARM, depth), shoulderX - grip[0]);
  const trunk = shoulderAt([shoulderX, grip[1] + drop], { lean, head: -lean / 5, arch: lean / 50 });
  return { ...trunk, leg: PLANTED, arm: { to: grip, depth } };
}

/** A foot that rests on its ball, with the heel raised by `tilt` degrees. */
export function onBall(ball: Point, tilt: number): LegPose & { to: Point } {
  const to = subtract(ball, footOf({ ankle: [0, 0], tilt })(BALL_OF_FOOT));
  return { to, tilt, toes: tilt };
}

/** One straight line from the ankle to the head. */
export function rigid(leg: LegPose & { to: Point }, lean: number): Stance {
  return { hip: step(leg.to, lean, STRAIGHT_LEG), lean, leg };
}

/** Face down on an incline bench. */
export const onInclineFaceDown = (): Stance => ({
  hip: [-30, 74],
  lean: 54,
  head: -8,
  leg: onBall([-74, 0], 42),
});

/** Holds a bar across the upper back. */
export const BAR_ON_BACK: Point = [57, -8.6];
export const underBar = (stance: Stance): Pose => ({
  ...stance,
  arm: { to: trunkOf(stance)(BAR_ON_BACK), depth: 14, flare: 160 },
});

/** Holds a bar on the front of the shoulders, elbows high. */
export const BAR_ON_SHOULDERS: Point = [56, 10];
export const frontRack = (stance: Stance): Pose => ({
  ...stance,
  arm: { to: trunkOf(stance)(BAR_ON_SHOULDERS), depth: 14, flare: -52 - (stance.lean ?? 0) },
});

/** On flat feet with the hips at `height`, and `balance`, a spot on the trunk, over mid-foot. */
export function squatting(height: number, lean: number, balance: Point): Stance {
  const trunk = anchored(balance, [0, 0], { lean, head: -lean / 2 });
  return { ...trunk, hip: [trunk.hip[0], height], leg: PLANTED };
}

export const standingCurl = (): Three<Pose> =>
  withArms(STANDING, aimed(176, 160), aimed(178, 88), aimed(168, 26));

/** Holds the handles in front of a machine's shoulder pads. */
export const underPads = (stance: Stance): Pose => ({
  ...stance,
  arm: { to: trunkOf(stance)([57, 20]), depth: 8 },
});

/** Holds the handles beside a machine's seat. */
export const grippingSeat = (stance: Stance): Pose => ({
  ...stance,
  arm: { to: add(stance.hip, [2, -8]), depth: 8 },
});

export function armsCrossed(stance: Stance): Pose {
  const chest = (stance.lean ?? 0) + (stance.curl ?? 0);
  return { ...stance, arm: aimed(chest + 150, chest - 6, 0.9, 0.65) };
}
