import { randomUUID } from 'node:crypto';

import { Ledger, type StoredRow } from '@rackside/domain/sync';

import type { Context } from '../../context';
import type { Queryable } from '../../db/database';
import { saveRows } from './rows.repository';

export function openLedger({ clock }: Context, rows: readonly StoredRow[]): Ledger {
  return new Ledger(rows, { now: clock().toISOString(), newId: randomUUID });
}

/** Saves what changed in a ledger, and gives those rows, to announce after the commit. */
export async function saveLedger(tx: Queryable, ledger: Ledger): Promise<StoredRow[]> {
  const changes = ledger.changes();
  await saveRows(tx, changes);
  return changes;
}
