import type { Point } from './geometry';

export type Shape =
  | { kind: 'blob' | 'polygon'; points: Point[]; color: string }
  | { kind: 'line' | 'dashes'; points: Point[]; color: string; width: number }
  | { kind: 'disc'; centre: Point; radius: number; color: string }
  | { kind: 'clipped'; mask: Shape; shapes: Shape[] };

export interface Bounds {
  left: number;
  right: number;
  bottom: number;
  top: number;
}

/** A smooth closed curve through the points. */
export const blob = (points: Point[], color: string): Shape => ({ kind: 'blob', points, color });

export function polygon(points: Point[], color: string): Shape {
  return { kind: 'polygon', points, color };
}

export function line(points: Point[], width: number, color: string): Shape {
  return { kind: 'line', points, width, color };
}

export function dashes(points: Point[], width: number, color: string): Shape {
  return { kind: 'dashes', points, width, color };
}

export function disc(centre: Point, radius: number, color: string): Shape {
  return { kind: 'disc', centre, radius, color };
}

export function clipped(mask: Shape, shapes: Shape[]): Shape[] {
  return shapes.length > 0 ? [{ kind: 'clipped', mask, shapes }] : [];
}

function extentOf(shape: Shape): { points: Point[]; margin: number } {
  if (shape.kind === 'clipped') return { points: [], margin: 0 };
  if (shape.kind === 'disc') return { points: [shape.centre], margin: shape.radius };
  return { points: shape.points, margin: 'width' in shape ? shape.width / 2 : 0 };
}

/** Clipped shapes only repaint what is already there, so they add nothing to the bounds. */
export function boundsOf(shapes: Shape[]): Bounds {
  const bounds = { left: Infinity, right: -Infinity, bottom: Infinity, top: -Infinity };
  for (const { points, margin } of shapes.map(extentOf)) {
    for (const [x, y] of points) {
      bounds.left = Math.min(bounds.left, x - margin);
      bounds.right = Math.max(bounds.right, x + margin);
      bounds.bottom = Math.min(bounds.bottom, y - margin);
      bounds.top = Math.max(bounds.top, y + margin);
    }
  }
  return bounds;
}

export interface Framing {
  /** Left clear at each edge, as a share of the view's width or height. */
  margin: number;
  /** The least and greatest width, as a share of the height. */
  aspect: readonly [narrowest: number, widest: number];
}

/** The smallest view that has `bounds` at its centre. */
export function viewAround({ left, right, bottom, top }: Bounds, framing: Framing): Bounds {
  const [narrowest, widest] = framing.aspect;
  const [width, height] = [right - left, top - bottom];
  const across = Math.max(width, height * narrowest) * (0.5 + framing.margin);
  const up = Math.max(height, width / widest) * (0.5 + framing.margin);
  const [x, y] = [(left + right) / 2, (bottom + top) / 2];
  return { left: x - across, right: x + across, bottom: y - up, top: y + up };
}
