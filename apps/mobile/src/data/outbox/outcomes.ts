import type { PushResult } from '@rackside/domain/sync';

import { pullProgress } from '../confirmed/pulls';
import type { Writer } from '../localStore';
import { identityOf } from '../tableRules';
import { editOutbox, readOutbox, topicsUnder, type OutboxItem } from './outbox';
import { queueOf } from './queue';

const MAX_ATTEMPTS = 10;

const rowOf = ({ athleteId, table, payload }: OutboxItem): string =>
  `${athleteId}/${table}/${identityOf(table, payload)}`;

function answered(item: OutboxItem, { status, message, current }: PushResult): OutboxItem {
  return status === 'applied' || status === 'stale'
    ? { ...item, state: 'sent', payload: current ?? item.payload }
    : { ...item, state: 'rejected', message: message ?? null };
}

async function dropItems(writer: Writer, dropped: OutboxItem[]): Promise<void> {
  const ids = new Set(dropped.map(({ id }) => id));
  await editOutbox(writer, (items) => items.filter(({ id }) => !ids.has(id)));
  writer.touch(...topicsUnder(dropped));
}

/** Earlier writes of a row whose later, whole version the server has now taken. */
function overtaken(items: OutboxItem[]): OutboxItem[] {
  const lastSent = new Map<string, number>();
  items.forEach((item, at) => item.state === 'sent' && lastSent.set(rowOf(item), at));
  return items.filter((item, at) => item.state !== 'sent' && at < (lastSent.get(rowOf(item)) ?? 0));
}

/** Sent items of clients whose data this device does not keep, which no pull would ever clear. */
async function unawaited(writer: Writer, userId: string): Promise<OutboxItem[]> {
  const items: OutboxItem[] = [];
  for (const item of await readOutbox(writer)) {
    if (item.state !== 'sent' || item.athleteId === userId) continue;
    if (!(await pullProgress(writer, item.athleteId)).cursor) items.push(item);
  }
  return items;
}

export async function recordResults(
  writer: Writer,
  userId: string,
  results: PushResult[],
): Promise<void> {
  const byId = new Map(results.map((result) => [result.id, result]));
  await editOutbox(writer, (items) =>
    items.map((item) => {
      const result = byId.get(item.id);
      if (result?.current) writer.touch(...topicsUnder([item]));
      return result ? answered(item, result) : item;
    }),
  );

  // What was turned down only for want of another row is not at fault, and waits for that row.
  const { rejections } = queueOf(await readOutbox(writer));
  const waiting = new Set(rejections.flatMap(({ dependents }) => dependents));
  await queueAgain(writer, (item) => waiting.has(item));

  await dropItems(writer, overtaken(await readOutbox(writer)));
  await dropItems(writer, await unawaited(writer, userId));
}

/** Counts an attempt that got no results against each item that it carried. */
export function recordAttempt(writer: Writer, batch: OutboxItem[], message: string): Promise<void> {
  const ids = new Set(batch.map(({ id }) => id));
  return editOutbox(writer, (items) =>
    items.map((item) => {
      if (!ids.has(item.id) || item.state !== 'pending') return item;
      const attempts = item.attempts + 1;
      return { ...item, attempts, message, state: attempts < MAX_ATTEMPTS ? 'pending' : 'failed' };
    }),
  );
}

/** Gives the chosen failed or rejected items a fresh start, in their old places in the queue. */
export function queueAgain(writer: Writer, isChosen: (item: OutboxItem) => boolean): Promise<void> {
  return editOutbox(writer, (items) =>
    items.map((item) =>
      (item.state === 'failed' || item.state === 'rejected') && isChosen(item)
        ? { ...item, state: 'pending', attempts: 0, message: null }
        : item,
    ),
  );
}

/** Gives up a failed or rejected item and what depends on it. The server's rows show again. */
export async function discardItem(writer: Writer, itemId: string): Promise<void> {
  // A failed item has dependents only once it counts as rejected.
  await editOutbox(writer, (items) =>
    items.map((item) =>
      item.id === itemId && item.state === 'failed' ? { ...item, state: 'rejected' } : item,
    ),
  );
  const { rejections } = queueOf(await readOutbox(writer));
  const rejection = rejections.find(({ item }) => item.id === itemId);
  if (rejection) await dropItems(writer, [rejection.item, ...rejection.dependents]);
}
