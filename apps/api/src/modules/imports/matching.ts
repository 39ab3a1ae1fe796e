import { randomUUID } from 'node:crypto';

import {
  customExerciseSchema,
  type CustomExercise,
  type Exercise,
} from '@rackside/domain/exercise';
import { templateById, templateByName } from '@rackside/domain/library';
import { AS_CUSTOM, type ImportQuery } from '@rackside/domain/transfer';
import { LIMITS } from '@rackside/domain/validation';

import { HttpError } from '../../errors';
import { guessTraits } from './guessTraits';
import type { Holdings } from './imports.types';
import type { NamedExercise } from './reading/logbook.types';

const MAX_EXERCISES = 2000;

export type Matching = { matches: Map<NamedExercise, Exercise>; created: Set<CustomExercise> };

/** Takes the user's choice, then their earlier one, then a sure match. The rest become custom. */
export function matchExercises(
  named: NamedExercise[],
  choices: ImportQuery['matches'],
  holdings: Holdings,
  now: string,
): Matching {
  if (named.length > MAX_EXERCISES)
    throw new HttpError(400, `A file can name at most ${MAX_EXERCISES} exercises`);

  const own = holdings.exercises;
  const ownById = new Map(own.map((exercise) => [exercise.id, exercise]));
  const ownByName = new Map(
    own
      .filter(({ deletedAt }) => !deletedAt)
      .map((exercise) => [exercise.name.toLowerCase(), exercise]),
  );
  const earlier = new Map(holdings.receipts.flatMap(({ matches }) => matches));
  const byId = (id = ''): Exercise | undefined => templateById(id) ?? ownById.get(id);
  const created = new Set<CustomExercise>();

  function customFor(exercise: NamedExercise): CustomExercise {
    const name = exercise.name.slice(0, LIMITS.name);
    const namesake = ownByName.get(name.toLowerCase());
    if (namesake) return namesake;
    const traits = exercise.traits ?? guessTraits({ ...exercise, name });
    const custom = customExerciseSchema.parse({
      ...traits,
      id: randomUUID(),
      ownerId: holdings.athleteId,
      name,
      updatedAt: now,
    });
    created.add(custom);
    return custom;
  }

  function matchOf(exercise: NamedExercise, choice: string | undefined): Exercise {
    if (choice === AS_CUSTOM) return customFor(exercise);
    if (choice && !byId(choice))
      throw new HttpError(400, `The exercise chosen for ${exercise.name} is not in your library`);
    const sure = exercise.traits ? undefined : templateByName(exercise.name);
    return byId(choice ?? earlier.get(exercise.key)) ?? sure ?? customFor(exercise);
  }

  return {
    matches: new Map(named.map((exercise, at) => [exercise, matchOf(exercise, choices[at])])),
    created,
  };
}
