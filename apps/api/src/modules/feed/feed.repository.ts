import type { Effort } from '@rackside/domain/analytics';
import type { WeighIn } from '@rackside/domain/body';
import type { FeedFilter, FeedQuery } from '@rackside/domain/review';
import type { Session, SetLog } from '@rackside/domain/session';
import type { Rows } from '@rackside/domain/sync';
import { MAX } from 'uuid';

import type { Queryable } from '../../db/database';
import { findRowsWhere } from '../sync/rows.repository';
import { wireJson } from '../sync/wire.sql';
import { AWAITS_REVIEW, IS_FINISHED, IS_UNREAD_REPLY, type Reviewer } from './feed.sql';

/** `weighIns` holds the nearest one on each side of the session's day. */
export type FeedSession = { session: Session; athleteName: string; weighIns: WeighIn[] };

const AFTER_CURSOR = '(s.started_at, s.id) < ($4, $5)';
const NEWEST_FIRST = 'order by started_at desc, id desc limit $6';

const newestOfEachClient = (condition: string): string => `
  select newest.* from unnest($3::uuid[]) client (id), lateral (
    select s.id, s.started_at from sessions s
    where s.athlete_id = client.id and ${condition} and ${AFTER_CURSOR} ${NEWEST_FIRST}
  ) newest`;

const WITH_UNREAD_REPLY = `
  select s.id, s.started_at from comments c join sessions s on s.id = c.session_id
  where ${IS_UNREAD_REPLY} and c.athlete_id = any($3) and ${AFTER_CURSOR}`;

const pageOf = (candidates: string): string => `
  with reviewer as (select $1::uuid, $2::timestamptz)
  select ${wireJson('sessions', 's')} as session, u.display_name as "athleteName",
    array_to_json(array(
      select json_build_object('date', date, 'weightKg', weight_kg) from (
        (select * from body_weights where athlete_id = u.id and deleted_at is null and date <= s.date
         order by date desc limit 1)
        union all
        (select * from body_weights where athlete_id = u.id and deleted_at is null and date > s.date
         order by date limit 1)
      ) nearest
    )) as "weighIns"
  from (select id from (${candidates}) candidates ${NEWEST_FIRST}) page
  join sessions s using (id)
  join users u on u.id = s.athlete_id
  order by s.started_at desc, s.id desc`;

const PAGES: Record<FeedFilter, string> = {
  all: pageOf(newestOfEachClient(IS_FINISHED)),
  open: pageOf(`${newestOfEachClient(AWAITS_REVIEW)} union ${WITH_UNREAD_REPLY}`),
};

export function findFeedSessions(
  tx: Queryable,
  { id, now, clientIds }: Reviewer,
  { filter, cursor = ['infinity', MAX] }: FeedQuery,
  limit: number,
): Promise<FeedSession[]> {
  return tx.query(PAGES[filter], [id, now, clientIds, ...cursor, limit]);
}

export function findFeedback<T extends 'comments' | 'reviews'>(
  tx: Queryable,
  table: T,
  coachId: string,
  sessionIds: string[],
): Promise<Rows[T][]> {
  const isTheirs = 'coach_id = $1 and session_id = any($2) and deleted_at is null';
  return findRowsWhere(tx, table, isTheirs, [coachId, sessionIds]);
}

/** One exercise in one session of the feed. */
type Lifted = Pick<SetLog, 'sessionId' | 'exerciseId'>;

/**
 * What was lifted before. Sets that stand as they were logged are boiled down to the extremes at
 * each rep count. Corrected ones come whole, for the domain to say which of them count.
 */
export type EarlierLifts = Lifted & { extremes: Effort[]; amended: SetLog[] };

const EARLIER_LIFTS = `
  select lifted.session_id as "sessionId", lifted.exercise_id as "exerciseId", history.*
  from unnest($1::uuid[], $2::uuid[]) lifted (session_id, exercise_id)
  join sessions s on s.id = lifted.session_id
  cross join lateral (
    with earlier as (
      select l.id, l.reps, l.load, l.duration_sec, l.kind, l.replaces_id
      from set_logs l join sessions past on past.id = l.session_id
      where l.exercise_id = lifted.exercise_id and l.athlete_id = s.athlete_id
        and past.athlete_id = s.athlete_id and past.started_at < s.started_at and past.deleted_at is null
    ),
    amended as (select unnest(array[id, replaces_id]) as id from earlier where replaces_id is not null)
    select
      array_to_json(array(
        select json_build_object(
          'reps', reps, 'load', unnest(array[min(load), max(load)]), 'durationSec', max(duration_sec)
        )
        from earlier where kind <> 'warmup' and id not in (select id from amended) group by reps
      )) as extremes,
      array_to_json(array(
        select ${wireJson('setLogs', 'l')} from set_logs l where l.id = any(array(select id from amended))
      )) as amended
  ) history`;

export function findEarlierLifts(tx: Queryable, sets: readonly Lifted[]): Promise<EarlierLifts[]> {
  const lifted = [...new Map(sets.map((set) => [set.sessionId + set.exerciseId, set])).values()];
  return tx.query(EARLIER_LIFTS, [
    lifted.map(({ sessionId }) => sessionId),
    lifted.map(({ exerciseId }) => exerciseId),
  ]);
}
