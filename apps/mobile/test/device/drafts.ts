import { randomUUID } from 'node:crypto';

import { templateBySlug } from '@rackside/domain/library';
import type { WritableTable } from '@rackside/domain/sync';

import type { Draft } from '@/data/repositories/changes';

type Identified = { id: string };
type Fields<T extends WritableTable> = Partial<Draft<T>>;

export const SQUAT = templateBySlug('back-squat').id;
export const BENCH = templateBySlug('bench-press').id;

export function routineDraft(owner: Identified, fields?: Fields<'routines'>): Draft<'routines'> {
  const item = { id: randomUUID(), exerciseId: SQUAT, order: 0, sets: 3, reps: 5, restSec: 90 };
  return { id: randomUUID(), ownerId: owner.id, name: 'Lower A', items: [item], ...fields };
}

export function workoutDraft(
  { id: routineId, ownerId: athleteId }: Draft<'routines'>,
  fields?: Fields<'scheduledWorkouts'>,
): Draft<'scheduledWorkouts'> {
  return {
    id: randomUUID(),
    athleteId,
    routineId,
    date: '2027-03-08',
    status: 'planned',
    ...fields,
  };
}

export function sessionDraft(athlete: Identified, fields?: Fields<'sessions'>): Draft<'sessions'> {
  const date = fields?.date ?? '2027-03-08';
  const times = { startedAt: `${date}T09:00:00.000Z`, endedAt: `${date}T10:00:00.000Z` };
  return { id: randomUUID(), athleteId: athlete.id, date, ...times, ...fields };
}

export function setDraft(session: Draft<'sessions'>, fields?: Fields<'setLogs'>): Draft<'setLogs'> {
  const lift = { exerciseId: SQUAT, setNo: 1, reps: 5, load: 100 };
  return {
    id: randomUUID(),
    sessionId: session.id,
    loggedAt: session.startedAt,
    ...lift,
    ...fields,
  };
}

export function weighInDraft(
  athlete: Identified,
  date: string,
  weightKg: number,
): Draft<'bodyWeights'> {
  return { id: randomUUID(), athleteId: athlete.id, date, weightKg };
}
