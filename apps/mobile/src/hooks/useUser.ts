import type { User } from '@rackside/domain/account';
import { useStore } from 'zustand';

import { useDevice } from './useAccount';

export function useUser(): User {
  const user = useStore(useDevice().state, (state) => state.user);
  if (!user) throw new Error('This hook is for signed-in screens');
  return user;
}
