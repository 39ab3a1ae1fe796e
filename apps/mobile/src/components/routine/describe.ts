import type { Slot } from '@rackside/domain/program';
import { sizeOf, type RoutineContent } from '@rackside/domain/routine';

import { i18n } from '@/i18n';

/** "4 exercises · 12 sets · 50 min". */
export function describeRoutine({ items }: Pick<RoutineContent, 'items'>): string {
  const { exercises, sets, minutes } = sizeOf(items);
  return [
    i18n.t('common.exercises', { count: exercises }),
    i18n.t('common.sets', { count: sets }),
    i18n.t('common.minutes', { minutes }),
  ].join(' · ');
}

/** "4 weeks · 16 workouts". */
export function describeProgram(weeks: number, workouts: number): string {
  return [
    i18n.t('common.weeks', { count: weeks }),
    i18n.t('common.workouts', { count: workouts }),
  ].join(' · ');
}

/** "Week 2, day 4". */
export function describeSlot({ week, dayIndex }: Slot): string {
  return i18n.t('programs.slot', { week, day: dayIndex + 1 });
}
