import type { TableName } from '@rackside/domain/sync';
import { NIL } from 'uuid';

import type { ChildTable, ColumnType, Fields } from './sync.types';
import { SYNCED_TABLES } from './syncedTables';

/** An expression, and the text that goes around its value to make it JSON. */
type Piece = [open: string, value: string, close: string];

export function sqlName(name: string): string {
  return `"${name.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`)}"`;
}

const baseType = (type: string): ColumnType => type.replace('?', '') as ColumnType;

function sqlType(type: Fields[string]): string {
  if (typeof type !== 'string') return 'json';
  return type === 'user' ? 'uuid' : baseType(type);
}

function columnPiece(column: string, type: ColumnType): Piece {
  switch (type) {
    case 'uuid':
    case 'muscle':
      return ['"', column, '"'];
    case 'user':
      return ['"', `coalesce(${column}, '${NIL}')`, '"'];
    case 'timestamptz':
      return ['"', `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS')`, 'Z"'];
    case 'int':
    case 'float8':
    case 'json':
      return ['', column, ''];
    case 'boolean':
      return ['', `${column}::text`, ''];
    default:
      return ['', `to_json(${column})`, ''];
  }
}

function childrenPiece(alias: string, { name, parent, fields }: ChildTable): Piece {
  const children = `select ${wireText('child', fields)} from ${name} child
    where child.${parent} = ${alias}.id order by child.position`;
  return ['[', `array_to_string(array(${children}), ',')`, ']'];
}

function fieldPiece(alias: string, field: string, type: Fields[string]): Piece {
  if (typeof type !== 'string') return childrenPiece(alias, type);
  const column = `${alias}.${sqlName(field)}`;
  const [open, value, close] = columnPiece(column, baseType(type));
  if (!type.endsWith('?')) return [open, value, close];
  const json = `concat('${open}', ${value}, '${close}')`;
  return ['', `case when ${column} is null then 'null' else ${json} end`, ''];
}

/** The JSON of the row called `alias`, as text. `row_to_json` takes twice as long to make it. */
export function wireText(alias: string, fields: Fields, hidden: readonly string[] = []): string {
  const members = Object.entries(fields).map(([field, type]) => {
    if (hidden.includes(field)) return `"${field}":null`;
    const [open, value, close] = fieldPiece(alias, field, type);
    return `"${field}":${open}', ${value}, '${close}`;
  });
  return `concat('{${members}}')`;
}

/** The row called `alias` as it travels, for `pg` to parse. */
export function wireJson(table: TableName, alias: string): string {
  return `${wireText(alias, SYNCED_TABLES[table].fields)}::json`;
}

/** The column definitions with which `json_to_recordset` reads rows as they travel. */
export function recordOf(fields: Fields): string {
  return Object.entries(fields)
    .map(([field, type]) => `"${field}" ${sqlType(type)}`)
    .join(', ');
}
