import type { Day } from '../calendar';
import { dateOfSlot, type Program, type Slot } from '../program';
import type { Routine } from '../routine';
import { copyRoutineTo } from './copies';
import type { Ledger } from './ledger';
import { leaveNotices } from './notices';

type Assignment = { assignmentId: string; athleteId: string; startDate: Day };
type TrainingDay = Slot & { routine: Routine };
/** A program with the routine of each of its days. */
export type TrainingPlan = Omit<Program, 'days'> & { days: TrainingDay[] };

/** Leaves out any day whose routine was deleted. */
export function trainingDaysOf(program: Program, routines: readonly Routine[]): TrainingDay[] {
  return program.days.flatMap(({ week, dayIndex, routineId }) => {
    const routine = routines.find(({ id }) => id === routineId);
    return routine?.deletedAt === null ? [{ week, dayIndex, routine }] : [];
  });
}

/** Gives an athlete copies of a program's routines, and puts them on their calendar. */
export function assignProgram(
  ledger: Ledger,
  { coachId, name, days }: TrainingPlan,
  { assignmentId, athleteId, startDate }: Assignment,
): void {
  const assignedBy = athleteId === coachId ? null : coachId;
  const origin = { assignedBy, assignmentId };
  const copyIds = new Map<string, string>();

  function copyOf(routine: Routine): string {
    const id = ledger.newId();
    const source = { sourceId: routine.id, programName: name };
    copyRoutineTo(ledger, routine, { id, ownerId: athleteId, ...origin, ...source });
    copyIds.set(routine.id, id);
    return id;
  }

  for (const { routine, ...slot } of days) {
    ledger.putAsServer(athleteId, 'scheduledWorkouts', {
      ...origin,
      ...slot,
      id: ledger.newId(),
      athleteId,
      routineId: copyIds.get(routine.id) ?? copyOf(routine),
      date: dateOfSlot(startDate, slot),
      status: 'planned',
      updatedAt: ledger.now,
      deletedAt: null,
    });
  }

  const news = { athleteId, kind: 'assigned', subject: name } as const;
  const dated = days.map((day) => ({ ...news, date: dateOfSlot(startDate, day) }));
  if (assignedBy) leaveNotices(ledger, assignedBy, dated);
}
