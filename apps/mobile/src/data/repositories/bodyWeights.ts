import type { BodyWeight } from '@rackside/domain/body';
import { addDays, monthOf, type DayRange } from '@rackside/domain/calendar';

import type { Reader } from '../localStore';
import { listChunks, rowsBetween } from './rows';

/** The weigh-ins of the range, led by the last one before it, which holds for its first days. */
export async function bodyWeightsCovering(
  reader: Reader,
  athleteId: string,
  range: DayRange,
): Promise<BodyWeight[]> {
  const shelf = { table: 'bodyWeights', athleteId } as const;
  const within = await rowsBetween(reader, shelf, range);
  const months = (await listChunks(reader, shelf)).filter((month) => month <= monthOf(range.from));
  for (const month of months.reverse()) {
    const earlier = { from: `${month}-01`, to: addDays(range.from, -1) };
    const last = (await rowsBetween(reader, shelf, earlier)).at(-1);
    if (last) return [last, ...within];
  }
  return within;
}
