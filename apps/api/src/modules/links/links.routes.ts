import { coachLookupQuerySchema, linkRequestSchema } from '@rackside/domain/coaching';

import type { App, Context } from '../../context';
import { limitLookUps } from '../limits/lookUps';
import { idParams } from '../params';
import { linkCoach, lookUpCoach, unlink } from './links.service';

export function linkRoutes(app: App, context: Context): void {
  app.get('/links/lookup', { schema: { querystring: coachLookupQuerySchema } }, (request) =>
    limitLookUps(context, request, () => lookUpCoach(context, request.user, request.query.shareId)),
  );

  app.post('/links', { schema: { body: linkRequestSchema } }, (request) =>
    limitLookUps(context, request, () => linkCoach(context, request.user, request.body)),
  );

  app.delete('/links/:id', { schema: { params: idParams } }, async ({ user, params }, reply) => {
    await unlink(context, user, params.id);
    return reply.code(204).send();
  });
}
