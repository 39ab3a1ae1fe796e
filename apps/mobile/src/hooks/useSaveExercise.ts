import type { CustomExercise, ExerciseForm } from '@rackside/domain/exercise';
import { useTranslation } from 'react-i18next';

import { toast } from '@/components/ui';
import { queueImages, type StoredImage } from '@/data/repositories/images';
import { newId } from '@/services/ids';

import { useAccount } from './useAccount';

type ExerciseEdit = { form: ExerciseForm; existing?: CustomExercise; newImages?: StoredImage[] };

export function useSaveExercise(): (edit: ExerciseEdit) => Promise<CustomExercise> {
  const { t } = useTranslation();
  const { userId, store, repositories } = useAccount();

  return async ({ form, existing, newImages = [] }) => {
    // Images go first, so that no saved exercise names an image that the device has lost.
    try {
      await store.write((writer) => queueImages(writer, newImages));
    } catch (error) {
      toast.error(t('storage.failed'));
      throw error;
    }
    return existing
      ? repositories.exercises.update(existing, form)
      : repositories.exercises.save({ ...form, id: newId(), ownerId: userId });
  };
}
