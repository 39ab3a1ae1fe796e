import { zodResolver } from '@hookform/resolvers/zod';
import type { Exercise } from '@rackside/domain/exercise';
import {
  rackOf,
  smallestJump,
  suggestTrainingMax,
  TRAINING_MAX_SHARE,
} from '@rackside/domain/loading';
import { weightIn } from '@rackside/domain/units';
import { RANGES, typedNumber } from '@rackside/domain/validation';
import type { User } from '@rackside/domain/account';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, FormStepper, ListCard, ListRow } from '@/components/ui';
import { useTrackRecords } from '@/hooks/usePerformances';
import { useRepositories } from '@/hooks/useRepositories';
import { useToday } from '@/hooks/useToday';
import { formatFor } from '@/i18n/format';
import { newId } from '@/services/ids';

type Props = {
  athlete: User;
  exercise: Exercise;
  currentKg?: number;
  onSaved: (loadKg: number) => void;
};

/** Saves a training max. It is typed in the athlete's unit, also by a coach who uses the other. */
export function TrainingMaxForm({ athlete, exercise, currentKg, onSaved }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { trainingMaxes } = useRepositories();
  const rack = rackOf(athlete);
  const format = formatFor(rack.unit);
  const recent = useTrackRecords(athlete.id, [exercise.id]).data?.[exercise.id]?.recent;
  const suggestion = suggestTrainingMax(recent ?? [], exercise, rack, today);

  const { control, handleSubmit, setValue } = useForm({
    defaultValues: { load: format.weightInput(currentKg) },
    resolver: zodResolver(
      z.object({ load: typedNumber(weightIn('A training max', RANGES.trainingMax, rack.unit)) }),
    ),
  });
  const { mutate } = useMutation({
    mutationFn: (loadKg: number) =>
      trainingMaxes.save({ id: newId(), athleteId: athlete.id, exerciseId: exercise.id, loadKg }),
    onSuccess: ({ loadKg }) => onSaved(loadKg),
  });
  const save = handleSubmit(({ load }) => mutate(load));

  return (
    <>
      <FormStepper
        decimal
        control={control}
        name="load"
        label={t('player.maxes.field', { unit: rack.unit })}
        hint={
          suggestion
            ? undefined
            : t('player.maxes.hint', { share: format.percent(TRAINING_MAX_SHARE) })
        }
        step={smallestJump(exercise.equipment, rack)}
        onSubmitEditing={() => save()}
      />
      {suggestion && (
        <ListCard>
          <ListRow
            icon="bulb-outline"
            tone="accent"
            chevron={false}
            title={t('player.maxes.useSuggestion', { load: format.weight(suggestion.loadKg) })}
            subtitle={t('player.maxes.suggestionBasis', {
              share: format.percent(TRAINING_MAX_SHARE),
              oneRepMax: format.weight(suggestion.oneRepMaxKg, 1),
              lift: format.lift(suggestion.basis),
              day: format.day(suggestion.basis.date),
            })}
            onPress={() =>
              setValue('load', format.weightInput(suggestion.loadKg), { shouldValidate: true })
            }
          />
        </ListCard>
      )}
      <Button size="lg" label={t('player.maxes.save')} onPress={() => save()} />
    </>
  );
}
