import { randomBytes } from 'node:crypto';

import { Client } from 'pg';

import { migrate } from '../../src/db/migrate';

export type ScratchDatabase = { url: string; drop: () => Promise<void> };

const SERVER_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@127.0.0.1:5432/rackside';

function urlOf(databaseName: string): string {
  return Object.assign(new URL(SERVER_URL), { pathname: databaseName }).href;
}

async function administer(statement: string): Promise<void> {
  const client = new Client(urlOf('postgres'));
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A new, migrated database on the server that `DATABASE_URL` names. */
export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const name = `rackside_test_${randomBytes(6).toString('hex')}`;
  await administer(`create database ${name} template template0 encoding 'UTF8'`);
  const drop = () => administer(`drop database ${name} with (force)`);
  await migrate(urlOf(name)).catch((error) => drop().then(() => Promise.reject(error)));
  return { url: urlOf(name), drop };
}
