import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CoachCode } from '@/components/coaching';
import {
  Banner,
  Button,
  CardSlice,
  CountBadge,
  EmptyState,
  ListCard,
  ListRow,
  LoadingState,
  Screen,
  SearchField,
  SectionHeading,
} from '@/components/ui';
import { useCoachLinks } from '@/hooks/useCoachLinks';
import { useRoster } from '@/hooks/useRoster';
import { useToday } from '@/hooks/useToday';
import { spacing } from '@/theme';

import { ADHERENCE_DAYS, ClientRow } from './ClientRow';
import { clientsNamed, rosterLines, type RosterLine } from './rosterLines';

type Props = { chosenId?: string; onOpen: (athleteId: string) => void };

export function Roster({ chosenId, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { clients, isLoading } = useCoachLinks();
  const { data: summaries, isError } = useRoster();
  const [search, setSearch] = useState('');

  const title = t('coach.roster.title');
  const shareButton = (
    <Button
      size="sm"
      variant="secondary"
      icon="qr-code-outline"
      label={t('coach.shareCode.title')}
      onPress={() => router.push('/share-code')}
    />
  );

  if (isLoading)
    return (
      <Screen title={title}>
        <LoadingState />
      </Screen>
    );
  if (clients.length === 0) {
    return (
      <Screen title={title} actions={shareButton}>
        <EmptyState
          icon="people-outline"
          title={t('coach.roster.empty')}
          message={t('coach.roster.emptyDetail')}
        />
        <CoachCode />
      </Screen>
    );
  }

  const matches = clientsNamed(search, clients);
  const trainedToday = summaries?.filter(({ lastSessionDate }) => lastSessionDate === today).length;
  const toReview = summaries?.reduce((sum, { unreviewedSessions }) => sum + unreviewedSessions, 0);
  const unread = summaries?.reduce((sum, { unreadComments }) => sum + unreadComments, 0);

  const renderLine = ({ item: line }: { item: RosterLine }): ReactElement => {
    if (line.type === 'client') {
      const { athleteId } = line.client.link;
      return (
        <CardSlice isFirst={line.isFirst} isLast={line.isLast}>
          <ClientRow
            client={line.client}
            selected={athleteId === chosenId}
            onPress={() => onOpen(athleteId)}
          />
        </CardSlice>
      );
    }
    return (
      <View style={styles.heading}>
        <SectionHeading
          title={t(`coach.roster.${line.group}`)}
          badge={
            line.group === 'needsAttention' && (
              <CountBadge
                count={line.count}
                label={t('coach.roster.clients', { count: line.count })}
              />
            )
          }
          aside={line.group === 'onTrack' && t('coach.roster.adherence', { count: ADHERENCE_DAYS })}
        />
      </View>
    );
  };

  return (
    <Screen
      scroll={false}
      title={title}
      subtitle={[
        t('coach.roster.active', { count: clients.length }),
        trainedToday && t('coach.roster.trainedToday', { count: trainedToday }),
      ]
        .filter(Boolean)
        .join(' · ')}
      actions={shareButton}
    >
      <SearchField label={t('coach.roster.search')} value={search} onChangeText={setSearch} />
      {isError && <Banner icon="cloud-offline-outline" message={t('coach.roster.stale')} />}
      <FlashList
        data={rosterLines(matches, summaries)}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={renderLine}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          search === '' ? (
            <ListCard>
              <ListRow
                icon="checkmark-done"
                tone={toReview || unread ? 'accent' : 'neutral'}
                title={
                  toReview === undefined
                    ? t('coach.review.title')
                    : t('coach.review.toReview', { count: toReview })
                }
                subtitle={unread ? t('coach.roster.unread', { count: unread }) : undefined}
                onPress={() => router.push('/review')}
              />
            </ListCard>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            tone="neutral"
            title={t('coach.roster.noMatch')}
            message={t('coach.roster.noMatchDetail')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: spacing.xl },
  heading: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
