import { curveThrough, parsePoints } from '../drawing/geometry';
import { PALETTE } from '../drawing/palette';
import { dashes, polygon } from '../drawing/shapes';
import type { Prop } from '../movement.types';
import { atFarGrip, atGrip, type Contact } from './hardware';

const GUIDE_WIDTH = 0.6;

/** The line over the middle of the foot, which a heavy bar stays on. */
export const midFoot: Prop = () => ({
  role: 'guide',
  behind: [
    dashes(parsePoints('0,0 0,184'), GUIDE_WIDTH, PALETTE.steel),
    polygon(parsePoints('0,-2.4 3,-7 -3,-7'), PALETTE.primary),
  ],
});

/** The path that a part of the body takes through the rep. */
export function trace(contact: Contact = atGrip): Prop {
  return (_body, [start, middle, end]) => ({
    role: 'guide',
    behind: [
      dashes(
        curveThrough(contact(start), contact(middle), contact(end)),
        GUIDE_WIDTH,
        PALETTE.steel,
      ),
    ],
  });
}

export const traceBothHands = (): Prop[] => [trace(atGrip), trace(atFarGrip)];
