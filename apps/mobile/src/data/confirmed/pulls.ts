import type { Changes } from '@rackside/domain/sync';

import { athleteKey } from '../format';
import type { Reader, Writer } from '../localStore';
import { editOutbox } from '../outbox/outbox';
import { TABLE_NAMES } from '../tableRules';
import { everyTopicOf, topicOf } from '../topics';
import { confirmRow } from './rows';
import { confirmSessions } from './sessions';

/** How far the device has read an athlete's changes. `complete` once it has reached their end. */
export type PullProgress = { cursor?: string; complete: boolean };

const progressKey = (athleteId: string) => athleteKey(athleteId, 'cursor');

export function pullProgress(reader: Reader, athleteId: string): Promise<PullProgress> {
  return reader.get(progressKey(athleteId), { complete: false });
}

export async function advanceCursor(
  writer: Writer,
  athleteId: string,
  { cursor, hasMore }: { cursor: string; hasMore: boolean },
): Promise<void> {
  const before = await pullProgress(writer, athleteId);
  const complete = before.complete || !hasMore;
  if (complete !== before.complete) writer.touch(topicOf(athleteId, 'firstPull'));
  else if (cursor === before.cursor) return;
  writer.put(progressKey(athleteId), { cursor, complete });
}

export async function confirmChanges(
  writer: Writer,
  athleteId: string,
  changes: Changes,
): Promise<void> {
  // By our own list of tables, since a newer server may send more.
  for (const table of TABLE_NAMES) {
    if (changes[table]?.length) writer.touch(topicOf(athleteId, table));
    if (table === 'sessions' || table === 'setLogs') continue;
    for (const row of changes[table] ?? []) await confirmRow(writer, { table, athleteId }, row);
  }
  await confirmSessions(writer, athleteId, changes);
}

/** Removes a former client from a coach's device, with the edits that can no longer be sent. */
export async function purgeAthlete(writer: Writer, athleteId: string): Promise<void> {
  await writer.removeUnder(athleteKey(athleteId));
  await editOutbox(writer, (items) => items.filter((item) => item.athleteId !== athleteId));
  writer.touch(...everyTopicOf(athleteId));
}
