import type { Day } from '@rackside/domain/calendar';
import type {
  AssignRequest,
  AssignResponse,
  CoachLookup,
  LinkRequest,
  LinkResponse,
  MissingMaxes,
} from '@rackside/domain/coaching';
import type { FeedFilter, FeedPage, RosterResponse } from '@rackside/domain/review';

import type { ApiClient } from './api.types';

export function lookUpCoach(api: ApiClient, shareId: string): Promise<CoachLookup> {
  return api.request({ method: 'GET', path: '/links/lookup', query: { shareId } });
}

export function createLink(api: ApiClient, body: LinkRequest): Promise<LinkResponse> {
  return api.request({ method: 'POST', path: '/links', body });
}

export function endLink(api: ApiClient, linkId: string): Promise<void> {
  return api.request({ method: 'DELETE', path: `/links/${linkId}` });
}

export function assignProgram(
  api: ApiClient,
  programId: string,
  body: AssignRequest,
): Promise<AssignResponse> {
  return api.request({ method: 'POST', path: `/programs/${programId}/assign`, body });
}

export function getMissingMaxes(api: ApiClient, programId: string): Promise<MissingMaxes> {
  return api.request({ method: 'GET', path: `/programs/${programId}/missing-maxes` });
}

export function getRoster(api: ApiClient, today: Day): Promise<RosterResponse> {
  return api.request({ method: 'GET', path: '/coach/clients', query: { today } });
}

export function getFeed(
  api: ApiClient,
  query: { filter: FeedFilter; cursor?: string },
): Promise<FeedPage> {
  return api.request({ method: 'GET', path: '/coach/feed', query });
}
