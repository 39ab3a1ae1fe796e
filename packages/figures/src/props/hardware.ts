import type { Arm, Skeleton } from '../body/skeleton';
import { axes, heading, parsePoints, type Point } from '../drawing/geometry';
import { PALETTE } from '../drawing/palette';
import { disc, line, polygon, type Shape } from '../drawing/shapes';
import type { Prop } from '../movement.types';

/** Points, or a list such as `'0,0 4,2.5'`. */
export type Path = string | Point[];

/** Picks the place on the body that a prop attaches to. */
export type Contact = (body: Skeleton) => Point;

export const atGrip: Contact = ({ arm }) => arm.grip;
export const atFarGrip: Contact = ({ farArm }) => farArm.grip;
export const atElbow: Contact = ({ arm }) => arm.elbow;
export const atKnee: Contact = ({ leg }) => leg.knee;
export const atAnkle: Contact = ({ leg }) => leg.ankle;

/** Just above the ankle, `forward` of the bone: behind it when negative. */
export const onShin =
  (forward: number): Contact =>
  ({ leg }) =>
    axes(leg.knee, heading(leg.knee, leg.ankle))([35, forward]);

/** Just above the knee, `forward` of the bone. */
export const onThigh =
  (forward: number): Contact =>
  ({ leg }) =>
    axes(leg.hip, heading(leg.hip, leg.knee))([33, forward]);

/** The arms that nothing hides: the near one from the side, and both from the front or rear. */
export const armsInView = ({ view, arm, farArm }: Skeleton): Arm[] =>
  view === 'side' ? [arm] : [arm, farArm];

export const PAD_THICKNESS = 7;

const pointsOf = (path: Path) => (typeof path === 'string' ? parsePoints(path) : path);

export const pad = (path: Path): Shape => line(pointsOf(path), PAD_THICKNESS, PALETTE.pad);
export const beam = (path: Path): Shape => line(pointsOf(path), 4.6, PALETTE.frame);
export const farBeam = (path: Path): Shape => line(pointsOf(path), 5, PALETTE.shadow);
export const rod = (path: Path): Shape => line(pointsOf(path), 3, PALETTE.steel);
export const wire = (path: Path): Shape => line(pointsOf(path), 1, PALETTE.chrome);

/** A rectangle with cut corners, `length` along the heading. */
export function slab(centre: Point, towards: number, [length, width]: Point, color: string): Shape {
  const [x, y, cut] = [length / 2, width / 2, Math.min(1.4, length / 4, width / 4)];
  const half: Point[] = [
    [x - cut, y],
    [x, y - cut],
    [x, cut - y],
    [x - cut, -y],
  ];
  const corners = [...half, ...half.map(([along, across]): Point => [-along, -across])];
  return polygon(corners.map(axes(centre, towards)), color);
}

/** A bar or handle seen end on, through the fist. */
export const barEnd = (at: Point): Shape[] => [
  disc(at, 3.1, PALETTE.ground),
  disc(at, 1.6, PALETTE.chrome),
];

/** A pulley or a pivot. */
export const wheel = (at: Point): Shape[] => [
  disc(at, 5, PALETTE.pad),
  disc(at, 1.6, PALETTE.ground),
];

export const roller = (at: Point): Shape[] => [
  disc(at, 7, PALETTE.ground),
  disc(at, 6, PALETTE.steel),
  disc(at, 1.8, PALETTE.frame),
];

export const plate = (at: Point, radius: number): Shape[] => [
  disc(at, radius, PALETTE.pad),
  disc(at, radius - 2.8, PALETTE.shadow),
  disc(at, radius * 0.36, PALETTE.frame),
];

/** Equipment that stays still behind the athlete. */
export const scenery =
  (...behind: Shape[]): Prop =>
  () => ({ behind });

/** Equipment that stays still between the far limbs and the trunk. */
export const support =
  (...under: Shape[]): Prop =>
  () => ({ under });

export const handle: Prop = ({ arm }) => ({ inFront: barEnd(arm.grip) });
