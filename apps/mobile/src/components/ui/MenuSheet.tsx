import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './Button';
import { ListCard } from './Card';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export type MenuItem = {
  label: string;
  hint?: string;
  icon: IconName;
  destructive?: boolean;
  onPress: () => void;
};

type Props = Pick<SheetProps, 'visible' | 'title' | 'subtitle' | 'onClose'> & {
  /** `false` leaves an item out. */
  items: (MenuItem | false)[];
};

/** A list of actions. Choosing one closes the sheet. */
export function MenuSheet({ items, ...sheet }: Props): ReactElement {
  return (
    <Sheet {...sheet}>
      <ListCard>
        {items
          .filter((item) => item !== false)
          .map(({ label, hint, icon, destructive, onPress }) => (
            <ListRow
              key={label}
              title={label}
              subtitle={hint}
              icon={icon}
              tone={destructive ? 'danger' : 'neutral'}
              chevron={false}
              onPress={() => {
                sheet.onClose();
                onPress();
              }}
            />
          ))}
      </ListCard>
    </Sheet>
  );
}

/** The "…" button that opens a menu. */
export function MenuButton({
  variant,
  ...menu
}: Omit<Props, 'visible' | 'onClose'> & { variant?: 'secondary' }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        variant={variant}
        tone="muted"
        label={t('common.optionsFor', { name: menu.title })}
        onPress={() => setOpen(true)}
      />
      {isOpen && <MenuSheet {...menu} onClose={() => setOpen(false)} />}
    </>
  );
}
