import type { Rows, TableName } from './tables';

/** A row as the server holds it. */
export type StoredRow<T extends TableName = TableName> = {
  table: T;
  ownerId: string;
  /** The outbox item that wrote this version. */
  writeId: string;
  row: Rows[T];
  /** The ids that other devices gave to a keyed row. */
  otherIds?: string[];
};

/** Sorts below every outbox item's id, so a device's edit wins a tie with the server's own. */
export const SERVER_WRITE = '';

export function isIn<T extends TableName>(table: T, stored: StoredRow): stored is StoredRow<T> {
  return stored.table === table;
}

export type Stamps = { now: string; newId: () => string };

/** The stored rows that one transaction concerns, and what it changes in them. */
export class Ledger {
  readonly now: string;
  readonly newId: () => string;
  private readonly loaded: ReadonlyMap<string, StoredRow>;
  private readonly byId = new Map<string, StoredRow>();
  private readonly byOwner = new Map<string, Map<string, StoredRow>>();
  private readonly changed = new Map<string, StoredRow>();

  constructor(loaded: readonly StoredRow[], { now, newId }: Stamps) {
    this.loaded = new Map(loaded.map((stored) => [`${stored.table}/${stored.row.id}`, stored]));
    this.now = now;
    this.newId = newId;
    this.reset();
  }

  find<T extends TableName>(table: T, id: string): StoredRow<T> | undefined {
    return this.byId.get(`${table}/${id}`) as StoredRow<T> | undefined;
  }

  /** A row as it was before any change. */
  asLoaded<T extends TableName>(table: T, id: string): Rows[T] | undefined {
    return this.loaded.get(`${table}/${id}`)?.row as Rows[T] | undefined;
  }

  ownedBy<T extends TableName>(ownerId: string, table: T): StoredRow<T>[] {
    return [...(this.byOwner.get(`${table}/${ownerId}`)?.values() ?? [])] as StoredRow<T>[];
  }

  put(stored: StoredRow): void {
    this.index(stored);
    this.changed.set(`${stored.table}/${stored.row.id}`, stored);
  }

  putAsServer<T extends TableName>(ownerId: string, table: T, row: Rows[T]): void {
    this.put({ table, ownerId, writeId: SERVER_WRITE, row });
  }

  /** The last version of each changed row. */
  changes(): StoredRow[] {
    return [...this.changed.values()];
  }

  /** Forgets every change. */
  reset(): void {
    for (const rows of [this.byId, this.byOwner, this.changed]) rows.clear();
    for (const stored of this.loaded.values()) this.index(stored);
  }

  private index(stored: StoredRow): void {
    const { table, ownerId, row, otherIds = [] } = stored;
    for (const id of [row.id, ...otherIds]) this.byId.set(`${table}/${id}`, stored);
    const owned = this.byOwner.get(`${table}/${ownerId}`) ?? new Map<string, StoredRow>();
    this.byOwner.set(`${table}/${ownerId}`, owned.set(row.id, stored));
  }
}
