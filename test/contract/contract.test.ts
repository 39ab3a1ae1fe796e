import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';

import type { Role } from '@rackside/domain/account';
import type { AuthResponse } from '@rackside/domain/auth';
import { NO_COACH_FOUND, type LinkResponse } from '@rackside/domain/coaching';
import { WebSocket } from 'ws';

import type { ApiClient } from '@/services/api';
import { getSync, postSync } from '@/services/api/sync';

import {
  aDay,
  aProgram,
  aRoutine,
  aSession,
  aSet,
  aWeighIn,
  aWorkout,
  edit,
  minutesFromNow,
  remove,
  startServer,
  upsert,
} from '../../apps/api/test/support';
import { clientOver, overHttp, StandInServer, type Transport } from '../../apps/mobile/test';

// Phones and browsers have one. Node 20 does not.
Object.assign(globalThis, { WebSocket });

type Running = { transport: Transport; stop(): Promise<void> };

const SERVERS: Record<string, () => Promise<Running>> = {
  async 'the stand-in'() {
    const withoutTimers = { now: Date.now, after: () => () => {} };
    return { transport: new StandInServer(withoutTimers), stop: async () => {} };
  },
  async 'the real server'() {
    const { url, stop } = await startServer();
    return { transport: overHttp(url), stop };
  },
};

const refusedWith = (status: number) => ({ status, message: expect.stringMatching(/\w+ \w+/) });
const post = <Answer>(api: ApiClient, path: string, body?: unknown) =>
  api.request<Answer>({ method: 'POST', path, body });

describe.each(Object.entries(SERVERS))('%s', (_, start) => {
  let server: Running;
  let anyone: ApiClient;

  beforeAll(async () => {
    server = await start();
    anyone = clientOver(server.transport);
  });
  afterAll(() => server.stop());

  async function join(role: Role = 'athlete') {
    const login = { email: `${randomUUID()}@example.com`, password: randomUUID() };
    const { token, user } = await post<AuthResponse>(anyone, '/auth/signup', {
      ...login,
      role,
      displayName: role,
    });
    const api = anyone.signedIn({ token, onUnauthorized: () => {} });
    const push = async (...items: Parameters<typeof postSync>[1]) =>
      (await postSync(api, items)).results;
    return { ...user, login, api, push };
  }

  async function linkedPair() {
    const [athlete, coach] = await Promise.all([join(), join('coach')]);
    const { link } = await post<LinkResponse>(athlete.api, '/links', { shareId: coach.shareId });
    return { athlete, coach, link };
  }

  it('signs in whatever the case of the address, and refuses bad details with a 400', async () => {
    const { id, login } = await join();
    const shouted = { ...login, email: ` ${login.email.toUpperCase()} ` };
    expect(await post(anyone, '/auth/signin', shouted)).toMatchObject({ user: { id } });

    const wrong = { ...login, password: 'not the password', role: 'athlete', displayName: 'Al' };
    await expect(post(anyone, '/auth/signin', wrong)).rejects.toMatchObject(refusedWith(400));
    await expect(post(anyone, '/auth/signup', wrong)).rejects.toMatchObject(refusedWith(400));
    await expect(post(anyone, '/auth/signup', {})).rejects.toMatchObject(refusedWith(400));
  });

  it('answers 401 without a token, and after signing out', async () => {
    const { api } = await join();
    await post(api, '/auth/signout');
    await expect(getSync(api, {})).rejects.toMatchObject(refusedWith(401));
    await expect(getSync(anyone, {})).rejects.toMatchObject(refusedWith(401));
  });

  it('gives each change once, tombstones included, and keeps the cursor when there is none', async () => {
    const athlete = await join();
    const routine = aRoutine(athlete);
    await athlete.push(upsert('routines', routine));
    const first = await getSync(athlete.api, {});
    expect(first).toMatchObject({
      changes: { users: [{ id: athlete.id }], routines: [routine] },
      hasMore: false,
    });

    await athlete.push(remove('routines', routine));
    const { changes, cursor } = await getSync(athlete.api, { since: first.cursor });
    expect(changes).toMatchObject({
      users: [],
      routines: [{ name: routine.name, deletedAt: expect.any(String) }],
    });
    expect(await getSync(athlete.api, { since: cursor })).toMatchObject({
      changes: { routines: [] },
      cursor,
    });
  });

  it('field case: holds 3 sets after the same 3 are sent twice at once', async () => {
    const athlete = await join();
    const session = aSession(athlete);
    const items = [
      upsert('sessions', session),
      ...[1, 2, 3].map((setNo) => upsert('setLogs', aSet(session, { setNo }))),
    ];
    const answers = await Promise.all([athlete.push(...items), athlete.push(...items)]);

    expect(answers.flat().map(({ status }) => status)).toEqual(Array(8).fill('applied'));
    expect((await getSync(athlete.api, {})).changes.setLogs).toHaveLength(3);
  });

  it('answers each item by itself', async () => {
    const [athlete, stranger] = await Promise.all([join(), join()]);
    const session = aSession(athlete);
    expect(
      await athlete.push(
        upsert('sessions', session),
        edit('sessions', session, { notes: 'Older', updatedAt: minutesFromNow(-5) }),
        upsert('setLogs', aSet(session, { rpe: 11 })),
        upsert('setLogs', aSet({ id: randomUUID() })),
        upsert('routines', aRoutine(stranger)),
      ),
    ).toMatchObject([
      { status: 'applied' },
      { status: 'stale', current: session },
      { status: 'rejected', message: 'RPE must be from 1 to 10' },
      { status: 'rejected' },
      { status: 'forbidden' },
    ]);
  });

  it('clamps a stamp from the future, and keeps one body weight a day', async () => {
    const athlete = await join();
    await athlete.push(upsert('bodyWeights', aWeighIn(athlete)));
    await athlete.push(
      upsert('bodyWeights', aWeighIn(athlete, { weightKg: 81, updatedAt: minutesFromNow(60) })),
    );

    const { bodyWeights } = (await getSync(athlete.api, {})).changes;
    expect(bodyWeights).toMatchObject([{ weightKg: 81 }]);
    expect(bodyWeights![0]!.updatedAt < minutesFromNow(1)).toBe(true);
  });

  it('links by share ID, once', async () => {
    const { athlete, coach, link } = await linkedPair();
    const lookUp = (shareId: string) =>
      athlete.api.request({ method: 'GET', path: '/links/lookup', query: { shareId } });

    expect(await lookUp(coach.shareId!.toLowerCase())).toMatchObject({ displayName: 'coach' });
    await expect(lookUp(athlete.shareId!.slice(1))).rejects.toMatchObject({
      status: 400,
      message: NO_COACH_FOUND,
    });
    expect(await post(athlete.api, '/links', { shareId: coach.shareId })).toMatchObject({
      alreadyLinked: true,
    });
    expect(await coach.api.request({ method: 'GET', path: '/coach/clients' })).toMatchObject({
      clients: [{ id: athlete.id, displayName: 'athlete', linkId: link.id, lastSessionAt: null }],
    });
  });

  it('cuts a coach off when the link ends, and tells them so in their own pull', async () => {
    const { athlete, coach, link } = await linkedPair();
    const pullClient = () => getSync(coach.api, { athleteId: athlete.id });
    expect((await pullClient()).changes.users).toMatchObject([{ id: athlete.id, email: null }]);

    await athlete.api.request({ method: 'DELETE', path: `/links/${link.id}` });
    await expect(pullClient()).rejects.toMatchObject(refusedWith(403));
    expect(await coach.push(upsert('routines', aRoutine(athlete)))).toMatchObject([
      { status: 'forbidden' },
    ]);
    expect((await getSync(coach.api, {})).changes.coachLinks).toMatchObject([
      { id: link.id, status: 'ended' },
    ]);
  });

  it('assigns a program once, however often it is asked', async () => {
    const { athlete, coach } = await linkedPair();
    const program = aProgram(coach);
    const routine = aRoutine(coach, { programId: program.id });
    await coach.push(
      upsert('routines', routine),
      edit('programs', program, { days: [aDay(routine, 2, 1)] }),
    );
    const assignment = {
      assignmentId: randomUUID(),
      athleteIds: [athlete.id],
      startDate: '2027-03-08',
    };
    const assign = () => post(coach.api, `/programs/${program.id}/assign`, assignment);

    expect(await assign()).toEqual({ scheduled: 1 });
    expect(await assign()).toEqual({ scheduled: 1 });
    expect((await getSync(athlete.api, {})).changes.scheduledWorkouts).toMatchObject([
      { date: '2027-03-16' },
    ]);
  });

  it("tells an athlete's socket of a coach's edit, and closes one without a token", async () => {
    const { athlete, coach } = await linkedPair();
    const events = new EventEmitter();
    const listenAs = (api: ApiClient) =>
      api.listen({
        onEvent: (event) => events.emit('notice' in event ? 'notice' : event.type, event),
        onClose: () => events.emit('close'),
      });
    const hangUp = listenAs(athlete.api);
    await once(events, 'ready');

    const routine = aRoutine(athlete);
    const [heard] = await Promise.all([
      once(events, 'notice'),
      coach.push(upsert('routines', routine), upsert('scheduledWorkouts', aWorkout(routine))),
    ]);
    hangUp();
    expect(heard).toMatchObject([
      { type: 'changed', athleteId: athlete.id, notice: { kind: 'added' } },
    ]);

    listenAs(anyone);
    await once(events, 'close');
  });
});
