import { settle } from '../../apps/mobile/test';
import { startEdit } from './edits';
import type { Actor, World } from './world';

const STEPS = 300;
const HOUR_MS = 3_600_000;

const EVENTS = {
  network: 50,
  edit: 26,
  wait: 6,
  goOnline: 5,
  goOffline: 2,
  crashSoon: 3,
  relaunch: 1,
  fillDiskSoon: 1,
  freeDisk: 3,
  skewClock: 1,
  expireToken: 1,
  signOut: 1,
  toggleLink: 1,
};

/** Does what a user would to get the app back. A coach then opens the client. */
async function revive(world: World, actor: Actor): Promise<void> {
  const { phone, user } = actor;
  const { athlete, coach } = world.setting;
  if (phone.status === 'dead') await phone.launch();
  if (phone.status === 'signedOut') await world.signIn(actor).then(settle);
  if (phone.status === 'signedOut') phone.disk.freeUp();
  if (phone.status === 'signedIn' && user === coach) phone.account.sync.follow(athlete.id);
}

async function step(world: World): Promise<string> {
  const { dice, clock } = world.setting;
  const actor = dice.pick(world.actors);
  const { phone } = actor;
  if (phone.status !== 'signedIn') {
    const story = `${actor.name}: was ${phone.status}`;
    return revive(world, actor).then(() => story);
  }

  const events: Record<keyof typeof EVENTS, () => unknown> = {
    network: () => world.network.disturb(dice),
    edit: () => startEdit(world, actor),
    wait: () => clock.advance(dice.pick([500, 2_000, 5_000, 40_000])),
    goOnline: () => phone.setOnline(true),
    goOffline: () => phone.setOnline(false),
    crashSoon: () => (phone.disk.writesUntilCrash = dice.below(12)),
    relaunch: () => phone.kill(),
    fillDiskSoon: () => (phone.disk.writesUntilFull = dice.below(12)),
    freeDisk: () => phone.disk.freeUp(),
    skewClock: () => (phone.skewMs = dice.pick([-HOUR_MS, 0, HOUR_MS])),
    expireToken: () => world.expireToken(actor),
    signOut: () => void Promise.allSettled([phone.device.signOut()]),
    toggleLink: () => world.toggleLink(),
  };
  const name = dice.weighted(EVENTS);
  return `${actor.name}: ${name} ${(await events[name]()) ?? ''}`;
}

/** Ends the trouble and lets time pass. Nobody taps Retry, so devices must recover by themselves. */
async function calmDown(world: World): Promise<void> {
  for (const { phone } of world.actors) {
    phone.disk.freeUp();
    phone.disk.writesUntilCrash = Infinity;
    await phone.setOnline(false).then(() => phone.setOnline(true));
  }
  for (let round = 0; round < 3; round++) {
    for (const actor of world.actors)
      if (actor.phone.status !== 'signedIn') await revive(world, actor);
    await world.network.drain();
    await world.setting.clock.advance(10_000);
    await world.network.drain();
  }
}

/** Plays a run to its end, telling each step to `story`. */
export async function play(world: World, story: string[]): Promise<void> {
  await world.toggleLink();
  for (let steps = 0; steps < STEPS; steps++) {
    story.push(await step(world));
    await world.setting.clock.advance(1);
  }
  await calmDown(world);
}
