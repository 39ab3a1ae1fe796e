import type { FastifyError } from 'fastify';

import type { App } from '../context';
import { HttpError } from '../errors';

/** Hands routes their body as bytes, whatever type it claims, and words the refusal of a large one. */
export function acceptFiles(app: App, tooLarge: string): void {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
  app.setErrorHandler((error: FastifyError) => {
    throw error.code === 'FST_ERR_CTP_BODY_TOO_LARGE' ? new HttpError(413, tooLarge) : error;
  });
}
