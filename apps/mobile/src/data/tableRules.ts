import { TABLES, type Rows, type TableName } from '@rackside/domain/sync';

/** Every table but the sets, which are only appended and are stored with their session. */
export type RowTable = Exclude<TableName, 'setLogs'>;
export type AnyRow = Rows[TableName];

export const TABLE_NAMES = Object.keys(TABLES) as TableName[];

/** What makes two of an athlete's rows the same row. */
export function identityOf(table: TableName, row: AnyRow): string {
  return TABLES[table].keyOf?.(row as never) ?? row.id;
}

export function isLive(row: AnyRow): boolean {
  return !('deletedAt' in row && row.deletedAt);
}
