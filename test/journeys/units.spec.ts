import type { Page } from '@playwright/test';
import type { Routine } from '@rackside/domain/routine';

import { createSampleGym } from '../../apps/api/dev/samples';
import { DESK, expect, signIn, test, type TestUser } from '../support';

const loadedRoutine = ({ routines }: { routines: Routine[] }) =>
  routines.find(({ items }) => items.some(({ load }) => load))?.id;

async function switchTo(unit: string, page: Page, user: TestUser): Promise<void> {
  await page.goto('/settings');
  await expect(page.getByText('Everything is synced')).toBeVisible();
  await page.getByRole('radio', { name: unit }).click();
  await expect.poll(async () => (await user.pull()).users[0]?.units).toBe(unit);
}

/** Reads the accessibility tree, so that labels and chart descriptions count too. */
async function expectOnlyPounds(page: Page): Promise<void> {
  const read = () => page.getByRole('main').ariaSnapshot();
  await expect.poll(read, page.url()).toMatch(/\blb\b/);
  expect(await read(), page.url()).not.toMatch(/\bkg\b/);
}

async function visitEach(page: Page, paths: string[]): Promise<void> {
  for (const path of paths) {
    await page.goto(path);
    await expectOnlyPounds(page);
  }
}

test('switching to lb changes every weight on every screen, and back again changes nothing stored', async ({
  page,
  newDevice,
  server,
}) => {
  test.slow();
  const { coach, clients } = await createSampleGym(server.url);
  const athlete = clients[0]!;
  const { users, cursor, ...before } = await athlete.pull();
  const set = before.setLogs.findLast(({ load }) => load > 0)!;

  await signIn(page, athlete);
  await switchTo('lb', page, athlete);
  await visitEach(page, [
    '/progress',
    '/history',
    '/body-log',
    '/training-maxes',
    '/gear',
    `/session/${set.sessionId}`,
    `/exercise/${set.exerciseId}`,
    `/routine/${loadedRoutine(before)}`,
  ]);

  const desk = await newDevice({ viewport: DESK });
  await signIn(desk, coach);
  await switchTo('lb', desk, coach);
  await visitEach(desk, [
    '/review',
    `/history?athleteId=${athlete.id}`,
    `/session/${set.sessionId}?athleteId=${athlete.id}`,
    `/training-maxes?athleteId=${athlete.id}`,
  ]);

  await switchTo('kg', page, athlete);
  expect(await athlete.pull()).toMatchObject({ ...before, users: [{ gear: users[0]!.gear }] });

  await switchTo('lb', page, athlete);
  await page.goto('/');
  await page
    .getByRole('button', { name: /^Start/ })
    .first()
    .click();
  await expect(page).toHaveURL(/player/);
  await expectOnlyPounds(page);
});
