import { zodResolver } from '@hookform/resolvers/zod';
import { weighInSchema, type BodyWeight, type WeighIn } from '@rackside/domain/body';
import { fromKg } from '@rackside/domain/units';
import { RANGES } from '@rackside/domain/validation';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DayField } from '@/components/calendar';
import { Banner, Button, confirm, FormStepper, Sheet } from '@/components/ui';
import { useBodyWeights } from '@/hooks/useBodyWeights';
import { useFormat } from '@/hooks/useFormat';
import { useLatestWeighIn } from '@/hooks/useLatestWeighIn';
import { useRepositories } from '@/hooks/useRepositories';
import { useToday } from '@/hooks/useToday';
import { useUser } from '@/hooks/useUser';
import { newId } from '@/services/ids';

const STEPS = { kg: 0.1, lb: 0.2 };

type Props = {
  /** The entry to edit. Without one, the sheet adds an entry. */
  entry?: BodyWeight;
  onClose: () => void;
};

export function WeighInSheet({ entry, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const athleteId = useUser().id;
  const { bodyWeights } = useRepositories();
  const latest = useLatestWeighIn(athleteId);

  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(weighInSchema(format.unit)),
    defaultValues: {
      date: entry?.date ?? today,
      weightKg: format.weightInput((entry ?? latest)?.weightKg),
    },
  });
  const { isDirty, dirtyFields } = formState;
  const { value: date, onChange: setDate } = useController({ control, name: 'date' }).field;
  const replaced = useBodyWeights(athleteId, { from: date, to: date }).data?.find(
    (other) => other.date === date && other.id !== entry?.id,
  );

  const save = useMutation({
    mutationFn: (typed: WeighIn) =>
      bodyWeights.save({
        id: entry?.id ?? newId(),
        athleteId,
        date: typed.date,
        // A weight from the other unit is shown rounded, which must not change it.
        weightKg: entry && !dirtyFields.weightKg ? entry.weightKg : typed.weightKg,
      }),
    onSuccess: onClose,
  });
  const remove = useMutation({ mutationFn: bodyWeights.remove, onSuccess: onClose });
  const submit = handleSubmit((typed) => save.mutate(typed));

  async function askToRemove(doomed: BodyWeight): Promise<void> {
    const isSure = await confirm({
      title: t('progress.bodyLog.deleteTitle'),
      message: t('progress.bodyLog.deleteMessage', {
        weight: format.weight(doomed.weightKg),
        day: format.day(doomed.date),
      }),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isSure) remove.mutate(doomed);
  }

  return (
    <Sheet
      title={t(entry ? 'progress.bodyLog.edit' : 'progress.bodyLog.add')}
      footer={
        <>
          <Button
            size="lg"
            label={t('common.save')}
            busy={save.isPending}
            onPress={() => submit()}
          />
          {entry && (
            <Button
              variant="ghost"
              tone="danger"
              icon="trash-outline"
              label={t('progress.bodyLog.delete')}
              onPress={() => askToRemove(entry)}
            />
          )}
        </>
      }
      hasEdits={isDirty}
      onClose={onClose}
    >
      <FormStepper
        decimal
        control={control}
        name="weightKg"
        label={t('progress.bodyLog.weight', { unit: format.unit })}
        step={STEPS[format.unit]}
        min={fromKg(RANGES.bodyWeight.min, format.unit)}
        onSubmitEditing={() => submit()}
      />
      <DayField label={t('progress.bodyLog.date')} value={date} max={today} onChange={setDate} />
      {replaced && save.isIdle && (
        <Banner
          message={t('progress.bodyLog.replaces', { weight: format.weight(replaced.weightKg) })}
        />
      )}
    </Sheet>
  );
}
