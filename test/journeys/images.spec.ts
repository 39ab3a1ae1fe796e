import type { Page } from '@playwright/test';
import { MEGABYTE } from '@rackside/domain/exercise';

import {
  aDay,
  anItem,
  aProgram,
  aRoutine,
  expect,
  link,
  openTab,
  signIn,
  test,
  upsert,
  type TestUser,
} from '../support';
import { todayInUtc } from '../support/calendar';
import { addImages, aPhoto, describeExercise, swipeLeft } from '../support/exercises';
import { button } from '../support/locators';

async function assignForToday(coach: TestUser, client: TestUser, exerciseId: string) {
  const program = aProgram(coach);
  const routine = aRoutine(coach, { programId: program.id, items: [anItem({ exerciseId })] });
  await coach.save([
    upsert('programs', { ...program, days: [aDay(routine, 1, 0)] }),
    upsert('routines', routine),
  ]);
  await coach.call('POST', `/programs/${program.id}/assign`, {
    assignmentId: crypto.randomUUID(),
    athleteIds: [client.id],
    startDate: todayInUtc(),
  });
}

async function expectBothImages(page: Page): Promise<void> {
  await swipeLeft(page.getByRole('img', { name: 'Sled push: Image 1 of 2' }));
  const images = page.getByRole('img', { name: 'Sled push: Image 2 of 2' }).locator('img');
  const decodedSizes = () =>
    images.evaluateAll((all: HTMLImageElement[]) => [
      ...new Set(all.map((image) => `${image.naturalWidth}x${image.naturalHeight}`)),
    ]);
  await expect.poll(decodedSizes).toEqual(['1080x720', '300x400']);
}

test('images that a coach adds offline reach the client, stay, and reach nobody else', async ({
  page,
  context,
  coach,
  athlete,
  createUser,
  newDevice,
}) => {
  const linkId = await link(athlete, coach);
  await signIn(page, coach, '/library');
  await button(page, 'New exercise').click();
  await context.setOffline(true);
  await describeExercise(page, 'Sled push');
  await addImages(page, await aPhoto(1500, 1000), await aPhoto(300, 400));
  await button(page, 'Save exercise').click();
  const waiting = page.getByText('2 images are saved on this device and waiting to upload.');
  await expect(waiting).toBeVisible();
  await expectBothImages(page);

  await context.setOffline(false);
  await expect(waiting).toBeHidden();
  await expect.poll(async () => (await coach.pull()).exercises).toHaveLength(1);
  const { id, mediaUrls } = (await coach.pull()).exercises[0]!;
  await assignForToday(coach, athlete, id);

  await test.step('the client has them in the Player while offline', async () => {
    const phone = await newDevice();
    const downloads = mediaUrls.map(async (path) =>
      (await phone.waitForResponse(`**${path}`)).finished(),
    );
    await Promise.all([signIn(phone, athlete), ...downloads]);
    await phone.context().setOffline(true);
    await button(phone, 'Start').click();
    await expectBothImages(phone);
  });

  await test.step('and on a new phone after unlinking', async () => {
    await athlete.call('DELETE', `/links/${linkId}`);
    const phone = await newDevice();
    await signIn(phone, athlete);
    await openTab(phone, 'Library');
    await button(phone, 'Sled push').click();
    await expectBothImages(phone);
  });

  const stranger = await createUser();
  for (const path of mediaUrls) expect((await stranger.send('GET', path)).status).toBe(404);
});

test('a bad file or a seventh image gets a clear message and costs nothing', async ({
  page,
  athlete,
}) => {
  await signIn(page, athlete, '/exercise-editor');
  await describeExercise(page, 'Sled push');
  const photo = await aPhoto(60, 80);
  const tiles = page.getByRole('button', { name: /^Remove image/ });
  const message = page.getByRole('alert');
  const text = Buffer.from('3 x 5');

  await addImages(page, { name: 'plan.txt', mimeType: 'text/plain', buffer: text });
  await expect(message).toContainText('That file is not an image');

  await addImages(page, photo, { ...photo, name: 'renamed.jpg', buffer: text });
  await expect(message).toContainText('renamed.jpg is not an image');

  const buffer = Buffer.concat([photo.buffer, Buffer.alloc(20 * MEGABYTE)]);
  await addImages(page, { ...photo, name: 'huge.jpg', buffer });
  await expect(message).toContainText('huge.jpg is larger than 20 MB');
  await expect(tiles).toHaveCount(1);

  await addImages(page, ...Array(6).fill(photo));
  await expect(message).toContainText('An exercise can have at most 6 images');
  await expect(tiles).toHaveCount(6);

  await button(page, 'Save exercise').click();
  await expect(page.getByRole('img', { name: 'Sled push: Image 1 of 6' })).toBeVisible();

  await button(page, 'Enlarge image').click();
  await expect(page.getByRole('dialog').locator('img')).toHaveJSProperty('naturalWidth', 60);
});
