import type { User } from '@rackside/domain/account';
import { SERVER_WRITE } from '@rackside/domain/sync';

import { batchedLookUp } from '../../db/batchedLookUp';
import type { Queryable } from '../../db/database';
import { saveRows } from '../sync/rows.repository';
import type { Caller } from './auth.types';

export async function insertUser(tx: Queryable, user: User, passwordHash: string): Promise<void> {
  await tx.query('insert into sync_counters (owner_id) values ($1)', [user.id]);
  await saveRows(tx, [{ table: 'users', ownerId: user.id, writeId: SERVER_WRITE, row: user }]);
  await tx.query('insert into passwords (user_id, hash) values ($1, $2)', [user.id, passwordHash]);
}

export type Login = { userId: string; passwordHash: string };

export async function findLogin(db: Queryable, email: string): Promise<Login | undefined> {
  const [login] = await db.query<Login>(
    `select user_id as "userId", hash as "passwordHash"
     from users join passwords on user_id = id where email = $1`,
    [email],
  );
  return login;
}

type Token = Pick<Caller, 'id' | 'tokenHash' | 'expiresAt'>;

type NewToken = Omit<Token, 'id'> & { mayResetPasswordUntil: Date | null };

/** Gives `false` if the password has changed, or the account has gone, since `login` was read. */
export async function insertToken(
  db: Queryable,
  login: Login,
  token: NewToken,
  now: Date,
): Promise<boolean> {
  const { tokenHash, expiresAt, mayResetPasswordUntil } = token;
  const inserted = await db.query(
    `with expired as (delete from auth_tokens where user_id = $1 and expires_at <= $6)
     insert into auth_tokens (user_id, hash, expires_at, may_reset_password_until)
     select user_id, $3, $4, $5 from passwords where user_id = $1 and hash = $2 for share
     returning 1`,
    [login.userId, login.passwordHash, tokenHash, expiresAt, mayResetPasswordUntil, now],
  );
  return inserted.length > 0;
}

export const findCaller = batchedLookUp<Caller>(
  `select user_id as id, hash as "tokenHash", expires_at as "expiresAt",
     (select role from users where id = user_id),
     (select seq from sync_counters where owner_id = user_id)
   from auth_tokens where hash = any($1)`,
  (caller) => caller.tokenHash,
);

export async function extendToken(db: Queryable, { tokenHash, expiresAt }: Token): Promise<void> {
  await db.query('update auth_tokens set expires_at = $2 where hash = $1', [tokenHash, expiresAt]);
}

export async function deleteToken(db: Queryable, tokenHash: string): Promise<void> {
  await db.query('delete from auth_tokens where hash = $1', [tokenHash]);
}
