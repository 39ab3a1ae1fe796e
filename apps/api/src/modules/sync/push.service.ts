import {
  applyPush,
  isEdit,
  parseItem,
  rejected,
  type ParsedItem,
  type PushResult,
  type UncheckedItem,
  type Upsert,
} from '@rackside/domain/sync';

import type { Context } from '../../context';
import { isRefusal } from '../../db/database';
import { lockActor } from '../access/access.service';
import type { Caller } from '../auth/auth.types';
import { refreshLinkNames } from '../links/links.service';
import { tryAppendSets } from './append.repository';
import { openLedger, saveLedger } from './ledger';
import { findClampedStamps, findRowsConcerned, saveClampedStamps } from './push.repository';

function isNewSet(item: ParsedItem): item is Upsert<'setLogs'> {
  return isEdit(item) && 'replacesId' in item.payload && item.payload.replacesId === null;
}

/** Most batches are new sets, which one statement saves. `false` if they need a closer look. */
async function appendSets(
  { database, announce }: Context,
  ownerId: string,
  sets: Upsert<'setLogs'>[],
): Promise<boolean> {
  const rows = sets.map(({ id, table, payload }) => ({
    table,
    ownerId,
    writeId: id,
    row: payload,
  }));
  const areSaved = await tryAppendSets(database, rows);
  announce(rows);
  return areSaved;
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
  if (items.every(isNewSet) && (await appendSets(context, caller.id, items))) {
    return items.map(({ id }) => ({ id, status: 'applied' }));
  }
  return applyOrSplit(context, caller, items);
}
