import { localDay } from '@rackside/domain/calendar';
import { useTranslation } from 'react-i18next';

import { useExercises } from '@/hooks/useExercises';
import { useFormat } from '@/hooks/useFormat';
import type { OutboxItem } from '@/hooks/useSyncStatus';

type Description = { title: string; subtitle: string };

const joined = (...parts: (string | false | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

export function useDescribeRecord(): (item: OutboxItem) => Description {
  const { t } = useTranslation();
  const format = useFormat();
  const exercises = useExercises();

  return ({ table, op, payload: row, createdAt }) => {
    const kind = t(`sync.record.${table}`);
    const exercise = 'exerciseId' in row ? exercises.byId(row.exerciseId) : undefined;
    const detail = joined(
      'name' in row && row.name,
      exercise?.name,
      'setNo' in row && format.lift(row, exercise?.tracking),
      'loadKg' in row && format.weight(row.loadKg),
      'weightKg' in row && format.weight(row.weightKg),
      'date' in row && row.date !== null && format.day(row.date),
    );
    const when = { day: format.day(localDay(new Date(createdAt))), time: format.time(createdAt) };
    return { title: detail || kind, subtitle: joined(detail && kind, t(`sync.${op}`, when)) };
  };
}
