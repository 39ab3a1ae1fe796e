import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { TrainingMaxesScreen } from '@/screens/training-maxes/TrainingMaxesScreen';

export default function TrainingMaxesRoute(): ReactElement {
  const { athleteId, exerciseId } = useLocalSearchParams<{
    athleteId?: string;
    exerciseId?: string;
  }>();
  return <TrainingMaxesScreen athleteId={athleteId} exerciseId={exerciseId} />;
}
