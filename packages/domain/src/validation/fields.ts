import { z } from 'zod';

import { LIMITS, RANGES, type Range } from './limits';

export function numberIn(label: string, { min, max }: Range, unit = ''): z.ZodNumber {
  const error = `${label} must be from ${min} to ${max}${unit && ` ${unit}`}`;
  return z.number({ error }).min(min, { error }).max(max, { error });
}

export function wholeNumberIn(label: string, range: Range, unit = ''): z.ZodNumber {
  return numberIn(label, range, unit).int({ error: `${label} must be a whole number` });
}

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/gu;

export function textUpTo(label: string, max: number): z.ZodString {
  return z
    .string({ error: `${label} is required` })
    .overwrite((text) => text.replace(UNSTORABLE, '').trim())
    .max(max, { error: `${label} can have at most ${max} characters` });
}

export function requiredText(label: string, max: number = LIMITS.name): z.ZodString {
  return textUpTo(label, max).min(1, { error: `${label} is required` });
}

/** A field that a payload may leave out, and that is `null` from then on. */
export function orNull<T extends z.ZodType>(schema: T): z.ZodDefault<z.ZodNullable<T>> {
  return schema.nullable().default(null);
}

const isPlausibleYear = (iso: string): boolean => iso >= '1900' && iso < '3000';
const YEAR_ERROR = { error: 'The year must be from 1900 to 2999' };

export const idField = z.guid({ error: 'An id must be a UUID' }).toLowerCase();

export const dayField = z.iso
  .date({ error: 'A date must be a real day, written YYYY-MM-DD' })
  .refine(isPlausibleYear, YEAR_ERROR);

/** Always UTC with milliseconds once parsed, so that instants compare as strings. */
export const instantField = z.iso
  .datetime({ offset: true, abort: true, error: 'A time must be written in ISO 8601' })
  .refine(isPlausibleYear, YEAR_ERROR)
  .overwrite((iso) => new Date(iso).toISOString());

export const setsField = wholeNumberIn('Sets', RANGES.sets);
export const repsField = wholeNumberIn('Reps', RANGES.reps);
export const restField = wholeNumberIn('Rest', RANGES.restSec, 'seconds');
export const durationField = wholeNumberIn('Time', RANGES.durationSec, 'seconds');
export const loadField = numberIn('Load', RANGES.load, 'kg');
export const percentField = numberIn('A percentage', RANGES.percent);
export const weekField = wholeNumberIn('Week', RANGES.weeks);
export const dayIndexField = wholeNumberIn('Day index', RANGES.dayIndex);
export const rpeField = numberIn('RPE', RANGES.rpe).multipleOf(0.5, {
  error: 'RPE goes in steps of 0.5',
});

/** What every row that can be edited or deleted carries. */
export const mutableRowFields = {
  id: idField,
  updatedAt: instantField,
  deletedAt: orNull(instantField),
};

export function allDistinct<T>(values: readonly T[], keyOf: (value: T) => unknown): boolean {
  return new Set(values.map(keyOf)).size === values.length;
}
