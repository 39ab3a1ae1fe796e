import { randomUUID } from 'node:crypto';

import { IMAGE_LIMITS, imagePath, MEGABYTE } from '@rackside/domain/exercise';
import sharp, { type Sharp } from 'sharp';

import {
  aDay,
  anExercise,
  anItem,
  aProgram,
  aRoutine,
  edit,
  link,
  signUp,
  startServer,
  upsert,
  type TestServer,
  type TestUser,
} from './support';

let server: TestServer;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

const newPath = (): string => imagePath(randomUUID());
const newCoach = (): Promise<TestUser> => signUp(server.url, { role: 'coach' });
const picture = (width: number, height = 30): Sharp =>
  sharp({ create: { width, height, channels: 3, background: 'tomato' } }).jpeg();

function put(user: TestUser, path: string, file: Buffer): Promise<Response> {
  const headers = { authorization: `Bearer ${user.token}`, 'content-type': 'image/jpeg' };
  return fetch(server.url + path, { method: 'PUT', headers, body: new Uint8Array(file) });
}

/** Images are told apart by their width. */
async function upload(user: TestUser, width: number, path = newPath()): Promise<string> {
  await put(user, path, await picture(width).toBuffer());
  return path;
}

async function widthSeenBy(user: TestUser, path: string): Promise<number | 'not found'> {
  const headers = { authorization: `Bearer ${user.token}` };
  const response = await fetch(server.url + path, { headers });
  if (response.status === 404) return 'not found';
  return (await sharp(await response.arrayBuffer()).metadata()).width;
}

/** Links a new client, and assigns them a program with an exercise that names the image. */
async function clientGiven(coach: TestUser, path: string) {
  const client = await signUp(server.url);
  const linkId = await link(client, coach);
  const exercise = anExercise(coach, { mediaUrls: [path] });
  const program = aProgram(coach);
  const items = [anItem({ exerciseId: exercise.id })];
  const routine = aRoutine(coach, { programId: program.id, items });
  await coach.save([
    upsert('exercises', exercise),
    upsert('programs', program),
    upsert('routines', routine),
    edit('programs', program, { days: [aDay(routine, 1, 0)] }),
  ]);
  await coach.call('POST', `/programs/${program.id}/assign`, {
    assignmentId: randomUUID(),
    athleteIds: [client.id],
    startDate: '2027-03-08',
  });
  return { client, linkId, exercise };
}

describe('uploading an image', () => {
  let owner: TestUser;
  beforeAll(async () => {
    owner = await signUp(server.url);
  });

  it('shrinks it, turns it upright and drops its location', async () => {
    const fromCamera = await picture(2160, 1080)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
      .toBuffer();
    expect((await sharp(fromCamera).metadata()).exif).toBeDefined();

    const response = await put(owner, newPath(), fromCamera);

    const stored = await sharp(await response.arrayBuffer()).metadata();
    expect(stored).toMatchObject({ format: 'jpeg', width: 540, height: 1080 });
    expect(stored.exif).toBeUndefined();
  });

  it('is harmless to repeat, and never replaces the image', async () => {
    const path = newPath();
    const file = await picture(41).toBuffer();
    const answers = await Promise.all([put(owner, path, file), put(owner, path, file)]);
    await upload(owner, 99, path);

    expect(answers.map(({ status }) => status)).toEqual([200, 200]);
    expect(await widthSeenBy(owner, path)).toBe(41);
  });

  const NOT_AN_IMAGE = 'That file is not a JPEG, PNG or WebP image';
  const SVG = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  it.each([
    ['an empty file', async () => Buffer.alloc(0), 400, NOT_AN_IMAGE],
    ['text', async () => Buffer.from('3 x 5 at 100 kg'), 400, NOT_AN_IMAGE],
    ['an SVG', async () => Buffer.from(SVG), 400, NOT_AN_IMAGE],
    [
      'half a JPEG',
      async () => (await picture(900, 900).toBuffer()).subarray(0, 1500),
      400,
      NOT_AN_IMAGE,
    ],
    [
      'too many pixels',
      () => picture(8000, 6500).toBuffer(),
      400,
      'An image can have at most 50 megapixels',
    ],
    [
      'too many bytes',
      async () => Buffer.alloc(IMAGE_LIMITS.uploadMb * MEGABYTE + 1),
      413,
      'An uploaded image can be at most 5 MB',
    ],
  ])('refuses %s in plain words', async (_what, file, status, message) => {
    const path = newPath();
    const response = await put(owner, path, await file());

    expect([response.status, await response.json()]).toEqual([status, { message }]);
    expect(await widthSeenBy(owner, path)).toBe('not found');
  });

  it('stops at the account’s limit, until old images that no exercise uses make room', async () => {
    const hoarder = await signUp(server.url);
    const inUse = await upload(hoarder, 41);
    await hoarder.save([upsert('exercises', anExercise(hoarder, { mediaUrls: [inUse] }))]);
    await server.database.query(
      'insert into images (owner_id, path) select $1, generate_series(2, $2)',
      [hoarder.id, IMAGE_LIMITS.perAccount],
    );
    const refused = await put(hoarder, newPath(), await picture(42).toBuffer());
    expect(await refused.json()).toEqual({ message: 'An account can have at most 1500 images' });

    await server.database.query(
      `update images set created_at = now() - interval '31 days' where owner_id = $1`,
      [hoarder.id],
    );

    expect(await widthSeenBy(hoarder, await upload(hoarder, 43))).toBe(43);
    expect(await widthSeenBy(hoarder, inUse)).toBe(41);
  });
});

describe('reading an image', () => {
  it('needs a token', async () => {
    const path = await upload(await signUp(server.url), 41);
    expect((await fetch(server.url + path)).status).toBe(401);
  });

  it('is open to the owner’s coach only while they are linked', async () => {
    const [athlete, coach] = await Promise.all([signUp(server.url), newCoach()]);
    const [athletes, coaches] = await Promise.all([upload(athlete, 41), upload(coach, 42)]);
    const linkId = await link(athlete, coach);
    expect(await widthSeenBy(coach, athletes)).toBe(41);
    expect(await widthSeenBy(athlete, coaches)).toBe('not found');

    await athlete.call('DELETE', `/links/${linkId}`);

    expect(await widthSeenBy(coach, athletes)).toBe('not found');
  });

  it('is not granted by naming its path, claiming a copy, or assigning it on', async () => {
    const [owner, stranger] = await Promise.all([signUp(server.url), newCoach()]);
    const path = await upload(owner, 41);
    const original = anExercise(owner, { mediaUrls: [path] });
    await owner.save([upsert('exercises', original)]);

    const claim = anExercise(stranger, { mediaUrls: [path], sourceId: original.id });
    await stranger.push(upsert('exercises', claim));
    const { client } = await clientGiven(stranger, path);

    expect(await widthSeenBy(stranger, path)).toBe('not found');
    expect(await widthSeenBy(client, path)).toBe('not found');
  });

  it('reaches a client who was given the exercise before the upload', async () => {
    const coach = await newCoach();
    const path = newPath();
    const { client } = await clientGiven(coach, path);
    await upload(client, 99, path);
    expect(await widthSeenBy(coach, path)).toBe('not found');

    await upload(coach, 41, path);

    expect(await widthSeenBy(client, path)).toBe(41);
  });

  it('reaches a client when the coach adds it to the exercise later', async () => {
    const coach = await newCoach();
    const { client, exercise } = await clientGiven(coach, await upload(coach, 41));
    const added = await upload(coach, 42);
    expect(await widthSeenBy(client, added)).toBe('not found');

    await coach.save([edit('exercises', exercise, { mediaUrls: [added] })]);

    expect(await widthSeenBy(client, added)).toBe(42);
  });

  it('outlasts the link and the coach, and ends with its last holder', async () => {
    const coach = await newCoach();
    const path = await upload(coach, 41);
    const { client, linkId } = await clientGiven(coach, path);

    await client.call('DELETE', `/links/${linkId}`);
    expect(await widthSeenBy(client, path)).toBe(41);

    await coach.call('DELETE', '/account', { confirm: 'DELETE' });
    expect(await widthSeenBy(client, path)).toBe(41);
    const holders = await server.database.query<{ owner_id: string; file_id: string }>(
      'select owner_id, file_id from images where path = $1',
      [path],
    );
    expect(holders.map((holder) => holder.owner_id)).toEqual([client.id]);

    await client.call('DELETE', '/account', { confirm: 'DELETE' });
    expect(
      await server.database.query('select from image_files where id = $1', [holders[0]?.file_id]),
    ).toEqual([]);
  });
});
