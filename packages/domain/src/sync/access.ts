import type { Role } from '../account';
import type { StoredRow } from './ledger';
import type { Rows, TableName } from './tables';

/** A signed-in user, with the other ends of their active links. */
export type Actor = {
  id: string;
  role: Role;
  clientIds: readonly string[];
  coachIds: readonly string[];
};

/** The one decision on whether a user may reach an athlete's data at all. */
export function mayAccess(actor: Actor, athleteId: string): boolean {
  return athleteId === actor.id || actor.clientIds.includes(athleteId);
}

type CoachView<Row> = (row: Row, coachId: string) => Row | null;

const ifTheirs = <Row extends { coachId: string }>(row: Row, coachId: string): Row | null =>
  row.coachId === coachId ? row : null;

/** A coach sees the other tables of a client whole. */
const COACH_VIEWS: { [T in TableName]?: CoachView<Rows[T]> } = {
  users: (user) => ({ ...user, email: null, shareId: null, welcomeProgramId: null }),
  coachLinks: ifTheirs,
  programs: () => null,
  routines: (routine) => (routine.programId === null ? routine : null),
  comments: ifTheirs,
  reviews: ifTheirs,
  notices: () => null,
};

/** A row as its owner, or a coach who `mayAccess` the owner, sees it. `null` when it is hidden. */
export function viewOf<T extends TableName>(
  viewerId: string,
  { table, ownerId, row }: StoredRow<T>,
): Rows[T] | null {
  const view = COACH_VIEWS[table];
  return viewerId === ownerId || !view ? row : view(row, viewerId);
}

/** Gives the row to store, with the fields that a push cannot set put right, or `null` to forbid. */
type WriteRule<Row> = (sent: Row, stored: Row | undefined, actor: Actor) => Row | null;

const ownOnly = <Row extends { athleteId: string }>(
  sent: Row,
  _stored: Row | undefined,
  actor: Actor,
): Row | null => (sent.athleteId === actor.id ? sent : null);

const asCoachOf = (ownerId: string, actor: Actor): string | null =>
  ownerId === actor.id ? null : actor.id;

const WRITE_RULES: { [T in TableName]: WriteRule<Rows[T]> } = {
  users: (sent, stored, actor) => (stored?.id === actor.id ? sent : null),
  coachLinks: () => null,
  exercises: (sent, stored, actor) =>
    sent.ownerId === actor.id ? { ...sent, sourceId: stored?.sourceId ?? null } : null,
  programs: (sent, _stored, actor) =>
    sent.coachId === actor.id && actor.role === 'coach' ? sent : null,
  routines(sent, stored, actor) {
    const coachId = asCoachOf(sent.ownerId, actor);
    if (!stored) return { ...sent, assignedBy: coachId, sourceId: null, tailored: false };
    if (coachId && coachId !== stored.assignedBy) return null;
    const { assignedBy, assignmentId, programName, sourceId } = stored;
    return {
      ...sent,
      assignedBy,
      assignmentId,
      programName,
      sourceId,
      tailored: sourceId !== null,
    };
  },
  scheduledWorkouts(sent, stored, actor) {
    if (!stored) return { ...sent, assignedBy: asCoachOf(sent.athleteId, actor) };
    const { assignedBy, assignmentId, week, dayIndex } = stored;
    return { ...sent, assignedBy, assignmentId, week, dayIndex };
  },
  sessions: ownOnly,
  // A set names no owner. It is taken to be its sender's, so its session has to be theirs too.
  setLogs: (sent) => sent,
  bodyWeights: ownOnly,
  trainingMaxes: (sent) => sent,
  comments(sent, stored, actor) {
    const { body, read, updatedAt, deletedAt } = sent;
    if (!stored) {
      const isLinked =
        sent.athleteId === actor.id
          ? actor.coachIds.includes(sent.coachId)
          : sent.coachId === actor.id;
      return isLinked && sent.authorId === actor.id ? { ...sent, read: false } : null;
    }
    if (stored.authorId === actor.id) return { ...stored, body, updatedAt, deletedAt };
    return deletedAt === null ? { ...stored, read, updatedAt } : null;
  },
  reviews: (sent, _stored, actor) =>
    sent.coachId === asCoachOf(sent.athleteId, actor) ? sent : null,
  notices: ownOnly,
};

/** What is stored when a user who `mayAccess` a row's owner sends it. `null` when forbidden. */
export function admitRow<T extends TableName>(
  actor: Actor,
  table: T,
  sent: Rows[T],
  stored: Rows[T] | undefined,
): Rows[T] | null {
  return WRITE_RULES[table](sent, stored, actor);
}
