import {
  blankSession,
  pastSessionLog,
  type SessionDetails,
  type SetLog,
} from '@rackside/domain/session';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EditableReport,
  SessionFactFields,
  SessionFeelFields,
  useSessionForm,
} from '@/components/history';
import { SetSheet } from '@/components/set';
import { Button, Card, FieldError, Screen, Section, toast } from '@/components/ui';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useExercises } from '@/hooks/useExercises';
import { useHistoryEdits } from '@/hooks/useHistoryEdits';
import { useUser } from '@/hooks/useUser';
import { newId } from '@/services/ids';

export function PastSessionScreen(): ReactElement {
  const { t } = useTranslation();
  const athleteId = useUser().id;
  const { byId } = useExercises();
  const history = useHistoryEdits();

  const [session] = useState(() => blankSession({ id: newId(), athleteId }, new Date()));
  const [sets, setSets] = useState<SetLog[]>([]);
  const [correcting, setCorrecting] = useState<SetLog | null>(null);
  const { control, handleSubmit, formState } = useSessionForm(session);
  const leave = useDiscardGuard(formState.isDirty || sets.length > 0);

  const keepSet = (set: SetLog): void =>
    setSets((before) => [...new Map([...before, set].map((each) => [each.id, each])).values()]);
  const removeSet = (set: SetLog): void => {
    setSets(sets.filter(({ id }) => id !== set.id));
    setCorrecting(null);
  };

  const save = useMutation({
    mutationFn: (details: SessionDetails) =>
      history.add(pastSessionLog({ session, sets }, details)),
    onSuccess: () => {
      toast.success(t('progress.pastSession.saved'));
      leave(() => router.replace({ pathname: '/session/[id]', params: { id: session.id } }));
    },
  });
  const submit = handleSubmit((details) => sets.length > 0 && save.mutate(details));

  return (
    <Screen
      back
      title={t('progress.pastSession.title')}
      subtitle={t('progress.pastSession.subtitle')}
      footer={
        <>
          {formState.isSubmitted && sets.length === 0 && (
            <FieldError message={t('progress.pastSession.needsSet')} />
          )}
          <Button
            label={t('progress.pastSession.save')}
            busy={save.isPending}
            onPress={() => submit()}
          />
        </>
      }
    >
      <Card>
        <SessionFactFields control={control} />
      </Card>
      <Section title={t('progress.pastSession.exercises')}>
        <EditableReport
          log={{ session, sets }}
          exerciseOf={byId}
          onAdd={keepSet}
          onCorrect={setCorrecting}
        />
      </Section>
      {sets.length > 0 && <SessionFeelFields control={control} sets={sets} />}
      {correcting && (
        <SetSheet
          asksKind
          title={t('player.set.correct')}
          subtitle={byId(correcting.exerciseId)?.name}
          exercise={byId(correcting.exerciseId)}
          lift={correcting}
          footer={
            <Button
              variant="ghost"
              tone="danger"
              icon="trash-outline"
              label={t('progress.pastSession.removeSet')}
              onPress={() => removeSet(correcting)}
            />
          }
          onSave={(lift) => keepSet({ ...correcting, ...lift })}
          onClose={() => setCorrecting(null)}
        />
      )}
    </Screen>
  );
}
