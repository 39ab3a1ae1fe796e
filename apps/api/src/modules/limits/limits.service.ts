import type { Context } from '../../context';
import type { Queryable } from '../../db/database';
import { HttpError } from '../../errors';
import { hashOf } from '../../hash';
import { MINUTE_MS, minutesAfter } from '../../time';
import { addAttempt, deleteTallies, findTallies } from './limits.repository';
import { RATE_LIMITS, type AttemptKind } from './rateLimits';

/** `account` is a user's id, or the e-mail address that was typed, whether or not it has one. */
export type Attempt = { kind: AttemptKind; account: string; ip: string };

function tooManyAttempts(waitMs: number): HttpError {
  const minutes = Math.ceil(waitMs / MINUTE_MS);
  const words = new Intl.RelativeTimeFormat('en');
  const when =
    minutes > 60 ? words.format(Math.ceil(minutes / 60), 'hour') : words.format(minutes, 'minute');
  return new HttpError(429, `Too many attempts. Try again ${when}.`);
}

async function enforce(
  context: Context,
  { kind, account, ip }: Attempt,
  step: 'check' | 'count',
): Promise<void> {
  const { minutes, perAccount, perAddress } = RATE_LIMITS[kind];
  const now = context.clock();
  const accountHash = hashOf(account);
  const query = { kind, subjectHashes: [accountHash, hashOf(ip)], now };

  const tallies = await (step === 'count'
    ? addAttempt(context.database, query, minutesAfter(now, minutes))
    : findTallies(context.database, query));
  const spent = tallies.find(
    ({ subjectHash, count }) => count >= (subjectHash === accountHash ? perAccount : perAddress),
  );
  if (spent) throw tooManyAttempts(Date.parse(spent.expiresAt) - now.getTime());
}

/** Counts an attempt, or refuses it. A refused one is not counted against the shared address. */
export async function countAttempt(context: Context, attempt: Attempt): Promise<void> {
  await enforce(context, attempt, 'check');
  await enforce(context, attempt, 'count');
}

/** Runs `guess`, and counts it only if it is refused. */
export async function limitGuesses<Result>(
  context: Context,
  attempt: Attempt,
  guess: () => Promise<Result>,
): Promise<Result> {
  await enforce(context, attempt, 'check');
  const result = await guess().catch(async (error: unknown) => {
    if (error instanceof HttpError && error.statusCode !== 429)
      await enforce(context, attempt, 'count');
    throw error;
  });
  // Guesses sent all at once pass the first check together.
  await enforce(context, attempt, 'check');
  return result;
}

export function forgetAttempts(
  db: Queryable,
  accounts: string[],
  kind?: AttemptKind,
): Promise<void> {
  return deleteTallies(db, accounts.map(hashOf), kind ? [kind] : Object.keys(RATE_LIMITS));
}
