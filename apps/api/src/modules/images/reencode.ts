import { IMAGE_LIMITS } from '@rackside/domain/exercise';
import sharp from 'sharp';

import { HttpError } from '../../errors';

const FORMATS = ['jpeg', 'png', 'webp'];
const MAX_MEGAPIXELS = 50;

function refuseUnreadable(): never {
  throw new HttpError(400, 'That file is not a JPEG, PNG or WebP image');
}

/** A fresh JPEG of the pixels alone, turned upright. Location and all other metadata stay behind. */
export async function reencode(upload: unknown): Promise<Buffer> {
  if (!Buffer.isBuffer(upload) || upload.length === 0) refuseUnreadable();
  const image = sharp(upload, { autoOrient: true });
  const { format, width, height } = await image.metadata().catch(refuseUnreadable);
  if (!FORMATS.includes(format)) refuseUnreadable();
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new HttpError(400, `An image can have at most ${MAX_MEGAPIXELS} megapixels`);
  }

  const side = IMAGE_LIMITS.longestSidePx;
  return image
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 80 })
    .toBuffer()
    .catch(refuseUnreadable);
}
