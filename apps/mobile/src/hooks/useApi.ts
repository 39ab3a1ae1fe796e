import { useCallback } from 'react';

import type { ApiClient } from '@/services/api';

import { useAccount } from './useAccount';

export function useApi(): ApiClient {
  return useAccount().api;
}

export type OnlineCall = <Answer>(call: (api: ApiClient) => Promise<Answer>) => Promise<Answer>;

/**
 * For what only the server can do. It first gets everything saved on the device, and the device
 * then gets what the call changed. Without a connection it rejects with an `ApiError`.
 */
export function useOnlineCall(): OnlineCall {
  const { api, sync } = useAccount();
  return useCallback(
    async (call) => {
      await sync.flush();
      const answer = await call(api);
      await sync.refresh();
      return answer;
    },
    [api, sync],
  );
}
