import { zodResolver } from '@hookform/resolvers/zod';
import { programSchema, weeksField } from '@rackside/domain/program';
import { RANGES, typedNumber } from '@rackside/domain/validation';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, FormStepper, FormTextField, Sheet } from '@/components/ui';
import { useProgramWrites } from '@/hooks/usePrograms';

const resolver = zodResolver(
  z.object({ name: programSchema.shape.name, weeks: typedNumber(weeksField) }),
);

export function NewProgramSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const programs = useProgramWrites();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { name: '', weeks: '4' },
    resolver,
  });

  const submit = handleSubmit(async (values) => {
    const id = await programs.create({ ...values, workouts: [] });
    onClose();
    router.push(`/program/${id}`);
  });

  return (
    <Sheet
      title={t('programs.new')}
      footer={
        <Button label={t('programs.create')} busy={formState.isSubmitting} onPress={submit} />
      }
      hasEdits={formState.isDirty}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('programs.name')}
        placeholder={t('programs.namePlaceholder')}
        autoFocus
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <FormStepper
        control={control}
        name="weeks"
        label={t('programs.weeks')}
        {...RANGES.weeks}
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
