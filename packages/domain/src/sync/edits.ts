import { deletionSchema, type PushResult } from './sync.contract';
import {
  PAYLOAD_SCHEMAS,
  TABLES,
  type Payload,
  type RowRef,
  type Rows,
  type TableName,
  type WritableTable,
} from './tables';

/** An outbox item whose payload is valid. Its `id` is the item's, not the row's. */
export type Edit = Upsert | Deletion;
export type Upsert<T extends WritableTable = WritableTable> = {
  id: string;
  op: 'upsert';
  table: T;
  payload: Payload<T>;
  /** The fields that were not sent. `payload` holds their defaults. */
  omitted: string[];
};
type Deletion = {
  id: string;
  op: 'delete';
  table: TableName;
  payload: { id: string; updatedAt: string };
};

/** An edit, or the answer for an item that is not one. */
export type ParsedItem = Edit | PushResult;
export type UncheckedItem = { id: string; table?: unknown; op?: unknown; payload?: unknown };

const NEVER_DELETED: Partial<Record<TableName, string>> = {
  users: 'An account is deleted in Settings',
  setLogs: 'A logged set can be corrected or undone, but not deleted',
};

export function rejected(id: string, message: string): PushResult {
  return { id, status: 'rejected', message };
}

export function forbidden(id: string): PushResult {
  return { id, status: 'forbidden', message: 'You do not have access to change this' };
}

const isTable = (name: unknown): name is TableName =>
  typeof name === 'string' && Object.hasOwn(TABLES, name);
const isWritable = (table: TableName): table is WritableTable => table in PAYLOAD_SCHEMAS;

export function parseItem({ id, table, op, payload }: UncheckedItem): ParsedItem {
  if (!isTable(table)) return rejected(id, 'That kind of record is not synced');
  if (op !== 'upsert' && op !== 'delete') return rejected(id, 'An operation is upsert or delete');
  if (op === 'delete' && NEVER_DELETED[table]) return rejected(id, NEVER_DELETED[table]);

  const schema = op === 'delete' ? deletionSchema : isWritable(table) && PAYLOAD_SCHEMAS[table];
  if (!schema || table === 'coachLinks') return forbidden(id);

  const parsed = schema.safeParse(payload);
  if (!parsed.success) return rejected(id, parsed.error.issues[0]!.message);
  const omitted = Object.keys(parsed.data).filter((field) => !(field in (payload as object)));
  return { id, table, op, payload: parsed.data, omitted } as Edit;
}

export function isEdit(item: ParsedItem): item is Edit {
  return 'op' in item;
}

type AnyRow = Rows[TableName] | Payload<WritableTable>;
export type RowFacts = { ownerId: string | null; key: string | undefined; parents: RowRef[] };

/** What a table's rules say about one of its rows, for code that handles every table alike. */
export function factsOf(table: TableName, row: AnyRow): RowFacts {
  const { ownerOf, keyOf, parentsOf } = TABLES[table];
  const own = row as never;
  return { ownerId: ownerOf(own), key: keyOf?.(own), parents: parentsOf?.(own) ?? [] };
}
