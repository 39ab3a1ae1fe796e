import { randomUUID } from 'node:crypto';

import type { CustomExercise } from '@rackside/domain/exercise';
import type { ImportQuery, ImportReport, PastImport } from '@rackside/domain/transfer';

import type { Context } from '../../context';
import type { Queryable } from '../../db/database';
import { lockCaller } from '../access/access.service';
import { findFirstLogged, findHoldings, findImports, saveImport } from './imports.repository';
import type { Receipt } from './imports.types';
import { matchExercises, type Matching } from './matching';
import { findNews, type News } from './news';
import { readLogbook } from './reading/logbook';
import type { Logbook } from './reading/logbook.types';
import { saveInSlices } from './saving.repository';

function reportOf(logbook: Logbook, { matches, created }: Matching, news: News): ImportReport {
  const days = [...logbook.workouts.map(({ date }) => date), ...logbook.weighIns.keys()].sort();
  return {
    id: null,
    source: logbook.source,
    workouts: news.sessions.size,
    sets: news.sets.length,
    bodyWeights: news.bodyWeights.length,
    knownWorkouts: logbook.workouts.length - news.sessions.size,
    range: days.length > 0 ? { from: days[0]!, to: days.at(-1)! } : null,
    exercises: [...matches].map(([{ name, lifts }, match]) => ({
      name,
      sets: lifts.length,
      exerciseId: created.has(match as CustomExercise) ? null : match.id,
      primaryMuscle: match.primaryMuscle,
    })),
    skipped: news.skipped.toSorted((a, b) => a.line - b.line),
  };
}

async function saveNews(
  tx: Queryable,
  athleteId: string,
  { matches, created }: Matching,
  news: News,
): Promise<Receipt> {
  const used = new Set(news.sets.map(({ exerciseId }) => exerciseId));
  const exercises = [...created].filter(({ id }) => used.has(id));
  await saveInSlices(tx, athleteId, 'exercises', exercises);
  await saveInSlices(tx, athleteId, 'sessions', [...news.sessions.values()]);
  await saveInSlices(tx, athleteId, 'setLogs', news.sets);
  await saveInSlices(tx, athleteId, 'bodyWeights', news.bodyWeights);
  return {
    sessions: [...news.sessions].map(([key, { id }]) => [key, id]),
    appendedSetIds: news.appendedSetIds,
    bodyWeightIds: news.bodyWeights.map(({ id }) => id),
    exerciseIds: exercises.map(({ id }) => id),
    matches: [...matches].map(([{ key }, { id }]) => [key, id]),
  };
}

/** Adds all that is new in a file, or nothing. A dry run gives the same report and writes nothing. */
export async function importFile(
  context: Context,
  athleteId: string,
  file: string,
  query: ImportQuery,
): Promise<ImportReport> {
  const logbook = await readLogbook(file, query);
  const { snapshot, transaction } = context.database;

  const result = await (query.dryRun ? snapshot : transaction)(async (tx) => {
    if (!query.dryRun) await lockCaller(tx, athleteId);
    const now = context.clock().toISOString();
    const holdings = await findHoldings(tx, athleteId);
    const matching = matchExercises(logbook.exercises, query.matches, holdings, now);
    const news = await findNews({
      logbook,
      holdings,
      now,
      matches: matching.matches,
      firstLoggedIn: (sessionId) => findFirstLogged(tx, sessionId, holdings),
    });

    const report = reportOf(logbook, matching, news);
    if (query.dryRun || report.workouts + report.sets + report.bodyWeights === 0) return report;
    const saved = { ...report, id: randomUUID() };
    await saveImport(
      tx,
      athleteId,
      { ...saved, createdAt: now },
      await saveNews(tx, athleteId, matching, news),
    );
    return saved;
  });

  if (result.id) context.announce([{ ownerId: athleteId }]);
  return result;
}

export async function listImports(
  { database }: Context,
  athleteId: string,
): Promise<{ imports: PastImport[] }> {
  return { imports: await findImports(database, athleteId) };
}
