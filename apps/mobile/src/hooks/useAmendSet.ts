import { amendSet, type SetLog } from '@rackside/domain/session';
import { nextStamp } from '@rackside/domain/sync';
import { useState } from 'react';

import { newId } from '@/services/ids';

import { useRepositories } from './useRepositories';

type Amendment = Parameters<typeof amendSet>[1];

/** Corrects or undoes one logged set. The new row has its id from the start, so it is saved once. */
export function useAmendSet(set: SetLog): (change: Amendment) => Promise<unknown> {
  const { setLogs } = useRepositories();
  const [id] = useState(newId);
  return (change) =>
    setLogs.save(amendSet(set, change, { id, loggedAt: nextStamp(Date.now(), set.loggedAt) }));
}
