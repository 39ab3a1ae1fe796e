import type { ScheduledWorkout } from '../schedule';
import type { Session } from '../session';
import type { Ledger } from './ledger';
import { nextStamp } from './merge';

const showsAsDone = (workout: ScheduledWorkout): boolean =>
  workout.status === 'done' && workout.deletedAt === null;

function finishedSessionOf(ledger: Ledger, workout: ScheduledWorkout): Session | undefined {
  return ledger
    .ownedBy(workout.athleteId, 'sessions')
    .find(({ row }) => row.scheduledId === workout.id && row.endedAt && !row.deletedAt)?.row;
}

/** Once a workout has a finished session, only its athlete may edit it, and it stays done. */
export function disturbsFinishedWorkout(
  ledger: Ledger,
  actorId: string,
  edited: ScheduledWorkout,
): boolean {
  const stored = ledger.find('scheduledWorkouts', edited.id)?.row;
  if (!stored || !showsAsDone(stored) || !finishedSessionOf(ledger, stored)) return false;
  return actorId !== stored.athleteId || !showsAsDone(edited);
}

/** Marks each workout that has a finished session as done, on the day it was trained. */
export function settleFinishedWorkouts(ledger: Ledger, athleteId: string): void {
  for (const { row: workout } of ledger.ownedBy(athleteId, 'scheduledWorkouts')) {
    const session = !showsAsDone(workout) && finishedSessionOf(ledger, workout);
    if (!session) continue;
    ledger.putAsServer(athleteId, 'scheduledWorkouts', {
      ...workout,
      status: 'done',
      date: session.date,
      // The lowest stamp that will do, so the athlete's own edit still wins if it is on its way.
      updatedAt: nextStamp(0, workout.updatedAt),
      deletedAt: null,
    });
  }
}
