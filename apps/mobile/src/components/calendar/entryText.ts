import type { TFunction } from 'i18next';

import { describeSlot } from '@/components/routine';
import type { Entry } from '@/hooks/useCalendar';

export function nameOfEntry(
  { session, workout }: Pick<Entry, 'session' | 'workout'>,
  t: TFunction,
): string {
  return session?.name || workout?.routine?.name || t('common.workout');
}

/** "Week 2, day 4", for a workout that came with a program. */
export function slotOfEntry({ workout }: Entry): string | null {
  if (!workout?.week || workout.dayIndex === null) return null;
  return describeSlot({ week: workout.week, dayIndex: workout.dayIndex });
}
