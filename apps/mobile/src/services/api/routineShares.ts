import type { RoutineCopy, RoutineShare, SharedRoutine } from '@rackside/domain/sharing';

import type { ApiClient } from './api.types';

export function shareRoutine(api: ApiClient, routineId: string): Promise<RoutineShare> {
  return api.request({ method: 'POST', path: `/routines/${routineId}/share` });
}

export function getSharedRoutine(api: ApiClient, code: string): Promise<SharedRoutine> {
  return api.request({ method: 'GET', path: `/routine-shares/${code}` });
}

export function copySharedRoutine(
  api: ApiClient,
  code: string,
  body: RoutineCopy,
): Promise<RoutineCopy> {
  return api.request({ method: 'POST', path: `/routine-shares/${code}/copy`, body });
}
