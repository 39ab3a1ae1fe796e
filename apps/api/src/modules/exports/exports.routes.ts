import { exportFileName, exportRequestSchema } from '@rackside/domain/transfer';

import type { App, Context } from '../../context';
import { exportData, mailExport } from './exports.service';

const TYPES = { csv: 'text/csv', json: 'application/json' };

export function exportRoutes(app: App, context: Context): void {
  app.get(
    '/export',
    { schema: { querystring: exportRequestSchema } },
    ({ user, query: { format } }, reply) =>
      reply
        .type(`${TYPES[format]}; charset=utf-8`)
        .header('content-disposition', `attachment; filename="${exportFileName(format)}"`)
        .send(exportData(context, user.id, format)),
  );

  app.post(
    '/export/email',
    { schema: { body: exportRequestSchema } },
    async ({ user, ip, body }, reply) => {
      await mailExport(context, { userId: user.id, ip }, body.format);
      return reply.code(204).send();
    },
  );
}
