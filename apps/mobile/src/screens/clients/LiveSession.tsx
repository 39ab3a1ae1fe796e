import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SetDigest } from '@/components/coaching';
import { Button, Card, Column, Row, Text } from '@/components/ui';
import { useExercises } from '@/hooks/useExercises';
import { useFormat } from '@/hooks/useFormat';
import { useActiveSession } from '@/hooks/useSessionLogs';

/** The session that a client is in the middle of, set by set as it is logged. */
export function LiveSession({ athleteId }: { athleteId: string }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { byId } = useExercises(athleteId);
  const { data: log } = useActiveSession(athleteId);
  if (!log) return null;

  const { session, sets } = log;

  return (
    <Card role="group" aria-label={t('coach.roster.trainingNow')}>
      <Row align="flex-start">
        <Column grow gap="xxs">
          <Text variant="overline" tone="success">
            {t('common.status.in_progress')}
          </Text>
          <Text variant="title">{session.name || t('common.workout')}</Text>
          <Text
            variant="caption"
            tone="muted"
          >{`${format.nearDay(session.date)}, ${format.time(session.startedAt)} · ${t('home.setsLogged', { count: sets.length })}`}</Text>
        </Column>
        <Button
          size="sm"
          variant="quiet"
          label={t('home.open')}
          onPress={() =>
            router.push({ pathname: '/session/[id]', params: { id: session.id, athleteId } })
          }
        />
      </Row>
      <SetDigest log={log} exerciseOf={byId} />
    </Card>
  );
}
