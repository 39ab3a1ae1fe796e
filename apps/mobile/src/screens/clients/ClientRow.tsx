import type { AdherencePeriod } from '@rackside/domain/review';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar, Column, CountBadge, ListRow, Meter, Row, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';

import { AttentionReasons } from './AttentionReasons';
import type { Client } from './rosterLines';

export const ADHERENCE_DAYS: AdherencePeriod = 30;

type Props = { client: Client; selected: boolean; onPress: () => void };

export function ClientRow({ client: { link, summary }, selected, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const name = link.athleteName;
  if (!summary)
    return (
      <ListRow
        title={name}
        leading={<Avatar name={name} />}
        selected={selected}
        onPress={onPress}
      />
    );

  const { attention, lastSessionDate, trainingNow, unreadComments } = summary;
  const { done, due } = summary.adherence[ADHERENCE_DAYS];

  const lastSeen = (): string => {
    if (trainingNow) return t('coach.roster.trainingNow');
    if (!lastSessionDate) return t('coach.roster.noSessions');
    if (lastSessionDate === today) return t('coach.roster.lastSessionToday');
    return t('coach.roster.lastSession', { day: format.day(lastSessionDate) });
  };

  return (
    <ListRow
      title={name}
      leading={<Avatar name={name} tone={attention.length > 0 ? 'accent' : 'neutral'} />}
      subtitle={
        <>
          <AttentionReasons reasons={attention} />
          <Text
            variant={trainingNow ? 'captionStrong' : 'caption'}
            tone={trainingNow ? 'success' : 'muted'}
          >
            {lastSeen()}
          </Text>
        </>
      }
      trailing={
        <Row>
          {unreadComments > 0 && (
            <CountBadge
              count={unreadComments}
              label={t('coach.roster.unread', { count: unreadComments })}
            />
          )}
          {attention.length === 0 && due > 0 && (
            <Column gap="xxs" style={styles.adherence}>
              <Text variant="numeral" align="right">
                {format.percent(done / due)}
              </Text>
              <Meter fraction={done / due} />
            </Column>
          )}
        </Row>
      }
      selected={selected}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  adherence: { minWidth: 52 },
});
