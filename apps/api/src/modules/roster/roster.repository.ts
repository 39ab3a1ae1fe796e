import type { Day } from '@rackside/domain/calendar';
import {
  ADHERENCE_PERIODS,
  ATTENTION,
  TRAINING_NOW_HOURS,
  type ClientSigns,
  type ClientSummary,
} from '@rackside/domain/review';
import type { SetLog } from '@rackside/domain/session';

import type { Queryable } from '../../db/database';
import { AWAITS_REVIEW, IS_FINISHED, IS_UNREAD_REPLY, type Reviewer } from '../feed/feed.sql';
import { wireJson } from '../sync/wire.sql';

export type ClientRow = Omit<ClientSummary, 'attention'> & Omit<ClientSigns, 'rpeGaps'>;

const adherenceOver = (days: number): string => `
  '${days}', json_build_object(
    'done', count(*) filter (where date > $4::date - ${days} and status = 'done'),
    'due', count(*) filter (where date > $4::date - ${days} and (status = 'done' or date < $4))
  )`;

const CLIENTS = `
  select u.id, u.display_name as "displayName", link.id as "linkId", u.units,
    latest.started_at as "lastSessionAt", latest.date as "lastSessionDate",
    latest.is_running is true as "trainingNow",
    calendar.adherence, calendar.missed as "missedWorkouts", coalesce(unread.count, 0) as "unreadComments",
    (select count(*) from sessions s where s.athlete_id = u.id and ${AWAITS_REVIEW}) as "unreviewedSessions",
    array_to_json(array(
      select json_build_object('date', s.date, 'recovery', s.recovery, 'soreness', array(
        select json_build_object('muscle', muscle, 'level', level)
        from soreness_entries where session_id = s.id
      ))
      from sessions s
      where s.athlete_id = u.id and ${IS_FINISHED}
        and s.started_at > $2::timestamptz - interval '${ATTENTION.checkInDays} days'
      order by s.started_at desc
    )) as "checkIns",
    (
      select json_build_object('name', coalesce(r.program_name, r.name), 'lastDate', w.last_date)
      from (
        select date, routine_id, assignment_id, max(date) over () as last_date
        from scheduled_workouts
        where athlete_id = u.id and assigned_by = $1 and deleted_at is null
          and date >= $4::date - ${ATTENTION.programEnd.daysAfter}
        order by assignment_id is null, date desc limit 1
      ) w join routines r on r.id = w.routine_id
      where w.assignment_id is not null
    ) as program
  from users u
  join coach_links link on link.coach_id = $1 and link.athlete_id = u.id
  left join lateral (
    select started_at, date,
      ended_at is null and started_at > $2::timestamptz - interval '${TRAINING_NOW_HOURS} hours' as is_running
    from sessions where athlete_id = u.id and deleted_at is null
    order by started_at desc limit 1
  ) latest on true
  left join (
    select athlete_id, count(*) from comments c where ${IS_UNREAD_REPLY} group by athlete_id
  ) unread on unread.athlete_id = u.id
  cross join lateral (
    select json_build_object(${ADHERENCE_PERIODS.map(adherenceOver)}) as adherence,
      count(*) filter (
        where date between $4::date - ${ATTENTION.missed.days} and $4::date - 1
          and status in ('planned', 'skipped')
      ) as missed
    from scheduled_workouts
    where athlete_id = u.id and deleted_at is null
      and date between $4::date - ${Math.max(...ADHERENCE_PERIODS)} and $4
  ) calendar
  where u.id = any($3)
  order by lower(u.display_name), u.id`;

export function findClients(tx: Queryable, reviewer: Reviewer, today: Day): Promise<ClientRow[]> {
  return tx.query(CLIENTS, [reviewer.id, reviewer.now, reviewer.clientIds, today]);
}

export type TargetedSet = { athleteId: string; targetRpe: number; set: SetLog };

const SETS_WITH_TARGET_RPE = `
  select s.athlete_id as "athleteId", targeted.*
  from unnest($1::uuid[]) client (id)
  join sessions s on s.athlete_id = client.id and ${IS_FINISHED}
    and s.started_at > $2::timestamptz - interval '${ATTENTION.rpe.days} days'
  cross join lateral (
    select (planned #>> '{target,rpe}')::float8 as "targetRpe", ${wireJson('setLogs', 'l')} as set
    from jsonb_path_query(s.snapshot::jsonb, '$.items[*].sets[*] ? (@.target.rpe > 0)') planned
    join set_logs l on l.session_id = s.id and l.planned_set_id = (planned ->> 'id')::uuid
    offset 0
  ) targeted`;

/** Every version of each recent set that was planned with an RPE. */
export function findTargetedSets(tx: Queryable, reviewer: Reviewer): Promise<TargetedSet[]> {
  return tx.query(SETS_WITH_TARGET_RPE, [reviewer.clientIds, reviewer.now]);
}
