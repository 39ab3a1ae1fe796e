import { TABLES, type RowRef, type Rows, type TableName } from '@rackside/domain/sync';

/** Every table but the sets, which are only appended and are stored with their session. */
export type RowTable = Exclude<TableName, 'setLogs'>;
export type AnyRow = Rows[TableName];

type Rules = {
  ownerOf(row: AnyRow): string | null;
  parentsOf?(row: AnyRow): RowRef[];
  keyOf?(row: AnyRow): string;
};

export function rulesOf(table: TableName): Rules {
  return TABLES[table] as Rules;
}

/** What makes two of an athlete's rows the same row. */
export function identityOf(table: TableName, row: AnyRow): string {
  return rulesOf(table).keyOf?.(row) ?? row.id;
}

export function isLive(row: AnyRow): boolean {
  return !('deletedAt' in row && row.deletedAt);
}
