import { pullProgress } from '@/data/confirmed/pulls';
import { readOutbox } from '@/data/outbox/outbox';
import { ALL_TIME, allRows } from '@/data/repositories/rows';
import { sessionLogsBetween } from '@/data/repositories/sessions';
import type { RowTable } from '@/data/tableRules';

import {
  Gym,
  routineDraft,
  sessionDraft,
  setDraft,
  settle,
  weighInDraft,
  workoutDraft,
  type TestPhone,
} from '.';

const HOUR = 3_600_000;

let gym: Gym;
let phone: TestPhone;

beforeEach(async () => {
  gym = new Gym();
  phone = await gym.newPhone();
});

/** The athlete's rows as a device shows them. */
const rowsOn = <T extends RowTable>(device: TestPhone, table: T) =>
  device.read((reader) => allRows(reader, { table, athleteId: phone.id }));

describe('two devices', () => {
  let tablet: TestPhone;

  beforeEach(async () => {
    tablet = await gym.secondPhoneOf(phone);
  });

  it('field case: a load of 22.75 arrives as typed, page by page, on a new device', async () => {
    const session = await phone.repositories.sessions.save(sessionDraft(phone));
    for (const setNo of [1, 2, 3, 4, 5]) {
      await phone.repositories.setLogs.save(setDraft(session, { setNo, load: 22.75 }));
    }
    await phone.repositories.sessions.update(session, { notes: 'Changed after its sets' });
    await settle();
    gym.server.records.pageSize = 2;
    const fresh = await gym.secondPhoneOf(phone);

    const [log] = await fresh.read((reader) => sessionLogsBetween(reader, phone.id, ALL_TIME));
    expect(log!.sets.map(({ load }) => load)).toEqual(Array(5).fill(22.75));
    expect((await fresh.read((reader) => pullProgress(reader, phone.id))).complete).toBe(true);
  });

  it('keep a pending edit on top of a pulled row, until it loses to that later one', async () => {
    const routine = await phone.repositories.routines.save(routineDraft(phone));
    await settle();
    gym.server.trouble = { fail: 500, when: ({ body }) => /Earlier/.test(JSON.stringify(body)) };
    await phone.repositories.routines.update(routine, { name: 'Earlier' });
    await gym.clock.advance(500);
    await tablet.repositories.routines.update(routine, { name: 'Later' });
    await settle();
    expect(await rowsOn(phone, 'routines')).toMatchObject([{ name: 'Earlier' }]);

    gym.server.trouble = {};
    await gym.clock.advance(2000);
    expect(await rowsOn(phone, 'routines')).toMatchObject([{ name: 'Later' }]);
  });

  it('let the later edit win though their clocks are an hour out either way', async () => {
    [phone.skewMs, tablet.skewMs] = [HOUR, -HOUR];
    await gym.clock.advance(60_000);
    const routine = await phone.repositories.routines.save(routineDraft(phone));
    await settle();
    await Promise.all([phone.setOnline(false), tablet.setOnline(false)]);
    await phone.repositories.routines.update(routine, { name: 'Earlier' });
    await gym.clock.advance(1000);
    await tablet.repositories.routines.update(routine, { name: 'Later' });
    await tablet.setOnline(true);
    await phone.setOnline(true);

    expect(gym.server.records.all('routines')).toMatchObject([{ name: 'Later' }]);
  });

  it('end up with one body weight for a day that both weighed in on', async () => {
    await tablet.setOnline(false);
    await phone.repositories.bodyWeights.save(weighInDraft(phone, '2027-03-08', 80));
    await gym.clock.advance(1000);
    await tablet.repositories.bodyWeights.save(weighInDraft(phone, '2027-03-08', 81));
    await tablet.setOnline(true);

    expect(await rowsOn(phone, 'bodyWeights')).toMatchObject([{ weightKg: 81 }]);
    expect(await rowsOn(tablet, 'bodyWeights')).toEqual(await rowsOn(phone, 'bodyWeights'));
  });

  it("share the user's settings", async () => {
    await phone.repositories.users.update(phone.device.state.getState().user!, { units: 'lb' });
    expect(phone.device.state.getState().user).toMatchObject({ units: 'lb', role: 'athlete' });
    await settle();
    expect(tablet.device.state.getState().user).toMatchObject({ units: 'lb' });
  });
});

describe('the websocket', () => {
  async function secondsBetweenPulls(duringMs: number): Promise<number[]> {
    gym.server.calls.length = 0;
    await gym.clock.advance(duringMs);
    return [...new Set(gym.secondsBetween('GET /sync'))];
  }

  it('is replaced by a poll every 5 s while it is down, and comes back by itself', async () => {
    expect(await secondsBetweenPulls(180_000)).toEqual([60]);

    gym.server.trouble = { sockets: 'blocked' };
    gym.server.dropSockets();
    expect(await secondsBetweenPulls(180_000)).toEqual([5]);

    gym.server.trouble = {};
    await gym.clock.advance(30_000);
    expect(await secondsBetweenPulls(180_000)).toEqual([60]);
  });

  it('counts as down once its heartbeats stop', async () => {
    gym.server.trouble = { sockets: 'silent' };
    await gym.clock.advance(63_000);
    expect(await secondsBetweenPulls(30_000)).toEqual([5]);
  });

  it('rests, like the poll, while the device is offline', async () => {
    await phone.setOnline(false);
    await secondsBetweenPulls(HOUR);
    expect(gym.server.calls).toEqual([]);
  });
});

describe("a coach's device", () => {
  let coach: TestPhone;
  let unlink: () => Promise<void>;
  let unfollow: () => void;

  beforeEach(async () => {
    coach = await gym.newPhone('coach');
    unlink = await gym.link(phone, coach);
    await phone.repositories.sessions.save(sessionDraft(phone, { notes: 'Private' }));
    unfollow = coach.account.sync.follow(phone.id);
    await settle();
  });

  async function scheduleForClient(name: string): Promise<void> {
    const routine = routineDraft(phone, { name });
    await coach.repositories.commit([
      { table: 'routines', save: routine },
      { table: 'scheduledWorkouts', save: workoutDraft(routine) },
    ]);
    await settle();
  }

  it('reaches the athlete at once, with a notice, and gets back what the server amended', async () => {
    const heard = jest.fn();
    phone.account.sync.onEvent(heard);
    await scheduleForClient('Upper B');

    expect(heard.mock.calls).toMatchObject([[{ notice: { kind: 'added', subject: 'Upper B' } }]]);
    expect(await rowsOn(phone, 'scheduledWorkouts')).toMatchObject([{ assignedBy: coach.id }]);
    expect(await rowsOn(coach, 'scheduledWorkouts')).toMatchObject([{ assignedBy: coach.id }]);
  });

  it('empties its outbox of edits for a client who is no longer on screen', async () => {
    unfollow();
    await scheduleForClient('Upper B');
    expect(await coach.read(readOutbox)).toEqual([]);
  });

  it('loses a client who is on screen as soon as the link ends', async () => {
    expect(await rowsOn(coach, 'sessions')).toMatchObject([{ notes: 'Private' }]);
    await unlink();
    expect(coach.account.sync.state.getState().pulls[phone.id]).toBe('forbidden');
    expect(coach.disk.dump()).not.toContain('Private');
  });

  it('purges a client, and the edits queued for them, on hearing later that the link ended', async () => {
    unfollow();
    await coach.setOnline(false);
    await unlink();
    await scheduleForClient('Too late');
    await coach.setOnline(true);

    expect(coach.disk.dump()).not.toMatch(/Private|Too late/);
    expect(gym.server.records.all('routines')).toEqual([]);
  });
});
