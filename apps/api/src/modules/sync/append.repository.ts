import type { StoredRow } from '@rackside/domain/sync';

import { batched } from '../../db/batched';
import { isLostRace, isRefusal } from '../../db/database';
import { runSave } from './rows.repository';
import { saveSql } from './rows.sql';

// That the session is the owner's too is held by a foreign key.
const APPEND_SETS = saveSql('setLogs', {
  owners: `array(
    select owner_id from sync_counters where owner_id = any($2::uuid[]) for no key update skip locked
  )`,
  where: `(select owner_id is null or owner_id = sent.owner from exercises where id = sent."exerciseId")`,
});

/**
 * Saves one user's new sets in the same statement as those that other requests bring at that
 * moment, and waits for no one's lock. `false` if any was left out, whatever the reason.
 */
export const tryAppendSets = batched(async (db, requests: readonly StoredRow<'setLogs'>[][]) => {
  try {
    const unsaved = await runSave(db, APPEND_SETS, requests.flat());
    return requests.map((sets) => !sets.some(({ ownerId }) => unsaved.includes(ownerId)));
  } catch (error) {
    if (isRefusal(error) || isLostRace(error)) return requests.map(() => false);
    throw error;
  }
});
