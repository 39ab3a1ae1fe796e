import { assignRequestSchema } from '@rackside/domain/coaching';

import type { App, Context } from '../../context';
import { idParams } from '../params';
import { assign, missingMaxes } from './assignments.service';

export function assignmentRoutes(app: App, context: Context): void {
  app.post(
    '/programs/:id/assign',
    { schema: { params: idParams, body: assignRequestSchema } },
    ({ user, params, body }) => assign(context, user, params.id, body),
  );

  app.get('/programs/:id/missing-maxes', { schema: { params: idParams } }, ({ user, params }) =>
    missingMaxes(context, user, params.id),
  );
}
