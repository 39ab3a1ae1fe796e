import { createHmac } from 'node:crypto';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';

import { Piscina } from 'piscina';

import { HttpError } from '../../errors';

export type Passwords = {
  hash(password: string): Promise<string>;
  /** Takes as long without a hash, so that timing does not tell which accounts exist. */
  verify(password: string, hash: string | undefined): Promise<boolean>;
  close(): Promise<void>;
};

const COST = 10;
const MAX_WAITING = 200;
const IDLE_TIMEOUT_MS = 60_000;
const LOWEST_PRIORITY = 19;

/** bcrypt reads only 72 bytes, so it is given a digest of the whole password. */
function digestOf(password: string): string {
  return createHmac('sha256', 'rackside').update(password.normalize('NFKC')).digest('base64');
}

export function createPasswords(): Passwords {
  const pool = new Piscina({
    filename: join(__dirname, 'password.worker.js'),
    minThreads: 0,
    maxThreads: Math.ceil(availableParallelism() / 2),
    idleTimeout: IDLE_TIMEOUT_MS,
    niceIncrement: LOWEST_PRIORITY,
  });

  async function run<Result>(password: string, hash?: string): Promise<Result> {
    if (pool.queueSize >= MAX_WAITING) {
      throw new HttpError(429, 'Many people are signing in right now. Try again in a moment.');
    }
    return pool.run({ digest: digestOf(password), hash, cost: COST });
  }

  return {
    hash: (password) => run(password),
    verify: async (password, hash) => (await run(password, hash)) === true,
    close: () => pool.destroy(),
  };
}
