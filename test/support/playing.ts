import { expect, type Locator, type Page } from '@playwright/test';
import { templateBySlug } from '@rackside/domain/library';
import { countingSets, type SetLog } from '@rackside/domain/session';

import { anItem, aRoutine, aWorkout, upsert, type TestUser } from '../../apps/api/test/support';
import { todayInUtc } from './calendar';
import { button, field, sheet } from './locators';
import { daysAgo, saveSession } from './progress';
import { signIn } from './steps';

type Item = ReturnType<typeof anItem>;

export const doing = (slug: string, fields?: Partial<Item>): Item =>
  anItem({ exerciseId: templateBySlug(slug).id, ...fields });

export const restLeft = (page: Page): Locator => page.getByRole('timer', { name: 'Rest left' });

/** Puts a routine of these items on the athlete's calendar for today. */
export async function planToday(athlete: TestUser, items: Item[], name = 'Lower B'): Promise<void> {
  const routine = aRoutine(athlete, {
    name,
    items: items.map((item, order) => ({ ...item, order })),
  });
  await athlete.save([
    upsert('routines', routine),
    upsert('scheduledWorkouts', aWorkout(routine, { date: todayInUtc() })),
  ]);
}

export async function liftedLastWeek(
  athlete: TestUser,
  slug: string,
  lifts: Partial<SetLog>[],
): Promise<void> {
  await saveSession(
    athlete,
    { date: daysAgo(7) },
    lifts.map(({ load = 100, reps = 5, ...rest }) => [slug, load, reps, rest]),
  );
}

export async function startPlaying(page: Page, athlete: TestUser, items: Item[]): Promise<void> {
  await planToday(athlete, items);
  await signIn(page, athlete);
  await button(page, 'Start').click();
  await expect(page).toHaveURL('/player');
}

/** Completes the set on show, after typing into the sheet's fields by their labels. */
export async function completeSet(page: Page, typed: Record<string, string> = {}): Promise<void> {
  await button(page, 'Complete set').click();
  for (const [label, text] of Object.entries(typed)) await field(sheet(page), label).fill(text);
  await button(sheet(page), 'RPE 8').click();
  await expect(sheet(page)).toBeHidden();
}

export async function skipRest(page: Page): Promise<void> {
  await button(page, 'Skip rest').click();
}

/** Completes sets as planned, and skips the rests between them. */
export async function completeSets(page: Page, count: number): Promise<void> {
  for (let done = 0; done < count; done++) {
    if (done > 0) await skipRest(page);
    await completeSet(page);
  }
}

export async function finishAndSave(page: Page): Promise<void> {
  await button(page, 'Finish').click();
  await button(page, 'Save session').click();
  await expect(page).toHaveURL('/');
}

export async function expectOnServer(athlete: TestUser, sets: Partial<SetLog>[]): Promise<void> {
  await expect.poll(async () => countingSets((await athlete.pull()).setLogs)).toMatchObject(sets);
}
