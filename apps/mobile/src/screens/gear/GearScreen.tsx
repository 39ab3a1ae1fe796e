import { zodResolver } from '@hookform/resolvers/zod';
import { gearSchema, type Gear } from '@rackside/domain/account';
import { typedNumber } from '@rackside/domain/validation';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Card, FormStepper, Screen, Section, Text, toast } from '@/components/ui';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormat } from '@/hooks/useFormat';
import { useRepositories } from '@/hooks/useRepositories';
import { useUser } from '@/hooks/useUser';

import { PlatesField } from './PlatesField';

const NUDGES = { kg: { bar: 2.5, dumbbell: 0.5 }, lb: { bar: 5, dumbbell: 2.5 } };

const resolver = zodResolver(
  gearSchema.extend({
    bar: typedNumber(gearSchema.shape.bar),
    dumbbellStep: typedNumber(gearSchema.shape.dumbbellStep),
  }),
);

export function GearScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const { users } = useRepositories();
  const { unit, input } = useFormat();
  const { bar, plates, dumbbellStep } = user.gear[unit];

  const { control, handleSubmit, formState } = useForm({
    defaultValues: { bar: input(bar), plates, dumbbellStep: input(dumbbellStep) },
    resolver,
  });
  const leave = useDiscardGuard(formState.isDirty);
  const saving = useMutation({
    mutationFn: (edited: Gear) =>
      users.update(user, ({ gear }) => ({ gear: { ...gear, [unit]: edited } })),
    onSuccess: () => {
      toast.success(t('player.gear.saved'));
      leave();
    },
  });
  const save = handleSubmit((edited) => saving.mutate(edited));

  return (
    <Screen
      back
      title={t('player.gear.title')}
      footer={
        <Button size="lg" label={t('common.save')} busy={saving.isPending} onPress={() => save()} />
      }
    >
      <Text tone="muted">{t('player.gear.about')}</Text>
      <Section title={t('common.equipment.barbell')}>
        <Card gap="lg">
          <FormStepper
            decimal
            control={control}
            name="bar"
            label={t('player.gear.bar', { unit })}
            step={NUDGES[unit].bar}
          />
          <Controller
            control={control}
            name="plates"
            render={({ field, fieldState }) => (
              <PlatesField
                value={field.value}
                error={fieldState.error?.message}
                onChange={field.onChange}
              />
            )}
          />
        </Card>
      </Section>
      <Section title={t('player.gear.dumbbells')}>
        <Card>
          <FormStepper
            decimal
            control={control}
            name="dumbbellStep"
            label={t('player.gear.dumbbellStep', { unit })}
            hint={t('player.gear.dumbbellHint')}
            step={NUDGES[unit].dumbbell}
            min={NUDGES[unit].dumbbell}
          />
        </Card>
      </Section>
    </Screen>
  );
}
