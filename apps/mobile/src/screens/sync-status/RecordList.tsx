import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListCard, ListRow } from '@/components/ui';
import type { OutboxItem } from '@/hooks/useSyncStatus';

import { useDescribeRecord } from './useDescribeRecord';

const PAGE_SIZE = 20;

export function RecordList({ items }: { items: OutboxItem[] }): ReactElement {
  const { t } = useTranslation();
  const describe = useDescribeRecord();
  const [shown, setShown] = useState(PAGE_SIZE);
  return (
    <ListCard>
      {items.slice(0, shown).map((item) => (
        <ListRow key={item.id} {...describe(item)} />
      ))}
      {items.length > shown && (
        <Button
          variant="ghost"
          label={t('sync.showMore')}
          onPress={() => setShown(shown + PAGE_SIZE)}
        />
      )}
    </ListCard>
  );
}
