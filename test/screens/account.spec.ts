import { expect, signIn, test } from '../support';
import { capture } from './capture';

test('signing in and up', async ({ page, athlete }) => {
  await page.goto('/sign-in');
  await page.getByRole('button', { name: 'Create an account' }).click();
  await capture(page, 'sign-up');
  await signIn(page, athlete, '/library');
  await expect(page).toHaveURL('/library');
  await capture(page, 'x');
});
