import { z } from 'zod';

import type { DayRange } from '../calendar';
import type { Muscle } from '../exercise';
import { unitField } from '../units';
import { idField } from '../validation';

export const MAX_IMPORT_MB = 25;
export const IMPORT_TOO_LARGE = `A file to import can be at most ${MAX_IMPORT_MB} MB`;

/** A refusal that starts with one of these is settled by sending the query field of that name. */
export const IMPORT_QUESTIONS = {
  unit: 'This file does not state its unit. Say whether its weights are in kg or lb.',
  dateOrder: 'The dates in this file are ambiguous: the day or the month could come first.',
} as const;

export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export type ImportSource = 'Strong' | 'Hevy' | 'FitNotes' | 'Rackside';

/** In a choice of match, in place of an exercise's id: make a custom exercise of it. */
export const AS_CUSTOM = 'custom';

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

const matchesField = z
  .string()
  .transform((list) =>
    list
      .split(',')
      .filter(Boolean)
      .map((pair) => pair.split(':')),
  )
  .pipe(
    z.array(
      z.tuple([z.string().regex(/^\d+$/), z.literal(AS_CUSTOM).or(idField)], {
        error: 'A match is written as position:exerciseId',
      }),
    ),
  )
  .transform((pairs): Record<string, string> => Object.fromEntries(pairs));

export const importQuerySchema = z.object({
  /** Used only where the file states none. */
  unit: z
    .string()
    .toLowerCase()
    .transform((unit) => unit.replace(/s$/, ''))
    .pipe(unitField)
    .optional(),
  timeZone: z.string().refine(isTimeZone, { error: 'That time zone is not known' }).default('UTC'),
  dryRun: z.stringbool({ falsy: ['false', '0'], error: 'dryRun is true or false' }).default(false),
  /** Used only where the file's own dates do not settle it. */
  dateOrder: z.enum(DATE_ORDERS, { error: 'The date order is dmy or mdy' }).optional(),
  /** The user's own choices: `position:exerciseId`, by position in the report's `exercises`. */
  matches: matchesField.default({}),
});
export type ImportQuery = z.output<typeof importQuerySchema>;

export type SkippedRow = { line: number; reason: string };

export type ExerciseMatch = {
  /** As the file spells it. */
  name: string;
  sets: number;
  /** `null` when it becomes a new custom exercise. */
  exerciseId: string | null;
  primaryMuscle: Muscle;
};

/** What is new, and so gets added. */
type ImportCounts = { workouts: number; sets: number; bodyWeights: number };

export type ImportReport = ImportCounts & {
  /** `null` for a dry run, and when nothing was new. */
  id: string | null;
  source: ImportSource;
  range: DayRange | null;
  /** The file's workouts that were in the account before. */
  knownWorkouts: number;
  exercises: ExerciseMatch[];
  skipped: SkippedRow[];
};

export type PastImport = ImportCounts & { id: string; source: ImportSource; createdAt: string };

export const EXPORT_FORMATS = ['csv', 'json'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export const exportRequestSchema = z.object({
  format: z.enum(EXPORT_FORMATS, { error: 'The format is csv or json' }),
});

export function exportFileName(format: ExportFormat): string {
  return format === 'csv' ? 'rackside-sets.csv' : 'rackside-everything.json';
}
