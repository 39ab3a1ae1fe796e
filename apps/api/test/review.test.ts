import { randomUUID } from 'node:crypto';

import { addDays } from '@rackside/domain/calendar';
import type { ClientSummary, FeedPage } from '@rackside/domain/review';
import type { PushItem } from '@rackside/domain/sync';

import type { Database } from '../src/db/database';
import {
  aComment,
  addClients,
  anExercise,
  aReview,
  aRoutine,
  aSession,
  aSet,
  aWeighIn,
  aWorkout,
  connectAs,
  edit,
  link,
  remove,
  signUp,
  startServer,
  TEMPLATE_ID,
  upsert,
  type TestServer,
  type TestUser,
} from './support';

const TODAY = '2040-03-14';
const clock = (): Date => new Date(`${TODAY}T12:00:00Z`);
const daysAgo = (days: number): string => addDays(TODAY, -days);

let server: TestServer;
let coach: TestUser;

beforeAll(async () => (server = await startServer({ clock })));
beforeEach(async () => (coach = await signUp(server.url, { role: 'coach' })));
afterAll(() => server.stop());

const roster = async (): Promise<ClientSummary[]> =>
  (await coach.call('GET', `/coach/clients?today=${TODAY}`)).clients;
const feed = (query = '', reader = coach): Promise<FeedPage> =>
  reader.call('GET', `/coach/feed?${query}`);

async function newClient(): Promise<TestUser> {
  const client = await signUp(server.url);
  await link(client, coach);
  return client;
}

/** Each list holds the training days, counted back from today, on which that went wrong. */
type Troubles = {
  missed?: number[];
  drained?: number[];
  sore?: number[];
  grinding?: number[];
  daysLeft?: number;
};

/** Three weeks of training on every other day, and the last workout of the program. */
async function train(client: TestUser, troubles: Troubles): Promise<void> {
  const { missed = [], drained = [], sore = [], grinding = [], daysLeft = 20 } = troubles;
  const routine = aRoutine(client, { programName: 'Base Block' });
  const assignmentId = randomUUID();
  const workoutOn = (day: number) => aWorkout(routine, { date: daysAgo(day), assignmentId });
  const planned = [upsert('routines', routine), upsert('scheduledWorkouts', workoutOn(-daysLeft))];
  const logged: PushItem[] = [];

  for (let day = 1; day <= 21; day += 2) {
    const workout = workoutOn(day);
    planned.push(upsert('scheduledWorkouts', workout));
    if (missed.includes(day)) continue;
    const sets = [1, 2].map(() => ({
      id: randomUUID(),
      target: { kind: 'working', rpe: 7 } as const,
    }));
    const session = aSession(client, {
      scheduledId: workout.id,
      date: workout.date,
      recovery: drained.includes(day) ? 3 : 5,
      soreness: [{ id: randomUUID(), muscle: 'quads', level: sore.includes(day) ? 4 : 3 }],
      snapshot: { items: [{ id: randomUUID(), exerciseId: TEMPLATE_ID, restSec: 90, sets }] },
    });
    const rpe = grinding.includes(day) ? 9 : 8;
    logged.push(
      upsert('sessions', session),
      ...sets.map(({ id }) => upsert('setLogs', aSet(session, { plannedSetId: id, rpe }))),
    );
  }
  await coach.save(planned);
  await client.save(logged);
}

describe('the roster', () => {
  test('flags exactly the five of thirty clients who have a problem, each for its reason', async () => {
    const planted: Troubles[] = [
      { missed: [3, 7] },
      { drained: [1, 3] },
      { sore: [1, 3, 5] },
      { grinding: [1, 5] },
      { daysLeft: 4 },
    ];
    const nearMisses: Troubles[] = [
      { missed: [3, 9] },
      { drained: [1, 5, 7] },
      { sore: [3, 5, 7] },
      { grinding: [1, 9] },
      { daysLeft: 8 },
    ];
    const clients = await addClients(server, coach, 30);
    for (const [index, client] of clients.entries()) {
      await train(client, planted[index] ?? nearMisses[index % 6] ?? {});
    }

    const flagged = (await roster()).filter(({ attention }) => attention.length > 0);
    expect(Object.fromEntries(flagged.map(({ id, attention }) => [id, attention]))).toEqual({
      [clients[0]!.id]: [{ kind: 'missed_workouts', missed: 2, days: 7 }],
      [clients[1]!.id]: [{ kind: 'low_recovery', latest: 3, average: 3, sessions: 2 }],
      [clients[2]!.id]: [
        { kind: 'lasting_soreness', muscle: 'quads', level: 4, sessions: 3, days: 5 },
      ],
      [clients[3]!.id]: [{ kind: 'rpe_over_target', sets: 4, averageOver: 2, days: 7 }],
      [clients[4]!.id]: [
        { kind: 'program_ending', programName: 'Base Block', lastDate: daysAgo(-4), daysLeft: 4 },
      ],
    });
  });

  test("counts adherence, leaving out today's workout until it is done", async () => {
    await train(await newClient(), { missed: [3, 9], daysLeft: 0 });
    expect(await roster()).toMatchObject([
      {
        adherence: { 7: { done: 2, due: 3 }, 30: { done: 9, due: 11 }, 90: { done: 9, due: 11 } },
        lastSessionDate: daysAgo(1),
        trainingNow: false,
        unreviewedSessions: 5,
      },
    ]);
  });

  test("gives a session the client's own day, and shows who is training", async () => {
    const client = await newClient();
    expect(await roster()).toMatchObject([{ lastSessionAt: null, attention: [] }]);

    const inKolkata = { date: '2026-12-18', startedAt: '2026-12-18T00:55:00+05:30', endedAt: null };
    await client.save([upsert('sessions', aSession(client, inKolkata))]);
    expect(await roster()).toMatchObject([
      {
        lastSessionAt: '2026-12-17T19:25:00.000Z',
        lastSessionDate: '2026-12-18',
        trainingNow: false,
      },
    ]);

    await client.save([upsert('sessions', aSession(client, { date: TODAY, endedAt: null }))]);
    expect(await roster()).toMatchObject([{ trainingNow: true }]);
  });
});

describe('the feed', () => {
  test('gives a session with the sets that count, its exercises and its records', async () => {
    const client = await newClient();
    const exercise = anExercise(client);
    const [deleted, earlier, session] = [9, 8, 1].map((day) =>
      aSession(client, { date: daysAgo(day) }),
    );
    const lift = (of: { id: string }, load: number) => aSet(of, { exerciseId: exercise.id, load });
    const [typo, undone, best] = [lift(earlier!, 1000), lift(session!, 200), lift(session!, 105)];
    const sets = [
      lift(deleted!, 300),
      lift(earlier!, 90),
      typo,
      { ...lift(earlier!, 100), replacesId: typo.id },
      undone,
      { ...lift(session!, 200), replacesId: undone.id, voided: true },
      best,
    ];
    await client.save([
      upsert('exercises', exercise),
      upsert('bodyWeights', aWeighIn(client, { date: daysAgo(5), weightKg: 81 })),
      upsert('bodyWeights', aWeighIn(client, { date: TODAY, weightKg: 83 })),
      ...[deleted, earlier, session].map((each) => upsert('sessions', each)),
      ...sets.map((set) => upsert('setLogs', set)),
      remove('sessions', deleted!),
    ]);

    expect((await feed()).entries).toMatchObject([
      {
        athleteName: 'Alex Athlete',
        session,
        sets: [best],
        exercises: [exercise],
        bodyWeightKg: 81,
        records: ['heaviest', 'oneRepMax', 'repMax'].map((kind) => ({ kind, setId: best.id })),
      },
      { session: earlier, bodyWeightKg: 81, records: [] },
    ]);
  });

  test('a review closes a session, and a reply opens it until it is read', async () => {
    const client = await newClient();
    const otherCoach = await signUp(server.url, { role: 'coach' });
    await link(client, otherCoach);
    const session = aSession(client, { date: daysAgo(1) });
    await client.save([upsert('sessions', session), upsert('sessions', aSession(client))]);
    expect((await feed('filter=open')).entries).toMatchObject([{ session, review: null }]);

    const [comment, review] = [aComment(session, coach), aReview(session, coach)];
    await coach.save([upsert('comments', comment), upsert('reviews', review)]);
    expect((await feed('filter=open')).entries).toEqual([]);

    const reply = aComment(session, coach, { authorId: client.id, body: 'Thanks' });
    await client.save([upsert('comments', reply)]);
    expect((await feed('filter=open')).entries).toMatchObject([
      { comments: [comment, reply], review },
    ]);
    expect(await roster()).toMatchObject([{ unreadComments: 1, unreviewedSessions: 0 }]);
    expect((await feed('filter=open', otherCoach)).entries).toMatchObject([
      { comments: [], review: null },
    ]);

    await coach.save([edit('comments', reply, { read: true, body: 'Put in their mouth' })]);
    expect((await feed('filter=open')).entries).toEqual([]);
    expect((await feed()).entries[0]?.comments[1]).toMatchObject({ read: true, body: 'Thanks' });
  });

  test('pages through sessions that began at the same moment, without gaps or repeats', async () => {
    const sessionIds: string[] = [];
    for (const client of await addClients(server, coach, 3)) {
      const sessions = Array.from({ length: 15 }, (_, day) =>
        aSession(client, { date: daysAgo(day) }),
      );
      await client.save(sessions.map((session) => upsert('sessions', session)));
      sessionIds.push(...sessions.map(({ id }) => id));
    }

    const pages = [await feed()];
    while (pages.at(-1)!.next) pages.push(await feed(`cursor=${pages.at(-1)!.next}`));
    const sessions = pages.flatMap(({ entries }) => entries.map(({ session }) => session));
    const dates = sessions.map(({ date }) => date);
    expect(pages).toHaveLength(3);
    expect(sessions.map(({ id }) => id).sort()).toEqual(sessionIds.sort());
    expect(dates).toEqual([...dates].sort().reverse());
    expect((await coach.send('GET', '/coach/feed?cursor=nonsense')).status).toBe(400);
  });
});

test('the roster and the feed take as many queries for 300 clients as for 5', async () => {
  let queries = 0;
  const counted = (db: Pick<Database, 'query'>): Pick<Database, 'query'> => ({
    query(text, values) {
      queries++;
      return db.query(text, values);
    },
  });
  const database: Database = {
    ...server.database,
    ...counted(server.database),
    snapshot: (work) => server.database.snapshot((tx) => work(counted(tx))),
  };
  const watched = await startServer({ database, clock });

  async function queriesAfterAdding(count: number): Promise<number[]> {
    for (const client of await addClients(server, coach, count)) {
      const session = aSession(client, { date: daysAgo(1) });
      await client.save([upsert('sessions', session), upsert('setLogs', aSet(session))]);
    }
    const counts = [];
    for (const path of ['/coach/clients', '/coach/feed?filter=open']) {
      queries = 0;
      await connectAs(watched.url, coach).call('GET', path);
      counts.push(queries);
    }
    return counts;
  }

  try {
    expect(await queriesAfterAdding(5)).toEqual([4, 8]);
    expect(await queriesAfterAdding(295)).toEqual([4, 8]);
  } finally {
    await watched.stop();
  }
});
