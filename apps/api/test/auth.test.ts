import { DAY_MS } from '@rackside/domain/calendar';

import { connectAs, senderFor, signUp, startServer, type Send, type TestServer } from './support';

let server: TestServer;
let send: Send;
let daysAhead = 0;

beforeAll(async () => {
  server = await startServer({ clock: () => new Date(Date.now() + daysAhead * DAY_MS) });
  send = senderFor(server.url);
});
afterEach(() => (daysAhead = 0));
afterAll(() => server.stop());

test('an address ignores case and outer spaces', async () => {
  const { id, password } = await signUp(server.url, { email: ' Dana@Example.com ' });
  const signedIn = await send('POST', '/auth/signin', { email: 'dana@example.COM', password });
  expect(signedIn.body.user).toMatchObject({ id, email: 'dana@example.com' });
  await expect(signUp(server.url, { email: 'DANA@example.com' })).rejects.toThrow(/400.*exists/);
});

test('a wrong password and an unknown address get the same answer', async () => {
  const { email } = await signUp(server.url);
  const wrong = await send('POST', '/auth/signin', { email, password: 'not this one' });
  const unknown = await send('POST', '/auth/signin', { email: 'no@example.com', password: 'x' });
  expect(wrong.status).toBe(400);
  expect(unknown).toEqual(wrong);
});

test('neither a password nor a token is stored as it is', async () => {
  const { id, password, token } = await signUp(server.url);
  const stored = await server.database.query<{ hash: string }>(
    'select hash from passwords where user_id = $1 union all select hash from auth_tokens where user_id = $1',
    [id],
  );
  expect(stored).toEqual([{ hash: expect.stringMatching(/^\$2b\$10\$/) }, expect.anything()]);
  expect(JSON.stringify(stored)).not.toContain(password);
  expect(JSON.stringify(stored)).not.toContain(token);
});

test('signing out revokes that token and no other', async () => {
  const phone = await signUp(server.url);
  const { body } = await send('POST', '/auth/signin', phone);
  const laptop = connectAs(server.url, { ...phone, ...body });
  expect((await phone.send('POST', '/auth/signout')).status).toBe(204);
  expect((await phone.send('GET', '/sync')).status).toBe(401);
  expect((await laptop.send('GET', '/sync')).status).toBe(200);
});

test('a token lives on while it is used, and expires when it is not', async () => {
  const [regular, lapsed] = await Promise.all([signUp(server.url), signUp(server.url)]);
  daysAhead = 60;
  await regular.pull();
  daysAhead = 120;
  expect((await regular.send('GET', '/sync')).status).toBe(200);
  expect((await lapsed.send('GET', '/sync')).status).toBe(401);
});

test('malformed JSON is a 400 with a message', async () => {
  const response = await fetch(`${server.url}/auth/signin`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: '{"email":',
  });
  expect(response.status).toBe(400);
  expect(await response.json()).toEqual({ message: expect.any(String) });
});
