import { randomUUID } from 'node:crypto';

import { imagePath } from '@rackside/domain/exercise';
import type { Rows, TableName } from '@rackside/domain/sync';
import sharp from 'sharp';

import { findStoredWhere } from '../../src/modules/sync/rows.repository';
import { SYNCED_TABLES, TABLE_NAMES } from '../../src/modules/sync/syncedTables';
import {
  aComment,
  aDay,
  addUser,
  aMax,
  anAssignment,
  anExercise,
  aProgram,
  aReview,
  aRoutine,
  aSession,
  aSet,
  assign,
  aWeighIn,
  aWorkout,
  link,
  upsert,
  writeProgram,
  type TestServer,
  type TestUser,
} from '../support';

/** In every text that the owner wrote, so that a leak of any of it shows. */
const SECRET = 'classified';

/** `coach` and `secondCoach` are both linked to the owner, and only `coach` has written to them. */
export const PEOPLE = [
  'owner',
  'coach',
  'secondCoach',
  'formerCoach',
  'otherCoach',
  'otherAthlete',
] as const;
export type Person = (typeof PEOPLE)[number];

export type World = {
  people: Record<Person, TestUser>;
  /** One of the owner's rows from each table. */
  rows: { [T in TableName]: Rows[T] };
  assignedRoutine: Rows['routines'];
  formerCoachsRoutine: Rows['routines'];
  /** Inside the owner's own program, since the owner coaches too. */
  programRoutine: { id: string };
  image: string;
  imageFile: string;
};

export async function aPicture(background: string): Promise<Blob> {
  const picture = sharp({ create: { width: 8, height: 8, channels: 3, background } });
  return new Blob([await picture.png().toBuffer()], { type: 'image/png' });
}

export async function createWorld(server: TestServer): Promise<World> {
  const people = {} as World['people'];
  for (const person of PEOPLE) {
    const role = person === 'otherAthlete' ? 'athlete' : 'coach';
    people[person] = await addUser(server, role, person === 'owner' ? 'Olive Owner' : person);
  }
  const { owner, coach, secondCoach, formerCoach } = people;

  const image = imagePath(randomUUID());
  const routine = aRoutine(owner, { name: SECRET });
  const programRoutine = aRoutine(owner, { name: SECRET, programId: randomUUID() });
  const days = [aDay(programRoutine, 1, 0)];
  const session = aSession(owner, { notes: SECRET });
  const imageFile = await owner.call('PUT', image, await aPicture('teal'));
  await owner.save([
    upsert('exercises', anExercise(owner, { name: SECRET, mediaUrls: [image] })),
    upsert('programs', aProgram(owner, { id: programRoutine.programId!, name: SECRET, days })),
    upsert('routines', routine),
    upsert('routines', programRoutine),
    upsert('scheduledWorkouts', aWorkout(routine)),
    upsert('sessions', session),
    upsert('setLogs', aSet(session)),
    upsert('bodyWeights', aWeighIn(owner)),
    upsert('trainingMaxes', aMax(owner)),
  ]);
  const ownWork = await owner.pull();

  await link(owner, coach);
  await assign(coach, (await writeProgram(coach)).program, anAssignment([owner]));
  await owner.save([
    upsert('comments', aComment(session, coach, { authorId: owner.id, body: SECRET })),
  ]);
  await coach.save([upsert('reviews', aReview(session, coach))]);
  const coached = await owner.pull({ since: ownWork.cursor });

  await link(owner, secondCoach);
  const endedLinkId = await link(owner, formerCoach);
  await assign(formerCoach, (await writeProgram(formerCoach)).program, anAssignment([owner]));
  await owner.call('DELETE', `/links/${endedLinkId}`);

  const rows = TABLE_NAMES.map((table) => [table, ownWork[table][0] ?? coached[table][0]]);
  return {
    people,
    rows: Object.fromEntries(rows),
    assignedRoutine: coached.routines[0]!,
    formerCoachsRoutine: (await owner.pull({ since: coached.cursor })).routines[0]!,
    programRoutine,
    image,
    imageFile,
  };
}

/** Everything of a user's, straight from the database. */
export async function storedRowsOf({ database }: TestServer, user: TestUser) {
  const tables = TABLE_NAMES.map((table) =>
    findStoredWhere(database, table, `${SYNCED_TABLES[table].owner} = $1 order by id`, [user.id]),
  );
  return (await Promise.all(tables)).flat();
}

/** Matches any of the owner's text, their address, or the id of a row of their training. */
export function tracesOfOwner({ people, rows }: World): RegExp {
  const training = TABLE_NAMES.filter((table) => table !== 'users' && table !== 'coachLinks');
  const ids = training.map((table) => rows[table].id);
  return new RegExp([SECRET, people.owner.email, people.owner.user.shareId, ...ids].join('|'));
}
