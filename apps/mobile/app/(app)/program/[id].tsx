import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ProgramBuilderScreen } from '@/screens/program-builder/ProgramBuilderScreen';

export default function ProgramRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ProgramBuilderScreen key={id} id={id} />;
}
