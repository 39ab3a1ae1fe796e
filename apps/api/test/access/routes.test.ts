import { randomUUID } from 'node:crypto';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';

import type { App } from '../../src/context';
import { saveImport } from '../../src/modules/imports/imports.repository';
import {
  anAssignment,
  aRoutine,
  edit,
  openSocket,
  senderFor,
  stamp,
  startServer,
  upsert,
  writeProgram,
  type TestServer,
  type TestUser,
} from '../support';
import {
  aPicture,
  createWorld,
  PEOPLE,
  storedRowsOf,
  tracesOfOwner,
  type Person,
  type World,
} from './world';

type Request = { path?: string; body?: unknown };

type Case = {
  route: string;
  request?: (world: World, sender: TestUser) => Request | Promise<Request>;
  /** Who gets to read or change the owner's data this way. */
  reaches: Person[];
  /** What everyone else may be answered. It holds nothing of the owner's, and changes nothing. */
  others: number[];
};

const OWNER: Person[] = ['owner'];
const COACHES: Person[] = ['coach', 'secondCoach'];
const LINKED = [...OWNER, ...COACHES];

async function shareOfOtherAthlete({ people: { otherAthlete } }: World): Promise<string> {
  const routine = aRoutine(otherAthlete);
  await otherAthlete.save([upsert('routines', routine)]);
  return `/routine-shares/${(await otherAthlete.call('POST', `/routines/${routine.id}/share`)).code}`;
}

const A_LOG = new Blob(['Date,Exercise,Category,Weight (kgs),Reps\n2020-01-06,Deadlift,Back,90,5']);

async function anEmptyImportOf(owner: TestUser): Promise<string> {
  const counts = { workouts: 0, sets: 0, bodyWeights: 0 };
  const past = { ...counts, id: randomUUID(), source: 'Hevy', createdAt: stamp() } as const;
  const receipt = {
    sessions: [],
    appendedSetIds: [],
    bodyWeightIds: [],
    exerciseIds: [],
    matches: [],
  };
  await saveImport(server.database, owner.id, past, receipt);
  return past.id;
}

const PUBLIC_ROUTES = [
  'GET /health',
  'GET /realtime',
  'POST /auth/code',
  'POST /auth/code/verify',
  'POST /auth/signin',
  'POST /auth/signup',
];

const CASES: Case[] = [
  { route: 'POST /auth/signout', reaches: OWNER, others: [204] },
  {
    route: 'POST /account/password',
    request: ({ people }) => ({ body: { email: people.owner.email, newPassword: 'taken over' } }),
    reaches: [],
    others: [400],
  },
  {
    route: 'DELETE /account',
    request: ({ people }) => ({ body: { confirm: 'DELETE', id: people.owner.id } }),
    // A coach who leaves is taken out of the rows that name them.
    reaches: [...LINKED, 'formerCoach'],
    others: [204],
  },
  { route: 'GET /sync', reaches: OWNER, others: [200] },
  {
    route: 'GET /sync',
    request: ({ people }) => ({ path: `/sync?athleteId=${people.owner.id}` }),
    reaches: LINKED,
    others: [403],
  },
  {
    route: 'POST /sync',
    request: ({ rows }) => ({
      body: { items: [edit('scheduledWorkouts', rows.scheduledWorkouts)] },
    }),
    reaches: LINKED,
    others: [200],
  },
  {
    route: 'GET /links/lookup',
    request: ({ people }) => ({ path: `/links/lookup?shareId=${people.owner.user.shareId}` }),
    reaches: [],
    others: [200, 400],
  },
  {
    route: 'POST /links',
    request: ({ people }, sender) => ({
      body: { shareId: sender.user.shareId, athleteId: people.owner.id },
    }),
    reaches: [],
    others: [400],
  },
  {
    route: 'DELETE /links/:id',
    request: ({ rows }) => ({ path: `/links/${rows.coachLinks.id}` }),
    reaches: ['owner', 'coach'],
    others: [403],
  },
  { route: 'GET /coach/clients', reaches: COACHES, others: [200, 403] },
  { route: 'GET /coach/feed', reaches: COACHES, others: [200, 403] },
  {
    route: 'POST /programs/:id/assign',
    async request({ people, rows }, sender) {
      const { id } =
        sender.user.role === 'coach' ? (await writeProgram(sender)).program : rows.programs;
      return { path: `/programs/${id}/assign`, body: anAssignment([people.owner]) };
    },
    reaches: LINKED,
    others: [403],
  },
  {
    route: 'POST /programs/:id/assign',
    request: ({ rows }, sender) => ({
      path: `/programs/${rows.programs.id}/assign`,
      body: anAssignment([sender]),
    }),
    reaches: OWNER,
    others: [403],
  },
  {
    route: 'GET /programs/:id/missing-maxes',
    request: ({ rows }) => ({ path: `/programs/${rows.programs.id}/missing-maxes` }),
    reaches: OWNER,
    others: [403],
  },
  {
    route: 'POST /routines/:id/share',
    request: ({ rows }) => ({ path: `/routines/${rows.routines.id}/share` }),
    reaches: OWNER,
    others: [403],
  },
  {
    route: 'GET /routine-shares/:code',
    request: ({ people }) => ({ path: `/routine-shares/${people.owner.user.shareId}` }),
    reaches: [],
    others: [404],
  },
  {
    route: 'POST /routine-shares/:code/copy',
    request: async (world) => ({
      path: `${await shareOfOtherAthlete(world)}/copy`,
      body: { routineId: world.rows.routines.id },
    }),
    reaches: OWNER,
    others: [403],
  },
  {
    route: 'POST /imports',
    request: ({ people }) => ({ path: `/imports?athleteId=${people.owner.id}`, body: A_LOG }),
    reaches: OWNER,
    others: [200],
  },
  {
    route: 'POST /imports',
    request: ({ rows }) => ({ path: `/imports?matches=0:${rows.exercises.id}`, body: A_LOG }),
    reaches: OWNER,
    others: [400],
  },
  { route: 'GET /imports', reaches: OWNER, others: [200] },
  {
    route: 'DELETE /imports/:id',
    request: async ({ people: { owner } }) => ({
      path: `/imports/${await anEmptyImportOf(owner)}`,
    }),
    reaches: OWNER,
    others: [404],
  },
  ...['csv', 'json'].map((format) => ({
    route: 'GET /export',
    request: ({ people }: World) => ({
      path: `/export?format=${format}&athleteId=${people.owner.id}`,
    }),
    // A coach's export holds their links, and so their clients' names and ids.
    reaches: format === 'json' ? ([...LINKED, 'formerCoach'] as Person[]) : OWNER,
    others: [200],
  })),
  {
    route: 'POST /export/email',
    request: ({ people }) => ({ body: { format: 'json', email: people.owner.email } }),
    reaches: [],
    others: [400],
  },
  {
    route: 'GET /images/:id',
    request: ({ image }) => ({ path: image }),
    reaches: LINKED,
    others: [404],
  },
  {
    route: 'PUT /images/:id',
    request: async ({ image }) => ({ path: image, body: await aPicture('maroon') }),
    reaches: OWNER,
    others: [200],
  },
];

let server: TestServer;
const registered = { public: new Set<string>(), guarded: new Set<string>() };

function watchRoutes(message: unknown): void {
  (message as { fastify: App }).fastify.addHook('onRoute', ({ method, url, config }) => {
    const methods = [method].flat().filter((each) => each !== 'HEAD' && each !== 'OPTIONS');
    for (const each of methods)
      registered[config?.public ? 'public' : 'guarded'].add(`${each} ${url}`);
  });
}

beforeAll(async () => {
  subscribe('fastify.initialization', watchRoutes);
  server = await startServer();
  unsubscribe('fastify.initialization', watchRoutes);
});
afterAll(() => server.stop());

test('every route is in this table', () => {
  expect(registered).toEqual({
    public: new Set(PUBLIC_ROUTES),
    guarded: new Set(CASES.map(({ route }) => route)),
  });
});

test.each(CASES)(
  '$route reaches the owner for $reaches',
  async ({ route, request, reaches, others }) => {
    const world = await createWorld(server);
    const { owner, otherCoach } = world.people;
    const [method, url] = route.split(' ') as [string, string];

    async function attempt(sender: TestUser, send = sender.send) {
      const { path = url, body } = (await request?.(world, sender)) ?? {};
      return send(method, path, body);
    }

    const before = await storedRowsOf(server, owner);
    for (const token of [undefined, 'forged']) {
      expect((await attempt(otherCoach, senderFor(server.url, token))).status).toBe(401);
    }
    for (const person of PEOPLE.filter((each) => !reaches.includes(each))) {
      const { status, body } = await attempt(world.people[person]);
      expect(others.map((each) => `${person} ${each}`)).toContain(`${person} ${status}`);
      expect(JSON.stringify(body)).not.toMatch(tracesOfOwner(world));
      expect(body).not.toBe(world.imageFile);
      // A link carries the athlete's id to its coach. Nothing else may.
      if (route !== 'GET /sync') expect(JSON.stringify(body)).not.toContain(owner.id);
    }
    expect(await storedRowsOf(server, owner)).toEqual(before);

    for (const person of reaches) {
      expect(`${person} ${(await attempt(world.people[person])).status}`).toMatch(/ 20[04]$/);
    }
  },
);

test('a socket hears of the owner only if it is theirs or a linked coach’s', async () => {
  const { people, rows } = await createWorld(server);
  const heardOfOwner: Person[] = [];
  for (const person of PEOPLE) {
    const user = people[person];
    const socket = await openSocket(server.url, user.token);
    await people.owner.save([edit('routines', rows.routines)]);
    await user.save([upsert('routines', aRoutine(user))]);

    // Wakes that are sent together come in any order, so it takes a second to know all are through.
    const heard = [await socket.nextChange()];
    await user.save([upsert('routines', aRoutine(user))]);
    heard.push(await socket.nextChange());
    if (heard.some(({ athleteId }) => athleteId === people.owner.id)) heardOfOwner.push(person);
  }
  expect(heardOfOwner).toEqual(LINKED);
});
