import type { Page } from '@playwright/test';
import { templateBySlug } from '@rackside/domain/library';

import {
  anExercise,
  anItem,
  aRoutine,
  aWorkout,
  expect,
  openTab,
  remove,
  signIn,
  test,
  upsert,
} from '../support';
import { todayInUtc } from '../support/calendar';
import { describeExercise, selectOption, swipeLeft } from '../support/exercises';
import { button } from '../support/locators';

const SQUAT = templateBySlug('back-squat');

const searchBox = (page: Page) => page.getByRole('searchbox', { name: 'Search exercises' });

/** From top to bottom, which in a recycling list is not the order of the document. */
function listedNames(page: Page): Promise<(string | null)[]> {
  return page
    .getByRole('button')
    .filter({ hasText: ' · ' })
    .evaluateAll((lines) =>
      lines
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((line) => line.ariaLabel),
    );
}

test('acceptance check 11: filtering by barbell and chest lists only matching exercises', async ({
  page,
  athlete,
}) => {
  await signIn(page, athlete, '/library');

  await selectOption(page, 'Equipment', 'Barbell');
  await selectOption(page, 'Muscle', 'Chest');

  const forChest = ['Bench press', 'Incline bench press', 'Decline bench press', 'Floor press'];
  await expect.poll(() => listedNames(page)).toEqual(forChest);

  await page.getByRole('switch', { name: 'Include secondary muscles' }).click();
  await expect
    .poll(() => listedNames(page))
    .toEqual([...forChest, 'Barbell front raise', 'Close-grip bench press', 'JM press']);
});

test('search knows gym shorthand, and offers to create what it cannot find', async ({
  page,
  athlete,
}) => {
  await signIn(page, athlete, '/library');

  await searchBox(page).fill('rdl');
  await expect
    .poll(() => listedNames(page))
    .toEqual(['Romanian deadlift', 'Dumbbell Romanian deadlift']);

  await searchBox(page).fill('Yoke carry');
  await button(page, 'Create “Yoke carry”').click();
  await button(page, 'Save exercise').click();

  await expect(page.getByText('Choose a muscle from the list')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Yoke carry');
});

test('a template cannot be changed, but its duplicate can and keeps the pictures', async ({
  page,
  athlete,
}) => {
  const attempts = await athlete.push(
    upsert('exercises', anExercise(athlete, { id: SQUAT.id })),
    remove('exercises', SQUAT),
  );
  expect(attempts.map(({ status }) => status)).toEqual(['forbidden', 'forbidden']);

  await signIn(page, athlete, `/exercise-editor?id=${SQUAT.id}`);
  await expect(page).toHaveURL(`/exercise/${SQUAT.id}`);
  await expect(button(page, 'Edit exercise')).toBeHidden();

  await button(page, 'Duplicate to my exercises').click();
  await button(page, 'Edit exercise').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Pin squat');
  await button(page, 'Save exercise').click();

  await expect(page.getByRole('img', { name: 'Pin squat: Start' })).toBeVisible();
  await expect
    .poll(async () => (await athlete.pull()).exercises)
    .toMatchObject([{ name: 'Pin squat', instructions: SQUAT.instructions }]);
});

test('deleting an exercise that a routine uses only hides it', async ({ page, athlete }) => {
  const exercise = anExercise(athlete, { name: 'Spoto press' });
  const routine = aRoutine(athlete, { items: [anItem({ exerciseId: exercise.id })] });
  await athlete.save([upsert('exercises', exercise), upsert('routines', routine)]);
  await signIn(page, athlete, '/library');

  await button(page, 'Spoto press').click();
  await button(page, 'Edit exercise').click();
  await button(page, 'Delete exercise').click();
  await button(page, 'Delete').click();

  await expect.poll(async () => (await listedNames(page))[0]).toBe('Bench press');
  await page.goto(`/routine/${routine.id}`);
  await expect(page.getByText('Spoto press')).toBeVisible();

  await page.goto(`/exercise/${exercise.id}`);
  await button(page, 'Restore').click();
  await button(page, 'Back').click();
  await openTab(page, 'Library');
  await expect(button(page, 'Spoto press')).toBeVisible();
  await expect.poll(async () => (await athlete.pull()).exercises[0]?.deletedAt).toBeNull();
});

test('the picker adds several at once, a new one among them, and keeps the routine', async ({
  page,
  athlete,
}) => {
  await signIn(page, athlete, '/routine/new');
  const routineName = page.getByRole('textbox', { name: /name/i });
  await routineName.fill('Strongman day');
  await button(page, 'Add exercises').click();

  await searchBox(page).fill('squat');
  await page.getByRole('checkbox', { name: 'Back squat' }).click();
  await button(page, 'New exercise').click();
  await describeExercise(page, 'Sled push');
  await button(page, 'Save exercise').click();
  await button(page, 'Add 2 exercises').click();

  await expect(routineName).toHaveValue('Strongman day');
  await expect(page.getByText(/^(Back squat|Sled push)$/)).toHaveText(['Back squat', 'Sled push']);
});

test('the Player’s carousel swipes while offline', async ({ page, context, athlete }) => {
  const routine = aRoutine(athlete, { items: [anItem({ exerciseId: SQUAT.id })] });
  const workout = aWorkout(routine, { date: todayInUtc() });
  await athlete.save([upsert('routines', routine), upsert('scheduledWorkouts', workout)]);
  await signIn(page, athlete);
  await expect(button(page, 'Start')).toBeVisible();

  await context.setOffline(true);
  await button(page, 'Start').click();

  await swipeLeft(page.getByRole('img', { name: 'Back squat: Start' }));
  await swipeLeft(page.getByRole('img', { name: 'Back squat: Middle' }));
  const last = page.getByRole('img', { name: 'Back squat: End' }).locator('img').last();
  await expect(last).toBeVisible();
  expect((await last.boundingBox())?.height).toBeGreaterThan(150);
  await expect(last).not.toHaveJSProperty('naturalWidth', 0);
});
