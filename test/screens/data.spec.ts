import { STRONG } from '../../apps/api/test/imports/files';
import { expect, signIn, test } from '../support';
import { capture } from './capture';

test('importing', async ({ page, athlete, consoleErrors }) => {
  consoleErrors.allowRefusals(400);
  await signIn(page, athlete, '/data');
  await page
    .getByLabel('Choose a CSV file')
    .setInputFiles({ name: 'strong.csv', mimeType: 'text/csv', buffer: Buffer.from(STRONG) });
  await expect(page.getByRole('radio', { name: 'Kilograms' })).toBeVisible();
  await capture(page, 'data-question');
  await page.getByRole('radio', { name: 'Kilograms' }).click();
  await expect(page.getByText('From Strong')).toBeVisible();
  await capture(page, 'data-preview');
  await page.getByRole('button', { name: 'Import', exact: true }).click();
  await expect(page.getByText('Import finished')).toBeVisible();
  await capture(page, 'data-result');
  await page.getByRole('button', { name: 'Choose another file' }).click();
  await expect(page.getByText('Earlier imports')).toBeVisible();
  await capture(page, 'data');
});
