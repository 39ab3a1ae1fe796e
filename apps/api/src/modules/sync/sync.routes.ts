import { pullQuerySchema, pushRequestSchema, type PushResponse } from '@rackside/domain/sync';

import type { App, Context } from '../../context';
import { pull } from './pull.service';
import { push } from './push.service';

const MAX_PUSH_BYTES = 8 * 1024 * 1024;

export function syncRoutes(app: App, context: Context): void {
  app.get('/sync', { schema: { querystring: pullQuerySchema } }, async ({ user, query }, reply) => {
    const json = await pull(context, user, query);
    reply.type('application/json; charset=utf-8');
    return json;
  });

  app.post(
    '/sync',
    { schema: { body: pushRequestSchema }, bodyLimit: MAX_PUSH_BYTES },
    async ({ user, body }): Promise<PushResponse> => ({
      results: await push(context, user, body.items),
    }),
  );
}
