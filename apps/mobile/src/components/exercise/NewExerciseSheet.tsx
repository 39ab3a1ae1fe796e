import type { Exercise } from '@rackside/domain/exercise';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet } from '@/components/ui';

import { ExerciseFields } from './ExerciseFields';
import { useExerciseForm } from './useExerciseForm';

type Props = { name: string; onCreated: (exercise: Exercise) => void; onClose: () => void };

/** The Exercise Editor as a sheet, so that whatever is being edited beneath it stays as it is. */
export function NewExerciseSheet({ name, onCreated, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useExerciseForm({ name });

  function save(): void {
    form.submit((exercise) => {
      onClose();
      onCreated(exercise);
    });
  }

  return (
    <Sheet
      title={t('library.newExercise')}
      footer={<Button label={t('library.editor.save')} busy={form.isBusy} onPress={save} />}
      hasEdits={form.isDirty}
      onClose={onClose}
    >
      <ExerciseFields form={form} />
    </Sheet>
  );
}
