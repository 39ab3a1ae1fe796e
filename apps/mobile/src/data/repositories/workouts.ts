import type { User } from '@rackside/domain/account';
import { localDay } from '@rackside/domain/calendar';
import { templateById } from '@rackside/domain/library';
import { endOf, gymOf, liveSnapshot, planSession, type Gym } from '@rackside/domain/player';
import type { Routine } from '@rackside/domain/routine';
import type { ScheduledWorkout, WorkoutStatus } from '@rackside/domain/schedule';
import type { Session, SessionLog, Snapshot } from '@rackside/domain/session';

import { newId } from '@/services/ids';

import type { Reader } from '../localStore';
import { isLive } from '../tableRules';
import type { Change } from './changes';
import { trackRecords } from './performances';
import { allRows, findRow, rowsBetween } from './rows';
import { sessionLogsById } from './sessions';

/** What the athlete adds when they finish. */
export type CheckIn = Pick<Session, 'recovery' | 'soreness' | 'notes'>;

async function readGym(reader: Reader, athlete: User): Promise<Gym> {
  const shelf = { table: 'exercises', athleteId: athlete.id } as const;
  const customs = await allRows(reader, shelf, { withDeleted: true });
  return gymOf(athlete, (id) => templateById(id) ?? customs.find((custom) => custom.id === id));
}

async function snapshotOf(reader: Reader, athlete: User, routine: Routine): Promise<Snapshot> {
  const progressing = routine.items.flatMap((item) => (item.progression ? item.exerciseId : []));
  const records = Object.values(await trackRecords(reader, athlete.id, progressing));
  const recentIds = records.flatMap(({ recent }) => recent.map(({ sessionId }) => sessionId));
  const maxes = await allRows(reader, { table: 'trainingMaxes', athleteId: athlete.id });

  return planSession(routine, {
    ...(await readGym(reader, athlete)),
    history: await sessionLogsById(reader, athlete.id, new Set(recentIds)),
    trainingMaxOf: (id) => maxes.find(({ exerciseId }) => exerciseId === id)?.loadKg,
    newId,
  });
}

type Opening = { routine: Routine | null; workout?: ScheduledWorkout; now: Date };

/** Opens a session. Its workout, or one of today's with the same routine, moves to today. */
export async function changesToStart(
  reader: Reader,
  athlete: User,
  { routine, workout, now }: Opening,
): Promise<Change[]> {
  const date = localDay(now);
  const shelf = { table: 'scheduledWorkouts', athleteId: athlete.id } as const;
  const todays = await rowsBetween(reader, shelf, { from: date, to: date });
  const scheduled =
    workout ??
    todays.find(({ routineId, status }) => routineId === routine?.id && status === 'planned');

  const opening: Change = {
    table: 'sessions',
    save: {
      id: newId(),
      athleteId: athlete.id,
      scheduledId: scheduled?.id,
      routineId: routine?.id,
      name: routine?.name,
      date,
      startedAt: now.toISOString(),
      snapshot: routine ? await snapshotOf(reader, athlete, routine) : { items: [] },
    },
  };
  if (!scheduled) return [opening];
  return [
    { table: shelf.table, update: scheduled, with: { date, status: 'in_progress' } },
    opening,
  ];
}

async function markWorkout(
  reader: Reader,
  session: Session,
  status: WorkoutStatus,
): Promise<Change[]> {
  const shelf = { table: 'scheduledWorkouts', athleteId: session.athleteId } as const;
  const workout = session.scheduledId && (await findRow(reader, shelf, session.scheduledId));
  return workout && isLive(workout)
    ? [{ table: shelf.table, update: workout, with: { status } }]
    : [];
}

export async function changesToFinish(
  reader: Reader,
  athlete: User,
  log: SessionLog,
  { at, ...checkIn }: Partial<CheckIn> & { at: number },
): Promise<Change[]> {
  const { session, sets } = log;
  const gym = await readGym(reader, athlete);
  const snapshot = session.snapshot && liveSnapshot(session.snapshot, sets, gym);
  return [
    { table: 'sessions', update: session, with: { ...checkIn, snapshot, endedAt: endOf(log, at) } },
    ...(await markWorkout(reader, session, 'done')),
  ];
}

export async function changesToDiscard(reader: Reader, session: Session): Promise<Change[]> {
  return [
    { table: 'sessions', remove: session },
    ...(await markWorkout(reader, session, 'planned')),
  ];
}
