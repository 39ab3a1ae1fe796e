import type { DayRange } from '@rackside/domain/calendar';
import type { Routine } from '@rackside/domain/routine';
import type { ScheduledWorkout } from '@rackside/domain/schedule';

import { MAIN_CHUNK } from '../confirmed/chunks';
import type { Reader } from '../localStore';
import { isLive } from '../tableRules';
import { findRow, rowsBetween, rowsInChunks } from './rows';

/** `routine` may be a deleted one, and is `null` only until a pull has brought it. */
export type CalendarWorkout = ScheduledWorkout & { routine: Routine | null };

/** The routines inside one of a coach's programs or, without a program, those the owner made. */
export async function routinesOf(
  reader: Reader,
  athleteId: string,
  programId?: string,
): Promise<Routine[]> {
  const chunks = [programId ?? MAIN_CHUNK];
  return (await rowsInChunks(reader, { table: 'routines', athleteId }, chunks)).filter(isLive);
}

export async function calendarWorkouts(
  reader: Reader,
  athleteId: string,
  range: DayRange,
): Promise<CalendarWorkout[]> {
  const workouts: CalendarWorkout[] = [];
  for (const row of await rowsBetween(reader, { table: 'scheduledWorkouts', athleteId }, range)) {
    const routine = await findRow(reader, { table: 'routines', athleteId }, row.routineId);
    workouts.push({ ...row, routine });
  }
  return workouts;
}
