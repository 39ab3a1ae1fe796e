import { localDay } from '@rackside/domain/calendar';

import type { LocalStore } from '@/data/localStore';
import {
  cacheImage,
  confirmUpload,
  findImage,
  imagesNeededSoon,
  UPLOADS_TOPIC,
  waitingImages,
} from '@/data/repositories/images';
import { topicOf } from '@/data/topics';
import { ApiError, hasStatus, type ApiClient } from '@/services/api';
import { getImage, putImage } from '@/services/api/images';

import { createAlarm, type Clock } from './clock';
import { oneAtATime } from './oneAtATime';
import { retryDelay } from './push';
import type { SyncEngine } from './syncEngine';

type Source = { store: LocalStore; api: ApiClient };

/** An image as a data URI: from the device if it is there, or else fetched and kept. */
export async function loadImage(
  { store, api }: Source,
  ownerId: string,
  path: string,
): Promise<string> {
  const held = await store.read((reader) => findImage(reader, ownerId, path));
  if (held) return held;
  const dataUri = await getImage(api, path);
  await store.write((writer) => cacheImage(writer, ownerId, { path, dataUri }));
  return dataUri;
}

async function upload({ store, api }: Source, path: string): Promise<void> {
  const dataUri = await putImage(api, path, await loadImage({ store, api }, store.userId, path));
  await store.write((writer) => confirmUpload(writer, store.userId, { path, dataUri }));
}

type Options = Source & {
  sync: Pick<SyncEngine, 'state'>;
  clock: Clock;
  /** Hears once of each image that the server refused or the device could not store. */
  onFailure(error: unknown): void;
};

/**
 * Uploads the images added on this device and fetches those of upcoming workouts, until the
 * returned function is called. It has its own queue so that a slow image never holds up a set.
 */
export function startImageSync({ sync, clock, onFailure, ...source }: Options): () => void {
  const { store } = source;
  const backOff = createAlarm(clock);
  const reported = new Set<string>();
  let failedRounds = 0;
  let isStopped = false;

  const isOnline = (): boolean => !isStopped && sync.state.getState().online !== false;

  /** Resolves with whether every image got through. One that fails does not stop the next. */
  async function transferEach(paths: string[], transfer: (path: string) => Promise<unknown>) {
    let isComplete = true;
    for (const path of paths) {
      if (!isOnline()) return false;
      await transfer(path).catch((error) => {
        isComplete = false;
        const isRoutine = error instanceof ApiError && !hasStatus(error, 400, 413);
        if (isRoutine || isStopped || reported.has(path)) return;
        reported.add(path);
        onFailure(error);
      });
    }
    return isComplete;
  }

  const round = oneAtATime(async () => {
    if (!isOnline()) return;
    backOff.clear();
    const waiting = await store.read(waitingImages);
    const sentAll = await transferEach(waiting, (path) => upload(source, path));

    const today = localDay(new Date(clock.now()));
    const needed = await store.read((reader) => imagesNeededSoon(reader, store.userId, today));
    const gotAll = await transferEach(needed, (path) => loadImage(source, store.userId, path));

    failedRounds = sentAll && gotAll ? 0 : failedRounds + 1;
    if (failedRounds > 0 && isOnline()) backOff.set(retryDelay(failedRounds), catchUp);
  });

  function catchUp(): void {
    round().catch(onFailure);
  }

  const watched = [
    UPLOADS_TOPIC,
    topicOf(store.userId, 'exercises'),
    topicOf(store.userId, 'routines'),
    topicOf(store.userId, 'scheduledWorkouts'),
  ];
  const subscriptions = [
    store.subscribe((topics) => {
      if (watched.some((topic) => topics.has(topic))) catchUp();
    }),
    sync.state.subscribe(({ online }, before) => {
      if (online !== before.online) catchUp();
    }),
  ];
  catchUp();

  return () => {
    isStopped = true;
    backOff.clear();
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
