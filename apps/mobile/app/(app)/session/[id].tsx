import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useUser } from '@/hooks/useUser';
import { SessionScreen } from '@/screens/session/SessionScreen';

export default function SessionRoute(): ReactElement {
  const user = useUser();
  const { id, athleteId = user.id } = useLocalSearchParams<{ id: string; athleteId?: string }>();
  return <SessionScreen id={id} athleteId={athleteId} />;
}
