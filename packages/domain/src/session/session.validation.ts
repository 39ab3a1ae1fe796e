import { z } from 'zod';

import { muscleField } from '../exercise';
import { TARGET_KINDS } from '../routine';
import {
  allDistinct,
  dayField,
  durationField,
  idField,
  instantField,
  LIMITS,
  loadField,
  mutableRowFields,
  orNull,
  RANGES,
  repsField,
  rpeField,
  textUpTo,
  wholeNumberIn,
} from '../validation';
import { snapshotSchema } from './snapshot.validation';

export const recoveryField = wholeNumberIn('Recovery', RANGES.recovery);

const sorenessEntrySchema = z.object({
  id: idField,
  muscle: muscleField,
  level: wholeNumberIn('Soreness', RANGES.soreness),
});
export type SorenessEntry = z.output<typeof sorenessEntrySchema>;

export const sessionSchema = z.object({
  ...mutableRowFields,
  athleteId: idField,
  scheduledId: orNull(idField),
  /** `null` for an empty workout, a past session typed in, or an imported one. */
  routineId: orNull(idField),
  name: textUpTo('Name', LIMITS.name).default(''),
  /** The athlete's local day when the session began. */
  date: dayField,
  startedAt: instantField,
  endedAt: orNull(instantField),
  recovery: orNull(recoveryField),
  notes: textUpTo('Notes', LIMITS.sessionNotes).default(''),
  soreness: z
    .array(sorenessEntrySchema)
    .refine((entries) => allDistinct(entries, ({ muscle }) => muscle), {
      error: 'A muscle has two soreness levels',
    })
    .default([]),
  snapshot: orNull(snapshotSchema),
});
export type Session = z.output<typeof sessionSchema>;

export const SET_KINDS = [...TARGET_KINDS, 'failure'] as const;
export type SetKind = (typeof SET_KINDS)[number];

export const setLogSchema = z
  .object({
    id: idField,
    sessionId: idField,
    exerciseId: idField,
    setNo: wholeNumberIn('The set number', RANGES.setNo),
    kind: z.enum(SET_KINDS, { error: 'That is not a kind of set' }).default('working'),
    reps: repsField,
    load: loadField,
    durationSec: orNull(durationField),
    rpe: orNull(rpeField),
    loggedAt: instantField,
    /** The set in the session's snapshot that this one answers. */
    plannedSetId: orNull(idField),
    /** The earlier row that this one corrects or, when `voided`, undoes. */
    replacesId: orNull(idField),
    voided: z.boolean().default(false),
  })
  .refine(({ id, replacesId }) => id !== replacesId, { error: 'A set cannot replace itself' });
export type SetLog = z.output<typeof setLogSchema>;

/** A session with the sets that count, in the order they were lifted. */
export type SessionLog = { session: Session; sets: SetLog[] };

/** What was lifted in one set. */
export type Lift = Pick<SetLog, 'kind' | 'reps' | 'load' | 'durationSec' | 'rpe'>;

/** One exercise as it was done in one session. */
export type Performance = Pick<Session, 'date' | 'startedAt'> & {
  sessionId: string;
  lifts: Lift[];
};
