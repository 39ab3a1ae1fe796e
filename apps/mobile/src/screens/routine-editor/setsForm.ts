import type { Tracking } from '@rackside/domain/exercise';
import { parseSets, printSets, type ParsedSets } from '@rackside/domain/notation';
import { areStraightSets, keepStoredLoads, type SetTarget } from '@rackside/domain/routine';
import { weightIn, type Unit } from '@rackside/domain/units';
import {
  durationField,
  RANGES,
  repsField,
  setsField,
  typedNumber,
} from '@rackside/domain/validation';
import { z } from 'zod';

import { i18n } from '@/i18n';
import { formatFor } from '@/i18n/format';

/** An exercise's sets as typed: the simple fields or, when `setBySet`, the quick entry. */
export type SetsValues = {
  setBySet: boolean;
  count: string;
  /** Reps, or seconds for a timed exercise. */
  amount: string;
  load: string;
  notation: string;
  tracking: Tracking;
  /** The sets that the fields were filled from, which are more exact than their text. */
  source: SetTarget[];
};

const USUAL = { sets: 3, reps: 8, durationSec: 30 };

const effortOf = (amount: number, tracking: Tracking): Partial<SetTarget> =>
  tracking === 'timed' ? { durationSec: amount } : { reps: amount };

export const amountOf = (set: SetTarget | undefined, tracking: Tracking): number =>
  tracking === 'timed' ? (set?.durationSec ?? USUAL.durationSec) : (set?.reps ?? USUAL.reps);

export const effortRule = (tracking: Tracking): z.ZodType<Partial<SetTarget>, string> =>
  typedNumber(tracking === 'timed' ? durationField : repsField).transform((amount) =>
    effortOf(amount, tracking),
  );

export const loadRule = (unit: Unit): z.ZodType<number | null, string> =>
  typedNumber(weightIn('Load', RANGES.load, unit).nullable());

export const repeated = (count: number, target: SetTarget): SetTarget[] =>
  Array(count).fill(target);

export const usualSets = (tracking: Tracking): SetTarget[] =>
  repeated(USUAL.sets, { kind: 'working', ...effortOf(amountOf(undefined, tracking), tracking) });

export function setsValues(sets: SetTarget[], tracking: Tracking, unit: Unit): SetsValues {
  const main = sets.find(({ kind }) => kind === 'working') ?? sets[0];
  return {
    setBySet: !areStraightSets(sets),
    count: String(sets.length),
    amount: String(amountOf(main, tracking)),
    load: formatFor(unit).weightInput(main?.load),
    notation: printSets(sets, { unit, tracking }),
    tracking,
    source: sets,
  };
}

export function readNotation({ notation, tracking, source }: SetsValues, unit: Unit): ParsedSets {
  if (notation === printSets(source, { unit, tracking })) return { sets: source, problem: null };
  const { sets, problem } = parseSets(notation, { unit, tracking });
  return { sets: keepStoredLoads(sets, source, unit), problem };
}

export function setsRule(unit: Unit): z.ZodType<SetTarget[], SetsValues> {
  return z.custom<SetsValues>().transform((values, context) => {
    if (values.setBySet) {
      const { sets, problem } = readNotation(values, unit);
      if (problem || sets.length === 0) {
        const message = problem?.message ?? i18n.t('routines.sets.required');
        context.addIssue({ code: 'custom', path: ['notation'], message });
      }
      return sets;
    }

    const { data, error } = z
      .object({
        count: typedNumber(setsField),
        amount: effortRule(values.tracking),
        load: loadRule(unit),
      })
      .safeParse(values);
    error?.issues.forEach(({ path, message }) =>
      context.addIssue({ code: 'custom', path, message }),
    );
    if (!data) return z.NEVER;
    const sets = repeated(data.count, { kind: 'working', ...data.amount, load: data.load });
    return keepStoredLoads(sets, values.source, unit);
  });
}

/** `undefined` while a field holds a mistake. */
export function typedSets(values: SetsValues, unit: Unit): SetTarget[] | undefined {
  return setsRule(unit).safeParse(values).data;
}
