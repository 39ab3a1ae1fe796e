import { addDays, type Day } from '../calendar';
import type { ProgramDay } from './program.validation';

export type Slot = Pick<ProgramDay, 'week' | 'dayIndex'>;

export function dateOfSlot(startDate: Day, { week, dayIndex }: Slot): Day {
  return addDays(startDate, (week - 1) * 7 + dayIndex);
}
