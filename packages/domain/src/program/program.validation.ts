import { z } from 'zod';

import {
  allDistinct,
  dayIndexField,
  idField,
  mutableRowFields,
  RANGES,
  requiredText,
  weekField,
  wholeNumberIn,
} from '../validation';

const programDaySchema = z.object({
  id: idField,
  week: weekField,
  dayIndex: dayIndexField,
  routineId: idField,
});
export type ProgramDay = z.output<typeof programDaySchema>;

export const weeksField = wholeNumberIn('Weeks', RANGES.weeks);

export const programSchema = z
  .object({
    ...mutableRowFields,
    coachId: idField,
    name: requiredText('Name'),
    weeks: weeksField,
    days: z
      .array(programDaySchema, { error: 'A program needs its list of days' })
      .refine((days) => allDistinct(days, ({ id }) => id), { error: 'Two days share an id' })
      .refine((days) => allDistinct(days, ({ week, dayIndex }) => week * 7 + dayIndex), {
        error: 'A day can hold only one routine',
      }),
  })
  .refine(({ weeks, days }) => days.every(({ week }) => week <= weeks), {
    error: 'A workout lies after the last week of the program',
  });
export type Program = z.output<typeof programSchema>;
