/**
 * A rest is its deadline, in epoch milliseconds. Nothing counts ticks, so it is right however long
 * the app slept.
 */
export type Rest = Readonly<{ startedAt: number; endsAt: number }>;

export const REST_EXTENSION_SEC = 30;

export function startRest(seconds: number, now: number): Rest | null {
  return seconds > 0 ? { startedAt: now, endsAt: now + seconds * 1000 } : null;
}

export function extendRest(rest: Rest): Rest {
  return { ...rest, endsAt: rest.endsAt + REST_EXTENSION_SEC * 1000 };
}

export function restLengthSec({ startedAt, endsAt }: Rest): number {
  return (endsAt - startedAt) / 1000;
}

/** Whole seconds, rounded up: it shows the full rest at first, and 0 only at the end. */
export function restLeftSec(rest: Rest, now: number): number {
  return Math.min(restLengthSec(rest), Math.max(0, Math.ceil((rest.endsAt - now) / 1000)));
}
