import { randomUUID } from 'node:crypto';

import { PAYLOAD_SCHEMAS, type PushResult, type WritableTable } from '@rackside/domain/sync';

import { lockOwners } from '../src/modules/access/access.repository';
import {
  aDay,
  addUser,
  aMax,
  anExercise,
  anItem,
  aProgram,
  aRoutine,
  aSession,
  aSet,
  aWeighIn,
  aWorkout,
  edit,
  minutesFromNow,
  remove,
  signUp,
  startServer,
  upsert,
  type TestServer,
  type TestUser,
} from './support';

let server: TestServer;
let user: TestUser;

beforeAll(async () => (server = await startServer()));
beforeEach(async () => (user = await signUp(server.url, { role: 'coach' })));
afterAll(() => server.stop());

const statuses = (results: PushResult[]): string[] => results.map(({ status }) => status);

test('every table takes its fewest fields, in any order, and gives back what was sent', async () => {
  const exercise = anExercise(user);
  const programId = randomUUID();
  const routine = aRoutine(user, { programId, items: [anItem({ exerciseId: exercise.id })] });
  const workout = aWorkout(routine, { status: 'done' });
  const soreness = [{ id: randomUUID(), muscle: 'quads', level: 3 } as const];
  const session = aSession(user, { scheduledId: workout.id, routineId: routine.id, soreness });
  const payloads = Object.entries({
    setLogs: aSet(session, { exerciseId: exercise.id, load: 105.687022, rpe: null }),
    sessions: session,
    scheduledWorkouts: workout,
    programs: aProgram(user, { id: programId, days: [aDay(routine, 2, 6)] }),
    routines: routine,
    trainingMaxes: aMax(user, { exerciseId: exercise.id }),
    exercises: exercise,
    bodyWeights: aWeighIn(user, { weightKg: 22.75 }),
  }) as [WritableTable, unknown][];

  await user.save(payloads.map(([table, payload]) => upsert(table, payload)));

  const pulled = await user.pull();
  for (const [table, payload] of payloads) {
    expect(pulled[table]).toEqual([PAYLOAD_SCHEMAS[table].parse(payload)]);
  }
});

test('settings change through sync, and the role, address and share ID do not', async () => {
  const claims = { role: 'athlete', shareId: 'AAAAAAAA', email: 'new@example.com' };
  await user.save([edit('users', user.user, { units: 'lb', ...claims })]);
  const { users } = await user.pull();
  expect(users).toEqual([{ ...user.user, units: 'lb', updatedAt: expect.any(String) }]);
});

test('a field that an edit leaves out keeps its value, and a null clears it', async () => {
  const program = aProgram(user);
  const [exercise, session] = [anExercise(user), aSession(user)];
  const extras = { notifications: false, welcomeProgramId: program.id };
  await user.save([
    upsert('programs', program),
    edit('users', user.user, extras),
    upsert('exercises', { ...exercise, tracking: 'timed' }),
    upsert('sessions', { ...session, name: 'Lower A', recovery: 7, snapshot: { items: [] } }),
    remove('exercises', exercise),
  ]);

  const settings = { id: user.id, displayName: 'Casey', units: 'lb', defaultRestSec: 60 };
  await user.save([
    edit('users', settings),
    edit('exercises', exercise),
    edit('sessions', session),
  ]);
  expect(await user.pull()).toMatchObject({
    users: [{ ...settings, ...extras }],
    exercises: [{ tracking: 'timed', deletedAt: null }],
    sessions: [{ name: 'Lower A', recovery: null, snapshot: { items: [] } }],
  });
});

test('a routine is replaced whole, and its item ids are its own', async () => {
  const [first, second, third] = [anItem(), anItem({ order: 1 }), anItem({ order: 2 })];
  const routine = aRoutine(user, { items: [first, second, third] });
  const twin = aRoutine(user, { items: routine.items });
  await user.save([upsert('routines', routine), upsert('routines', twin)]);
  await user.save([edit('routines', routine, { items: [third, first] })]);

  const { routines } = await user.pull();
  expect(routines.find(({ id }) => id === routine.id)?.items).toMatchObject([third, first]);
  expect(routines.find(({ id }) => id === twin.id)?.items).toHaveLength(3);
});

describe('a bad item', () => {
  test('is rejected with its reason and what depends on it, and the rest is saved', async () => {
    const session = aSession(user);
    const broken = aSession(user, { recovery: 11 });
    const results = await user.push(
      upsert('sessions', session),
      upsert('setLogs', aSet(session, { rpe: 11 })),
      upsert('sessions', broken),
      upsert('setLogs', aSet(broken)),
      { id: 'a', table: 'constructor', op: 'upsert', payload: {} },
      { id: 'b', table: 'sessions', op: 'upsert', payload: null },
      upsert('setLogs', aSet(session)),
    );
    expect(statuses(results)).toEqual(['applied', ...Array(5).fill('rejected'), 'applied']);
    expect(results[1]?.message).toBe('RPE must be from 1 to 10');
    expect((await user.pull()).setLogs).toHaveLength(1);
  });

  test('takes down an earlier item that counted on it', async () => {
    const orphan = aSession(user, { routineId: randomUUID() });
    const results = await user.push(upsert('setLogs', aSet(orphan)), upsert('sessions', orphan));
    expect(statuses(results)).toEqual(['rejected', 'rejected']);
  });

  test('that only the database refuses does not fail its batch', async () => {
    await server.database.query('alter table set_logs add check (set_no <> 666)');
    const session = aSession(user);
    await user.save([upsert('sessions', session)]);
    const sets = [1, 2, 666, 3].map((setNo) => upsert('setLogs', aSet(session, { setNo })));
    expect(statuses(await user.push(...sets))).toEqual([
      'applied',
      'applied',
      'rejected',
      'applied',
    ]);
    expect((await user.pull()).setLogs).toHaveLength(3);
  });
});

describe('sending twice', () => {
  test('the same 3 sets at once stores 3 sets', async () => {
    const session = aSession(user);
    const sets = [1, 2, 3].map((setNo) => upsert('setLogs', aSet(session, { setNo })));
    for (const items of [[upsert('sessions', session)], sets]) {
      const answers = await Promise.all(Array.from({ length: 30 }, () => user.push(...items)));
      expect(new Set(answers.flatMap(statuses))).toEqual(new Set(['applied']));
    }
    expect((await user.pull()).setLogs).toHaveLength(3);
  });

  test('two edits of one row answers applied again, and changes nothing', async () => {
    const routine = aRoutine(user);
    const items = [upsert('routines', routine), edit('routines', routine, { name: 'Upper A' })];
    await user.save(items);
    const { cursor } = await user.pull();
    expect(statuses(await user.push(...items))).toEqual(['applied', 'applied']);
    expect((await user.pull({ since: cursor })).routines).toEqual([]);
  });

  test('cannot change a set, and neither can a delete', async () => {
    const session = aSession(user);
    const set = aSet(session);
    await user.save([upsert('sessions', session), upsert('setLogs', set)]);
    expect(await user.push(upsert('setLogs', { ...set, reps: 9 }))).toMatchObject([
      { status: 'stale', current: set },
    ]);
    expect(statuses(await user.push(remove('setLogs', set)))).toEqual(['rejected']);
    expect((await user.pull()).setLogs).toMatchObject([set]);
  });
});

describe('conflicts', () => {
  test('the latest edit wins every race, and equal stamps go to the greater item id', async () => {
    const updatedAt = minutesFromNow(-1);
    const routines = Array.from({ length: 20 }, () => aRoutine(user));
    const rivals = routines.flatMap((routine) => [
      { ...edit('routines', routine, { name: 'Winner', updatedAt }), id: 'b' },
      { ...edit('routines', routine, { name: 'Tied', updatedAt }), id: 'C' },
      { ...edit('routines', routine, { name: 'Older', updatedAt: minutesFromNow(-2) }), id: 'z' },
    ]);
    await Promise.all(rivals.reverse().map((item) => user.push(item)));
    const names = (await user.pull()).routines.map(({ name }) => name);
    expect(names).toEqual(routines.map(() => 'Winner'));
  });

  test('the loser is sent the row that won, even when that is a tombstone', async () => {
    const routine = aRoutine(user, { updatedAt: minutesFromNow(-10) });
    await user.save([upsert('routines', routine), remove('routines', routine)]);
    expect(
      await user.push(edit('routines', routine, { updatedAt: minutesFromNow(-5) })),
    ).toMatchObject([
      { status: 'stale', current: { name: routine.name, deletedAt: expect.any(String) } },
    ]);
  });

  test('edits from the future are clamped, keep their order, and lose when resent', async () => {
    const routine = aRoutine(user);
    const first = { ...edit('routines', routine, { updatedAt: minutesFromNow(60) }), id: 'z' };
    const second = edit('routines', routine, { name: 'Second', updatedAt: minutesFromNow(61) });
    await user.save([first, second]);
    await user.push(first);

    const [stored] = (await user.pull()).routines;
    expect(stored?.name).toBe('Second');
    expect(stored!.updatedAt < minutesFromNow(1)).toBe(true);
  });

  test('a delete from the future is clamped, and a later edit brings the row back', async () => {
    const routine = aRoutine(user);
    await user.save([upsert('routines', routine), remove('routines', routine, minutesFromNow(60))]);
    const [tombstone] = (await user.pull()).routines;
    expect(tombstone?.deletedAt).toBe(tombstone?.updatedAt);

    await user.save([edit('routines', routine, { updatedAt: minutesFromNow(1) })]);
    expect((await user.pull()).routines).toMatchObject([{ deletedAt: null }]);
  });

  test('of two users who send the same new id at once, one gets it', async () => {
    const other = await signUp(server.url);
    for (let round = 0; round < 10; round++) {
      const id = randomUUID();
      const pushes = [user, other].map((each) =>
        each.push(upsert('routines', aRoutine(each, { id }))),
      );
      expect((await Promise.all(pushes)).flatMap(statuses).sort()).toEqual([
        'applied',
        'forbidden',
      ]);
    }
  });
});

describe('sets that arrive together', () => {
  async function lifterWithSession(): Promise<{ lifter: TestUser; session: { id: string } }> {
    const lifter = await addUser(server, 'athlete', 'Lifter');
    const session = aSession(lifter);
    await lifter.save([upsert('sessions', session)]);
    return { lifter, session };
  }

  test("are answered each for itself, whatever is wrong with another user's", async () => {
    const lifters = await Promise.all(Array.from({ length: 12 }, lifterWithSession));
    const contested = randomUUID();
    const pushes = lifters.map(({ lifter, session }, index) => {
      const fields = [{ sessionId: lifters[1]!.session.id }, { id: contested }, { id: contested }][
        index
      ];
      return lifter.push(upsert('setLogs', aSet(session, fields)));
    });
    const [intruder, first, second, ...rest] = (await Promise.all(pushes)).flatMap(statuses);
    expect([intruder, [first, second].sort()]).toEqual(['forbidden', ['applied', 'forbidden']]);
    expect(rest).toEqual(Array(9).fill('applied'));
  });

  test('do not wait for a user whom a long transaction has locked', async () => {
    const lifters = await Promise.all([lifterWithSession(), lifterWithSession()]);
    const { held } = await server.database.transaction(async (tx) => {
      await lockOwners(tx, [lifters[0].lifter.id]);
      const [locked, free] = lifters.map(({ lifter, session }) =>
        lifter.push(upsert('setLogs', aSet(session))),
      );
      expect(statuses(await free!)).toEqual(['applied']);
      return { held: locked! };
    });
    expect(statuses(await held)).toEqual(['applied']);
  });
});

describe('a body weight', () => {
  const liveWeights = async (): Promise<unknown[]> =>
    (await user.pull()).bodyWeights.filter(({ deletedAt }) => deletedAt === null);

  test('is one row for its date, which any of its ids deletes', async () => {
    const [first, second] = [aWeighIn(user), aWeighIn(user, { weightKg: 81 })];
    await user.save([upsert('bodyWeights', first)]);
    await user.save([upsert('bodyWeights', second)]);
    expect((await user.pull()).bodyWeights).toMatchObject([{ id: first.id, weightKg: 81 }]);

    await user.save([remove('bodyWeights', second)]);
    expect(await liveWeights()).toEqual([]);
    await user.save([upsert('bodyWeights', aWeighIn(user, { weightKg: 82 }))]);
    expect(await liveWeights()).toMatchObject([{ weightKg: 82 }]);
  });

  test.each(['a free', 'a taken'])('moved to %s date leaves a tombstone behind', async (kind) => {
    const moved = aWeighIn(user, { date: '2026-06-01', weightKg: 70 });
    const others = kind === 'a taken' ? [aWeighIn(user, { date: '2026-06-02' })] : [];
    await user.save([moved, ...others].map((weighIn) => upsert('bodyWeights', weighIn)));
    await user.save([edit('bodyWeights', moved, { date: '2026-06-02' })]);

    expect(await liveWeights()).toMatchObject([{ date: '2026-06-02', weightKg: 70 }]);
    expect((await user.pull()).bodyWeights).toHaveLength(2);
  });
});

test('a batch of more than 500 items is a 400', async () => {
  const items = Array.from({ length: 501 }, () => remove('routines', { id: randomUUID() }));
  expect(await user.send('POST', '/sync', { items })).toEqual({
    status: 400,
    body: { message: 'Send at most 500 items at once' },
  });
});
