import type { Point } from '../drawing/geometry';

/** From the side, the athlete faces right. Angles are headings: see `heading` in geometry. */
export type View = 'side' | 'front' | 'rear';

/** A limb that ends on something: inverse kinematics finds its knee or elbow. */
export interface Reach {
  /** The ankle, the middle of the fist, or the wrist of an open hand. */
  to: Point;
  /** How far the target lies out of the picture's plane, as a wide grip does from the side. */
  depth?: number;
  /** Turns the joint about the limb: 0 bends it the usual way, 90 out of the plane, 180 over. */
  flare?: number;
}

/** A limb that moves freely: each bone has a heading. */
export interface Aim {
  aim: readonly [upper: number, lower: number];
  /** The share of each bone's length that shows, when it points out of the picture's plane. */
  seen?: readonly [upper: number, lower: number];
}

export type ArmPose = (Reach | Aim) & {
  /** Bends the fist clockwise from the line of the forearm. */
  wrist?: number;
  /** Opens the hand, with the fingers on this heading. */
  palm?: number;
};

export type LegPose = (Reach | Aim) & {
  /** Degrees toes-down from level. Otherwise a placed foot is flat and a free one is relaxed. */
  tilt?: number;
  /** Bends the toes up at the ball of the foot. */
  toes?: number;
};

export interface Trunk {
  hip: Point;
  /** The heading of the spine as it leaves the hip. */
  lean?: number;
  /** How much further the spine has turned by the shoulders, as in a crunch. */
  curl?: number;
  /** Centimetres by which the middle of the back lifts towards the chest. */
  arch?: number;
  /** Degrees towards or away from the viewer, which shortens the trunk in a front or rear view. */
  pitch?: number;
  /** Degrees by which the chin drops. */
  head?: number;
  /** Centimetres by which the shoulders rise. */
  shrug?: number;
  /** Centimetres by which the shoulders roll forward. */
  roll?: number;
}

/** From the front or rear, `arm` and `leg` are on the right of the picture. */
export interface Pose extends Trunk {
  arm: ArmPose;
  leg: LegPose;
  /** Left out, a far limb does what the near one does. */
  farArm?: ArmPose;
  farLeg?: LegPose;
  /** From the front or rear, draws the arms beyond the trunk. */
  armsBeyond?: boolean;
}
