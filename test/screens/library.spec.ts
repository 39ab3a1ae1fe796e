import { templateBySlug } from '@rackside/domain/library';

import { generateHistory } from '../../apps/api/dev/samples';
import { anExercise, signIn, test, upsert } from '../support';
import { addImages, aPhoto, describeExercise, selectOption } from '../support/exercises';
import { capture } from './capture';

const LONG_NAME = 'Half-kneeling single-arm landmine press with a band around the bar';

test('the Library, exercise detail and the picker', async ({ page, athlete }) => {
  await athlete.save([
    ...generateHistory({ athleteId: athlete.id, sets: 400 }),
    upsert('exercises', anExercise(athlete, { name: LONG_NAME })),
  ]);
  await signIn(page, athlete, '/library');
  await page.getByRole('button', { name: LONG_NAME }).waitFor();
  await capture(page, 'library');

  await selectOption(page, 'Muscle', 'Hamstrings');
  await page.getByRole('searchbox').fill('Yoke carry');
  await capture(page, 'library-no-match');

  await page.goto('/library');
  await page.getByRole('button', { name: LONG_NAME }).click();
  await capture(page, 'exercise-custom');

  await page.goto(`/exercise/${templateBySlug('back-squat').id}`);
  await page.getByRole('img', { name: 'Back squat: Start' }).locator('img').first().waitFor();
  await page.getByRole('button', { name: 'Next picture' }).click();
  await page.getByRole('img', { name: 'Back squat: Middle' }).waitFor();
  await capture(page, 'exercise');
  await page.getByRole('group', { name: 'Records' }).scrollIntoViewIfNeeded();
  await capture(page, 'exercise-records');

  await page.goto('/routine/new');
  await page.getByRole('button', { name: 'Add exercises' }).click();
  await page.getByRole('checkbox').first().click();
  await capture(page, 'exercise-picker');
});

test('the Exercise Editor', async ({ page, athlete }) => {
  await signIn(page, athlete, '/exercise-editor');
  await page.getByRole('button', { name: 'Save exercise' }).click();
  await capture(page, 'exercise-editor-empty');

  await describeExercise(page, 'Sled push');
  await page.getByRole('checkbox', { name: 'Glutes' }).click();
  await page.getByRole('textbox', { name: 'Instructions' }).fill('Lean in.\nTake short steps.');
  await addImages(page, await aPhoto(400, 300), await aPhoto(300, 400));
  await capture(page, 'exercise-editor');

  await page.getByRole('button', { name: 'Save exercise' }).click();
  await page.getByRole('button', { name: 'Edit exercise' }).waitFor();
  await capture(page, 'exercise-images');

  await page.getByRole('button', { name: 'Enlarge image' }).click();
  await capture(page, 'exercise-image-enlarged');
});
