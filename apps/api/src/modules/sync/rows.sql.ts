import type { TableName } from '@rackside/domain/sync';
import { NIL } from 'uuid';

import { SYNCED_TABLES, type ChildTable, type ColumnType, type SyncedTable } from './syncedTables';

type Fields = SyncedTable['fields'];
/** Column names, each with the expression that fills it. */
type Values = Record<string, string>;

export function sqlName(name: string): string {
  return `"${name.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`)}"`;
}

export function wireInstant(value: string): string {
  return `to_char(${value} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

function wireValue(alias: string, field: string, type: ColumnType | ChildTable): string {
  const column = `${alias}.${sqlName(field)}`;
  if (type === 'timestamptz') return wireInstant(column);
  if (type === 'user') return `coalesce(${column}, '${NIL}')`;
  if (typeof type === 'string') return column;
  return `array(
    select wire from ${type.name} child, lateral (select ${wireFields('child', type.fields)}) wire
    where child.${type.parent} = ${alias}.id order by child.position)`;
}

/** A select list that gives the row called `alias` as it travels, ready for `row_to_json`. */
export function wireFields(alias: string, fields: Fields, hidden: readonly string[] = []): string {
  return Object.entries(fields)
    .map(([field, type]) => [
      field,
      hidden.includes(field) ? 'null' : wireValue(alias, field, type),
    ])
    .map(([field, value]) => `${value} as "${field}"`)
    .join(', ');
}

/** An expression for the JSON of the row called `alias`. */
export function wireJson(table: TableName, alias: string): string {
  const fields = wireFields(alias, SYNCED_TABLES[table].fields);
  return `(select row_to_json(wire) from (select ${fields}) wire)`;
}

/** The column definitions with which `json_to_recordset` reads rows as they travel. */
export function recordOf(fields: Fields): string {
  const typeOf = (type: Fields[string]): string => {
    if (typeof type !== 'string') return 'json';
    return type === 'user' ? 'uuid' : type;
  };
  return Object.entries(fields)
    .map(([field, type]) => `"${field}" ${typeOf(type)}`)
    .join(', ');
}

function valuesFrom(alias: string, fields: Fields): Values {
  const values: Values = {};
  for (const [field, type] of Object.entries(fields)) {
    if (typeof type !== 'string') continue;
    const value = `${alias}."${field}"`;
    values[sqlName(field)] = type === 'user' ? `nullif(${value}, '${NIL}')` : value;
  }
  return values;
}

const insertSelect = (table: string, values: Values): string =>
  `insert into ${table} as stored (${Object.keys(values)}) select ${Object.values(values)}`;

const overwrite = (values: Values): string =>
  `do update set ${Object.keys(values).map((column) => `${column} = excluded.${column}`)}`;

function replaceChildren(field: string, { name, parent, fields }: ChildTable): string {
  const values = valuesFrom('child', fields);
  return `,
    ${name}_written as (
      ${insertSelect(name, { [parent]: 'sent.id', position: 'child.ordinality', ...values })}
      from sent join saved using (id),
        rows from (json_to_recordset(sent."${field}") as (${recordOf(fields)})) with ordinality child
      on conflict (${parent}, position) ${overwrite(values)}
    ),
    ${name}_trimmed as (
      delete from ${name} child using sent join saved using (id)
      where child.${parent} = any(array(select id from saved)) and child.${parent} = sent.id
        and child.position > json_array_length(sent."${field}")
    )`;
}

/**
 * One statement that saves a JSON list of rows with their children, and counts those it saved. It
 * gives each row the next number of its owner's counter, which stays locked until the commit, so
 * rows become visible in the order of their numbers.
 */
export function saveSql(table: TableName): string {
  const { owner, fields, key, appendOnly } = SYNCED_TABLES[table];
  const values: Values = {
    ...valuesFrom('sent', fields),
    [sqlName(owner)]: 'sent.owner',
    seq: 'counter.seq - sent.behind',
    ...(!appendOnly && { write_id: 'sent."writeId"' }),
    ...(key && { other_ids: `coalesce(sent."otherIds", '{}')` }),
  };
  const latestWins = `${overwrite(values)}
    where stored.${owner} = excluded.${owner}
      and (stored.updated_at, stored.write_id) < (excluded.updated_at, excluded.write_id)`;
  const children = Object.entries(fields).map(([field, type]) =>
    typeof type === 'string' ? '' : replaceChildren(field, type),
  );
  return `
    with sent as (
      select * from json_to_recordset($1)
        as (owner uuid, behind int, "writeId" text, "otherIds" uuid[], ${recordOf(fields)})
    ),
    counter as (
      update sync_counters set seq = seq + ($3::int[])[array_position($2::uuid[], owner_id)]
      where owner_id = any($2) returning owner_id, seq
    ),
    saved as (
      ${insertSelect(sqlName(table), values)}
      from sent join counter on counter.owner_id = sent.owner
      on conflict (id) ${appendOnly ? 'do nothing' : latestWins}
      returning id
    )${children.join('')}
    select count(*) as saved from saved`;
}

/** Selects stored rows from the table, called `t`, and is ready for a `where`. */
export function selectSql(table: TableName): string {
  const { owner, key, appendOnly } = SYNCED_TABLES[table];
  return `
    select '${table}' as table, t.${owner} as "ownerId", ${wireJson(table, 't')} as row,
      ${appendOnly ? `''` : 't.write_id'} as "writeId"
      ${key ? ', to_json(t.other_ids) as "otherIds"' : ''}
    from ${sqlName(table)} t`;
}
