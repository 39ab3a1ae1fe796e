import { IMAGE_LIMITS } from '@rackside/domain/exercise';

import type { Context } from '../../context';
import { HttpError } from '../../errors';
import { findActor } from '../access/access.repository';
import { lockCaller } from '../access/access.service';
import type { Caller } from '../auth/auth.types';
import { countUploads, deleteUnused, findJpeg, insertJpeg } from './images.repository';
import { reencode } from './reencode';

/** Someone else's image and one that does not exist get the same answer. */
export async function readImage(
  { database }: Context,
  caller: Caller,
  path: string,
): Promise<Buffer> {
  const jpeg = await database.snapshot(async (tx) => {
    const { clientIds } = await findActor(tx, caller);
    return findJpeg(tx, [caller.id, ...clientIds], path);
  });
  if (!jpeg) throw new HttpError(404, 'That image was not found');
  return jpeg;
}

/** An image never changes, so sending one twice is harmless. */
export async function saveImage(
  { database }: Context,
  caller: Caller,
  path: string,
  upload: unknown,
): Promise<void> {
  const jpeg = await reencode(upload);
  await database.transaction(async (tx) => {
    await lockCaller(tx, caller.id);
    await deleteUnused(tx, caller.id);
    await insertJpeg(tx, caller.id, path, jpeg);
    if ((await countUploads(tx, caller.id)) > IMAGE_LIMITS.perAccount) {
      throw new HttpError(400, `An account can have at most ${IMAGE_LIMITS.perAccount} images`);
    }
  });
}
