import {
  isSameSlot,
  slotsOfWeek,
  weekNumbers,
  workoutAt,
  type Outline,
  type Slot,
} from '@rackside/domain/program';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { describeSlot } from '@/components/routine';
import { Chip, Field, Row, Sheet, type SheetProps } from '@/components/ui';

type Props = Pick<SheetProps, 'title' | 'subtitle' | 'onClose'> & {
  outline: Outline;
  from: Slot;
  onPick: (slot: Slot) => void;
};

export function SlotPickerSheet({ outline, from, onPick, ...sheet }: Props): ReactElement {
  const { t } = useTranslation();

  function pick(slot: Slot): void {
    sheet.onClose();
    if (!isSameSlot(slot, from)) onPick(slot);
  }

  return (
    <Sheet {...sheet}>
      {weekNumbers(outline.weeks).map((week) => (
        <Field key={week} label={t('programs.week', { week })}>
          <Row gap="xxs">
            {slotsOfWeek(week).map((slot) => {
              const name = workoutAt(outline, slot)?.routine.name;
              return (
                <Chip
                  key={slot.dayIndex}
                  role="button"
                  label={String(slot.dayIndex + 1)}
                  aria-label={t('programs.slotHolds', {
                    slot: describeSlot(slot),
                    name: name ?? t('programs.restDay'),
                  })}
                  icon={name ? 'barbell' : undefined}
                  selected={isSameSlot(slot, from)}
                  style={styles.day}
                  onPress={() => pick(slot)}
                />
              );
            })}
          </Row>
        </Field>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  day: { flex: 1, flexDirection: 'column-reverse', gap: 0, minWidth: 0, paddingHorizontal: 0 },
});
