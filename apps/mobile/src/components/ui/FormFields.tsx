import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { Stepper, type StepperProps } from './Stepper';
import { TextField, type TextFieldProps } from './TextField';

type Binding<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | undefined>;
};
type Bound = Pick<StepperProps, 'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'>;

function useBinding<Values extends FieldValues, Output>(binding: Binding<Values, Output>): Bound {
  const { field, fieldState } = useController(binding);
  const { value, onChange, onBlur, ref } = field;
  return { value, onChangeText: onChange, onBlur, ref, error: fieldState.error?.message };
}

/** A `TextField` that takes its value and error from react-hook-form. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, Output> & Omit<TextFieldProps, keyof Bound>): ReactElement {
  return <TextField {...props} {...useBinding({ control, name })} />;
}

/** A `Stepper` that takes its value and error from react-hook-form. */
export function FormStepper<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, Output> & Omit<StepperProps, keyof Bound>): ReactElement {
  return <Stepper {...props} {...useBinding({ control, name })} />;
}
