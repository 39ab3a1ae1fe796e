import type { ImportReport } from '@rackside/domain/transfer';
import { templateById } from '@rackside/domain/library';
import { countingSets } from '@rackside/domain/session';

import type { Answer, TestUser } from '../support';

export const STRONG_HEADER =
  'Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds,Notes,Workout Notes,RPE';

export const STRONG = `${STRONG_HEADER}
2025-10-06 17:20:00,"Push, long",1h 10m,"Bench Press (Barbell)",W,40.0,20.0,0,0.0,"Wide grip","Hot day",
2025-10-06 17:20:00,"Push, long",1h 10m,"Bench Press (Barbell)",Rest Timer,0,0.0,0,90.0,,,
2025-10-06 17:20:00,"Push, long",1h 10m,"Bench Press (Barbell)",1,82.5,6.0,0,0.0,,,7.5
2025-10-06 17:20:00,"Push, long",1h 10m,"Keg Press",F,45.0,7.0,0,0.0,,,
2025-10-06 17:20:00,"Push, long",1h 10m,"Keg Press",2,45.0,140.0,0,0.0,,,
2025-10-21 00:30:00,"Late",25m,"Bench Press (Barbell)",D,90.0,5.0,0,0.0,,,
2025-10-21 00:30:00,"Late",25m,"Ski Erg",1,0,0.0,2.5,600.0,,,
`;

export const FITNOTES_HEADER =
  'Date,Exercise,Category,Weight (kgs),Reps,Distance,Distance Unit,Time';

export function upload(
  user: TestUser,
  csv: BlobPart,
  query = 'unit=kg',
): Promise<Answer<ImportReport & { message?: string }>> {
  return user.send('POST', `/imports?${query}`, new Blob([csv], { type: 'text/csv' }));
}

/** What a user would see of their history, without any id. */
export async function historyOf(user: TestUser) {
  const { sessions, setLogs, exercises, bodyWeights } = await user.pull();
  const isLive = ({ deletedAt }) => !deletedAt;
  const exerciseOf = (id) => templateById(id) ?? exercises.find((own) => own.id === id);
  return {
    sessions: sessions
      .filter(isLive)
      .sort((a, b) => a.startedAt.localeCompare(b.startedAt))
      .map(({ id, name, date, startedAt, endedAt, notes, recovery, soreness }) => ({
        ...{ name, date, startedAt, endedAt, notes, recovery },
        soreness: soreness.map(({ muscle, level }) => [muscle, level]),
        sets: countingSets(setLogs.filter(({ sessionId }) => sessionId === id)).map(
          ({ exerciseId, setNo, kind, load, reps, durationSec, rpe }) => {
            const { name, primaryMuscle, secondaryMuscles, tracking } = exerciseOf(exerciseId);
            return {
              name,
              primaryMuscle,
              secondaryMuscles,
              tracking,
              setNo,
              kind,
              load,
              reps,
              durationSec,
              rpe,
            };
          },
        ),
      })),
    customs: exercises
      .filter(isLive)
      .map(({ name }) => name)
      .sort(),
    bodyWeights: Object.fromEntries(
      bodyWeights.filter(isLive).map(({ date, weightKg }) => [date, weightKg]),
    ),
  };
}
