import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ExerciseDetailScreen } from '@/screens/exercise-detail/ExerciseDetailScreen';

export default function ExerciseRoute(): ReactElement {
  const { id, athleteId } = useLocalSearchParams<{ id: string; athleteId?: string }>();
  return <ExerciseDetailScreen id={id} athleteId={athleteId} />;
}
