import type { Exercise } from '@rackside/domain/exercise';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, toast } from '@/components/ui';
import { useSaveExercise } from '@/hooks/useSaveExercise';

export function DuplicateButton({ template }: { template: Exercise }): ReactElement {
  const { t } = useTranslation();
  const duplication = useMutation({
    mutationFn: useSaveExercise(),
    onSuccess({ id }) {
      toast.success(t('library.detail.duplicated'));
      router.replace(`/exercise/${id}`);
    },
  });
  const name = t('library.detail.copyName', { name: template.name });

  return (
    <Button
      variant="secondary"
      icon="copy-outline"
      label={t('library.detail.duplicate')}
      busy={duplication.isPending || duplication.isSuccess}
      onPress={() => duplication.mutate({ form: { ...template, name } })}
    />
  );
}
