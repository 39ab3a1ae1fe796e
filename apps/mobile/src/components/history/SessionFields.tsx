import type { SetLog } from '@rackside/domain/session';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DayField } from '@/components/calendar';
import { RecoveryField, SorenessField } from '@/components/checkIn';
import { FormTextField } from '@/components/ui';
import { useExercises } from '@/hooks/useExercises';
import { useToday } from '@/hooks/useToday';

import type { SessionForm } from './useSessionForm';

type Props = Pick<SessionForm, 'control'>;

/** A session's name, date and length. */
export function SessionFactFields({ control }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { value: date, onChange: setDate } = useController({ control, name: 'date' }).field;
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('progress.session.name')}
        placeholder={t('common.workout')}
      />
      <DayField label={t('progress.session.date')} value={date} max={today} onChange={setDate} />
      <FormTextField
        control={control}
        name="minutes"
        label={t('progress.session.minutes')}
        placeholder={t('progress.session.optional')}
        inputMode="numeric"
      />
    </>
  );
}

/** A session's recovery, soreness and notes. Soreness asks first about what `sets` worked. */
export function SessionFeelFields({ control, sets }: Props & { sets: SetLog[] }): ReactElement {
  const { t } = useTranslation();
  const { byId } = useExercises();
  const { value: recovery, onChange: setRecovery } = useController({
    control,
    name: 'recovery',
  }).field;
  const { value: soreness, onChange: setSoreness } = useController({
    control,
    name: 'soreness',
  }).field;
  return (
    <>
      <RecoveryField value={recovery} onChange={setRecovery} />
      <SorenessField
        trained={sets.flatMap(({ exerciseId }) => byId(exerciseId)?.primaryMuscle ?? [])}
        value={soreness}
        onChange={setSoreness}
      />
      <FormTextField multiline control={control} name="notes" label={t('progress.report.notes')} />
    </>
  );
}
