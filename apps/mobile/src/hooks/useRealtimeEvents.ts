import type { RealtimeEvent } from '@rackside/domain/sync';
import { useEffect, useEffectEvent } from 'react';

import { useAccount } from './useAccount';

export function useRealtimeEvents(listener: (event: RealtimeEvent) => void): void {
  const { sync } = useAccount();
  const onEvent = useEffectEvent(listener);
  useEffect(() => sync.onEvent((event) => onEvent(event)), [sync]);
}
