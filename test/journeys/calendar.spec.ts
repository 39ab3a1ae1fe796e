import { addDays } from '@rackside/domain/calendar';

import { aRoutine, expect, signIn, test, upsert } from '../support';
import {
  answerDialog,
  chooseFromMenu,
  expectOnDay,
  moveWorkout,
  pickDay,
  todayInUtc,
} from '../support/calendar';

test('a new athlete is asked to create a routine or link a coach', async ({ page, athlete }) => {
  await signIn(page, athlete);
  await expect(page.getByRole('button', { name: 'Link a coach' })).toBeVisible();
  await page.getByRole('button', { name: 'Create a routine' }).click();
  await expect(page).toHaveURL('/routine/new');
});

test('a workout is added to a day, moved, skipped and removed, all offline', async ({
  page,
  context,
  athlete,
}) => {
  const [today, later] = [todayInUtc(), addDays(todayInUtc(), 2)];
  await athlete.save([upsert('routines', aRoutine(athlete))]);
  await signIn(page, athlete);
  await expect(page.getByText('Rest day')).toBeVisible();
  await context.setOffline(true);

  await page.getByRole('button', { name: 'Add workout' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Lower A' }).click();
  await expect(page.getByRole('button', { name: 'Start', exact: true })).toBeVisible();
  await expect(page.getByText('1 record waiting to sync')).toBeVisible();

  await moveWorkout(page, 'Lower A', { from: today, to: later });
  await expectOnDay(page, today, null);
  await pickDay(page, later);
  await chooseFromMenu(page, 'Lower A', 'Skip');
  await expectOnDay(page, later, 'Skipped');

  await context.setOffline(false);
  await expect
    .poll(async () => (await athlete.pull()).scheduledWorkouts)
    .toMatchObject([{ date: later, status: 'skipped', deletedAt: null }]);

  await chooseFromMenu(page, 'Lower A', 'Remove from calendar');
  await answerDialog(page, 'Remove');
  await expectOnDay(page, later, null);
});
