import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { confirm, ListCard, ListRow, Section } from '@/components/ui';
import { useAuth } from '@/hooks/useAuth';
import { useSyncStatus } from '@/hooks/useSyncStatus';

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const { signOut } = useAuth();
  const { unsentCount: count } = useSyncStatus();

  const askToSignOut = async (): Promise<void> => {
    const isSure = await confirm({
      title: t('settings.signOut.title'),
      message: count > 0 ? t('settings.signOut.unsent', { count }) : t('settings.signOut.synced'),
      confirmLabel: t('settings.signOut.action'),
      destructive: count > 0,
    });
    if (isSure) await signOut();
  };

  return (
    <Section title={t('settings.account')}>
      <ListCard>
        <ListRow
          icon="key-outline"
          title={t('settings.password.title')}
          onPress={() => router.push('/change-password')}
        />
        <ListRow
          icon="log-out-outline"
          title={t('settings.signOut.action')}
          chevron={false}
          onPress={askToSignOut}
        />
        <ListRow
          icon="trash-outline"
          tone="danger"
          title={t('settings.deletion.title')}
          onPress={() => router.push('/delete-account')}
        />
      </ListCard>
    </Section>
  );
}
