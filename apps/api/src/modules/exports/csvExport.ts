import { groupBy } from '@rackside/domain/analytics';
import type { CustomExercise } from '@rackside/domain/exercise';
import { templateById } from '@rackside/domain/library';
import { countingSets, type SessionLog } from '@rackside/domain/session';
import Papa from 'papaparse';

import type { Queryable } from '../../db/database';
import { inSlices } from '../../slices';
import { OWN_HEADERS } from '../imports/reading/dialects';
import { LOOKS_LIKE_FORMULA, printSoreness, printTraits } from '../imports/reading/ownCells';
import { findCustomExercises } from '../sync/copies.repository';
import { findSetLogs } from '../sync/rows.repository';
import { findOwned, SESSIONS_PER_QUERY } from './exports.repository';

type Line = Partial<Record<keyof typeof OWN_HEADERS, string | number | null>>;

// Without it, Excel takes the file for Latin-1.
const BYTE_ORDER_MARK = '\ufeff';

function print(lines: Line[]): string {
  if (lines.length === 0) return '';
  const columns = Object.keys(OWN_HEADERS);
  return `${Papa.unparse(lines, { columns, header: false, escapeFormulae: LOOKS_LIKE_FORMULA })}\r\n`;
}

function linesOf({ session, sets }: SessionLog, customs: Map<string, CustomExercise>): Line[] {
  const workout = {
    day: session.date,
    workout: session.name,
    start: session.startedAt,
    end: session.endedAt,
    recovery: session.recovery,
    soreness: printSoreness(session.soreness),
  };
  const [first = workout, ...others] = sets.map(
    ({ exerciseId, setNo, kind, load, reps, durationSec, rpe }): Line => {
      const custom = customs.get(exerciseId);
      const exercise = (custom ?? templateById(exerciseId))?.name;
      return {
        ...workout,
        exercise,
        setNo,
        kind,
        load,
        reps,
        seconds: durationSec,
        rpe,
        customExercise: custom && printTraits(custom),
      };
    },
  );
  return [{ ...first, workoutNotes: session.notes }, ...others];
}

/** A line for each set that counts, oldest first, and then one for each body weight. */
export async function* csvExport(db: Queryable, userId: string): AsyncGenerator<string> {
  const sessions = (await findOwned(db, 'sessions', userId)).sort((a, b) =>
    a.startedAt.localeCompare(b.startedAt),
  );
  yield BYTE_ORDER_MARK + print([OWN_HEADERS]);

  for await (const slice of inSlices(sessions, SESSIONS_PER_QUERY)) {
    const logged = await findSetLogs(db, slice);
    const customs = new Map(
      (await findCustomExercises(db, logged)).map(({ row }) => [row.id, row]),
    );
    const sets = groupBy(logged, ({ sessionId }) => sessionId);
    yield print(
      slice.flatMap((session) =>
        linesOf({ session, sets: countingSets(sets.get(session.id) ?? []) }, customs),
      ),
    );
  }

  const weights = (await findOwned(db, 'bodyWeights', userId)).sort((a, b) =>
    a.date.localeCompare(b.date),
  );
  yield print(weights.map(({ date, weightKg }) => ({ day: date, bodyWeight: weightKg })));
}
