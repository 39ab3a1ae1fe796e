import { Redirect, Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { useAuth } from '@/hooks/useAuth';
import { finishSignIn, useSignInState } from '@/store/signIn';

export function SignedOutLayout(): ReactElement {
  const { status } = useAuth();
  const destination = useSignInState((state) => state.destination);

  useEffect(() => finishSignIn, []);

  if (status === 'signedIn') return <Redirect href={destination} />;
  return <Stack screenOptions={{ headerShown: false }} />;
}
