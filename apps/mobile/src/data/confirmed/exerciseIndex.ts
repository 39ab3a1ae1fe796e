import { bestsOf, groupBy } from '@rackside/domain/analytics';
import type { Day } from '@rackside/domain/calendar';
import type { Lift, Performance, SessionLog } from '@rackside/domain/session';

import { athleteKey } from '../format';
import type { Reader, Writer } from '../localStore';
import { packingOf, type Packed } from './packing';
import { LIFT_FIELDS } from './sets';

/** A lift that decides one of an exercise's records, and the session that it was lifted in. */
export type BestLift = Lift & Omit<Performance, 'lifts'>;

/** One exercise of one athlete's, in one year. */
export type IndexPage = { athleteId: string; exerciseId: string; year: string };

/** By exercise and then by year: the last day on which it was trained. */
type Contents = Record<string, Record<string, Day>>;
type Entry = [sessionId: string, date: Day, startedAt: string, lifts: Packed[]];

const { pack, unpack } = packingOf<Lift>(LIFT_FIELDS);

const contentsKey = (athleteId: string) => athleteKey(athleteId, 'index', 'contents');
const pageKey = (page: IndexPage) =>
  athleteKey(page.athleteId, 'index', page.exerciseId, page.year);
const bestsKey = (page: IndexPage) => athleteKey(page.athleteId, 'index', page.exerciseId, 'bests');

export const yearOf = (day: Day): string => day.slice(0, 4);

type Started = Pick<Performance, 'date' | 'startedAt'>;

export function oldestFirst(a: Started, b: Started): number {
  const [first, second] = [a.date + a.startedAt, b.date + b.startedAt];
  return Number(first > second) - Number(first < second);
}

/** A session's performances, by exercise. */
export function performancesIn({ session, sets }: SessionLog): Map<string, Performance> {
  const { id: sessionId, date, startedAt } = session;
  const byExercise = groupBy(session.deletedAt ? [] : sets, (set) => set.exerciseId);
  return new Map(
    [...byExercise].map(([exerciseId, ofExercise]) => [
      exerciseId,
      { sessionId, date, startedAt, lifts: ofExercise.map(pack).map(unpack) },
    ]),
  );
}

export function bestLiftsIn(performances: Performance[]): BestLift[] {
  return bestsOf(
    performances.flatMap(({ lifts, ...session }) => lifts.map((lift) => ({ ...lift, ...session }))),
  );
}

export function indexContents(reader: Reader, athleteId: string): Promise<Contents> {
  return reader.get(contentsKey(athleteId), {});
}

export async function indexedPerformances(reader: Reader, page: IndexPage): Promise<Performance[]> {
  const entries = await reader.get<Entry[]>(pageKey(page), []);
  return entries.map(([sessionId, date, startedAt, lifts]) => ({
    sessionId,
    date,
    startedAt,
    lifts: lifts.map(unpack),
  }));
}

export async function indexedBests(reader: Reader, page: IndexPage): Promise<BestLift[]> {
  return (await reader.get<Record<string, BestLift[]>>(bestsKey(page), {}))[page.year] ?? [];
}

async function writePage(writer: Writer, page: IndexPage, performances: Performance[]) {
  const { athleteId, exerciseId, year } = page;
  writer.put(
    pageKey(page),
    performances.map((done): Entry => [
      done.sessionId,
      done.date,
      done.startedAt,
      done.lifts.map(pack),
    ]),
  );
  const bests = await writer.get(bestsKey(page), {});
  writer.put(bestsKey(page), { ...bests, [year]: bestLiftsIn(performances) });

  const contents = await indexContents(writer, athleteId);
  const years = (contents[exerciseId] ??= {});
  const last = performances.at(-1);
  if (last) years[year] = last.date;
  else delete years[year];
  writer.put(contentsKey(athleteId), contents);
}

/** Replaces what the index holds of the sessions `before` with the same sessions `after`. */
export async function reindex(
  writer: Writer,
  before: SessionLog[],
  after: SessionLog[],
): Promise<void> {
  const pages = new Map<string, { page: IndexPage; added: Performance[] }>();
  const collect = (log: SessionLog, isAdded: boolean): void => {
    for (const [exerciseId, performance] of performancesIn(log)) {
      const page = { athleteId: log.session.athleteId, exerciseId, year: yearOf(performance.date) };
      const change = pages.get(pageKey(page)) ?? { page, added: [] };
      if (isAdded) change.added.push(performance);
      pages.set(pageKey(page), change);
    }
  };
  before.forEach((log) => collect(log, false));
  after.forEach((log) => collect(log, true));

  const replaced = new Set(before.map(({ session }) => session.id));
  for (const { page, added } of pages.values()) {
    const indexed = await indexedPerformances(writer, page);
    const kept = indexed.filter(({ sessionId }) => !replaced.has(sessionId));
    await writePage(writer, page, [...kept, ...added].sort(oldestFirst));
  }
}
