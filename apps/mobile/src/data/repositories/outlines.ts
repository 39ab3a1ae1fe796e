import { outlineOf, type Outline } from '@rackside/domain/program';
import type { Routine, RoutineDraft } from '@rackside/domain/routine';

import type { Reader } from '../localStore';
import { isLive } from '../tableRules';
import type { Change } from './changes';
import { routinesOf } from './routines';
import { findRow } from './rows';

/** An outline with the stored rows of its routines. */
export type StoredOutline = { outline: Outline; routines: Routine[] };

export async function readOutline(
  reader: Reader,
  coachId: string,
  programId: string,
): Promise<StoredOutline | null> {
  const program = await findRow(reader, { table: 'programs', athleteId: coachId }, programId);
  if (!program || !isLive(program)) return null;
  const routines = await routinesOf(reader, coachId, programId);
  return { outline: outlineOf(program, routines), routines };
}

const routinesIn = ({ workouts }: Outline): RoutineDraft[] =>
  workouts.map(({ routine }) => routine);
const uses = (outline: Outline, { id }: RoutineDraft): boolean =>
  outline.workouts.some(({ routine }) => routine.id === id);

function saveProgram({ workouts, ...program }: Outline): Change {
  const days = workouts.map(({ routine, ...day }) => ({ ...day, routineId: routine.id }));
  return { table: 'programs', save: { ...program, days } };
}

/** The writes that turn a stored outline into `next`, in an order where no row precedes its parent. */
export function outlineChanges({ outline, routines }: StoredOutline, next: Outline): Change[] {
  const added = routinesIn(next).filter((routine) => !uses(outline, routine));
  const dropped = routines.filter((routine) => uses(outline, routine) && !uses(next, routine));
  return [
    ...added.map((save): Change => ({ table: 'routines', save })),
    saveProgram(next),
    ...dropped.map((remove): Change => ({ table: 'routines', remove })),
  ];
}

/** A program and its routines point at each other, so the program is first saved without days. */
export function newOutlineChanges(outline: Outline): Change[] {
  const empty = { ...outline, workouts: [] };
  const filling =
    outline.workouts.length > 0 ? outlineChanges({ outline: empty, routines: [] }, outline) : [];
  return [saveProgram(empty), ...filling];
}
