import { randomUUID } from 'node:crypto';

import {
  anExercise,
  anItem,
  aRoutine,
  edit,
  remove,
  signUp,
  startServer,
  TEMPLATE_ID,
  upsert,
  type TestServer,
  type TestUser,
} from './support';

let server: TestServer;
let sharer: TestUser;
let friend: TestUser;
let routine: { id: string };
let code: string;

beforeAll(async () => (server = await startServer()));
beforeEach(async () => {
  [sharer, friend] = await Promise.all([signUp(server.url), signUp(server.url)]);
  const exercise = anExercise(sharer);
  routine = aRoutine(sharer, { items: [anItem(), anItem({ exerciseId: exercise.id, order: 1 })] });
  await sharer.save([upsert('exercises', exercise), upsert('routines', routine)]);
  ({ code } = await sharer.call('POST', `/routines/${routine.id}/share`));
});
afterAll(() => server.stop());

test('a routine keeps one code, which shows what it holds and nothing of the account', async () => {
  expect(await sharer.call('POST', `/routines/${routine.id}/share`)).toEqual({ code });
  const preview = await friend.call('GET', `/routine-shares/${code.toLowerCase()}`);
  expect(preview).toMatchObject({
    name: 'Lower A',
    ownerName: 'Alex Athlete',
    items: { length: 2 },
    exercises: [{ name: 'Spoto Press' }],
  });
  expect(JSON.stringify(preview)).not.toContain(sharer.id);
});

test("a copy is made once, with its own exercises, and follows none of the sharer's edits", async () => {
  const request = { routineId: randomUUID() };
  await Promise.all([1, 2].map(() => friend.call('POST', `/routine-shares/${code}/copy`, request)));
  await sharer.save([edit('routines', routine, { name: 'Changed' })]);

  const { routines, exercises } = await friend.pull();
  expect(exercises).toMatchObject([{ name: 'Spoto Press', ownerId: friend.id }]);
  const items = [{ exerciseId: TEMPLATE_ID }, { exerciseId: exercises[0]!.id }];
  expect(routines).toMatchObject([
    { id: request.routineId, name: 'Lower A', assignedBy: null, items },
  ]);
});

test('an unknown code and the code of a deleted routine find nothing', async () => {
  await sharer.save([remove('routines', routine)]);
  for (const typed of [code, 'ZZZZZZZZ', 'nonsense!']) {
    expect(await friend.send('GET', `/routine-shares/${typed}`)).toEqual({
      status: 404,
      body: { message: 'No routine found' },
    });
  }
});
