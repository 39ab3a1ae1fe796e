import { templateBySlug } from '@rackside/domain/library';

import { PALETTE } from './drawing/palette';
import {
  type Bounds,
  boundsOf,
  type Framing,
  line,
  type Shape,
  viewAround,
} from './drawing/shapes';
import { toSvg } from './drawing/svg';
import type { Phase } from './movement.types';
import { movementOf } from './movements';
import { atPhase, PHASES, sceneOf, shapesOf } from './scene';

interface FormFrame {
  phase: Phase;
  cue: string;
  svg: string;
}

const FRAME: Framing = { margin: 0.03, aspect: [0.7, 1.6] };
const THUMBNAIL: Framing = { margin: 0.07, aspect: [1, 1] };

function floorAcross({ left, right }: Bounds): Shape {
  const inset = (right - left) * FRAME.margin;
  const ends = [left + inset, right - inset].map((x) => [x, -0.7] as const);
  return line(ends, 1.4, PALETTE.pad);
}

/** A template's three pictures, in one view that fits them all. Empty for an unknown slug. */
export function formFrames(slug: string): FormFrame[] {
  const movement = movementOf(slug);
  if (!movement) return [];
  const frames = PHASES.map((phase) => ({
    phase,
    shapes: shapesOf(sceneOf(movement, phase, templateBySlug(slug))),
  }));
  const view = viewAround(boundsOf(frames.flatMap(({ shapes }) => shapes)), FRAME);
  return frames.map(({ phase, shapes }) => ({
    phase,
    cue: atPhase(movement.cues, phase),
    svg: toSvg([...shapes, floorAcross(view)], view, `${slug}-${phase}`),
  }));
}

/** A template's most telling frame, cropped to the athlete. `null` for an unknown slug. */
export function formThumbnail(slug: string): string | null {
  const movement = movementOf(slug);
  if (!movement) return null;
  const { athlete, props } = sceneOf(movement, movement.thumbnail ?? 'end', templateBySlug(slug));
  const subject = shapesOf({ athlete, props: props.filter(({ role }) => role === 'load') });
  const shapes = shapesOf({ athlete, props: props.filter(({ role }) => role !== 'guide') });
  const view = viewAround(boundsOf(subject), THUMBNAIL);
  return toSvg([...shapes, floorAcross(view)], view, slug);
}
