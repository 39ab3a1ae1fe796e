import type { Page } from '@playwright/test';

import { edit, expect, signIn, test } from '../support';
import { button, field, heading, sheet } from '../support/locators';
import {
  completeSet,
  completeSets,
  doing,
  expectOnServer,
  finishAndSave,
  liftedLastWeek,
  planToday,
  restLeft,
  skipRest,
  startPlaying,
} from '../support/playing';

const SQUATS = [doing('back-squat', { sets: 3, reps: 5, load: 100, restSec: 90 })];

test('acceptance check 2: three sets logged offline wait, and then reach the server', async ({
  page,
  context,
  athlete,
}) => {
  await planToday(athlete, SQUATS);
  await signIn(page, athlete);
  await expect(button(page, 'Start')).toBeVisible();

  await context.setOffline(true);
  await button(page, 'Start').click();
  await completeSets(page, 3);
  await expect(page.getByText('Saved on device')).toBeVisible();
  await finishAndSave(page);

  const banner = page.getByText(/records waiting to sync/);
  expect(parseInt(await banner.innerText())).toBeGreaterThanOrEqual(3);
  await expectOnServer(athlete, []);

  await context.setOffline(false);
  await expect(banner).toBeHidden();
  await expectOnServer(
    athlete,
    [1, 2, 3].map((setNo) => ({ setNo, load: 100, reps: 5, rpe: 8 })),
  );
});

test('acceptance check 3: rest counts down from 90 s by itself, but not after the final set', async ({
  page,
  athlete,
}) => {
  await page.clock.setFixedTime(Date.now());
  await startPlaying(page, athlete, SQUATS);
  await completeSet(page);
  await expect(restLeft(page)).toHaveText('1:30');
  await page.clock.setFixedTime((await page.evaluate(() => Date.now())) + 1000);
  await expect(restLeft(page)).toHaveText('1:29');
  await button(page, '+30 s of rest').click();
  await expect(restLeft(page)).toHaveText('1:59');

  await skipRest(page);
  await completeSets(page, 2);
  await expect(page.getByText('That was the last set')).toBeVisible();
  await expect(restLeft(page)).toBeHidden();
});

test('acceptance check 4: an RPE of 11 is rejected with a message and not saved', async ({
  page,
  athlete,
}) => {
  await startPlaying(page, athlete, SQUATS);
  await button(page, 'Complete set').click();
  await field(sheet(page), 'Reps').fill('4');
  await field(sheet(page), 'RPE').fill('11');
  await button(page, 'Save').click();
  await expect(sheet(page).getByRole('alert')).toContainText('RPE must be from 1 to 10');
  await expect(page.getByText('0 of 3 sets done')).toBeVisible();

  await field(sheet(page), 'RPE').fill('5,5');
  await button(page, 'Save').click();
  await expectOnServer(athlete, [{ reps: 4, rpe: 5.5 }]);
});

test('the summary lists records, and saves recovery, soreness and notes', async ({
  page,
  athlete,
}) => {
  await liftedLastWeek(athlete, 'back-squat', [{ load: 95, rpe: 7.5 }]);
  await startPlaying(page, athlete, SQUATS);
  await expect(page.getByText('95 kg × 5 · RPE 7.5')).toBeVisible();
  await completeSet(page);
  await expect(page.getByRole('status')).toContainText('Heaviest load: 100 kg × 5');

  await button(page, 'Finish').click();
  await expect(page.getByText('500 kg', { exact: true })).toBeVisible();
  await expect(page.getByText('116.7 kg')).toBeVisible();
  await page
    .getByRole('radiogroup', { name: 'Recovery' })
    .getByRole('radio', { name: '7' })
    .click();
  await page.getByRole('radiogroup', { name: 'Quads' }).getByRole('radio', { name: '3' }).click();
  await field(page, 'Notes').fill('Belt on.');
  await button(page, 'Save session').click();

  await expect(page).toHaveURL('/');
  await expect
    .poll(() => athlete.pull())
    .toMatchObject({
      scheduledWorkouts: [{ status: 'done' }],
      sessions: [{}, { recovery: 7, soreness: [{ muscle: 'quads', level: 3 }], notes: 'Belt on.' }],
    });
});

test('a double tap makes one session and one set, which can be corrected and removed', async ({
  page,
  athlete,
}) => {
  const tapTwice = (element: HTMLElement): void => [1, 2].forEach(() => element.click());
  await planToday(athlete, SQUATS);
  await signIn(page, athlete);
  await button(page, 'Start').evaluate(tapTwice);
  await button(page, 'Complete set').click();
  await button(page, 'RPE 8').evaluate(tapTwice);
  await expectOnServer(athlete, [{ load: 100 }]);
  expect((await athlete.pull()).sessions).toHaveLength(1);

  await button(page, /^Set 1 100 kg × 5/).click();
  await field(sheet(page), 'Load').fill('110');
  await button(page, 'Save').click();
  await expectOnServer(athlete, [{ load: 110, rpe: 8 }]);

  await button(page, /^Set 1 110 kg × 5/).click();
  await button(page, 'Remove set').click();
  await expect(heading(page, 'Set 1 of 3')).toBeVisible();
  await expectOnServer(athlete, []);
});

test('starting another workout keeps the sets of the open one, and discarding asks first', async ({
  page,
  athlete,
}) => {
  await startPlaying(page, athlete, SQUATS);
  await completeSet(page);
  await planToday(athlete, [doing('bench-press')], 'Upper A');
  await button(page, 'Back').click();
  await button(page, /^Upper A/).click();
  await button(page, 'Finish and start').click();
  await expect(heading(page, 'Bench press')).toBeVisible();

  await button(page, 'Finish').click();
  await button(page, 'Discard workout').click();
  await expect(button(page, /^Upper A.*Planned/)).toBeVisible();
  await expect(button(page, /^Lower B.*Done/)).toBeVisible();
  await expectOnServer(athlete, [{ load: 100 }]);
});

test.describe('a workout is never lost', () => {
  test('a set that a full disk refuses stays in its sheet, to be saved again', async ({
    page,
    athlete,
  }) => {
    await startPlaying(page, athlete, SQUATS);
    await expect.poll(async () => (await athlete.pull()).sessions).toHaveLength(1);
    await button(page, 'Complete set').click();
    await field(sheet(page), 'Load').fill('102.5');
    const freeDisk = await page.evaluateHandle(() => {
      const { put } = IDBObjectStore.prototype;
      IDBObjectStore.prototype.put = () => {
        throw new DOMException('Full', 'QuotaExceededError');
      };
      return () => void (IDBObjectStore.prototype.put = put);
    });

    await button(page, 'RPE 9').click();
    await expect(sheet(page).getByRole('alert')).toBeVisible();
    await expect(restLeft(page)).toBeHidden();

    await freeDisk.evaluate((free) => free());
    await button(page, 'Save').click();
    await expectOnServer(athlete, [{ load: 102.5, rpe: 9 }]);
  });

  test('killed after two sets, it resumes at the third the next day', async ({
    page,
    context,
    athlete,
  }) => {
    await startPlaying(page, athlete, SQUATS);
    await completeSets(page, 2);
    await page.close();

    const reopened = await context.newPage();
    await reopened.clock.install({ time: Date.now() + 24 * 3_600_000 });
    await reopened.goto('/');
    await button(reopened, 'Resume').click();
    await expect(heading(reopened, 'Set 3 of 3')).toBeVisible();
    await expect(reopened.getByRole('timer', { name: 'Session time' })).toHaveText(/^0\d:\d\d$/);
    await expect
      .poll(() => athlete.pull())
      .toMatchObject({
        sessions: [{ endedAt: null }],
        scheduledWorkouts: [{ status: 'in_progress' }],
      });
  });

  test('going back and tapping it again opens the same session, still resting', async ({
    page,
    athlete,
  }) => {
    await startPlaying(page, athlete, SQUATS);
    await completeSets(page, 2);
    await button(page, 'Back').click();
    await button(page, /^Lower B/).click();

    await expect(page.getByText('2 of 3 sets done')).toBeVisible();
    await expect(restLeft(page)).toBeVisible();
    await expectOnServer(athlete, [{ setNo: 1 }, { setNo: 2 }]);
    expect((await athlete.pull()).sessions).toHaveLength(1);
  });
});

test.describe('the rest alert', () => {
  async function countChimes(page: Page): Promise<() => number> {
    let chimes = 0;
    await page.exposeFunction('heardChime', () => chimes++);
    await page.addInitScript(`
      const { play } = HTMLMediaElement.prototype;
      HTMLMediaElement.prototype.play = function () { return play.call(this).then(heardChime); };
    `);
    return () => chimes;
  }

  const setVisibility = (page: Page, value: 'hidden' | 'visible'): Promise<void> =>
    page.evaluate((state) => {
      Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);

  test('60 s in the background leave 30 s, then it rings once, and not if skipped', async ({
    page,
    athlete,
  }) => {
    const chimes = await countChimes(page);
    const start = Date.now();
    const clockAt = (seconds: number) => page.clock.setFixedTime(start + seconds * 1000);
    await clockAt(0);
    await startPlaying(page, athlete, SQUATS);
    await completeSet(page);
    await skipRest(page);
    await clockAt(100);

    await completeSet(page);
    await setVisibility(page, 'hidden');
    await clockAt(160);
    await setVisibility(page, 'visible');
    await expect(restLeft(page)).toHaveText('0:30');
    await page.reload();
    await expect(restLeft(page)).toHaveText('0:30');
    expect(chimes()).toBe(0);

    await button(page, 'Back').click();
    await clockAt(190);
    await expect.poll(chimes).toBe(1);
    await button(page, 'Resume').click();
    await expect(heading(page, 'Set 3 of 3')).toBeVisible();
    expect(chimes()).toBe(1);
  });
});

test.describe('typed loads', () => {
  test('65,5 is 65.5, and 22.75 is still 22.75 on a second device', async ({
    page,
    athlete,
    newDevice,
  }) => {
    await startPlaying(page, athlete, SQUATS);
    await field(page, 'Load').fill('65,5');
    await completeSet(page);
    await skipRest(page);
    await completeSet(page, { Load: '22.75' });
    await expectOnServer(athlete, [{ load: 65.5 }, { load: 22.75 }]);

    const tablet = await newDevice();
    await signIn(tablet, athlete);
    await button(tablet, 'Resume').click();
    await expect(button(tablet, /^Set 2 22.75 kg × 5/)).toBeVisible();
  });

  test('233 lb is 233 lb after switching units twice', async ({ page, athlete }) => {
    const switchTo = (units: string) => athlete.save([edit('users', athlete.user, { units })]);
    await switchTo('lb');
    await startPlaying(page, athlete, SQUATS);
    await completeSet(page, { 'Load (lb)': '233' });

    await switchTo('kg');
    await expect(button(page, /^Set 1 105.7 kg × 5/)).toBeVisible();
    await button(page, /^Set 1/).click();
    await button(page, 'RPE 9').click();
    await switchTo('lb');
    await expect(button(page, 'Set 1 233 lb × 5 RPE 9')).toBeVisible();
  });
});
