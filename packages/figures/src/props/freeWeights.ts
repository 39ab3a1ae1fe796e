import { PALETTE } from '../drawing/palette';
import { disc } from '../drawing/shapes';
import type { Prop } from '../movement.types';

export const barbell: Prop = ({ arm: { grip } }) => ({
  role: 'load',
  behind: [disc(grip, 22.5, PALETTE.frame), disc(grip, 19.3, PALETTE.shadow)],
  inFront: [disc(grip, 3.1, PALETTE.ground), disc(grip, 1.6, PALETTE.chrome)],
});
