import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListCard } from '@/components/ui';

const MORE_AT_A_TIME = 100;

type Props<Item> = {
  items: Item[];
  atFirst: number;
  renderItem: (item: Item, position: number) => ReactElement;
};

export function LongList<Item>({ items, atFirst, renderItem }: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(atFirst);
  return (
    <ListCard>
      {items.slice(0, shown).map(renderItem)}
      {items.length > shown && (
        <Button
          variant="ghost"
          label={t('data.preview.showMore', { count: items.length - shown })}
          onPress={() => setShown(shown + MORE_AT_A_TIME)}
        />
      )}
    </ListCard>
  );
}
