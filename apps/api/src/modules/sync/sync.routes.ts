import { constants } from 'node:zlib';

import { pullQuerySchema, pushRequestSchema, type PushResponse } from '@rackside/domain/sync';

import type { App, Context } from '../../context';
import { pull } from './pull.service';
import { push } from './push.service';

const KILOBYTE = 1024;
const MAX_PUSH_BYTES = 8 * KILOBYTE * KILOBYTE;
const chunkSize = 128 * KILOBYTE;

// Most of what is left after a light pass is random ids, which no effort would shrink.
const compress = {
  threshold: 4 * KILOBYTE,
  zlibOptions: { chunkSize, level: 3 },
  brotliOptions: { chunkSize, params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
};

export function syncRoutes(app: App, context: Context): void {
  app.get(
    '/sync',
    { schema: { querystring: pullQuerySchema }, compress },
    async ({ user, query }, reply) => {
      const json = await pull(context, user, query);
      reply.type('application/json; charset=utf-8');
      return json;
    },
  );

  app.post(
    '/sync',
    { schema: { body: pushRequestSchema }, compress, bodyLimit: MAX_PUSH_BYTES },
    async ({ user, body }): Promise<PushResponse> => ({
      results: await push(context, user, body.items),
    }),
  );
}
