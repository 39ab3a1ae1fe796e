import { startDevServer } from '../dev/server';
import { createEmptyDatabase, signUp } from './support';
import { startDatabaseProxy } from './support/databaseProxy';

const EXPO_PORT = 8081;

async function startWith(DATABASE_URL: string) {
  const settings = { DATABASE_URL, HOST: '127.0.0.1', PORT: '0', SMTP_URL: '', WEB_ROOT: '' };
  const env = jest.replaceProperty(process, 'env', { ...process.env, ...settings });
  return startDevServer(EXPO_PORT).finally(() => env.restore());
}

test('the dev server creates its database, and prints mail in place of sending it', async () => {
  const { url, drop } = await createEmptyDatabase();
  await drop();
  const print = jest.spyOn(console, 'log').mockImplementation();

  const server = await startWith(url);
  const dana = await signUp(server.url);
  await dana.call('POST', '/auth/code', { email: dana.email });
  await server.stop().then(drop);

  expect(print).toHaveBeenCalledWith(expect.stringMatching(/\d{6} is your Rackside sign-in code/));
});

test('without PostgreSQL it says in one line where it looked, less the password', async () => {
  const { url, drop } = await createEmptyDatabase();
  const proxy = await startDatabaseProxy(url);
  await proxy.goDown().then(drop);
  const { host } = new URL(proxy.url);

  await expect(startWith(`postgres://dana:secret@${host}/gym`)).rejects.toThrow(
    `PostgreSQL at postgres://dana:***@${host}/gym did not answer. To use another, set DATABASE_URL in .env.`,
  );
});
