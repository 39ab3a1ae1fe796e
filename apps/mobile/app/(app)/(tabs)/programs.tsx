import type { ReactElement } from 'react';

import { CoachOnly } from '@/components/coaching';
import { ProgramsScreen } from '@/screens/programs/ProgramsScreen';

export default function ProgramsRoute(): ReactElement {
  return (
    <CoachOnly>
      <ProgramsScreen />
    </CoachOnly>
  );
}
