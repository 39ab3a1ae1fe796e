import { expect, type Page } from '@playwright/test';
import { addDays, type Day } from '@rackside/domain/calendar';
import { templateBySlug } from '@rackside/domain/library';
import type { PayloadInput } from '@rackside/domain/sync';

import { aSession, aSet, upsert, type TestUser } from '../../apps/api/test/support';
import { todayInUtc } from './calendar';
import { button } from './locators';

type Lifted = [slug: string, load: number, reps: number, rest?: Partial<PayloadInput<'setLogs'>>];

/** Counted in UTC, which is the time zone of the journeys' browser. */
export function daysAgo(days: number): Day {
  return addDays(todayInUtc(), -days);
}

/** Puts a finished session on the server, and gives its id. */
export async function saveSession(
  athlete: TestUser,
  fields: Partial<PayloadInput<'sessions'>>,
  lifted: Lifted[],
): Promise<string> {
  const session = aSession(athlete, fields);
  const sets = lifted.map(([slug, load, reps, rest], index) =>
    aSet(session, {
      exerciseId: templateBySlug(slug).id,
      setNo: index + 1,
      load,
      reps,
      rpe: null,
      loggedAt: session.startedAt,
      ...rest,
    }),
  );
  await athlete.save([upsert('sessions', session), ...sets.map((set) => upsert('setLogs', set))]);
  return session.id;
}

export async function saveSheet(page: Page): Promise<void> {
  const save = button(page, 'Save');
  await save.click();
  await expect(save).toBeHidden();
}

export async function logWeight(page: Page, typed: string): Promise<void> {
  await page.getByRole('button', { name: 'Log weight' }).click();
  await page.getByRole('textbox', { name: /^Body weight/ }).fill(typed);
  await saveSheet(page);
}
