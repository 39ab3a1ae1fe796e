import { createHash } from 'node:crypto';

/** Every choice in a run, drawn from its seed. */
export class Dice {
  private rolls = 0;

  constructor(private readonly seed: number) {}

  private roll(): Buffer {
    return createHash('sha256').update(`${this.seed}/${this.rolls++}`).digest();
  }

  /** A whole number from 0 up to, but not including, `limit`. */
  below(limit: number): number {
    return this.roll().readUInt32BE() % limit;
  }

  pick<T>(choices: readonly [T, ...T[]]): T;
  pick<T>(choices: readonly T[]): T | undefined;
  pick<T>(choices: readonly T[]): T | undefined {
    return choices[this.below(Math.max(choices.length, 1))];
  }

  /** One of the names, each as likely as its weight. */
  weighted<Name extends string>(weights: Record<Name, number>): Name {
    const names = Object.keys(weights) as Name[];
    return this.pick(names.flatMap((name) => Array<Name>(weights[name]).fill(name)))!;
  }

  id = (): string =>
    this.roll()
      .toString('hex')
      .replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
}
