import { addDays, nextMonday } from '@rackside/domain/calendar';

import { anAssignment, assign, expect, link, signIn, test, writeProgram } from '../support';
import {
  answerDialog,
  chooseFromMenu,
  expectOnDay,
  pickDay,
  todayInUtc,
} from '../support/calendar';

async function findCoach(page, id) {
  await page.getByRole('textbox', { name: 'Coach ID' }).fill(id);
  await page.getByRole('button', { name: 'Find coach' }).click();
}

test('acceptance check 5: an athlete who enters the share ID appears in the Roster', async ({
  page,
  newDevice,
  athlete,
  coach,
}) => {
  const coachPage = await newDevice({ permissions: ['clipboard-read', 'clipboard-write'] });
  await signIn(coachPage, coach, '/clients');
  await expect(coachPage.getByText(coach.user.shareId)).toBeVisible();
  await coachPage.getByRole('button', { name: 'Share code' }).click();
  await expect(coachPage).toHaveURL('/share-code');
  await coachPage.getByRole('button', { name: 'Copy' }).click();
  const copied = await coachPage.evaluate(() => navigator.clipboard.readText());
  await coachPage.getByRole('button', { name: 'Back' }).click();

  await signIn(page, athlete);
  await page.getByRole('button', { name: 'Link a coach' }).click();
  await findCoach(page, `${copied.slice(0, 4)}-${copied.slice(4)}`.toLowerCase());
  await expect(page.getByText('Casey Coach')).toBeVisible();
  await page.getByRole('button', { name: 'Link coach' }).click();

  await expect(page.getByText('Casey Coach is now your coach')).toBeVisible();
  await expect(
    coachPage.getByRole('button', { name: 'Alex Athlete No sessions yet' }),
  ).toBeVisible();
});

test('acceptance check 6: an unknown ID gives "No coach found"', async ({
  page,
  athlete,
  consoleErrors,
}) => {
  consoleErrors.allowRefusals(400);
  await signIn(page, athlete, '/link-coach');
  await findCoach(page, 'ZZZZ9999');
  await expect(page.getByText('No coach found')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Coach ID' })).toHaveValue('ZZZZ9999');
});

test('an invalid ID, one’s own and a linked coach’s each get their message', async ({
  page,
  coach,
  createUser,
  consoleErrors,
}) => {
  consoleErrors.allowRefusals(400);
  const mentor = await createUser({ role: 'coach', displayName: 'Morgan Mentor' });
  await link(coach, mentor);
  await signIn(page, coach, '/link-coach');

  await findCoach(page, 'abc');
  await expect(page.getByText('No coach found')).toBeVisible();
  await findCoach(page, coach.user.shareId);
  await expect(page.getByText(/your own/)).toBeVisible();
  await findCoach(page, mentor.user.shareId);
  await expect(page.getByText('Morgan Mentor is already your coach')).toBeVisible();
});

test('a denied camera falls back to typing, and linking says that it needs a connection', async ({
  page,
  context,
  athlete,
  coach,
}) => {
  await signIn(page, athlete, '/link-coach');
  await page.getByRole('button', { name: 'Scan QR code' }).click();
  await expect(page.getByText('Type the code below instead')).toBeVisible();

  await context.setOffline(true);
  await expect(page.getByText('Linking a coach needs a connection')).toBeVisible();
  await context.setOffline(false);
  await findCoach(page, coach.user.shareId);
  await expect(page.getByRole('button', { name: 'Link coach' })).toBeVisible();
});

test('a welcome program is on the calendar from the day that the athlete picks', async ({
  page,
  newDevice,
  athlete,
  coach,
}) => {
  const { program } = await writeProgram(coach);
  const coachPage = await newDevice();
  await signIn(coachPage, coach, '/share-code');
  await expect(coachPage.getByText('picks a start date')).toBeVisible();
  await coachPage.getByRole('button', { name: 'Welcome program' }).click();
  await coachPage.getByRole('radio', { name: 'Base Block' }).click();
  await expect.poll(async () => (await coach.pull()).users[0].welcomeProgramId).toBe(program.id);

  const start = addDays(todayInUtc(), 1);
  await signIn(page, athlete, `/link-coach?code=${coach.user.shareId}`);
  await page.getByRole('button', { name: 'Start date' }).click();
  await pickDay(page.getByRole('dialog'), start);
  await page.getByRole('button', { name: 'Link coach' }).click();

  for (const days of [0, 2, 7]) await expectOnDay(page, addDays(start, days), 'Planned');
});

test('acceptance check 12: after unlinking, the coach cannot open the client', async ({
  page,
  newDevice,
  athlete,
  coach,
  consoleErrors,
}) => {
  consoleErrors.allowRefusals(403);
  const monday = nextMonday(todayInUtc());
  await link(athlete, coach);
  await assign(coach, (await writeProgram(coach)).program, anAssignment([athlete], monday));
  const coachPage = await newDevice();
  await signIn(coachPage, coach, `/client/${athlete.id}`);
  await expectOnDay(coachPage, monday, 'Planned');

  await signIn(page, athlete, '/settings');
  await page.getByRole('button', { name: 'Unlink' }).click();
  await answerDialog(page, 'Unlink');

  await expect(coachPage.getByText('This client is no longer linked')).toBeVisible();
  await coachPage.reload();
  await expect(coachPage.getByText('This client is no longer linked')).toBeVisible();
  await page.goto('/');
  await expectOnDay(page, monday, 'Planned');
});

test('a coach ends a link from their side', async ({ page, athlete, coach, consoleErrors }) => {
  consoleErrors.allowRefusals(403);
  await link(athlete, coach);
  await signIn(page, coach, '/clients');
  await page.getByRole('button', { name: 'Alex Athlete' }).click();
  await chooseFromMenu(page, 'Alex Athlete', 'Unlink');
  await answerDialog(page, 'Unlink');

  await expect(page.getByText('No clients yet')).toBeVisible();
  expect((await athlete.pull()).coachLinks).toMatchObject([{ status: 'ended' }]);
});
