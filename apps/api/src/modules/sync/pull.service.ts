import type { PullQuery } from '@rackside/domain/sync';

import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { HttpError } from '../../errors';
import { findActor } from '../access/access.repository';
import { requireAccess } from '../access/access.service';
import type { Caller } from '../auth/auth.types';
import { findPage, NO_CHANGES, type Page, type PageQuery } from './pull.repository';

const CURSOR = /^\d{0,15}$/;

async function readPage(
  database: Database,
  caller: Caller,
  query: PageQuery,
): Promise<Page | undefined> {
  if (query.ownerId === caller.id) {
    return query.since === caller.seq ? undefined : findPage(database, query);
  }
  return database.snapshot(async (tx) => {
    requireAccess(await findActor(tx, caller), [query.ownerId]);
    return findPage(tx, query);
  });
}

/** The JSON of a `PullResponse`. */
export async function pull(context: Context, caller: Caller, query: PullQuery): Promise<string> {
  if (!CURSOR.test(query.since ?? '')) throw new HttpError(400, 'That sync cursor is not valid');
  const since = Number(query.since ?? 0);
  const ownerId = query.athleteId ?? caller.id;

  const page = await readPage(context.database, caller, { ownerId, viewerId: caller.id, since });
  const { changes, cursor, hasMore } = page ?? {
    changes: NO_CHANGES,
    cursor: since,
    hasMore: false,
  };
  const serverTime = context.clock().toISOString();
  return `{"changes":${changes},"cursor":"${cursor}","hasMore":${hasMore},"serverTime":"${serverTime}"}`;
}
