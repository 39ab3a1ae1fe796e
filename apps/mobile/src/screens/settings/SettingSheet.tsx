import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, Sheet, type StepperProps } from '@/components/ui';

type FieldProps = Pick<StepperProps, 'value' | 'onChangeText' | 'onSubmitEditing' | 'error'>;

type Props<Value> = {
  title: string;
  rule: z.ZodType<Value, string>;
  /** The setting as it is now, written as it would be typed. */
  text: string;
  onSave: (value: Value) => Promise<unknown>;
  onClose: () => void;
  children: (field: FieldProps) => ReactElement;
};

/** Edits one typed setting. */
export function SettingSheet<Value>({
  title,
  rule,
  text,
  onSave,
  onClose,
  children,
}: Props<Value>): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ setting: rule })),
    defaultValues: { setting: text },
  });
  const { field, fieldState } = useController({ control, name: 'setting' });
  const { isDirty, error } = fieldState;

  const save = handleSubmit(({ setting }) => onSave(setting).then(onClose));

  return (
    <Sheet
      title={title}
      footer={<Button label={t('common.save')} onPress={() => save()} />}
      hasEdits={isDirty}
      onClose={onClose}
    >
      {children({
        value: field.value,
        error: error?.message,
        onChangeText: field.onChange,
        onSubmitEditing: () => save(),
      })}
    </Sheet>
  );
}
