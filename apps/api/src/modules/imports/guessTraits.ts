import { EQUIPMENT, MUSCLES, type Tracking } from '@rackside/domain/exercise';
import { nameWords, TEMPLATES, type Template } from '@rackside/domain/library';

import type { NamedExercise } from './reading/logbook.types';
import type { Traits } from './reading/ownCells';

const VOCABULARY = TEMPLATES.map((template) => ({
  template,
  words: new Set([template.name, ...template.otherNames].flatMap(nameWords)),
}));
const EQUIPMENT_WORDS = new Set(EQUIPMENT.flatMap(nameWords));

function nearestTemplate(name: string): Template | undefined {
  const words = nameWords(name).filter((word) => !EQUIPMENT_WORDS.has(word));
  // The last word names the movement, so it counts double.
  const scores = VOCABULARY.map(
    (known) => [...words, ...words.slice(-1)].filter((word) => known.words.has(word)).length,
  );
  const best = Math.max(...scores);
  return best > 0 ? VOCABULARY[scores.indexOf(best)]?.template : undefined;
}

function namedIn<Value extends string>(text: string, values: readonly Value[]): Value | undefined {
  const words = nameWords(text);
  return values.findLast((value) => nameWords(value).every((word) => words.includes(word)));
}

function trackingOf({ name, lifts }: NamedExercise): Tracking {
  if (lifts.every(({ durationSec, reps }) => durationSec && reps === 1)) return 'timed';
  if (/assisted/i.test(name)) return 'assisted';
  return lifts.every(({ load }) => load === 0) ? 'bodyweight' : 'weight';
}

/** A starting point for a new custom exercise. The preview shows the muscle, and all can be edited. */
export function guessTraits(exercise: NamedExercise): Traits {
  const { name, category } = exercise;
  return {
    // What resembles no lift is mostly cardio, which the legs do.
    primaryMuscle: namedIn(category, MUSCLES) ?? nearestTemplate(name)?.primaryMuscle ?? 'quads',
    secondaryMuscles: [],
    equipment: namedIn(name, EQUIPMENT) ?? 'other',
    tracking: trackingOf(exercise),
  };
}
