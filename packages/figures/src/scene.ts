import { highlightsOf, type WorkingMuscles } from './body/muscles';
import type { BodyLayers } from './body/parts';
import { drawProfile } from './body/profile';
import { type Skeleton, skeletonOf } from './body/skeleton';
import { drawSquareOn } from './body/squareOn';
import type { Shape } from './drawing/shapes';
import type { Movement, Phase, PropLayers, Three } from './movement.types';

export const PHASES: Three<Phase> = ['start', 'middle', 'end'];

export interface Scene {
  athlete: BodyLayers;
  props: PropLayers[];
}

export function atPhase<Item>([start, middle, end]: Three<Item>, phase: Phase): Item {
  return { start, middle, end }[phase];
}

export function repOf({ poses: [start, middle, end], view = 'side' }: Movement): Three<Skeleton> {
  return [skeletonOf(start, view), skeletonOf(middle, view), skeletonOf(end, view)];
}

export function sceneOf(movement: Movement, phase: Phase, working: WorkingMuscles): Scene {
  const { view = 'side', props } = movement;
  const rep = repOf(movement);
  const body = atPhase(rep, phase);
  const highlights = highlightsOf(working, view);
  return {
    athlete: view === 'side' ? drawProfile(body, highlights) : drawSquareOn(body, highlights, view),
    props: props.map((prop) => prop(body, rep)),
  };
}

/** Everything in the scene, from far to near. */
export function shapesOf({ athlete, props }: Scene): Shape[] {
  return [
    ...props.flatMap(({ behind = [] }) => behind),
    ...athlete.far,
    ...props.flatMap(({ under = [] }) => under),
    ...athlete.trunk,
    ...props.flatMap(({ held = [] }) => held),
    ...athlete.near,
    ...props.flatMap(({ inFront = [] }) => inFront),
  ];
}
