import { factsOf, type RowRef } from '@rackside/domain/sync';

import type { OutboxItem } from './outbox';

/** An item that the server turned down, with those that cannot be sent without it. */
export type Rejection = { item: OutboxItem; dependents: OutboxItem[] };

/** The items that the server does not have yet, by what they are waiting for. */
export type Queue = { pending: OutboxItem[]; failed: OutboxItem[]; rejections: Rejection[] };

const nameOf = ({ table, id }: RowRef): string => `${table}/${id}`;

/**
 * Dependence is worked out afresh each time, so that whatever waits on a rejected row is free to
 * go as soon as that row is retried or written again.
 */
export function queueOf(items: readonly OutboxItem[]): Queue {
  const queue: Queue = { pending: [], failed: [], rejections: [] };
  /** The rows that the server lacks, each with the rejection that is the cause. */
  const missing = new Map<string, Rejection>();

  for (const item of items) {
    const row = nameOf({ table: item.table, id: item.payload.id });
    const needs =
      item.op === 'delete' ? [row] : factsOf(item.table, item.payload).parents.map(nameOf);
    let cause = needs.map((name) => missing.get(name)).find(Boolean);

    if (item.state === 'sent') cause = undefined;
    else if (cause) cause.dependents.push(item);
    else if (item.state !== 'rejected') queue[item.state].push(item);
    else {
      cause = { item, dependents: [] };
      queue.rejections.push(cause);
    }

    if (!cause) missing.delete(row);
    else if (item.isNew) missing.set(row, cause);
  }
  return queue;
}
