import type { Queryable } from '../../db/database';
import type { Caller } from '../auth/auth.types';

export type Credentials = { email: string; passwordHash: string; mayResetPassword: boolean };

export async function findCredentials(
  db: Queryable,
  caller: Caller,
  now: Date,
): Promise<Credentials | undefined> {
  const [credentials] = await db.query<Credentials>(
    `select u.email, p.hash as "passwordHash",
       (t.may_reset_password_until > $2) is true as "mayResetPassword"
     from auth_tokens t
     join users u on u.id = t.user_id
     join passwords p on p.user_id = t.user_id
     where t.hash = $1`,
    [caller.tokenHash, now],
  );
  return credentials;
}

/** Gives `false` if the password is no longer `oldHash`. */
export async function replacePassword(
  tx: Queryable,
  userId: string,
  { oldHash, newHash }: { oldHash: string; newHash: string },
): Promise<boolean> {
  const replaced = await tx.query(
    'update passwords set hash = $3 where user_id = $1 and hash = $2 returning 1',
    [userId, oldHash, newHash],
  );
  return replaced.length > 0;
}

/** Leaves the caller's token as the only one, and an ordinary one. */
export async function keepOnlyToken(tx: Queryable, { id, tokenHash }: Caller): Promise<void> {
  await tx.query(
    `with others as (delete from auth_tokens where user_id = $1 and hash <> $2)
     update auth_tokens set may_reset_password_until = null where hash = $2`,
    [id, tokenHash],
  );
}

/** Everything that the user owns goes by cascade. Gives the address, unless they were gone. */
export async function deleteUser(tx: Queryable, userId: string): Promise<string | undefined> {
  const [user] = await tx.query<{ email: string }>(
    'delete from users where id = $1 returning email',
    [userId],
  );
  return user?.email;
}
