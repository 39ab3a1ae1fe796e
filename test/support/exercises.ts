import { expect, type Locator, type Page } from '@playwright/test';
import sharp from 'sharp';

export type PickedFile = { name: string; mimeType: string; buffer: Buffer };

export async function aPhoto(width: number, height: number): Promise<PickedFile> {
  const image = sharp({ create: { width, height, channels: 3, background: 'steelblue' } });
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await image.jpeg().toBuffer() };
}

export async function addImages(page: Page, ...files: PickedFile[]): Promise<void> {
  const opening = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add images' }).click();
  await (await opening).setFiles(files);
  await expect(page.getByRole('button', { name: 'Add images' })).toBeEnabled();
}

/** Picks from the topmost of the kit's drop-down lists with this label. */
export async function selectOption(page: Page, label: string, option: string): Promise<void> {
  await page
    .getByRole('button', { name: new RegExp(`^${label}(:|$)`) })
    .last()
    .click();
  await page.getByRole('radio', { name: option, exact: true }).click();
}

/** Fills in what the Exercise Editor requires. */
export async function describeExercise(page: Page, name: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Name', exact: true }).last().fill(name);
  await selectOption(page, 'Primary muscle', 'Quads');
  await selectOption(page, 'Equipment', 'Other');
}

/** A finger's flick. The touches carry their own times, so a busy machine does not slow it down. */
export async function swipeLeft(target: Locator): Promise<void> {
  const page = target.page();
  await expect(target.locator('img').first()).toBeVisible();
  const { x, y, width, height } = (await target.boundingBox())!;
  const screen = await page.context().newCDPSession(page);
  let timestamp = Date.now() / 1000;
  const touch = (type: 'touchStart' | 'touchMove' | 'touchEnd', ...shares: number[]) =>
    screen.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: shares.map((share) => ({ x: x + width * share, y: y + height / 2 })),
      timestamp: (timestamp += 1 / 60),
    });

  await touch('touchStart', 0.9);
  for (const share of [0.85, 0.8, 0.7, 0.6, 0.5, 0.4, 0.3]) await touch('touchMove', share);
  await touch('touchEnd');
}
