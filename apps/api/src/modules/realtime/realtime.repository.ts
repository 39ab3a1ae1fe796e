import type { RealtimeEvent } from '@rackside/domain/sync';

import type { Queryable } from '../../db/database';

export const CHANNELS = { wake: 'wake', tokenRevoked: 'token_revoked' } as const;

export type Change = Extract<RealtimeEvent, { type: 'changed' }>;
/** What goes over the `wake` channel: an event for one user's sockets, on whichever server. */
export type Wake = { userId: string; event: Change };

/** Wakes each athlete, with any notice, and each coach who is linked to them now, without it. */
export async function sendWakes(db: Queryable, changes: readonly Change[]): Promise<void> {
  await db.query(
    `with changed as (
       select (event ->> 'athleteId')::uuid as athlete_id, event from jsonb_array_elements($1) event
     )
     select count(pg_notify('${CHANNELS.wake}', row_to_json(wake)::text)) from (
       select athlete_id as "userId", event from changed
       union all
       select coach_id, event - 'notice' from changed, unnest(array(
         select coach_id from coach_links where athlete_id = changed.athlete_id and status = 'active'
       )) coach_id
     ) wake`,
    [JSON.stringify(changes)],
  );
}
