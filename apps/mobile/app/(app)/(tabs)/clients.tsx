import type { ReactElement } from 'react';

import { CoachOnly } from '@/components/coaching';
import { ClientsScreen } from '@/screens/clients/ClientsScreen';

export default function Clients(): ReactElement {
  return (
    <CoachOnly>
      <ClientsScreen />
    </CoachOnly>
  );
}
