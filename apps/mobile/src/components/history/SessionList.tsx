import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, Loaded } from '@/components/ui';
import { useSessionHistory } from '@/hooks/useSessionLogs';

import { NoSessions } from './NoSessions';
import { SessionCard } from './SessionCard';

type Props = { athleteId: string; limit?: number };

/** An athlete's latest sessions, and the way to all of them. */
export function SessionList({ athleteId, limit = 5 }: Props): ReactElement {
  const { t } = useTranslation();
  const history = useSessionHistory(athleteId);

  return (
    <Loaded query={history}>
      {(logs) => (
        <Column>
          {logs.length === 0 && <NoSessions athleteId={athleteId} />}
          {logs.slice(0, limit).map((log) => (
            <SessionCard key={log.session.id} log={log} />
          ))}
          {(logs.length > limit || history.hasNextPage) && (
            <Button
              variant="secondary"
              label={t('progress.history.all')}
              onPress={() => router.push({ pathname: '/history', params: { athleteId } })}
            />
          )}
        </Column>
      )}
    </Loaded>
  );
}
