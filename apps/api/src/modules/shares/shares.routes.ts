import { routineCopySchema } from '@rackside/domain/sharing';
import { z } from 'zod';

import type { App, Context } from '../../context';
import { idParams } from '../params';
import { copyShare, previewShare, shareRoutine } from './shares.service';

const codeParams = z.object({ code: z.string() });

export function shareRoutes(app: App, context: Context): void {
  app.post('/routines/:id/share', { schema: { params: idParams } }, ({ user, params }) =>
    shareRoutine(context, user, params.id),
  );

  app.get('/routine-shares/:code', { schema: { params: codeParams } }, ({ params }) =>
    previewShare(context, params.code),
  );

  app.post(
    '/routine-shares/:code/copy',
    { schema: { params: codeParams, body: routineCopySchema } },
    ({ user, params, body }) => copyShare(context, user, params.code, body),
  );
}
