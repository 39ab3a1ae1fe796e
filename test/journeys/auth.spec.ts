import { randomUUID } from 'node:crypto';

import { runStatement } from '../../apps/api/dev/postgres';
import { expect, openTab, signIn, submitSignIn, test } from '../support';
import { askForCode, button, enterCode, signOut } from '../support/account';
import { field } from '../support/locators';

const NEW_PASSWORD = 'a brand new password';

test('signing up explains each mistake in place, and opens the tabs of the role', async ({
  page,
  athlete,
  consoleErrors,
}) => {
  consoleErrors.allowRefusals(400);
  await page.goto('/');
  await button(page, 'Create an account').click();
  await button(page, 'Create account').click();
  await expect(page.getByRole('alert')).toContainText([
    'Name is required',
    'Enter a valid e-mail address',
    'at least 8 characters',
  ]);

  await page.getByRole('radio', { name: 'Coach' }).click();
  await field(page, 'Name').fill('Kim Park');
  await field(page, 'E-mail').fill(athlete.email.toUpperCase());
  await field(page, 'Password').fill(NEW_PASSWORD);
  await button(page, 'Create account').click();
  await expect(page.getByRole('alert')).toContainText('already exists');

  await field(page, 'E-mail').fill(`${randomUUID()}@example.com`);
  await field(page, 'Password').press('Enter');
  await expect(page.getByRole('heading', { name: /Kim/ })).toBeVisible();
  await expect(page.getByRole('tab')).toContainText([
    'Home',
    'Clients',
    'Programs',
    'Library',
    'Settings',
  ]);
});

test('a link opened while signed out is followed after signing in, and only that once', async ({
  page,
  athlete,
  coach,
  consoleErrors,
}) => {
  consoleErrors.allowRefusals(400);
  await page.goto(`/link-coach?code=${coach.user.shareId}`);
  await submitSignIn(page, { ...athlete, password: 'not the password' });
  await expect(page.getByRole('alert')).toContainText('The e-mail address or password is wrong');
  await expect(field(page, 'E-mail')).toHaveValue(athlete.email);

  await submitSignIn(page, athlete);
  await expect(page.getByText('Casey Coach').first()).toBeVisible();

  await page.keyboard.press('Escape');
  await button(page, 'Back').click();
  await openTab(page, 'Settings');
  await signOut(page);
  await submitSignIn(page, athlete);
  await expect(page).toHaveURL('/');
});

test('a code from a real SMTP server signs in and sets a new password', async ({
  page,
  athlete,
  mailbox,
  newDevice,
  consoleErrors,
}) => {
  consoleErrors.allowRefusals(401);
  const laptop = await newDevice();
  await signIn(laptop, athlete);

  await page.goto('/settings');
  await askForCode(page, athlete.email);
  await enterCode(page, await mailbox.nextCode(athlete.email));
  await field(page, 'New password').fill(NEW_PASSWORD);
  await button(page, 'Save password').click();
  await expect(page.getByText('Password changed')).toBeVisible();
  await expect(laptop).toHaveURL('/sign-in');

  await signOut(page);
  await submitSignIn(page, { ...athlete, password: NEW_PASSWORD });
  await expect(page).toHaveURL('/');
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('guessed, expired and reused codes fail', async ({
  page,
  athlete,
  mailbox,
  server,
  consoleErrors,
}) => {
  consoleErrors.allowRefusals(400);
  const expectRefused = async (code: string) => {
    await enterCode(page, code);
    await expect(page.getByText('That code is wrong or has expired')).toBeVisible();
  };
  await page.goto('/');
  await askForCode(page, athlete.email);

  const first = await mailbox.nextCode(athlete.email);
  await expectRefused(first === '000000' ? '000001' : '000000');
  await runStatement(server.databaseUrl, `update sign_in_codes set expires_at = '2000-01-01'`);
  await expectRefused(first);

  await button(page, 'Send a new code').click();
  const code = await mailbox.nextCode(athlete.email);
  await athlete.call('POST', '/auth/code/verify', { email: athlete.email, code });
  await expectRefused(code);
});

test('changing the password needs the current one', async ({ page, athlete, consoleErrors }) => {
  consoleErrors.allowRefusals(400);
  await signIn(page, athlete, '/settings');
  await button(page, 'Change password').click();
  await field(page, 'Current password').fill('not the password');
  await field(page, 'New password').fill(NEW_PASSWORD);
  await button(page, 'Save password').click();
  await expect(page.getByRole('alert')).toContainText('Your current password is wrong');

  await field(page, 'Current password').fill(athlete.password);
  await button(page, 'Save password').click();
  await expect(page).toHaveURL('/settings');
  expect((await athlete.send('GET', '/sync')).status).toBe(401);
});
