import type { Day } from '@rackside/domain/calendar';
import { planSession, restAfter, stepsOf } from '@rackside/domain/player';
import type { Routine } from '@rackside/domain/routine';
import type { SessionLog, SetLog } from '@rackside/domain/session';

import { attempt, templateOf, trainingMax, type Lifter } from './lifter';

const NOTES = [
  'Slept well, and everything moved fast.',
  'Busy gym, so the rests ran long.',
  'Grip went before anything else.',
  'Stiff at first, fine after the warm-up.',
  'Trained on an empty stomach. Not again.',
];

export type Appointment = {
  scheduledId: string;
  date: Day;
  routine: Pick<Routine, 'id' | 'name' | 'items'>;
  /** The local hour in which the lifter gets to the gym. */
  hour?: number;
  /** The day on which their training maxes were set. */
  maxesFrom?: Day;
};

/** Plays a workout from start to finish, planned and ordered by the Player's own rules. */
export function train(lifter: Lifter, appointment: Appointment): SessionLog {
  const { dice, rack } = lifter;
  const { scheduledId, date, routine, hour = 18, maxesFrom = date } = appointment;
  const id = dice.newId();
  const snapshot = planSession(routine, {
    rack,
    movementOf: templateOf,
    trainingMaxOf: (exerciseId) => trainingMax(lifter, templateOf(exerciseId), maxesFrom),
    history: [],
    newId: dice.newId,
  });

  let clockMs = new Date(`${date}T00:00`).setHours(hour, dice.whole(0, 45));
  const after = (seconds: number): string => new Date((clockMs += seconds * 1000)).toISOString();
  const startedAt = after(0);

  const sets = stepsOf(snapshot, []).map((step, _index, steps): SetLog => {
    const { exerciseId } = step.item;
    const setsDone = step.item.sets.indexOf(step.set);
    const secondsToSetUp = setsDone === 0 ? dice.whole(120, 300) : 0;
    const loggedAt = after(secondsToSetUp + dice.whole(35, 70));
    after(restAfter(step, steps));
    return {
      ...attempt(lifter, templateOf(exerciseId), step.set, { date, setsDone }),
      id: dice.newId(),
      sessionId: id,
      exerciseId,
      setNo: setsDone + 1,
      loggedAt,
      plannedSetId: step.set.id,
      replacesId: null,
      voided: false,
    };
  });

  const endedAt = after(60);
  const worked = new Set(sets.map(({ exerciseId }) => templateOf(exerciseId).primaryMuscle));
  const session = {
    id,
    athleteId: lifter.id,
    scheduledId,
    routineId: routine.id,
    name: routine.name,
    date,
    startedAt,
    endedAt,
    recovery: dice.whole(6, 9),
    notes: dice.chance(0.2) ? NOTES[dice.whole(0, NOTES.length - 1)]! : '',
    soreness: [...worked].map((muscle) => ({ id: dice.newId(), muscle, level: dice.whole(1, 3) })),
    snapshot,
    updatedAt: endedAt,
    deletedAt: null,
  };
  return { session, sets };
}
