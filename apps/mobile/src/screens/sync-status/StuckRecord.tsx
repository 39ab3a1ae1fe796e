import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Column, confirm, FieldError, Row, Text } from '@/components/ui';
import type { OutboxItem } from '@/hooks/useSyncStatus';

import { useDescribeRecord } from './useDescribeRecord';

type Props = {
  item: OutboxItem;
  /** How many other records cannot be sent before this one. */
  heldBack: number;
  onRetry: (itemId: string) => void;
  onDiscard: (itemId: string) => void;
};

export function StuckRecord({ item, heldBack, onRetry, onDiscard }: Props): ReactElement {
  const { t } = useTranslation();
  const { title, subtitle } = useDescribeRecord()(item);

  const askToDiscard = async (): Promise<void> => {
    const isSure = await confirm({
      title: t('sync.discard.title'),
      message: t('sync.discard.message'),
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
      {heldBack > 0 && (
        <Text variant="caption" tone="muted">
          {t('sync.dependents', { count: heldBack })}
        </Text>
      )}
      <Row>
        <Button grow variant="quiet" label={t('common.retry')} onPress={() => onRetry(item.id)} />
        <Button grow variant="danger" label={t('sync.discard.action')} onPress={askToDiscard} />
      </Row>
    </Card>
  );
}
