import { add, around, distance, type Point, subtract } from './geometry';
import type { Bounds, Shape } from './shapes';

/** How far a curve's handles reach, as a share of the way to the next point. */
const HANDLE = 0.34;

/** Whole millimetres and relative commands keep the text short. */
const mm = (centimetres: number) => Math.round(centimetres * 10);

const offset = (from: Point, to: Point) => `${mm(to[0]) - mm(from[0])} ${mm(from[1]) - mm(to[1])}`;

const moveTo = (points: Point[]) => `M${offset([0, 0], around(points, 0))}`;

function direction(from: Point, to: Point): Point {
  return add([0, 0], subtract(to, from), 1 / (distance(from, to) || 1));
}

function straightPath(points: Point[]): string {
  const edges = points.slice(1).map((to, index) => `l${offset(around(points, index), to)}`);
  return moveTo(points) + edges.join('');
}

function smoothPath(points: Point[]): string {
  const tangents = points.map((point, index) =>
    direction(
      direction(point, around(points, index - 1)),
      direction(point, around(points, index + 1)),
    ),
  );
  const curves = points.map((from, index) => {
    const to = around(points, index + 1);
    const reach = distance(from, to) * HANDLE;
    const leaving = add(from, around(tangents, index), reach);
    const arriving = add(to, around(tangents, index + 1), -reach);
    return `c${offset(from, leaving)} ${offset(from, arriving)} ${offset(from, to)}`;
  });
  return moveTo(points) + curves.join('');
}

function element(shape: Shape, id: string): string {
  switch (shape.kind) {
    case 'blob':
      return `<path d="${smoothPath(shape.points)}z" fill="${shape.color}"/>`;
    case 'polygon':
      return `<path d="${straightPath(shape.points)}z" fill="${shape.color}"/>`;
    case 'line':
    case 'dashes': {
      const stroke = `stroke="${shape.color}" stroke-width="${mm(shape.width)}"`;
      const pattern = shape.kind === 'dashes' ? ' stroke-dasharray="16 26"' : '';
      return `<path d="${straightPath(shape.points)}" fill="none" ${stroke}${pattern}/>`;
    }
    case 'disc': {
      const [x, y] = shape.centre;
      return `<circle cx="${mm(x)}" cy="${-mm(y)}" r="${mm(shape.radius)}" fill="${shape.color}"/>`;
    }
    case 'clipped':
      return (
        `<clipPath id="${id}">${element(shape.mask, id)}</clipPath>` +
        `<g clip-path="url(#${id})">${elements(shape.shapes, id)}</g>`
      );
  }
}

function elements(shapes: Shape[], id: string): string {
  return shapes.map((shape, index) => element(shape, `${id}-${index}`)).join('');
}

/** `id` prefixes the clip paths, so that pictures inlined in one page keep their own. */
export function toSvg(shapes: Shape[], { left, right, bottom, top }: Bounds, id: string): string {
  const viewBox = [left, -top, right - left, top - bottom].map(mm).join(' ');
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">` +
    `<g stroke-linecap="round" stroke-linejoin="round">${elements(shapes, id)}</g></svg>`
  );
}
