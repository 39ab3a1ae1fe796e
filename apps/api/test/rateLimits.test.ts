import {
  addAthletes,
  addUser,
  aRoutine,
  connectAs,
  link,
  senderFor,
  signUp,
  startServer,
  upsert,
  type Send,
  type TestServer,
} from './support';

const TOO_MANY = { status: 429, body: { message: 'Too many attempts. Try again in 15 minutes.' } };

let server: TestServer;
let twin: TestServer;
let send: Send;
let now = Date.now();

beforeAll(async () => {
  const options = { clock: () => new Date(now), mailer: { send: async () => {} } };
  server = await startServer(options);
  twin = await startServer({
    ...options,
    database: server.database,
    trustedProxies: ['127.0.0.1'],
  });
  send = senderFor(server.url);
});
beforeEach(() => (now += 2 * 86_400_000));
afterAll(() => twin.stop().then(server.stop));

async function statusesOf(
  count: number,
  request: () => Promise<{ status: number }>,
): Promise<number[]> {
  const answers = await Promise.all(Array.from({ length: count }, request));
  return answers.map(({ status }) => status).sort();
}

const times = (count: number, status: number): number[] => Array(count).fill(status);

test('ten wrong passwords close one account on every server, for a quarter of an hour', async () => {
  const [dana, neighbour] = [await signUp(server.url), await signUp(server.url)];
  const wrong = () => send('POST', '/auth/signin', { email: dana.email, password: 'wrong' });
  expect(await statusesOf(14, wrong)).toEqual([...times(10, 400), ...times(4, 429)]);

  expect(await senderFor(twin.url)('POST', '/auth/signin', dana)).toEqual(TOO_MANY);
  expect((await dana.send('GET', '/sync')).status).toBe(200);
  expect((await send('POST', '/auth/signin', neighbour)).status).toBe(200);
  now += 15 * 60_000;
  expect((await send('POST', '/auth/signin', dana)).status).toBe(200);
});

test('right passwords are not counted', async () => {
  const dana = await signUp(server.url);
  expect(await statusesOf(12, () => send('POST', '/auth/signin', dana))).toEqual(times(12, 200));
});

test('code requests are limited alike for known and unknown addresses', async () => {
  for (const email of [(await signUp(server.url)).email, 'nobody@example.com']) {
    expect(await statusesOf(6, () => send('POST', '/auth/code', { email }))).toEqual([
      ...times(5, 204),
      429,
    ]);
  }
});

test('wrong codes are limited by the day, so asking for new ones buys no more guesses', async () => {
  const guess = () =>
    send('POST', '/auth/code/verify', { email: 'dana@example.com', code: '123456' });
  expect(await statusesOf(20, guess)).toEqual(times(20, 400));
  expect((await guess()).body.message).toBe('Too many attempts. Try again in 24 hours.');
});

test('share IDs and routine codes that find nothing use one allowance', async () => {
  const [dana, coach] = [
    await addUser(server, 'athlete', 'Dana'),
    await addUser(server, 'coach', 'Kim'),
  ];
  const { shareId } = coach.user;
  await statusesOf(10, () => dana.send('GET', '/links/lookup?shareId=AAAAAAAA'));
  await statusesOf(10, () => connectAs(twin.url, dana).send('GET', '/routine-shares/AAAAAAAA'));

  expect(await dana.send('GET', `/links/lookup?shareId=${shareId}`)).toEqual(TOO_MANY);
  expect(await dana.send('POST', '/links', { shareId })).toEqual(TOO_MANY);
  expect(await dana.send('POST', '/routine-shares/AAAAAAAA/copy', { routineId: dana.id })).toEqual(
    TOO_MANY,
  );
});

test('an address is limited too, and only a trusted proxy can name another', async () => {
  const [last, ...crowd] = await addAthletes(server, 101);
  const url = '/links/lookup?shareId=AAAAAAAA';
  for (const guesser of crowd) await statusesOf(20, () => guesser.send('GET', url));

  const headers = { authorization: `Bearer ${last!.token}`, 'x-forwarded-for': '203.0.113.7' };
  expect((await fetch(server.url + url, { headers })).status).toBe(429);
  expect((await fetch(twin.url + url, { headers })).status).toBe(400);
}, 240_000);

test('a gym of 100 signs up, mistypes, links and syncs from one address', async () => {
  const coach = await addUser(server, 'coach', 'Kim');
  const join = async () => {
    const member = await signUp(server.url);
    await member.send('GET', '/links/lookup?shareId=AAAAAAAA');
    await link(member, coach);
    await member.save([upsert('routines', aRoutine(member))]);
    return member.send('GET', '/sync');
  };
  expect(await statusesOf(100, join)).toEqual(times(100, 200));
}, 240_000);
