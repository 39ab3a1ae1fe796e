import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { NotificationAccess, Permission } from '@/services/notificationAccess';

/** Checked again on every return to the app, since it changes in the system's settings. */
export function usePermission(access?: NotificationAccess): [Permission | undefined, () => void] {
  const [permission, setPermission] = useState<Permission>();

  useEffect(() => {
    const check = (): void => void access?.check().then(setPermission);
    check();
    const subscription = AppState.addEventListener('change', check);
    return () => subscription.remove();
  }, [access]);

  return [permission, () => void access?.request().then(setPermission)];
}
