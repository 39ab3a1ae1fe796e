import {
  add,
  axes,
  clamp,
  cos,
  distance,
  heading,
  otherSide,
  type Placement,
  type Point,
  sin,
  step,
} from '../drawing/geometry';
import type { Aim, ArmPose, LegPose, Pose, Reach, Trunk, View } from './pose.types';

/** Centimetres. `fist` runs from the wrist to the middle of the grip. */
export const BONES = {
  spine: 52,
  thigh: 43,
  shin: 43,
  upperArm: 31,
  forearm: 26,
  fist: 7,
} as const;
export const ARM_LENGTH = BONES.upperArm + BONES.forearm + BONES.fist;
export const LEG_LENGTH = BONES.thigh + BONES.shin;

/** From the ankle of a flat foot. */
export const BALL_OF_FOOT: Point = [13, -8];

const HALF_SHOULDERS = 18.5;
const HALF_HIPS = 8.2;

/** From the side, a far limb that copies the near one peeks out by this much. */
const FAR_ARM_OFFSET: Point = [3, 0];
const FAR_LEG_OFFSET: Point = [5, 0];

/** -1 flips a limb's outline, for the left of a front or rear view. */
type Side = 1 | -1;

export interface Arm {
  shoulder: Point;
  elbow: Point;
  wrist: Point;
  grip: Point;
  isOpen: boolean;
  side: Side;
}

export interface Leg {
  hip: Point;
  knee: Point;
  ankle: Point;
  tilt: number;
  toes: number;
  side: Side;
}

export interface Skeleton {
  pose: Pose;
  view: View;
  /** Places `[up the spine from the hip, towards the chest]`. */
  trunk: Placement;
  arm: Arm;
  farArm: Arm;
  leg: Leg;
  farLeg: Leg;
}

/** Places `[up the spine, towards the chest]`. The spine is an arc of a circle. */
export function trunkOf({ hip, lean = 0, curl = 0, arch = 0, pitch = 0 }: Trunk): Placement {
  return ([up, forward]) => {
    const onSpine = clamp(up, 0, BONES.spine);
    const turn = (curl * onSpine) / BONES.spine;
    const chord = turn === 0 ? onSpine : (onSpine * sin(turn / 2) * 360) / (turn * Math.PI);
    const vertebra = step(hip, lean + turn / 2, chord * cos(pitch));
    const lift = arch * sin(clamp((up - 4) / 46, 0, 1) * 180);
    return axes(vertebra, lean + turn, -1)([up - onSpine, forward + lift]);
  };
}

/** The shoulder joint, seen from the side. */
export function shoulderOf(trunk: Trunk): Point {
  return trunkOf(trunk)([BONES.spine + (trunk.shrug ?? 0), trunk.roll ?? 0]);
}

/** Places `[towards the toes, up]` from the ankle. */
export const footOf = ({ ankle, tilt }: Pick<Leg, 'ankle' | 'tilt'>): Placement =>
  axes(ankle, 90 + tilt);

type Lengths = readonly [upper: number, lower: number];
type Joints = [middle: Point, end: Point];

/** Solves two bones in three dimensions, and projects them. Out of reach, the limb falls short. */
function reach(root: Point, target: Reach, [upper, lower]: Lengths, bend: number): Joints {
  const { to, depth = 0, flare = 0 } = target;
  const inPlane = distance(root, to);
  const wanted = Math.hypot(inPlane, depth);
  const span = Math.min(wanted, upper + lower);
  const along = (upper ** 2 - lower ** 2 + span ** 2) / (2 * span);
  const out = otherSide(upper, along);
  const place = axes(root, heading(root, to), bend);
  return [
    place([(along * inPlane - out * sin(flare) * depth) / wanted, out * cos(flare)]),
    place([(span * inPlane) / wanted, 0]),
  ];
}

function jointsOf(root: Point, limb: Reach | Aim, lengths: Lengths, bend: number): Joints {
  if ('to' in limb) return reach(root, limb, lengths, bend);
  const { aim, seen = [1, 1] } = limb;
  const middle = step(root, aim[0], lengths[0] * seen[0]);
  return [middle, step(middle, aim[1], lengths[1] * seen[1])];
}

function solveArm(shoulder: Point, pose: ArmPose, side: Side): Arm {
  const { palm } = pose;
  if (palm !== undefined) {
    const [elbow, wrist] = jointsOf(shoulder, pose, [BONES.upperArm, BONES.forearm], -side);
    return { shoulder, elbow, wrist, grip: step(wrist, palm, BONES.fist), isOpen: true, side };
  }
  const [elbow, end] = jointsOf(
    shoulder,
    pose,
    [BONES.upperArm, BONES.forearm + BONES.fist],
    -side,
  );
  const forearm = heading(elbow, end);
  const wrist = step(end, forearm, -BONES.fist);
  const grip = step(wrist, forearm + (pose.wrist ?? 0) * side, BONES.fist);
  return { shoulder, elbow, wrist, grip, isOpen: false, side };
}

function solveLeg(hip: Point, pose: LegPose, side: Side): Leg {
  const [knee, ankle] = jointsOf(hip, pose, [BONES.thigh, BONES.shin], side);
  const tilt = pose.tilt ?? ('to' in pose ? 0 : pose.aim[1] - 165);
  return { hip, knee, ankle, tilt, toes: pose.toes ?? 0, side };
}

function shifted<Limb extends Reach | Aim>(limb: Limb, by: Point): Limb {
  return 'to' in limb ? { ...limb, to: add(limb.to, by) } : limb;
}

function mirrored<Limb extends Reach | Aim>(limb: Limb, aboutX: number): Limb {
  return 'to' in limb
    ? { ...limb, to: [2 * aboutX - limb.to[0], limb.to[1]] }
    : { ...limb, aim: [-limb.aim[0], -limb.aim[1]] };
}

function inProfile(pose: Pose): Skeleton {
  const { hip, arm, leg, farArm, farLeg } = pose;
  const shoulder = shoulderOf(pose);
  return {
    pose,
    view: 'side',
    trunk: trunkOf(pose),
    arm: solveArm(shoulder, arm, 1),
    leg: solveLeg(hip, leg, 1),
    farArm: farArm
      ? solveArm(shoulderOf({ ...pose, shrug: 0, roll: 0 }), farArm, 1)
      : solveArm(add(shoulder, FAR_ARM_OFFSET), shifted(arm, FAR_ARM_OFFSET), 1),
    farLeg: farLeg
      ? solveLeg(hip, farLeg, 1)
      : solveLeg(add(hip, FAR_LEG_OFFSET), shifted(leg, FAR_LEG_OFFSET), 1),
  };
}

function squareOn(pose: Pose, view: View): Skeleton {
  const { hip, arm, leg, shrug = 0 } = pose;
  const { farArm = mirrored(arm, hip[0]), farLeg = mirrored(leg, hip[0]) } = pose;
  const trunk = trunkOf(pose);
  const shoulderLine = BONES.spine - 2 + shrug;
  return {
    pose,
    view,
    trunk,
    arm: solveArm(trunk([shoulderLine, HALF_SHOULDERS]), arm, 1),
    leg: solveLeg(trunk([0, HALF_HIPS]), leg, 1),
    farArm: solveArm(trunk([shoulderLine, -HALF_SHOULDERS]), farArm, -1),
    farLeg: solveLeg(trunk([0, -HALF_HIPS]), farLeg, -1),
  };
}

export function skeletonOf(pose: Pose, view: View): Skeleton {
  return view === 'side' ? inProfile(pose) : squareOn(pose, view);
}
