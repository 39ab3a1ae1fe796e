import { coachLookupQuerySchema, linkRequestSchema } from '@rackside/domain/coaching';

import type { App, Context } from '../../context';
import { idParams } from '../params';
import { linkCoach, lookUpCoach, unlink } from './links.service';

export function linkRoutes(app: App, context: Context): void {
  app.get('/links/lookup', { schema: { querystring: coachLookupQuerySchema } }, ({ user, query }) =>
    lookUpCoach(context, user, query.shareId),
  );

  app.post('/links', { schema: { body: linkRequestSchema } }, ({ user, body }) =>
    linkCoach(context, user, body),
  );

  app.delete('/links/:id', { schema: { params: idParams } }, async ({ user, params }, reply) => {
    await unlink(context, user, params.id);
    return reply.code(204).send();
  });
}
