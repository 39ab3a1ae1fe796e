import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { summarizeSync } from '@/components/sync/summarizeSync';
import { ListCard, ListRow, Section } from '@/components/ui';
import { useSyncStatus } from '@/hooks/useSyncStatus';

export function DataSection(): ReactElement {
  const { t } = useTranslation();
  const { icon, tone, headline } = summarizeSync(useSyncStatus());
  return (
    <Section title={t('settings.data')}>
      <ListCard>
        <ListRow
          icon={icon}
          tone={tone}
          title={t('sync.title')}
          subtitle={headline}
          onPress={() => router.push('/sync-status')}
        />
        <ListRow
          icon="swap-vertical-outline"
          title={t('settings.importAndExport')}
          onPress={() => router.push('/data')}
        />
      </ListCard>
    </Section>
  );
}
