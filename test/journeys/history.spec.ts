import { templateBySlug } from '@rackside/domain/library';

import { aRoutine, aWorkout, expect, link, signIn, test, upsert } from '../support';
import { card } from '../support/locators';
import { daysAgo, saveSession, saveSheet } from '../support/progress';

const SQUAT = templateBySlug('back-squat');

test('correcting a typo corrects the records, also those of later sessions', async ({
  page,
  athlete,
}) => {
  await saveSession(athlete, { date: daysAgo(9), name: 'First' }, [['back-squat', 100, 5]]);
  await saveSession(athlete, { date: daysAgo(6), name: 'Typo' }, [['back-squat', 950, 5]]);
  await saveSession(athlete, { date: daysAgo(3), name: 'Best' }, [
    ['back-squat', 140, 1, { kind: 'warmup' }],
    ['back-squat', 105, 5],
  ]);
  await signIn(page, athlete, '/history');
  const typo = page.getByRole('button', { name: /^Typo/ });
  const best = page.getByRole('button', { name: /^Best/ });
  await expect(typo).toContainText('3 records');
  await expect(best).not.toContainText('record');

  await typo.click();
  await page.getByRole('button', { name: /^Set 1, 950 kg × 5/ }).click();
  await page.getByRole('textbox', { name: 'Load (kg)' }).fill('95');
  await saveSheet(page);
  await expect(page.getByRole('button', { name: 'Set 1, 95 kg × 5', exact: true })).toBeVisible();

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(best).toContainText('3 records');
  await expect(typo).not.toContainText('record');

  await page.goto(`/exercise/${SQUAT.id}`);
  await expect(card(page, 'Records')).toContainText(
    /Heaviest load.*105 kg × 5.*Best estimated 1RM.*122\.5 kg/,
  );
});

test('a past session is typed in, and edited afterwards', async ({ page, athlete }) => {
  await page.clock.setSystemTime('2025-06-20T18:00:00Z');
  await signIn(page, athlete, '/history');
  await page.getByRole('button', { name: 'Add past session' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Hotel gym');
  await page.getByRole('button', { name: /^Date:/ }).click();
  await page.getByLabel(/12 June/).click();
  await page.getByRole('textbox', { name: 'Length (minutes)' }).fill('45');
  await page.getByRole('button', { name: 'Save session' }).click();
  await expect(page.getByText('Add at least one set')).toBeVisible();

  await page.getByRole('button', { name: 'Add exercise' }).click();
  await page.getByRole('searchbox').fill(SQUAT.name);
  await page.getByRole('button', { name: SQUAT.name, exact: true }).click();
  await page.getByRole('textbox', { name: 'Load (kg)' }).fill('65,5');
  await page.getByRole('textbox', { name: 'Reps' }).fill('10');
  await saveSheet(page);
  for (let more = 0; more < 2; more++) {
    await page.getByRole('button', { name: /^Add a set/ }).click();
    await saveSheet(page);
  }
  await page.getByRole('button', { name: /^Set 1/ }).click();
  await page.getByRole('button', { name: 'Remove set' }).click();
  await page.getByRole('button', { name: 'Save session' }).click();

  await expect(page.getByRole('heading', { name: 'Hotel gym' })).toBeVisible();
  await expect(page.getByText('1,310 kg', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Options for Hotel gym' }).click();
  await page.getByRole('button', { name: 'Edit session' }).click();
  await page
    .getByRole('radiogroup', { name: /recover/i })
    .getByRole('radio', { name: '8' })
    .click();
  await page.getByRole('textbox', { name: 'Notes' }).fill('No rack');
  await page.getByRole('button', { name: /^Date:/ }).click();
  await page.getByRole('button', { name: 'Previous month' }).click();
  await page.getByLabel(/12 May/).click();
  await saveSheet(page);
  await expect(card(page, 'How it felt')).toContainText(/8 of 10.*No rack/);

  await expect
    .poll(() => athlete.pull())
    .toMatchObject({
      sessions: [{ name: 'Hotel gym', date: '2025-05-12', recovery: 8, notes: 'No rack' }],
      setLogs: [
        { load: 65.5, reps: 10 },
        { load: 65.5, reps: 10 },
      ],
    });
  await page.goto('/history');
  await expect(page.getByRole('button', { name: /^Hotel gym/ })).toContainText(
    /12 May · 45 min · 1,310 kg/,
  );
});

test('a missed set is filled in and another removed, and the coach only reads', async ({
  page,
  athlete,
  coach,
  newDevice,
}) => {
  await link(athlete, coach);
  const sets = [false, false, true].map((skipped) => ({
    id: crypto.randomUUID(),
    target: { kind: 'working', reps: 5 } as const,
    load: 100,
    skipped,
  }));
  const snapshot = {
    items: [{ id: crypto.randomUUID(), exerciseId: SQUAT.id, restSec: 90, sets }],
  };
  const id = await saveSession(athlete, { date: daysAgo(1), snapshot }, [
    ['back-squat', 100, 5, { plannedSetId: sets[0]!.id }],
    ['back-squat', 60, 12],
  ]);

  await signIn(page, athlete, `/session/${id}`);
  await page.getByRole('button', { name: /^Set 2, Missed/ }).click();
  await page.getByRole('textbox', { name: 'Reps' }).fill('4');
  await saveSheet(page);
  await page.getByRole('button', { name: /^Set 4/ }).click();
  await page.getByRole('button', { name: 'Remove set' }).click();

  const desk = await newDevice();
  await signIn(desk, coach, `/session/${id}?athleteId=${athlete.id}`);
  const lines = card(desk, SQUAT.name).getByRole('group');
  await expect
    .poll(() => lines.evaluateAll((all) => all.map((line) => line.ariaLabel)))
    .toEqual([
      'Set 1, 100 kg × 5, planned 100 kg × 5',
      'Set 2, 100 kg × 4, planned 100 kg × 5, below plan',
      'Set 3, Skipped, planned 100 kg × 5',
    ]);
  await expect(desk.getByRole('button', { name: /^(Set \d|Add |Options)/ })).toHaveCount(0);
});

test('deleting a session puts its workout back to planned', async ({ page, athlete }) => {
  const routine = aRoutine(athlete);
  const workout = aWorkout(routine, { date: daysAgo(0), status: 'done' });
  await athlete.save([upsert('routines', routine), upsert('scheduledWorkouts', workout)]);
  await saveSession(
    athlete,
    { date: workout.date, name: routine.name, routineId: routine.id, scheduledId: workout.id },
    [['back-squat', 100, 5]],
  );

  await signIn(page, athlete);
  await page.getByRole('button', { name: /^Lower A.*Done/ }).click();
  await page.getByRole('button', { name: 'Options for Lower A' }).click();
  await page.getByRole('button', { name: 'Delete session' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByRole('button', { name: /^Lower A.*Planned/ })).toBeVisible();
  await expect
    .poll(() => athlete.pull())
    .toMatchObject({
      scheduledWorkouts: [{ status: 'planned', deletedAt: null }],
    });
  await page.goto(`/exercise/${SQUAT.id}`);
  await expect(page.getByText('Records appear after the first working set')).toBeVisible();
});

test('History reads older months as it is scrolled', async ({ page, athlete }) => {
  for (let week = 1; week <= 40; week++) {
    await saveSession(athlete, { date: daysAgo(week * 7), name: `Week ${week} ago` }, [
      ['back-squat', 100, 5],
    ]);
  }
  await signIn(page, athlete, '/history');
  await page.getByText('Week 1 ago').hover();
  await expect(page.getByText('Week 40 ago')).toHaveCount(0);

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('Week 40 ago')).toBeInViewport({ timeout: 300 });
  }).toPass();
});
