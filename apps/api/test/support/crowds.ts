import { randomUUID } from 'node:crypto';

import type { Context } from '../../src/context';
import { signUp } from '../../src/modules/auth/auth.service';
import type { TestServer } from './servers';
import { connectAs, link, type TestUser } from './users';

type Server = Pick<TestServer, 'url' | 'database' | 'clock'>;

/** Many signed-in athletes at once. Hashing is skipped, so none of them has a password. */
export function addAthletes({ url, database, clock }: Server, count: number): Promise<TestUser[]> {
  const passwords = { hash: async (_password: string) => '' };
  const context = { database, clock, passwords } as Context;

  const athletes = Array.from({ length: count }, async (_, index) => {
    const account = {
      email: `${randomUUID()}@example.com`,
      password: '',
      displayName: `Athlete ${index + 1}`,
    };
    return connectAs(url, {
      ...account,
      ...(await signUp(context, { ...account, role: 'athlete' })),
    });
  });
  return Promise.all(athletes);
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
