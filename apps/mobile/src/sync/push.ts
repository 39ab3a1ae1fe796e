import type { PushItem, PushResult } from '@rackside/domain/sync';
import { LIMITS } from '@rackside/domain/validation';

import type { LocalStore } from '@/data/localStore';
import { readOutbox, type OutboxItem } from '@/data/outbox/outbox';
import { recordAttempt, recordResults } from '@/data/outbox/outcomes';
import { queueOf } from '@/data/outbox/queue';
import { ApiError, hasStatus, type ApiClient } from '@/services/api';
import { postSync } from '@/services/api/sync';

/** Small enough to get through a gym's weak signal before the request times out. */
const BATCH_CHARACTERS = 250_000;

const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = 300_000;

export function retryDelay(failures: number): number {
  return Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS);
}

function onTheWire({ id, table, op, payload, createdAt }: OutboxItem): PushItem {
  const deletion = { id: payload.id, updatedAt: createdAt };
  return { id, table, op, payload: op === 'delete' ? deletion : payload };
}

function nextBatch(items: OutboxItem[]): OutboxItem[] {
  const { pending, failed } = queueOf(items);
  // Nothing overtakes a failed item, so a set never arrives ahead of its session.
  if (failed.length > 0) return [];
  const batch: OutboxItem[] = [];
  let size = 0;
  for (const item of pending.slice(0, LIMITS.pushItems)) {
    size += JSON.stringify(item.payload).length;
    if (size > BATCH_CHARACTERS && batch.length > 0) break;
    batch.push(item);
  }
  return batch;
}

/** A request that is refused as a whole is halved, until the item at fault stands alone. */
async function send(api: ApiClient, batch: OutboxItem[]): Promise<PushResult[]> {
  try {
    return (await postSync(api, batch.map(onTheWire))).results;
  } catch (error) {
    if (!hasStatus(error, 400, 413)) throw error;
    if (batch.length > 1) return send(api, batch.slice(0, Math.ceil(batch.length / 2)));
    return batch.map(({ id }) => ({ id, status: 'rejected', message: error.message }));
  }
}

type Pushing = { store: LocalStore; api: ApiClient; isOnline(): boolean };

/**
 * Sends the oldest pending items and stores the answer. Returns the athletes who are now due a
 * pull, or `null` if there was nothing to send.
 */
export async function pushBatch({ store, api, isOnline }: Pushing): Promise<string[] | null> {
  const batch = nextBatch(await store.read(readOutbox));
  if (batch.length === 0) return null;
  try {
    const results = await send(api, batch);
    await store.write((writer) => recordResults(writer, store.userId, results));
    const sent = (await store.read(readOutbox)).filter((item) => item.state === 'sent');
    return sent.map((item) => item.athleteId);
  } catch (error) {
    if (error instanceof ApiError && isOnline()) {
      await store.write((writer) => recordAttempt(writer, batch, error.message));
    }
    throw error;
  }
}
