import {
  around,
  axes,
  clamp,
  distance,
  heading,
  parsePoints,
  type Placement,
  type Point,
  step,
} from '../drawing/geometry';
import { PALETTE } from '../drawing/palette';
import { blob, clipped, polygon, type Shape } from '../drawing/shapes';
import type { Highlights } from './muscles';
import { ARM } from './outlines';
import { type Arm, BONES } from './skeleton';

/** An outline, and where it goes. */
export interface Part {
  outline: Point[];
  place: Placement;
}

/** The athlete in three layers, from far to near, so that props can go between them. */
export interface BodyLayers {
  far: Shape[];
  trunk: Shape[];
  near: Shape[];
}

const KEYLINE = 1.1;
const KEYLINE_FADE = 9;

/** How far the shorts reach from the hip. */
export const SHORTS = { waist: 11.5, hem: 22 } as const;

export const part = (outline: string, place: Placement): Part => ({
  outline: parsePoints(outline),
  place,
});

/** A foreshortened bone squeezes its shaft, and keeps the round of both its ends. */
export function bone(from: Point, to: Point, length: number, side: number): Placement {
  const place = axes(from, heading(from, to), side);
  const lost = 1 - distance(from, to) / length;
  return ([along, across]) => place([along - clamp(along, 0, length) * lost, across]);
}

export const filled = ({ outline, place }: Part, color: string = PALETTE.skin): Shape =>
  blob(outline.map(place), color);

/** An edge in the ground's colour. It fades in from `start`, so a limb stays joined at its root. */
export function keyline({ outline, place }: Part, start = -Infinity): Shape {
  const grown = outline.map((point, index) => {
    const outward = heading(around(outline, index - 1), around(outline, index + 1)) - 90;
    return step(point, outward, KEYLINE * clamp((point[0] - start) / KEYLINE_FADE, -0.6, 1));
  });
  return filled({ outline: grown, place }, PALETTE.ground);
}

export function patches(found: ReturnType<Highlights>, place: Placement): Shape[] {
  return found.map(({ outline, color }) => filled(part(outline, place), color));
}

/** A part in skin colour, with `paint` kept inside its outline. */
export function painted(subject: Part, paint: Shape[]): Shape[] {
  const skin = filled(subject);
  return [skin, ...clipped(skin, paint)];
}

/** As `painted`, but in shorts from the hip to `edge`. Two halves leave no fringe of skin. */
export function clothed(subject: Part, edge: number, paint: Shape[]): Shape[] {
  const place = axes(
    subject.place([edge, 0]),
    heading(subject.place([edge - 1, 0]), subject.place([edge + 1, 0])),
  );
  const bare = polygon(parsePoints('0,-70 80,-70 80,70 0,70').map(place), PALETTE.skin);
  const skin = filled(subject);
  return [filled(subject, PALETTE.shorts), ...clipped(bare, [skin]), ...clipped(skin, paint)];
}

export function armParts(arm: Arm): [upperArm: Part, forearm: Part, hand: Part] {
  const { shoulder, elbow, wrist, grip, isOpen, side } = arm;
  const fingers = heading(wrist, grip);
  return [
    part(ARM.upperArm, bone(shoulder, elbow, BONES.upperArm, side)),
    part(ARM.forearm, bone(elbow, wrist, BONES.forearm, side)),
    part(isOpen ? ARM.openHand : ARM.fist, axes(wrist, fingers, fingers < 0 ? -1 : 1)),
  ];
}

/** Whether the joint is closed so far that one bone lies over the other. */
export function isFolded(root: Point, joint: Point, end: Point): boolean {
  return distance(root, end) < 0.9 * Math.hypot(distance(root, joint), distance(joint, end));
}

export function drawArm(arm: Arm, highlights: Highlights): Shape[] {
  const [upperArm, forearm, hand] = armParts(arm);
  const overlaps = isFolded(arm.shoulder, arm.elbow, arm.grip);
  return [
    keyline(upperArm, 0),
    keyline(forearm),
    ...painted(upperArm, patches(highlights('upperArm'), upperArm.place)),
    ...(overlaps ? [keyline(forearm, 7)] : []),
    keyline(hand),
    ...painted(forearm, patches(highlights('forearm'), forearm.place)),
    filled(hand),
  ];
}
