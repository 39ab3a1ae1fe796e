import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, LoadingState } from '@/components/ui';
import { useFollowClient } from '@/hooks/useFollowClient';

/** Keeps up with a client's data, and shows its children once there is some. Passes one's own id. */
export function ClientGate({
  athleteId,
  children,
}: {
  athleteId: string;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  switch (useFollowClient(athleteId)) {
    case 'ready':
      return children;
    case 'loading':
      return <LoadingState />;
    case 'unreachable':
      return (
        <EmptyState
          icon="cloud-offline-outline"
          tone="neutral"
          title={t('coach.client.unreachable')}
          message={t('coach.client.unreachableDetail')}
        />
      );
    case 'noAccess':
      return (
        <EmptyState
          icon="lock-closed-outline"
          tone="neutral"
          title={t('coach.client.noAccess')}
          message={t('coach.client.noAccessDetail')}
        >
          <Button
            variant="secondary"
            icon="qr-code-outline"
            label={t('coach.shareCode.title')}
            onPress={() => router.push('/share-code')}
          />
        </EmptyState>
      );
  }
}
