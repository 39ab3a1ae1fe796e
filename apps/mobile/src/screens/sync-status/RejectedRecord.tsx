import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Column, confirm, FieldError, Row, Text } from '@/components/ui';
import type { Rejection } from '@/hooks/useSyncStatus';

import { useDescribeRecord } from './useDescribeRecord';

type Props = Rejection & { onRetry: (itemId: string) => void; onDiscard: (itemId: string) => void };

export function RejectedRecord({ item, dependents, onRetry, onDiscard }: Props): ReactElement {
  const { t } = useTranslation();
  const { title, subtitle } = useDescribeRecord()(item);

  const askToDiscard = async (): Promise<void> => {
    const count = 1 + dependents.length;
    const isSure = await confirm({
      title: t('sync.discard.title', { count }),
      message: t('sync.discard.message', { count }),
      confirmLabel: t('sync.discard.action'),
      destructive: true,
    });
    if (isSure) onDiscard(item.id);
  };

  return (
    <Card gap="sm">
      <Column gap="none">
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" tone="muted">
          {subtitle}
        </Text>
      </Column>
      <FieldError message={item.message ?? undefined} />
      {dependents.length > 0 && (
        <Text variant="caption" tone="muted">
          {t('sync.dependents', { count: dependents.length })}
        </Text>
      )}
      <Row>
        <Button grow variant="quiet" label={t('common.retry')} onPress={() => onRetry(item.id)} />
        <Button grow variant="danger" label={t('sync.discard.action')} onPress={askToDiscard} />
      </Row>
    </Card>
  );
}
