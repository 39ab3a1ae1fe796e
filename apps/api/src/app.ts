import { resolve } from 'node:path';
import { constants } from 'node:zlib';

import compress from '@fastify/compress';
import cors from '@fastify/cors';
import websocket from '@fastify/websocket';
import { fastify } from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';

import type { App, Context } from './context';
import { requireToken } from './middlewares/auth';
import { drainOnClose } from './middlewares/draining';
import { ignoreEmptyInput } from './middlewares/emptyInput';
import { answerError, answerNotFound } from './middlewares/errorHandler';
import { addSecurityHeaders } from './middlewares/securityHeaders';
import { serveWebApp } from './middlewares/webApp';
import { ROUTE_MODULES } from './modules';
import { createPasswords } from './modules/auth/passwords';
import { createAnnouncer } from './modules/realtime/announcer';

export type AppOptions = Pick<Context, 'database' | 'mailer' | 'clock'> & {
  /** The folder of a web export to serve beside the API. */
  webRoot?: string;
  /** The other origins whose pages may call the API. */
  corsOrigins?: (string | RegExp)[];
  /** The proxies that are believed when they name a client's address. */
  trustedProxies?: string[];
  /** Where faults are logged, if not to standard output. */
  logStream?: { write(line: string): void };
};

export const MAX_BODY_BYTES = 2 ** 20;
const MAX_SOCKET_MESSAGE_BYTES = 1024;
const MAX_UPLOAD_MS = 300_000;
// PostgreSQL quotes the offending row in these parts of an error.
const ROW_VALUES = ['err.detail', 'err.where'];

export async function buildApp({
  webRoot,
  corsOrigins = [],
  trustedProxies = [],
  logStream,
  ...options
}: AppOptions): Promise<App> {
  const app = fastify({
    logger: { level: 'warn', stream: logStream, redact: ROW_VALUES },
    trustProxy: trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: MAX_UPLOAD_MS,
  }).withTypeProvider<ZodTypeProvider>();
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(answerError);
  drainOnClose(app);
  ignoreEmptyInput(app);

  addSecurityHeaders(app);
  await app.register(cors, {
    origin: corsOrigins,
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    maxAge: 86_400,
  });
  await app.register(compress, {
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
  });
  await app.register(websocket, { options: { maxPayload: MAX_SOCKET_MESSAGE_BYTES } });

  const passwords = createPasswords();
  const announcer = createAnnouncer(options.database, app.log);
  app.addHook('onClose', () => Promise.all([passwords.close(), announcer.drained()]));

  const context: Context = { ...options, passwords, announce: announcer.announce };
  await app.register(async (api: App) => {
    requireToken(api, context);
    for (const addRoutes of ROUTE_MODULES) addRoutes(api, context);
  });

  if (webRoot) await app.register(serveWebApp, { root: resolve(webRoot) });
  else app.setNotFoundHandler(answerNotFound);
  return app;
}
