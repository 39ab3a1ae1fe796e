import type { SkippedRow } from '@rackside/domain/transfer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Section, Text } from '@/components/ui';

import { LongList } from './LongList';

export function SkippedRows({ rows }: { rows: SkippedRow[] }): ReactElement | null {
  const { t } = useTranslation();
  if (rows.length === 0) return null;
  return (
    <Section title={t('data.preview.skipped', { count: rows.length })}>
      <LongList
        items={rows}
        atFirst={3}
        renderItem={({ line, reason }, position) => (
          <ListRow
            key={position}
            icon="warning-outline"
            tone="warning"
            title={t('data.preview.line', { line })}
            subtitle={reason}
          />
        )}
      />
      <Text variant="caption" tone="muted">
        {t('data.preview.skippedHint')}
      </Text>
    </Section>
  );
}
