import { setTimeout as sleep } from 'node:timers/promises';

import { Client } from 'pg';

import {
  createScratchDatabase,
  signUp,
  spawnServer,
  type ScratchDatabase,
  type ServerProcess,
} from '../../apps/api/test/support';
import {
  FakeClock,
  inIdOrder,
  overHttp,
  sessionDraft,
  setDraft,
  TestPhone,
} from '../../apps/mobile/test';

let database: ScratchDatabase;
let server: ServerProcess;
let sql: Client;

beforeAll(async () => {
  database = await createScratchDatabase();
  server = await spawnServer({ databaseUrl: database.url });
  sql = new Client(database.url);
  await sql.connect();
});

afterAll(async () => {
  await Promise.all([server.stop(), sql.end()]);
  await database.drop();
});

async function untilAPushWaitsForSets(): Promise<void> {
  const waiting = `select from pg_locks
    where relation = 'set_logs'::regclass and mode = 'RowExclusiveLock' and not granted`;
  while ((await sql.query(waiting)).rowCount === 0) await sleep(20);
}

it('keeps none of a push that the server dies in, and all of it once when it is sent again', async () => {
  const athlete = await signUp(server.url);
  const phone = new TestPhone({
    transport: { ...overHttp(server.url), listen: () => () => {} },
    clock: new FakeClock(Date.now()),
  });
  await phone.setOnline(false);
  await phone.launch();
  await phone.device.adopt(athlete);
  const session = await phone.repositories.sessions.save(sessionDraft(athlete));
  const sets = await phone.repositories.commit(
    Array.from({ length: 30 }, (_, at) => ({
      table: 'setLogs',
      save: setDraft(session, { setNo: at + 1 }),
    })),
  );

  // The lock stops the push inside its transaction, just as it comes to write the sets.
  await sql.query('begin; lock table set_logs in share mode');
  await phone.setOnline(true);
  await untilAPushWaitsForSets();
  await server.stop('SIGKILL');
  await sql.query('commit');
  await expect(phone.account.sync.flush()).rejects.toMatchObject({ status: null });

  server = await spawnServer({ databaseUrl: database.url, port: Number(new URL(server.url).port) });
  expect(await athlete.pull()).toMatchObject({ sessions: [], setLogs: [] });
  expect((await phone.queue()).pending).toHaveLength(31);

  await phone.account.sync.flush();
  await phone.account.sync.refresh();
  expect(inIdOrder((await athlete.pull()).setLogs)).toEqual(inIdOrder(sets));
  expect((await phone.queue()).pending).toEqual([]);
});
