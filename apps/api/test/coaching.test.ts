import type { Routine } from '@rackside/domain/routine';
import type { ScheduledWorkout } from '@rackside/domain/schedule';

import {
  aMax,
  anAssignment,
  anItem,
  aProgram,
  aRoutine,
  aSession,
  aSet,
  assign,
  aWorkout,
  edit,
  link,
  minutesFromNow,
  remove,
  signUp,
  startServer,
  TEMPLATE_ID,
  upsert,
  writeProgram,
  type TestServer,
  type TestUser,
  type WrittenProgram,
} from './support';

let server: TestServer;
let coach: TestUser;
let ana: TestUser;
let ben: TestUser;
let written: WrittenProgram;

beforeAll(async () => (server = await startServer()));
beforeEach(async () => {
  coach = await signUp(server.url, { role: 'coach' });
  [ana, ben] = await Promise.all([signUp(server.url), signUp(server.url)]);
  await Promise.all([link(ana, coach), link(ben, coach)]);
  written = await writeProgram(coach);
});
afterAll(() => server.stop());

const assignToBoth = () => assign(coach, written.program, anAssignment([ana, ben]));

async function copyOf(athlete: TestUser, source: { id: string }): Promise<Routine> {
  return (await athlete.pull()).routines.find(({ sourceId }) => sourceId === source.id)!;
}

async function firstWorkoutOf(athlete: TestUser): Promise<ScheduledWorkout> {
  const { scheduledWorkouts } = await athlete.pull();
  return scheduledWorkouts.find(({ week, dayIndex }) => week === 1 && dayIndex === 0)!;
}

describe('assigning', () => {
  test('dates each day from the start, the same for coach and client', async () => {
    expect(await assignToBoth()).toEqual({ scheduled: 6 });
    for (const { scheduledWorkouts } of [
      await ana.pull(),
      await coach.pull({ athleteId: ana.id }),
    ]) {
      const dates = scheduledWorkouts.map(({ date }) => date).sort();
      expect(dates).toEqual(['2027-03-08', '2027-03-10', '2027-03-15']);
    }
    expect((await ana.pull()).notices).toMatchObject([
      { kind: 'assigned', subject: 'Base Block', date: '2027-03-08', count: 3 },
    ]);
  });

  test('adds nothing when it is repeated, even at once', async () => {
    const request = anAssignment([ana, ana]);
    const answers = await Promise.all([1, 2, 3].map(() => assign(coach, written.program, request)));
    expect(answers).toEqual(Array(3).fill({ scheduled: 3 }));
    expect((await ana.pull()).scheduledWorkouts).toHaveLength(3);
  });

  test('copies a custom exercise once', async () => {
    await assignToBoth();
    await assignToBoth();
    expect((await ana.pull()).exercises).toMatchObject([{ sourceId: written.exercise.id }]);
  });

  test('is all or nothing', async () => {
    const request = anAssignment([ana, await signUp(server.url)]);
    await expect(assign(coach, written.program, request)).rejects.toThrow('403');
    expect((await ana.pull()).scheduledWorkouts).toEqual([]);
  });

  test('an empty or deleted program says why it cannot', async () => {
    const empty = aProgram(coach);
    await coach.save([upsert('programs', empty), remove('programs', written.program)]);
    await expect(assign(coach, empty, anAssignment([ana]))).rejects.toThrow('Add a workout');
    await expect(assignToBoth()).rejects.toThrow('no longer exists');
  });

  test('by two coaches to the same clients, while those train, never deadlocks', async () => {
    const rival = await signUp(server.url, { role: 'coach' });
    await Promise.all([link(ana, rival), link(ben, rival), link(rival, coach), link(coach, rival)]);
    const { program } = await writeProgram(rival);
    const rounds = Array.from({ length: 10 }, () => [
      assignToBoth(),
      assign(rival, program, anAssignment([ben, ana])),
      ben.save([upsert('sessions', aSession(ben))]),
    ]);
    await Promise.all(rounds.flat());
    expect((await ana.pull()).scheduledWorkouts).toHaveLength(60);
  });
});

test('a client lacks a training max until one is set, on the original or on their copy', async () => {
  const missing = async () =>
    (await coach.call('GET', `/programs/${written.program.id}/missing-maxes`)).missing;
  const exerciseId = written.exercise.id;
  expect(await missing()).toHaveLength(2);

  await coach.save([upsert('trainingMaxes', aMax(ana, { exerciseId }))]);
  await coach.save([upsert('trainingMaxes', aMax(ana, { exerciseId, loadKg: 145 }))]);
  expect(await missing()).toEqual([{ athleteId: ben.id, exerciseIds: [exerciseId] }]);

  const { trainingMaxes, exercises } = await ana.pull();
  expect(trainingMaxes).toMatchObject([{ exerciseId: exercises[0]?.id, loadKg: 145 }]);
});

test('a single routine put on a day brings its custom exercises along', async () => {
  const routine = aRoutine(ana, { items: [anItem({ exerciseId: written.exercise.id })] });
  await coach.save([upsert('routines', routine), upsert('scheduledWorkouts', aWorkout(routine))]);

  const { routines, exercises, notices } = await ana.pull();
  expect(routines).toMatchObject([
    { assignedBy: coach.id, items: [{ exerciseId: exercises[0]!.id }] },
  ]);
  expect(notices).toMatchObject([{ kind: 'added', subject: 'Lower A', date: '2027-03-08' }]);
});

describe("editing a program's routine", () => {
  beforeEach(assignToBoth);

  test("updates linked clients' copies, and tells them", async () => {
    const [benLink] = (await ben.pull()).coachLinks;
    await ben.call('DELETE', `/links/${benLink!.id}`);
    const { cursor, exercises } = await ana.pull();
    const items = [anItem({ exerciseId: written.exercise.id, reps: 8 })];
    await coach.save([edit('routines', written.lower, { items })]);

    expect(await ana.pull({ since: cursor })).toMatchObject({
      routines: [{ items: [{ exerciseId: exercises[0]!.id, reps: 8 }] }],
      notices: [{ kind: 'edited', subject: 'Lower A' }],
    });
    expect((await copyOf(ben, written.lower)).items).toMatchObject([{ reps: 5 }]);
  });

  test("spares a tailored copy, and tailoring changes no one else's", async () => {
    await coach.save([
      edit('routines', await copyOf(ana, written.lower), { name: 'Easy on the knee' }),
    ]);
    expect((await copyOf(ben, written.lower)).name).toBe('Lower A');
    expect((await coach.pull()).routines.map(({ name }) => name).sort()).toEqual([
      'Lower A',
      'Upper A',
    ]);

    await coach.save([edit('routines', written.lower, { name: 'Lower B' })]);
    expect((await copyOf(ana, written.lower)).name).toBe('Easy on the knee');
    expect((await copyOf(ben, written.lower)).name).toBe('Lower B');
  });

  test('does not beat later tailoring that was queued behind it', async () => {
    const copy = await copyOf(ana, written.lower);
    const general = edit('routines', written.lower, { name: 'Lower B' });
    const tailored = edit('routines', copy, { name: 'Easy on the knee' });
    await coach.save([general]);
    await coach.save([tailored]);
    expect((await copyOf(ana, written.lower)).name).toBe('Easy on the knee');
  });

  test.each([
    ['finished', minutesFromNow(-1)],
    ['running', null],
  ])('alters nothing in a %s session', async (_state, endedAt) => {
    const { id: scheduledId, routineId } = await firstWorkoutOf(ana);
    const snapshot = {
      items: [{ id: scheduledId, exerciseId: TEMPLATE_ID, restSec: 90, sets: [] }],
    };
    const session = aSession(ana, { scheduledId, routineId, endedAt, snapshot });
    await ana.save([upsert('sessions', session), upsert('setLogs', aSet(session))]);
    const { sessions, setLogs } = await ana.pull();

    await coach.save([edit('routines', written.lower, { items: [anItem({ reps: 1 })] })]);
    expect(await ana.pull()).toMatchObject({ sessions, setLogs });
  });
});

test("a coach's edit of an exercise reaches the copies that their owners left alone", async () => {
  await assignToBoth();
  const [bensCopy] = (await ben.pull()).exercises;
  await ben.save([edit('exercises', bensCopy!, { name: 'My Press' })]);
  await coach.save([edit('exercises', written.exercise, { name: 'Paused Press' })]);
  await coach.save([remove('exercises', written.exercise)]);

  expect((await ana.pull()).exercises).toMatchObject([{ name: 'Paused Press', deletedAt: null }]);
  expect((await ben.pull()).exercises).toMatchObject([{ name: 'My Press' }]);
});

describe('a workout with a finished session', () => {
  let workout: ScheduledWorkout;
  beforeEach(async () => (workout = await assignToBoth().then(() => firstWorkoutOf(ana))));

  const coachEdits = {
    deleted: () => remove('scheduledWorkouts', workout),
    moved: () => edit('scheduledWorkouts', workout, { date: '2027-03-12' }),
  };
  const sessionOf = () => aSession(ana, { scheduledId: workout.id, date: workout.date });

  test.each(['deleted', 'moved'] as const)(
    'is done though the coach %s it meanwhile',
    async (kind) => {
      const offline = [
        upsert('sessions', sessionOf()),
        edit('scheduledWorkouts', workout, { status: 'done' }),
      ];
      await coach.save([coachEdits[kind]()]);
      const done = { status: 'done', date: '2027-03-08', deletedAt: null };
      expect(await ana.push(...offline)).toMatchObject([{ status: 'applied' }, { current: done }]);
      expect(await firstWorkoutOf(ana)).toMatchObject(done);
    },
  );

  test.each(['deleted', 'moved'] as const)('cannot be %s by the coach afterwards', async (kind) => {
    await ana.save([upsert('sessions', sessionOf())]);
    const done = await firstWorkoutOf(ana);
    expect(await coach.push(coachEdits[kind]())).toMatchObject([
      { status: 'stale', current: done },
    ]);
    expect(await firstWorkoutOf(ana)).toEqual(done);
  });

  test('is free again once that session is deleted', async () => {
    const session = sessionOf();
    await ana.save([upsert('sessions', session)]);
    await ana.save([edit('scheduledWorkouts', workout), remove('sessions', session)]);
    expect((await firstWorkoutOf(ana)).status).toBe('planned');
  });
});

test('changes of one kind make one notice, which the athlete can dismiss', async () => {
  await assignToBoth();
  const { scheduledWorkouts, cursor } = await ana.pull();
  await coach.save(scheduledWorkouts.map((workout) => remove('scheduledWorkouts', workout)));

  const { notices } = await ana.pull({ since: cursor });
  expect(notices).toMatchObject([{ kind: 'removed', subject: 'Lower A', count: 3 }]);
  await ana.save([remove('notices', notices[0]!, minutesFromNow(1))]);
  expect((await ana.pull({ since: cursor })).notices[0]?.deletedAt).not.toBeNull();
});
