import { randomUUID } from 'node:crypto';

import { TEMPLATES } from '@rackside/domain/library';
import type { PayloadInput, PushItem, TableName, WritableTable } from '@rackside/domain/sync';

type Fields<T extends WritableTable> = Partial<PayloadInput<T>>;
type Identified = { id: string };

export const TEMPLATE_ID = TEMPLATES.find(({ equipment }) => equipment === 'barbell')!.id;

let lastStampMs = 0;

/** Now, and later than every stamp before it. */
export function stamp(): string {
  lastStampMs = Math.max(Date.now(), lastStampMs + 1);
  return new Date(lastStampMs).toISOString();
}

export function minutesFromNow(minutes: number): string {
  return new Date(Date.now() + minutes * 60_000).toISOString();
}

export function upsert(table: TableName, payload: unknown): PushItem {
  return { id: randomUUID(), table, op: 'upsert', payload };
}

/** An upsert of a later version of the row. */
export function edit(table: TableName, row: Identified, change: object = {}): PushItem {
  return upsert(table, { ...row, updatedAt: stamp(), ...change });
}

export function remove(table: TableName, { id }: Identified, updatedAt = stamp()): PushItem {
  return { id: randomUUID(), table, op: 'delete', payload: { id, updatedAt } };
}

// Each builder gives the fewest fields that the API's contract promises to accept.

const fresh = (): { id: string; updatedAt: string } => ({ id: randomUUID(), updatedAt: stamp() });

export function anExercise(
  owner: Identified,
  fields?: Fields<'exercises'>,
): PayloadInput<'exercises'> {
  return {
    ...fresh(),
    ownerId: owner.id,
    name: 'Spoto Press',
    primaryMuscle: 'chest',
    secondaryMuscles: ['triceps'],
    equipment: 'barbell',
    instructions: 'Pause above the chest.',
    mediaUrls: [],
    ...fields,
  };
}

type Item = PayloadInput<'routines'>['items'][number];

export function anItem(fields?: Partial<Item>): Item {
  const dose = { sets: 3, reps: 5, load: 100, restSec: 90 };
  return { id: randomUUID(), exerciseId: TEMPLATE_ID, order: 0, ...dose, notes: '', ...fields };
}

export function aRoutine(owner: Identified, fields?: Fields<'routines'>): PayloadInput<'routines'> {
  const items = [anItem()];
  return { ...fresh(), ownerId: owner.id, programId: null, name: 'Lower A', items, ...fields };
}

export function aDay(routine: Identified, week: number, dayIndex: number) {
  return { id: randomUUID(), week, dayIndex, routineId: routine.id };
}

export function aProgram(coach: Identified, fields?: Fields<'programs'>): PayloadInput<'programs'> {
  return { ...fresh(), coachId: coach.id, name: 'Base Block', weeks: 2, days: [], ...fields };
}

export function aWorkout(
  routine: Identified & { ownerId: string },
  fields?: Fields<'scheduledWorkouts'>,
): PayloadInput<'scheduledWorkouts'> {
  return {
    ...fresh(),
    athleteId: routine.ownerId,
    routineId: routine.id,
    date: '2027-03-08',
    status: 'planned',
    assignedBy: null,
    ...fields,
  };
}

export function aSession(
  athlete: Identified,
  fields?: Fields<'sessions'>,
): PayloadInput<'sessions'> {
  const date = fields?.date ?? '2026-03-09';
  return {
    ...fresh(),
    athleteId: athlete.id,
    scheduledId: null,
    routineId: null,
    date,
    startedAt: `${date}T09:00:00.000Z`,
    endedAt: `${date}T10:00:00.000Z`,
    recovery: null,
    notes: '',
    soreness: [],
    ...fields,
  };
}

export function aSet(session: Identified, fields?: Fields<'setLogs'>): PayloadInput<'setLogs'> {
  const lift = { exerciseId: TEMPLATE_ID, setNo: 1, reps: 5, load: 100, rpe: 8 };
  const loggedAt = new Date().toISOString();
  return { id: randomUUID(), sessionId: session.id, ...lift, loggedAt, ...fields };
}

export function aWeighIn(
  athlete: Identified,
  fields?: Fields<'bodyWeights'>,
): PayloadInput<'bodyWeights'> {
  return { ...fresh(), athleteId: athlete.id, date: '2026-06-12', weightKg: 80, ...fields };
}

export function aMax(
  athlete: Identified,
  fields?: Fields<'trainingMaxes'>,
): PayloadInput<'trainingMaxes'> {
  return { ...fresh(), athleteId: athlete.id, exerciseId: TEMPLATE_ID, loadKg: 140, ...fields };
}

type OwnedSession = Identified & { athleteId: string };

export function aReview(session: OwnedSession, coach: Identified): PayloadInput<'reviews'> {
  return { ...fresh(), athleteId: session.athleteId, coachId: coach.id, sessionId: session.id };
}

export function aComment(
  session: OwnedSession,
  coach: Identified,
  fields?: Fields<'comments'>,
): PayloadInput<'comments'> {
  const message = { authorId: coach.id, body: 'Good depth.', createdAt: stamp() };
  return { ...aReview(session, coach), ...message, ...fields };
}
