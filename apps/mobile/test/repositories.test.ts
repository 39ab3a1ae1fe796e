import { addDays, daysOfMonth } from '@rackside/domain/calendar';
import { amendSet } from '@rackside/domain/session';

import { bodyWeightsCovering } from '@/data/repositories/bodyWeights';
import {
  performancesBetween,
  trackRecords,
  trainedExercises,
} from '@/data/repositories/performances';
import { calendarWorkouts, routinesOf } from '@/data/repositories/routines';
import { ALL_TIME } from '@/data/repositories/rows';
import { activeSessionLog, historyPage, sessionLogsBetween } from '@/data/repositories/sessions';
import { OUTBOX_TOPIC, topicOf } from '@/data/topics';
import { newId } from '@/services/ids';

import {
  BENCH,
  Gym,
  routineDraft,
  sessionDraft,
  setDraft,
  settle,
  SQUAT,
  weighInDraft,
  workoutDraft,
  type TestPhone,
} from '.';

let phone: TestPhone;

beforeEach(async () => {
  phone = await new Gym().newPhone();
});

async function train(date: string, load = 100, exerciseId = SQUAT) {
  const session = await phone.repositories.sessions.save(sessionDraft(phone, { date }));
  const set = await phone.repositories.setLogs.save(setDraft(session, { load, exerciseId }));
  await settle();
  return { session, set };
}

describe('a write', () => {
  beforeEach(() => phone.setOnline(false));

  it('that breaks a rule is shown with its message, and stores none of its commit', async () => {
    const session = sessionDraft(phone);
    const commit = phone.repositories.commit([
      { table: 'sessions', save: session },
      { table: 'setLogs', save: setDraft(session, { rpe: 11 }) },
    ]);

    await expect(commit).rejects.toThrow('RPE must be from 1 to 10');
    expect(phone.failures).toHaveLength(1);
    expect((await phone.queue()).pending).toEqual([]);
  });

  it('to a full disk is shown, and can be made again', async () => {
    const { session } = await train('2027-03-08');
    const set = setDraft(session);
    phone.disk.isFull = true;
    await expect(phone.repositories.setLogs.save(set)).rejects.toThrow('full');
    expect(phone.failures).toHaveLength(1);

    phone.disk.freeUp();
    await phone.repositories.setLogs.save(set);
    expect((await phone.queue()).pending).toHaveLength(3);
  });

  it('of the same set twice at once logs it once', async () => {
    const set = setDraft(await phone.repositories.sessions.save(sessionDraft(phone)));
    await Promise.all([set, set].map(phone.repositories.setLogs.save));
    expect((await phone.queue()).pending.map(({ table }) => table)).toEqual([
      'sessions',
      'setLogs',
    ]);
  });

  it('patches the row as it is stored, not as the screen last saw it', async () => {
    const { session } = await train('2027-03-08');
    await phone.repositories.sessions.update(session, { notes: 'Felt good' });
    const updated = await phone.repositories.sessions.update(session, { recovery: 8 });
    expect(updated).toMatchObject({ notes: 'Felt good', recovery: 8 });
  });

  it('is stamped after the row that it edits, though the clock went back', async () => {
    const first = await phone.repositories.routines.save(routineDraft(phone));
    phone.skewMs = -3_600_000;
    const second = await phone.repositories.routines.update(first, { name: 'Lower B' });
    expect(Date.parse(second.updatedAt)).toBe(Date.parse(first.updatedAt) + 1);
  });

  it('of a set in the Player touches neither history nor the calendar', async () => {
    const session = await phone.repositories.sessions.save(sessionDraft(phone, { endedAt: null }));
    const heard = jest.fn();
    phone.account.store.subscribe(heard);
    await phone.repositories.setLogs.save(setDraft(session));
    expect(heard.mock.calls).toEqual([[new Set([OUTBOX_TOPIC, topicOf(phone.id, 'setLogs')])]]);
  });
});

describe.each([
  ['while the edit is unsent', false],
  ['once the edit is synced', true],
])('reading %s', (_, isOnline) => {
  /** Everything before this is synced. */
  async function edit(change: () => Promise<unknown>): Promise<void> {
    await settle();
    await phone.setOnline(isOnline);
    await change();
    await settle();
  }

  const logsOf = (month: string) =>
    phone.read((reader) => sessionLogsBetween(reader, phone.id, daysOfMonth(month)));
  const squats = () =>
    phone.read((reader) => performancesBetween(reader, phone.id, SQUAT, ALL_TIME));
  const squatRecord = async (before?: { date: string; startedAt: string }) =>
    (await phone.read((reader) => trackRecords(reader, phone.id, [SQUAT], before)))[SQUAT]!;
  const weighIns = (range = ALL_TIME) =>
    phone.read((reader) => bodyWeightsCovering(reader, phone.id, range));

  it('finds a workout only in the month that it moved to, with its routine', async () => {
    const routine = await phone.repositories.routines.save(routineDraft(phone));
    const workout = await phone.repositories.scheduledWorkouts.save(workoutDraft(routine));
    await edit(() => phone.repositories.scheduledWorkouts.update(workout, { date: '2027-04-02' }));

    const calendarOf = (month: string) =>
      phone.read((reader) => calendarWorkouts(reader, phone.id, daysOfMonth(month)));
    expect(await calendarOf('2027-03')).toEqual([]);
    expect(await calendarOf('2027-04')).toMatchObject([{ id: workout.id, routine }]);
  });

  it('finds a session with its sets only in the year that it moved to', async () => {
    const { session, set } = await train('2027-01-01');
    await edit(() => phone.repositories.sessions.update(session, { date: '2026-12-31' }));

    expect(await logsOf('2027-01')).toEqual([]);
    expect(await logsOf('2026-12')).toMatchObject([{ sets: [set] }]);
    expect(await squats()).toMatchObject([{ date: '2026-12-31' }]);
  });

  it('counts a correction in place of its set, in records too', async () => {
    await train('2025-05-05', 110);
    const { set } = await train('2026-05-05', 1000);
    const stamp = { id: newId(), loggedAt: '2027-03-08T09:00:00.000Z' };
    await edit(() => phone.repositories.setLogs.save(amendSet(set, { load: 100 }, stamp)));

    expect((await squats()).map(({ lifts }) => lifts.map(({ load }) => load))).toEqual([
      [110],
      [100],
    ]);
    expect(Math.max(...(await squatRecord()).bests.map(({ load }) => load))).toBe(110);
  });

  it('forgets a deleted session everywhere', async () => {
    await train('2026-05-05', 100);
    const [heavy, bench] = [await train('2027-02-01', 140), await train('2027-02-02', 80, BENCH)];
    await edit(() =>
      phone.repositories.commit(
        [heavy, bench].map(({ session }) => ({ table: 'sessions', remove: session })),
      ),
    );

    expect(await logsOf('2027-02')).toEqual([]);
    expect((await squatRecord()).bests).toMatchObject([{ load: 100, date: '2026-05-05' }]);
    expect(await phone.read((reader) => trainedExercises(reader, phone.id))).toEqual([
      { exerciseId: SQUAT, lastDate: '2026-05-05' },
    ]);
  });

  it('gives the track record as it stood before a session', async () => {
    await train('2025-05-05', 120);
    const { session } = await train('2026-06-06', 130);
    await train('2027-01-01', 140);
    await edit(() => train('2026-02-02', 100));

    const { recent, bests } = await squatRecord(session);
    expect(recent.map(({ date }) => date)).toEqual(['2025-05-05', '2026-02-02']);
    expect(Math.max(...bests.map(({ load }) => load))).toBe(120);
  });

  it('field case: resumes the session in progress after the app is killed', async () => {
    const session = await phone.repositories.sessions.save(sessionDraft(phone, { endedAt: null }));
    await phone.repositories.setLogs.save(setDraft(session));
    await edit(() => phone.repositories.setLogs.save(setDraft(session, { setNo: 2 })));
    await phone.launch();

    const active = () => phone.read((reader) => activeSessionLog(reader, phone.id));
    expect(await active()).toMatchObject({ session, sets: [{ setNo: 1 }, { setNo: 2 }] });
    await edit(() => phone.repositories.sessions.update(session, { endedAt: session.startedAt }));
    expect(await active()).toBeNull();
  });

  it('pages through history newest first, missing and repeating nothing', async () => {
    const dates = Array.from({ length: 30 }, (_, week) => addDays('2026-06-01', week * 7));
    for (const date of dates.slice(1)) await train(date);
    await edit(() => train(dates[0]!));

    const pages: string[][] = [];
    let olderThan: string | null = null;
    do {
      const page = await phone.read((reader) => historyPage(reader, phone.id, olderThan));
      pages.push(page.logs.map(({ session }) => session.date));
      olderThan = page.olderThan;
    } while (olderThan);
    expect(pages).toHaveLength(3);
    expect(pages.flat()).toEqual(dates.reverse());
  });

  it('keeps one body weight a day, also when one is moved onto another', async () => {
    const { bodyWeights } = phone.repositories;
    await bodyWeights.save(weighInDraft(phone, '2027-02-28', 79));
    await bodyWeights.save(weighInDraft(phone, '2027-03-01', 80));
    const latest = await bodyWeights.save(weighInDraft(phone, '2027-03-01', 81));
    expect(await weighIns()).toMatchObject([{ weightKg: 79 }, { weightKg: 81 }]);

    await edit(() => bodyWeights.update(latest, { date: '2027-02-28' }));
    expect(await weighIns()).toMatchObject([{ date: '2027-02-28', weightKg: 81 }]);
  });

  it('leads a range of body weights with the last one before it', async () => {
    const { bodyWeights } = phone.repositories;
    await bodyWeights.save(weighInDraft(phone, '2026-01-05', 78));
    await bodyWeights.save(weighInDraft(phone, '2026-01-20', 79));
    const mistake = await bodyWeights.save(weighInDraft(phone, '2026-09-01', 97));
    await bodyWeights.save(weighInDraft(phone, '2027-03-08', 81));
    await edit(() => bodyWeights.remove(mistake));

    expect(await weighIns(daysOfMonth('2027-03'))).toMatchObject([
      { weightKg: 79 },
      { weightKg: 81 },
    ]);
  });

  it("lists the owner's routines without deleted or assigned ones", async () => {
    const { routines } = phone.repositories;
    const [kept, dropped] = [
      await routines.save(routineDraft(phone)),
      await routines.save(routineDraft(phone)),
    ];
    await routines.save(routineDraft(phone, { assignmentId: newId() }));
    await edit(() => routines.remove(dropped));

    expect(await phone.read((reader) => routinesOf(reader, phone.id))).toEqual([kept]);
  });
});
