import { signInSchema, signUpSchema } from '@rackside/domain/auth';

import type { App, Context } from '../../context';
import { signIn, signOut, signUp } from './auth.service';

export function authRoutes(app: App, context: Context): void {
  const config = { public: true };

  app.post('/auth/signup', { config, schema: { body: signUpSchema } }, ({ body }) =>
    signUp(context, body),
  );

  app.post('/auth/signin', { config, schema: { body: signInSchema } }, ({ body }) =>
    signIn(context, body),
  );

  app.post('/auth/signout', async ({ user }, reply) => {
    await signOut(context, user);
    return reply.code(204).send();
  });
}
