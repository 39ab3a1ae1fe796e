import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { useUser } from '@/hooks/useUser';

/** Sends an athlete who opens a coach's screen by its address to Home. */
export function CoachOnly({ children }: { children: ReactElement }): ReactElement {
  return useUser().role === 'coach' ? children : <Redirect href="/" />;
}
