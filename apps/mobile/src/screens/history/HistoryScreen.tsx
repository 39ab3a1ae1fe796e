import type { Session, SessionLog } from '@rackside/domain/session';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ClientGate } from '@/components/coaching';
import { MonthlyList, NoSessions, SessionCard } from '@/components/history';
import { IconButton, Loaded, Screen } from '@/components/ui';
import { useAthlete } from '@/hooks/useRows';
import { useSessionHistory } from '@/hooks/useSessionLogs';
import { useUser } from '@/hooks/useUser';
import { spacing } from '@/theme';

const sessionOf = (log: SessionLog): Session => log.session;

export function HistoryScreen({ athleteId }: { athleteId: string }): ReactElement {
  const { t } = useTranslation();
  const isOwn = useUser().id === athleteId;
  const { data: athlete } = useAthlete(athleteId);
  const history = useSessionHistory(athleteId);

  const showOlder = (): void => {
    if (history.hasNextPage) void history.fetchNextPage({ cancelRefetch: false });
  };

  return (
    <Screen
      back
      scroll={false}
      title={t('progress.history.title')}
      subtitle={isOwn ? undefined : athlete?.displayName}
      actions={
        isOwn &&
        Boolean(history.data?.length) && (
          <IconButton
            round
            icon="add"
            variant="secondary"
            tone="accent"
            label={t('progress.history.add')}
            onPress={() => router.push('/past-session')}
          />
        )
      }
    >
      <ClientGate athleteId={athleteId}>
        <Loaded query={history}>
          {(logs) =>
            logs.length === 0 ? (
              <NoSessions athleteId={athleteId} />
            ) : (
              <MonthlyList
                entries={logs}
                rowOf={sessionOf}
                summarize={(ofMonth) => t('progress.history.sessions', { count: ofMonth.length })}
                renderEntry={(log, [newest]) => (
                  <View style={log !== newest && styles.apart}>
                    <SessionCard log={log} />
                  </View>
                )}
                onEndReached={showOlder}
              />
            )
          }
        </Loaded>
      </ClientGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  apart: { paddingTop: spacing.sm },
});
