import { addDays, daysOfMonth } from '@rackside/domain/calendar';
import { PAYLOAD_SCHEMAS, type Rows, type WritableTable } from '@rackside/domain/sync';

import { migrate, type Migration } from '@/data/format';
import { trackRecords } from '@/data/repositories/performances';
import { calendarWorkouts, routinesOf } from '@/data/repositories/routines';
import { activeSessionLog } from '@/data/repositories/sessions';
import { PART_LENGTH } from '@/data/storage/largeValues';
import { newId } from '@/services/ids';

import {
  everythingAbout,
  FakeDisk,
  Gym,
  routineDraft,
  sessionDraft,
  setDraft,
  settle,
  SQUAT,
  TestPhone,
  workoutDraft,
} from '.';
import version1 from './fixtures/store-v1.json';

let gym: Gym;
let phone: TestPhone;

beforeEach(async () => {
  gym = new Gym();
  phone = await gym.newPhone();
});

const shownOn = (device: TestPhone) => device.read((reader) => everythingAbout(reader, device.id));

async function offlinePhoneWith(values: Iterable<[string, string]>): Promise<TestPhone> {
  const disk = new FakeDisk(new Map(values));
  const copy = new TestPhone({ transport: gym.server, clock: gym.clock, disk });
  await copy.setOnline(false);
  await copy.launch();
  return copy;
}

it.each(['writesUntilCrash', 'writesUntilFull'] as const)(
  'shows all of a pulled page or none of it, whatever the number of %s',
  async (fault) => {
    const session = await phone.repositories.sessions.save(sessionDraft(phone, { endedAt: null }));
    await phone.repositories.setLogs.save(setDraft(session));
    const tablet = await gym.secondPhoneOf(phone);
    await tablet.setOnline(false);
    await phone.repositories.setLogs.save(setDraft(session, { setNo: 2, load: 110 }));
    await phone.repositories.sessions.update(session, {
      date: '2026-12-31',
      endedAt: session.startedAt,
    });
    await settle();
    const [before, after] = [await shownOn(tablet), await shownOn(phone)];

    for (let writes = 0; writes < 20; writes++) {
      const copy = await offlinePhoneWith(tablet.disk.values);
      copy.disk[fault] = writes;
      await copy.setOnline(true);
      await copy.setOnline(false);
      await copy.launch();
      expect(await shownOn(copy)).toEqual(writes === 0 ? before : after);

      copy.disk.freeUp();
      await copy.setOnline(true);
      expect(await shownOn(copy)).toEqual(after);
    }
  },
);

describe('a document too large for one value', () => {
  const textOf = (device: TestPhone) => device.read((reader) => reader.get('large', ''));
  const store = (device: TestPhone, text: string) =>
    device.account.store.write(async (writer) => writer.put('large', text));
  const [first, second] = ['🏋'.repeat(PART_LENGTH), '深'.repeat(PART_LENGTH)];

  it('is stored in parts under 1 MB that each are valid text, and leaves none behind', async () => {
    await store(phone, first);
    for (const value of phone.disk.values.values()) {
      expect(Buffer.byteLength(value)).toBeLessThan(1_000_000);
      expect(Buffer.from(value).toString() === value).toBe(true);
    }
    expect((await textOf(phone)) === first).toBe(true);

    await store(phone, 'small');
    expect([...phone.disk.values.keys()].filter((key) => key.includes('large'))).toHaveLength(1);
  });

  it('is the old one or the new one, wherever the app dies', async () => {
    await store(phone, first);
    const outcomes: number[] = [];
    for (let writes = 0; writes < 5; writes++) {
      const copy = await offlinePhoneWith(phone.disk.values);
      copy.disk.writesUntilCrash = writes;
      await Promise.race([store(copy, second), settle()]);
      await copy.launch();
      outcomes.push([first, second].indexOf(await textOf(copy)));
    }
    expect(outcomes).toEqual([0, 0, 0, 1, 1]);
  });
});

describe('the stored format', () => {
  it('of version 1 opens, with its unsent work', async () => {
    const old = await offlinePhoneWith(Object.entries(version1.stored));
    expect(await shownOn(old)).toMatchObject(version1.shown);
    expect((await old.queue()).pending.map(({ table }) => table)).toEqual(['sessions', 'setLogs']);
  });

  it('is migrated step by step, once, and not at all if a step fails', async () => {
    const { store } = phone.account;
    const steps = () => store.read((reader) => reader.get('steps', ''));
    const step =
      (name: string): Migration =>
      async (writer) =>
        writer.put('steps', (await writer.get('steps', '')) + name);

    await expect(
      migrate(store, [step('a'), () => Promise.reject(new Error('No'))]),
    ).rejects.toThrow();
    expect(await steps()).toBe('');
    await migrate(store, [step('a')]);
    await migrate(store, [step('a'), step('b'), step('c')]);
    expect(await steps()).toBe('abc');
  });

  it('of a newer app is left untouched, with a message', async () => {
    await migrate(phone.account.store, [async () => {}]);
    const stored = phone.disk.dump();
    await phone.launch();

    expect(String(phone.failures)).toContain('Update the app');
    expect(phone.disk.dump()).toBe(stored);
  });
});

describe('field case: a long history', () => {
  /** A phone whose athlete was assigned a workout of 20 sets every other day. */
  async function phoneAfter(sessions: number): Promise<TestPhone> {
    const ownGym = new Gym();
    const veteran = await ownGym.newPhone();
    ownGym.server.records.pageSize = 5000;
    ownGym.server.records.transact((ledger) => {
      const put = <T extends WritableTable>(table: T, draft: object): void => {
        const row = PAYLOAD_SCHEMAS[table].parse({ ...draft, updatedAt: ledger.now });
        ledger.putAsServer(veteran.id, table, row as Rows[T]);
      };
      let assignmentId = newId();
      for (let ago = sessions; ago > 0; ago--) {
        if (ago % 20 === 0) assignmentId = newId();
        const date = addDays('2027-03-08', -2 * ago);
        const routine = routineDraft(veteran, { assignmentId });
        const session = sessionDraft(veteran, { date });
        put('routines', routine);
        put('scheduledWorkouts', workoutDraft(routine, { date }));
        put('sessions', session);
        for (let setNo = 1; setNo <= 20; setNo++) put('setLogs', setDraft(session, { setNo }));
      }
    });
    await settle();
    return veteran;
  }

  /** The characters read and written to launch, open Home and the Player, and log and sync a set. */
  async function trafficOf(device: TestPhone) {
    Object.assign(device.disk.traffic, { read: 0, written: 0 });
    await device.launch();
    await device.read((reader) => calendarWorkouts(reader, device.id, daysOfMonth('2027-03')));
    await device.read((reader) => routinesOf(reader, device.id));
    const session = await device.repositories.sessions.save(
      sessionDraft(device, { endedAt: null }),
    );
    await device.read((reader) => trackRecords(reader, device.id, [SQUAT], session));
    await device.repositories.setLogs.save(setDraft(session));
    await device.read((reader) => activeSessionLog(reader, device.id));
    await settle();
    return device.disk.traffic.read + device.disk.traffic.written;
  }

  it('of 40,000 sets is not read to launch or to log a set', async () => {
    const [short, long] = [await phoneAfter(400), await phoneAfter(2000)];
    const extraStored = long.disk.dump().length - short.disk.dump().length;
    const extraTraffic = (await trafficOf(long)) - (await trafficOf(short));

    expect(extraStored).toBeGreaterThan(5_000_000);
    expect(extraTraffic).toBeLessThan(extraStored / 50);
  });
});
