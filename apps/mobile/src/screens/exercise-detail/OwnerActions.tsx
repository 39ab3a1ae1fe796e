import type { Exercise } from '@rackside/domain/exercise';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button } from '@/components/ui';
import { useWaitingImages } from '@/hooks/useImages';
import { useRepositories } from '@/hooks/useRepositories';
import { useUser } from '@/hooks/useUser';

export function OwnerActions({ exercise }: { exercise: Exercise }): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const restoration = useMutation({ mutationFn: useRepositories().exercises.save });
  const waiting = useWaitingImages().filter((path) => exercise.mediaUrls.includes(path));

  if (exercise.deletedAt) {
    return (
      <Banner
        message={t('library.detail.hidden')}
        action={
          <Button
            size="sm"
            variant="ghost"
            tone="neutral"
            label={t('library.detail.restore')}
            onPress={() => restoration.mutate({ ...exercise, ownerId: user.id, deletedAt: null })}
          />
        }
      />
    );
  }
  return (
    <>
      {waiting.length > 0 && (
        <Banner
          icon="cloud-upload-outline"
          message={t('library.detail.waitingImages', { count: waiting.length })}
        />
      )}
      <Button
        variant="secondary"
        icon="create-outline"
        label={t('library.detail.edit')}
        onPress={() => router.push({ pathname: '/exercise-editor', params: { id: exercise.id } })}
      />
    </>
  );
}
