import { groupBy } from '../analytics';
import type { Day } from '../calendar';
import type { NoticeKind } from '../coaching';
import { templateById } from '../library';
import type { ScheduledWorkout } from '../schedule';
import type { Ledger, StoredRow } from './ledger';
import type { Rows, TableName } from './tables';

type Headline = { kind: NoticeKind; subject: string; date?: Day; sessionId?: string };
/** One change that a coach made, as its athlete is told of it. */
export type News = Headline & { athleteId: string };

function workoutChange(after: ScheduledWorkout, before?: ScheduledWorkout): NoticeKind | null {
  const wasOnCalendar = before?.deletedAt === null;
  if (after.deletedAt !== null) return wasOnCalendar ? 'removed' : null;
  if (!wasOnCalendar) return 'added';
  return before.date === after.date ? 'edited' : 'moved';
}

type Reporter<Row> = (ledger: Ledger, after: Row, before?: Row) => Headline | null;

const REPORTERS: { [T in TableName]?: Reporter<Rows[T]> } = {
  // A routine that comes or goes is reported by its workouts.
  routines: (_ledger, after, before) =>
    before && after.deletedAt === null ? { kind: 'edited', subject: after.name } : null,
  scheduledWorkouts(ledger, after, before) {
    const kind = workoutChange(after, before);
    const subject = ledger.find('routines', after.routineId)?.row.name ?? '';
    return kind && { kind, subject, date: after.date };
  },
  trainingMaxes(ledger, { exerciseId }) {
    const exercise = templateById(exerciseId) ?? ledger.find('exercises', exerciseId)?.row;
    return { kind: 'training_max', subject: exercise?.name ?? '' };
  },
  comments(ledger, { sessionId, deletedAt }, before) {
    const session = ledger.find('sessions', sessionId)?.row;
    if (!session || before || deletedAt !== null) return null;
    return { kind: 'commented', subject: session.name, date: session.date, sessionId };
  },
};

/** What an athlete should hear about a row of theirs that a coach changed. */
export function newsOf<T extends TableName>(
  ledger: Ledger,
  { table, ownerId, row }: StoredRow<T>,
): News[] {
  const headline = REPORTERS[table]?.(ledger, row, ledger.asLoaded(table, row.id));
  return headline ? [{ ...headline, athleteId: ownerId }] : [];
}

/** Leaves one notice for each athlete and kind of change, named after the earliest of them. */
export function leaveNotices(ledger: Ledger, coachId: string, news: readonly News[]): void {
  const alike = groupBy(news, (each) => `${each.athleteId}/${each.kind}/${each.sessionId}`);
  for (const changes of alike.values()) {
    const first = changes.reduce((a, b) => ((b.date ?? '') < (a.date ?? '') ? b : a));
    ledger.putAsServer(first.athleteId, 'notices', {
      date: null,
      sessionId: null,
      ...first,
      id: ledger.newId(),
      coachId,
      count: changes.length,
      updatedAt: ledger.now,
      deletedAt: null,
    });
  }
}
