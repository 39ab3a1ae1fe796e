import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

import type { Database } from './db/database';
import type { Passwords } from './modules/auth/passwords';
import type { Mailer } from './modules/mail/mail.types';
import type { Announce } from './modules/realtime/announcer';

export type Clock = () => Date;

/** What every service is handed. */
export type Context = {
  database: Database;
  /** `null` when mail is not set up. */
  mailer: Mailer | null;
  clock: Clock;
  passwords: Passwords;
  announce: Announce;
};

export type App = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;
