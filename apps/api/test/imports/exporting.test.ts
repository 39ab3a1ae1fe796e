import Papa from 'papaparse';

import { generateHistory } from '../../dev/samples';
import { createSmtpMailer } from '../../src/modules/mail/smtpMailer';
import {
  addUser,
  anExercise,
  aRoutine,
  aSession,
  aSet,
  remove,
  startServer,
  upsert,
  type TestServer,
  type TestUser,
} from '../support';
import { startMailbox, type Mailbox } from '../support/mailbox';
import { historyOf, upload } from './files';

let mailbox: Mailbox;
let server: TestServer;
let user: TestUser;

beforeAll(async () => {
  mailbox = await startMailbox();
  server = await startServer({ mailer: createSmtpMailer(mailbox.url, 'rackside@example.com') });
  user = await addUser(server, 'athlete', 'Alex');

  const exercises = [
    anExercise(user, { name: '@home press' }),
    anExercise(user, { name: 'Deadlift' }),
  ];
  const session = aSession(user, {
    date: '2020-02-03',
    name: '=1+1',
    notes: '-5 kg, "easy"\nsecond line',
  });
  const typo = aSet(session, { load: 900 });
  await user.save([
    ...generateHistory({ athleteId: user.id, sets: 300 }),
    ...exercises.map((exercise) => upsert('exercises', exercise)),
    upsert('sessions', session),
    upsert(
      'sessions',
      aSession(user, { date: '2020-02-05', name: "'+quoted", notes: 'Only stretched' }),
    ),
    ...exercises.map(({ id }, at) =>
      upsert('setLogs', aSet(session, { exerciseId: id, setNo: at + 2, load: 22.675 })),
    ),
    upsert('setLogs', typo),
    upsert('setLogs', aSet(session, { load: 90, replacesId: typo.id })),
  ]);
});
afterAll(() => Promise.all([server.stop(), mailbox.stop()]));

test('a CSV export gives a new account the same history, and its own account nothing', async () => {
  const csv = await user.call('GET', '/export?format=csv');
  const newcomer = await addUser(server, 'athlete', 'Blair');
  expect((await upload(newcomer, csv, 'timeZone=Pacific/Auckland')).body.skipped).toEqual([]);
  expect(await historyOf(newcomer)).toEqual(await historyOf(user));
  expect((await upload(user, csv, '')).body).toMatchObject({
    workouts: 0,
    sets: 0,
    bodyWeights: 0,
  });
});

test('no cell of the CSV can run as a formula', async () => {
  const cells = Papa.parse<string[]>(await user.call('GET', '/export?format=csv')).data.flat();
  expect(cells).toEqual(
    expect.arrayContaining(["'=1+1", "'@home press", '\'-5 kg, "easy"\nsecond line']),
  );
  expect(cells.filter((cell) => /^[=+\-@]/.test(cell))).toEqual([]);
});

test('the JSON export holds every row that a device would pull', async () => {
  const { cursor, ...pulled } = await user.pull();
  const byId = (tables) =>
    Object.fromEntries(
      Object.values(tables)
        .flat()
        .map((row) => [row.id, row]),
    );
  expect(byId(await user.call('GET', '/export?format=json'))).toEqual(byId(pulled));
});

test('the JSON export keeps a deleted exercise and routine that past training names', async () => {
  const lifter = await addUser(server, 'athlete', 'Blair');
  const [exercise, routine] = [anExercise(lifter), aRoutine(lifter)];
  const session = aSession(lifter, { routineId: routine.id });
  await lifter.save([
    upsert('exercises', exercise),
    upsert('routines', routine),
    upsert('sessions', session),
    upsert('setLogs', aSet(session, { exerciseId: exercise.id })),
    remove('exercises', exercise),
    remove('routines', routine),
  ]);
  expect(await lifter.call('GET', '/export?format=json')).toMatchObject({
    exercises: [{ id: exercise.id, name: exercise.name, deletedAt: expect.any(String) }],
    routines: [{ id: routine.id, name: routine.name, deletedAt: expect.any(String) }],
  });
});

test('an export can be sent to the account’s own address', async () => {
  await user.call('POST', '/export/email', { format: 'csv' });
  expect(mailbox.messagesTo(user.email)).toEqual([
    expect.stringContaining('filename=rackside-sets.csv'),
  ]);
});
