import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Hint, RecordList } from '@/components/progress';
import { Button, Column } from '@/components/ui';

import { SessionFeel } from './SessionFeel';
import { SessionSets, type SessionSetsProps } from './SessionSets';

type Props = SessionSetsProps & { onAddExercise?: () => void };

/** All that happened in a session, finished or not: its records, its sets and how it felt. */
export function SessionReport({ onAddExercise, ...props }: Props): ReactElement {
  const { t } = useTranslation();
  const { log, exerciseOf, records = [] } = props;
  return (
    <Column>
      {records.length > 0 && <RecordList records={records} exerciseOf={exerciseOf} />}
      {log.sets.length === 0 && (
        <Hint icon="barbell-outline" message={t('progress.report.noSets')} />
      )}
      <SessionSets {...props} />
      {onAddExercise && (
        <Button
          variant="secondary"
          icon="add"
          label={t('progress.session.addExercise')}
          onPress={onAddExercise}
        />
      )}
      <SessionFeel session={log.session} />
    </Column>
  );
}
