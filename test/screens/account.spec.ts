import { expect, link, signIn, test } from '../support';
import { askForCode, button, enterCode, rename, spoilPushes } from '../support/account';
import { capture } from './capture';

test('signing in and up', async ({ page, createUser, mailbox }) => {
  const { email } = await createUser({ email: 'robin.achterberg@example.com' });
  await page.goto('/sign-up');
  await button(page, 'Create account').click();
  await capture(page, 'sign-up');

  await button(page, 'I already have an account').click();
  await capture(page, 'sign-in');

  await askForCode(page, email);
  await capture(page, 'sign-in-code');

  await enterCode(page, await mailbox.nextCode(email));
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture(page, 'new-password');
});

test('settings', async ({ page, context, createUser, coach }) => {
  const athlete = await createUser({
    displayName: 'Alexandra Vanterpool-Achterberg',
    email: 'alexandra.vanterpool@example.com',
  });
  await link(athlete, coach);
  await signIn(page, athlete, '/settings');
  await expect(button(page, 'Unlink')).toBeVisible();
  await capture(page, 'settings');

  for (const name of ['Change password', 'Delete account']) {
    await button(page, name).click();
    await capture(page, name.toLowerCase().replace(' ', '-'));
    await button(page, 'Back').click();
  }
  await capture(page, 'settings-end');

  await spoilPushes(page);
  await rename(page, 'Alexandra');
  await expect(button(page, 'did not sync')).toBeVisible();
  await context.setOffline(true);
  await page.getByRole('radio', { name: 'lb' }).click();
  await button(page, 'Sync status').click();
  await capture(page, 'sync-status');
});
