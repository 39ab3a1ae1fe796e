import type { CustomExercise } from '../exercise';
import type { Routine, RoutineItem } from '../routine';
import { isIn, SERVER_WRITE, type Ledger, type StoredRow } from './ledger';
import { nextStamp } from './merge';

type Transfer = { from: string; to: string };

function exerciseFor(ledger: Ledger, exerciseId: string, { from, to }: Transfer): string {
  const original = ledger.find('exercises', exerciseId);
  if (from === to || original?.ownerId !== from) return exerciseId;

  const earlier = ledger.ownedBy(to, 'exercises').find(({ row }) => row.sourceId === exerciseId);
  if (earlier) return earlier.row.id;

  const id = ledger.newId();
  const copy = { ...original.row, id, ownerId: to, sourceId: exerciseId, updatedAt: ledger.now };
  ledger.putAsServer(to, 'exercises', copy);
  return id;
}

/** Points at the receiver's copy of each of the giver's custom exercises, copying it just once. */
export function withOwnExercise<Item extends { exerciseId: string }>(
  ledger: Ledger,
  item: Item,
  transfer: Transfer,
): Item {
  return { ...item, exerciseId: exerciseFor(ledger, item.exerciseId, transfer) };
}

export function withOwnExercises(
  ledger: Ledger,
  items: readonly RoutineItem[],
  transfer: Transfer,
): RoutineItem[] {
  return items.map((item) => withOwnExercise(ledger, item, transfer));
}

type Origin = Pick<Routine, 'assignedBy' | 'assignmentId' | 'programName' | 'sourceId'>;
const NO_ORIGIN: Origin = {
  assignedBy: null,
  assignmentId: null,
  programName: null,
  sourceId: null,
};

/** Gives a user their own copy of a routine, which stays whole whatever happens to the source. */
export function copyRoutineTo(
  ledger: Ledger,
  source: Routine,
  copy: Pick<Routine, 'id' | 'ownerId'> & Partial<Origin>,
): void {
  ledger.putAsServer(copy.ownerId, 'routines', {
    ...NO_ORIGIN,
    ...copy,
    programId: null,
    name: source.name,
    items: withOwnExercises(ledger, source.items, { from: source.ownerId, to: copy.ownerId }),
    tailored: false,
    updatedAt: ledger.now,
    deletedAt: null,
  });
}

/** The time of the edit, not of its arrival, so that later tailoring still on its way wins. */
function stampOfCopy(source: { updatedAt: string }, copy: { updatedAt: string }): string {
  return nextStamp(Date.parse(source.updatedAt), copy.updatedAt);
}

function updateRoutineCopies(ledger: Ledger, source: Routine, ownerId: string): void {
  for (const { row: copy } of ledger.ownedBy(ownerId, 'routines')) {
    if (copy.sourceId !== source.id || copy.tailored || copy.deletedAt !== null) continue;
    ledger.putAsServer(ownerId, 'routines', {
      ...copy,
      name: source.name,
      items: withOwnExercises(ledger, source.items, { from: source.ownerId, to: ownerId }),
      updatedAt: stampOfCopy(source, copy),
    });
  }
}

function updateExerciseCopies(ledger: Ledger, source: CustomExercise, ownerId: string): void {
  for (const { row: copy, writeId } of ledger.ownedBy(ownerId, 'exercises')) {
    if (copy.sourceId !== source.id || writeId !== SERVER_WRITE) continue;
    const identity = { id: copy.id, ownerId, sourceId: source.id };
    ledger.putAsServer(ownerId, 'exercises', {
      ...source,
      ...identity,
      updatedAt: stampOfCopy(source, copy),
    });
  }
}

/** Carries an edit to these users' copies of the row, except those that were edited themselves. */
export function updateCopies(ledger: Ledger, edited: StoredRow, ownerIds: readonly string[]): void {
  if ('deletedAt' in edited.row && edited.row.deletedAt !== null) return;
  for (const ownerId of ownerIds) {
    if (isIn('routines', edited)) updateRoutineCopies(ledger, edited.row, ownerId);
    if (isIn('exercises', edited)) updateExerciseCopies(ledger, edited.row, ownerId);
  }
}
