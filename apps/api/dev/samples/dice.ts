import { hash } from 'node:crypto';

import { v4 } from 'uuid';

export type Dice = {
  between: (low: number, high: number) => number;
  /** Both ends are included. */
  whole: (low: number, high: number) => number;
  chance: (probability: number) => boolean;
  newId: () => string;
};

/** The seed decides every throw. Ids also depend on the owner, so two accounts can share a seed. */
export function createDice(seed: string | number, ownerId: string): Dice {
  let throws = 0;
  const bytes = (salt = ''): Buffer => hash('sha256', `${seed}/${salt}/${throws++}`, 'buffer');
  const between = (low: number, high: number): number =>
    low + ((high - low) * bytes().readUInt32BE()) / 2 ** 32;

  return {
    between,
    whole: (low, high) => Math.floor(between(low, high + 1)),
    chance: (probability) => between(0, 1) < probability,
    newId: () => v4({ random: bytes(ownerId) }),
  };
}
