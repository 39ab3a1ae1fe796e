import type { SessionLog } from '@rackside/domain/session';

import { useCalendarEntries, useUpcomingWorkouts, type Entry } from '@/hooks/useCalendar';
import { useOwnRoutines } from '@/hooks/useRoutines';
import type { CalendarWorkout } from '@/hooks/useScheduledWorkouts';
import { useActiveSession } from '@/hooks/useSessionLogs';
import { useToday } from '@/hooks/useToday';
import { useUser } from '@/hooks/useUser';

/** The one thing that Home puts first. */
export type Outlook =
  | { kind: 'training'; log: SessionLog }
  | { kind: 'planned'; entry: Entry; workout: CalendarWorkout }
  | { kind: 'done'; entry: Entry; next?: CalendarWorkout }
  | { kind: 'resting'; next?: CalendarWorkout }
  | { kind: 'new' };

/** `undefined` while the device is still being read. */
export function useOutlook(): Outlook | undefined {
  const userId = useUser().id;
  const today = useToday();
  const log = useActiveSession(userId).data;
  const entries = useCalendarEntries(userId, { from: today, to: today }).data;
  const upcoming = useUpcomingWorkouts(userId).data;
  const routines = useOwnRoutines().data;

  if (log) return { kind: 'training', log };
  if (log === undefined || !entries || !upcoming || !routines) return undefined;

  const planned = entries.find(({ status }) => status === 'planned' || status === 'in_progress');
  if (planned?.workout) return { kind: 'planned', entry: planned, workout: planned.workout };

  const next = upcoming.find(({ status }) => status === 'planned');
  const done = entries.find(({ session }) => session);
  if (done) return { kind: 'done', entry: done, next };
  return next || routines.length > 0 ? { kind: 'resting', next } : { kind: 'new' };
}
