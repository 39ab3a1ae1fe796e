import {
  anExercise,
  anItem,
  anAssignment,
  aRoutine,
  assign,
  aWorkout,
  expect,
  link,
  openTab,
  signIn,
  test,
  upsert,
  writeProgram,
} from '../support';
import { chooseFromMenu, pickDay, todayInUtc } from '../support/calendar';
import { button, card, field, sheet } from '../support/locators';
import { addExercises, routinesOnServer } from '../support/writing';

test('acceptance check 1: a new routine is listed and goes on today’s calendar', async ({
  page,
  athlete,
}) => {
  await signIn(page, athlete, '/routines');
  await button(page, 'New routine').click();
  await field(page, 'Routine name').fill('Lower A');
  await addExercises(page, 'Back squat', 'Romanian deadlift');
  await button(page, 'Save routine').click();

  await expect(card(page, 'Lower A')).toContainText('2 exercises · 6 sets');
  await button(page, 'Add to a day').click();
  await pickDay(sheet(page), todayInUtc());
  await openTab(page, 'Home');
  await expect(page.getByRole('button', { name: /Lower A.*Planned/ })).toBeVisible();
  await expect
    .poll(() => routinesOnServer(athlete))
    .toMatchObject([{ items: [{ sets: 3 }, { sets: 3 }] }]);
});

test('a duplicate outlives its routine, whose planned workouts go with it', async ({
  page,
  athlete,
}) => {
  const routine = aRoutine(athlete);
  const workouts = [aWorkout(routine), aWorkout(routine), aWorkout(routine, { status: 'skipped' })];
  await athlete.save([
    upsert('routines', routine),
    ...workouts.map((each) => upsert('scheduledWorkouts', each)),
  ]);
  await signIn(page, athlete, '/routines');

  await chooseFromMenu(page, 'Lower A', 'Duplicate');
  await button(page, 'Options for Lower A').click();
  await button(sheet(page), 'Delete').click();
  await expect(sheet(page)).toContainText('takes 2 planned workouts off the calendar');
  await button(sheet(page), 'Delete').click();

  await expect.poll(() => routinesOnServer(athlete)).toMatchObject([{ name: 'Lower A (2)' }]);
  const left = (await athlete.pull()).scheduledWorkouts.filter(({ deletedAt }) => !deletedAt);
  expect(left).toMatchObject([{ status: 'skipped' }]);
});

test('a coach’s routines are folded under their program', async ({ page, athlete, coach }) => {
  await link(athlete, coach);
  await assign(coach, (await writeProgram(coach)).program, anAssignment([athlete]));
  await signIn(page, athlete, '/routines');

  const group = card(page, 'Base Block');
  await expect(group).toContainText('From Casey Coach · 2 routines');
  await expect(group).not.toContainText('Upper A');
  await button(group, /^Base Block/).click();
  await chooseFromMenu(page, 'Upper A', 'Copy to your routines');
  await expect(card(page, 'Upper A')).toContainText('Spoto Press1×5 @ 75%');
});

test('a starter program goes on the calendar without a connection', async ({
  page,
  context,
  athlete,
}) => {
  await signIn(page, athlete, '/routines');
  await button(page, 'Starter programs').click();
  await context.setOffline(true);
  await button(page, /First Barbell/).click();
  await button(page, /^Start date/).click();
  await pickDay(sheet(page), todayInUtc());
  await button(page, 'Put it on my calendar').click();
  await expect(page.getByRole('button', { name: /Squat and Bench.*Planned/ })).toBeVisible();

  await context.setOffline(false);
  await expect.poll(async () => (await athlete.pull()).scheduledWorkouts).toHaveLength(24);
  expect(await routinesOnServer(athlete)).toMatchObject(
    Array(2).fill({ programName: 'First Barbell' }),
  );
});

test('a shared routine becomes a friend’s own, with its custom exercise', async ({
  page,
  athlete,
  createUser,
  newDevice,
  consoleErrors,
}) => {
  consoleErrors.allowRefusals(404);
  const exercise = anExercise(athlete);
  const routine = aRoutine(athlete, { items: [anItem({ exerciseId: exercise.id })] });
  await athlete.save([upsert('exercises', exercise), upsert('routines', routine)]);
  await signIn(page, athlete, '/routines');
  await chooseFromMenu(page, 'Lower A', 'Share');
  const code = await sheet(page)
    .getByText(/^[\dA-Z]{8}$/)
    .innerText();

  const [friend, phone] = [await createUser(), await newDevice()];
  await signIn(phone, friend, '/routines');
  await button(phone, 'Add by code').click();
  await field(phone, 'Routine code').fill('AAAAAAAA');
  await button(phone, 'Find routine').click();
  await expect(phone.getByText('No routine found')).toBeVisible();
  await field(phone, 'Routine code').fill(code.toLowerCase());
  await button(phone, 'Find routine').click();
  await expect(phone.getByText('Shared by Alex Athlete')).toBeVisible();

  await phone.goto(`/add-routine?code=${code}`);
  await button(phone, 'Add to your routines').click();
  await expect(card(phone, 'Lower A')).toContainText('Spoto Press3×5 @ 100 kg');
  expect(await routinesOnServer(friend)).toMatchObject([{ ownerId: friend.id, sourceId: null }]);
});
