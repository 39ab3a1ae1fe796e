import { routineCopySchema } from '@rackside/domain/sharing';
import { z } from 'zod';

import type { App, Context } from '../../context';
import { limitLookUps } from '../limits/lookUps';
import { idParams } from '../params';
import { copyShare, previewShare, shareRoutine } from './shares.service';

const codeParams = z.object({ code: z.string() });

export function shareRoutes(app: App, context: Context): void {
  app.post('/routines/:id/share', { schema: { params: idParams } }, ({ user, params }) =>
    shareRoutine(context, user, params.id),
  );

  app.get('/routine-shares/:code', { schema: { params: codeParams } }, (request) =>
    limitLookUps(context, request, () => previewShare(context, request.params.code)),
  );

  app.post(
    '/routine-shares/:code/copy',
    { schema: { params: codeParams, body: routineCopySchema } },
    (request) =>
      limitLookUps(context, request, () =>
        copyShare(context, request.user, request.params.code, request.body),
      ),
  );
}
