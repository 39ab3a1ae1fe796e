import { addDays, nextMonday } from '@rackside/domain/calendar';

import {
  anAssignment,
  anExercise,
  anItem,
  aRoutine,
  assign,
  DESK,
  expect,
  link,
  signIn,
  test,
  upsert,
  writeProgram,
} from '../support';
import {
  answerDialog,
  chooseFromMenu,
  expectOnDay,
  moveWorkout,
  pickDay,
  todayInUtc,
  weekdayName,
} from '../support/calendar';

const inDays = (days) => addDays(todayInUtc(), days);

let program;

test.beforeEach(async ({ athlete, coach }) => {
  await link(athlete, coach);
  ({ program } = await writeProgram(coach));
});

for (const way of ['by websocket', 'with the websocket blocked']) {
  test(`acceptance check 7: an assigned program reaches the calendar ${way}`, async ({
    page,
    newDevice,
    athlete,
    coach,
  }) => {
    if (way !== 'by websocket') await page.routeWebSocket(/realtime/, (socket) => socket.close());
    await signIn(page, athlete);
    await expect(page.getByText('Plan your first workout')).toBeVisible();

    const coachPage = await newDevice();
    await signIn(coachPage, coach, `/client/${athlete.id}`);
    await coachPage.getByRole('button', { name: 'Assign program' }).click();
    await expect(coachPage.getByText('No training max: Spoto Press')).toBeVisible();
    await coachPage.getByRole('button', { name: 'Assign to 1 client' }).click();

    await expect(page.getByText('Your coach assigned Base Block: 3 workouts')).toBeVisible();
    const monday = nextMonday(todayInUtc());
    for (const days of [0, 2, 7]) await expectOnDay(page, addDays(monday, days), 'Planned');
    for (const days of [1, 9]) await expectOnDay(page, addDays(monday, days), null);
  });
}

test('acceptance check 8: a moved workout changes the calendar and sends a push', async ({
  page,
  openDevApp,
  athlete,
  coach,
}) => {
  await assign(coach, program, anAssignment([athlete], inDays(1)));
  const phone = await openDevApp(athlete);
  await expectOnDay(phone.page, inDays(1), 'Planned');

  await signIn(page, coach, `/client/${athlete.id}`);
  await moveWorkout(page, 'Lower A', { from: inDays(1), to: inDays(2) });

  const news = `Your coach moved Lower A to ${weekdayName(inDays(2))}`;
  await expectOnDay(phone.page, inDays(2), 'Planned');
  await expectOnDay(phone.page, inDays(1), null);
  await expect(phone.page.getByText(news)).toBeVisible();
  await expect.poll(() => phone.notifications.map(({ body }) => body)).toEqual([news]);
});

test('a coach’s offline edits queue, and the athlete hears of them on the next open', async ({
  page,
  context,
  newDevice,
  athlete,
  coach,
}) => {
  const exercise = anExercise(coach, { name: 'Sled drag' });
  const routine = aRoutine(coach, {
    name: 'Conditioning',
    items: [anItem({ exerciseId: exercise.id })],
  });
  await coach.save([upsert('exercises', exercise), upsert('routines', routine)]);
  await assign(coach, program, anAssignment([athlete], inDays(1)));
  await signIn(page, coach, `/client/${athlete.id}`);
  await expectOnDay(page, inDays(1), 'Planned');

  await context.setOffline(true);
  await page.getByRole('button', { name: 'Add workout' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Conditioning' }).click();
  await pickDay(page, inDays(3));
  await chooseFromMenu(page, 'Upper A', 'Remove from calendar');
  await answerDialog(page, 'Remove');
  await expectOnDay(page, inDays(3), null);
  await context.setOffline(false);
  await expect.poll(async () => (await athlete.pull()).notices).toHaveLength(3);

  const phone = await newDevice();
  await signIn(phone, athlete);
  await expect(phone.getByText('Your coach took Upper A off your calendar')).toBeVisible();
  await phone.getByRole('button', { name: 'Dismiss all' }).click();
  await expect(phone.getByText('Your coach')).toHaveCount(0);
  await phone.getByRole('button', { name: 'Start', exact: true }).click();
  await expect(phone.getByRole('heading', { name: 'Sled drag' })).toBeVisible();
});

test('at a desk, a coach assigns to everyone, then shifts and withdraws for one', async ({
  newDevice,
  createUser,
  athlete,
  coach,
}) => {
  const other = await createUser({ displayName: 'Blair Other' });
  await link(other, coach);
  const datesOf = async (client) =>
    (await client.pull()).scheduledWorkouts
      .filter(({ deletedAt }) => !deletedAt)
      .map(({ date }) => date)
      .sort();
  const from = (start) => [0, 2, 7].map((days) => addDays(start, days));
  const monday = nextMonday(todayInUtc());

  const page = await newDevice({ viewport: DESK });
  await signIn(page, coach, '/clients');
  await page.getByRole('button', { name: 'Alex Athlete' }).click();
  await page.getByRole('button', { name: 'Assign program' }).click();
  await page.getByRole('button', { name: 'Select all' }).click();
  await page.getByRole('button', { name: 'Assign to 2 clients' }).click();

  await chooseFromMenu(page, 'Base Block', 'Shift the rest');
  await pickDay(page.getByRole('dialog'), addDays(monday, 3));
  await expect.poll(() => datesOf(athlete)).toEqual(from(addDays(monday, 3)));

  await chooseFromMenu(page, 'Base Block', 'Withdraw the rest');
  await answerDialog(page, 'Withdraw');
  await expect.poll(() => datesOf(athlete)).toEqual([]);
  expect(await datesOf(other)).toEqual(from(monday));
});

test('a coach in Sydney and a client in Los Angeles see the same days', async ({
  newDevice,
  athlete,
  coach,
}) => {
  await assign(coach, program, anAssignment([athlete], '2027-03-08'));
  for (const [user, timezoneId, path] of [
    [coach, 'Australia/Sydney', `/client/${athlete.id}`],
    [athlete, 'America/Los_Angeles', '/'],
  ]) {
    const page = await newDevice({ timezoneId });
    await page.clock.setSystemTime('2027-03-01T12:00:00Z');
    await signIn(page, user, path);
    await expectOnDay(page, '2027-03-15', 'Planned');
    await expectOnDay(page, '2027-03-14', null);
  }
});
