import {
  axes,
  clamp,
  cos,
  distance,
  heading,
  parsePoints,
  type Placement,
  type Point,
} from '../drawing/geometry';
import { PALETTE } from '../drawing/palette';
import type { Shape } from '../drawing/shapes';
import type { Highlights } from './muscles';
import { HALVES, SQUARE_ON } from './outlines';
import {
  type BodyLayers,
  bone,
  clothed,
  drawArm,
  filled,
  keyline,
  painted,
  type Part,
  part,
  patches,
  SHORTS,
} from './parts';
import { BONES, type Leg, type Skeleton } from './skeleton';

const otherHalf = ([along, across]: Point): Point => [along, -across];

function symmetric(half: string, place: Placement): Part {
  const right = parsePoints(half);
  return { outline: [...right, ...right.slice(1, -1).map(otherHalf).reverse()], place };
}

function onBothHalves(found: ReturnType<Highlights>, place: Placement): Shape[] {
  return [...patches(found, place), ...patches(found, (point) => place(otherHalf(point)))];
}

function drawLeg(leg: Leg, { pose, trunk }: Skeleton, highlights: Highlights): Shape[] {
  const { hip, knee, ankle, tilt, side } = leg;
  const thigh = part(SQUARE_ON.thigh, bone(hip, knee, BONES.thigh, side));
  const shin = part(SQUARE_ON.shin, bone(knee, ankle, BONES.shin, side));
  const foot =
    'to' in pose.leg
      ? part(SQUARE_ON.plantedFoot, axes(ankle, 180 + tilt, side))
      : part(SQUARE_ON.hangingFoot, axes(ankle, heading(knee, ankle), side));
  const kneeIsNearer = distance(hip, knee) < BONES.thigh / 2;
  return [
    keyline(thigh, 12),
    ...clothed(thigh, kneeIsNearer ? BONES.thigh : SHORTS.hem, [
      ...patches(highlights('thigh'), thigh.place),
      ...onBothHalves(highlights('pelvis'), trunk),
    ]),
    ...(kneeIsNearer ? [keyline(shin, -2)] : []),
    filled(foot),
    ...painted(shin, patches(highlights('shin'), shin.place)),
  ];
}

/** A shrug lifts the torso's upper corners, and leaves the neck and ribs where they are. */
function shrugged({ pose: { shrug = 0 }, trunk }: Skeleton): Placement {
  return ([up, across]) => {
    const share = clamp((up - 30) / 20, 0, 1) * clamp((Math.abs(across) - 2) / 14, 0, 1);
    return trunk([up + shrug * share, across]);
  };
}

function drawTorso(body: Skeleton, highlights: Highlights): Shape[] {
  const torso = symmetric(HALVES.torso, shrugged(body));
  const paint = onBothHalves([...highlights('torso'), ...highlights('pelvis')], torso.place);
  const edge = body.pose.armsBeyond ? [] : [keyline(torso, 8)];
  return [...edge, ...clothed(torso, SHORTS.waist, paint)];
}

function drawHead({ pose, trunk }: Skeleton, view: 'front' | 'rear'): Shape[] {
  const centre = 60 + 13 * cos(pose.pitch ?? 0) ** 2;
  const feature = (half: string, color: string) =>
    filled(
      symmetric(half, ([up, across]) => trunk([centre + up, across])),
      color,
    );
  const head = feature(HALVES.head, PALETTE.skin);
  return view === 'front'
    ? [feature(HALVES.jawline, PALETTE.hair), head, feature(HALVES.fringe, PALETTE.hair)]
    : [head, feature(HALVES.backOfHair, PALETTE.hair)];
}

export function drawSquareOn(
  body: Skeleton,
  highlights: Highlights,
  view: 'front' | 'rear',
): BodyLayers {
  const legs = [body.farLeg, body.leg].flatMap((leg) => drawLeg(leg, body, highlights));
  const arms = [body.farArm, body.arm].flatMap((arm) => drawArm(arm, highlights));
  const upperBody = [...drawTorso(body, highlights), ...drawHead(body, view)];
  const trunk = view === 'front' ? [...upperBody, ...legs] : [...legs, ...upperBody];
  return body.pose.armsBeyond ? { far: arms, trunk, near: [] } : { far: [], trunk, near: arms };
}
