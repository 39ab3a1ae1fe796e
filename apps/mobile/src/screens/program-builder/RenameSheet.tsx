import { zodResolver } from '@hookform/resolvers/zod';
import { programSchema } from '@rackside/domain/program';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, FormTextField, Sheet } from '@/components/ui';

const resolver = zodResolver(z.object({ name: programSchema.shape.name }));

type Props = { name: string; onRename: (name: string) => Promise<unknown>; onClose: () => void };

export function RenameSheet({ name, onRename, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({ defaultValues: { name }, resolver });
  const submit = handleSubmit((values) => onRename(values.name).then(onClose));
  return (
    <Sheet
      title={t('programs.builder.rename')}
      footer={<Button label={t('common.save')} onPress={submit} />}
      hasEdits={formState.isDirty}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('programs.name')}
        autoFocus
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
