import type { Queryable } from '../../db/database';

type NewCode = { email: string; hash: string; guesses: number; expiresAt: Date };

/** Replaces any earlier code. Gives whether the address has an account. */
export async function saveCode(db: Queryable, code: NewCode): Promise<boolean> {
  const saved = await db.query(
    `insert into sign_in_codes (user_id, hash, guesses_left, expires_at)
     select id, $2, $3, $4 from users where email = $1 for key share
     on conflict (user_id) do update set hash = $2, guesses_left = $3, expires_at = $4
     returning 1`,
    [code.email, code.hash, code.guesses, code.expiresAt],
  );
  return saved.length > 0;
}

/** Uses up a guess at the live code of this address, and gives that code's hash. */
export async function spendGuess(
  db: Queryable,
  email: string,
  now: Date,
): Promise<string | undefined> {
  const [code] = await db.query<{ hash: string }>(
    `update sign_in_codes set guesses_left = guesses_left - 1
     from users where id = user_id and email = $1 and guesses_left > 0 and expires_at > $2
     returning hash`,
    [email, now],
  );
  return code?.hash;
}

/** Gives whether there was one, so that of two requests with the same code only one wins. */
export async function deleteCode(db: Queryable, userId: string): Promise<boolean> {
  const deleted = await db.query('delete from sign_in_codes where user_id = $1 returning 1', [
    userId,
  ]);
  return deleted.length > 0;
}
