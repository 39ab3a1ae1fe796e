import { periodRange, type ChartPeriod } from '@rackside/domain/analytics';
import type { DayRange } from '@rackside/domain/calendar';
import { useMemo, useState } from 'react';

import { useToday } from '@/hooks/useToday';

export type PeriodChoice = {
  chosen: ChartPeriod;
  range: DayRange;
  choose: (period: ChartPeriod) => void;
};

/** A chart's period, which is `initial` until the user picks another. */
export function usePeriod(initial: ChartPeriod = 'quarter'): PeriodChoice {
  const today = useToday();
  const [picked, choose] = useState<ChartPeriod>();
  const chosen = picked ?? initial;
  return useMemo(() => ({ chosen, range: periodRange(chosen, today), choose }), [chosen, today]);
}
