import type { PasswordChangeRequest } from '@rackside/domain/auth';

import type { Context } from '../../context';
import { HttpError } from '../../errors';
import { signedOut } from '../auth/auth.service';
import type { Caller } from '../auth/auth.types';
import { deleteCode } from '../auth/codes.repository';
import { forgetAttempts, limitGuesses } from '../limits/limits.service';
import { detachUser } from '../links/departure.service';
import { deleteUser, findCredentials, keepOnlyToken, replacePassword } from './account.repository';

export async function changePassword(
  context: Context,
  caller: Caller,
  { currentPassword, newPassword }: PasswordChangeRequest,
  ip: string,
): Promise<void> {
  const { database, passwords, clock } = context;
  const credentials = await findCredentials(database, caller, clock());
  if (!credentials) throw signedOut();
  const { email, passwordHash: oldHash, mayResetPassword } = credentials;

  if (currentPassword !== undefined) {
    await limitGuesses(context, { kind: 'password', account: email, ip }, async () => {
      const isRight = await passwords.verify(currentPassword, oldHash);
      if (!isRight) throw new HttpError(400, 'Your current password is wrong');
    });
  } else if (!mayResetPassword) {
    throw new HttpError(400, 'To set a password without your current one, sign in with a new code');
  }

  const newHash = await passwords.hash(newPassword);
  await database.transaction(async (tx) => {
    const isReplaced = await replacePassword(tx, caller.id, { oldHash, newHash });
    if (!isReplaced) throw new HttpError(400, 'Your password was changed a moment ago');
    await keepOnlyToken(tx, caller);
    await deleteCode(tx, caller.id);
    await forgetAttempts(tx, [email], 'password');
  });
}

export async function deleteAccount(context: Context, { id }: Caller): Promise<void> {
  const contacts = await context.database.transaction(async (tx) => {
    const touched = await detachUser(tx, context, id);
    const email = await deleteUser(tx, id);
    if (!email) throw signedOut();
    await forgetAttempts(tx, [id, email]);
    return touched;
  });
  context.announce(contacts);
}
