import { addDays, localDay, type Day } from '@rackside/domain/calendar';
import { setsOf, type Routine } from '@rackside/domain/routine';
import type { SessionLog } from '@rackside/domain/session';

import {
  aComment,
  aMax,
  aReview,
  edit,
  link,
  remove,
  upsert,
  type TestUser,
} from '../../test/support';
import type { SampleClient, Trouble } from './cast';
import { ownTraining, sessionItems, weighIn } from './history';
import { createLifter, templateOf, trainingMax } from './lifter';
import { train } from './session';

const SETS_BEFORE_THE_BLOCK = 400;
const SESSION_HOURS = 2;

const TROUBLES: Record<Trouble, (oldestFirst: SessionLog[]) => SessionLog[]> = {
  missedWorkouts: (logs) => logs.slice(0, -3),
  lowRecovery: (logs) => [
    ...logs.slice(0, -2),
    ...logs.slice(-2).map(({ session, sets }) => ({
      session: { ...session, recovery: 3, notes: 'Barely slept. Everything felt heavy.' },
      sets,
    })),
  ],
};

function percentageLifts(routines: Routine[]): string[] {
  const items = routines
    .flatMap((routine) => routine.items)
    .filter((item) => setsOf(item).some(({ percentOfMax }) => percentOfMax));
  return [...new Set(items.map(({ exerciseId }) => exerciseId))];
}

function lastDayTrained({ hour }: SampleClient, now: Date): Day {
  const hasTrainedToday = hour < 12 && hour + SESSION_HOURS <= now.getHours();
  return addDays(localDay(now), hasTrainedToday ? 0 : -1);
}

type Pair = { coach: TestUser; athlete: TestUser };

/** The coach has reviewed all but the latest session, which the two may have talked about. */
async function giveFeedback({ coach, athlete }: Pair, logs: SessionLog[], messages: string[]) {
  const sessions = logs.map(({ session }) => session);
  const latest = sessions.pop()!;
  await coach.save(sessions.map((session) => upsert('reviews', aReview(session, coach))));

  for (const [turn, body] of messages.entries()) {
    const author = turn % 2 === 0 ? athlete : coach;
    const createdAt = new Date(Date.parse(latest.updatedAt) + (turn + 1) * 600_000).toISOString();
    const comment = aComment(latest, coach, { authorId: author.id, body, createdAt });
    await author.save([upsert('comments', comment)]);
  }
}

/** Lives a client's story through the API: training alone, linking, then the block so far. */
export async function coachClient(
  { coach, athlete }: Pair,
  client: SampleClient,
  { programId, now }: { programId: string; now: Date },
): Promise<void> {
  const today = localDay(now);
  const startDate = addDays(today, -client.daysIn);
  const lifter = createLifter(athlete.id, {
    ...client.build,
    seed: client.login.displayName,
    today,
  });
  await athlete.save([
    edit('users', athlete.user, { units: lifter.units }),
    ...ownTraining(lifter, { sets: SETS_BEFORE_THE_BLOCK, until: startDate, plannedDays: 0 }),
  ]);

  await link(athlete, coach);
  const assignment = { assignmentId: lifter.dice.newId(), athleteIds: [athlete.id], startDate };
  await coach.call('POST', `/programs/${programId}/assign`, assignment);
  const { routines, scheduledWorkouts } = await athlete.pull();
  await coach.save(
    percentageLifts(routines).map((exerciseId) => {
      const loadKg = trainingMax(lifter, templateOf(exerciseId), startDate);
      return upsert('trainingMaxes', aMax(athlete, { exerciseId, loadKg }));
    }),
  );

  const asPlanned = scheduledWorkouts
    .filter(({ date }) => date >= startDate && date <= lastDayTrained(client, now))
    .sort((a, b) => a.date.localeCompare(b.date))
    .map(({ id: scheduledId, date, routineId }) => {
      const routine = routines.find(({ id }) => id === routineId)!;
      return train(lifter, { scheduledId, date, routine, hour: client.hour, maxesFrom: startDate });
    });
  const logs = client.trouble ? TROUBLES[client.trouble](asPlanned) : asPlanned;
  const { notices: oldNews } = await athlete.pull();
  await athlete.save([
    ...logs.flatMap((log) => [weighIn(lifter, log.session.date), ...sessionItems(log)]),
    ...oldNews.map((notice) => remove('notices', notice)),
  ]);

  await giveFeedback({ coach, athlete }, logs, client.conversation ?? []);
}
