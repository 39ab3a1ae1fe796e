import type { PullResponse } from '@rackside/domain/sync';

import { PAGE_SPAN } from '../src/modules/sync/pull.repository';
import {
  aRoutine,
  aSession,
  aSet,
  edit,
  minutesFromNow,
  signUp,
  startServer,
  upsert,
  type TestServer,
  type TestUser,
} from './support';

let server: TestServer;
let user: TestUser;

beforeAll(async () => (server = await startServer()));
beforeEach(async () => (user = await signUp(server.url)));
afterAll(() => server.stop());

test('a pull gives only what is new, however old its stamp', async () => {
  const { cursor } = await user.pull();
  expect(await user.pull({ since: cursor })).toMatchObject({ users: [], cursor });

  const routine = aRoutine(user, { updatedAt: minutesFromNow(-10_000) });
  await user.save([upsert('routines', routine)]);
  expect(await user.pull({ since: cursor })).toMatchObject({ users: [], routines: [routine] });
});

test('a device that pulls while others push misses nothing', async () => {
  const session = aSession(user);
  await user.save([upsert('sessions', session)]);
  const sets = Array.from({ length: 300 }, () => aSet(session));

  let isPushing = true;
  const pushes = Promise.all(sets.map((set) => user.save([upsert('setLogs', set)])));
  const pushed = pushes.finally(() => (isPushing = false));

  const seen: string[] = [];
  for (let since = '', isLast = false; !isLast;) {
    isLast = !isPushing;
    const page = await user.pull({ since });
    seen.push(...page.setLogs.map(({ id }) => id));
    since = page.cursor;
  }
  await pushed;
  expect(seen.sort()).toEqual(sets.map(({ id }) => id).sort());
});

test('a long history comes in compressed pages, and no set comes before its session', async () => {
  const session = aSession(user);
  const sets = Array.from({ length: PAGE_SPAN + 10 }, () => upsert('setLogs', aSet(session)));
  await user.save([upsert('sessions', session), ...sets]);
  await user.save([edit('sessions', session, { notes: 'Finished' })]);

  const response = await fetch(`${server.url}/sync`, {
    headers: { authorization: `Bearer ${user.token}` },
  });
  const first = (await response.json()) as PullResponse;
  expect(response.headers.get('content-encoding')).toMatch(/gzip|br/);
  expect(first).toMatchObject({ hasMore: true, changes: { sessions: [{ notes: 'Finished' }] } });

  const rest = await user.pull({ since: first.cursor });
  expect(first.changes.setLogs!.length + rest.setLogs.length).toBe(sets.length);
});

test('a cursor from before a restore starts over, and a malformed one is a 400', async () => {
  expect((await user.pull({ since: '999999999999' })).users).toHaveLength(1);
  expect((await user.send('GET', '/sync?since=yesterday')).status).toBe(400);
});
