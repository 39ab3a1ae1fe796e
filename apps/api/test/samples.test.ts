import { randomUUID } from 'node:crypto';

import { localDay } from '@rackside/domain/calendar';
import { templateBySlug } from '@rackside/domain/library';
import type { ClientSummary } from '@rackside/domain/review';
import type { SetLog } from '@rackside/domain/session';
import type { PushItem } from '@rackside/domain/sync';

import { generateHistory, loadSamples, type SampleLogin } from '../dev/samples';
import { connectAs, senderFor, startServer, type TestServer, type TestUser } from './support';

const setsIn = (items: PushItem[]): SetLog[] =>
  items.filter(({ table }) => table === 'setLogs').map(({ payload }) => payload as SetLog);

describe('generateHistory', () => {
  const options = { athleteId: randomUUID(), sets: 1000, seed: 7, today: '2027-03-08' };

  it.each([0, 1, 400])('logs exactly %i sets', (sets) => {
    expect(setsIn(generateHistory({ ...options, sets }))).toHaveLength(sets);
  });

  it('repeats itself for one seed only', () => {
    expect(generateHistory(options)).toEqual(generateHistory(options));
    expect(generateHistory(options)).not.toEqual(generateHistory({ ...options, seed: 8 }));
  });

  it('gives two athletes with one seed no id in common', () => {
    const items = [options, { ...options, athleteId: randomUUID() }].flatMap(generateHistory);
    expect(new Set(items.map(({ id }) => id)).size).toBe(items.length);
  });

  it('gets stronger', () => {
    const squats = setsIn(generateHistory(options)).filter(
      ({ exerciseId, kind }) =>
        exerciseId === templateBySlug('back-squat').id && kind === 'working',
    );
    expect(squats.at(-1)!.load).toBeGreaterThan(squats[0]!.load * 1.1);
  });
});

describe('loadSamples', () => {
  let server: TestServer;
  let logins: SampleLogin[];
  beforeAll(async () => {
    server = await startServer();
    logins = await loadSamples(server.url);
  });
  afterAll(() => server.stop());

  async function signIn(login: SampleLogin): Promise<TestUser> {
    const { body } = await senderFor(server.url)('POST', '/auth/signin', login);
    return connectAs(server.url, { ...body, ...login });
  }

  it('adds nothing the second time', async () => {
    const countSets = () => server.database.query('select count(*) from set_logs');
    const before = await countSets();

    expect(await loadSamples(server.url)).toEqual(logins);
    expect(await countSets()).toEqual(before);
  });

  it('gives each athlete a workout planned for today', async () => {
    for (const login of logins.filter(({ role }) => role === 'athlete')) {
      const { scheduledWorkouts } = await (await signIn(login)).pull();
      const todays = scheduledWorkouts.filter(({ date }) => date === localDay(new Date()));
      expect(todays.map(({ status }) => status)).toEqual(['planned']);
    }
  });

  it('gives the coach three clients who need attention and three who do not', async () => {
    const coach = await signIn(logins[0]!);
    const { clients } = await coach.call<{ clients: ClientSummary[] }>('GET', '/coach/clients');

    const reasons = clients.map((each) => [
      each.displayName,
      each.attention.map(({ kind }) => kind),
    ]);
    expect(Object.fromEntries(reasons)).toEqual({
      'Aiko Tanaka': [],
      'Ben Carter': [],
      'Luis Ortega': ['program_ending'],
      'Maya Lindqvist': [],
      'Priya Nair': ['low_recovery'],
      'Tom Becker': ['missed_workouts'],
    });
  });
});
