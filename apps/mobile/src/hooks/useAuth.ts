import { useStore } from 'zustand';

import type { Device, DeviceState } from '@/sync/device';

import { useDevice } from './useAccount';

export type Auth = Pick<Device, 'adopt' | 'signOut'> & {
  status: DeviceState['status'];
  userId: string | null;
  eraseDevice: Device['erase'];
};

export function useAuth(): Auth {
  const { state, adopt, signOut, erase } = useDevice();
  const status = useStore(state, (current) => current.status);
  const lastUserId = useStore(state, ({ account }) => account?.userId ?? null);
  const userId = status === 'signedIn' ? lastUserId : null;
  return { status, userId, adopt, signOut, eraseDevice: erase };
}
