import type { LiftRecord } from '@rackside/domain/analytics';
import type { Tracking } from '@rackside/domain/exercise';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';

export type RecordText = { title: string; value: string };

/** A record in words: "Heaviest load" and "105 kg × 3", or "Best estimated 1RM" and "115.5 kg". */
export function useRecordText(): (record: LiftRecord, tracking: Tracking) => RecordText {
  const { t } = useTranslation();
  const format = useFormat();

  return (record, tracking) => {
    const value = format.lift(record, tracking);
    switch (record.kind) {
      case 'heaviest':
        return { title: t(`progress.records.heaviest.${tracking}`), value };
      case 'oneRepMax':
        return { title: t('progress.records.oneRepMax'), value: format.weight(record.value, 1) };
      case 'repMax':
        return { title: t('progress.records.repMax', { count: record.reps }), value };
      case 'longest':
        return { title: t('progress.records.longest'), value };
    }
  };
}
