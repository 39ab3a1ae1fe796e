import { addDays, isWithin, type DayRange } from '@rackside/domain/calendar';
import { calendarEntries, type CalendarEntry } from '@rackside/domain/schedule';

import type { Reader } from '../localStore';
import { calendarWorkouts, type CalendarWorkout } from './routines';
import { rowsBetween } from './rows';

export type Entry = CalendarEntry<CalendarWorkout>;

const STRAY_SESSION_DAYS = 180;

export async function entriesBetween(
  reader: Reader,
  athleteId: string,
  range: DayRange,
): Promise<Entry[]> {
  const workouts = await calendarWorkouts(reader, athleteId, range);
  const withSessionsOf = async (days: DayRange): Promise<Entry[]> =>
    calendarEntries(workouts, await rowsBetween(reader, { table: 'sessions', athleteId }, days));

  const entries = await withSessionsOf(range);
  if (entries.every(({ status, session }) => status !== 'done' || session)) return entries;

  // A done workout's session may lie outside the range, and then the workout belongs there too.
  const around = {
    from: addDays(range.from, -STRAY_SESSION_DAYS),
    to: addDays(range.to, STRAY_SESSION_DAYS),
  };
  return (await withSessionsOf(around)).filter(({ date }) => isWithin(date, range));
}
