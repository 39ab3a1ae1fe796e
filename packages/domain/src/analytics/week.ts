import { addDays, isWithin, type Day, type DayRange } from '../calendar';
import type { SessionLog } from '../session';
import { sessionVolume, type LoadContext } from './load';

type Totals = { sessions: number; sets: number; volume: number };
export type TrainingWeek = Totals & { days: (Totals & { date: Day })[] };

/** What was done in the week that begins on `monday`, in all and day by day. */
export function weekOfTraining(
  logs: readonly SessionLog[],
  monday: Day,
  context: LoadContext,
): TrainingWeek {
  const totalsOf = (range: DayRange): Totals => {
    const done = logs.filter(({ session, sets }) => sets.length && isWithin(session.date, range));
    return {
      sessions: done.length,
      sets: done.reduce((sum, { sets }) => sum + sets.length, 0),
      volume: done.reduce((sum, log) => sum + sessionVolume(log, context), 0),
    };
  };
  const dates = Array.from({ length: 7 }, (_, weekday) => addDays(monday, weekday));
  return {
    ...totalsOf({ from: monday, to: addDays(monday, 6) }),
    days: dates.map((date) => ({ date, ...totalsOf({ from: date, to: date }) })),
  };
}
