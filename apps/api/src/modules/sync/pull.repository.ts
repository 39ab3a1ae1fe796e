import type { TableName } from '@rackside/domain/sync';

import type { Queryable } from '../../db/database';
import { SYNCED_TABLES, TABLE_NAMES } from './syncedTables';
import { sqlName, wireText } from './wire.sql';

/** The most changes that a page holds. */
export const PAGE_SPAN = 5000;
const SLICE_SPAN = PAGE_SPAN / 4;

/** A stretch of an owner's counter: the numbers after `since`, up to and including `until`. */
export type Span = { ownerId: string; since: number; until: number };
/** Each table's rows as JSON with commas between them, made by PostgreSQL and never parsed here. */
export type Tables = { [T in TableName]?: string | null } & { hasMore: boolean };

export async function findCounter(db: Queryable, ownerId: string): Promise<number> {
  const text = 'select seq from sync_counters where owner_id = $1';
  return (await db.query<{ seq: number }>(text, [ownerId]))[0]?.seq ?? 0;
}

const inPage = (owner: string, seq = 'seq'): string =>
  `t.${owner} = page.owner_id and t.${seq} > page.since and t.${seq} <= page.until`;

// A session that was edited after its sets would otherwise reach a device a page later than they do.
const LATER_SESSIONS_OF_SETS = `
  page.has_more and t.seq > page.until
  and t.id = any(array(select distinct session_id from set_logs t where ${inPage('athlete_id')}))`;

function conditionsFor(table: TableName, isCoach: boolean): string[] {
  const { owner, alsoPulledBy, coachSees } = SYNCED_TABLES[table];
  if (isCoach && coachSees) return [`${inPage(owner)} and ${coachSees}`];
  if (alsoPulledBy) return [inPage(owner), inPage(alsoPulledBy.owner, alsoPulledBy.seq)];
  return table === 'sessions' ? [inPage(owner), LATER_SESSIONS_OF_SETS] : [inPage(owner)];
}

function rowsSql(table: TableName, isCoach: boolean): string {
  const { fields, hiddenFromCoach } = SYNCED_TABLES[table];
  const json = wireText('t', fields, isCoach ? hiddenFromCoach : []);
  const parts = conditionsFor(table, isCoach).map(
    (condition) => `select * from ${sqlName(table)} t where ${condition}`,
  );
  return `(select string_agg(${json}, ',') from (${parts.join(' union all ')}) t) as "${table}"`;
}

export const ALL_BUT_SETS = TABLE_NAMES.filter((table) => table !== 'setLogs');

const pageSql = (isCoach: boolean): string => `
  with page as materialized (
    select owner_id, $2::bigint as since, $3::bigint as until, seq > $3 as has_more, $4::uuid as viewer_id
    from sync_counters where owner_id = $1
  )
  select has_more as "hasMore", ${ALL_BUT_SETS.map((table) => rowsSql(table, isCoach))} from page`;

const OWN_PAGE = pageSql(false);
const CLIENT_PAGE = pageSql(true);

/** All of a page but its sets, as of one moment. */
export async function findTables(db: Queryable, span: Span, viewerId: string): Promise<Tables> {
  const text = span.ownerId === viewerId ? OWN_PAGE : CLIENT_PAGE;
  const [tables] = await db.query<Tables>(text, [span.ownerId, span.since, span.until, viewerId]);
  return tables ?? { hasMore: false };
}

const SETS = `
  select string_agg(${wireText('t', SYNCED_TABLES.setLogs.fields)}, ',') as json
  from set_logs t where athlete_id = $1 and seq > $2 and seq <= $3`;

/**
 * Sets are most of a page. They never change, and none joins a span that the counter has passed, so
 * several connections can read them side by side.
 */
export async function findSetSlices(db: Queryable, span: Span): Promise<string[]> {
  const slices: Promise<{ json: string | null }[]>[] = [];
  for (let since = span.since; since < span.until; since += SLICE_SPAN) {
    slices.push(db.query(SETS, [span.ownerId, since, Math.min(span.until, since + SLICE_SPAN)]));
  }
  return (await Promise.all(slices)).flatMap(([slice]) => slice?.json ?? []);
}
