import type { Tracking } from '@rackside/domain/exercise';
import { printEffort, printIntensity } from '@rackside/domain/notation';
import type { PlannedSet } from '@rackside/domain/session';

import { i18n } from '@/i18n';
import type { Format } from '@/i18n/format';

/** "90 kg × 5 (75%)", "3 reps (RPE 8)" or "45 s". Empty for a set that asks for nothing. */
export function describePlannedSet(
  { target, load }: PlannedSet,
  tracking: Tracking,
  { unit, number }: Format,
): string {
  const options = { unit, tracking, number };
  const effort = printEffort(target);
  const weight = load ? printIntensity({ kind: target.kind, load }, options) : '';
  const basis = printIntensity({ ...target, load: null }, options);

  const isBareCount = !weight && target.reps && !target.durationSec;
  const lift = isBareCount
    ? i18n.t('player.set.effort', { effort, count: effort === '1' ? 1 : 2 })
    : [weight, effort].filter(Boolean).join(' × ');
  return lift && basis ? `${lift} (${basis})` : lift || basis;
}
