import { expect, type Page } from '@playwright/test';

type Login = { email: string; password: string };

export async function typeLogin(page: Page, { email, password }: Login): Promise<void> {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
}

export async function submitSignIn(page: Page, login: Login): Promise<void> {
  await typeLogin(page, login);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

/** Opens `path` on a device that is signed out, and signs in to get there. */
export async function signIn(page: Page, login: Login, path = '/'): Promise<void> {
  await page.goto(path);
  await submitSignIn(page, login);
  await expect(page).not.toHaveURL(/\/sign-in/);
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).click();
}

/** Waits until the app would open with no connection. Needs `serviceWorkers: 'allow'`. */
export async function waitUntilInstalled(page: Page): Promise<void> {
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
}
