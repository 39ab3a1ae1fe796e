import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '@/components/ui';
import { useUser } from '@/hooks/useUser';

export function NoSessions({ athleteId }: { athleteId: string }): ReactElement {
  const { t } = useTranslation();
  const isOwn = useUser().id === athleteId;
  return (
    <EmptyState
      icon="time-outline"
      title={t('progress.history.emptyTitle')}
      message={t(isOwn ? 'progress.history.empty' : 'progress.history.clientEmpty')}
    >
      {isOwn && (
        <Button label={t('progress.history.add')} onPress={() => router.push('/past-session')} />
      )}
    </EmptyState>
  );
}
