import { allRows, findRow } from '@/data/repositories/rows';
import { sessionLogsById } from '@/data/repositories/sessions';
import type { ApiCall } from '@/services/api';

import {
  Gym,
  routineDraft,
  sessionDraft,
  setDraft,
  settle,
  weighInDraft,
  workoutDraft,
  type TestPhone,
} from '.';

const MINUTE = 60_000;
const isPush = ({ method, path }: ApiCall) => method === 'POST' && path === '/sync';

let gym: Gym;
let phone: TestPhone;

beforeEach(async () => {
  gym = new Gym();
  phone = await gym.newPhone();
});

async function logSession(sets: number) {
  const session = await phone.repositories.sessions.save(sessionDraft(phone));
  for (let setNo = 1; setNo <= sets; setNo++) {
    await phone.repositories.setLogs.save(setDraft(session, { setNo }));
  }
  await settle();
  return session;
}

const routinesOnPhone = () =>
  phone.read((reader) => allRows(reader, { table: 'routines', athleteId: phone.id }));

describe('offline', () => {
  it('opens signed in, keeps what was logged, and sends it in order on reconnecting', async () => {
    await phone.setOnline(false);
    const session = await logSession(3);
    await phone.launch();
    await gym.clock.advance(60 * MINUTE);

    expect(phone.status).toBe('signedIn');
    const [log] = await phone.read((reader) => sessionLogsById(reader, phone.id, [session.id]));
    expect(log!.sets).toHaveLength(3);
    expect((await phone.queue()).pending.map(({ attempts }) => attempts)).toEqual([0, 0, 0, 0]);

    await phone.setOnline(true);
    expect(gym.server.records.all('setLogs').map(({ setNo }) => setNo)).toEqual([1, 2, 3]);
    expect((await phone.queue()).pending).toEqual([]);
  });

  it('counts no attempt for a request that the lost signal cut off', async () => {
    gym.server.trouble = { delayMs: 1000 };
    await logSession(0);
    await phone.setOnline(false);
    await gym.clock.advance(MINUTE);
    expect((await phone.queue()).pending).toMatchObject([{ attempts: 0 }]);
  });

  it('sends a long backlog in batches that the server takes', async () => {
    await phone.setOnline(false);
    const session = await logSession(0);
    const sets = Array.from({ length: 1200 }, () => setDraft(session));
    await phone.repositories.commit(sets.map((save) => ({ table: 'setLogs', save })));
    await phone.setOnline(true);

    expect(gym.server.records.all('setLogs')).toHaveLength(1200);
    expect(gym.server.calls.filter(({ route }) => route === 'POST /sync')).toHaveLength(3);
  });
});

describe('a failing server', () => {
  beforeEach(() => {
    gym.server.trouble = { fail: 503, when: isPush };
  });

  it('is tried after 2 s, 4 s and so on up to 5 min, and ten times in all', async () => {
    await logSession(0);
    await gym.clock.advance(120 * MINUTE);

    expect(gym.secondsBetween('POST /sync')).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300]);
    expect(await phone.queue()).toMatchObject({ pending: [], failed: [{ attempts: 10 }] });
  });

  it('is not tried any sooner because more sets are logged', async () => {
    await logSession(0);
    await logSession(5);
    await gym.clock.advance(7000);
    expect(gym.secondsBetween('POST /sync')).toEqual([2, 4]);
  });

  it.each<[string, () => Promise<unknown>]>([
    ['Retry', () => phone.account.sync.retry()],
    ['the signal coming back', () => phone.setOnline(false).then(() => phone.setOnline(true))],
    ['the socket reconnecting', async () => gym.server.dropSockets()],
    ['the next launch', () => phone.launch()],
  ])('gets the failed items, and those behind them, after %s', async (_, recover) => {
    const session = await logSession(0);
    await gym.clock.advance(30 * MINUTE);
    gym.server.trouble = {};
    await phone.repositories.setLogs.save(setDraft(session));
    await gym.clock.advance(30 * MINUTE);
    expect(await phone.queue()).toMatchObject({ failed: [{}], pending: [{}], rejections: [] });

    await recover();
    await gym.clock.advance(1000);
    expect(gym.server.records.all('setLogs')).toHaveLength(1);
    expect(await phone.queue()).toEqual({ pending: [], failed: [], rejections: [] });
  });

  it('gets the rest once a failed item is discarded with its dependents', async () => {
    await logSession(2);
    await phone.repositories.bodyWeights.save(weighInDraft(phone, '2027-03-08', 80));
    await gym.clock.advance(30 * MINUTE);
    gym.server.trouble = {};
    await phone.account.sync.discard((await phone.queue()).failed[0]!.id);
    await phone.account.sync.retry();

    expect(gym.server.records.all('sessions')).toEqual([]);
    expect(gym.server.records.all('bodyWeights')).toHaveLength(1);
    expect(await phone.queue()).toEqual({ pending: [], failed: [], rejections: [] });
  });

  it('stops a call that needs everything sent first', async () => {
    await logSession(0);
    await expect(phone.account.sync.flush()).rejects.toMatchObject({ status: 503 });
    gym.server.trouble = {};
    await phone.account.sync.flush();
    expect(gym.server.records.all('sessions')).toHaveLength(1);
  });
});

it('stores each set once when the answer is lost and the batch is sent again', async () => {
  gym.server.trouble = { fail: 'lostReply', when: isPush };
  const session = await logSession(3);
  await gym.clock.advance(7000);
  gym.server.trouble = {};
  await gym.clock.advance(MINUTE);

  const [log] = await phone.read((reader) => sessionLogsById(reader, phone.id, [session.id]));
  expect(log!.sets).toEqual(gym.server.records.all('setLogs'));
  expect(log!.sets).toHaveLength(3);
});

describe('a rejected item', () => {
  async function saveRefusedRoutine() {
    gym.server.trouble = { refuse: ({ table }) => table === 'routines' && 'Not this one' };
    const routine = routineDraft(phone);
    await phone.repositories.commit([
      { table: 'routines', save: routine },
      { table: 'scheduledWorkouts', save: workoutDraft(routine) },
      { table: 'bodyWeights', save: weighInDraft(phone, '2027-03-08', 80) },
    ]);
    await settle();
    await phone.repositories.scheduledWorkouts.save(workoutDraft(routine));
    await settle();
    return { routine, rejection: (await phone.queue()).rejections[0]! };
  }

  it('is set aside with its reason and its dependents, and the queue moves on', async () => {
    await saveRefusedRoutine();
    await logSession(1);

    expect(await phone.queue()).toMatchObject({
      pending: [],
      rejections: [
        {
          item: { table: 'routines', message: 'Not this one' },
          dependents: [{ table: 'scheduledWorkouts' }, { table: 'scheduledWorkouts' }],
        },
      ],
    });
    expect(gym.server.records.all('bodyWeights')).toHaveLength(1);
    expect(gym.server.records.all('setLogs')).toHaveLength(1);
    expect(await routinesOnPhone()).toHaveLength(1);
  });

  it('takes its dependents along when it is retried', async () => {
    const { rejection } = await saveRefusedRoutine();
    gym.server.trouble = {};
    await phone.account.sync.retry(rejection.item.id);
    expect(gym.server.records.all('scheduledWorkouts')).toHaveLength(2);
  });

  it('is settled by a later edit that the server takes', async () => {
    const { routine } = await saveRefusedRoutine();
    gym.server.trouble = {};
    await phone.repositories.routines.save({ ...routine, name: 'Mended' });
    await settle();

    expect(await phone.queue()).toEqual({ pending: [], failed: [], rejections: [] });
    expect(gym.server.records.all('scheduledWorkouts')).toHaveLength(2);
    expect(await routinesOnPhone()).toMatchObject([{ name: 'Mended' }]);
  });

  it('takes its dependents along when it is discarded', async () => {
    const { rejection } = await saveRefusedRoutine();
    await phone.account.sync.discard(rejection.item.id);
    expect(await phone.queue()).toEqual({ pending: [], failed: [], rejections: [] });
    expect(await routinesOnPhone()).toEqual([]);
  });

  it("holds back no set of a session that the server has, and gives way to the server's row", async () => {
    const session = await logSession(0);
    gym.server.trouble = { refuse: ({ table }) => table === 'sessions' && 'Not this one' };
    await phone.repositories.sessions.update(session, { notes: 'Refused' });
    await settle();
    await phone.repositories.setLogs.save(setDraft(session));
    await settle();
    expect(gym.server.records.all('setLogs')).toHaveLength(1);

    await phone.account.sync.discard((await phone.queue()).rejections[0]!.item.id);
    const shelf = { table: 'sessions', athleteId: phone.id } as const;
    expect(await phone.read((reader) => findRow(reader, shelf, session.id))).toEqual(session);
  });

  it('is singled out when the server refuses its whole request', async () => {
    gym.server.trouble = { fail: 413, when: ({ body }) => /Huge/.test(JSON.stringify(body)) };
    await phone.repositories.commit(
      ['A', 'B', 'Huge', 'C'].map((name) => ({
        table: 'routines',
        save: routineDraft(phone, { name }),
      })),
    );
    await settle();

    expect(gym.server.records.all('routines').map(({ name }) => name)).toEqual(['A', 'B', 'C']);
    expect((await phone.queue()).rejections).toMatchObject([
      { item: { payload: { name: 'Huge' } } },
    ]);
  });
});
