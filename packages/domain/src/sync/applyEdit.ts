import { templateById } from '../library';
import type { SetLog } from '../session';
import { admitRow, mayAccess, viewOf, type Actor } from './access';
import { withOwnExercise, withOwnExercises } from './copies';
import { factsOf, forbidden, rejected, type Edit } from './edits';
import { disturbsFinishedWorkout } from './finishedWorkouts';
import { isIn, type Ledger, type StoredRow } from './ledger';
import { clampStamp, nextStamp, supersedes } from './merge';
import type { PushResult } from './sync.contract';
import type { RowRef, Rows, TableName } from './tables';

export type Batch = {
  ledger: Ledger;
  actor: Actor;
  edits: readonly Edit[];
  /** The rows that the batch sends, which others may point at before they are stored. */
  promised: readonly (RowRef & { ownerId: string })[];
  /** The stamp that each edit from the future was given, by its `editKey`. */
  clampedStamps: Map<string, string>;
};

type MutableRow = StoredRow<Exclude<TableName, 'setLogs'>>;

/** Tells one edit from another, and is the same each time that it is sent. */
export function editKey({ id, payload }: Edit): string {
  return `${id}/${payload.id}/${'updatedAt' in payload ? payload.updatedAt : ''}`;
}

export function claimedOwner(edit: Edit, actor: Pick<Actor, 'id'>): string {
  return (edit.op === 'upsert' && factsOf(edit.table, edit.payload).ownerId) || actor.id;
}

const applied = ({ id }: Edit): PushResult => ({ id, status: 'applied' });
const stale = ({ id }: Edit, { row }: StoredRow): PushResult => ({
  id,
  status: 'stale',
  current: row,
});

const keyOf = ({ table, row }: StoredRow): string | undefined => factsOf(table, row).key;

function findByKey(ledger: Ledger, sent: MutableRow): MutableRow | undefined {
  const key = keyOf(sent);
  if (key === undefined) return undefined;
  return ledger.ownedBy(sent.ownerId, sent.table).find((stored) => keyOf(stored) === key);
}

function checkParents(batch: Batch, edit: Edit, incoming: StoredRow): PushResult | null {
  const { ledger, actor, promised } = batch;
  let isComplete = true;
  for (const { table, id } of factsOf(incoming.table, incoming.row).parents) {
    const parent = ledger.find(table, id);
    // A coach's own exercise is copied to the client, so it may stand in a client's row.
    if (table === 'exercises' && (templateById(id) || parent?.ownerId === actor.id)) continue;
    const owner = parent ?? promised.find((row) => row.table === table && row.id === id);
    if (!owner) isComplete = false;
    else if (owner.ownerId !== incoming.ownerId) return forbidden(edit.id);
    else if (parent && !viewOf(actor.id, parent)) return forbidden(edit.id);
  }
  return isComplete ? null : rejected(edit.id, 'It depends on a record that was never saved');
}

function appendSet(batch: Batch, edit: Edit, incoming: StoredRow<'setLogs'>): PushResult {
  const stored = batch.ledger.find('setLogs', incoming.row.id);
  if (!stored) batch.ledger.put(incoming);
  const fields = Object.keys(incoming.row) as (keyof SetLog)[];
  const differs = stored && fields.some((field) => stored.row[field] !== incoming.row[field]);
  return differs ? stale(edit, stored) : applied(edit);
}

/** A clamped edit comes after the stored version, and gets the same stamp when it is resent. */
function stampFor(batch: Batch, edit: Edit, sentStamp: string, stored?: MutableRow): string {
  const latest = nextStamp(Date.parse(batch.ledger.now), stored?.row.updatedAt);
  const stamp = batch.clampedStamps.get(editKey(edit)) ?? clampStamp(sentStamp, latest);
  if (stamp !== sentStamp) batch.clampedStamps.set(editKey(edit), stamp);
  return stamp;
}

function restamped(row: MutableRow['row'], updatedAt: string): MutableRow['row'] {
  if (!('deletedAt' in row) || !row.deletedAt) return { ...row, updatedAt };
  return { ...row, updatedAt, deletedAt: clampStamp(row.deletedAt, updatedAt) };
}

/** Whether this edit, or a later one in its batch, is what the server already holds. */
function isResent({ edits, clampedStamps }: Batch, edit: Edit, stored: MutableRow): boolean {
  return edits.slice(edits.indexOf(edit)).some((later) => {
    if (later.id !== stored.writeId || !('updatedAt' in later.payload)) return false;
    return (clampedStamps.get(editKey(later)) ?? later.payload.updatedAt) === stored.row.updatedAt;
  });
}

function loses(batch: Batch, incoming: MutableRow, stored: MutableRow): boolean {
  const versionOf = ({ row, writeId }: MutableRow) => ({ updatedAt: row.updatedAt, writeId });
  if (!supersedes(versionOf(incoming), versionOf(stored))) return true;
  return (
    isIn('scheduledWorkouts', incoming) &&
    disturbsFinishedWorkout(batch.ledger, batch.actor.id, incoming.row)
  );
}

function withClientsExercises({ ledger, actor }: Batch, stored: StoredRow): Rows[TableName] {
  const transfer = { from: actor.id, to: stored.ownerId };
  if (isIn('trainingMaxes', stored)) return withOwnExercise(ledger, stored.row, transfer);
  if (!isIn('routines', stored)) return stored.row;
  return { ...stored.row, items: withOwnExercises(ledger, stored.row.items, transfer) };
}

/** A keyed row can match one stored row by its id and another by its key. The key's id is kept. */
function merge(batch: Batch, edit: Edit, sent: MutableRow): PushResult {
  const { ledger } = batch;
  const byId = ledger.find(sent.table, sent.row.id);
  const byKey = findByKey(ledger, sent);
  const stored = byKey ?? byId;
  if (stored && isResent(batch, edit, stored)) return applied(edit);

  const updatedAt = stampFor(batch, edit, sent.row.updatedAt, stored);
  const incoming = {
    ...sent,
    row: { ...restamped(sent.row, updatedAt), id: (stored ?? sent).row.id },
  };
  const winner = [byKey, byId].find((match) => match && loses(batch, incoming, match));
  if (winner) return stale(edit, winner);

  if (byId && keyOf(byId) !== keyOf(incoming)) {
    // Other devices file the row under its old key, so that key needs a tombstone of its own.
    const vacated = { ...byId.row, updatedAt, deletedAt: updatedAt };
    if (byKey) ledger.put({ ...byId, writeId: edit.id, row: vacated });
    else ledger.put({ ...incoming, row: { ...vacated, id: ledger.newId() } });
  }
  const otherIds = [...(stored?.otherIds ?? []), ...(byKey && !byId ? [sent.row.id] : [])];
  ledger.put({ ...incoming, otherIds });
  return applied(edit);
}

/** A field that an upsert leaves out keeps its stored value, except that the row is live again. */
function rowAfter(edit: Edit, stored: object = {}): Rows[TableName] {
  const row = { ...stored, ...edit.payload } as Rows[TableName];
  if (edit.op === 'delete') return { ...row, deletedAt: edit.payload.updatedAt };
  const kept = Object.entries(stored).filter(
    ([field]) => field !== 'deletedAt' && edit.omitted.includes(field),
  );
  return { ...row, ...Object.fromEntries(kept) };
}

export function applyEdit(batch: Batch, edit: Edit): PushResult {
  const { ledger, actor } = batch;
  const { table, payload } = edit;
  if (table === 'exercises' && templateById(payload.id)) return forbidden(edit.id);

  const byId = ledger.find(table, payload.id);
  if (edit.op === 'delete' && !byId) return applied(edit);

  const ownerId = byId?.ownerId ?? claimedOwner(edit, actor);
  if (!mayAccess(actor, ownerId)) return forbidden(edit.id);
  if (edit.op === 'upsert' && ownerId !== claimedOwner(edit, actor)) return forbidden(edit.id);
  if (byId && !viewOf(actor.id, byId)) return forbidden(edit.id);

  const row = admitRow(actor, table, rowAfter(edit, byId?.row), byId?.row);
  if (!row) return forbidden(edit.id);

  const incoming: StoredRow = { table, ownerId, writeId: edit.id, row };
  const refusal = edit.op === 'upsert' && checkParents(batch, edit, incoming);
  if (refusal) return refusal;

  if (isIn('setLogs', incoming)) return appendSet(batch, edit, incoming);
  const own = { ...incoming, row: withClientsExercises(batch, incoming) };
  return merge(batch, edit, own as MutableRow);
}
