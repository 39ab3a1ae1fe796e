import {
  add,
  axes,
  distance,
  heading,
  mirror,
  parsePoints,
  type Point,
  step,
} from '../drawing/geometry';
import { PALETTE } from '../drawing/palette';
import { disc, line } from '../drawing/shapes';
import type { Prop, PropLayers } from '../movement.types';
import { atFarGrip, atGrip, barEnd, type Contact, rod, wheel, wire } from './hardware';
import { STACK_HALF_WIDTH, weightStack } from './machines';

/** What joins the cable to the athlete at `end`. The cable leaves on the heading `towards`. */
const ATTACHMENTS = {
  bar: (end) => ({ inFront: barEnd(end) }),
  longBar: (end) => ({ held: [rod(parsePoints('-26,-5 -17,0 20,0 28,-4').map(axes(end, 62)))] }),
  stirrup: (end, towards) => ({
    held: [line(parsePoints('0,-6 0,6 14,0 0,-6').map(axes(end, towards)), 2, PALETTE.steel)],
  }),
  rope: (end, towards) => ({
    held: [line([step(end, towards, 24), end], 3.2, PALETTE.steel)],
    inFront: [
      disc(step(end, towards, -6), 3.8, PALETTE.ground),
      disc(step(end, towards, -6), 3, PALETTE.steel),
    ],
  }),
  cuff: (end) => ({ inFront: [disc(end, 4.6, PALETTE.pad), disc(end, 1.6, PALETTE.chrome)] }),
} satisfies Record<string, (end: Point, towards: number) => PropLayers>;

export type Attachment = keyof typeof ATTACHMENTS;

/** A cable from a pulley to the athlete. */
export function cable(pulley: Point, attachment: Attachment, contact: Contact = atGrip): Prop {
  return (body) => {
    const end = contact(body);
    const { held = [], inFront }: PropLayers = ATTACHMENTS[attachment](end, heading(end, pulley));
    const run = [wire([pulley, end]), ...wheel(pulley)];
    if (body.view === 'rear') return { behind: [...run, ...held] };
    return body.view === 'front'
      ? { held: [...run, ...held], inFront }
      : { under: run, held, inFront };
  };
}

/** A cable with its own column, which stands on the far side of the pulley from the athlete. */
export function cableColumn(
  pulley: Point,
  attachment: Attachment,
  contact: Contact = atGrip,
): Prop[] {
  const x = pulley[0] + Math.sign(pulley[0]) * (STACK_HALF_WIDTH + 5);
  return [
    weightStack(x, Math.max(176, pulley[1] + 6), contact),
    cable(pulley, attachment, contact),
  ];
}

/** A column on each side. Crossed, each hand takes the cable from the other side. */
export function twinColumns(pulley: Point, { crossed = false } = {}): Prop[] {
  return [
    ...cableColumn(pulley, 'stirrup', crossed ? atFarGrip : atGrip),
    ...cableColumn(mirror(pulley), 'stirrup', crossed ? atGrip : atFarGrip),
  ];
}

/** A wide bar on a cable from overhead, seen from the rear. */
export function latBar(pulley: Point): Prop {
  return ({ arm: { grip } }) => {
    const bar = parsePoints('-56,-5 -44,0 44,0 56,-5').map((point) => add(point, [0, grip[1]]));
    return { behind: [wire([pulley, [0, grip[1]]]), ...wheel(pulley), rod(bar)] };
  };
}

/** A band from the hand to `anchor`, which thins as it stretches. */
export function band(anchor: Contact): Prop {
  return (body) => {
    const ends = [anchor(body), body.arm.grip] as const;
    const strap = [line([...ends], 3.8 - distance(...ends) / 100, PALETTE.band)];
    return body.view === 'front' ? { inFront: strap } : { held: strap };
  };
}

/** A short bar on a cable from the floor, seen from the front or rear. */
export const lowCableBar: Prop = ({ view, arm, farArm }) => {
  const pulley: Point = [0, 6];
  const shapes = [
    line([pulley, [0, arm.grip[1]]], 1.2, PALETTE.steel),
    ...wheel(pulley),
    rod([add(farArm.grip, [-10, 0]), add(arm.grip, [10, 0])]),
  ];
  return view === 'front' ? { held: shapes } : { behind: shapes };
};
