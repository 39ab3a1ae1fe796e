import { LIMITS } from '../validation';
import type { Routine, RoutineItem } from './routine.validation';

export type NewId = () => string;

/** A routine before the store has stamped it. */
export type RoutineDraft = Omit<Routine, 'updatedAt' | 'deletedAt'>;

export type RoutineContent = { name: string; items: readonly Omit<RoutineItem, 'id'>[] };

/** Whose the routine is, and what it belongs to. */
export type RoutineHome = Pick<Routine, 'ownerId'> &
  Partial<Pick<Routine, 'programId' | 'assignedBy' | 'assignmentId' | 'programName'>>;

/** A new routine with the same content, which shares no id and no tie with the original. */
export function copyRoutine(source: RoutineContent, home: RoutineHome, newId: NewId): RoutineDraft {
  return {
    id: newId(),
    name: source.name,
    items: source.items.map((item) => ({ ...item, id: newId() })),
    programId: null,
    assignedBy: null,
    assignmentId: null,
    programName: null,
    sourceId: null,
    tailored: false,
    ...home,
  };
}

/** The first of `Push`, `Push (2)`, `Push (3)` and so on that is not taken. */
export function nameForCopy(name: string, taken: readonly string[]): string {
  if (!taken.includes(name)) return name;
  const stem = name.replace(/ \(\d+\)$/, '');
  for (let copy = 2; ; copy += 1) {
    const suffix = ` (${copy})`;
    const candidate = stem.slice(0, LIMITS.name - suffix.length) + suffix;
    if (!taken.includes(candidate)) return candidate;
  }
}
