import type { Page } from '@playwright/test';

export type ShownNotification = { title: string; body?: string };

declare const recordNotification: (shown: ShownNotification) => void;

/** Allows notifications, and gives a list that grows with each one that the page shows. */
export async function recordNotifications(page: Page): Promise<ShownNotification[]> {
  const shown: ShownNotification[] = [];
  await page.context().grantPermissions(['notifications']);
  await page.exposeFunction('recordNotification', (one: ShownNotification) => shown.push(one));
  await page.addInitScript(() => {
    window.Notification = new Proxy(Notification, {
      construct(Real, [title, options]) {
        recordNotification({ title, body: options?.body });
        return new Real(title, options);
      },
    });
  });
  return shown;
}
