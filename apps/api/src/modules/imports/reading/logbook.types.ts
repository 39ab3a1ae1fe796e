import type { Day } from '@rackside/domain/calendar';
import type { Lift, Session } from '@rackside/domain/session';
import type { ImportSource, SkippedRow } from '@rackside/domain/transfer';

import type { Moment } from './dates';
import type { Traits } from './ownCells';

export type NamedExercise = {
  /** The same for every spelling of the name that differs only in case or spacing. */
  key: string;
  name: string;
  /** The muscle group that FitNotes files it under. */
  category: string;
  /** Stated only for a custom exercise in our own export. */
  traits: Traits | null;
  lifts: Lift[];
};

type LoggedSet = { exercise: NamedExercise; setNo: number; lift: Lift };

export type LoggedWorkout = Pick<Session, 'name' | 'date' | 'recovery' | 'soreness'> & {
  line: number;
  start: Moment;
  endMs: number;
  notes: Set<string>;
  sets: LoggedSet[];
  setCounts: Map<NamedExercise, number>;
};

type WeighIn = { line: number; ms: number; weightKg: number };

/** What a file says, whichever app wrote it. */
export type Logbook = {
  source: ImportSource;
  workouts: LoggedWorkout[];
  exercises: NamedExercise[];
  weighIns: Map<Day, WeighIn>;
  skipped: SkippedRow[];
};
