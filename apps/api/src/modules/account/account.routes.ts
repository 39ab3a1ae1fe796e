import { accountDeletionSchema, passwordChangeSchema } from '@rackside/domain/auth';

import type { App, Context } from '../../context';
import { changePassword, deleteAccount } from './account.service';

export function accountRoutes(app: App, context: Context): void {
  app.post(
    '/account/password',
    { schema: { body: passwordChangeSchema } },
    async ({ user, body, ip }, reply) => {
      await changePassword(context, user, body, ip);
      return reply.code(204).send();
    },
  );

  app.delete('/account', { schema: { body: accountDeletionSchema } }, async ({ user }, reply) => {
    await deleteAccount(context, user);
    return reply.code(204).send();
  });
}
