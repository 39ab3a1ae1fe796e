import { mkdirSync, writeFileSync } from 'node:fs';

import { signUp, startServer, type TestServer } from '../../apps/api/test/support';
import { FakeClock } from '../../apps/mobile/test';
import { Dice } from './dice';
import { play } from './run';
import { expectNothingLost } from './verdict';
import { World } from './world';

const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SIMULATION_SEEDS ?? 20);
const STORIES = 'artifacts/simulation';

let server: TestServer;
let clock = new FakeClock();

beforeAll(async () => {
  server = await startServer({ clock: () => new Date(clock.now()) });
});
afterAll(() => server.stop());

const seeds = Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index);

it.each(seeds)('loses and leaks nothing with seed %i', async (seed) => {
  clock = new FakeClock();
  const [athlete, coach] = await Promise.all([
    signUp(server.url),
    signUp(server.url, { role: 'coach' }),
  ]);
  const world = new World({ server, clock, dice: new Dice(seed), athlete, coach });
  const story: string[] = [];
  try {
    await play(world, story);
    await expectNothingLost(world);
  } catch (error) {
    mkdirSync(STORIES, { recursive: true });
    writeFileSync(`${STORIES}/seed-${seed}.txt`, story.join('\n'));
    throw error;
  }
});
