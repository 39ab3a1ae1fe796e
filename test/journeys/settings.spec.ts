import type { Page } from '@playwright/test';

import {
  aRoutine,
  aWorkout,
  expect,
  link,
  openTab,
  signIn,
  submitSignIn,
  test,
  upsert,
  type TestUser,
} from '../support';
import { button, rename, spoilPushes } from '../support/account';
import { answerDialog } from '../support/calendar';
import { field } from '../support/locators';

const storedName = async (user: TestUser) => (await user.pull()).users[0]?.displayName;
const everythingOnDevice = async (page: Page) =>
  JSON.stringify(await page.context().storageState({ indexedDB: true }));

test('settings are checked, and follow the user to another device', async ({
  page,
  athlete,
  newDevice,
}) => {
  const laptop = await newDevice();
  await Promise.all([signIn(page, athlete, '/settings'), signIn(laptop, athlete, '/settings')]);

  await rename(page, 'Alexandra');
  await page.getByRole('radio', { name: 'lb' }).click();
  await page.getByRole('switch', { name: 'Notifications' }).click();
  await button(page, 'Default rest').click();
  await field(page, 'Rest').fill('601');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Rest must be from 0 to 600 seconds');
  await field(page, 'Rest').fill('150');
  await button(page, 'Save').click();

  await expect(button(laptop, 'Default rest')).toContainText('2:30');
  await expect(laptop.getByText('Alexandra')).toBeVisible();
  await expect(laptop.getByRole('radio', { name: 'lb' })).toBeChecked();
  await expect(laptop.getByRole('switch', { name: 'Notifications' })).not.toBeChecked();
});

test('with notifications off, a coach’s edit arrives in silence', async ({
  athlete,
  coach,
  openDevApp,
}) => {
  await link(athlete, coach);
  const { page, notifications } = await openDevApp(athlete);
  const addWorkout = (name: string) => {
    const routine = aRoutine(athlete, { name, assignedBy: coach.id });
    return coach.save([
      upsert('routines', routine),
      upsert('scheduledWorkouts', aWorkout(routine, { assignedBy: coach.id })),
    ]);
  };
  const flipToggle = async () => {
    await openTab(page, 'Settings');
    await Promise.all([
      page.waitForResponse('**/sync'),
      page.getByRole('switch', { name: 'Notifications' }).click(),
    ]);
    await openTab(page, 'Home');
  };

  await flipToggle();
  await addWorkout('Quiet day');
  await expect(page.getByText(/Quiet day/).first()).toBeVisible();

  await flipToggle();
  await addWorkout('Loud day');
  await expect
    .poll(() => notifications)
    .toEqual([{ title: 'Rackside', body: expect.stringContaining('Loud day') }]);
});

test('a record that the server turns down shows why, and can be discarded or retried', async ({
  page,
  athlete,
}) => {
  await signIn(page, athlete, '/settings');
  await spoilPushes(page);
  await rename(page, 'Discarded');
  await button(page, '1 record did not sync').click();
  await expect(page.getByText('Name is required')).toBeVisible();
  await button(page, 'Discard').click();
  await answerDialog(page, 'Discard');
  await button(page, 'Back').click();
  await expect(page.getByText('Alex Athlete')).toBeVisible();

  await rename(page, 'Retried');
  await button(page, '1 record did not sync').click();
  await page.unrouteAll();
  await button(page, 'Retry').click();
  await expect(page.getByRole('status')).toContainText('Everything is synced');
  expect(await storedName(athlete)).toBe('Retried');
});

test('signing out warns about unsent records, and they go at the next sign-in', async ({
  page,
  context,
  athlete,
}) => {
  await signIn(page, athlete, '/settings');
  await context.setOffline(true);
  await rename(page, 'Alexandra');
  await expect(button(page, '1 record waiting to sync')).toBeVisible();
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('1 record has not reached the server');
  await answerDialog(page, 'Sign out');
  await expect(page).toHaveURL('/sign-in');

  await context.setOffline(false);
  await submitSignIn(page, athlete);
  await expect.poll(() => storedName(athlete)).toBe('Alexandra');
});

test('deleting the account takes a typed word, and leaves nothing on the device', async ({
  page,
  athlete,
  consoleErrors,
}) => {
  consoleErrors.allowRefusals(401);
  await athlete.save([upsert('routines', aRoutine(athlete))]);
  await signIn(page, athlete, '/settings');
  await expect(button(page, 'Everything is synced')).toBeVisible();
  expect(await everythingOnDevice(page)).toContain(athlete.id);

  await button(page, 'Delete account').click();
  await button(page, 'Delete my account').click();
  await expect(page.getByRole('alert')).toContainText('Type DELETE to confirm');
  await field(page, 'Confirm by typing DELETE').fill('DELETE');
  await button(page, 'Delete my account').click();

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await expect(page).toHaveURL('/sign-in');
  expect(await everythingOnDevice(page)).not.toMatch(
    new RegExp(`${athlete.id}|${athlete.email}|token`),
  );
  expect((await athlete.send('GET', '/sync')).status).toBe(401);
});

test('a record that fails ten times is listed, and can be retried or discarded', async ({
  page,
  athlete,
  consoleErrors,
}) => {
  consoleErrors.allowRefusals(500);
  await page.clock.install();
  // A socket that reconnects would queue the failed record again by itself.
  await page.routeWebSocket('**/realtime', () => {});
  await signIn(page, athlete, '/settings');
  const failToSend = async (name: string) => {
    await page.route('**/sync', (route) =>
      route.fulfill({ status: 500, json: { message: 'Down for repairs' } }),
    );
    await rename(page, name);
    await expect(async () => {
      await page.clock.fastForward('05:00');
      await expect(button(page, '1 record did not sync')).toBeVisible({ timeout: 300 });
    }).toPass({ intervals: [0] });
    await button(page, 'Sync status').click();
    await expect(page.getByRole('heading', { name: 'Failed to send' })).toBeVisible();
    await page.unrouteAll();
  };

  await failToSend('Retried');
  await button(page, 'Retry').click();
  await expect.poll(() => storedName(athlete)).toBe('Retried');

  await button(page, 'Back').click();
  await failToSend('Discarded');
  await button(page, 'Discard').click();
  await answerDialog(page, 'Discard');
  await expect(page.getByRole('status')).toContainText('Everything is synced');
  expect(await storedName(athlete)).toBe('Retried');
});
