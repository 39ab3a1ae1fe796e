import { createSmtpMailer } from '../src/modules/mail/smtpMailer';
import {
  connectAs,
  openSocket,
  senderFor,
  signUp,
  startServer,
  type Send,
  type TestServer,
  type TestUser,
} from './support';
import { startMailbox, type Mailbox } from './support/mailbox';

const WRONG_CODE = { status: 400, body: { message: 'That code is wrong or has expired' } };
const newPassword = 'a brand new password';

let mailbox: Mailbox;
let server: TestServer;
let send: Send;
let user: TestUser;
let minutesAhead = 0;

beforeAll(async () => {
  mailbox = await startMailbox();
  server = await startServer({
    mailer: createSmtpMailer(mailbox.url, 'Rackside <rackside@example.com>'),
    clock: () => new Date(Date.now() + minutesAhead * 60_000),
  });
  send = senderFor(server.url);
});
beforeEach(async () => {
  minutesAhead = 0;
  user = await signUp(server.url);
});
afterAll(() => Promise.all([server.stop(), mailbox.stop()]));

async function askForCode(): Promise<string> {
  await send('POST', '/auth/code', { email: user.email });
  return mailbox.nextCode(user.email);
}

const verify = (code: string, email = user.email) =>
  send('POST', '/auth/code/verify', { email, code });
const signIn = (password: string) => send('POST', '/auth/signin', { email: user.email, password });
const otherThan = (code: string): string => (code === '000000' ? '000001' : '000000');

async function signInByCode(): Promise<TestUser> {
  return connectAs(server.url, { ...user, ...(await verify(await askForCode())).body });
}

describe('a sign-in code', () => {
  test('signs in once, however it is spaced, even when sent twice at the same moment', async () => {
    const code = await askForCode();
    const answers = await Promise.all([verify(` ${code} `), verify(code.replace(/^.../, '$& '))]);
    expect(answers).toContainEqual({
      status: 200,
      body: { token: expect.any(String), user: user.user },
    });
    expect(answers).toContainEqual(WRONG_CODE);
    expect(await verify(code)).toEqual(WRONG_CODE);
  });

  test('expires after ten minutes', async () => {
    const code = await askForCode();
    minutesAhead = 10;
    expect(await verify(code)).toEqual(WRONG_CODE);
  });

  test.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong guesses gets %i', async (guesses, status) => {
    const code = await askForCode();
    await Promise.all(Array.from({ length: guesses }, () => verify(otherThan(code))));
    expect((await verify(code)).status).toBe(status);
  });

  test('gives way to a newer one, and is good for no other account', async () => {
    const [older, newer] = [await askForCode(), await askForCode()];
    expect(await verify(older)).toEqual(WRONG_CODE);
    expect(await verify(newer, (await signUp(server.url)).email)).toEqual(WRONG_CODE);
    expect((await verify(newer)).status).toBe(200);
  });

  test('is stored hashed', async () => {
    await askForCode();
    const stored = await server.database.query(
      'select hash from sign_in_codes where user_id = $1',
      [user.id],
    );
    expect(stored).toEqual([{ hash: expect.stringMatching(/^\$2b\$/) }]);
  });

  test('does not reveal whether an address has an account', async () => {
    const email = 'nobody@example.com';
    const unknown = await send('POST', '/auth/code', { email });
    expect(unknown.status).toBe(204);
    expect(await send('POST', '/auth/code', { email: user.email })).toEqual(unknown);
    expect(await verify(await mailbox.nextCode(user.email), email)).toEqual(WRONG_CODE);
    expect(mailbox.messagesTo(email)).toEqual([]);
  });

  test('cannot be sent without mail, and the server says so', async () => {
    const mailless = await startServer({ database: server.database });
    const { body } = await senderFor(mailless.url)('POST', '/auth/code', { email: user.email });
    await mailless.stop();
    expect(body.message).toMatch(/not set up/);
  });
});

describe('a new password', () => {
  test('replaces the old one, and ends other sign-ins, their sockets and any code', async () => {
    const laptop = connectAs(server.url, { ...user, ...(await signIn(user.password)).body });
    const socket = await openSocket(server.url, laptop.token);
    const code = await askForCode();

    await user.call('POST', '/account/password', { currentPassword: user.password, newPassword });

    await socket.closed;
    expect((await laptop.send('GET', '/sync')).status).toBe(401);
    expect((await user.send('GET', '/sync')).status).toBe(200);
    expect((await signIn(user.password)).status).toBe(400);
    expect((await signIn(newPassword)).status).toBe(200);
    expect(await verify(code)).toEqual(WRONG_CODE);
  });

  test.each([undefined, 'not the password'])(
    'is refused when the current one is %s',
    async (currentPassword) => {
      const { status } = await user.send('POST', '/account/password', {
        currentPassword,
        newPassword,
      });
      expect(status).toBe(400);
      expect((await signIn(user.password)).status).toBe(200);
    },
  );

  test('needs no current one after a sign-in by code, but only once', async () => {
    const phone = await signInByCode();
    expect((await phone.send('POST', '/account/password', { newPassword })).status).toBe(204);
    expect((await phone.send('POST', '/account/password', { newPassword })).status).toBe(400);
  });

  test('needs the current one again a quarter of an hour after the code', async () => {
    const phone = await signInByCode();
    minutesAhead = 15;
    expect((await phone.send('POST', '/account/password', { newPassword })).status).toBe(400);
  });

  test('lets in someone whom wrong passwords had locked out', async () => {
    await Promise.all(Array.from({ length: 10 }, () => signIn('not the password')));
    expect((await signIn(user.password)).status).toBe(429);
    await (await signInByCode()).call('POST', '/account/password', { newPassword });
    expect((await signIn(newPassword)).status).toBe(200);
  });

  test('counts to its last character, far past 72 bytes', async () => {
    const start = '🏋️'.repeat(20);
    await user.call('POST', '/account/password', {
      currentPassword: user.password,
      newPassword: `${start}a`,
    });
    expect((await signIn(`${start}b`)).status).toBe(400);
    expect((await signIn(`${start}a`)).status).toBe(200);
  });
});
