import { isWithin, monthOf, type DayRange } from '@rackside/domain/calendar';
import type { Rows } from '@rackside/domain/sync';

import { chunkOf, DELETED_CHUNK } from '../confirmed/chunks';
import { chunkNames, confirmedRow, readChunk, type Shelf } from '../confirmed/rows';
import type { Reader } from '../localStore';
import { outboxRows } from '../outbox/outbox';
import { identityOf, isLive, type RowTable } from '../tableRules';

type DatedTable = 'scheduledWorkouts' | 'sessions' | 'bodyWeights';

/** The row as the user last left it, even if deleted. */
export async function findRow<T extends RowTable>(
  reader: Reader,
  shelf: Shelf<T>,
  id: string,
): Promise<Rows[T] | null> {
  const unsent = await outboxRows(reader, shelf);
  const row = unsent.get(id) ?? [...unsent.values()].find((other) => other.id === id);
  return row ?? confirmedRow(reader, shelf, id);
}

/** The names of the chunks that hold rows, confirmed or not, in order. */
export async function listChunks(reader: Reader, shelf: Shelf): Promise<string[]> {
  const unsent = [...(await outboxRows(reader, shelf)).values()];
  const names = unsent.map((row) => chunkOf(shelf.table, row));
  return [...new Set([...(await chunkNames(reader, shelf)), ...names])].sort();
}

/** The rows of some chunks with the outbox laid over them, deleted ones included. */
export async function rowsInChunks<T extends RowTable>(
  reader: Reader,
  shelf: Shelf<T>,
  chunks: string[],
): Promise<Rows[T][]> {
  const unsent = await outboxRows(reader, shelf);
  const confirmed = await Promise.all(chunks.map((chunk) => readChunk(reader, shelf, chunk)));
  return [
    ...confirmed.flatMap((rows) => rows.filter((row) => !unsent.has(identityOf(shelf.table, row)))),
    ...[...unsent.values()].filter((row) => chunks.includes(chunkOf(shelf.table, row))),
  ];
}

export async function allRows<T extends RowTable>(
  reader: Reader,
  shelf: Shelf<T>,
  { withDeleted = false } = {},
): Promise<Rows[T][]> {
  const chunks = await listChunks(reader, shelf);
  if (withDeleted) return rowsInChunks(reader, shelf, chunks);
  const liveChunks = chunks.filter((chunk) => chunk !== DELETED_CHUNK);
  return (await rowsInChunks(reader, shelf, liveChunks)).filter(isLive);
}

/** Oldest day first. Within a day the order is the ids', so an edit does not reshuffle it. */
export async function rowsBetween<T extends DatedTable>(
  reader: Reader,
  shelf: Shelf<T>,
  range: DayRange,
): Promise<Rows[T][]> {
  const months = { from: monthOf(range.from), to: monthOf(range.to) };
  const chunks = (await listChunks(reader, shelf)).filter((month) => isWithin(month, months));
  return (await rowsInChunks(reader, shelf, chunks))
    .filter((row) => isLive(row) && isWithin(row.date, range))
    .sort((a, b) => (a.date + a.id < b.date + b.id ? -1 : 1));
}

export const ALL_TIME: DayRange = { from: '0000-01-01', to: '9999-12-31' };
