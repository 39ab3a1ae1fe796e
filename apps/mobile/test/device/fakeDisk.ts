import type { KeyValueAccess } from '@/services/keyValue';

/** What a dead process is left waiting for. */
export const forever = <T>(): Promise<T> => new Promise(() => {});

/** One run of the app, from launch until it dies. */
export type Process = { isAlive: boolean };

/** Storage that outlives the app, and that can fill up or take the app down between two writes. */
export class FakeDisk {
  /** A full disk refuses whatever would take more room. */
  isFull = false;
  /** The app dies in place of making the write after this many more. */
  writesUntilCrash = Infinity;
  writesUntilFull = Infinity;
  readonly traffic = { read: 0, written: 0 };

  constructor(readonly values = new Map<string, string>()) {}

  accessFor(process: Process): KeyValueAccess {
    const write = async (change: () => void): Promise<void> => {
      if (process.isAlive && this.writesUntilCrash-- === 0) {
        process.isAlive = false;
        this.writesUntilCrash = Infinity;
      }
      if (!process.isAlive) return forever();
      if (this.writesUntilFull-- === 0) this.isFull = true;
      change();
    };

    return {
      keys: async () => [...this.values.keys()],
      get: async (key) => {
        if (!process.isAlive) return forever();
        this.traffic.read += this.values.get(key)?.length ?? 0;
        return this.values.get(key) ?? null;
      },
      set: (key, value) =>
        write(() => {
          const grows = value.length > (this.values.get(key)?.length ?? 0);
          if (this.isFull && grows) throw new Error('The disk is full');
          this.traffic.written += value.length;
          this.values.set(key, value);
        }),
      remove: (key) => write(() => this.values.delete(key)),
    };
  }

  freeUp(): void {
    this.isFull = false;
    this.writesUntilFull = Infinity;
  }

  /** Every key and value, for searching. */
  dump(): string {
    return [...this.values].flat().join('\n');
  }
}
