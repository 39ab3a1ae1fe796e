import { useEffect } from 'react';

import { useAccount } from './useAccount';
import { useCoachLinks } from './useCoachLinks';
import { useServices } from './useServices';
import { useUser } from './useUser';

/** Every push is about a coach's edit, so nobody is asked for permission before they have one. */
export function usePush(): void {
  const { push } = useServices();
  const { sync } = useAccount();
  const hasCoach = useCoachLinks().coaches.length > 0;
  const isWanted = useUser().notifications && hasCoach;

  useEffect(() => {
    if (!push || !isWanted) return;
    void push.register();
    return push.onMessage(() => void sync.refresh());
  }, [push, sync, isWanted]);
}
