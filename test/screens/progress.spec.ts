import type { Page } from '@playwright/test';
import { templateBySlug } from '@rackside/domain/library';

import { generateHistory } from '../../apps/api/dev/samples';
import { aWeighIn, expect, signIn, test, upsert } from '../support';
import { card } from '../support/locators';
import { daysAgo, saveSession, saveSheet } from '../support/progress';
import { capture } from './capture';

const STOPS = {
  strength: 'Estimated 1RM',
  heatmap: 'Muscle heatmap',
  weight: 'Body weight',
  soreness: 'Soreness',
};

async function captureFrom(page: Page, title: string, name: string): Promise<void> {
  await card(page, title).evaluate((element) => element.scrollIntoView());
  await capture(page, name);
}

async function captureProgress(page: Page, name: string): Promise<void> {
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await page
    .getByRole('button', { name: 'History' })
    .evaluate((button) => button.scrollIntoView(false));
  await capture(page, `progress-${name}`);
  for (const [stop, title] of Object.entries(STOPS))
    await captureFrom(page, title, `progress-${name}-${stop}`);
}

test('Progress with no data', async ({ page, athlete }) => {
  await signIn(page, athlete, '/progress');
  await captureProgress(page, 'empty');
  await page.goto('/history');
  await expect(page.getByText('No sessions yet')).toBeVisible();
  await capture(page, 'history-empty');
  await page.goto('/body-log');
  await expect(page.getByText('No weigh-ins yet')).toBeVisible();
  await capture(page, 'body-log-empty');
});

test('Progress with one point', async ({ page, athlete }) => {
  await saveSession(athlete, { date: daysAgo(0), recovery: 8 }, [['bench-press', 100, 5]]);
  await athlete.save([upsert('bodyWeights', aWeighIn(athlete, { date: daysAgo(0) }))]);
  await signIn(page, athlete, '/progress');
  await expect(page.getByText('116.7 kg')).toBeVisible();
  await captureProgress(page, 'one-point');
});

test('Progress with three months', async ({ page, athlete }) => {
  await athlete.save(generateHistory({ athleteId: athlete.id, sets: 650 }));
  await signIn(page, athlete, '/progress');
  await expect(page.getByRole('img', { name: /chart/ })).toHaveCount(5);
  await captureProgress(page, 'three-months');
});

test('Progress with 40,000 sets', async ({ page, athlete }) => {
  await athlete.save(generateHistory({ athleteId: athlete.id, sets: 40_000 }));
  await signIn(page, athlete, '/progress');
  await expect(page.getByText(/^Last week/)).toBeVisible({ timeout: 300_000 });
  for (const period of await page.getByRole('radio', { name: 'All' }).all()) await period.click();
  await expect(page.getByRole('img', { name: /chart/ })).toHaveCount(5);
  await captureProgress(page, 'ten-years');
});

test('History, a session, records and the Body Log', async ({ page, athlete }) => {
  await athlete.save(generateHistory({ athleteId: athlete.id, sets: 650 }));
  await signIn(page, athlete, '/history');
  const withRecords = page.getByRole('button', { name: /record/ }).first();
  await expect(withRecords).toBeVisible();
  await capture(page, 'history');

  await withRecords.click();
  await expect(card(page, 'Records')).toBeVisible();
  await capture(page, 'session');
  await captureFrom(page, 'How it felt', 'session-foot');
  await page.getByRole('button', { name: /^Options for/ }).click();
  await page.getByRole('button', { name: 'Edit session' }).click();
  await capture(page, 'session-edit');

  await page.goto(`/exercise/${templateBySlug('back-squat').id}`);
  await captureFrom(page, 'Records', 'exercise-records');

  await page.goto('/body-log');
  await expect(page.getByRole('img', { name: /chart/ })).toBeVisible();
  await capture(page, 'body-log');
  await page
    .getByRole('button', { name: /^[\d.]+ kg/ })
    .first()
    .click();
  await capture(page, 'body-log-edit');
});

test('a past session', async ({ page, athlete }) => {
  const { name } = templateBySlug('bench-press');
  await signIn(page, athlete, '/past-session');
  await expect(page.getByRole('button', { name: 'Add exercise' })).toBeVisible();
  await capture(page, 'past-session-empty');

  await page.getByRole('button', { name: 'Add exercise' }).click();
  await page.getByRole('searchbox').fill(name);
  await page.getByRole('button', { name, exact: true }).click();
  await page.getByRole('textbox', { name: 'Load (kg)' }).fill('82.5');
  await saveSheet(page);
  await capture(page, 'past-session');
});
