import { addDays } from '@rackside/domain/calendar';

import { aRoutine, aSession, aSet, aWorkout, expect, link, signIn, test, upsert } from '../support';
import { todayInUtc } from '../support/calendar';

const daysAgo = (days) => addDays(todayInUtc(), -days);

test.beforeEach(({ athlete, coach }) => link(athlete, coach));

async function write(within, to, text) {
  await within.getByRole('textbox', { name: `Write to ${to}` }).fill(text);
  await within.getByRole('button', { name: 'Send' }).click();
  await expect(within.getByRole('textbox', { name: `Write to ${to}` })).toHaveValue('');
}

test('a comment from the feed reaches the athlete, and the reply comes back', async ({
  page,
  context,
  newDevice,
  athlete,
  coach,
}) => {
  const session = aSession(athlete, { name: 'Lower A', date: daysAgo(1), notes: 'Knee was fine' });
  await athlete.save([upsert('sessions', session), upsert('setLogs', aSet(session))]);

  await signIn(page, coach, '/clients');
  await page.getByRole('button', { name: '1 session to review' }).click();
  const card = page.getByRole('article', { name: 'Alex Athlete, Lower A' });
  await expect(card.getByText('100 kg × 5')).toBeVisible();
  await expect(card.getByText('Knee was fine')).toBeVisible();
  await context.setOffline(true);
  await write(card, 'Alex Athlete', 'Add <b>2.5</b> next time');
  await expect(card.getByText('Add <b>2.5</b> next time')).toBeVisible();
  await context.setOffline(false);

  const phone = await newDevice();
  await signIn(phone, athlete);
  await expect(phone.getByText('Your coach commented on Lower A')).toBeVisible();
  await phone.getByRole('button', { name: 'Open' }).click();
  await expect(phone.getByText('Add <b>2.5</b> next time')).toBeVisible();
  await write(phone, 'Casey Coach', 'Will do');

  await expect(card.getByText('Will do')).toBeVisible();
  await expect(card.getByText('New', { exact: true })).toBeVisible();
  await card.getByRole('button', { name: 'Mark reviewed' }).click();
  await expect(page.getByText('You’re all caught up')).toBeVisible();
  await expect(phone.getByText('Reviewed')).toBeVisible();
  expect((await athlete.pull()).comments).toMatchObject([{ read: true }, { read: true }]);
});

test('a client’s sets appear in Client Detail as they are logged', async ({
  page,
  newDevice,
  athlete,
  coach,
}) => {
  const routine = aRoutine(athlete);
  await athlete.save([
    upsert('routines', routine),
    upsert('scheduledWorkouts', aWorkout(routine, { date: todayInUtc() })),
  ]);
  await signIn(page, coach, `/client/${athlete.id}`);

  const phone = await newDevice();
  await signIn(phone, athlete);
  await phone.getByRole('button', { name: 'Start', exact: true }).click();
  const live = page.getByRole('group', { name: 'Training now' });
  await expect(live.getByText('No sets logged yet')).toBeVisible();

  await phone.getByRole('button', { name: 'Complete set' }).click();
  await phone.getByRole('dialog').getByText('8', { exact: true }).click();
  await expect(live.getByText('100 kg × 5 · RPE 8')).toBeVisible();
});

test('the Roster says who needs attention and why, and finds a client by name', async ({
  page,
  createUser,
  coach,
}) => {
  const absent = await createUser({ displayName: 'Zoë Müller' });
  await link(absent, coach);
  const routine = aRoutine(absent);
  const missed = [1, 3, 5].map((days) =>
    upsert('scheduledWorkouts', aWorkout(routine, { date: daysAgo(days) })),
  );
  await absent.save([upsert('routines', routine), ...missed]);

  const clientPulls = [];
  page.on(
    'request',
    (request) => request.url().includes('athleteId=') && clientPulls.push(request.url()),
  );
  await signIn(page, coach, '/clients');
  await expect(page.getByRole('button', { name: 'Zoë Müller Missed 3 workouts' })).toBeVisible();

  await page.getByRole('searchbox').fill('muller ZOE');
  await expect(page.getByRole('button', { name: 'Alex Athlete' })).toBeHidden();
  await expect(page.getByRole('button', { name: 'Zoë Müller' })).toBeVisible();
  expect(clientPulls).toEqual([]);
});
