import type { ApiClient } from './api.types';

export function checkHealth(api: ApiClient): Promise<void> {
  return api.request({ method: 'GET', path: '/health' });
}
