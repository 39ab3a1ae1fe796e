import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CoachOnly } from '@/components/coaching';
import { ClientDetail } from '@/screens/clients/ClientDetail';

export default function Client(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <CoachOnly>
      <ClientDetail athleteId={id} onLeave={() => router.dismissTo('/clients')} />
    </CoachOnly>
  );
}
