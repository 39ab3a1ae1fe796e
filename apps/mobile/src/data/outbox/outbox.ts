import type { PushItem, Rows, TableName } from '@rackside/domain/sync';

import { UNSENT } from '../format';
import type { Reader, Writer } from '../localStore';
import { identityOf, type AnyRow } from '../tableRules';
import { OUTBOX_TOPIC, topicOf, type Topic } from '../topics';

export type OutboxItem = Omit<PushItem, 'payload'> & {
  /** Whose data it changes. */
  athleteId: string;
  /** The whole row as this write leaves it, so a tombstone for a delete. */
  payload: AnyRow;
  /** Whether the row began with this write. */
  isNew: boolean;
  /** A `sent` item has been answered, and stands in for its row until a pull brings that. */
  state: 'pending' | 'failed' | 'rejected' | 'sent';
  attempts: number;
  /** Why it failed or was rejected. */
  message: string | null;
  createdAt: string;
};

const OUTBOX = `${UNSENT}outbox`;

/** Oldest first. */
export function readOutbox(reader: Reader): Promise<OutboxItem[]> {
  return reader.get(OUTBOX, []);
}

/** Stores the edited list, unless it holds the very same items. */
export async function editOutbox(
  writer: Writer,
  edit: (items: OutboxItem[]) => OutboxItem[],
): Promise<void> {
  const items = await readOutbox(writer);
  const edited = edit(items);
  if (edited.length === items.length && edited.every((item, at) => item === items[at])) return;
  writer.put(OUTBOX, edited);
  writer.touch(OUTBOX_TOPIC);
}

/** The latest version of each row in the outbox, by identity. These lie over the confirmed rows. */
export async function outboxRows<T extends TableName>(
  reader: Reader,
  { table, athleteId }: { table: T; athleteId: string },
): Promise<Map<string, Rows[T]>> {
  const items = await readOutbox(reader);
  return new Map(
    items
      .filter((item) => item.table === table && item.athleteId === athleteId)
      .map(({ payload }) => [identityOf(table, payload), payload as Rows[T]]),
  );
}

/** What may look different once these items no longer lie over the confirmed rows. */
export function topicsUnder(items: OutboxItem[]): Topic[] {
  return items.flatMap(({ athleteId, table }) => [
    topicOf(athleteId, table),
    ...(table === 'sessions' || table === 'setLogs' ? [topicOf(athleteId, 'history')] : []),
  ]);
}
