import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useUser } from '@/hooks/useUser';
import { HistoryScreen } from '@/screens/history/HistoryScreen';

export default function HistoryRoute(): ReactElement {
  const user = useUser();
  const { athleteId = user.id } = useLocalSearchParams<{ athleteId?: string }>();
  return <HistoryScreen athleteId={athleteId} />;
}
