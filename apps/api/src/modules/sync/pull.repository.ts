import type { TableName } from '@rackside/domain/sync';

import type { Queryable } from '../../db/database';
import { SYNCED_TABLES, TABLE_NAMES } from './syncedTables';
import { sqlName, wireText } from './wire.sql';

/** A page is a stretch of the owner's counter, so it holds at most this many changes. */
export const PAGE_SPAN = 5000;
const SLICE_SPAN = PAGE_SPAN / 4;

/** Each table's rows as JSON with commas between them, made by PostgreSQL and never parsed here. */
type RowsText = { [T in TableName]?: string | null };
export type Page = RowsText & { since: number; until: number; hasMore: boolean };
export type PageQuery = { ownerId: string; viewerId: string; since: number };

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

// A cursor beyond the counter is from before a restore of the database, so the pull starts over.
const pageSql = (isCoach: boolean): string => `
  with page as materialized (
    select owner_id, $2::uuid as viewer_id, since, least(seq, since + ${PAGE_SPAN}) as until,
      seq > since + ${PAGE_SPAN} as has_more
    from sync_counters, lateral (select case when $3 <= seq then $3 else 0 end as since) start
    where owner_id = $1
  )
  select since, until, has_more as "hasMore", ${ALL_BUT_SETS.map((table) => rowsSql(table, isCoach))}
  from page`;

const OWN_PAGE = pageSql(false);
const CLIENT_PAGE = pageSql(true);

/** All of a page but its sets, as of one moment. */
export async function findPage(db: Queryable, query: PageQuery): Promise<Page | undefined> {
  const { ownerId, viewerId, since } = query;
  const text = ownerId === viewerId ? OWN_PAGE : CLIENT_PAGE;
  return (await db.query<Page>(text, [ownerId, viewerId, since]))[0];
}

const SETS = `
  select string_agg(${wireText('t', SYNCED_TABLES.setLogs.fields)}, ',') as json
  from set_logs t where athlete_id = $1 and seq > $2 and seq <= $3`;

/**
 * Sets are most of a page, and never change. So several connections can read them side by side,
 * and still find just what was there at the page's moment.
 */
export async function findSetsOfPage(
  db: Queryable,
  ownerId: string,
  page: Page,
): Promise<string[]> {
  const slices: Promise<{ json: string | null }[]>[] = [];
  for (let since = page.since; since < page.until; since += SLICE_SPAN) {
    slices.push(db.query(SETS, [ownerId, since, Math.min(page.until, since + SLICE_SPAN)]));
  }
  return (await Promise.all(slices)).flatMap(([slice]) => slice?.json ?? []);
}
