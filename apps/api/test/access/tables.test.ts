import { randomUUID } from 'node:crypto';

import { viewOf, type PushItem, type TableName } from '@rackside/domain/sync';

import { TABLE_NAMES } from '../../src/modules/sync/syncedTables';
import {
  aComment,
  aDay,
  aMax,
  anExercise,
  anItem,
  aProgram,
  aReview,
  aRoutine,
  aSession,
  aSet,
  aWorkout,
  edit,
  link,
  remove,
  startServer,
  TEMPLATE_ID,
  upsert,
  type TestServer,
  type TestUser,
} from '../support';
import { createWorld, PEOPLE, storedRowsOf, type Person, type World } from './world';

let server: TestServer;

beforeAll(async () => (server = await startServer()));
afterAll(() => server.stop());

type Attempt = (world: World, sender: TestUser) => PushItem | Promise<PushItem>;

const NO_ONE: Person[] = [];
const OWNER: Person[] = ['owner'];
const LINKED: Person[] = ['owner', 'coach', 'secondCoach'];

/** Everyone else is forbidden, is shown nothing and changes nothing. Then the allowed succeed. */
async function expectOnly(allowed: Person[], attempt: Attempt): Promise<void> {
  const world = await createWorld(server);
  const { owner } = world.people;

  for (const person of PEOPLE.filter((each) => !allowed.includes(each))) {
    const sender = world.people[person];
    const item = await attempt(world, sender);
    const stored = () => Promise.all([storedRowsOf(server, owner), storedRowsOf(server, sender)]);
    const before = await stored();
    const [result] = await sender.push(item);
    expect({ person, ...result }).toEqual({
      person,
      id: item.id,
      status: 'forbidden',
      message: expect.any(String),
    });
    expect(await stored()).toEqual(before);
  }
  for (const person of allowed) {
    const sender = world.people[person];
    const [result] = await sender.push(await attempt(world, sender));
    expect({ person, ...result }).toMatchObject({ person, status: 'applied' });
  }
}

const WRITERS: Record<TableName, { add: Person[]; change: Person[]; remove?: Person[] }> = {
  users: { add: NO_ONE, change: OWNER },
  coachLinks: { add: NO_ONE, change: NO_ONE, remove: NO_ONE },
  exercises: { add: OWNER, change: OWNER, remove: OWNER },
  programs: { add: OWNER, change: OWNER, remove: OWNER },
  routines: { add: LINKED, change: OWNER, remove: OWNER },
  scheduledWorkouts: { add: LINKED, change: LINKED, remove: LINKED },
  sessions: { add: OWNER, change: OWNER, remove: OWNER },
  setLogs: { add: OWNER, change: OWNER },
  bodyWeights: { add: OWNER, change: OWNER, remove: OWNER },
  trainingMaxes: { add: LINKED, change: LINKED, remove: LINKED },
  comments: { add: OWNER, change: ['owner', 'coach'], remove: OWNER },
  reviews: { add: ['coach'], change: ['coach'], remove: ['coach'] },
  notices: { add: NO_ONE, change: NO_ONE, remove: OWNER },
};

describe.each(TABLE_NAMES)("the owner's %s", (table) => {
  const writers = WRITERS[table];

  test('adding one', () =>
    expectOnly(writers.add, ({ rows }) => edit(table, rows[table], { id: randomUUID() })));

  test('changing one', () => expectOnly(writers.change, ({ rows }) => edit(table, rows[table])));

  test('deleting one', async () => {
    if (writers.remove) return expectOnly(writers.remove, ({ rows }) => remove(table, rows[table]));
    const { people, rows } = await createWorld(server);
    for (const sender of Object.values(people)) {
      expect(await sender.push(remove(table, rows[table]))).toMatchObject([{ status: 'rejected' }]);
    }
  });

  test('claiming its id for a row of their own', () => {
    const allowed = writers.change.filter((person) => person === 'owner');
    return expectOnly(allowed, async ({ rows }, sender) => {
      const claim = { ownerId: sender.id, athleteId: sender.id, coachId: sender.id };
      const isOwner = sender.id === rows.users.id;
      const ownParent = isOwner ? {} : { sessionId: (await ownSession(sender)).id };
      return edit(table, rows[table], { ...claim, ...ownParent });
    });
  });
});

async function ownSession(user: TestUser): Promise<ReturnType<typeof aSession>> {
  const session = aSession(user);
  await user.save([upsert('sessions', session)]);
  return session;
}

const BORROWED_PARENTS: Record<string, Attempt> = {
  'a welcome program': ({ rows }, me) =>
    edit('users', me.user, { welcomeProgramId: rows.programs.id }),
  "a program's day": ({ rows }, me) =>
    upsert('programs', aProgram(me, { days: [aDay(rows.routines, 1, 0)] })),
  "a routine's program": ({ rows }, me) =>
    upsert('routines', aRoutine(me, { programId: rows.programs.id })),
  "a routine's exercise": ({ rows }, me) =>
    upsert('routines', aRoutine(me, { items: [anItem({ exerciseId: rows.exercises.id })] })),
  "a workout's routine": ({ rows }, me) =>
    upsert('scheduledWorkouts', aWorkout(rows.routines, { athleteId: me.id })),
  "a session's routine": ({ rows }, me) =>
    upsert('sessions', aSession(me, { routineId: rows.routines.id })),
  "a session's workout": ({ rows }, me) =>
    upsert('sessions', aSession(me, { scheduledId: rows.scheduledWorkouts.id })),
  "a set's exercise": async ({ rows }, me) =>
    upsert('setLogs', aSet(await ownSession(me), { exerciseId: rows.exercises.id })),
  'the set that a set replaces': async ({ rows }, me) =>
    upsert('setLogs', aSet(await ownSession(me), { replacesId: rows.setLogs.id })),
  "a training max's exercise": ({ rows }, me) =>
    upsert('trainingMaxes', aMax(me, { exerciseId: rows.exercises.id })),
  async "a comment's session"({ rows, people }, me) {
    const coach = me === people.coach ? people.secondCoach : people.coach;
    await link(me, coach);
    return upsert(
      'comments',
      aComment(rows.sessions, coach, { athleteId: me.id, authorId: me.id }),
    );
  },
};

test.each(Object.entries(BORROWED_PARENTS))(
  "only the owner may name the owner's row as %s",
  (_parent, attempt) => expectOnly(OWNER, attempt),
);

const SPECIAL_CASES: [string, Person[], Attempt][] = [
  [
    'changing an assigned routine',
    ['owner', 'coach'],
    (world) => edit('routines', world.assignedRoutine),
  ],
  [
    "changing a former coach's routine",
    OWNER,
    (world) => edit('routines', world.formerCoachsRoutine),
  ],
  [
    'posing as the assigner of a routine',
    OWNER,
    ({ rows }, me) => edit('routines', rows.routines, { assignedBy: me.id }),
  ],
  [
    "scheduling a routine from the owner's own program",
    OWNER,
    ({ rows, programRoutine }) =>
      upsert('scheduledWorkouts', aWorkout(rows.routines, { routineId: programRoutine.id })),
  ],
  [
    'commenting as a coach',
    ['coach', 'secondCoach'],
    ({ rows }, me) => upsert('comments', aComment(rows.sessions, me)),
  ],
  [
    'reviewing as a coach',
    ['coach', 'secondCoach'],
    ({ rows }, me) => upsert('reviews', aReview(rows.sessions, me)),
  ],
  [
    'taking over a review',
    ['coach'],
    ({ rows }, me) => edit('reviews', rows.reviews, { coachId: me.id }),
  ],
  [
    'writing to a former coach',
    NO_ONE,
    ({ rows, people }, me) =>
      upsert('comments', aComment(rows.sessions, people.formerCoach, { authorId: me.id })),
  ],
  [
    'changing a template',
    NO_ONE,
    (_world, me) => upsert('exercises', anExercise(me, { id: TEMPLATE_ID })),
  ],
  ['deleting a template', NO_ONE, () => remove('exercises', { id: TEMPLATE_ID })],
];

test.each(SPECIAL_CASES)('%s is open to %j', (_case, allowed, attempt) =>
  expectOnly(allowed, attempt),
);

test("a row cannot be made to follow someone else's edits", async () => {
  const { people, rows, programRoutine } = await createWorld(server);
  const { owner, otherAthlete: spy } = people;
  await link(spy, owner);
  await spy.save([
    upsert('routines', aRoutine(spy, { sourceId: programRoutine.id, assignedBy: owner.id })),
    upsert('exercises', anExercise(spy, { sourceId: rows.exercises.id })),
  ]);
  const { cursor } = await spy.pull();
  await owner.save([edit('routines', programRoutine), edit('exercises', rows.exercises)]);
  expect(await spy.pull({ since: cursor })).toMatchObject({ routines: [], exercises: [] });
});

describe("a coach's pull of a client", () => {
  test('leaves out the account, their own programs, notices and all that is another coach’s', async () => {
    const { people, programRoutine } = await createWorld(server);
    const pulled = await people.secondCoach.pull({ athleteId: people.owner.id });
    expect(pulled).toMatchObject({
      users: [{ email: null, shareId: null }],
      coachLinks: [{ coachId: people.secondCoach.id }],
      programs: [],
      comments: [],
      reviews: [],
      notices: [],
    });
    expect(JSON.stringify(pulled)).not.toContain(programRoutine.id);
  });

  test.each(LINKED)('gives the %s just what the domain says they see', async (person) => {
    const { people } = await createWorld(server);
    const pulled = await people[person].pull({ athleteId: people.owner.id });
    const stored = await storedRowsOf(server, people.owner);
    const visible = stored.flatMap((row) => viewOf(people[person].id, row) ?? []);
    const byId = (rows: { id: string }[]) => new Map(rows.map((row) => [row.id, row]));
    expect(byId(TABLE_NAMES.flatMap((table): { id: string }[] => pulled[table]))).toEqual(
      byId(visible),
    );
  });
});
