import type { Exercise } from '../exercise';
import type { Template, TemplateEntry } from './library.types';
import { templateId } from './templateId';
import { BACK } from './templates/back';
import { BICEPS_AND_FOREARMS } from './templates/biceps';
import { CHEST } from './templates/chest';
import { CORE } from './templates/core';
import { HIPS } from './templates/hips';
import { LEGS } from './templates/legs';
import { SHOULDERS } from './templates/shoulders';
import { TRICEPS } from './templates/triceps';

function toTemplate({ muscles, steps, ...entry }: TemplateEntry): Template {
  const [primaryMuscle, ...secondaryMuscles] = muscles;
  return {
    otherNames: [],
    tracking: 'weight',
    ...entry,
    id: templateId(entry.slug),
    ownerId: null,
    primaryMuscle,
    secondaryMuscles,
    instructions: steps.join('\n'),
    figure: entry.slug,
    mediaUrls: [],
    deletedAt: null,
  };
}

/** Within each region the staples come first, which breaks ties in search and among alternatives. */
export const TEMPLATES: readonly Template[] = [
  ...CHEST,
  ...BACK,
  ...SHOULDERS,
  ...BICEPS_AND_FOREARMS,
  ...TRICEPS,
  ...LEGS,
  ...HIPS,
  ...CORE,
].map(toTemplate);

const BY_SLUG = new Map(TEMPLATES.map((template) => [template.slug, template]));
const BY_ID = new Map(TEMPLATES.map((template) => [template.id, template]));

/** Slugs are written in code, so an unknown one is a mistake and throws. */
export function templateBySlug(slug: string): Template {
  const template = BY_SLUG.get(slug);
  if (!template) throw new Error(`No template has the slug "${slug}"`);
  return template;
}

export function templateById(id: string): Template | undefined {
  return BY_ID.get(id);
}

export function otherNamesOf(exercise: Pick<Exercise, 'id'>): string[] {
  return templateById(exercise.id)?.otherNames ?? [];
}
