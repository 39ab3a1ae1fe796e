import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { LinkCoachScreen } from '@/screens/link-coach/LinkCoachScreen';

export default function LinkCoach(): ReactElement {
  return <LinkCoachScreen code={useLocalSearchParams<{ code?: string }>().code} />;
}
