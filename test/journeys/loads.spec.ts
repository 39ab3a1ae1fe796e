import type { Locator, Page } from '@playwright/test';
import { templateBySlug } from '@rackside/domain/library';
import type { SetTarget } from '@rackside/domain/routine';

import { aWeighIn, expect, link, signIn, test, upsert } from '../support';
import { chooseFromMenu } from '../support/calendar';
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

const working = (...targets: Partial<SetTarget>[]) => ({
  targets: targets.map((target): SetTarget => ({ kind: 'working', ...target })),
});
const plates = (page: Page): Locator => page.getByRole('group', { name: 'Plates' });
const AT_75_PERCENT = [doing('back-squat', working({ reps: 5, percentOfMax: 75 }))];

async function pick(page: Page, exercise: string): Promise<void> {
  await sheet(page).getByRole('searchbox').fill(exercise);
  await sheet(page).getByText(exercise, { exact: true }).first().click();
}

test('a missing training max is asked for, and changing it later changes no log', async ({
  page,
  athlete,
}) => {
  await liftedLastWeek(athlete, 'back-squat', [{ load: 152.5 }]);
  await startPlaying(page, athlete, AT_75_PERCENT);
  await button(page, /^Use 160 kg/).click();
  await button(page, 'Save training max').click();
  await expect(page.getByText('120 kg × 5 (75%)')).toBeVisible();
  await expect(plates(page)).toContainText('25 + 25 kg');
  await completeSet(page);
  await finishAndSave(page);

  await page.goto('/training-maxes');
  await button(page, /^Back squat/).click();
  await field(page, 'Training max').fill('200');
  await button(page, 'Save training max').click();
  await expect
    .poll(() => athlete.pull())
    .toMatchObject({
      trainingMaxes: [{ loadKg: 200 }],
      sessions: [{}, { snapshot: { items: [{ sets: [{ load: 120 }] }] } }],
    });
  await expectOnServer(athlete, [{ load: 152.5 }, { load: 120, reps: 5 }]);
});

test('a coach’s training max is rounded to the athlete’s own bar and plates', async ({
  page,
  athlete,
  coach,
  newDevice,
}) => {
  await link(athlete, coach);
  const desk = await newDevice();
  await signIn(
    desk,
    coach,
    `/training-maxes?athleteId=${athlete.id}&exerciseId=${templateBySlug('back-squat').id}`,
  );
  await field(desk, 'Training max').fill('130');
  await button(desk, 'Save training max').click();
  await expect.poll(() => athlete.pull()).toMatchObject({ trainingMaxes: [{ loadKg: 130 }] });

  await planToday(athlete, AT_75_PERCENT);
  await signIn(page, athlete, '/gear');
  await field(page, 'Bar (kg)').fill('15');
  for (const name of ['25', '2.5', '1.25'])
    await page.getByRole('checkbox', { name, exact: true }).click();
  await button(page, 'Save').click();
  await button(page, 'Start').click();
  await expect(page.getByText('95 kg × 5 (75%)')).toBeVisible();
  await expect(plates(page)).toContainText('20 + 20 kg');
});

test('back-offs follow the top set', async ({ page, athlete }) => {
  await startPlaying(page, athlete, [
    doing('back-squat', working({ reps: 3, rpe: 8 }, { reps: 5, percentOfTopSet: 90 })),
  ]);
  await expect(page.getByText('3 reps (RPE 8)')).toBeVisible();
  await completeSet(page, { Load: '140' });
  await expect(page.getByRole('group', { name: 'Next set' })).toContainText('125 kg × 5');
  await expect(plates(page)).toContainText('25 + 25 + 2.5 kg');
  await skipRest(page);
  await completeSet(page);
  await expectOnServer(athlete, [
    { load: 140, reps: 3 },
    { load: 125, reps: 5 },
  ]);
});

test('a superset alternates, and rests after the round', async ({ page, athlete }) => {
  await startPlaying(page, athlete, [
    doing('bench-press', { linkedToNext: true }),
    doing('barbell-row'),
  ]);
  await completeSet(page);
  await expect(heading(page, 'Barbell row')).toBeVisible();
  await expect(restLeft(page)).toBeHidden();
  await completeSet(page);
  await skipRest(page);
  await expect(heading(page, 'Bench press')).toBeVisible();
  await expect(heading(page, 'Set 2 of 3')).toBeVisible();
});

test('weighted and assisted pull-ups count the body, and a plank is timed', async ({
  page,
  athlete,
}) => {
  const start = Date.now();
  await page.clock.setFixedTime(start);
  await athlete.save([
    upsert('bodyWeights', aWeighIn(athlete, { date: '2020-01-01', weightKg: 80 })),
  ]);
  await startPlaying(page, athlete, [
    doing('pull-up', { sets: 1, reps: 6, load: 10 }),
    doing('assisted-pull-up', { sets: 1, reps: 10, load: 20 }),
    doing('plank', working({ durationSec: 45 })),
  ]);
  await expect(field(page, 'Added load (kg)')).toHaveValue('10');
  await completeSets(page, 2);
  await expect(page.getByText('1,140 kg lifted')).toBeVisible();

  await skipRest(page);
  await button(page, 'Start timer').click();
  await page.clock.setFixedTime(start + 52_000);
  await expect(page.getByRole('timer', { name: 'Time held' })).toHaveText('0:52');
  await completeSet(page);
  await expect(button(page, /^Set 1 0:52/)).toBeVisible();
});

test('progression takes effect in the next session, and says why', async ({ page, athlete }) => {
  const squats = () => [doing('back-squat', { progression: { kind: 'linear', stepKg: 2.5 } })];
  await startPlaying(page, athlete, squats());
  await completeSets(page, 3);
  await finishAndSave(page);

  await planToday(athlete, squats(), 'Lower C');
  await button(page, /^Lower C/).click();
  await expect(field(page, 'Load')).toHaveValue('102.5');
  await expect(page.getByText('+2.5 kg: you made 3 × 5 last time')).toBeVisible();
});

test('the Player bends: add and skip a set, swap, and jump', async ({ page, athlete }) => {
  await startPlaying(page, athlete, [
    doing('back-squat'),
    doing('bench-press'),
    doing('barbell-row'),
  ]);
  await chooseFromMenu(page, 'Back squat', 'Add set');
  await expect(heading(page, 'Set 1 of 4')).toBeVisible();
  await chooseFromMenu(page, 'Back squat', 'Skip this set');
  await expect(heading(page, 'Set 2 of 4')).toBeVisible();

  await chooseFromMenu(page, 'Back squat', 'Swap exercise');
  await pick(page, 'Front squat');
  await expect(heading(page, 'Front squat')).toBeVisible();
  await completeSet(page, { Load: '70' });
  await skipRest(page);

  await button(page, 'All exercises').click();
  await button(sheet(page), /^Barbell row/).click();
  await chooseFromMenu(page, 'Barbell row', 'Skip exercise');
  await expect(heading(page, 'Front squat')).toBeVisible();
  await expect(page.getByText('1 of 6 sets done')).toBeVisible();
  await expectOnServer(athlete, [{ exerciseId: templateBySlug('front-squat').id, load: 70 }]);
});

test('an exercise added to an empty workout is still there after a reload', async ({
  page,
  athlete,
}) => {
  await liftedLastWeek(athlete, 'hammer-curl', [{ load: 14, reps: 12 }]);
  await signIn(page, athlete, '/player');
  await button(page, 'Start an empty workout').click();
  await button(page, 'Add exercise').click();
  await pick(page, 'Hammer curl');
  await button(sheet(page), /^Add 1/).click();
  await expect(heading(page, 'Hammer curl')).toBeVisible();

  await page.reload();
  await completeSet(page);
  await expect(button(page, /^Set 1 14 kg × 12/)).toBeVisible();
});
