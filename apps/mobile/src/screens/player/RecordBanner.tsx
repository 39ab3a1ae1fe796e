import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecordText } from '@/components/progress';
import { Banner } from '@/components/ui';
import { useSessionRecords } from '@/hooks/useSessionRecords';

import type { Player } from './usePlayer';
import { nameOf } from './wording';

/** Announces the record that the latest set broke, until the next one is logged. */
export function RecordBanner({
  player: { log, gym, exerciseOf },
}: {
  player: Player;
}): ReactElement | null {
  const { t } = useTranslation();
  const textOf = useRecordText();
  const record = useSessionRecords(log).find(({ setId }) => setId === log.sets.at(-1)?.id);
  if (!record) return null;

  const message = t('player.newRecord', {
    exercise: nameOf(exerciseOf(record.exerciseId), t),
    ...textOf(record, gym.movementOf(record.exerciseId).tracking),
  });
  return <Banner tone="accent" icon="trophy" message={message} />;
}
