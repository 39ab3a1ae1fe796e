import { z } from 'zod';

import { numberIn, type Range } from '../validation';

export const UNITS = ['kg', 'lb'] as const;
export type Unit = (typeof UNITS)[number];
export const unitField = z.enum(UNITS, { error: 'Units must be kg or lb' });

const KG_PER_UNIT: Record<Unit, number> = { kg: 1, lb: 0.45359237 };

export function roundTo(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  return Math.round(value * scale) / scale;
}

/** Six decimals are enough for any typed pound value to come back as typed. */
export function toKg(value: number, unit: Unit): number {
  return roundTo(value * KG_PER_UNIT[unit], 6);
}

/** The value as it was typed in this unit, or to one decimal if it was typed in the other. */
export function fromKg(kg: number, unit: Unit): number {
  const exact = kg / KG_PER_UNIT[unit];
  const asTyped = roundTo(exact, 3);
  return toKg(asTyped, unit) === roundTo(kg, 6) ? asTyped : roundTo(exact, 1);
}

/** A weight in the user's unit, checked against a range in kg and given back in kg. */
export function weightIn(label: string, rangeKg: Range, unit: Unit): z.ZodType<number, number> {
  const range = {
    min: Math.ceil((rangeKg.min / KG_PER_UNIT[unit]) * 10) / 10,
    max: Math.floor((rangeKg.max / KG_PER_UNIT[unit]) * 10) / 10,
  };
  return numberIn(label, range, unit).transform((value) => toKg(value, unit));
}
