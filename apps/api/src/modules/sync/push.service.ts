import { templateById } from '@rackside/domain/library';
import {
  applyPush,
  isEdit,
  parseItem,
  rejected,
  type ParsedItem,
  type PushResult,
  type StoredRow,
  type UncheckedItem,
  type Upsert,
} from '@rackside/domain/sync';

import type { Context } from '../../context';
import { isRefusal, LostRace } from '../../db/database';
import { lockActor } from '../access/access.service';
import type { Caller } from '../auth/auth.types';
import { refreshLinkNames } from '../links/links.service';
import { openLedger, saveLedger } from './ledger';
import { findClampedStamps, findRowsConcerned, saveClampedStamps } from './push.repository';
import { saveRows } from './rows.repository';

/** A set whose only parent with an owner is its session, which a foreign key ties to its athlete. */
function isPlainSet(item: ParsedItem): item is Upsert<'setLogs'> {
  if (!isEdit(item) || item.table !== 'setLogs') return false;
  const { exerciseId, replacesId } = (item as Upsert<'setLogs'>).payload;
  return replacesId === null && templateById(exerciseId) !== undefined;
}

/** Most batches are new sets, which one statement saves. `false` if they need a closer look. */
async function appendSets(
  { database, announce }: Context,
  ownerId: string,
  sets: Upsert<'setLogs'>[],
): Promise<boolean> {
  const rows = sets.map(({ table, payload }): StoredRow => {
    return { table, ownerId, writeId: '', row: payload };
  });
  try {
    await saveRows(database, rows);
    return true;
  } catch (error) {
    if (error instanceof LostRace || isRefusal(error)) return false;
    throw error;
  } finally {
    announce(rows);
  }
}

async function applyBatch(
  context: Context,
  caller: Caller,
  items: ParsedItem[],
): Promise<PushResult[]> {
  const edits = items.filter(isEdit);
  const { results, changes } = await context.database.transaction(async (tx) => {
    const actor = await lockActor(tx, caller);
    const clampedStamps = await findClampedStamps(tx, actor.id, edits);
    const ledger = openLedger(context, await findRowsConcerned(tx, actor, edits));
    const answers = applyPush(ledger, actor, items, clampedStamps);
    await saveClampedStamps(tx, actor.id, clampedStamps, ledger.now);
    return { results: answers, changes: await saveLedger(tx, ledger) };
  });
  context.announce(changes);
  if (edits.some(({ table }) => table === 'users')) await refreshLinkNames(context, caller.id);
  return results;
}

/** Halves a batch that the database refuses, until the item at fault stands alone. */
async function applyOrSplit(
  context: Context,
  caller: Caller,
  items: ParsedItem[],
): Promise<PushResult[]> {
  try {
    return await applyBatch(context, caller, items);
  } catch (error) {
    if (!isRefusal(error)) throw error;
    if (items.length <= 1) return items.map(({ id }) => rejected(id, 'This could not be saved'));
    const half = Math.ceil(items.length / 2);
    return [
      ...(await applyOrSplit(context, caller, items.slice(0, half))),
      ...(await applyOrSplit(context, caller, items.slice(half))),
    ];
  }
}

export async function push(
  context: Context,
  caller: Caller,
  sent: readonly UncheckedItem[],
): Promise<PushResult[]> {
  const items = sent.map(parseItem);
  if (items.every(isPlainSet) && (await appendSets(context, caller.id, items))) {
    return items.map(({ id }) => ({ id, status: 'applied' }));
  }
  return applyOrSplit(context, caller, items);
}
