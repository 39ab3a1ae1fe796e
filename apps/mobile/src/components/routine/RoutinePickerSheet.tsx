import type { Routine } from '@rackside/domain/routine';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListCard, ListRow, Loaded, Sheet, Text, type SheetProps } from '@/components/ui';
import { useOwnRoutines } from '@/hooks/useRoutines';

import { describeRoutine } from './describe';

type Props = Pick<SheetProps, 'visible' | 'title' | 'subtitle' | 'onClose'> & {
  onPick: (routine: Routine) => void;
  onCreate: () => void;
};

/** Offers the user's own routines, or a new one. Either choice closes the sheet. */
export function RoutinePickerSheet({ onPick, onCreate, ...sheet }: Props): ReactElement {
  const { t } = useTranslation();
  const routines = useOwnRoutines();
  const closeAnd = (act: () => void) => (): void => {
    sheet.onClose();
    act();
  };
  return (
    <Sheet
      {...sheet}
      footer={<Button icon="add" label={t('routines.new')} onPress={closeAnd(onCreate)} />}
    >
      <Loaded query={routines}>
        {(own) =>
          own.length === 0 ? (
            <Text tone="muted">{t('routines.noneToPick')}</Text>
          ) : (
            <ListCard>
              {own.map((routine) => (
                <ListRow
                  key={routine.id}
                  icon="barbell"
                  title={routine.name}
                  subtitle={describeRoutine(routine)}
                  onPress={closeAnd(() => onPick(routine))}
                />
              ))}
            </ListCard>
          )
        }
      </Loaded>
    </Sheet>
  );
}
