import { monthOf, type Day } from '@rackside/domain/calendar';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  Field,
  Icon,
  Sheet,
  Text,
  Touchable,
  useFieldStyles,
  type FieldProps,
  type SheetProps,
} from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { spacing } from '@/theme';

import { MonthGrid } from './MonthGrid';

type Bounds = { min?: Day; max?: Day };
type PickerProps = Bounds & { value?: Day | null; onPick: (day: Day) => void };

function PagedGrid({ value = null, onPick, ...bounds }: PickerProps): ReactElement {
  const today = useToday();
  const [month, setMonth] = useState(monthOf(value ?? today));
  return (
    <MonthGrid
      month={month}
      selected={value}
      onMonthChange={setMonth}
      onSelect={onPick}
      {...bounds}
    />
  );
}

/** Picking a day closes the sheet. */
export function DayPickerSheet({
  value,
  min,
  max,
  onPick,
  ...sheet
}: PickerProps & Omit<SheetProps, 'children'>): ReactElement {
  const pick = (day: Day): void => {
    onPick(day);
    sheet.onClose();
  };
  return (
    <Sheet {...sheet}>
      <PagedGrid value={value} min={min} max={max} onPick={pick} />
    </Sheet>
  );
}

type DayFieldProps = FieldProps & Bounds & { value: Day; onChange: (day: Day) => void };

export function DayField({ value, min, max, onChange, ...field }: DayFieldProps): ReactElement {
  const outline = useFieldStyles();
  const [isOpen, setOpen] = useState(false);
  const shown = useFormat().day(value, 'full');
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${shown}`}
        style={[outline.box, styles.field, Boolean(field.error) && outline.invalid]}
        onPress={() => setOpen(true)}
      >
        <Text grow>{shown}</Text>
        <Icon name="calendar-outline" tone="muted" />
      </Touchable>
      {isOpen && (
        <DayPickerSheet
          title={field.label}
          value={value}
          min={min}
          max={max}
          onPick={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.md },
});
