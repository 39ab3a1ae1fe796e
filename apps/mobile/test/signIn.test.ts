import { allRows } from '@/data/repositories/rows';

import { Gym, routineDraft, settle, type TestPhone } from '.';

let gym: Gym;
let phone: TestPhone;

beforeEach(async () => {
  gym = new Gym();
  phone = await gym.newPhone();
});

const saveRoutine = (name: string) =>
  phone.repositories.routines.save(routineDraft(phone, { name })).then(settle);
const namesOnServer = () => gym.server.records.all('routines').map(({ name }) => name);

it('keeps only the unsent work on a 401, and sends it after the next sign-in', async () => {
  const login = gym.loginOf(phone);
  await saveRoutine('Synced');
  gym.server.expireTokens();
  await saveRoutine('Unsent');
  expect(phone.status).toBe('signedOut');
  await phone.launch();
  expect(phone.status).toBe('signedOut');
  expect(phone.disk.dump()).not.toContain('Synced');

  await phone.signIn(login);
  expect(namesOnServer()).toEqual(['Synced', 'Unsent']);
  expect(phone.failures).toEqual([]);
});

it("neither shows nor sends one user's work under another's account", async () => {
  const firstId = phone.id;
  gym.server.expireTokens();
  await saveRoutine('Unsent');
  await phone.signIn(await gym.newLogin());

  const shelf = { table: 'routines', athleteId: firstId } as const;
  expect(await phone.read((reader) => allRows(reader, shelf))).toEqual([]);
  expect(await phone.queue()).toEqual({ pending: [], failed: [], rejections: [] });
  expect(namesOnServer()).toEqual([]);
});

it('keeps unsent work on signing out offline, and clears the rest', async () => {
  const login = gym.loginOf(phone);
  await saveRoutine('Synced');
  await phone.setOnline(false);
  await saveRoutine('Unsent');
  await phone.device.signOut();

  expect(phone.disk.dump()).not.toMatch(new RegExp(`Synced|token|${login.email}`));
  await phone.setOnline(true);
  await phone.signIn(login);
  expect(namesOnServer()).toEqual(['Synced', 'Unsent']);
  expect(phone.disk.dump()).toContain('Synced');
});

it('revokes the token on signing out', async () => {
  const { api } = phone.account;
  await phone.device.signOut();
  await settle();
  await expect(api.request({ method: 'GET', path: '/sync' })).rejects.toMatchObject({
    status: 401,
  });
});

it('stores nothing from a pull that is answered after signing out', async () => {
  await saveRoutine('Synced');
  gym.server.trouble = { delayMs: 1000, when: ({ method }) => method === 'GET' };
  const tablet = await gym.secondPhoneOf(phone);
  await tablet.device.signOut();
  await gym.clock.advance(5000);

  expect(tablet.disk.dump()).not.toContain('Synced');
  expect(tablet.failures).toEqual([]);
});

it('leaves nothing of a deleted account, even if its 401 came first', async () => {
  await saveRoutine('Synced');
  gym.server.expireTokens();
  await saveRoutine('Unsent');
  await phone.device.erase();
  expect(phone.disk.dump()).toBe('');
});
