import type { Session } from '@rackside/domain/session';
import {
  factsOf,
  nextStamp,
  PAYLOAD_SCHEMAS,
  type PayloadInput,
  type Rows,
  type WritableTable,
} from '@rackside/domain/sync';

import { chunkOf } from '../confirmed/chunks';
import type { Shelf } from '../confirmed/rows';
import type { Writer } from '../localStore';
import { editOutbox, type OutboxItem } from '../outbox/outbox';
import { StoreError } from '../storeError';
import { identityOf, isLive, type AnyRow, type RowTable } from '../tableRules';
import { historyTopics, topicOf } from '../topics';
import { findRow, rowsInChunks } from './rows';
import { loggedRows, sessionsOf } from './sessions';

export type EditableTable = Exclude<WritableTable, 'setLogs'>;
export type RemovableTable = Exclude<EditableTable, 'users'> | 'notices';

/** A row to be saved. The store stamps it. */
export type Draft<T extends WritableTable> = Omit<PayloadInput<T>, 'updatedAt'>;

/** The fields to change, or a function that takes them from the row as it is stored just then. */
export type Patch<T extends EditableTable> =
  Partial<Draft<T>> | ((current: Rows[T]) => Partial<Draft<T>>);

export type Change =
  | { [T in WritableTable]: { table: T; save: Draft<T> } }[WritableTable]
  | { [T in EditableTable]: { table: T; update: Rows[T]; with: Patch<T> } }[EditableTable]
  | { [T in RemovableTable]: { table: T; remove: Rows[T] } }[RemovableTable];

/** `now` is the server's time, as near as the device knows it. */
export type Commit = { writer: Writer; userId: string; now: number; newId: () => string };

function validated<T extends WritableTable>(table: T, draft: object): Rows[T] {
  const { data, error } = PAYLOAD_SCHEMAS[table].safeParse(draft);
  if (error) throw new StoreError(error.issues[0]?.message);
  return data as Rows[T];
}

function shelfOf<T extends RowTable>({ userId }: Commit, table: T, row: AnyRow): Shelf<T> {
  return { table, athleteId: factsOf(table, row).ownerId ?? userId };
}

type Write = Pick<OutboxItem, 'athleteId' | 'table' | 'op' | 'payload' | 'isNew' | 'createdAt'>;

async function enqueue({ writer, newId }: Commit, write: Write): Promise<AnyRow> {
  const item: OutboxItem = { ...write, id: newId(), state: 'pending', attempts: 0, message: null };
  await editOutbox(writer, (items) => [...items, item]);
  writer.touch(topicOf(item.athleteId, item.table));
  if (item.table === 'sessions') writer.touch(...historyTopics(item.payload as Session));
  return item.payload;
}

async function appendSet(commit: Commit, draft: object): Promise<AnyRow> {
  const { writer, userId: athleteId } = commit;
  const payload = validated('setLogs', draft);
  const session = await findRow(writer, sessionsOf(athleteId), payload.sessionId);
  if (!session) throw new StoreError('A set needs one of your own sessions');

  const logged = (await loggedRows(writer, session)).find(({ id }) => id === payload.id);
  if (logged) return logged;
  writer.touch(...historyTopics(session));
  const createdAt = nextStamp(commit.now);
  return enqueue(commit, {
    athleteId,
    table: 'setLogs',
    op: 'upsert',
    payload,
    isNew: true,
    createdAt,
  });
}

async function removeRow(commit: Commit, table: RowTable, row: AnyRow): Promise<AnyRow> {
  const shelf = shelfOf(commit, table, row);
  const current = await findRow(commit.writer, shelf, row.id);
  if (!current || !isLive(current)) return row;
  const createdAt = nextStamp(commit.now, current.updatedAt);
  const payload = { ...current, updatedAt: createdAt, deletedAt: createdAt };
  return enqueue(commit, { ...shelf, op: 'delete', payload, isNew: false, createdAt });
}

/**
 * The row that saving `row` replaces, and the id to save under. Where a key makes the row, as its
 * date does a body weight, a row given another key is removed from the old one.
 */
async function placeOf(commit: Commit, shelf: Shelf<EditableTable>, row: Rows[EditableTable]) {
  const { table } = shelf;
  const sameId = await findRow(commit.writer, shelf, row.id);
  if (!factsOf(table, row).key) return { id: row.id, replaced: sameId };

  const hasSameKey = (other: AnyRow) => identityOf(table, other) === identityOf(table, row);
  const isMoved = sameId !== null && !hasSameKey(sameId);
  if (isMoved) await removeRow(commit, table, sameId);
  const neighbours = await rowsInChunks(commit.writer, shelf, [chunkOf(table, row)]);
  const replaced = neighbours.find(hasSameKey);
  return { id: replaced?.id ?? (isMoved ? commit.newId() : row.id), replaced };
}

async function saveRow(commit: Commit, table: EditableTable, draft: object): Promise<AnyRow> {
  const row = validated(table, { ...draft, updatedAt: nextStamp(commit.now) });
  const shelf = shelfOf(commit, table, row);
  const { id, replaced } = await placeOf(commit, shelf, row);
  const createdAt = nextStamp(commit.now, replaced?.updatedAt);
  // The replaced row supplies what only the server writes, such as a user's role.
  const payload = { ...replaced, ...row, id, updatedAt: createdAt };
  if (table === 'sessions' && replaced) commit.writer.touch(...historyTopics(replaced as Session));
  return enqueue(commit, { ...shelf, op: 'upsert', payload, isNew: !replaced, createdAt });
}

/** Puts one change in the outbox, and returns the row as it leaves it. */
export async function applyChange(commit: Commit, change: Change): Promise<AnyRow> {
  if ('remove' in change) return removeRow(commit, change.table, change.remove);
  if (change.table === 'setLogs') return appendSet(commit, change.save);
  if ('save' in change) return saveRow(commit, change.table, change.save);

  const { table, update: row, with: patch } = change;
  const current = (await findRow(commit.writer, shelfOf(commit, table, row), row.id)) ?? row;
  const fields = typeof patch === 'function' ? patch(current as never) : patch;
  return saveRow(commit, table, { ...current, ...fields });
}
