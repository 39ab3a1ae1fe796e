import type { Page } from '@playwright/test';
import { toKg } from '@rackside/domain/units';

import {
  anAssignment,
  aRoutine,
  assign,
  edit,
  expect,
  link,
  PHONE,
  signIn,
  test,
  upsert,
  writeProgram,
  type TestUser,
} from '../support';
import { chooseFromMenu } from '../support/calendar';
import { button, card, field, sheet } from '../support/locators';
import { doing } from '../support/playing';
import { addExercises, carry, dragOnto, routinesOnServer, typeSets } from '../support/writing';

async function openEditor(
  page: Page,
  athlete: TestUser,
  items: ReturnType<typeof doing>[],
): Promise<void> {
  const routine = aRoutine(athlete, { items: items.map((item, order) => ({ ...item, order })) });
  await athlete.save([upsert('routines', routine)]);
  await signIn(page, athlete, '/routines');
  await button(page, /^Lower A/).click();
}

async function saveAndExpect(page: Page, owner: TestUser, items: object[]): Promise<void> {
  await button(page, 'Save routine').click();
  await expect.poll(() => routinesOnServer(owner)).toMatchObject([{ items }]);
}

const exerciseNames = (page: Page) => page.getByRole('heading', { level: 3 });

test('exercises move by drag or by menu, and take what was typed along', async ({
  page,
  athlete,
}) => {
  await openEditor(
    page,
    athlete,
    ['back-squat', 'deadlift', 'leg-press'].map((slug) => doing(slug)),
  );
  await field(card(page, 'Back squat'), 'Reps').fill('12');
  const handles = page.getByTestId('drag-handle');
  await dragOnto(handles.first(), handles.nth(1));
  await expect(exerciseNames(page)).toHaveText(['Deadlift', 'Back squat', 'Leg press']);

  await chooseFromMenu(page, 'Leg press', 'Move up');
  await expect(exerciseNames(page)).toHaveText(['Deadlift', 'Leg press', 'Back squat']);
  await chooseFromMenu(page, 'Deadlift', 'Remove exercise');
  await expect(field(card(page, 'Back squat'), 'Reps')).toHaveValue('12');
  await saveAndExpect(page, athlete, [
    { order: 0, reps: 5 },
    { order: 1, reps: 12 },
  ]);
});

test('a long routine scrolls under an exercise that is held at the edge', async ({
  page,
  athlete,
}) => {
  await openEditor(page, athlete, [
    doing('deadlift', { sets: 1 }),
    ...Array.from({ length: 7 }, () => doing('leg-press')),
  ]);
  await carry(page.getByTestId('drag-handle').first(), { x: 40, y: PHONE.height - 100 });
  await expect(button(page, 'Add exercises')).toBeInViewport();
  await page.mouse.up();
  await expect(exerciseNames(page).last()).toHaveText('Deadlift');
  await saveAndExpect(page, athlete, [...Array(7).fill({ sets: 3 }), { sets: 1 }]);
});

test('bad input is explained and kept, and leaving asks first', async ({ page, athlete }) => {
  await signIn(page, athlete, '/routines');
  await button(page, 'New routine').click();
  await button(page, 'Save routine').click();
  await expect(page.getByRole('alert')).toContainText([
    'Name is required',
    'Add at least one exercise',
  ]);

  await field(page, 'Routine name').fill('Push');
  await addExercises(page, 'Bench press');
  await field(page, 'Sets').fill('21');
  await field(page, 'Rest').fill('601');
  await field(page, 'Load').fill('65,5');
  await button(page, 'Collapse').click();
  await button(page, 'Save routine').click();
  await expect(page.getByRole('alert')).toContainText([
    'Sets must be from 1 to 20',
    'Rest must be from 0 to 600',
  ]);

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await field(page, 'Sets').fill('4');
  await field(page, 'Rest').fill('0');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await saveAndExpect(page, athlete, [{ sets: 4, load: 65.5, restSec: 0, targets: null }]);
});

test('a routine that was only looked at closes without a question', async ({ page, athlete }) => {
  await openEditor(page, athlete, [doing('back-squat')]);
  await field(page, 'Load').click();
  await button(page, 'Back').click();
  await expect(card(page, 'Lower A')).toBeVisible();
});

test('a coach’s routine that is saved unchanged still follows their edits', async ({
  page,
  athlete,
  coach,
}) => {
  await link(athlete, coach);
  const { program, lower } = await writeProgram(coach);
  await assign(coach, program, anAssignment([athlete]));
  await signIn(page, athlete, '/routines');
  await button(page, /^Base Block/).click();
  await button(page, /^Lower A/).click();
  await button(page, 'Save routine').click();

  await coach.save([edit('routines', lower, { name: 'Heavy Lower' })]);
  await expect(card(page, 'Base Block')).toContainText('Heavy Lower');
  expect(await routinesOnServer(athlete)).toMatchObject(Array(2).fill({ tailored: false }));
});

test('in pounds, a load that is not touched keeps its exact kilograms', async ({
  page,
  athlete,
}) => {
  await athlete.save([edit('users', athlete.user, { units: 'lb' })]);
  await openEditor(page, athlete, [doing('back-squat'), doing('deadlift')]);
  await expect(field(card(page, 'Back squat'), 'Load (lb)')).toHaveValue('220.5');
  await field(card(page, 'Back squat'), 'Reps').fill('6');
  await typeSets(card(page, 'Deadlift'), '5 @ 220.5, 3 @ 233');
  await saveAndExpect(page, athlete, [
    { reps: 6, load: 100 },
    { targets: [{ load: 100 }, { load: toKg(233, 'lb') }] },
  ]);
});

test('quick entry shows what it understood and points at what it did not', async ({
  page,
  athlete,
}) => {
  await openEditor(page, athlete, [doing('back-squat')]);
  await typeSets(card(page, 'Back squat'), '1x3 @ RPE 8, 2x5 @ lighter');
  await expect(card(page, 'Sets as understood')).toContainText('3 reps · RPE 8');
  await expect(page.getByTestId('not-understood')).toHaveText('lighter');

  await field(page, 'Quick entry').fill('1x3 @ RPE 8, 2x5 @ -10%');
  await button(page, 'Edit Sets 2 to 3: 5 reps · 90% of today’s top set').click();
  await field(sheet(page), 'Reps up to').fill('4');
  await button(sheet(page), 'Done').click();
  await expect(sheet(page)).toContainText('A rep range goes from low to high');
  await field(sheet(page), 'Reps up to').fill('8');
  await button(sheet(page), 'Done').click();
  await expect(field(page, 'Quick entry')).toHaveValue('1×3 @ RPE 8, 2×5-8 @ -10%');

  const backOff = { reps: 5, repsMax: 8, percentOfTopSet: 90 };
  await saveAndExpect(page, athlete, [
    { sets: 3, targets: [{ reps: 3, rpe: 8 }, backOff, backOff] },
  ]);
});

test('a superset of assisted and timed work, with progression and a note', async ({
  page,
  athlete,
}) => {
  await openEditor(page, athlete, [doing('assisted-pull-up'), doing('crunch')]);
  await chooseFromMenu(page, 'Crunch', 'Swap exercise');
  await sheet(page).getByRole('searchbox').fill('Plank');
  await button(sheet(page), 'Plank').click();
  await field(card(page, 'Plank'), 'Time (s)').fill('45');

  const pullUp = card(page, 'Assisted pull-up');
  await chooseFromMenu(page, 'Assisted pull-up', 'Superset with next');
  await expect(card(page, 'Plank')).toContainText('Superset A2');
  await field(pullUp, 'Assist (kg)').fill('20');
  await pullUp.getByRole('checkbox', { name: 'Progression' }).check();
  await field(pullUp, 'Step (kg)').fill('5');
  await button(pullUp, 'Notes').click();
  await field(pullUp, 'Notes').fill('Full hang');

  await saveAndExpect(page, athlete, [
    {
      load: 20,
      linkedToNext: true,
      notes: 'Full hang',
      progression: { kind: 'linear', stepKg: 5 },
    },
    { linkedToNext: false, targets: Array(3).fill({ durationSec: 45 }) },
  ]);
});

test('a coach tailors a client’s copy, and writes a new routine for one of their days', async ({
  page,
  athlete,
  coach,
}) => {
  await link(athlete, coach);
  await assign(coach, (await writeProgram(coach)).program, anAssignment([athlete]));
  const named = async (user: TestUser, name: string) =>
    (await routinesOnServer(user)).find((each) => each.name === name);

  await signIn(
    page,
    coach,
    `/routine/${(await named(athlete, 'Lower A'))?.id}?athleteId=${athlete.id}`,
  );
  await expect(page.getByText('Only for Alex Athlete')).toBeVisible();
  await field(page, 'Load').fill('80');
  await button(page, 'Save routine').click();
  await expect
    .poll(() => named(athlete, 'Lower A'))
    .toMatchObject({ tailored: true, items: [{ load: 80 }] });
  expect(await named(coach, 'Lower A')).toMatchObject({ items: [{ load: 100 }] });

  await page.goto(`/routine/new?athleteId=${athlete.id}&date=2027-03-09`);
  await field(page, 'Routine name').fill('Core');
  await addExercises(page, 'Plank');
  await button(page, 'Save routine').click();
  await expect
    .poll(async () => (await athlete.pull()).scheduledWorkouts)
    .toContainEqual(expect.objectContaining({ date: '2027-03-09', assignedBy: coach.id }));
});
