import { IMAGE_LIMITS, imagePath, MEGABYTE } from '@rackside/domain/exercise';
import type { FastifyReply } from 'fastify';

import type { App, Context } from '../../context';
import { acceptFiles } from '../../middlewares/fileBody';
import { idParams } from '../params';
import { readImage, saveImage } from './images.service';

const schema = { params: idParams };

// Access can end at any moment, so only the app's own store keeps a copy.
function sendJpeg(reply: FastifyReply, jpeg: Buffer): FastifyReply {
  return reply.type('image/jpeg').header('cache-control', 'no-store').send(jpeg);
}

export function imageRoutes(api: App, context: Context): void {
  void api.register(async (app: App) => {
    acceptFiles(app, `An uploaded image can be at most ${IMAGE_LIMITS.uploadMb} MB`);

    app.get('/images/:id', { schema }, async ({ user, params }, reply) =>
      sendJpeg(reply, await readImage(context, user, imagePath(params.id))),
    );

    app.put(
      '/images/:id',
      { schema, bodyLimit: IMAGE_LIMITS.uploadMb * MEGABYTE },
      async ({ user, params, body }, reply) => {
        const path = imagePath(params.id);
        await saveImage(context, user, path, body);
        return sendJpeg(reply, await readImage(context, user, path));
      },
    );
  });
}
