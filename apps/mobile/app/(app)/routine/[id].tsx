import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import {
  RoutineEditorScreen,
  type RoutineEditorParams,
} from '@/screens/routine-editor/RoutineEditorScreen';

export default function RoutineRoute(): ReactElement {
  const params = useLocalSearchParams<RoutineEditorParams>();
  return <RoutineEditorScreen key={params.id} {...params} />;
}
