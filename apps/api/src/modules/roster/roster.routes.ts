import { rosterQuerySchema, type RosterResponse } from '@rackside/domain/review';

import type { App, Context } from '../../context';
import { listClients } from './roster.service';

export function rosterRoutes(app: App, context: Context): void {
  app.get(
    '/coach/clients',
    { schema: { querystring: rosterQuerySchema } },
    async ({ user, query }): Promise<RosterResponse> => ({
      clients: await listClients(context, user, query.today),
    }),
  );
}
