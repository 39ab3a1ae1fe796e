import type { Routine, RoutineItem } from '../routine';
import type { Ledger } from './ledger';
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

/** Carries an edit of a program's routine to the clients' copies that still follow it. */
export function updateCopies(ledger: Ledger, source: Routine, clientIds: readonly string[]): void {
  if (source.deletedAt !== null) return;
  for (const clientId of clientIds) {
    for (const { row: copy } of ledger.ownedBy(clientId, 'routines')) {
      if (copy.sourceId !== source.id || copy.tailored || copy.deletedAt !== null) continue;
      ledger.putAsServer(clientId, 'routines', {
        ...copy,
        name: source.name,
        items: withOwnExercises(ledger, source.items, { from: source.ownerId, to: clientId }),
        // The time of the edit, not of its arrival, so that later tailoring still on its way wins.
        updatedAt: nextStamp(Date.parse(source.updatedAt), copy.updatedAt),
      });
    }
  }
}
