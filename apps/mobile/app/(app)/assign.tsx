import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CoachOnly } from '@/components/coaching';
import { AssignScreen } from '@/screens/assign/AssignScreen';

export default function Assign(): ReactElement {
  const { programId, athleteId } = useLocalSearchParams<{
    programId?: string;
    athleteId?: string;
  }>();
  return (
    <CoachOnly>
      <AssignScreen programId={programId} athleteId={athleteId} />
    </CoachOnly>
  );
}
