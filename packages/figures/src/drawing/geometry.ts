/** Centimetres, with y up and the floor at zero. */
export type Point = readonly [x: number, y: number];

/** Takes a point from a part's own coordinates to the picture's. */
export type Placement = (local: Point) => Point;

const RADIANS = Math.PI / 180;

export const sin = (degrees: number): number => Math.sin(degrees * RADIANS);
export const cos = (degrees: number): number => Math.cos(degrees * RADIANS);

export const clamp = (value: number, low: number, high: number): number =>
  Math.min(high, Math.max(low, value));

/** The third side of a right triangle. */
export const otherSide = (hypotenuse: number, side: number): number =>
  Math.sqrt(Math.max(0, hypotenuse ** 2 - side ** 2));

export const add = (a: Point, b: Point, times = 1): Point => [
  a[0] + b[0] * times,
  a[1] + b[1] * times,
];
export const subtract = (a: Point, b: Point): Point => add(a, b, -1);
export const mirror = ([x, y]: Point): Point => [-x, y];
export const distance = (a: Point, b: Point): number => Math.hypot(b[0] - a[0], b[1] - a[1]);
export const between = (a: Point, b: Point, share = 0.5): Point => add(a, subtract(b, a), share);

/** Headings are degrees clockwise from straight up: 90 is right, 180 down, -90 left. */
export const heading = (from: Point, to: Point): number =>
  Math.atan2(to[0] - from[0], to[1] - from[1]) / RADIANS;

export const step = (from: Point, towards: number, length: number): Point =>
  add(from, [sin(towards), cos(towards)], length);

/** Local x runs along the heading, and local y to its left (or right, when `side` is -1). */
export function axes(origin: Point, towards: number, side = 1): Placement {
  const along: Point = [sin(towards), cos(towards)];
  const across: Point = [-along[1], along[0]];
  return ([x, y]) => add(add(origin, along, x), across, y * side);
}

/** Points along the smooth curve that passes through all three. */
export function curveThrough(a: Point, b: Point, c: Point): Point[] {
  const control = between(between(a, c), b, 2);
  return Array.from({ length: 13 }, (_, index) => index / 12).map((share) =>
    between(between(a, control, share), between(control, c, share), share),
  );
}

/** Reads a list such as `'0,0 4,2.5'`. */
export const parsePoints = (list: string): Point[] =>
  list.split(' ').map((pair) => {
    const [x, y] = pair.split(',');
    return [Number(x), Number(y)];
  });

/** The point at `index` of a closed loop, wrapping at both ends. */
export const around = (loop: readonly Point[], index: number): Point =>
  loop[(index + loop.length) % loop.length] as Point;
