import type { SessionLog, SetLog } from '@rackside/domain/session';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClientGate, SessionComments } from '@/components/coaching';
import { EditableReport, SessionReport } from '@/components/history';
import { CorrectSetSheet } from '@/components/set';
import { Button, EmptyState, Loaded, Screen } from '@/components/ui';
import { useExercises } from '@/hooks/useExercises';
import { useRepositories } from '@/hooks/useRepositories';
import { useAthlete } from '@/hooks/useRows';
import { useSessionLog } from '@/hooks/useSessionLogs';
import { useSessionRecords } from '@/hooks/useSessionRecords';
import { useUser } from '@/hooks/useUser';

import { SessionHero } from './SessionHero';
import { SessionMenu } from './SessionMenu';

type Props = { id: string; athleteId: string };

export function SessionScreen({ id, athleteId }: Props): ReactElement {
  const { t } = useTranslation();
  const isOwn = useUser().id === athleteId;
  const { data: athlete } = useAthlete(athleteId);
  const query = useSessionLog(athleteId, id);
  const editable = isOwn && query.data?.session.endedAt ? query.data : undefined;

  return (
    <Screen
      back
      title={t('progress.session.title')}
      subtitle={isOwn ? editable && t('progress.session.tapToCorrect') : athlete?.displayName}
      actions={editable && <SessionMenu log={editable} />}
      footer={
        isOwn &&
        query.data?.session.endedAt === null && (
          <Button
            icon="play"
            label={t('progress.session.resume')}
            onPress={() => router.push('/player')}
          />
        )
      }
    >
      <ClientGate athleteId={athleteId}>
        <Loaded query={query}>
          {(log) =>
            log ? (
              <SessionDetail log={log} isEditable={log === editable} />
            ) : (
              <EmptyState
                icon="time-outline"
                title={t('progress.session.goneTitle')}
                message={t('progress.session.gone')}
              >
                <Button
                  variant="secondary"
                  label={t('progress.session.openHistory')}
                  onPress={() => router.replace({ pathname: '/history', params: { athleteId } })}
                />
              </EmptyState>
            )
          }
        </Loaded>
      </ClientGate>
    </Screen>
  );
}

function SessionDetail({
  log,
  isEditable,
}: {
  log: SessionLog;
  isEditable: boolean;
}): ReactElement {
  const { athleteId } = log.session;
  const { byId } = useExercises(athleteId);
  const [correcting, setCorrecting] = useState<SetLog | null>(null);
  const { setLogs } = useRepositories();
  const report = {
    log,
    exerciseOf: byId,
    records: useSessionRecords(log),
    onPressExercise: (id: string) =>
      router.push({ pathname: '/exercise/[id]', params: { id, athleteId } }),
  };

  return (
    <>
      <SessionHero log={log} />
      {isEditable ? (
        <EditableReport {...report} onAdd={setLogs.save} onCorrect={setCorrecting} />
      ) : (
        <SessionReport {...report} />
      )}
      <SessionComments athleteId={athleteId} sessionId={log.session.id} />
      {correcting && (
        <CorrectSetSheet
          set={correcting}
          exercise={byId(correcting.exerciseId)}
          onClose={() => setCorrecting(null)}
        />
      )}
    </>
  );
}
