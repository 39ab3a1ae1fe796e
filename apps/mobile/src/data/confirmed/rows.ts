import type { Rows } from '@rackside/domain/sync';

import { athleteKey } from '../format';
import type { Reader, Writer } from '../localStore';
import { identityOf, type RowTable } from '../tableRules';
import { chunkOf, isChunked, MAIN_CHUNK } from './chunks';

/** One athlete's part of one table. */
export type Shelf<T extends RowTable = RowTable> = { table: T; athleteId: string };

/** The chunk that each row is in, by id. Spread over 16 documents by the id's last digit. */
type Locator = Record<string, string>;

const keyOn = ({ table, athleteId }: Shelf, name: string) => athleteKey(athleteId, table, name);
const locatorKey = (shelf: Shelf, id: string) => keyOn(shelf, `ids-${id.slice(-1)}`);

/** Sorted, so months come oldest first. */
export function chunkNames(reader: Reader, shelf: Shelf): Promise<string[]> {
  return reader.get(keyOn(shelf, 'chunks'), []);
}

export function readChunk<T extends RowTable>(
  reader: Reader,
  shelf: Shelf<T>,
  chunk: string,
): Promise<Rows[T][]> {
  return reader.get(keyOn(shelf, chunk), []);
}

export async function confirmedRow<T extends RowTable>(
  reader: Reader,
  shelf: Shelf<T>,
  id: string,
): Promise<Rows[T] | null> {
  const chunk = isChunked(shelf.table)
    ? (await reader.get<Locator>(locatorKey(shelf, id), {}))[id]
    : MAIN_CHUNK;
  if (typeof chunk !== 'string') return null;
  return (await readChunk(reader, shelf, chunk)).find((row) => row.id === id) ?? null;
}

/** Looks in the row's own chunk first, since the id tables grow with history. */
export async function confirmedVersion<T extends RowTable>(
  reader: Reader,
  shelf: Shelf<T>,
  row: Rows[T],
): Promise<Rows[T] | null> {
  const neighbours = await readChunk(reader, shelf, chunkOf(shelf.table, row));
  return neighbours.find(({ id }) => id === row.id) ?? confirmedRow(reader, shelf, row.id);
}

async function noteLocation(writer: Writer, shelf: Shelf, id: string, chunk: string) {
  const names = await chunkNames(writer, shelf);
  if (!names.includes(chunk)) writer.put(keyOn(shelf, 'chunks'), [...names, chunk].sort());
  if (!isChunked(shelf.table)) return;
  const locator = await writer.get<Locator>(locatorKey(shelf, id), {});
  writer.put(locatorKey(shelf, id), Object.assign(locator, { [id]: chunk }));
}

/** Stores a pulled row in its chunk, in place of any row with its id or its identity. */
export async function confirmRow<T extends RowTable>(
  writer: Writer,
  shelf: Shelf<T>,
  row: Rows[T],
): Promise<void> {
  const { table } = shelf;
  const identity = identityOf(table, row);
  const othersIn = async (chunk: string) =>
    (await readChunk(writer, shelf, chunk)).filter(
      (other) => other.id !== row.id && identityOf(table, other) !== identity,
    );

  const previous = await confirmedRow(writer, shelf, row.id);
  const from = previous && chunkOf(table, previous);
  const to = chunkOf(table, row);
  if (from !== to) {
    if (from) writer.put(keyOn(shelf, from), await othersIn(from));
    await noteLocation(writer, shelf, row.id, to);
  }
  writer.put(keyOn(shelf, to), [...(await othersIn(to)), row]);
}
