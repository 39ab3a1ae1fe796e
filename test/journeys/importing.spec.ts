import { readFile } from 'node:fs/promises';

import { STRONG } from '../../apps/api/test/imports/files';
import { expect, signIn, test } from '../support';
import { answerDialog } from '../support/calendar';

test('a Strong export is previewed, imported, charted, exported and undone', async ({
  page,
  athlete,
  consoleErrors,
}) => {
  consoleErrors.allowRefusals(400);
  await signIn(page, athlete, '/data');
  await page
    .getByLabel('Choose a CSV file')
    .setInputFiles({ name: 'strong.csv', mimeType: 'text/csv', buffer: Buffer.from(STRONG) });
  await page.getByRole('radio', { name: 'Kilograms' }).click();
  await expect(page.getByText('6 Oct 2025 to 21 Oct 2025')).toBeVisible();
  await expect(page.getByText('Reps must be from 1 to 100')).toBeVisible();

  await page.getByRole('button', { name: 'Keg Press New custom exercise' }).click();
  await page.getByRole('searchbox').fill('overhead press');
  await page.getByRole('dialog').getByText('Overhead press', { exact: true }).click();
  await expect(page.getByRole('button', { name: 'Keg Press Overhead press' })).toBeVisible();
  expect((await athlete.pull()).sessions).toEqual([]);

  await page.getByRole('button', { name: 'Import', exact: true }).click();
  await page.getByRole('button', { name: 'See your progress' }).click();
  await expect(page.getByText('105 kg').first()).toBeVisible();

  await page.goto('/data');
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Sets as CSV' }).click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    'Bench press,2,working,82.5,6,,7.5',
  );

  await page.getByRole('button', { name: 'Undo' }).click();
  await answerDialog(page, 'Undo');
  await expect(page.getByText('Import undone')).toBeVisible();
  expect((await athlete.pull()).sessions.filter(({ deletedAt }) => !deletedAt)).toEqual([]);
});

test('pasted text that is no export gets a message and is kept', async ({
  page,
  athlete,
  consoleErrors,
}) => {
  consoleErrors.allowRefusals(400);
  await signIn(page, athlete, '/data');
  await page.getByRole('button', { name: 'Paste the text instead' }).click();
  await page.getByRole('textbox').fill('eggs,milk');
  await page.getByRole('button', { name: 'Preview import' }).click();
  await expect(page.getByText('This is not a CSV export')).toBeVisible();
  await page.getByRole('button', { name: 'Choose another file' }).click();
  await expect(page.getByRole('textbox')).toHaveValue('eggs,milk');
});
