import type { TableName } from '@rackside/domain/sync';

import type { Queryable } from '../../db/database';
import { sqlName, wireFields } from './rows.sql';
import { SYNCED_TABLES, TABLE_NAMES } from './syncedTables';

/** A page is a stretch of the owner's counter, so it holds at most this many changes. */
export const PAGE_SPAN = 5000;

/** `changes` is JSON, built by PostgreSQL and sent on without being parsed. */
export type Page = { changes: string; cursor: number; hasMore: boolean };
export type PageQuery = { ownerId: string; viewerId: string; since: number };

export const NO_CHANGES = JSON.stringify(Object.fromEntries(TABLE_NAMES.map((name) => [name, []])));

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

function changesSql(table: TableName, isCoach: boolean): string {
  const { fields, hiddenFromCoach } = SYNCED_TABLES[table];
  const select = `select ${wireFields('t', fields, isCoach ? hiddenFromCoach : [])}`;
  const parts = conditionsFor(table, isCoach).map(
    (condition) => `${select} from ${sqlName(table)} t where ${condition}`,
  );
  return `array(select wire from (${parts.join(' union all ')}) wire) as "${table}"`;
}

// A cursor beyond the counter is from before a restore of the database, so the pull starts over.
const pageSql = (isCoach: boolean): string => `
  with page as materialized (
    select owner_id, $2::uuid as viewer_id, since, least(seq, since + ${PAGE_SPAN}) as until,
      seq > since + ${PAGE_SPAN} as has_more
    from sync_counters, lateral (select case when $3 <= seq then $3 else 0 end as since) start
    where owner_id = $1
  )
  select until as cursor, has_more as "hasMore", row_to_json(changes)::text as changes
  from page, lateral (select ${TABLE_NAMES.map((table) => changesSql(table, isCoach))}) changes`;

const OWN_PAGE = pageSql(false);
const CLIENT_PAGE = pageSql(true);

export async function findPage(db: Queryable, query: PageQuery): Promise<Page | undefined> {
  const { ownerId, viewerId, since } = query;
  const text = ownerId === viewerId ? OWN_PAGE : CLIENT_PAGE;
  return (await db.query<Page>(text, [ownerId, viewerId, since]))[0];
}
