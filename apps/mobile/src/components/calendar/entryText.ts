import type { TFunction } from 'i18next';

import type { Entry } from '@/hooks/useCalendar';

export function nameOfEntry(
  { session, workout }: Pick<Entry, 'session' | 'workout'>,
  t: TFunction,
): string {
  return session?.name || workout?.routine?.name || t('common.workout');
}

/** "Week 2, day 4", for a workout that came with a program. */
export function slotOfEntry({ workout }: Entry, t: TFunction): string | null {
  if (!workout?.week || workout.dayIndex === null) return null;
  return t('calendar.slot', { week: workout.week, day: workout.dayIndex + 1 });
}
