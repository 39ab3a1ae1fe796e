import { addUser, link, startServer, type TestServer, type TestUser } from './support';

let server: TestServer;
let user: TestUser;

beforeAll(async () => (server = await startServer()));
beforeEach(async () => (user = await addUser(server, 'athlete', 'Alex')));
afterAll(() => server.stop());

test.each(['application/json', 'application/x-www-form-urlencoded'])(
  'a request without a body may claim to be %s',
  async (type) => {
    const headers = { authorization: `Bearer ${user.token}`, 'content-type': type };
    const statusOf = async (method: string, path: string): Promise<number> =>
      (await fetch(server.url + path, { method, headers })).status;
    const linkId = await link(user, await addUser(server, 'coach', 'Casey'));

    expect(await statusOf('POST', '/sync')).toBe(400);
    expect(await statusOf('DELETE', '/account')).toBe(400);
    expect(await statusOf('DELETE', `/links/${linkId}`)).toBe(204);
    expect(await statusOf('POST', '/auth/signout')).toBe(204);
  },
);

test('an empty query value counts as left out', async () => {
  const { changes } = await user.call('GET', '/sync?since=&athleteId=');
  expect(changes.users).toEqual([user.user]);
});
