/** A calendar day, `YYYY-MM-DD`. It has no time zone, and days compare as strings. */
export type Day = string;
/** A calendar month, `YYYY-MM`. */
export type Month = string;
/** Both ends are included. */
export type DayRange = { from: Day; to: Day };

export const DAY_MS = 86_400_000;

// Arithmetic runs in UTC, where every day is equally long.
const dayAt = (utcMs: number): Day => new Date(utcMs).toISOString().slice(0, 10);

/** The day that this device's wall clock shows at the given moment. */
export function localDay(moment: Date): Day {
  return dayAt(Date.UTC(moment.getFullYear(), moment.getMonth(), moment.getDate()));
}

export function addDays(day: Day, days: number): Day {
  return dayAt(Date.parse(day) + days * DAY_MS);
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** 0 for Monday, up to 6 for Sunday. */
export function weekdayOf(day: Day): number {
  return (new Date(day).getUTCDay() + 6) % 7;
}

export function mondayOf(day: Day): Day {
  return addDays(day, -weekdayOf(day));
}

/** The first Monday after the given day. */
export function nextMonday(day: Day): Day {
  return addDays(mondayOf(day), 7);
}

/** The `count` days that end with `today`. */
export function lastDays(count: number, today: Day): DayRange {
  return { from: addDays(today, 1 - count), to: today };
}

export function isWithin(day: Day, { from, to }: DayRange): boolean {
  return day >= from && day <= to;
}

export function monthOf(day: Day): Month {
  return day.slice(0, 7);
}

export function addMonths(month: Month, months: number): Month {
  const first = new Date(`${month}-01`);
  return monthOf(dayAt(first.setUTCMonth(first.getUTCMonth() + months)));
}

export function daysOfMonth(month: Month): DayRange {
  return { from: `${month}-01`, to: addDays(`${addMonths(month, 1)}-01`, -1) };
}

/** The month as whole weeks from Monday to Sunday, filled up with its neighbours' days. */
export function weeksOfMonth(month: Month): Day[][] {
  const { from, to } = daysOfMonth(month);
  const weeks: Day[][] = [];
  for (let monday = mondayOf(from); monday <= to; monday = addDays(monday, 7)) {
    weeks.push(Array.from({ length: 7 }, (_, weekday) => addDays(monday, weekday)));
  }
  return weeks;
}
