import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import { exportFileName, type ExportFormat } from '@rackside/domain/transfer';

import type { Context } from '../../context';
import { HttpError } from '../../errors';
import { countAttempt } from '../limits/limits.service';
import { csvExport } from './csvExport';
import { findOwned } from './exports.repository';
import { jsonExport } from './jsonExport';

const WRITERS = { csv: csvExport, json: jsonExport };
const LARGEST_PLAIN_ATTACHMENT = 5_000_000;

export function exportData({ database }: Context, userId: string, format: ExportFormat): Readable {
  return Readable.from(WRITERS[format](database, userId), { objectMode: false });
}

export async function mailExport(
  context: Context,
  { userId, ip }: { userId: string; ip: string },
  format: ExportFormat,
): Promise<void> {
  if (!context.mailer)
    throw new HttpError(
      400,
      'E-mail is not set up on this server. Download the export in a browser instead.',
    );
  await countAttempt(context, { kind: 'mailedExport', account: userId, ip });

  const [user] = await findOwned(context.database, 'users', userId);
  const content = await buffer(exportData(context, userId, format));
  const filename = exportFileName(format);
  await context.mailer.send({
    to: user!.email!,
    subject: 'Your Rackside export',
    text: 'The export that you asked for in Rackside is attached.',
    attachments: [
      content.length > LARGEST_PLAIN_ATTACHMENT
        ? { filename: `${filename}.gz`, content: await promisify(gzip)(content) }
        : { filename, content },
    ],
  });
}
