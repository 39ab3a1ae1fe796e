import { expect, type Locator, type Page } from '@playwright/test';
import { addDays, type Day } from '@rackside/domain/calendar';
import { templateBySlug } from '@rackside/domain/library';
import type { PayloadInput } from '@rackside/domain/sync';

import { aSession, aSet, upsert, type TestUser } from '../../apps/api/test/support';

type Lifted = [slug: string, load: number, reps: number, rest?: Partial<PayloadInput<'setLogs'>>];

/** Counted in UTC, which is the time zone of the journeys' browser. */
export function daysAgo(days: number): Day {
  return addDays(new Date().toISOString().slice(0, 10), -days);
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

export function card(page: Page, name: string): Locator {
  return page.getByRole('group', { name, exact: true });
}

export async function saveSheet(page: Page): Promise<void> {
  const save = page.getByRole('button', { name: 'Save', exact: true });
  await save.click();
  await expect(save).toBeHidden();
}

export async function logWeight(page: Page, typed: string): Promise<void> {
  await page.getByRole('button', { name: 'Log weight' }).click();
  await page.getByRole('textbox', { name: /^Body weight/ }).fill(typed);
  await saveSheet(page);
}
