import type { Changes } from '@rackside/domain/sync';

import { confirmChanges } from '@/data/confirmed/pulls';
import { athleteKey } from '@/data/format';
import { createLocalStore } from '@/data/localStore';
import { readOutbox } from '@/data/outbox/outbox';
import { TABLE_NAMES } from '@/data/tableRules';
import { soleKeyValue } from '@/services/keyValue/soleKeyValue';

import { everythingAbout, FakeDisk, inIdOrder, type TestPhone } from '../../apps/mobile/test';
import type { Actor, World } from './world';

/** The server's own rows, with what a store derives when it is given them all at once. */
async function expectedFrom(changes: Required<Changes>, athleteId: string) {
  const tables = Object.fromEntries(
    TABLE_NAMES.map((table) => [table, inIdOrder<{ id: string }>(changes[table])]),
  );
  const store = createLocalStore(
    soleKeyValue(new FakeDisk().accessFor({ isAlive: true })),
    athleteId,
  );
  await store.write((writer) => confirmChanges(writer, athleteId, tables));
  return { ...(await store.read((reader) => everythingAbout(reader, athleteId))), tables };
}

async function expectAgreement({ phone, user }: Actor, athleteId: string): Promise<void> {
  const shown = await phone.read((reader) => everythingAbout(reader, athleteId));
  expect(shown).toEqual(await expectedFrom(await user.pull({ athleteId }), athleteId));
}

/** Discards what the server turned down, as its user would, and returns the tables concerned. */
async function discardRejections(phone: TestPhone): Promise<string[]> {
  const [rejection] = (await phone.queue()).rejections;
  if (!rejection) return [];
  await phone.account.sync.discard(rejection.item.id);
  return [rejection.item.table, ...(await discardRejections(phone))];
}

export async function expectNothingLost(world: World): Promise<void> {
  const { athlete, coach } = world.setting;
  const [onServer, ofCoach] = [await athlete.pull(), await coach.pull()];
  expect(world.violations).toEqual([]);

  expect(inIdOrder(onServer.setLogs)).toEqual(inIdOrder(world.saved.sets));
  const rows = [...onServer.routines, ...onServer.scheduledWorkouts, ...onServer.sessions];
  expect(rows.map(({ id }) => id)).toEqual(expect.arrayContaining([...world.saved.rowIds]));
  for (const [id, count] of world.tallies) {
    const tally = [...onServer.routines, ...ofCoach.routines].find((routine) => routine.id === id);
    expect(`tally ${tally?.name}`).toBe(`tally ${count}`);
  }

  for (const actor of world.actors) {
    const refused = await discardRejections(actor.phone);
    // All that an athlete can rightly be refused is a comment to a former coach.
    if (actor.user === athlete) expect(refused.filter((table) => table !== 'comments')).toEqual([]);
    expect(await actor.phone.read(readOutbox)).toEqual([]);

    await expectAgreement(actor, actor.user.id);
    if (actor.user === athlete) continue;
    if (world.linkId) await expectAgreement(actor, athlete.id);
    else expect(actor.phone.disk.dump()).not.toContain(athleteKey(athlete.id));
  }
}
