export type Clock = {
  now(): number;
  /** Runs `action` once after `ms`, unless the returned function is called first. */
  after(ms: number, action: () => void): () => void;
};

export const systemClock: Clock = {
  now: () => Date.now(),
  after(ms, action) {
    const timer = setTimeout(action, ms);
    return () => clearTimeout(timer);
  },
};

/** A timer that waits for one thing at a time: setting it again replaces what it waited for. */
export type Alarm = { set(ms: number, action: () => void): void; clear(): void; isSet(): boolean };

export function createAlarm(clock: Clock): Alarm {
  let cancel: (() => void) | null = null;
  function clear(): void {
    cancel?.();
    cancel = null;
  }
  return {
    clear,
    isSet: () => cancel !== null,
    set(ms, action) {
      clear();
      cancel = clock.after(ms, () => {
        cancel = null;
        action();
      });
    },
  };
}
