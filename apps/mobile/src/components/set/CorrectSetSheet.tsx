import type { Exercise } from '@rackside/domain/exercise';
import type { SetLog } from '@rackside/domain/session';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useAmendSet } from '@/hooks/useAmendSet';

import { SetSheet } from './SetSheet';

type Props = {
  set: SetLog;
  exercise: Exercise | undefined;
  onUndone?: () => void;
  onClose: () => void;
};

/** Corrects or undoes a logged set, and saves that itself. */
export function CorrectSetSheet({ set, exercise, onUndone, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const amend = useAmendSet(set);
  const undo = useMutation({
    mutationFn: () => amend({ voided: true }),
    onSuccess: () => {
      onUndone?.();
      onClose();
    },
  });

  return (
    <SetSheet
      asksKind
      title={t('player.set.correct')}
      subtitle={exercise?.name}
      exercise={exercise}
      lift={set}
      footer={
        <Button
          variant="ghost"
          tone="danger"
          icon="trash-outline"
          label={t('player.set.undo')}
          onPress={() => undo.mutate()}
        />
      }
      onSave={amend}
      onClose={() => onClose()}
    />
  );
}
