import type { Pose, View } from './body/pose.types';
import type { Skeleton } from './body/skeleton';
import type { Shape } from './drawing/shapes';

export type Phase = 'start' | 'middle' | 'end';

/** One of something for each phase. */
export type Three<Item> = readonly [start: Item, middle: Item, end: Item];

/** What a prop adds to a picture, from far to near. */
export interface PropLayers {
  behind?: Shape[];
  /** In front of the far limbs, behind the trunk. */
  under?: Shape[];
  /** In front of the trunk and legs, behind the near arm. */
  held?: Shape[];
  inFront?: Shape[];
  /** A thumbnail fits a `load` in, leaves a `guide` out, and crops anything else. */
  role?: 'load' | 'guide';
}

/** Draws equipment for one frame. It sees the whole rep, so that it can fit itself to the path. */
export type Prop = (body: Skeleton, rep: Three<Skeleton>) => PropLayers;

export interface Movement {
  /** The side, unless stated. */
  view?: View;
  poses: Three<Pose>;
  cues: Three<string>;
  props: Prop[];
  /** The frame that says most on its own: the end, unless stated. */
  thumbnail?: Phase;
}

/** Movements by template slug, each built only when it is asked for. */
export type Family = Record<string, () => Movement>;
