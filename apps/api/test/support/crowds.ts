import { randomUUID } from 'node:crypto';

import type { Role } from '@rackside/domain/account';

import type { Context } from '../../src/context';
import { signUp } from '../../src/modules/auth/auth.service';
import type { TestServer } from './servers';
import { connectAs, link, type TestUser } from './users';

type Server = Pick<TestServer, 'url' | 'database' | 'clock'>;

/** A signed-in account that is quick to make. Hashing is skipped, so it has no password. */
export async function addUser(
  { url, database, clock }: Server,
  role: Role,
  displayName: string,
): Promise<TestUser> {
  const passwords = { hash: async (_password: string) => '' };
  const account = { email: `${randomUUID()}@example.com`, password: '', displayName, role };
  const session = await signUp({ database, clock, passwords } as Context, account);
  return connectAs(url, { ...account, ...session });
}

export async function addAthletes(server: Server, count: number): Promise<TestUser[]> {
  const athletes: TestUser[] = [];
  while (athletes.length < count) {
    athletes.push(await addUser(server, 'athlete', `Athlete ${athletes.length + 1}`));
  }
  return athletes;
}

export async function addClients(
  server: Server,
  coach: TestUser,
  count: number,
): Promise<TestUser[]> {
  const clients = await addAthletes(server, count);
  for (const client of clients) await link(client, coach);
  return clients;
}
