import type { ReactElement } from 'react';

import { CoachOnly } from '@/components/coaching';
import { ReviewScreen } from '@/screens/review/ReviewScreen';

export default function Review(): ReactElement {
  return (
    <CoachOnly>
      <ReviewScreen />
    </CoachOnly>
  );
}
