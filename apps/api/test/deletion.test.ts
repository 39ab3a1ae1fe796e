import { randomUUID } from 'node:crypto';

import { imagePath } from '@rackside/domain/exercise';
import sharp from 'sharp';

import { upload } from './imports/files';
import {
  aComment,
  aMax,
  anAssignment,
  anExercise,
  aReview,
  aRoutine,
  aSession,
  aSet,
  assign,
  aWeighIn,
  edit,
  link,
  openSocket,
  signUp,
  startServer,
  upsert,
  writeProgram,
  type TestServer,
  type TestUser,
} from './support';

let server: TestServer;
let coach: TestUser;
let athlete: TestUser;

async function uploadImage({ token }: TestUser, path: string): Promise<void> {
  const body = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'image/png' };
  expect((await fetch(server.url + path, { method: 'PUT', headers, body })).status).toBe(200);
}

async function tryEveryFeature(user: TestUser): Promise<void> {
  const path = imagePath(randomUUID());
  const [routine, session] = [aRoutine(user), aSession(user)];
  await user.save([
    upsert('exercises', anExercise(user, { mediaUrls: [path] })),
    upsert('routines', { ...routine, updatedAt: '2999-01-01T00:00:00Z' }),
    upsert('sessions', { ...session, soreness: [{ id: randomUUID(), muscle: 'quads', level: 2 }] }),
    upsert('setLogs', aSet(session)),
    upsert('bodyWeights', aWeighIn(user)),
    upsert('trainingMaxes', aMax(user)),
  ]);
  await uploadImage(user, path);
  await upload(user, 'date,weight_kg,fat_percent\n2025-10-06,80,');
  await user.call('POST', `/routines/${routine.id}/share`);
  await user.call('POST', '/auth/code', { email: user.email });
  await user.send('GET', '/links/lookup?shareId=AAAAAAAA');
}

async function coachTheAthlete(): Promise<void> {
  await link(athlete, coach);
  const { program, exercise } = await writeProgram(coach);
  const path = imagePath(randomUUID());
  await coach.save([edit('exercises', exercise, { mediaUrls: [path] })]);
  await uploadImage(coach, path);
  await assign(coach, program, anAssignment([athlete]));
  const session = (await athlete.pull()).sessions[0]!;
  await coach.save([
    upsert('reviews', aReview(session, coach)),
    upsert('comments', aComment(session, coach)),
  ]);
}

/** The tables of the whole schema in which some row, read as text, holds one of these. */
async function tablesHolding(...texts: string[]): Promise<string[]> {
  const holding: string[] = [];
  for (const table of await everyTable()) {
    const found = await server.database.query(
      `select from ${table} t where t::text ~ any($1) limit 1`,
      [texts],
    );
    if (found.length > 0) holding.push(table);
  }
  return holding;
}

async function everyTable(): Promise<string[]> {
  const tables = await server.database.query<{ tablename: string }>(
    `select tablename from pg_tables where schemaname = 'public' order by 1`,
  );
  return tables.map(({ tablename }) => tablename);
}

const deleteAccount = (user: TestUser) => user.call('DELETE', '/account', { confirm: 'DELETE' });

beforeEach(async () => {
  server = await startServer({ mailer: { send: async () => {} } });
  [coach, athlete] = await Promise.all([signUp(server.url, { role: 'coach' }), signUp(server.url)]);
  await Promise.all([coach, athlete].map(tryEveryFeature));
  await coachTheAthlete();
});
afterEach(() => server.stop());

test('without the typed confirmation nothing is deleted', async () => {
  for (const body of [undefined, {}, { confirm: 'delete' }]) {
    expect((await athlete.send('DELETE', '/account', body)).status).toBe(400);
  }
  expect((await athlete.pull()).setLogs).toHaveLength(1);
});

test.each(['athlete', 'coach'])('a deleted %s leaves no trace, token or socket', async (role) => {
  const user = role === 'coach' ? coach : athlete;
  const socket = await openSocket(server.url, user.token);
  expect(await tablesHolding(user.email)).toEqual(['users']);

  await deleteAccount(user);

  await socket.closed;
  expect(await tablesHolding(user.id, user.email, user.user.displayName)).toEqual([]);
  expect((await user.send('GET', '/sync')).status).toBe(401);
  expect((await signUp(server.url, { email: user.email })).id).not.toBe(user.id);
});

test('once both are deleted, every table is back to what belongs to nobody', async () => {
  expect(await tablesHolding('')).toEqual(await everyTable());
  await Promise.all([coach, athlete].map(deleteAccount));
  // What remains: counts for the IP address, the templates, and the record of migrations.
  expect(await tablesHolding('')).toEqual([
    'attempts',
    'exercises',
    'knex_migrations',
    'knex_migrations_lock',
  ]);
  expect(await server.database.query('select distinct subject_hash from attempts')).toHaveLength(1);
});

test('a deleted coach’s client keeps their history, program and its images', async () => {
  await deleteAccount(coach);

  const { scheduledWorkouts, setLogs, exercises, coachLinks } = await athlete.pull();
  expect(scheduledWorkouts.filter(({ deletedAt }) => !deletedAt)).toHaveLength(3);
  expect(setLogs).toHaveLength(1);
  expect(coachLinks).toMatchObject([{ status: 'ended' }]);
  const images = exercises
    .flatMap(({ mediaUrls }) => mediaUrls)
    .map((path) => athlete.send('GET', path));
  expect(await Promise.all(images)).toMatchObject([{ status: 200 }, { status: 200 }]);
});
