import { randomBytes } from 'node:crypto';

import { createDatabase, runStatement, urlOf } from '../../dev/postgres';
import { migrate } from '../../src/db/migrate';

export type ScratchDatabase = { url: string; drop: () => Promise<void> };

/** A new database on the server that `DATABASE_URL` names. */
export async function createEmptyDatabase(): Promise<ScratchDatabase> {
  const name = `rackside_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(name);
  const drop = () => runStatement(urlOf('postgres'), `drop database ${name} with (force)`);
  return { url: urlOf(name), drop };
}

/** A new database, migrated. */
export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const { url, drop } = await createEmptyDatabase();
  await migrate(url).catch((error) => drop().then(() => Promise.reject(error)));
  return { url, drop };
}
