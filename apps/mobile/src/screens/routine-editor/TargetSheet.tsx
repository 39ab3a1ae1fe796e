import { zodResolver } from '@hookform/resolvers/zod';
import { PLATE_STEP, TARGET_KINDS, type SetTarget } from '@rackside/domain/routine';
import { RANGES } from '@rackside/domain/validation';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FormStepper, FormTextField, Row, Segmented, Sheet, Toggle } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';

import { LOAD_BASES, targetRule, targetValues, type TargetContext } from './targetForm';

type Props = TargetContext & {
  title: string;
  onSave: (sets: SetTarget[]) => void;
  onClose: () => void;
};

/** Everything that quick entry can say about a run of sets, as a form. */
export function TargetSheet({ title, onSave, onClose, ...context }: Props): ReactElement {
  const { t } = useTranslation();
  const { unit } = useFormat();
  const { control, setValue, handleSubmit, formState } = useForm({
    defaultValues: targetValues(context, unit),
    resolver: zodResolver(targetRule(context, unit)),
  });
  const [kind, amrap, basis] = useWatch({ control, name: ['kind', 'amrap', 'basis'] });
  const isTimed = context.tracking === 'timed';

  function save(sets: SetTarget[]): void {
    onSave(sets);
    onClose();
  }

  return (
    <Sheet
      title={title}
      hasEdits={formState.isDirty}
      onClose={onClose}
      footer={
        <Row>
          {context.run.count > 0 && (
            <Button variant="danger" label={t('common.remove')} onPress={() => save([])} />
          )}
          <Button grow label={t('common.done')} onPress={handleSubmit(save)} />
        </Row>
      }
    >
      <Segmented
        label={t('routines.sets.kind')}
        options={TARGET_KINDS.map((value) => ({ value, label: t(`common.setKind.${value}`) }))}
        value={kind}
        onChange={(value) => setValue('kind', value)}
      />
      <Row align="flex-start">
        <FormStepper
          grow
          control={control}
          name="count"
          label={t('routines.editor.sets')}
          min={1}
          max={context.maxCount}
        />
        {isTimed ? (
          <FormStepper
            grow
            control={control}
            name="amount"
            label={t('routines.editor.seconds')}
            step={5}
            min={5}
          />
        ) : (
          <FormStepper
            grow
            control={control}
            name="amount"
            label={t('routines.editor.reps')}
            {...RANGES.reps}
          />
        )}
      </Row>
      <Row align="flex-start">
        <FormTextField
          grow
          control={control}
          name="rpe"
          label={t('routines.sets.rpe')}
          placeholder={t('routines.sets.optional')}
          inputMode="decimal"
        />
        {!isTimed && (
          <FormTextField
            grow
            control={control}
            name="repsMax"
            label={t('routines.sets.repsMax')}
            placeholder={t('routines.sets.optional')}
            inputMode="numeric"
          />
        )}
      </Row>
      <Toggle
        label={t(isTimed ? 'routines.sets.asLong' : 'routines.sets.amrap')}
        value={amrap}
        onChange={(value) => setValue('amrap', value)}
      />
      <Segmented
        label={t('routines.sets.basisLabel')}
        options={LOAD_BASES.map((value) => ({ value, label: t(`routines.sets.basis.${value}`) }))}
        value={basis}
        onChange={(value) => setValue('basis', value)}
      />
      {basis === 'load' ? (
        <FormStepper
          key={basis}
          decimal
          control={control}
          name={basis}
          label={t(`routines.editor.load.${context.tracking}`, { unit })}
          step={PLATE_STEP[unit]}
        />
      ) : (
        <FormStepper
          key={basis}
          decimal
          control={control}
          name={basis}
          label={t('routines.sets.percentage')}
          step={2.5}
          max={RANGES.percent.max}
        />
      )}
    </Sheet>
  );
}
