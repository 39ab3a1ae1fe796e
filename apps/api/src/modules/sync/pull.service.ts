import type { PullQuery } from '@rackside/domain/sync';

import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { HttpError } from '../../errors';
import { findActor } from '../access/access.repository';
import { requireAccess } from '../access/access.service';
import type { Caller } from '../auth/auth.types';
import { findPage, findSetsOfPage, type Page, type PageQuery } from './pull.repository';
import { TABLE_NAMES } from './syncedTables';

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

function toJson({ until, hasMore, ...rows }: Page, serverTime: Date): string {
  const changes = TABLE_NAMES.map((table) => `"${table}":[${rows[table] ?? ''}]`);
  const rest = JSON.stringify({ cursor: `${until}`, hasMore, serverTime });
  return `{"changes":{${changes}},${rest.slice(1)}`;
}

/** The JSON of a `PullResponse`. */
export async function pull(
  { database, clock }: Context,
  caller: Caller,
  query: PullQuery,
): Promise<string> {
  if (!CURSOR.test(query.since ?? '')) throw new HttpError(400, 'That sync cursor is not valid');
  const since = Number(query.since ?? 0);
  const ownerId = query.athleteId ?? caller.id;

  const page = await readPage(database, caller, { ownerId, viewerId: caller.id, since });
  if (!page) return toJson({ since, until: since, hasMore: false }, clock());
  return toJson({ ...page, setLogs: await findSetsOfPage(database, ownerId, page) }, clock());
}
