import { Redirect, Stack, useGlobalSearchParams, usePathname } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';

import { Column, Row } from '@/components/ui';
import { useAuth } from '@/hooks/useAuth';
import { useImageSync } from '@/hooks/useImages';
import { usePush } from '@/hooks/usePush';
import { useRestAlert } from '@/hooks/useRestAlert';
import { useSignInState } from '@/store/signIn';
import { useIsDesk } from '@/theme';

import { NewPasswordSheet } from './NewPasswordSheet';
import { SideRail } from './SideRail';

export function SignedInLayout(): ReactElement {
  const { userId } = useAuth();
  const [arrivedSignedOut] = useState(userId === null);
  const usedCode = useSignInState((state) => state.usedCode);
  const isDesk = useIsDesk();

  if (!userId) return arrivedSignedOut ? <SignInAndReturn /> : <Redirect href="/sign-in" />;
  return (
    <Row key={userId} grow gap="none" align="stretch">
      <BackgroundWork />
      {isDesk && <SideRail />}
      <Column role="main" grow>
        <Stack screenOptions={{ headerShown: false }} />
      </Column>
      {usedCode && <NewPasswordSheet />}
    </Row>
  );
}

function SignInAndReturn(): ReactElement {
  const [destination] = useState({ pathname: usePathname(), params: useGlobalSearchParams() });
  useEffect(() => useSignInState.setState({ destination }), [destination]);
  return <Redirect href="/sign-in" />;
}

/** A component of its own, so that what it watches does not render the navigator again. */
function BackgroundWork(): null {
  useImageSync();
  useRestAlert();
  usePush();
  return null;
}
