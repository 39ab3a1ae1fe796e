import {
  EQUIPMENT,
  MUSCLES,
  TRACKINGS,
  type Equipment,
  type Muscle,
  type Tracking,
} from '@rackside/domain/exercise';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Option } from '@/components/ui';

type ExerciseOptions = {
  muscles: Option<Muscle>[];
  equipment: Option<Equipment>[];
  trackings: Option<Tracking>[];
};

export function useExerciseOptions(): ExerciseOptions {
  const { t } = useTranslation();
  return useMemo(
    () => ({
      muscles: MUSCLES.map((value) => ({ value, label: t(`common.muscle.${value}`) })),
      equipment: EQUIPMENT.map((value) => ({ value, label: t(`common.equipment.${value}`) })),
      trackings: TRACKINGS.map((value) => ({ value, label: t(`common.tracking.${value}`) })),
    }),
    [t],
  );
}
