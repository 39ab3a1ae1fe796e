import type { Day } from '../calendar';
import { dateOfSlot, type Program, type ProgramDay } from '../program';
import type { Routine } from '../routine';
import { copyRoutineTo } from './copies';
import type { Ledger } from './ledger';
import { leaveNotices } from './notices';

export type Assignment = { assignmentId: string; athleteId: string; startDate: Day };
export type TrainingDay = ProgramDay & { routine: Routine };

/** A program's days with their routines, leaving out any whose routine was deleted. */
export function trainingDaysOf(ledger: Ledger, program: Program): TrainingDay[] {
  return program.days.flatMap((day) => {
    const routine = ledger.find('routines', day.routineId)?.row;
    return routine?.deletedAt === null ? [{ ...day, routine }] : [];
  });
}

/** Puts copies of a program's routines on an athlete's calendar, and counts the workouts. */
export function assignProgram(
  ledger: Ledger,
  program: Program,
  { assignmentId, athleteId, startDate }: Assignment,
): number {
  const days = trainingDaysOf(ledger, program);
  const origin = { assignedBy: program.coachId, assignmentId };
  const copyIds = new Map<string, string>();

  function copyOf(routine: Routine): string {
    const id = ledger.newId();
    const source = { sourceId: routine.id, programName: program.name };
    copyRoutineTo(ledger, routine, { id, ownerId: athleteId, ...origin, ...source });
    copyIds.set(routine.id, id);
    return id;
  }

  for (const { routine, week, dayIndex } of days) {
    ledger.putAsServer(athleteId, 'scheduledWorkouts', {
      ...origin,
      id: ledger.newId(),
      athleteId,
      routineId: copyIds.get(routine.id) ?? copyOf(routine),
      date: dateOfSlot(startDate, { week, dayIndex }),
      status: 'planned',
      week,
      dayIndex,
      updatedAt: ledger.now,
      deletedAt: null,
    });
  }

  const news = { athleteId, kind: 'assigned', subject: program.name } as const;
  const dated = days.map((day) => ({ ...news, date: dateOfSlot(startDate, day) }));
  leaveNotices(ledger, program.coachId, dated);
  return days.length;
}
