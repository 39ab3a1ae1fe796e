import type { BodyWeight } from '@rackside/domain/body';
import type { CustomExercise } from '@rackside/domain/exercise';

/** What one import did: enough to undo it, and to know its workouts in a later export. */
export type Receipt = {
  /** Each new session's id, by its workout's place in the file's own time. */
  sessions: [key: string, id: string][];
  /** The sets that went into sessions which were there before. */
  appendedSetIds: string[];
  bodyWeightIds: string[];
  exerciseIds: string[];
  matches: [name: string, exerciseId: string][];
};

export type HeldSession = { id: string; startedAt: string; isDeleted: boolean; sets: number };

/** What an account holds before an import. */
export type Holdings = {
  athleteId: string;
  exercises: CustomExercise[];
  bodyWeights: BodyWeight[];
  sessions: HeldSession[];
  /** Of the imports that stand, oldest first. */
  receipts: Receipt[];
  /** The sets that an undo took back. They stay in the log, but may be imported again. */
  undoneSetIds: string[];
};
