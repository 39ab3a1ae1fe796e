import { amendSet, type SetLog } from '@rackside/domain/session';
import type { Rows } from '@rackside/domain/sync';

import type { Change } from '@/data/repositories/changes';
import { ALL_TIME, findRow, rowsBetween } from '@/data/repositories/rows';
import { sessionLogsById } from '@/data/repositories/sessions';

import {
  BENCH,
  routineDraft,
  sessionDraft,
  setDraft,
  SQUAT,
  workoutDraft,
} from '../../apps/mobile/test';
import type { Actor, World } from './world';

/** Few, so that edits collide, and on both sides of a month's and a year's end. */
const DAYS = ['2026-12-31', '2027-01-01', '2027-02-28', '2027-03-01'] as const;

const SHARED_EDITS = {
  plan: 2,
  moveWorkout: 2,
  removeWorkout: 1,
  renameRoutine: 1,
  setMax: 1,
  comment: 1,
  tally: 2,
};
const ATHLETE_EDITS = {
  ...SHARED_EDITS,
  logSet: 14,
  correctSet: 3,
  startSession: 2,
  finishSession: 2,
  moveSession: 1,
  removeSession: 1,
  weighIn: 2,
  changeWeighIn: 1,
};
type EditName = keyof typeof ATHLETE_EDITS;

/** What a user might do next, given what their device shows. An edit of nothing gives no changes. */
function editsFor(world: World, { user, phone, tallyId }: Actor) {
  const { dice, clock, athlete, coach } = world.setting;
  const athleteId = athlete.id;
  const now = new Date(clock.now() + phone.skewMs).toISOString();
  const [date, exerciseId, load] = [
    dice.pick(DAYS),
    dice.pick([SQUAT, BENCH]),
    40 + dice.below(400) / 4,
  ];

  function newIdIn(table: keyof World['ids']): string {
    world.ids[table].push(dice.id());
    return world.ids[table].at(-1)!;
  }

  async function any<T extends keyof World['ids']>(table: T): Promise<Rows[T] | undefined> {
    const rows = await phone.read((reader) =>
      Promise.all(world.ids[table].map((id) => findRow(reader, { table, athleteId }, id))),
    );
    return dice.pick(rows.flatMap((row) => (row && !row.deletedAt ? [row] : [])));
  }

  const edits: Record<EditName, () => Promise<Change[] | undefined>> = {
    async plan() {
      const routine = routineDraft(athlete, { id: newIdIn('routines') });
      const workout = workoutDraft(routine, { id: newIdIn('scheduledWorkouts'), date });
      return [
        { table: 'routines', save: routine },
        { table: 'scheduledWorkouts', save: workout },
      ];
    },
    async moveWorkout() {
      const workout = await any('scheduledWorkouts');
      return workout && [{ table: 'scheduledWorkouts', update: workout, with: { date } }];
    },
    async removeWorkout() {
      const workout = await any('scheduledWorkouts');
      return workout && [{ table: 'scheduledWorkouts', remove: workout }];
    },
    async renameRoutine() {
      const routine = await any('routines');
      return routine && [{ table: 'routines', update: routine, with: { name: `Day ${load}` } }];
    },
    setMax: async () => [
      { table: 'trainingMaxes', save: { id: dice.id(), athleteId, exerciseId, loadKg: load } },
    ],
    async comment() {
      const session = await any('sessions');
      const people = { athleteId, coachId: coach.id, authorId: user.id };
      const comment = { id: dice.id(), ...people, body: 'Good depth', createdAt: now };
      return session && [{ table: 'comments', save: { ...comment, sessionId: session.id } }];
    },
    async tally() {
      const routine = await phone.read((reader) =>
        findRow(reader, { table: 'routines', athleteId: user.id }, tallyId),
      );
      if (!routine && world.tallies.has(tallyId)) return undefined;
      const name = String((world.tallies.get(tallyId) ?? 0) + 1);
      return [{ table: 'routines', save: routineDraft(user, { id: tallyId, name }) }];
    },
    async startSession() {
      const workout = await any('scheduledWorkouts');
      const origin = { scheduledId: workout?.id, routineId: workout?.routineId };
      const fields = { id: newIdIn('sessions'), ...origin, date, startedAt: now, endedAt: null };
      return [{ table: 'sessions', save: sessionDraft(athlete, fields) }];
    },
    async logSet() {
      const session = await any('sessions');
      if (!session) return edits.startSession();
      const set = setDraft(session, { id: dice.id(), exerciseId, load, loggedAt: now });
      return [{ table: 'setLogs', save: set }];
    },
    async correctSet() {
      const logs = await phone.read((reader) =>
        sessionLogsById(reader, athleteId, world.ids.sessions),
      );
      const set = dice.pick(logs.flatMap(({ sets }) => sets));
      const change = dice.pick([{ load }, { voided: true }]);
      return (
        set && [{ table: 'setLogs', save: amendSet(set, change, { id: dice.id(), loggedAt: now }) }]
      );
    },
    async finishSession() {
      const session = await any('sessions');
      return session && [{ table: 'sessions', update: session, with: { endedAt: now } }];
    },
    async moveSession() {
      const session = await any('sessions');
      return session && [{ table: 'sessions', update: session, with: { date } }];
    },
    async removeSession() {
      const session = await any('sessions');
      return session && [{ table: 'sessions', remove: session }];
    },
    weighIn: async () => [
      { table: 'bodyWeights', save: { id: dice.id(), athleteId, date, weightKg: load } },
    ],
    async changeWeighIn() {
      const table = 'bodyWeights';
      const row = dice.pick(
        await phone.read((reader) => rowsBetween(reader, { table, athleteId }, ALL_TIME)),
      );
      return (
        row && [
          dice.pick<Change>([
            { table, remove: row },
            { table, update: row, with: { date } },
          ]),
        ]
      );
    },
  };
  return edits;
}

async function commit(world: World, { phone, tallyId }: Actor, changes: Change[]): Promise<void> {
  for (const [index, row] of (await phone.repositories.commit(changes)).entries()) {
    const { table } = changes[index]!;
    if (table === 'setLogs') world.saved.sets.push(row as SetLog);
    if (row.id === tallyId) world.tallies.set(tallyId, Number((row as Rows['routines']).name));
    if (table in world.ids && phone.id === world.setting.athlete.id) world.saved.rowIds.add(row.id);
  }
}

/** Starts an edit, which may fail or die with the app. Only one that resolves counts as saved. */
export function startEdit(world: World, actor: Actor): string {
  const { dice, coach } = world.setting;
  const name = actor.user === coach ? dice.weighted(SHARED_EDITS) : dice.weighted(ATHLETE_EDITS);
  const edit = editsFor(world, actor)[name];
  edit()
    .then((changes) => changes && commit(world, actor, changes))
    .catch((error: Error) => {
      const isExpected = actor.phone.disk.isFull && actor.phone.failures.includes(error);
      if (!isExpected) world.violations.push(`${name} failed: ${error.stack}`);
    });
  return name;
}
