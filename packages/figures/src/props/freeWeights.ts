import type { Arm } from '../body/skeleton';
import { add, axes, heading, mirror, parsePoints, type Point, step } from '../drawing/geometry';
import { PALETTE } from '../drawing/palette';
import { disc, line, polygon, type Shape } from '../drawing/shapes';
import type { Prop, PropLayers } from '../movement.types';
import { armsInView, barEnd, plate, rod, slab, wheel } from './hardware';

/** The height of a loaded bar that rests on the floor. */
export const PLATE_RADIUS = 22.5;

const fingersOf = ({ wrist, grip }: Arm) => heading(wrist, grip);

/** A bar across a front view, from the right half of its shaft and the radii of its plates. */
function barAcross(half: string, radii: number[], height: number): Shape[] {
  const right = parsePoints(half).map((point) => add(point, [0, height]));
  const collar = Math.max(...right.map(([x]) => x)) - 16;
  const plates = radii.flatMap((radius, index) => {
    const centre: Point = [collar + index * 5.6, height];
    return [centre, mirror(centre)].map((at) => slab(at, 0, [radius * 2, 5], PALETTE.pad));
  });
  return [rod([...right.map(mirror).reverse(), ...right]), ...plates];
}

/** From the side the near plate is left off, because it would hide the lifter. */
function loadedBar(radius: number): Prop {
  return ({ view, arm: { grip } }) => {
    if (view === 'side')
      return { role: 'load', behind: plate(grip, radius), inFront: barEnd(grip) };
    const bar = barAcross('84,0', [radius, radius], grip[1]);
    return view === 'front' ? { role: 'load', held: bar } : { role: 'load', behind: bar };
  };
}

export const barbell: Prop = (body, rep) => loadedBar(PLATE_RADIUS)(body, rep);
export const lightBarbell: Prop = (body, rep) => loadedBar(16)(body, rep);

export const ezBar: Prop = ({ view, arm: { grip } }) => {
  if (view !== 'side') {
    return { role: 'load', held: barAcross('5,-2 13,3 27,-3 34,0 60,0', [14, 11], grip[1]) };
  }
  return { role: 'load', behind: plate(grip, 14), inFront: barEnd(grip) };
};

export const trapBar: Prop = ({ arm: { grip } }) => {
  const place = axes(add(grip, [0, -9]), 90);
  const shape = (list: string) => rod(parsePoints(list).map(place));
  return {
    role: 'load',
    behind: [...plate(place([0, 0]), PLATE_RADIUS), shape('-34,0 -14,4 14,4 34,0')],
    held: [shape('-34,0 -14,-4 14,-4 34,0'), shape('-12,-4 -8,9 8,9 12,-4')],
  };
};

/** A bar hinged on the floor at one end, with a handle under its plates. */
export function landmine(hinge: Point): Prop {
  return ({ arm: { grip } }) => {
    const hook = add(grip, [0, -9]);
    const towards = heading(hinge, hook);
    const plates = [18, 23.6].map((along) =>
      slab(step(hook, towards, along), towards, [5, 34], PALETTE.pad),
    );
    return {
      under: [rod([hinge, step(hook, towards, 33)]), ...plates, ...wheel(hinge)],
      held: [rod([hook, add(grip, [-6, 0]), add(grip, [6, 0]), hook])],
    };
  };
}

function hexagon(centre: Point, radius: number, color: string): Shape {
  return polygon(
    [30, 90, 150, 210, 270, 330].map((corner) => step(centre, corner, radius)),
    color,
  );
}

function dumbbellAlong(centre: Point, towards: number): Shape[] {
  const ends = [step(centre, towards, -10.5), step(centre, towards, 10.5)];
  return [
    line(ends, 3, PALETTE.chrome),
    ...ends.flatMap((end) => [
      slab(end, towards, [9.6, 15.6], PALETTE.ground),
      slab(end, towards, [8, 14], PALETTE.steel),
    ]),
  ];
}

/** How a dumbbell shows: by its end, side on across the fist, level, or cupped by one head. */
const HOLDS = {
  endOn: ({ grip }) => ({
    held: [
      hexagon(add(grip, [5, 1.6]), 9, PALETTE.ground),
      hexagon(add(grip, [5, 1.6]), 8, PALETTE.pad),
    ],
    inFront: [
      hexagon(add(grip, [-5, -1.6]), 9, PALETTE.ground),
      hexagon(add(grip, [-5, -1.6]), 8, PALETTE.steel),
      disc(add(grip, [-5, -1.6]), 2.6, PALETTE.pad),
    ],
  }),
  sideOn: (arm) => ({ held: dumbbellAlong(arm.grip, fingersOf(arm) + 90) }),
  level: ({ grip }) => ({ held: dumbbellAlong(grip, 90) }),
  cupped: (arm) => {
    const hangs = fingersOf(arm) / 3 - 120;
    return { held: dumbbellAlong(step(arm.grip, hangs, 4), hangs) };
  },
} satisfies Record<string, (arm: Arm) => PropLayers>;

type Hold = keyof typeof HOLDS;

export const dumbbell =
  (hold: Hold): Prop =>
  ({ arm }) => ({ role: 'load', ...HOLDS[hold](arm) });

export function dumbbells(hold: Hold): Prop {
  return (body) => {
    const each: PropLayers[] = armsInView(body).map((arm) => HOLDS[hold](arm));
    return {
      role: 'load',
      held: each.flatMap(({ held = [] }) => held),
      inFront: each.flatMap(({ inFront = [] }) => inFront),
    };
  };
}

/** The bell lies on the heading `hangs` from the hand. Left out, it flies in line with the arm. */
export function kettlebell(hangs?: number): Prop {
  return ({ arm }) => {
    const place = axes(arm.grip, hangs ?? fingersOf(arm));
    const horns = parsePoints('10,-6 2,-7 0,-4 0,4 2,7 10,6').map(place);
    const bell = place([16, 0]);
    return {
      role: 'load',
      held: [disc(bell, 11, PALETTE.ground), rod(horns), disc(bell, 10, PALETTE.steel)],
    };
  };
}

export const AB_WHEEL_RADIUS = 10;

export const abWheel: Prop = ({ arm: { grip } }) => ({
  role: 'load',
  held: [disc(grip, AB_WHEEL_RADIUS, PALETTE.steel), disc(grip, 7.4, PALETTE.frame)],
  inFront: barEnd(grip),
});
