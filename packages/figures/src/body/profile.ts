import { axes, heading, type Placement, step, subtract } from '../drawing/geometry';
import { PALETTE } from '../drawing/palette';
import type { Shape } from '../drawing/shapes';
import type { Highlights } from './muscles';
import { PROFILE } from './outlines';
import {
  armParts,
  type BodyLayers,
  bone,
  clothed,
  drawArm,
  filled,
  isFolded,
  keyline,
  painted,
  type Part,
  part,
  patches,
  SHORTS,
} from './parts';
import { BALL_OF_FOOT, BONES, footOf, type Leg, type Skeleton } from './skeleton';

const NECK_LENGTH = 9;

function legParts(leg: Leg): [thigh: Part, shin: Part, foot: Part] {
  const sole = footOf(leg);
  const toes = axes(sole(BALL_OF_FOOT), 90 + leg.tilt - leg.toes);
  return [
    part(PROFILE.thigh, bone(leg.hip, leg.knee, BONES.thigh, 1)),
    part(PROFILE.shin, bone(leg.knee, leg.ankle, BONES.shin, 1)),
    part(PROFILE.foot, (point) =>
      point[0] > BALL_OF_FOOT[0] ? toes(subtract(point, BALL_OF_FOOT)) : sole(point),
    ),
  ];
}

function headParts({ pose, trunk }: Skeleton): [neck: Part, head: Part, hair: Part] {
  const { lean = 0, curl = 0, head = 0 } = pose;
  const neck = axes(trunk([56, -0.6]), lean + curl + 9 + head * 0.6, -1);
  const skull = axes(neck([NECK_LENGTH, 0]), lean + curl + head, -1);
  const face: Placement = ([up, forward]) => skull([up + 8, forward + 1]);
  return [part(PROFILE.neck, neck), part(PROFILE.head, face), part(PROFILE.hair, face)];
}

/** The pelvis turns mostly with the spine and partly with the thigh. */
function pelvisOf({ pose, leg }: Skeleton): Placement {
  const up = step(step(leg.hip, pose.lean ?? 0, 1.9), heading(leg.knee, leg.hip), 1);
  return axes(leg.hip, heading(leg.hip, up), -1);
}

export function drawProfile(body: Skeleton, highlights: Highlights): BodyLayers {
  const torso = part(PROFILE.torso, body.trunk);
  const [neck, head, hair] = headParts(body);
  const [thigh, shin, foot] = legParts(body.leg);
  const glutes = patches(highlights('pelvis'), pelvisOf(body));
  const kneeCrease: Shape[] = isFolded(body.leg.hip, body.leg.knee, body.leg.ankle)
    ? [filled(part(PROFILE.kneeCrease, thigh.place), PALETTE.ground)]
    : [];
  const farLimbs = [...armParts(body.farArm), ...legParts(body.farLeg)];

  return {
    far: farLimbs.map((limb) => filled(limb, PALETTE.farSkin)),
    trunk: [
      keyline(torso),
      keyline(foot),
      keyline(shin),
      keyline(thigh, -4),
      filled(neck),
      ...clothed(torso, SHORTS.waist, [...patches(highlights('torso'), torso.place), ...glutes]),
      filled(head),
      filled(hair, PALETTE.hair),
      filled(foot),
      ...painted(shin, patches(highlights('shin'), shin.place)),
      ...kneeCrease,
      ...clothed(thigh, SHORTS.hem, [...patches(highlights('thigh'), thigh.place), ...glutes]),
    ],
    near: drawArm(body.arm, highlights),
  };
}
