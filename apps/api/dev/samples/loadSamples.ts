import { randomUUID } from 'node:crypto';

import { localDay } from '@rackside/domain/calendar';
import { copyProgram } from '@rackside/domain/program';

import { anExercise, edit, senderFor, signUp, upsert, type TestUser } from '../../test/support';
import { CLIENTS, COACH, COACHED_ATHLETE, LONE_ATHLETE, type SampleLogin } from './cast';
import { coachClient } from './coached';
import { generateHistory } from './history';
import { STRENGTH_BLOCK } from './programs';

type SampleGym = {
  coach: TestUser;
  /** The first has a workout planned for today, and the next three need the coach's attention. */
  clients: TestUser[];
  loneAthlete: TestUser;
};

const HALF_A_YEAR_OF_SETS = 1300;

/** Resolves with the id of the coach's program. */
async function equipCoach(coach: TestUser): Promise<string> {
  const { workouts, ...program } = copyProgram(STRENGTH_BLOCK, coach.id, randomUUID);
  const days = workouts.map(({ routine, ...day }) => ({ ...day, routineId: routine.id }));
  const pauseSquat = anExercise(coach, {
    name: 'Pause squat',
    primaryMuscle: 'quads',
    secondaryMuscles: ['glutes', 'adductors'],
    instructions: 'Squat to full depth.\nHold still for two seconds.\nDrive up without a bounce.',
    figure: 'back-squat',
  });
  await coach.save([
    upsert('exercises', pauseSquat),
    edit('programs', program, { days }),
    ...workouts.map(({ routine }) => edit('routines', routine)),
  ]);
  return program.id;
}

/** A fresh copy of the sample people. `accountOf` decides which of their details they sign up with. */
export async function createSampleGym(
  serverUrl: string,
  accountOf = ({ displayName, role }: SampleLogin): Partial<SampleLogin> => ({ displayName, role }),
): Promise<SampleGym> {
  const now = new Date();
  const coach = await signUp(serverUrl, accountOf(COACH));
  const programId = await equipCoach(coach);

  const clients: TestUser[] = [];
  for (const client of CLIENTS) {
    const athlete = await signUp(serverUrl, accountOf(client.login));
    await coachClient({ coach, athlete }, client, { programId, now });
    clients.push(athlete);
  }

  const loneAthlete = await signUp(serverUrl, accountOf(LONE_ATHLETE));
  await loneAthlete.save(
    generateHistory({ athleteId: loneAthlete.id, sets: HALF_A_YEAR_OF_SETS, today: localDay(now) }),
  );
  return { coach, clients, loneAthlete };
}

async function anyExists(serverUrl: string, logins: SampleLogin[]): Promise<boolean> {
  for (const login of logins) {
    if ((await senderFor(serverUrl)('POST', '/auth/signin', login)).status === 200) return true;
  }
  return false;
}

/** Creates the sample accounts unless they are there, and resolves with the logins worth trying. */
export async function loadSamples(serverUrl: string): Promise<SampleLogin[]> {
  const everyone = [COACH, ...CLIENTS.map(({ login }) => login), LONE_ATHLETE];
  if (!(await anyExists(serverUrl, everyone))) await createSampleGym(serverUrl, (login) => login);
  return [COACH, COACHED_ATHLETE, LONE_ATHLETE];
}
