import { createSampleGym } from '../../apps/api/dev/samples';
import { aSession, aSet, DESK, edit, expect, signIn, test, upsert } from '../support';
import { chooseFromMenu, todayInUtc } from '../support/calendar';
import { capture } from './capture';

let gym;

test.beforeAll(async ({ server }) => {
  gym = await createSampleGym(server.url);
});

test('Home', async ({ page, context }) => {
  await signIn(page, gym.clients[0]);
  await expect(page.getByRole('button', { name: 'Start', exact: true })).toBeVisible();
  await capture(page, 'home');
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Options for' }).first().click();
  await capture(page, 'home-workout-menu');
  await page.getByRole('button', { name: 'Move to another day' }).click();
  await capture(page, 'home-move');
  await page.getByRole('dialog').getByRole('radio').last().click();
  await page.getByText('Current program').scrollIntoViewIfNeeded();
  await capture(page, 'home-agenda');
});

test('a new athlete links a coach', async ({ page, athlete }) => {
  const [program] = (await gym.coach.pull()).programs;
  await gym.coach.save([edit('users', gym.coach.user, { welcomeProgramId: program.id })]);
  await signIn(page, athlete);
  await expect(page.getByText('Plan your first workout')).toBeVisible();
  await capture(page, 'home-empty');
  await page.getByRole('button', { name: 'Link a coach' }).click();
  await page.getByRole('button', { name: 'Find coach' }).click();
  await capture(page, 'link-coach');
  await page.getByRole('textbox').fill(gym.coach.user.shareId);
  await page.getByRole('button', { name: 'Find coach' }).click();
  await expect(page.getByRole('button', { name: 'Link coach' })).toBeVisible();
  await capture(page, 'link-coach-confirm');
});

test('a coach with no clients', async ({ page, coach }) => {
  await signIn(page, coach, '/clients');
  for (const [path, text] of [
    ['clients', 'No clients yet'],
    ['share-code', 'Welcome program'],
    ['review', 'all caught up'],
    ['assign', 'No programs yet'],
  ]) {
    await page.goto(`/${path}`);
    await expect(page.getByText(text)).toBeVisible();
    await capture(page, `${path}-empty`);
  }
});

test('a coach with clients', async ({ page }) => {
  const [, absent, , , training] = gym.clients;
  const session = aSession(training, {
    name: 'Lower B',
    date: todayInUtc(),
    startedAt: new Date().toISOString(),
    endedAt: null,
  });
  await training.save([
    upsert('sessions', session),
    ...[1, 2].map((setNo) => upsert('setLogs', aSet(session, { setNo }))),
  ]);

  await signIn(page, gym.coach);
  await expect(page.getByText('need your attention')).toBeVisible();
  await capture(page, 'home-coach');
  await page.getByRole('tab', { name: 'Clients' }).click();
  await expect(page.getByText('Needs attention')).toBeVisible();
  await capture(page, 'clients');

  await page.getByRole('button', { name: 'to review' }).click();
  await expect(page.getByRole('article').first()).toBeVisible();
  await capture(page, 'review');
  await page.getByText('Night shifts').scrollIntoViewIfNeeded();
  await capture(page, 'review-comments');

  await page.goto(`/client/${training.id}`);
  await expect(page.getByText('2 sets logged')).toBeVisible();
  await capture(page, 'client-training');
  await page.goto(`/client/${absent.id}`);
  for (const view of ['Sessions', 'Progress', 'Calendar']) {
    await page.getByRole('radio', { name: view, exact: true }).click();
    await capture(page, `client-${view.toLowerCase()}`);
  }
  await chooseFromMenu(page, absent.user.displayName, 'Unlink');
  await capture(page, 'client-unlink');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Assign program' }).click();
  await capture(page, 'assign');

  await page.setViewportSize(DESK);
  await page.goto('/clients');
  await page.getByRole('button', { name: `${absent.user.displayName} Missed` }).click();
  await expect(page.getByText('Current program')).toBeVisible();
  await capture(page, 'clients-chosen');
});
