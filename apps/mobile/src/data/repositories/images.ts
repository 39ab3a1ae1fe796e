import { addDays, type Day } from '@rackside/domain/calendar';

import { athleteKey, UNSENT } from '../format';
import type { Reader, Writer } from '../localStore';
import type { Topic } from '../topics';
import { calendarWorkouts, routinesOf } from './routines';
import { allRows } from './rows';

/** A user's image: the path that an exercise names it by, and its content as a data URI. */
export type StoredImage = { path: string; dataUri: string };

export const UPLOADS_TOPIC: Topic = 'uploads';
export const MAX_CACHED_IMAGES = 200;
const UPCOMING_DAYS = 14;

const WAITING = `${UNSENT}images`;
const waitingKey = (path: string): string => UNSENT + path.slice(1);
const cachedKey = (ownerId: string, path: string): string => athleteKey(ownerId, path.slice(1));

/** The paths of the images that the server lacks, oldest first. */
export function waitingImages(reader: Reader): Promise<string[]> {
  return reader.get<string[]>(WAITING, []);
}

function cachedImages(reader: Reader, ownerId: string): Promise<string[]> {
  return reader.get<string[]>(athleteKey(ownerId, 'images'), []);
}

export async function findImage(
  reader: Reader,
  ownerId: string,
  path: string,
): Promise<string | null> {
  const waiting = await reader.get<string | null>(waitingKey(path), null);
  return waiting ?? reader.get<string | null>(cachedKey(ownerId, path), null);
}

export async function queueImages(writer: Writer, images: StoredImage[]): Promise<void> {
  if (images.length === 0) return;
  const waiting = new Set(await waitingImages(writer));
  for (const { path, dataUri } of images) {
    writer.put(waitingKey(path), dataUri);
    waiting.add(path);
  }
  writer.put(WAITING, [...waiting]);
  writer.touch(UPLOADS_TOPIC);
}

/** Keeps a copy of an image that the server has. The oldest copies make room. */
export async function cacheImage(
  writer: Writer,
  ownerId: string,
  { path, dataUri }: StoredImage,
): Promise<void> {
  const newestFirst = [...new Set([path, ...(await cachedImages(writer, ownerId))])];
  for (const old of newestFirst.splice(MAX_CACHED_IMAGES)) writer.remove(cachedKey(ownerId, old));
  writer.put(cachedKey(ownerId, path), dataUri);
  writer.put(athleteKey(ownerId, 'images'), newestFirst);
}

export async function confirmUpload(
  writer: Writer,
  ownerId: string,
  image: StoredImage,
): Promise<void> {
  await cacheImage(writer, ownerId, image);
  const others = (await waitingImages(writer)).filter((path) => path !== image.path);
  writer.put(WAITING, others);
  writer.remove(waitingKey(image.path));
  writer.touch(UPLOADS_TOPIC);
}

/** The images that the device lacks for the workouts ahead, then for the athlete's own routines. */
export async function imagesNeededSoon(
  reader: Reader,
  athleteId: string,
  today: Day,
): Promise<string[]> {
  const exercises = await allRows(reader, { table: 'exercises', athleteId }, { withDeleted: true });
  if (exercises.every(({ mediaUrls }) => mediaUrls.length === 0)) return [];

  const ahead = { from: today, to: addDays(today, UPCOMING_DAYS) };
  const workouts = await calendarWorkouts(reader, athleteId, ahead);
  const pathsOf = new Map(exercises.map(({ id, mediaUrls }) => [id, mediaUrls]));
  const needed = [
    ...workouts.map(({ routine }) => routine),
    ...(await routinesOf(reader, athleteId)),
  ]
    .flatMap((routine) => routine?.items ?? [])
    .flatMap(({ exerciseId }) => pathsOf.get(exerciseId) ?? []);

  const held = [...(await waitingImages(reader)), ...(await cachedImages(reader, athleteId))];
  return [...new Set(needed)].slice(0, MAX_CACHED_IMAGES).filter((path) => !held.includes(path));
}
