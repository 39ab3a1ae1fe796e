import { templateBySlug } from '@rackside/domain/library';

import { addUser, aWeighIn, startServer, upsert, type TestServer, type TestUser } from '../support';
import { FITNOTES_HEADER, historyOf, STRONG, STRONG_HEADER, upload } from './files';

const NOTHING = { sessions: [], customs: [], bodyWeights: {} };

let server: TestServer;
let user: TestUser;

beforeAll(async () => (server = await startServer()));
beforeEach(async () => (user = await addUser(server, 'athlete', 'Alex')));
afterAll(() => server.stop());

test('a preview reports what an import then does, and writes nothing', async () => {
  const { body: preview } = await upload(user, STRONG, 'unit=kg&dryRun=true');
  expect(preview).toMatchObject({
    source: 'Strong',
    workouts: 2,
    sets: 5,
    bodyWeights: 0,
    range: { from: '2025-10-06', to: '2025-10-21' },
    skipped: [{ line: 6, reason: 'Reps must be from 1 to 100' }],
    exercises: [
      { name: 'Bench Press (Barbell)', sets: 3, exerciseId: templateBySlug('bench-press').id },
      { name: 'Keg Press', exerciseId: null },
      { name: 'Ski Erg', exerciseId: null },
    ],
  });
  expect(await historyOf(user)).toEqual(NOTHING);
  expect((await upload(user, STRONG)).body).toEqual({ ...preview, id: expect.any(String) });
});

test('an import keeps kinds, RPE, durations, notes and the local day, and makes no routine', async () => {
  await upload(user, `\ufeff${STRONG}`, 'unit=kg&timeZone=Asia/Kolkata');
  expect((await historyOf(user)).sessions).toMatchObject([
    {
      name: 'Push, long',
      notes:
        'Hot day\nBench Press (Barbell): Wide grip\nKeg Press (line 6): Weight 45.0, Reps 140.0, Seconds 0.0',
      sets: [
        { kind: 'warmup', load: 40, reps: 20 },
        { kind: 'working', load: 82.5, rpe: 7.5 },
        { kind: 'failure', name: 'Keg Press' },
      ],
    },
    {
      date: '2025-10-21',
      startedAt: '2025-10-20T19:00:00.000Z',
      endedAt: '2025-10-20T19:25:00.000Z',
      notes: 'Ski Erg (set 1): Distance 2.5',
      sets: [{ kind: 'drop' }, { tracking: 'timed', durationSec: 600 }],
    },
  ]);
  expect((await user.pull()).routines).toEqual([]);
});

test('the same file adds nothing again, at the same moment or from another time zone', async () => {
  const answers = await Promise.all([upload(user, STRONG), upload(user, STRONG)]);
  expect(answers.map(({ body }) => body.sets).sort()).toEqual([0, 5]);
  expect((await upload(user, STRONG, 'unit=kg&timeZone=America/Lima')).body).toMatchObject({
    id: null,
    workouts: 0,
    sets: 0,
    knownWorkouts: 2,
  });
});

test('a later export adds only what is new, and its undo takes back only that', async () => {
  const earlier = `${FITNOTES_HEADER}\n2025-03-04,Deadlift,Back,100,5\n`;
  const later = `${earlier}2025-03-04,Deadlift,Back,110,3\n2025-03-06,Deadlift,Back,120,1`;
  await upload(user, earlier);
  const before = await historyOf(user);

  const { body } = await upload(user, later);
  expect(body).toMatchObject({ workouts: 1, sets: 2 });
  const after = await historyOf(user);
  expect(after.sessions.map(({ sets }) => sets.map(({ load }) => load))).toEqual([
    [100, 110],
    [120],
  ]);

  await user.call('DELETE', `/imports/${body.id}`);
  expect(await historyOf(user)).toEqual(before);
  await upload(user, later);
  expect(await historyOf(user)).toEqual(after);
});

test('an undone import leaves nothing, and the file can come in again in another unit', async () => {
  await upload(user, STRONG);
  const { imports } = await user.call('GET', '/imports');
  await user.call('DELETE', `/imports/${imports[0].id}`);
  expect(await historyOf(user)).toEqual(NOTHING);

  await upload(user, STRONG, 'unit=lb');
  expect((await historyOf(user)).sessions[0].sets[0].load).toBe(18.143695);
});

test('a failure part-way leaves nothing behind', async () => {
  await server.database.query('alter table imports add constraint full_up check (false) not valid');
  server.app.log.level = 'silent';
  const { status } = await upload(user, STRONG);
  await server.database.query('alter table imports drop constraint full_up');
  expect(status).toBe(500);
  expect(await historyOf(user)).toEqual(NOTHING);
});

test('the user’s own matches are taken, and remembered for the next export', async () => {
  await upload(user, STRONG, `unit=kg&matches=0:custom,1:${templateBySlug('overhead-press').id}`);
  await upload(user, STRONG.replaceAll('2025-10', '2025-11'));
  const { sessions, customs } = await historyOf(user);
  expect(customs).toEqual(['Bench Press (Barbell)', 'Ski Erg']);
  expect(sessions[2].sets.map(({ name }) => name)).toEqual([
    'Bench Press (Barbell)',
    'Bench Press (Barbell)',
    'Overhead press',
  ]);
});

test('a body weight that is already in the log stays, and the row is reported', async () => {
  await user.save([upsert('bodyWeights', aWeighIn(user, { date: '2025-01-20', weightKg: 80 }))]);
  const { body } = await upload(
    user,
    'date,weight_kg,fat_percent\n2025-01-20,71.5,\n2025-01-21,72,\n2025-01-22,7,',
  );
  expect(body).toMatchObject({ bodyWeights: 1, skipped: [{ line: 2 }, { line: 4 }] });
  expect((await historyOf(user)).bodyWeights).toEqual({ '2025-01-20': 80, '2025-01-21': 72 });

  await user.call('DELETE', `/imports/${body.id}`);
  expect((await historyOf(user)).bodyWeights).toEqual({ '2025-01-20': 80 });
});

test.each([
  ['no unit', () => STRONG, '', 400, /kg or lb/],
  ['an unknown time zone', () => STRONG, 'timeZone=Mars/Base', 400, /time zone/],
  ['an empty file', () => '', '', 400, /empty/],
  ['another table', () => 'Name,Price\nChalk,4', '', 400, /not a CSV export/],
  ['a missing column', () => STRONG.replace('Reps', 'Count'), '', 400, /Strong.*“Reps”/],
  ['a picture', () => new Uint8Array([0xff, 0xd8, 0xff, 0xe0]), '', 400, /not a CSV file/],
  ['a file past the limit', () => new Uint8Array(27e6), '', 413, /25 MB/],
])('%s gets a clear refusal', async (_case, file, query, status, message) => {
  expect(await upload(user, file(), query)).toEqual({
    status,
    body: { message: expect.stringMatching(message) },
  });
});

test.each([
  ['1900-01-01 00:10:00', 'Asia/Kolkata'],
  ['1900-01-01T00:10:00Z', 'America/Los_Angeles'],
  ['2999-12-31 23:30:00', 'America/Los_Angeles'],
])('%s in %s is out of range, and only its row is skipped', async (date, timeZone) => {
  const rows = [date, '2999-12-31T23:30:00+00:00'].map(
    (start) => `${start},A,1h,Squat,1,50,5,0,0,,,`,
  );
  const csv = [STRONG_HEADER, ...rows].join('\n');
  expect((await upload(user, csv, `unit=kg&timeZone=${timeZone}`)).body).toMatchObject({
    sets: 1,
    skipped: [{ line: 2, reason: 'The year must be from 1900 to 2999' }],
  });
});
