import { randomUUID } from 'node:crypto';

import { Ledger, type StoredRow } from '@rackside/domain/sync';

import type { Context } from '../../context';

export function openLedger({ clock }: Context, rows: readonly StoredRow[]): Ledger {
  return new Ledger(rows, { now: clock().toISOString(), newId: randomUUID });
}
