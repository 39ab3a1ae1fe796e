import { footOf } from '../body/skeleton';
import {
  add,
  axes,
  between,
  distance,
  heading,
  parsePoints,
  type Point,
  step,
} from '../drawing/geometry';
import { PALETTE } from '../drawing/palette';
import { line } from '../drawing/shapes';
import type { Prop, Three } from '../movement.types';
import { flatBackOf, PAD_OFFSET, post } from './benches';
import {
  armsInView,
  atGrip,
  barEnd,
  beam,
  type Contact,
  farBeam,
  onThigh,
  pad,
  plate,
  rod,
  roller,
  scenery,
  slab,
  wheel,
} from './hardware';

export const STACK_HALF_WIDTH = 14;

/** How far the plates rise for each centimetre that the athlete moves. */
const GEARING = 0.5;

/** A weight stack in its frame. Its plates rise as `contact` leaves where it is at `lowest`. */
export function weightStack(
  x: number,
  height: number,
  contact: Contact = atGrip,
  lowest: 'start' | 'end' = 'start',
): Prop {
  return (body, [start, , end]) => {
    const rise = GEARING * distance(contact(lowest === 'start' ? start : end), contact(body));
    const [left, right] = [x - STACK_HALF_WIDTH, x + STACK_HALF_WIDTH];
    const weight = (y: number, color: string) => slab([x, y], 90, [19, 4.6], color);
    return {
      behind: [
        farBeam(`${left},2.5 ${left},${height} ${right},${height} ${right},2.5 ${left},2.5`),
        line(
          [
            [x, height - 3],
            [x, 40 + rise],
          ],
          0.9,
          PALETTE.pad,
        ),
        ...[8, 13.6].map((y) => weight(y, PALETTE.frame)),
        ...[19.2, 24.8, 30.4, 36, 41.6].map((y) => weight(y + rise, PALETTE.pad)),
      ],
    };
  };
}

export interface LeverArc {
  pivot: Point;
  path: Three<Point>;
}

/** The arc of a handle whose pivot is `offset` to the left of its travel (right, if negative). */
export function leverArc(start: Point, end: Point, offset: number): LeverArc {
  const halfway = between(start, end);
  const pivot = step(halfway, heading(start, end) - 90, offset);
  const middle = step(pivot, heading(pivot, halfway), distance(pivot, start));
  return { pivot, path: [start, middle, end] };
}

const leverArm = (points: Point[]) => line(points, 4, PALETTE.steel);

/** A machine's moving arm. */
export function lever(pivot: Point, contact: Contact = atGrip): Prop {
  return (body) => ({ under: [leverArm([pivot, contact(body)]), ...wheel(pivot)] });
}

/** A plate on a lever, `share` of the way from its pivot to the athlete. */
export function leverPlate(pivot: Point, share: number, contact: Contact = atGrip): Prop {
  return (body) => {
    const horn = between(pivot, contact(body), share);
    return { behind: [...plate(horn, 16), leverArm([pivot, horn])] };
  };
}

/** A lever on the near side of the athlete, whose pivot lines up with the working joint. */
export function jointLever(joint: Contact, contact: Contact): Prop {
  return (body) => ({
    inFront: [line([joint(body), contact(body)], 2.6, PALETTE.pad), ...wheel(joint(body))],
  });
}

export const rollerAt =
  (contact: Contact): Prop =>
  (body) => ({ inFront: roller(contact(body)) });

/** A plate under the sole, wherever the foot is. */
export const footplate: Prop = ({ leg }) => ({
  under: [line([footOf(leg)([-13, -10.5]), footOf(leg)([27, -10.5])], 5, PALETTE.steel)],
});

/** Where a yoke rests on the trunk. */
export const SHOULDER_PAD: Point = [58, -3];
export const atShoulderPad: Contact = (body) => flatBackOf(body)(SHOULDER_PAD);

/** A yoke over the shoulders, with a handle that reaches to the hand. */
export const shoulderPads: Prop = (body) => ({
  held: [rod([atShoulderPad(body), body.arm.grip])],
  inFront: [
    pad(parsePoints('55,-13 58.5,-5 57.5,4').map(flatBackOf(body))),
    ...barEnd(body.arm.grip),
  ],
});

/** A back pad that travels with the athlete. */
export const slidingBackrest: Prop = (body) => ({
  under: [pad([-4, 74].map((up) => flatBackOf(body)([up, -PAD_OFFSET])))],
});

/** The rail that a Smith machine's bar runs on, and its row of catches. */
export const smithRails: Prop = ({ arm: { grip } }) => {
  const [x] = grip;
  const catches = [60, 78, 96, 114, 132, 150, 168].map((y) =>
    line(
      [
        [x - 28, y],
        [x - 21, y + 2],
      ],
      2,
      PALETTE.frame,
    ),
  );
  return {
    behind: [
      beam(`${x - 28},2.3 ${x - 28},196 ${x + 28},196 ${x + 28},2.3`),
      ...catches,
      line(
        [
          [x, 1],
          [x, 194],
        ],
        2,
        PALETTE.steel,
      ),
      slab(grip, 0, [20, 6], PALETTE.steel),
    ],
  };
};

/** The counterweighted pad that the athlete kneels on, which slides on a column at `x`. */
export function kneePad(x: number): Prop {
  return ({ view, leg: { knee } }) => {
    const centre = add(knee, [0, -9]);
    return view === 'side'
      ? {
          under: [
            leverArm([centre, [x, centre[1]]]),
            pad([add(centre, [-28, 0]), add(centre, [8, 0])]),
            ...wheel([x, centre[1]]),
          ],
        }
      : { under: [pad(`-26,${centre[1]} 26,${centre[1]}`)] };
  };
}

/** The hanging arms of a fly machine, which swing from a beam at `height`. */
export function flyArms(height: number): Prop {
  return (body) => ({
    behind: [
      beam(`-22,${height} 22,${height}`),
      ...armsInView(body).flatMap(({ grip, side }) => [
        leverArm([[18 * side, height], [grip[0], height - 12], add(grip, [0, 10])]),
        ...wheel([18 * side, height]),
      ]),
    ],
    [body.view === 'front' ? 'held' : 'under']: armsInView(body).map(({ grip }) =>
      rod([add(grip, [0, 12]), add(grip, [0, -9])]),
    ),
  });
}

/** An upright at `x`, with a beam across to a pivot or pulley. */
export const gantry = (x: number, end: Point): Prop =>
  scenery(...post([x, end[1]]), beam([[x, end[1]], end]));

/** A roller that holds the thighs down, on an upright at `x`. */
export function thighPad(x: number): Prop {
  return (body, rep) => {
    const centre = onThigh(13)(body);
    return { ...gantry(x, centre)(body, rep), held: roller(centre) };
  };
}

/** A cam behind the elbow, and a cranked lever from it to the hand. */
export const elbowLever: Prop = ({ arm: { elbow, grip } }) => {
  const crank = parsePoints('0,0 8,-9 33,-9 33,0').map(axes(elbow, heading(elbow, grip)));
  return { held: [...plate(elbow, 9), rod(crank)] };
};
