import { once } from 'node:events';
import { request as httpRequest } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';

import { readEnv } from '../src/config/env';
import { openDatabase } from '../src/db/database';
import type { Mail } from '../src/modules/mail/mail.types';
import {
  aRoutine,
  connectAs,
  createEmptyDatabase,
  createScratchDatabase,
  openSocket,
  signUp,
  spawnServer,
  startServer,
  upsert,
  type TestSocket,
} from './support';
import { startDatabaseProxy } from './support/databaseProxy';

const cleanUps: (() => Promise<unknown>)[] = [];
afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
});

async function startBehindProxy() {
  const scratch = await createScratchDatabase();
  const proxy = await startDatabaseProxy(scratch.url);
  const database = openDatabase(proxy.url, 4);
  const log: string[] = [];
  const bounced: Mail[] = [];
  const server = await startServer({
    database,
    logStream: { write: (line) => log.push(line) },
    mailer: {
      async send(mail) {
        bounced.push(mail);
        throw new Error(`550 Refused: ${mail.subject}`);
      },
    },
  });
  cleanUps.push(scratch.drop, proxy.goDown, database.close, server.stop);
  return { server, proxy, log, bounced };
}

function reconnect(serverUrl: string, token: string): Promise<TestSocket> {
  return openSocket(serverUrl, token).catch(() =>
    sleep(100).then(() => reconnect(serverUrl, token)),
  );
}

test('while the database restarts clients get 5xx and never 401, then everything resumes', async () => {
  const { server, proxy } = await startBehindProxy();
  const dana = await signUp(server.url);
  const items = [upsert('routines', aRoutine(dana))];
  const socketBefore = await openSocket(server.url, dana.token);

  await proxy.goDown();
  await socketBefore.closed;
  const answers = await Promise.all([
    dana.send('GET', '/health'),
    dana.send('GET', '/sync'),
    dana.send('POST', '/sync', { items }),
    dana.send('POST', '/auth/signin', dana),
  ]);
  expect(answers.map(({ status }) => status)).toEqual([503, 500, 500, 500]);

  await proxy.comeBack();
  const socket = await reconnect(server.url, dana.token);
  await dana.save(items);
  expect(await socket.nextChange()).toMatchObject({ athleteId: dana.id });
  expect((await dana.pull()).routines).toHaveLength(1);
});

test('faults are logged without tokens, codes or passwords', async () => {
  const { server, log, bounced } = await startBehindProxy();
  const dana = await signUp(server.url);
  const newPassword = 'a brand new password';

  expect((await dana.send('POST', '/auth/code', dana)).status).toBe(204);
  await server.database.query(
    'alter table passwords add constraint broken check (false) not valid',
  );
  const change = await dana.send('POST', '/account/password', {
    currentPassword: dana.password,
    newPassword,
  });

  expect(change.status).toBe(500);
  expect(log).toEqual([expect.stringContaining('550 Refused'), expect.stringContaining('broken')]);
  for (const secret of [bounced[0]!.subject, dana.token, dana.password, newPassword, '$2b$']) {
    expect(log.join()).not.toContain(secret);
  }
});

test('two processes start and migrate together', async () => {
  const { url: databaseUrl, drop } = await createEmptyDatabase();
  cleanUps.push(drop);
  const [first, second] = await Promise.all([
    spawnServer({ databaseUrl }),
    spawnServer({ databaseUrl }),
  ]);
  cleanUps.push(first.stop, second.stop);

  const dana = await signUp(first.url);
  expect((await connectAs(second.url, dana).pull()).users).toEqual([dana.user]);
});

test('on SIGTERM the server closes its sockets, finishes a request under way, and exits', async () => {
  const { url: databaseUrl, drop } = await createScratchDatabase();
  const server = await spawnServer({ databaseUrl });
  cleanUps.push(drop, server.stop);
  const dana = await signUp(server.url);
  const socket = await openSocket(server.url, dana.token);
  const push = httpRequest(`${server.url}/sync`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${dana.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(push, 'continue');

  const exited = server.stop('SIGTERM');
  await socket.closed;
  push.end(JSON.stringify({ items: [upsert('routines', aRoutine(dana))] }));

  const [response] = await once(push, 'response');
  expect(response.resume()).toMatchObject({ statusCode: 200, headers: { connection: 'close' } });
  await exited;
});

describe('settings', () => {
  const DATABASE_URL = 'postgres://localhost/rackside';

  test('have defaults, which an empty value leaves in place', () => {
    expect(readEnv({ DATABASE_URL, PORT: '', SMTP_URL: '' })).toEqual({
      DATABASE_URL,
      PORT: 3000,
      HOST: '0.0.0.0',
      TRUST_PROXY: [],
      CORS_ORIGINS: [],
    });
  });

  test.each([
    ['DATABASE_URL', ''],
    ['DATABASE_URL', 'mysql://localhost/rackside'],
    ['PORT', 'eighty'],
    ['SMTP_URL', 'localhost'],
    ['SMTP_URL', 'smtp://localhost'],
    ['MAIL_FROM', 'Rackside'],
    ['TRUST_PROXY', 'true'],
    ['CORS_ORIGINS', '*'],
  ])('%s=%s is refused by name', (name, value) => {
    expect(() => readEnv({ DATABASE_URL, [name]: value })).toThrow(name);
  });
});
