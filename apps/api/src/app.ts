import { constants } from 'node:zlib';

import compress from '@fastify/compress';
import cors from '@fastify/cors';
import websocket from '@fastify/websocket';
import { fastify } from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';

import type { App, Context } from './context';
import { requireToken } from './middlewares/auth';
import { answerError, answerNotFound } from './middlewares/errorHandler';
import { ROUTE_MODULES } from './modules';
import { createPasswords } from './modules/auth/passwords';
import { createAnnouncer } from './modules/realtime/announcer';

export type AppOptions = Pick<Context, 'database' | 'mailer' | 'clock'>;

const MAX_SOCKET_MESSAGE_BYTES = 1024;

export async function buildApp(options: AppOptions): Promise<App> {
  const app = fastify({ logger: { level: 'warn' } }).withTypeProvider<ZodTypeProvider>();
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(answerNotFound);

  await app.register(cors, { methods: ['GET', 'POST', 'PUT', 'DELETE'], maxAge: 86_400 });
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
  return app;
}
