// Plates are counted in whole thousandths, so that sums of 1.25 or 0.1 are exact.
const SCALE = 1000;

const greatestDivisor = (a: number, b: number): number => (b === 0 ? a : greatestDivisor(b, a % b));

/** Which weights up to a little over `weight` the plates add up to, in steps of `grain`. */
function stacksAround(weight: number, plates: readonly number[]) {
  const scaled = plates.map((plate) => Math.round(plate * SCALE)).sort((a, b) => b - a);
  const grain = scaled.reduce(greatestDivisor);
  const sizes = scaled.map((plate) => plate / grain);
  const wanted = Math.round(weight * SCALE * 2) / 2 / grain;

  const stackable = new Uint8Array(Math.ceil(wanted) + Math.min(...sizes) + 1);
  stackable[0] = 1;
  for (const size of sizes) {
    for (let sum = size; sum < stackable.length; sum++) {
      if (stackable[sum - size]) stackable[sum] = 1;
    }
  }
  return { sizes, wanted, stackable, weightOf: (steps: number) => (steps * grain) / SCALE };
}

/** The plates that make exactly this weight, heaviest first, or `null` if none do. */
export function stackOf(weight: number, plates: readonly number[]): number[] | null {
  if (weight < 0) return null;
  const { sizes, wanted, stackable, weightOf } = stacksAround(weight, plates);
  if (!stackable[wanted]) return null;

  // The heaviest plate that fits can leave a remainder that no plates make: 30 is not 25 and 5
  // when there are only 25s and 15s.
  const stack: number[] = [];
  let left = wanted;
  for (const size of sizes) {
    for (; stackable[left - size]; left -= size) stack.push(weightOf(size));
  }
  return stack;
}

/** `up` and `down` give the next weight on that side, even from one that can be loaded. */
export type Direction = 'nearest' | 'up' | 'down';

/** The weight near this one that the plates add up to. A tie goes to the lighter. */
export function stackableWeight(
  weight: number,
  plates: readonly number[],
  direction: Direction,
): number {
  if (weight < 0) return 0;
  const { wanted, stackable, weightOf } = stacksAround(weight, plates);
  if (direction === 'nearest' && stackable[wanted]) return weightOf(wanted);

  const up = stackable.indexOf(1, Math.floor(wanted) + 1);
  const down = stackable.lastIndexOf(1, Math.max(0, Math.ceil(wanted) - 1));
  const nearest = up - wanted < wanted - down ? up : down;
  return weightOf({ up, down, nearest }[direction]);
}
