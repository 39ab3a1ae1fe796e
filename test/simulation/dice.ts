import { createDice } from '../../apps/api/dev/samples/dice';

/** Every choice in a run, drawn from its seed. */
export class Dice {
  readonly id: () => string;
  /** A whole number from 0 up to, but not including, `limit`. */
  readonly below: (limit: number) => number;

  constructor(seed: number) {
    const { newId, whole } = createDice(seed, 'simulation');
    this.id = newId;
    this.below = (limit) => whole(0, limit - 1);
  }

  pick<T>(choices: readonly [T, ...T[]]): T;
  pick<T>(choices: readonly T[]): T | undefined;
  pick<T>(choices: readonly T[]): T | undefined {
    return choices[this.below(choices.length)];
  }

  /** One of the names, each as likely as its weight. */
  weighted<Name extends string>(weights: Record<Name, number>): Name {
    const names = Object.keys(weights) as Name[];
    return this.pick(names.flatMap((name) => Array<Name>(weights[name]).fill(name)))!;
  }
}
