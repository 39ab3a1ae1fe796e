import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, Column, Field, FormTextField, Row, Select, Toggle } from '@/components/ui';

import { ImagesField } from './ImagesField';
import type { ExerciseFormState } from './useExerciseForm';
import { useExerciseOptions } from './useExerciseOptions';

export function ExerciseFields({ form }: { form: ExerciseFormState }): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const options = useExerciseOptions();
  const primary = useController({ control, name: 'primaryMuscle' });
  const equipment = useController({ control, name: 'equipment' });
  const tracking = useController({ control, name: 'tracking' }).field;
  const figure = useController({ control, name: 'figure' }).field;
  const paths = useWatch({ control, name: 'mediaUrls' });

  return (
    <Column gap="lg">
      <FormTextField control={control} name="name" label={t('library.editor.name')} />
      <Row align="flex-start">
        <Select
          grow
          label={t('library.editor.primaryMuscle')}
          placeholder={t('library.editor.choose')}
          options={options.muscles}
          value={primary.field.value}
          error={primary.fieldState.error?.message}
          onChange={primary.field.onChange}
        />
        <Select
          grow
          label={t('library.editor.equipment')}
          placeholder={t('library.editor.choose')}
          options={options.equipment}
          value={equipment.field.value}
          error={equipment.fieldState.error?.message}
          onChange={equipment.field.onChange}
        />
      </Row>
      <Select
        label={t('library.editor.tracking')}
        hint={t(`library.editor.trackingHint.${tracking.value}`)}
        options={options.trackings}
        value={tracking.value}
        onChange={tracking.onChange}
      />
      <SecondaryMuscles control={control} />
      <FormTextField
        multiline
        numberOfLines={5}
        control={control}
        name="instructions"
        label={t('library.editor.instructions')}
        hint={t('library.editor.instructionsHint')}
      />
      <ImagesField paths={paths} choice={form.images} />
      {form.figure && (
        <Toggle
          label={t('library.editor.keepFigure')}
          hint={t('library.editor.keepFigureHint')}
          value={Boolean(figure.value)}
          onChange={(keeps) => figure.onChange(keeps ? form.figure : null)}
        />
      )}
    </Column>
  );
}

function SecondaryMuscles({ control }: Pick<ExerciseFormState, 'control'>): ReactElement {
  const { t } = useTranslation();
  const { muscles } = useExerciseOptions();
  const primary = useWatch({ control, name: 'primaryMuscle' });
  const { value: chosen, onChange } = useController({
    control,
    name: 'secondaryMuscles',
  }).field;
  const label = t('library.editor.secondaryMuscles');

  return (
    <Field label={label}>
      <Row wrap role="group" aria-label={label}>
        {muscles
          .filter(({ value }) => value !== primary)
          .map((muscle) => {
            const others = chosen.filter((other) => other !== muscle.value);
            const isChosen = others.length < chosen.length;
            return (
              <Chip
                key={muscle.value}
                role="checkbox"
                label={muscle.label}
                selected={isChosen}
                onPress={() => onChange(isChosen ? others : [...others, muscle.value])}
              />
            );
          })}
      </Row>
    </Field>
  );
}
