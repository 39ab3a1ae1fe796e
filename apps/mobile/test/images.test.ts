import { randomUUID } from 'node:crypto';

import { imagePath } from '@rackside/domain/exercise';

import {
  cacheImage,
  findImage,
  MAX_CACHED_IMAGES,
  queueImages,
  waitingImages,
  type StoredImage,
} from '@/data/repositories/images';
import { ApiError, unreachable, type ApiCall } from '@/services/api';
import { startImageSync } from '@/sync/imageSync';

import { Gym, routineDraft, sessionDraft, setDraft, settle, workoutDraft, type TestPhone } from '.';
import { forever } from './device/fakeDisk';
import { clientOver } from './device/transport';

let gym: Gym;
let phone: TestPhone;
let onServer: Map<string, unknown>;
let beforeAnswering: (call: ApiCall) => unknown;
let stopImageSync: () => void;

async function serveImage(call: ApiCall): Promise<unknown> {
  if (!phone.isOnline) throw unreachable();
  await beforeAnswering(call);
  if (call.method === 'PUT') onServer.set(call.path, call.body);
  if (!onServer.has(call.path)) throw new ApiError(404, 'That image was not found');
  return onServer.get(call.path);
}

function startSyncingImages(): Promise<void> {
  stopImageSync = startImageSync({
    ...phone.account,
    api: clientOver({ send: serveImage, listen: () => () => {} }),
    clock: gym.clock,
    onFailure: (error) => phone.failures.push(error),
  });
  return settle();
}

beforeEach(async () => {
  gym = new Gym();
  phone = await gym.newPhone();
  onServer = new Map();
  beforeAnswering = () => {};
  await startSyncingImages();
});

const JPEG = { bytes: new Uint8Array([1, 2, 3]).buffer, dataUri: 'data:image/jpeg;base64,AQID' };
const anImage = (): StoredImage => ({ path: imagePath(randomUUID()), dataUri: JPEG.dataUri });
const onPhone = (path: string) => phone.read((reader) => findImage(reader, phone.id, path));

async function addImage(): Promise<string> {
  const image = anImage();
  await phone.account.store.write((writer) => queueImages(writer, [image]));
  await settle();
  return image.path;
}

async function planWorkoutShowing(path: string): Promise<void> {
  const { exercises, routines, scheduledWorkouts } = phone.repositories;
  const { id: exerciseId } = await exercises.save({
    id: randomUUID(),
    ownerId: phone.id,
    name: 'Sled push',
    primaryMuscle: 'quads',
    equipment: 'other',
    mediaUrls: [path],
  });
  const items = [{ id: randomUUID(), exerciseId, order: 0, sets: 3, reps: 5, restSec: 90 }];
  await scheduledWorkouts.save(workoutDraft(await routines.save(routineDraft(phone, { items }))));
  await settle();
}

describe('an image added on the device', () => {
  it('outlives being offline, a restart and signing out, and then uploads', async () => {
    await phone.setOnline(false);
    const path = await addImage();
    stopImageSync();
    await phone.launch();
    await phone.device.signOut();

    await phone.setOnline(true);
    await phone.signIn(gym.loginOf(phone));
    await startSyncingImages();

    expect([...new Uint8Array(onServer.get(path) as ArrayBuffer)]).toEqual([1, 2, 3]);
    expect(await phone.read(waitingImages)).toEqual([]);
    expect(await onPhone(path)).toBe(JPEG.dataUri);
  });

  it('does not hold up a set while it uploads', async () => {
    beforeAnswering = forever;
    const path = await addImage();

    const session = await phone.repositories.sessions.save(sessionDraft(phone));
    await phone.repositories.setLogs.save(setDraft(session));
    await settle();

    expect((await phone.queue()).pending).toEqual([]);
    expect(await phone.read(waitingImages)).toEqual([path]);
  });

  it('is tried again quietly after a server fault', async () => {
    beforeAnswering = jest.fn().mockRejectedValueOnce(new ApiError(503, 'Down'));
    const path = await addImage();
    expect(onServer.has(path)).toBe(false);

    await gym.clock.advance(2_000);

    expect(onServer.has(path)).toBe(true);
    expect(phone.failures).toEqual([]);
  });

  it('is kept and reported once when refused, and the next one still goes', async () => {
    const refusal = new ApiError(400, 'That file is not a JPEG, PNG or WebP image');
    await phone.setOnline(false);
    const [refused, next] = [await addImage(), await addImage()];
    beforeAnswering = ({ path }) => path === refused && Promise.reject(refusal);

    await phone.setOnline(true);
    await gym.clock.advance(60_000);

    expect([...onServer.keys()]).toEqual([next]);
    expect(await phone.read(waitingImages)).toEqual([refused]);
    expect(phone.failures).toEqual([refusal]);
  });
});

describe('the cache', () => {
  it('gets the image of an upcoming workout, even one that is uploaded late', async () => {
    const { path } = anImage();
    await planWorkoutShowing(path);
    expect(await onPhone(path)).toBeNull();

    onServer.set(path, JPEG.bytes);
    await gym.clock.advance(60_000);

    expect(await onPhone(path)).toBe(JPEG.dataUri);
  });

  it('drops its oldest image to make room, but never one that is still to upload', async () => {
    await phone.setOnline(false);
    const waiting = await addImage();
    const images = Array.from({ length: MAX_CACHED_IMAGES + 1 }, anImage);
    await phone.account.store.write(async (writer) => {
      for (const image of images) await cacheImage(writer, phone.id, image);
    });

    const kept = await Promise.all([waiting, images[0]!.path, images[1]!.path].map(onPhone));
    expect(kept).toEqual([JPEG.dataUri, null, JPEG.dataUri]);
  });
});
