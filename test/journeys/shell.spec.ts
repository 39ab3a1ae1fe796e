import {
  anItem,
  aRoutine,
  DESK,
  expect,
  openTab,
  signIn,
  test,
  upsert,
  waitUntilInstalled,
} from '../support';
import { button } from '../support/account';
import { completeSet, startPlaying } from '../support/playing';

test.describe('once loaded', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the app opens signed in with no connection, fonts, sound and QR reader included', async ({
    page,
    context,
    athlete,
  }) => {
    await athlete.save([upsert('routines', aRoutine(athlete, { name: 'Garage day' }))]);
    await signIn(page, athlete, '/routines');
    await expect(page.getByText('Garage day')).toBeVisible();
    await waitUntilInstalled(page);
    await (await context.newCDPSession(page)).send('Network.clearBrowserCache');

    await context.setOffline(true);
    const response = await page.goto('/settings');
    expect(response?.fromServiceWorker()).toBe(true);
    await openTab(page, 'Routines');
    await expect(page.getByText('Garage day')).toBeVisible();

    const kept = await page.evaluate(async () => {
      const cache = await caches.open((await caches.keys())[0]!);
      return (await cache.keys()).map(({ url }) => url.split('.').pop());
    });
    expect(kept).toEqual(expect.arrayContaining(['js', 'ttf', 'wav', 'wasm']));
  });
});

test('a screen that crashes offers a way back, and the workout is kept', async ({
  page,
  athlete,
  consoleErrors,
}) => {
  consoleErrors.allow(/Broken on purpose/);
  await startPlaying(page, athlete, [anItem()]);
  await completeSet(page);

  await page.goto('/');
  // Settings is the first screen to put the athlete's initials in capitals.
  await page.evaluate(`{
    const { toUpperCase } = String.prototype;
    String.prototype.toUpperCase = function () {
      if (String(this) === 'AA') throw new Error('Broken on purpose');
      return toUpperCase.call(this);
    };
    null;
  }`);
  await openTab(page, 'Settings');
  await expect(page.getByText('Something went wrong')).toBeVisible();

  await button(page, 'Go to Home').click();
  await button(page, 'Resume').click();
  await expect(page.getByText('Set 2 of').first()).toBeVisible();
});

test.describe('at a desk', () => {
  test.use({ viewport: DESK });

  test('the side rail leads out of any screen, and leaves the Player alone', async ({
    page,
    athlete,
  }) => {
    await startPlaying(page, athlete, [anItem()]);
    await expect(page.getByRole('navigation')).toBeHidden();

    await page.goto('/body-log');
    await expect(page.getByRole('tab', { selected: true })).toContainText('Progress');
    await openTab(page, 'Settings');
    await button(page, 'Sync status').click();
    await openTab(page, 'Library');
    await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();
    await openTab(page, 'Home');
    await expect(page).toHaveURL('/');
  });
});

test('an unknown address leads back to Home', async ({ page, athlete }) => {
  await signIn(page, athlete);
  await page.goto('/no/such/screen');
  await button(page, 'Go to Home').click();
  await expect(page.getByRole('tab', { selected: true })).toContainText('Home');
});
