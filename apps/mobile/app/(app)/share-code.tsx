import type { ReactElement } from 'react';

import { CoachOnly } from '@/components/coaching';
import { ShareCodeScreen } from '@/screens/share-code/ShareCodeScreen';

export default function ShareCode(): ReactElement {
  return (
    <CoachOnly>
      <ShareCodeScreen />
    </CoachOnly>
  );
}
