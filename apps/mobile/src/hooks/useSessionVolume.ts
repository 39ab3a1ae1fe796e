import { sessionVolume } from '@rackside/domain/analytics';
import type { SessionLog } from '@rackside/domain/session';

import { useLoadContext } from './useLoadContext';

/** In kg. `undefined` while the athlete's body weight is being read. */
export function useSessionVolume(log: SessionLog): number | undefined {
  const context = useLoadContext(log.session.athleteId, log.session.date);
  return context && sessionVolume(log, context);
}
