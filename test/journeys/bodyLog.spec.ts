import type { Page } from '@playwright/test';

import { aWeighIn, edit, expect, signIn, test, upsert, type TestUser } from '../support';
import { card } from '../support/locators';
import { daysAgo, logWeight, saveSheet } from '../support/progress';

const entries = (page: Page) => page.getByRole('button', { name: /^[\d.]+ (kg|lb)/ });

async function onServer(athlete: TestUser): Promise<[string, number][]> {
  const { bodyWeights } = await athlete.pull();
  return bodyWeights
    .filter(({ deletedAt }) => !deletedAt)
    .map(({ date, weightKg }): [string, number] => [date, weightKg])
    .sort();
}

test('acceptance check 10: a second weight on one date replaces the first', async ({
  page,
  athlete,
}) => {
  await signIn(page, athlete, '/progress');
  await page.getByRole('button', { name: 'Body Log' }).click();
  await expect(page.getByText('No weigh-ins yet')).toBeVisible();
  await logWeight(page, '94');
  await logWeight(page, '93,5');

  await expect(entries(page)).toHaveText([/93\.5 kg/]);
  await expect.poll(() => onServer(athlete)).toEqual([[daysAgo(0), 93.5]]);
});

test('two offline devices weigh in on one date, and the later entry stands on both', async ({
  page,
  athlete,
  newDevice,
}) => {
  const tablet = await newDevice();
  for (const device of [page, tablet]) {
    await signIn(device, athlete, '/body-log');
    await expect(device.getByText('No weigh-ins yet')).toBeVisible();
    await device.context().setOffline(true);
  }
  await logWeight(page, '80');
  await logWeight(tablet, '81');
  await expect(entries(page)).toHaveText([/80 kg/]);

  await tablet.context().setOffline(false);
  await expect.poll(() => onServer(athlete)).toEqual([[daysAgo(0), 81]]);
  await page.context().setOffline(false);

  await expect(entries(page)).toHaveText([/81 kg/]);
  await expect(entries(tablet)).toHaveText([/81 kg/]);
  expect(await onServer(athlete)).toEqual([[daysAgo(0), 81]]);
});

test('a weigh-in late on 12 June in Los Angeles is on 12 June', async ({ athlete, newDevice }) => {
  await athlete.save([upsert('bodyWeights', aWeighIn(athlete, { date: '2025-06-01' }))]);
  const page = await newDevice({ timezoneId: 'America/Los_Angeles' });
  await page.clock.setSystemTime('2025-06-12T23:30:00-07:00');
  await signIn(page, athlete, '/body-log');
  await logWeight(page, '79');

  await expect(page.getByRole('button', { name: /^79 kg/ })).toContainText('12 June');
  await expect(card(page, 'Body weight').getByRole('img', { name: /chart/ })).toHaveAccessibleName(
    'Body weight chart, from 80 kg on 1 Jun to 79 kg on 12 Jun',
  );
  await expect.poll(() => onServer(athlete)).toContainEqual(['2025-06-12', 79]);
});

test('in pounds, an entry is checked, moved onto another date and deleted', async ({
  page,
  athlete,
}) => {
  await athlete.save([
    edit('users', athlete.user, { units: 'lb' }),
    upsert('bodyWeights', aWeighIn(athlete, { date: '2025-06-10', weightKg: 90 })),
    upsert('bodyWeights', aWeighIn(athlete, { date: '2025-06-12', weightKg: 80 })),
  ]);
  await signIn(page, athlete, '/body-log');
  await expect(entries(page)).toHaveText([/176\.4 lb/, /198\.4 lb/]);

  await entries(page).first().click();
  const weight = page.getByRole('textbox', { name: 'Body weight (lb)' });
  await weight.fill('900');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Body weight must be from 44.1 to 881.8 lb')).toBeVisible();
  await expect(weight).toHaveValue('900');

  await weight.fill('176.4');
  await page.getByRole('button', { name: /^Date:/ }).click();
  await page
    .getByRole('dialog', { name: 'Date' })
    .last()
    .getByLabel(/10 June/)
    .click();
  await expect(page.getByText('This replaces the 198.4 lb logged for that day.')).toBeVisible();
  await saveSheet(page);
  await expect(entries(page)).toHaveText([/176\.4 lb.*10 June/]);
  await expect.poll(() => onServer(athlete)).toEqual([['2025-06-10', 80]]);

  await entries(page).click();
  await page.getByRole('button', { name: 'Delete entry' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('No weigh-ins yet')).toBeVisible();
  await expect.poll(() => onServer(athlete)).toEqual([]);
});
