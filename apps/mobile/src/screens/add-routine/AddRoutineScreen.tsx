import { parseShareId } from '@rackside/domain/coaching';
import { NO_ROUTINE_FOUND } from '@rackside/domain/sharing';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeEntry } from '@/components/code';
import { Screen } from '@/components/ui';
import { useSharedRoutine } from '@/hooks/useRoutineSharing';

import { SharedRoutinePreview } from './SharedRoutinePreview';

/** `linkedCode` comes from a link or a QR code that opened the app. */
export function AddRoutineScreen({ linkedCode }: { linkedCode?: string }): ReactElement {
  const { t } = useTranslation();
  // `null` stands for an entry that cannot be a code.
  const [code, setCode] = useState(linkedCode ? parseShareId(linkedCode) : undefined);
  const { data: routine, error, isFetching, refetch } = useSharedRoutine(code);

  if (code && routine)
    return (
      <SharedRoutinePreview code={code} routine={routine} onCancel={() => setCode(undefined)} />
    );
  return (
    <Screen back title={t('routines.add.title')} subtitle={t('routines.add.subtitle')}>
      <CodeEntry
        kind="routine"
        label={t('routines.add.code')}
        submitLabel={t('routines.add.find')}
        error={code === null ? NO_ROUTINE_FOUND : error?.message}
        busy={isFetching}
        onSubmit={(entered) =>
          entered && entered === code ? refetch({ cancelRefetch: false }) : setCode(entered)
        }
      />
    </Screen>
  );
}
