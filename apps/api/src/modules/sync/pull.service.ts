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
  findCounter,
  findSetSlices,
  findTables,
  PAGE_SPAN,
  type Span,
  type Tables,
} from './pull.repository';

type Page = { span: Span; tables: Tables; setSlices: string[] };

const CURSOR = /^\d{0,15}$/;

/** A cursor beyond the counter is from before a restore of the database, so the pull starts over. */
function spanAfter(ownerId: string, cursor: number, counter: number): Span {
  const since = cursor <= counter ? cursor : 0;
  return { ownerId, since, until: Math.min(counter, since + PAGE_SPAN) };
}

async function ownPage(database: Database, caller: Caller, cursor: number): Promise<Page> {
  const span = spanAfter(caller.id, cursor, caller.seq);
  if (span.since === span.until) return { span, tables: { hasMore: false }, setSlices: [] };
  const [tables, setSlices] = await Promise.all([
    findTables(database, span, caller.id),
    findSetSlices(database, span),
  ]);
  return { span, tables, setSlices };
}

async function clientPage(
  database: Database,
  caller: Caller,
  clientId: string,
  cursor: number,
): Promise<Page> {
  const page = await database.snapshot(async (tx) => {
    requireAccess(await findActor(tx, caller), [clientId]);
    const span = spanAfter(clientId, cursor, await findCounter(tx, clientId));
    return { span, tables: await findTables(tx, span, caller.id) };
  });
  // The span was fixed together with the link check, so it holds no set from after the link's end.
  return { ...page, setSlices: await findSetSlices(database, page.span) };
}

/** The JSON of a `PullResponse`. A large one stays in pieces, since joining them copies megabytes. */
function toJson({ span, tables, setSlices }: Page, serverTime: Date): string | Readable {
  const status = JSON.stringify({ cursor: `${span.until}`, hasMore: tables.hasMore, serverTime });
  const changes = ALL_BUT_SETS.map((table) => `"${table}":[${tables[table] ?? ''}]`);
  const pieces = [
    `${status.slice(0, -1)},"changes":{${changes},"setLogs":[`,
    ...setSlices.flatMap((slice, index) => (index === 0 ? slice : [',', slice])),
    ']}}',
  ];
  return setSlices.length > 1 ? Readable.from(pieces) : pieces.join('');
}

export async function pull(
  { database, clock }: Context,
  caller: Caller,
  { since = '', athleteId = caller.id }: PullQuery,
): Promise<string | Readable> {
  if (!CURSOR.test(since)) throw new HttpError(400, 'That sync cursor is not valid');
  const page =
    athleteId === caller.id
      ? await ownPage(database, caller, Number(since))
      : await clientPage(database, caller, athleteId, Number(since));
  return toJson(page, clock());
}
