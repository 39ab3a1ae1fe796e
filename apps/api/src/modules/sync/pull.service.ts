import { Readable } from 'node:stream';

import type { PullQuery } from '@rackside/domain/sync';

import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { HttpError } from '../../errors';
import { findActor } from '../access/access.repository';
import { requireAccess } from '../access/access.service';
import type { Caller } from '../auth/auth.types';
import {
  ALL_BUT_SETS,
  findPage,
  findSetsOfPage,
  type Page,
  type PageQuery,
} from './pull.repository';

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

/** The pieces of a `PullResponse`. Joining those of a full page would copy megabytes for nothing. */
function jsonPieces(page: Page, setSlices: string[], serverTime: Date): string[] {
  const status = JSON.stringify({ cursor: `${page.until}`, hasMore: page.hasMore, serverTime });
  const tables = ALL_BUT_SETS.map((table) => `"${table}":[${page[table] ?? ''}]`);
  return [
    `${status.slice(0, -1)},"changes":{${tables},"setLogs":[`,
    ...setSlices.flatMap((slice, index) => (index === 0 ? slice : [',', slice])),
    ']}}',
  ];
}

export async function pull(
  { database, clock }: Context,
  caller: Caller,
  query: PullQuery,
): Promise<string | Readable> {
  if (!CURSOR.test(query.since ?? '')) throw new HttpError(400, 'That sync cursor is not valid');
  const since = Number(query.since ?? 0);
  const ownerId = query.athleteId ?? caller.id;

  const page = await readPage(database, caller, { ownerId, viewerId: caller.id, since });
  const setSlices = page ? await findSetsOfPage(database, ownerId, page) : [];
  const pieces = jsonPieces(page ?? { since, until: since, hasMore: false }, setSlices, clock());
  return setSlices.length > 1 ? Readable.from(pieces) : pieces.join('');
}
