import type { z } from 'zod';

import { userSettingsSchema, type User } from '../account';
import { bodyWeightSchema, type BodyWeight } from '../body';
import {
  commentSchema,
  reviewSchema,
  type CoachLink,
  type Comment,
  type Notice,
  type Review,
} from '../coaching';
import { customExerciseSchema, type CustomExercise } from '../exercise';
import { trainingMaxSchema, type TrainingMax } from '../loading';
import { programSchema, type Program } from '../program';
import { routineSchema, type Routine } from '../routine';
import { scheduledWorkoutSchema, type ScheduledWorkout } from '../schedule';
import { sessionSchema, setLogSchema, type Session, type SetLog } from '../session';

/** Each synced table's row, as it is pulled. */
export type Rows = {
  users: User;
  coachLinks: CoachLink;
  exercises: CustomExercise;
  programs: Program;
  routines: Routine;
  scheduledWorkouts: ScheduledWorkout;
  sessions: Session;
  setLogs: SetLog;
  bodyWeights: BodyWeight;
  trainingMaxes: TrainingMax;
  comments: Comment;
  reviews: Review;
  notices: Notice;
};
export type TableName = keyof Rows;

/** The rule for an upsert's payload, for each table that takes one. */
export const PAYLOAD_SCHEMAS = {
  users: userSettingsSchema,
  exercises: customExerciseSchema,
  programs: programSchema,
  routines: routineSchema,
  scheduledWorkouts: scheduledWorkoutSchema,
  sessions: sessionSchema,
  setLogs: setLogSchema,
  bodyWeights: bodyWeightSchema,
  trainingMaxes: trainingMaxSchema,
  comments: commentSchema,
  reviews: reviewSchema,
} satisfies Partial<Record<TableName, z.ZodType>>;
export type WritableTable = keyof typeof PAYLOAD_SCHEMAS;
export type Payload<T extends WritableTable> = z.output<(typeof PAYLOAD_SCHEMAS)[T]>;
/** A payload before its optional fields are filled in. */
export type PayloadInput<T extends WritableTable> = z.input<(typeof PAYLOAD_SCHEMAS)[T]>;

export type RowRef = { table: TableName; id: string };

type TableRules<Row> = {
  /** Whose data the row is. `null` for a set, which belongs to the owner of its session. */
  ownerOf: (row: Row) => string | null;
  /** The rows it points at, which must have the same owner. */
  parentsOf?: (row: Row) => RowRef[];
  /** What makes two of an owner's rows the same row, where that is not the id. */
  keyOf?: (row: Row) => string;
};

const refs = (table: TableName, ...ids: (string | null)[]): RowRef[] =>
  ids.flatMap((id) => (id === null ? [] : [{ table, id }]));
const athleteOf = (row: { athleteId: string }): string => row.athleteId;

export const TABLES: {
  [T in TableName]: TableRules<T extends WritableTable ? Payload<T> : Rows[T]>;
} = {
  users: { ownerOf: (row) => row.id, parentsOf: (row) => refs('programs', row.welcomeProgramId) },
  coachLinks: { ownerOf: athleteOf },
  exercises: { ownerOf: (row) => row.ownerId },
  programs: {
    ownerOf: (row) => row.coachId,
    parentsOf: (row) => refs('routines', ...row.days.map((day) => day.routineId)),
  },
  routines: {
    ownerOf: (row) => row.ownerId,
    parentsOf: (row) => [
      ...refs('programs', row.programId),
      ...refs('exercises', ...row.items.map((item) => item.exerciseId)),
    ],
  },
  scheduledWorkouts: { ownerOf: athleteOf, parentsOf: (row) => refs('routines', row.routineId) },
  sessions: {
    ownerOf: athleteOf,
    parentsOf: (row) => [
      ...refs('routines', row.routineId),
      ...refs('scheduledWorkouts', row.scheduledId),
    ],
  },
  setLogs: {
    ownerOf: () => null,
    parentsOf: (row) => [
      ...refs('sessions', row.sessionId),
      ...refs('exercises', row.exerciseId),
      ...refs('setLogs', row.replacesId),
    ],
  },
  bodyWeights: { ownerOf: athleteOf, keyOf: (row) => row.date },
  trainingMaxes: {
    ownerOf: athleteOf,
    parentsOf: (row) => refs('exercises', row.exerciseId),
    keyOf: (row) => row.exerciseId,
  },
  comments: { ownerOf: athleteOf, parentsOf: (row) => refs('sessions', row.sessionId) },
  reviews: {
    ownerOf: athleteOf,
    parentsOf: (row) => refs('sessions', row.sessionId),
    keyOf: (row) => `${row.coachId}/${row.sessionId}`,
  },
  notices: { ownerOf: athleteOf },
};
