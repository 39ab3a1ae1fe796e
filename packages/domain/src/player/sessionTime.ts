import type { SessionLog } from '../session';

// Nobody rests this long. They left, and came back to the session later.
const LONGEST_PAUSE_MS = 60 * 60_000;

/**
 * The time spent training up to `now`, without the pauses in which the session was left open.
 * `resumedAt` is when the Player was last opened, so that the clock runs again from there.
 */
export function trainingMs({ session, sets }: SessionLog, now: number, resumedAt = now): number {
  const moments = [session.startedAt, ...sets.map(({ loggedAt }) => loggedAt)]
    .map((instant) => Date.parse(instant))
    .concat(resumedAt, now)
    .filter((moment) => moment <= now)
    .sort((a, b) => a - b);

  return moments
    .map((moment, at) => moment - (moments[at - 1] ?? moment))
    .filter((pause) => pause <= LONGEST_PAUSE_MS)
    .reduce((sum, pause) => sum + pause, 0);
}

/** The end to store for a session that is finished at `now`: its start plus its training time. */
export function endOf(log: SessionLog, now: number): string {
  return new Date(Date.parse(log.session.startedAt) + trainingMs(log, now)).toISOString();
}
