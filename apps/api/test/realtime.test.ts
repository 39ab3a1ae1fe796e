import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { HEARTBEAT_MS, SOCKET_UNAUTHORIZED } from '@rackside/domain/sync';
import { WebSocket } from 'ws';

import {
  aRoutine,
  aSession,
  aSet,
  aWorkout,
  edit,
  link,
  openSocket,
  signUp,
  spawnServer,
  startServer,
  upsert,
  type TestServer,
  type TestSocket,
  type TestUser,
} from './support';

let server: TestServer;
let coach: TestUser;
let athlete: TestUser;
let linkId: string;

beforeAll(async () => (server = await startServer()));
beforeEach(async () => {
  [coach, athlete] = await Promise.all([signUp(server.url, { role: 'coach' }), signUp(server.url)]);
  linkId = await link(athlete, coach);
});
afterAll(() => server.stop());

/** Wakes arrive in order, so once this marker is through, none from before is still on its way. */
async function wakesSoFar(user: TestUser, socket: TestSocket): Promise<string[]> {
  const marker = await signUp(server.url, { role: 'coach' });
  await link(user, marker);
  const routine = aRoutine(user);
  await marker.save([upsert('routines', routine), upsert('scheduledWorkouts', aWorkout(routine))]);

  const athleteIds: string[] = [];
  await socket.nextChange(
    (change) => athleteIds.push(change.athleteId) && change.notice?.coachId === marker.id,
  );
  return athleteIds;
}

test("a coach's edit reaches an athlete on another server process, with its notice", async () => {
  const routine = aRoutine(athlete);
  const workout = aWorkout(routine);
  await athlete.save([upsert('routines', routine), upsert('scheduledWorkouts', workout)]);

  const other = await spawnServer({ databaseUrl: server.database.url });
  try {
    const socket = await openSocket(other.url, athlete.token);
    await coach.save([edit('scheduledWorkouts', workout, { date: '2027-03-12' })]);
    expect(await socket.nextChange(({ notice }) => notice)).toMatchObject({
      athleteId: athlete.id,
      notice: { kind: 'moved', subject: 'Lower A', date: '2027-03-12' },
    });
  } finally {
    await other.stop();
  }
});

test("an athlete's set wakes their coach, until the link ends", async () => {
  const session = aSession(athlete, { endedAt: null });
  await athlete.save([upsert('sessions', session)]);
  const socket = await openSocket(server.url, coach.token);
  await wakesSoFar(coach, socket);

  await athlete.save([upsert('setLogs', aSet(session))]);
  expect(await wakesSoFar(coach, socket)).toContain(athlete.id);

  await athlete.call('DELETE', `/links/${linkId}`);
  await athlete.save([upsert('setLogs', aSet(session))]);
  expect(await wakesSoFar(coach, socket)).not.toContain(athlete.id);
});

test('a socket needs a token, and is closed when that token is revoked', async () => {
  await expect(openSocket(server.url, 'unknown')).rejects.toThrow(`${SOCKET_UNAUTHORIZED}`);

  const socket = await openSocket(server.url, athlete.token);
  await athlete.call('POST', '/auth/signout');
  expect(await socket.closed).toBe(SOCKET_UNAUTHORIZED);
});

test('a server that loses its listener drops its sockets, and then listens again', async () => {
  const dropped = await openSocket(server.url, athlete.token);
  await server.database.query(
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and application_name = 'rackside listener'`,
  );
  expect(await dropped.closed).not.toBe(SOCKET_UNAUTHORIZED);

  const reconnect = (): Promise<TestSocket> =>
    openSocket(server.url, athlete.token).catch(() => sleep(200).then(reconnect));
  const socket = await reconnect();
  await athlete.save([upsert('routines', aRoutine(athlete))]);
  expect(await socket.nextChange()).toEqual({ type: 'changed', athleteId: athlete.id });
});

test('a socket gets a heartbeat as a message, and is dropped if it ignores the ping', async () => {
  const intervals = jest.spyOn(globalThis, 'setInterval');
  const second = await startServer({ database: server.database });
  const [beat] = intervals.mock.calls.find(([, delay]) => delay === HEARTBEAT_MS)!;
  intervals.mockRestore();

  try {
    const socket = new WebSocket(`${second.url}/realtime`, { autoPong: false });
    const nextMessage = async (): Promise<string> => String((await once(socket, 'message'))[0]);
    socket.on('open', () => socket.send(JSON.stringify({ token: athlete.token })));
    while (!(await nextMessage()).includes('ready'));

    beat();
    expect(await nextMessage()).toBe('{"type":"heartbeat"}');
    beat();
    await once(socket, 'close');
  } finally {
    await second.stop();
  }
});
