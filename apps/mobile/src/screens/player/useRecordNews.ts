import { useTranslation } from 'react-i18next';

import { useRecordText } from '@/components/progress';
import { useSessionRecords } from '@/hooks/useSessionRecords';

import type { Player } from './usePlayer';
import { nameOf } from './wording';

/** The record that the latest set broke, in words, or `null` if it broke none. */
export function useRecordNews({ log, gym, exerciseOf }: Player): string | null {
  const { t } = useTranslation();
  const textOf = useRecordText();
  const record = useSessionRecords(log).find(({ setId }) => setId === log.sets.at(-1)?.id);
  if (!record) return null;

  return t('player.newRecord', {
    exercise: nameOf(exerciseOf(record.exerciseId), t),
    ...textOf(record, gym.movementOf(record.exerciseId).tracking),
  });
}
