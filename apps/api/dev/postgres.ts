import { Client, escapeIdentifier } from 'pg';

import { readSettings } from '../src/config/settings';

/** Dev and tests fall back on a local server. Production has no default. */
export function databaseUrl(): string {
  return readSettings().DATABASE_URL || 'postgres://postgres:postgres@127.0.0.1:5432/rackside';
}

/** Another database on the same server. */
export function urlOf(databaseName: string): string {
  return Object.assign(new URL(databaseUrl()), { pathname: databaseName }).href;
}

const CONNECT_TIMEOUT_MS = 10_000;

export async function runStatement(url: string, statement: string): Promise<void> {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export function createDatabase(name: string): Promise<void> {
  const statement = `create database ${escapeIdentifier(name)} template template0 encoding 'UTF8'`;
  return runStatement(urlOf('postgres'), statement);
}
