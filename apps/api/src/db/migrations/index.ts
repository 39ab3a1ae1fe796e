import type { Knex } from 'knex';

import { accounts } from './accounts';
import { coaching } from './coaching';
import { images } from './images';
import { imports } from './imports';
import { planning } from './planning';
import { rateLimits } from './rateLimits';
import { routineShares } from './routineShares';
import { signInCodes } from './signInCodes';
import { training } from './training';

/** In the order they run, by the name each is recorded under. Listed here so a bundle holds them. */
export const MIGRATIONS: Record<string, (db: Knex) => Promise<void>> = {
  accounts,
  planning,
  training,
  coaching,
  images,
  routineShares,
  signInCodes,
  rateLimits,
  imports,
};
