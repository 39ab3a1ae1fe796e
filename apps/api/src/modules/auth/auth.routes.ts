import {
  codeRequestSchema,
  codeVerifySchema,
  signInSchema,
  signUpSchema,
} from '@rackside/domain/auth';

import type { App, Context } from '../../context';
import { countAttempt, limitGuesses } from '../limits/limits.service';
import { signIn, signOut, signUp } from './auth.service';
import { sendCode, signInByCode } from './codes.service';

export function authRoutes(app: App, context: Context): void {
  const config = { public: true };

  app.post('/auth/signup', { config, schema: { body: signUpSchema } }, ({ body }) =>
    signUp(context, body),
  );

  app.post('/auth/signin', { config, schema: { body: signInSchema } }, ({ body, ip }) =>
    limitGuesses(context, { kind: 'password', account: body.email, ip }, () =>
      signIn(context, body),
    ),
  );

  app.post(
    '/auth/code',
    { config, schema: { body: codeRequestSchema } },
    async ({ body, ip, log }, reply) => {
      await countAttempt(context, { kind: 'codeRequest', account: body.email, ip });
      await sendCode(context, body.email, log);
      return reply.code(204).send();
    },
  );

  app.post('/auth/code/verify', { config, schema: { body: codeVerifySchema } }, ({ body, ip }) =>
    limitGuesses(context, { kind: 'code', account: body.email, ip }, () =>
      signInByCode(context, body),
    ),
  );

  app.post('/auth/signout', async ({ user }, reply) => {
    await signOut(context, user);
    return reply.code(204).send();
  });
}
