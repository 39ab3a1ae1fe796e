import type { Tracking } from '@rackside/domain/exercise';
import type { SetTarget } from '@rackside/domain/routine';

import { i18n } from '@/i18n';
import type { Format } from '@/i18n/format';

function describeEffort({ reps, repsMax, durationSec, amrap }: SetTarget): string {
  const counted = repsMax
    ? i18n.t('routines.sets.repRange', { from: reps, to: repsMax })
    : reps && i18n.t('common.reps', { count: reps });
  const amount = durationSec ? i18n.t('common.seconds', { seconds: durationSec }) : counted;
  if (!amount) return i18n.t(amrap ? 'routines.sets.amrap' : 'routines.sets.open');
  return amrap ? i18n.t('routines.sets.orMore', { amount }) : amount;
}

function describeLoad(target: SetTarget, tracking: Tracking, format: Format): string | null {
  if (typeof target.load === 'number') {
    const weight = format.weight(target.load);
    if (tracking === 'bodyweight') return i18n.t('routines.sets.added', { weight });
    return tracking === 'assisted' ? i18n.t('routines.sets.assisted', { weight }) : weight;
  }
  const basis = target.percentOfMax ? 'percentOfMax' : 'percentOfTopSet';
  const percent = target[basis];
  return percent ? i18n.t(`routines.sets.${basis}`, { percent: format.number(percent) }) : null;
}

/** A set in plain words, so that a slip in the notation shows: "5 reps · 75% of training max". */
export function describeTarget(target: SetTarget, tracking: Tracking, format: Format): string {
  const rpe = target.rpe && i18n.t('common.rpe', { rpe: format.number(target.rpe) });
  return [describeEffort(target), describeLoad(target, tracking, format), rpe]
    .filter(Boolean)
    .join(' · ');
}
