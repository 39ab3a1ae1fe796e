import {
  defaultProgression,
  keepStoredKg,
  progressionSchema,
  type Progression,
} from '@rackside/domain/routine';
import { weightIn, type Unit } from '@rackside/domain/units';
import { RANGES, typedNumber } from '@rackside/domain/validation';
import { z } from 'zod';

import { formatFor } from '@/i18n/format';

export type ProgressionValues = {
  kind: Progression['kind'] | 'off';
  step: string;
  misses: string;
  backOff: string;
  sourceStepKg: number;
};

export function progressionValues(progression: Progression | null, unit: Unit): ProgressionValues {
  const format = formatFor(unit);
  const shown = progression ?? defaultProgression('linear', unit);
  return {
    kind: progression?.kind ?? 'off',
    step: format.weightInput(shown.stepKg),
    misses: format.input(shown.missesBeforeBackOff),
    backOff: format.input(shown.backOffPercent),
    sourceStepKg: shown.stepKg,
  };
}

export function progressionRule(unit: Unit): z.ZodType<Progression | null, ProgressionValues> {
  const { shape } = progressionSchema;
  const off = z.object({ kind: z.literal('off') });
  const on = z.object({
    kind: shape.kind,
    step: typedNumber(weightIn('The step', RANGES.loadStep, unit)),
    misses: typedNumber(shape.missesBeforeBackOff),
    backOff: typedNumber(shape.backOffPercent),
    sourceStepKg: z.number(),
  });
  return z
    .transform((values: ProgressionValues): z.input<typeof off | typeof on> => values)
    .pipe(z.discriminatedUnion('kind', [off, on]))
    .transform((rule) =>
      rule.kind === 'off'
        ? null
        : {
            kind: rule.kind,
            stepKg: keepStoredKg(rule.step, [rule.sourceStepKg], unit),
            missesBeforeBackOff: rule.misses,
            backOffPercent: rule.backOff,
          },
    );
}
