import { setTimeout as sleep } from 'node:timers/promises';

import type { Notice } from '@rackside/domain/coaching';
import type { StoredRow } from '@rackside/domain/sync';
import type { FastifyBaseLogger } from 'fastify';

import type { Queryable } from '../../db/database';
import { sendWakes, type Change } from './realtime.repository';

/** Call it after the commit, with the saved rows or just their owners, to wake those who pull them. */
export type Announce = (saved: readonly (Partial<StoredRow> & { ownerId: string })[]) => void;

const GATHER_MS = 10;

/**
 * A transaction that notifies holds a lock on the whole database while its commit is flushed, so
 * wakes are sent afterwards, many in one statement.
 */
export function createAnnouncer(
  db: Queryable,
  log: FastifyBaseLogger,
): { announce: Announce; drained: () => Promise<void> } {
  const waiting = new Map<string, Notice[]>();
  let sending: Promise<void> | null = null;

  function takeChanges(): Change[] {
    const changes = [...waiting].flatMap(([athleteId, notices]) => {
      const change: Change = { type: 'changed', athleteId };
      return notices.length > 0 ? notices.map((notice) => ({ ...change, notice })) : [change];
    });
    waiting.clear();
    return changes;
  }

  async function sendAll(): Promise<void> {
    while (waiting.size > 0) {
      await sendWakes(db, takeChanges()).catch((error) => log.error(error));
      await sleep(GATHER_MS);
    }
    sending = null;
  }

  return {
    announce(saved) {
      for (const { ownerId, table, row } of saved) {
        const notices = waiting.get(ownerId) ?? [];
        if (table === 'notices' && (row as Notice).deletedAt === null) notices.push(row as Notice);
        waiting.set(ownerId, notices);
      }
      if (waiting.size > 0) sending ??= sendAll();
    },
    drained: async () => void (await sending),
  };
}
