import type { ReactElement } from 'react';
import { useController, useFormState, type FieldPathByValue } from 'react-hook-form';
import { View } from 'react-native';

import { Column, FieldError, MAX_NUMERAL_SCALE, Row, TextField } from '@/components/ui';
import { fonts, themedStyles } from '@/theme';

import type { RoutineForm, RoutineValues } from './routineForm';

const WIDEST_CELL = 170;

export type NumberCell = {
  name: FieldPathByValue<RoutineValues, string>;
  label: string;
  decimal?: boolean;
  placeholder?: string;
};

/** Narrow number fields side by side. Their errors need the whole width, so they stand beneath. */
export function NumberRow({
  form,
  cells,
}: {
  form: RoutineForm;
  cells: NumberCell[];
}): ReactElement {
  const state = useFormState({ control: form.control, name: cells.map(({ name }) => name) });
  return (
    <Column gap="xs">
      <Row wrap align="flex-end" style={{ maxWidth: cells.length * WIDEST_CELL }}>
        {cells.map((cell) => (
          <Cell key={cell.label} form={form} {...cell} />
        ))}
      </Row>
      {cells.map(({ name, label }) => (
        <FieldError key={label} message={form.getFieldState(name, state).error?.message} />
      ))}
    </Column>
  );
}

function Cell({ form, name, decimal, ...props }: NumberCell & { form: RoutineForm }): ReactElement {
  const styles = useStyles();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { invalid },
  } = useController({ control: form.control, name });
  return (
    <View style={[styles.cell, decimal && styles.wideCell]}>
      <TextField
        {...props}
        ref={ref}
        value={value}
        aria-invalid={invalid}
        inputMode={decimal ? 'decimal' : 'numeric'}
        returnKeyType="done"
        selectTextOnFocus
        maxFontSizeMultiplier={MAX_NUMERAL_SCALE}
        style={[styles.figure, invalid && styles.invalid]}
        onChangeText={onChange}
        onBlur={onBlur}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  cell: { flexGrow: 1, flexBasis: 54 },
  wideCell: { flexBasis: 74 },
  figure: {
    paddingHorizontal: 0,
    paddingVertical: 0,
    fontFamily: fonts.numerals,
    fontSize: 24,
    textAlign: 'center',
  },
  invalid: { color: colors.danger, backgroundColor: colors.dangerSoft },
}));
