import type { PullQuery, PullResponse, PushItem, PushResponse } from '@rackside/domain/sync';

import type { ApiClient } from './api.types';

export function postSync(api: ApiClient, items: PushItem[]): Promise<PushResponse> {
  return api.request({ method: 'POST', path: '/sync', body: { items } });
}

export function getSync(api: ApiClient, query: PullQuery): Promise<PullResponse> {
  return api.request({ method: 'GET', path: '/sync', query });
}
