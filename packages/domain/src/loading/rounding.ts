import type { Gear, UserSettings } from '../account';
import type { Equipment } from '../exercise';
import { fromKg, roundTo, toKg, type Unit } from '../units';
import { RANGES } from '../validation';
import { stackableWeight, stackOf, type Direction } from './plates';

/** An athlete's gear, with the unit that it is marked in. */
export type Rack = Gear & { unit: Unit };

export function rackOf({ units, gear }: Pick<UserSettings, 'units' | 'gear'>): Rack {
  return { ...gear[units], unit: units };
}

/** An implement's empty weight, and the amounts that can be added to it. */
function implementOf(equipment: Equipment, { bar, plates, dumbbellStep }: Gear) {
  const smallest = Math.min(...plates);
  switch (equipment) {
    case 'barbell':
      return { empty: bar, jumps: plates.map((plate) => plate * 2) };
    case 'dumbbell':
    case 'kettlebell':
      return { empty: dumbbellStep, jumps: [dumbbellStep] };
    case 'bodyweight':
      return { empty: 0, jumps: plates };
    default:
      return { empty: 0, jumps: [smallest * 2] };
  }
}

/** The smallest change of load that the equipment allows, in the rack's unit. */
export function smallestJump(equipment: Equipment, rack: Rack): number {
  return Math.min(...implementOf(equipment, rack).jumps);
}

/** The load near `kg` that the athlete can really set up, in kg. */
export function loadableKg(
  kg: number,
  equipment: Equipment,
  rack: Rack,
  direction: Direction = 'nearest',
): number {
  const { empty, jumps } = implementOf(equipment, rack);
  const added = stackableWeight(roundTo(fromKg(kg, rack.unit) - empty, 3), jumps, direction);
  return Math.min(RANGES.load.max, toKg(empty + added, rack.unit));
}

/** The plates for each side of the bar, in the rack's unit. `null` if they cannot make the load. */
export function platesPerSide(kg: number, rack: Rack): number[] | null {
  return stackOf(roundTo(fromKg(kg, rack.unit) - rack.bar, 3) / 2, rack.plates);
}
