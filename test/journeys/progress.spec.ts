import type { Page } from '@playwright/test';
import { templateBySlug } from '@rackside/domain/library';

import {
  anItem,
  aRoutine,
  aWeighIn,
  aWorkout,
  expect,
  link,
  openTab,
  signIn,
  test,
  upsert,
  type TestUser,
} from '../support';
import { card } from '../support/locators';
import { daysAgo, saveSession, saveSheet } from '../support/progress';

async function planOneSet(athlete: TestUser, date: string): Promise<void> {
  const routine = aRoutine(athlete, { items: [anItem({ sets: 1, load: 100, reps: 5 })] });
  await athlete.save([
    upsert('routines', routine),
    upsert('scheduledWorkouts', aWorkout(routine, { date })),
  ]);
}

async function playOneSet(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Start', exact: true }).click();
  await page.getByRole('button', { name: 'Complete set' }).click();
  await saveSheet(page);
  await page.getByRole('button', { name: 'Finish', exact: true }).click();
  await page.getByRole('button', { name: 'Save session' }).click();
}

test('acceptance check 9: 100 kg × 5 shows as 116.7 kg on the 1RM chart', async ({
  page,
  athlete,
}) => {
  await planOneSet(athlete, daysAgo(0));
  await signIn(page, athlete, '/progress');
  await page.getByRole('button', { name: 'Choose a workout' }).click();
  await playOneSet(page);
  await openTab(page, 'Progress');

  const chart = card(page, 'Estimated 1RM');
  await expect(chart.getByText('116.7 kg')).toBeVisible();
  await expect(chart).toContainText('Log this exercise on two days');
});

test('a session at 00:55 on 18 December in Kolkata is on 18 December, for the coach too', async ({
  athlete,
  coach,
  newDevice,
}) => {
  await link(athlete, coach);
  await planOneSet(athlete, '2025-12-18');
  const kolkata = await newDevice({ timezoneId: 'Asia/Kolkata' });
  const losAngeles = await newDevice({ timezoneId: 'America/Los_Angeles' });
  for (const page of [kolkata, losAngeles])
    await page.clock.setSystemTime('2025-12-18T00:55:00+05:30');

  await signIn(kolkata, athlete);
  await playOneSet(kolkata);
  await openTab(kolkata, 'Progress');
  await expect(card(kolkata, 'Estimated 1RM')).toContainText(/116\.7 kg.*18 Dec/);

  await signIn(losAngeles, coach, `/history?athleteId=${athlete.id}`);
  await losAngeles.getByRole('button', { name: /Lower A.*18 Dec/ }).click();
  await expect(losAngeles.getByText(/18 December/)).toBeVisible();
  await losAngeles.goto(`/client/${athlete.id}`);
  await losAngeles.getByRole('radio', { name: 'Progress' }).click();
  await expect(card(losAngeles, 'Estimated 1RM')).toContainText(/116\.7 kg.*18 Dec/);
  await expect(card(losAngeles, 'Muscle heatmap').getByRole('listitem').first()).toContainText(
    '500 kg',
  );
});

test('points are spaced by date, and touching one gives its date and value', async ({
  athlete,
  newDevice,
}) => {
  await saveSession(athlete, { date: '2025-03-01' }, [['back-squat', 90, 10]]);
  await saveSession(athlete, { date: '2025-03-05' }, [['back-squat', 120, 3]]);
  await saveSession(athlete, { date: '2025-03-31' }, [['back-squat', 120, 6]]);
  const page = await newDevice({ hasTouch: true });
  await signIn(page, athlete, '/progress');

  const chart = card(page, 'Estimated 1RM');
  await expect(chart).toContainText(/144 kg.*31 Mar 2025/);
  const plot = chart.getByRole('img', { name: /chart/ });
  const { width } = (await plot.boundingBox())!;
  // With evenly spaced points, these two touches would find the first and the second.
  await plot.tap({ position: { x: width * 0.3, y: 80 } });
  await expect(chart).toContainText(/132 kgWed,? 5 Mar 2025/);
  await plot.tap({ position: { x: width * 0.7, y: 80 } });
  await expect(chart).toContainText(/144 kgLatest/);
});

test('offline, the heatmap weighs muscles, body weight and assistance over each period', async ({
  page,
  athlete,
}) => {
  await athlete.save([
    upsert('bodyWeights', aWeighIn(athlete, { date: daysAgo(200), weightKg: 80 })),
  ]);
  await saveSession(athlete, { date: daysAgo(6) }, [['assisted-pull-up', 20, 10]]);
  await saveSession(athlete, { date: daysAgo(7) }, [
    ['dip', 0, 10],
    ['dip', 0, 10],
    ['dip', 0, 10],
  ]);
  await saveSession(athlete, { date: daysAgo(89) }, [['back-squat', 100, 5]]);
  await saveSession(athlete, { date: daysAgo(90) }, [['back-squat', 200, 5]]);
  await signIn(page, athlete, '/progress');

  const heatmap = card(page, 'Muscle heatmap');
  const muscle = (name: RegExp) => heatmap.getByRole('listitem').filter({ hasText: name });
  await expect(muscle(/^Back/)).toHaveText('Back1 set600 kg');
  await expect(muscle(/^Biceps/)).toHaveText('Biceps0.5 sets300 kg');
  await expect(muscle(/^Chest/)).toBeHidden();

  await page.context().setOffline(true);
  await heatmap.getByRole('radio', { name: '30 days' }).click();
  await expect(muscle(/^Chest/)).toHaveText('Chest3 sets2,400 kg');
  await heatmap.getByRole('radio', { name: '90 days' }).click();
  await heatmap.getByRole('button', { name: /^Show all/ }).click();
  await expect(muscle(/^Quads/)).toHaveText('Quads1 set500 kg');
});

test('Progress opens on ten years of training without reading the older sets', async ({
  page,
  athlete,
}) => {
  for (let ago = 1; ago < 3650; ago += 61) {
    await saveSession(athlete, { date: daysAgo(ago) }, [['back-squat', 100, 5]]);
  }
  await signIn(page, athlete, '/progress');
  const lines = page.getByRole('img', { name: /chart/ });
  await expect(lines).toHaveCount(2);

  const keysRead: string[] = [];
  await page.exposeFunction('noteRead', (key: string) => keysRead.push(key));
  await page.addInitScript(`{
    const { get } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.get = function (key) { noteRead(key); return get.call(this, key); };
  }`);
  await page.reload();
  await expect(lines).toHaveCount(2);
  await card(page, 'Estimated 1RM').getByRole('radio', { name: 'All' }).click();
  await expect(lines.first()).toHaveAccessibleName(new RegExp(daysAgo(3600).slice(0, 4)));

  const monthsRead = keysRead.flatMap((key) => /setLogs\W(\d{4}-\d\d)/.exec(key)?.[1] ?? []);
  expect(monthsRead).toContain(daysAgo(1).slice(0, 7));
  expect(monthsRead.filter((month) => month < daysAgo(96).slice(0, 7))).toEqual([]);
});

test('a plank is charted by time, and soreness by muscle', async ({ page, athlete }) => {
  const soreness = [
    { id: crypto.randomUUID(), muscle: 'quads', level: 4 } as const,
    { id: crypto.randomUUID(), muscle: 'abs', level: 1 } as const,
  ];
  await saveSession(athlete, { date: daysAgo(1), recovery: 7, soreness }, [
    ['back-squat', 100, 5],
    ['plank', 0, 1, { durationSec: 75 }],
  ]);
  await signIn(page, athlete, '/progress');

  await page.getByRole('button', { name: /^Exercise:/ }).click();
  await page.getByRole('button', { name: templateBySlug('plank').name }).click();
  await expect(card(page, 'Longest time')).toContainText('1:15');

  await expect(card(page, 'Recovery')).toContainText('7 of 10');
  await expect(card(page, 'Soreness')).toContainText('2.5 of 5');
  await page.getByRole('button', { name: 'Muscle: Overall' }).click();
  await page.getByRole('radio', { name: 'Quads' }).click();
  await expect(card(page, 'Soreness')).toContainText('4 of 5');
});
