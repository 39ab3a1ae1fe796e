import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';

import { confirmDiscard, goBack } from '@/components/ui';

/**
 * Asks before a screen with unsaved edits is left. Gives the way to leave without being asked,
 * for after a save: it goes back, or runs the navigation that it is handed.
 */
export function useDiscardGuard(hasEdits: boolean): (navigate?: () => void) => void {
  const navigation = useNavigation();
  const mayLeave = useRef(false);

  usePreventRemove(hasEdits, async ({ data }) => {
    if (mayLeave.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (Platform.OS !== 'web' || !hasEdits) return;
    const askFirst = (event: BeforeUnloadEvent): void => event.preventDefault();
    window.addEventListener('beforeunload', askFirst);
    return () => window.removeEventListener('beforeunload', askFirst);
  }, [hasEdits]);

  return (navigate = goBack) => {
    mayLeave.current = true;
    navigate();
  };
}
