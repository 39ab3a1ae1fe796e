import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AddRoutineScreen } from '@/screens/add-routine/AddRoutineScreen';

export default function AddRoutineRoute(): ReactElement {
  const { code } = useLocalSearchParams<{ code?: string }>();
  return <AddRoutineScreen key={code} linkedCode={code} />;
}
