import { expect, type Locator, type Page } from '@playwright/test';
import type { PushItem } from '@rackside/domain/sync';

import { answerDialog } from './calendar';
import { field } from './locators';

export const button = (page: Page, name: string): Locator => page.getByRole('button', { name });

export async function rename(page: Page, name: string): Promise<void> {
  await button(page, 'Edit name').click();
  await field(page, 'Name').fill(name);
  await button(page, 'Save').click();
}

export async function signOut(page: Page): Promise<void> {
  await button(page, 'Sign out').click();
  await answerDialog(page, 'Sign out');
  await expect(page).toHaveURL('/sign-in');
}

export async function askForCode(page: Page, email: string): Promise<void> {
  await field(page, 'E-mail').fill(email);
  await button(page, 'Forgot password').click();
  await button(page, 'Send code').click();
  await expect(field(page, 'Code')).toBeVisible();
}

export async function enterCode(page: Page, code: string): Promise<void> {
  await field(page, 'Code').fill(code);
  await Promise.all([page.waitForResponse('**/auth/code/verify'), button(page, 'Sign in').click()]);
}

/** Blanks the name in every push on its way, so that the real server turns a change of settings down. */
export async function spoilPushes(page: Page): Promise<void> {
  await page.route('**/sync', (route) => {
    const push = route.request().postDataJSON() as { items: PushItem[] } | null;
    for (const { payload } of push?.items ?? []) Object.assign(payload!, { displayName: '' });
    return route.continue({ postData: push ?? undefined });
  });
}
