import { REVIEW_WINDOW_DAYS } from '@rackside/domain/review';
import type { Actor } from '@rackside/domain/sync';

/** In the conditions below, `$1` is this coach's id, `$2` is now, `s` a session and `c` a comment. */
export type Reviewer = Pick<Actor, 'id' | 'clientIds'> & { now: Date };

export const IS_FINISHED = 's.ended_at is not null and s.deleted_at is null';

export const AWAITS_REVIEW = `
  ${IS_FINISHED} and s.started_at > $2::timestamptz - interval '${REVIEW_WINDOW_DAYS} days'
  and not exists (
    select from reviews where session_id = s.id and coach_id = $1 and deleted_at is null
  )`;

export const IS_UNREAD_REPLY = `
  c.coach_id = $1 and not c.read and c.author_id = c.athlete_id and c.deleted_at is null
  and exists (select from sessions s where s.id = c.session_id and ${IS_FINISHED})`;
