import type { Exercise, Tracking } from '@rackside/domain/exercise';
import { placeOf, type Step } from '@rackside/domain/player';
import type { ProgressionReason } from '@rackside/domain/session';
import type { TFunction } from 'i18next';

import type { Exercises } from '@/hooks/useExercises';
import type { Format } from '@/i18n/format';

export function nameOf(exercise: Exercise | undefined, t: TFunction): string {
  return exercise?.name ?? t('player.unknownExercise');
}

/** "Set 2 of 3" or "Warm-up 1 of 2". */
export function describePlace(step: Step, t: TFunction): string {
  return t(step.set.target.kind === 'warmup' ? 'player.warmUpOf' : 'player.setOf', placeOf(step));
}

/** "Back squat · Set 2 of 3". */
export function describeStep(step: Step, exerciseOf: Exercises['byId'], t: TFunction): string {
  return `${nameOf(exerciseOf(step.item.exerciseId), t)} · ${describePlace(step, t)}`;
}

/** "Superset 1 of 2" or "Circuit 3 of 4". `null` for an exercise that stands alone. */
export function describeTurn({ item, group }: Step, t: TFunction): string | null {
  if (group.length === 1) return null;
  const place = { number: group.indexOf(item) + 1, of: group.length };
  return t(group.length === 2 ? 'player.supersetOf' : 'player.circuitOf', place);
}

/** "+2.5 kg: you made 3 × 5 last time". */
export function describeReason(
  { kind, changeKg, made, misses }: ProgressionReason,
  tracking: Tracking,
  format: Format,
  t: TFunction,
): string {
  const amounts = made.map((amount) => (tracking === 'timed' ? format.clock(amount) : amount));
  const isEven = new Set(amounts).size === 1;
  const isHeavier = (kind === 'advance') !== (tracking === 'assisted');
  const change = `${isHeavier ? '+' : '−'}${format.weight(changeKg)}`;
  return t(`player.reason.${kind}`, {
    change: tracking === 'assisted' ? t('player.reason.ofAssistance', { change }) : change,
    made: isEven ? `${amounts.length} × ${amounts[0]}` : amounts.join(', '),
    count: misses,
  });
}
