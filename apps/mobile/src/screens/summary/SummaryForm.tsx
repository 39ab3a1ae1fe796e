import { zodResolver } from '@hookform/resolvers/zod';
import { isToDo, stepsOf } from '@rackside/domain/player';
import { sessionSchema, type SessionLog } from '@rackside/domain/session';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RecoveryField, SorenessField } from '@/components/checkIn';
import { RecordList } from '@/components/progress';
import { Banner, Button, FormTextField, Screen, Section, toast } from '@/components/ui';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useEndWorkout, type CheckIn } from '@/hooks/useEndWorkout';
import { useExercises } from '@/hooks/useExercises';
import { useSessionRecords } from '@/hooks/useSessionRecords';

import { SummaryHero } from './SummaryHero';

const resolver = zodResolver(
  sessionSchema.pick({ recovery: true, soreness: true, notes: true }).required(),
);
const NOTHING_SAID: CheckIn = { recovery: null, soreness: [], notes: '' };

export function SummaryForm({ log }: { log: SessionLog }): ReactElement {
  const { t } = useTranslation();
  const { byId } = useExercises();
  const records = useSessionRecords(log);
  const { finish } = useEndWorkout();
  const [finishedAt] = useState(Date.now);

  const { control, handleSubmit, formState } = useForm({ defaultValues: NOTHING_SAID, resolver });
  useDiscardGuard(formState.isDirty);
  const saving = useMutation({
    mutationFn: (checkIn: CheckIn) => finish(log, { ...checkIn, at: finishedAt }),
    onSuccess: () => toast.success(t('player.summary.saved')),
  });
  const save = handleSubmit((checkIn) => saving.mutate(checkIn));

  const { snapshot } = log.session;
  const setsLeft = snapshot ? stepsOf(snapshot, log.sets).filter(isToDo).length : 0;
  const trained = log.sets.flatMap(({ exerciseId }) => byId(exerciseId)?.primaryMuscle ?? []);

  return (
    <Screen
      back
      title={t('player.summary.title')}
      footer={
        <Button
          size="lg"
          label={t('player.summary.save')}
          busy={saving.isPending}
          onPress={() => save()}
        />
      }
    >
      <SummaryHero log={log} finishedAt={finishedAt} exerciseOf={byId} />
      {setsLeft > 0 && <Banner message={t('player.summary.setsLeft', { count: setsLeft })} />}
      {records.length > 0 && (
        <Section title={t('player.summary.records', { count: records.length })}>
          <RecordList records={records} exerciseOf={byId} />
        </Section>
      )}
      <Controller
        control={control}
        name="recovery"
        render={({ field }) => <RecoveryField value={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={control}
        name="soreness"
        render={({ field }) => (
          <SorenessField trained={trained} value={field.value} onChange={field.onChange} />
        )}
      />
      <Section title={t('player.summary.notes')}>
        <FormTextField
          multiline
          hideLabel
          control={control}
          name="notes"
          label={t('player.summary.notes')}
          placeholder={t('player.summary.notesPrompt')}
        />
      </Section>
    </Screen>
  );
}
