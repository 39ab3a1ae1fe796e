import type { Lift, SetLog } from './session.validation';

function byLogOrder(a: SetLog, b: SetLog): number {
  if (a.loggedAt !== b.loggedAt) return a.loggedAt < b.loggedAt ? -1 : 1;
  return a.setNo - b.setNo || (a.id < b.id ? -1 : 1);
}

function originalOf(log: SetLog, byId: ReadonlyMap<string, SetLog>): SetLog {
  let original = log;
  // Bounded, because ids come from devices and could form a loop.
  for (let steps = 0; steps < byId.size; steps++) {
    const earlier = original.replacesId && byId.get(original.replacesId);
    if (!earlier) break;
    original = earlier;
  }
  return original;
}

/**
 * The sets that count: the last version of each, unless that is an undo, in the order they were
 * first logged. When two devices corrected the same set, the later correction stands.
 */
export function countingSets(logs: readonly SetLog[]): SetLog[] {
  const byId = new Map(logs.map((log) => [log.id, log]));
  const replaced = new Set(logs.map((log) => log.replacesId));
  const lastVersions = new Map<SetLog, SetLog>();
  for (const log of byId.values()) {
    if (replaced.has(log.id)) continue;
    const original = originalOf(log, byId);
    const rival = lastVersions.get(original);
    if (!rival || byLogOrder(rival, log) < 0) lastVersions.set(original, log);
  }
  return [...lastVersions]
    .sort(([a], [b]) => byLogOrder(a, b))
    .map(([, log]) => log)
    .filter((log) => !log.voided);
}

/** The row that corrects a set or, with `voided`, undoes it. Logs are only ever appended. */
export function amendSet(
  set: SetLog,
  change: Partial<Lift & Pick<SetLog, 'voided'>>,
  stamp: Pick<SetLog, 'id' | 'loggedAt'>,
): SetLog {
  return { ...set, ...change, ...stamp, replacesId: set.id };
}
