import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ExerciseEditorScreen } from '@/screens/exercise-editor/ExerciseEditorScreen';

export default function ExerciseEditorRoute(): ReactElement {
  const { id, name } = useLocalSearchParams<{ id?: string; name?: string }>();
  return <ExerciseEditorScreen id={id} name={name} />;
}
