import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { Account, Device } from '@/sync/device';

export const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  const device = useContext(DeviceContext);
  if (!device) throw new Error('Data hooks need a DataProvider above them');
  return device;
}

export function useAccount(): Account {
  const account = useStore(useDevice().state, (state) => state.account);
  if (!account) throw new Error('This hook is for signed-in screens');
  return account;
}
