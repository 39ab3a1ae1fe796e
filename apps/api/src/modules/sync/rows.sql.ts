import type { TableName } from '@rackside/domain/sync';
import { NIL } from 'uuid';

import type { ChildTable, Fields } from './sync.types';
import { SYNCED_TABLES } from './syncedTables';
import { recordOf, sqlName, wireJson } from './wire.sql';

/** Column names, each with the expression that fills it. */
type Values = Record<string, string>;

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

/** No join, because the planner expects a hundred rows and an assignment sends many thousands. */
function replaceChildren(field: string, { name, parent, fields }: ChildTable): string {
  const values = valuesFrom('child', fields);
  return `,
    ${name}_written as (
      ${insertSelect(name, { [parent]: 'sent.id', position: 'child.ordinality', ...values })}
      from sent,
        rows from (json_to_recordset(sent."${field}") as (${recordOf(fields)})) with ordinality child
      on conflict (${parent}, position) ${overwrite(values)}
    ),
    ${name}_trimmed as (
      delete from ${name} where ctid = any(array(
        select unnest(array(
          select ctid from ${name}
          where ${parent} = sent.id and position > json_array_length(sent."${field}")
        )) from sent
      ))
    )`;
}

/** Narrows a save to some of its owners, and to the rows, called `sent`, that meet a condition. */
type Only = { owners?: string; where?: string };

/**
 * One statement that saves a JSON list of rows with their children, given their owners and how many
 * each has, and counts those it saved by owner. Each row gets the next number of its owner's
 * counter, which stays locked until the commit, so rows become visible in the order of their numbers.
 */
export function saveSql(table: TableName, { owners = '$2', where = 'true' }: Only = {}): string {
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
      where owner_id = any(${owners}) returning owner_id, seq
    ),
    saved as (
      ${insertSelect(sqlName(table), values)}
      from sent join counter on counter.owner_id = sent.owner where ${where}
      on conflict (id) ${appendOnly ? 'do nothing' : latestWins}
      returning id, ${owner} as owner
    )${children.join('')}
    select owner, count(*) from saved group by owner`;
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
