import { bestsOf } from '@rackside/domain/analytics';
import { isWithin, type Day, type DayRange } from '@rackside/domain/calendar';
import type { Performance, Session } from '@rackside/domain/session';

import {
  bestLiftsIn,
  indexContents,
  indexedBests,
  indexedPerformances,
  oldestFirst,
  performancesIn,
  yearOf,
  type BestLift,
} from '../confirmed/exerciseIndex';
import { confirmedRow } from '../confirmed/rows';
import { confirmedLog } from '../confirmed/sessions';
import type { Reader } from '../localStore';
import { outboxRows } from '../outbox/outbox';
import { sessionLogsById, sessionsOf } from './sessions';

export type { BestLift };
export type SessionStart = Pick<Session, 'date' | 'startedAt'>;
export type TrainedExercise = { exerciseId: string; lastDate: Day };

/** An exercise's latest performances, oldest first, and the lifts behind its all-time records. */
export type TrackRecord = { recent: Performance[]; bests: BestLift[] };

const RECENT_PERFORMANCES = 30;

/** The exercise index, with the sessions that the outbox touches worked out afresh. */
async function openIndex(reader: Reader, athleteId: string) {
  const contents = await indexContents(reader, athleteId);
  const unsentSets = await outboxRows(reader, { table: 'setLogs', athleteId });
  const touched = new Set([
    ...(await outboxRows(reader, sessionsOf(athleteId))).keys(),
    ...[...unsentSets.values()].map((set) => set.sessionId),
  ]);
  const fresh = (await sessionLogsById(reader, athleteId, touched)).map(performancesIn);
  const outdated: typeof fresh = [];
  for (const id of touched) {
    const session = await confirmedRow(reader, sessionsOf(athleteId), id);
    if (session) outdated.push(performancesIn(await confirmedLog(reader, session)));
  }

  const pick = (sessions: typeof fresh, exerciseId: string): Performance[] =>
    sessions.flatMap((byExercise) => byExercise.get(exerciseId) ?? []);

  function exercise(exerciseId: string) {
    const indexedYears = contents[exerciseId] ?? {};
    const touchedYears = pick([...fresh, ...outdated], exerciseId).map(({ date }) => yearOf(date));
    const pageOf = (year: string) => ({ athleteId, exerciseId, year });

    async function performances(year: string): Promise<Performance[]> {
      const indexed = await indexedPerformances(reader, pageOf(year));
      return [
        ...indexed.filter(({ sessionId }) => !touched.has(sessionId)),
        ...pick(fresh, exerciseId).filter(({ date }) => yearOf(date) === year),
      ].sort(oldestFirst);
    }

    return {
      newestYears: [...new Set([...Object.keys(indexedYears), ...touchedYears])].sort().reverse(),
      performances,
      bests: async (year: string) =>
        touchedYears.includes(year)
          ? bestLiftsIn(await performances(year))
          : indexedBests(reader, pageOf(year)),
      lastDate: async (year: string) =>
        touchedYears.includes(year) ? (await performances(year)).at(-1)?.date : indexedYears[year],
    };
  }

  const freshIds = fresh.flatMap((byExercise) => [...byExercise.keys()]);
  return { exerciseIds: new Set([...Object.keys(contents), ...freshIds]), exercise };
}

/** Oldest first. Reads only the years of the range. */
export async function performancesBetween(
  reader: Reader,
  athleteId: string,
  exerciseId: string,
  range: DayRange,
): Promise<Performance[]> {
  const exercise = (await openIndex(reader, athleteId)).exercise(exerciseId);
  const span = { from: yearOf(range.from), to: yearOf(range.to) };
  const years = exercise.newestYears.filter((year) => isWithin(year, span)).reverse();
  const byYear = await Promise.all(years.map(exercise.performances));
  return byYear.flat().filter(({ date }) => isWithin(date, range));
}

/** By exercise id. With `before`, only what was lifted in earlier sessions counts. */
export async function trackRecords(
  reader: Reader,
  athleteId: string,
  exerciseIds: readonly string[],
  before?: SessionStart,
): Promise<Record<string, TrackRecord>> {
  const index = await openIndex(reader, athleteId);
  const counts = (done: Performance): boolean => !before || oldestFirst(done, before) < 0;
  const lastYear = before && yearOf(before.date);

  async function trackRecordOf(exerciseId: string): Promise<[string, TrackRecord]> {
    const exercise = index.exercise(exerciseId);
    const counted = async (year: string) => (await exercise.performances(year)).filter(counts);
    const recent: Performance[] = [];
    const bests: BestLift[] = [];
    for (const year of exercise.newestYears.filter((other) => !lastYear || other <= lastYear)) {
      if (recent.length < RECENT_PERFORMANCES) recent.unshift(...(await counted(year)));
      const isPartial = year === lastYear;
      bests.unshift(...(isPartial ? bestLiftsIn(await counted(year)) : await exercise.bests(year)));
    }
    return [exerciseId, { recent: recent.slice(-RECENT_PERFORMANCES), bests: bestsOf(bests) }];
  }

  return Object.fromEntries(await Promise.all(exerciseIds.map(trackRecordOf)));
}

/** The most recently trained first. */
export async function trainedExercises(
  reader: Reader,
  athleteId: string,
): Promise<TrainedExercise[]> {
  const index = await openIndex(reader, athleteId);
  const trained: TrainedExercise[] = [];
  for (const exerciseId of index.exerciseIds) {
    const exercise = index.exercise(exerciseId);
    let lastDate: Day | undefined;
    for (const year of exercise.newestYears) lastDate ??= await exercise.lastDate(year);
    if (lastDate) trained.push({ exerciseId, lastDate });
  }
  return trained.sort((a, b) => b.lastDate.localeCompare(a.lastDate));
}
