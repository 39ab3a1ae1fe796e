import { expect, type Locator, type Page } from '@playwright/test';
import type { Day } from '@rackside/domain/calendar';

const inBritish = (day: Day, options: Intl.DateTimeFormatOptions): string =>
  new Date(day).toLocaleDateString('en-GB', { ...options, timeZone: 'UTC' });

export const todayInUtc = (): Day => new Date().toISOString().slice(0, 10);

export const weekdayName = (day: Day): string => inBritish(day, { weekday: 'long' });

/** Pages a month grid to a day's month, and gives that day's cell. */
async function dayCell(within: Page | Locator, day: Day): Promise<Locator> {
  const grid = within.getByRole('radiogroup', { name: /^\w+ \d{4}$/ });
  const wanted = inBritish(day, { month: 'long', year: 'numeric' });
  for (let shown; (shown = await grid.getAttribute('aria-label')) !== wanted;) {
    const isAhead = new Date(`1 ${wanted}`) > new Date(`1 ${shown}`);
    await within.getByRole('button', { name: isAhead ? 'Next month' : 'Previous month' }).click();
  }
  return grid.getByRole('radio', {
    name: new RegExp(` ${inBritish(day, { day: 'numeric', month: 'long' })}`),
  });
}

export async function pickDay(within: Page | Locator, day: Day): Promise<void> {
  await (await dayCell(within, day)).click();
}

/** `null` expects a day with nothing on it. */
export async function expectOnDay(page: Page, day: Day, status: string | null): Promise<void> {
  const cell = expect(await dayCell(page, day));
  if (status) await cell.toHaveAccessibleName(new RegExp(`\\d \\w+( \\d+)?, ${status}$`));
  else await cell.not.toHaveAccessibleName(/Planned|Done|Skipped|In progress/);
}

export async function chooseFromMenu(page: Page, subject: string, action: string): Promise<void> {
  await page.getByRole('button', { name: `Options for ${subject}` }).click();
  await page.getByRole('dialog').getByRole('button', { name: action }).click();
}

export async function answerDialog(page: Page, answer: string): Promise<void> {
  await page
    .getByRole('dialog', { name: /\?$/ })
    .getByRole('button', { name: answer, exact: true })
    .click();
}

export async function moveWorkout(
  page: Page,
  name: string,
  { from, to }: { from: Day; to: Day },
): Promise<void> {
  await pickDay(page, from);
  await chooseFromMenu(page, name, 'Move to another day');
  await pickDay(page.getByRole('dialog', { name: `Move ${name}` }), to);
}
