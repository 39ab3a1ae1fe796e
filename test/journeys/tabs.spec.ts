import type { Page } from '@playwright/test';

import { aWeighIn, expect, signIn, test, upsert } from '../support';

const entry = (tab: Page, weightKg: number) =>
  tab.getByRole('button', { name: new RegExp(`${weightKg} kg`) });

async function retype(tab: Page, from: number, to: number): Promise<void> {
  await entry(tab, from).click();
  await tab.getByRole('textbox', { name: 'Body weight' }).fill(String(to));
}

test('two tabs keep and show what the other saves at the same moment, offline', async ({
  page,
  context,
  athlete,
}) => {
  await athlete.save([
    upsert('bodyWeights', aWeighIn(athlete, { date: '2026-06-11', weightKg: 70 })),
    upsert('bodyWeights', aWeighIn(athlete, { date: '2026-06-12', weightKg: 80 })),
  ]);
  await signIn(page, athlete, '/body-log');
  const other = await context.newPage();
  await other.goto('/body-log');
  await retype(page, 70, 71);
  await retype(other, 80, 82);

  await context.setOffline(true);
  const tabs = [page, other];
  await Promise.all(tabs.map((tab) => tab.getByRole('button', { name: 'Save' }).click()));
  for (const tab of tabs) {
    await expect(entry(tab, 71)).toBeVisible();
    await expect(entry(tab, 82)).toBeVisible();
  }

  await other.close();
  await context.setOffline(false);
  const onServer = async () => (await athlete.pull()).bodyWeights.map((row) => row.weightKg).sort();
  await expect.poll(onServer).toEqual([71, 82]);
});

test('signing in and out in one tab does the same in the other', async ({
  page,
  context,
  athlete,
}) => {
  const other = await context.newPage();
  await other.goto('/body-log');
  await expect(other).toHaveURL(/sign-in/);

  await signIn(page, athlete, '/settings');
  await expect(other.getByText('No weigh-ins yet')).toBeVisible();

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(other).toHaveURL(/sign-in/);
});
