import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { summarizeSync } from '@/components/sync/summarizeSync';
import { Button, Card, Column, IconTile, Row, Screen, Section, Text, toast } from '@/components/ui';
import { useOnlineCall } from '@/hooks/useApi';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { checkHealth } from '@/services/api/health';

import { RecordList } from './RecordList';
import { StuckRecord } from './StuckRecord';

export function SyncStatusScreen(): ReactElement {
  const { t } = useTranslation();
  const status = useSyncStatus();
  const { pending, failed, rejections, retry, discard } = status;
  const [firstFailed, ...laterFailed] = failed;
  const { icon, tone, headline, advice } = summarizeSync(status);
  const callServer = useOnlineCall();
  const syncNow = useMutation({
    mutationFn: () => retry().then(() => callServer(checkHealth)),
    onError: ({ message }) => toast.error(message),
  });

  return (
    <Screen back title={t('sync.title')}>
      <Card>
        <Row role="status" gap="md">
          <IconTile name={icon} tone={tone} size={48} />
          <Column grow gap="xxs">
            <Text variant="heading">{headline}</Text>
            <Text variant="caption" tone="muted">
              {advice}
            </Text>
          </Column>
        </Row>
        <Button
          variant="quiet"
          icon="sync-outline"
          label={t('sync.now')}
          busy={syncNow.isPending}
          onPress={() => syncNow.mutate()}
        />
      </Card>
      {rejections.length > 0 && (
        <Section title={t('sync.rejected')}>
          {rejections.map(({ item, dependents }) => (
            <StuckRecord
              key={item.id}
              item={item}
              heldBack={dependents.length}
              onRetry={retry}
              onDiscard={discard}
            />
          ))}
        </Section>
      )}
      {firstFailed && (
        <Section title={t('sync.failed')}>
          <StuckRecord
            item={firstFailed}
            heldBack={laterFailed.length}
            onRetry={retry}
            onDiscard={discard}
          />
          {laterFailed.length > 0 && <RecordList items={laterFailed} />}
        </Section>
      )}
      {pending.length > 0 && (
        <Section title={t('sync.pending')}>
          <RecordList items={pending} />
        </Section>
      )}
    </Screen>
  );
}
