import { randomUUID } from 'node:crypto';

import { customExerciseSchema, type CustomExercise } from '@rackside/domain/exercise';
import { sessionSchema, type SorenessEntry } from '@rackside/domain/session';

import { fitted } from './unfit';

// How our own CSV writes what does not fit in one plain cell, each with its way back.

/** A spreadsheet would run such a cell, so the export puts an apostrophe before it. */
export const LOOKS_LIKE_FORMULA = /^'*[=+\-@\t\r]/;

export function withoutFormulaGuard(text: string): string {
  return text.startsWith("'") && LOOKS_LIKE_FORMULA.test(text) ? text.slice(1) : text;
}

export function printSoreness(soreness: SorenessEntry[]): string {
  return soreness.map(({ muscle, level }) => `${muscle}:${level}`).join(' ');
}

export function readSoreness(text: string): SorenessEntry[] {
  const entries = [...text.toLowerCase().matchAll(/\b(\w+):(\d+)/g)].map(([, muscle, level]) => ({
    id: randomUUID(),
    muscle,
    level: Number(level),
  }));
  return fitted(sessionSchema.shape.soreness, entries);
}

const traitsSchema = customExerciseSchema.pick({
  equipment: true,
  tracking: true,
  primaryMuscle: true,
  secondaryMuscles: true,
});
export type Traits = Pick<CustomExercise, keyof typeof traitsSchema.shape>;

export function printTraits({
  equipment,
  tracking,
  primaryMuscle,
  secondaryMuscles,
}: Traits): string {
  return [equipment, tracking, primaryMuscle, ...secondaryMuscles].join(' ');
}

export function readTraits(text: string): Traits {
  const [equipment, tracking, primaryMuscle, ...secondaryMuscles] = text.toLowerCase().split(/\s+/);
  return fitted(traitsSchema, { equipment, tracking, primaryMuscle, secondaryMuscles });
}
