import type { Family, Movement } from '../movement.types';
import { SQUATS } from './squats';

export const FAMILIES: Record<string, Family> = { squats: SQUATS };

export function movementOf(slug: string): Movement | undefined {
  const family = Object.values(FAMILIES).find((each) => Object.keys(each).includes(slug));
  return family?.[slug]?.();
}
