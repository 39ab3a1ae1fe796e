import { isUtf8 } from 'node:buffer';

import { MEGABYTE } from '@rackside/domain/exercise';
import { IMPORT_TOO_LARGE, importQuerySchema, MAX_IMPORT_MB } from '@rackside/domain/transfer';

import type { App, Context } from '../../context';
import { HttpError } from '../../errors';
import { acceptFiles } from '../../middlewares/fileBody';
import { idParams } from '../params';
import { importFile, listImports } from './imports.service';
import { undoImport } from './undo.service';

const bodyLimit = MAX_IMPORT_MB * MEGABYTE;
// A file takes many times its own size in memory while it is read.
const MAX_BYTES_AT_ONCE = 2 * bodyLimit;

function textOf(file: Buffer): string {
  if (isUtf8(file) && !file.includes(0)) return new TextDecoder().decode(file);
  throw new HttpError(
    400,
    'This is not a CSV file in UTF-8. In a spreadsheet, save it as “CSV UTF-8”.',
  );
}

export function importRoutes(api: App, context: Context): void {
  let bytesBeingRead = 0;

  api.get('/imports', ({ user }) => listImports(context, user.id));

  api.delete('/imports/:id', { schema: { params: idParams } }, async ({ user, params }, reply) => {
    await undoImport(context, user.id, params.id);
    return reply.code(204).send();
  });

  void api.register(async (app: App) => {
    acceptFiles(app, IMPORT_TOO_LARGE);

    app.post(
      '/imports',
      { schema: { querystring: importQuerySchema }, bodyLimit },
      async ({ user, query, body }) => {
        const file = (body as Buffer | undefined) ?? Buffer.alloc(0);
        if (bytesBeingRead + file.length > MAX_BYTES_AT_ONCE) {
          throw new HttpError(429, 'Other large imports are under way. Try again in a minute.');
        }
        bytesBeingRead += file.length;
        try {
          return await importFile(context, user.id, textOf(file), query);
        } finally {
          bytesBeingRead -= file.length;
        }
      },
    );
  });
}
