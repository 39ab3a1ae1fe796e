import type { Changes } from '@rackside/domain/sync';

import { advanceCursor, confirmChanges, pullProgress, purgeAthlete } from '@/data/confirmed/pulls';
import { confirmedRow } from '@/data/confirmed/rows';
import type { LocalStore, Writer } from '@/data/localStore';
import { editOutbox, readOutbox, topicsUnder, type OutboxItem } from '@/data/outbox/outbox';
import { noteServerTime } from '@/data/serverTime';
import { hasStatus, type ApiClient } from '@/services/api';
import { getSync } from '@/services/api/sync';

import type { Clock } from './clock';

type Pulling = { store: LocalStore; api: ApiClient; clock: Clock };

async function purgeFormerClients(writer: Writer, userId: string, { coachLinks = [] }: Changes) {
  for (const link of coachLinks) {
    const isOver = link.status === 'ended' || link.deletedAt !== null;
    if (!isOver || link.coachId !== userId) continue;
    // A link no longer names an athlete who has deleted their account, but our copy still does.
    const known = await confirmedRow(writer, { table: 'coachLinks', athleteId: userId }, link.id);
    await purgeAthlete(writer, (known ?? link).athleteId);
  }
}

/** Drops the sent items whose rows are now among the confirmed ones. */
async function clearSent(writer: Writer, sent: OutboxItem[]): Promise<void> {
  const ids = new Set(sent.map(({ id }) => id));
  await editOutbox(writer, (items) => items.filter(({ id }) => !ids.has(id)));
  // The server may have amended any row but a set.
  writer.touch(...topicsUnder(sent.filter(({ table }) => table !== 'setLogs')));
}

/** Returns whether there is more to pull. */
async function pullPage({ store, api, clock }: Pulling, athleteId: string): Promise<boolean> {
  const { since, outbox } = await store.read(async (reader) => ({
    since: (await pullProgress(reader, athleteId)).cursor,
    outbox: await readOutbox(reader),
  }));
  // Only what was answered before this request left is sure to be covered by it.
  const sent = outbox.filter((item) => item.state === 'sent' && item.athleteId === athleteId);
  const isOwn = athleteId === store.userId;

  const askedAt = clock.now();
  const page = await getSync(api, { since, athleteId: isOwn ? undefined : athleteId });
  const reading = { serverTime: page.serverTime, askedAt, answeredAt: clock.now() };

  return store.write(async (writer) => {
    // Another tab got further meanwhile, and this page could put older rows over its newer ones.
    if ((await pullProgress(writer, athleteId)).cursor !== since) return true;
    await noteServerTime(writer, reading);
    if (isOwn) await purgeFormerClients(writer, athleteId, page.changes);
    await confirmChanges(writer, athleteId, page.changes);
    if (!page.hasMore) await clearSent(writer, sent);
    await advanceCursor(writer, athleteId, page);
    return page.hasMore;
  });
}

/** Brings the device's copy of an athlete up to date, or purges it if access has ended. */
export async function pullAthlete(
  pulling: Pulling,
  athleteId: string,
): Promise<'pulled' | 'forbidden'> {
  try {
    while (await pullPage(pulling, athleteId));
    return 'pulled';
  } catch (error) {
    if (!hasStatus(error, 403) || athleteId === pulling.store.userId) throw error;
    await pulling.store.write((writer) => purgeAthlete(writer, athleteId));
    return 'forbidden';
  }
}
