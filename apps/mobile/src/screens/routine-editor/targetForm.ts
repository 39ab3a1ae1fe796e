import type { Tracking } from '@rackside/domain/exercise';
import type { SetRun } from '@rackside/domain/notation';
import {
  keepStoredLoads,
  setTargetSchema,
  TARGET_KINDS,
  type SetTarget,
  type TargetKind,
} from '@rackside/domain/routine';
import type { Unit } from '@rackside/domain/units';
import {
  percentField,
  RANGES,
  repsField,
  rpeField,
  typedNumber,
  wholeNumberIn,
} from '@rackside/domain/validation';
import { z } from 'zod';

import { formatFor } from '@/i18n/format';

import { amountOf, effortRule, loadRule, repeated } from './setsForm';

export const LOAD_BASES = ['load', 'percentOfMax', 'percentOfTopSet'] as const;
type LoadBasis = (typeof LOAD_BASES)[number];

export type TargetValues = Record<'count' | 'amount' | 'repsMax' | 'rpe' | LoadBasis, string> & {
  kind: TargetKind;
  amrap: boolean;
  basis: LoadBasis;
};

export type TargetContext = { run: SetRun; maxCount: number; tracking: Tracking };

export function targetValues(
  { run: { count, target }, tracking }: TargetContext,
  unit: Unit,
): TargetValues {
  const { input, weightInput } = formatFor(unit);
  return {
    kind: target.kind,
    count: input(Math.max(1, count)),
    amount: input(amountOf(target, tracking)),
    repsMax: input(target.repsMax),
    amrap: target.amrap ?? false,
    rpe: input(target.rpe),
    basis: LOAD_BASES.find((basis) => typeof target[basis] === 'number') ?? 'load',
    load: weightInput(target.load),
    percentOfMax: input(target.percentOfMax),
    percentOfTopSet: input(target.percentOfTopSet),
  };
}

const withChosenLoadOnly = ({ basis, ...values }: TargetValues): Omit<TargetValues, 'basis'> => ({
  ...values,
  load: '',
  percentOfMax: '',
  percentOfTopSet: '',
  [basis]: values[basis],
});

export function targetRule(
  { run, maxCount, tracking }: TargetContext,
  unit: Unit,
): z.ZodType<SetTarget[], TargetValues> {
  const fields = z.object({
    kind: z.enum(TARGET_KINDS),
    count: typedNumber(wholeNumberIn('Sets', { ...RANGES.sets, max: maxCount })),
    amount: effortRule(tracking),
    repsMax: typedNumber(repsField.nullable()),
    amrap: z.boolean(),
    rpe: typedNumber(rpeField.nullable()),
    load: loadRule(unit),
    percentOfMax: typedNumber(percentField.nullable()),
    percentOfTopSet: typedNumber(percentField.nullable()),
  });
  return z
    .transform(withChosenLoadOnly)
    .pipe(fields)
    .transform(({ count, amount, ...rest }, context) => {
      const target = { ...rest, ...amount };
      for (const { path, message } of setTargetSchema.safeParse(target).error?.issues ?? []) {
        context.addIssue({ code: 'custom', path, message });
      }
      return keepStoredLoads(repeated(count, target), [run.target], unit);
    });
}
