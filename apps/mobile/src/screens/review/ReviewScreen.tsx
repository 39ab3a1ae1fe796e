import { FEED_FILTERS, type FeedEntry, type FeedFilter } from '@rackside/domain/review';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, EmptyState, Loaded, Screen, Segmented } from '@/components/ui';
import { useCoachLinks } from '@/hooks/useCoachLinks';
import { useFeed } from '@/hooks/useRoster';
import { useScreenfulFirst } from '@/hooks/useScreenfulFirst';

import { FeedCard } from './FeedCard';

const CARDS_IN_VIEW = 2;

function Feed({ entries }: { entries: FeedEntry[] }): ReactElement[] {
  const shown = useScreenfulFirst(entries, CARDS_IN_VIEW);
  return shown.map((entry) => <FeedCard key={entry.session.id} entry={entry} />);
}

export function ReviewScreen(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<FeedFilter>('open');
  const feed = useFeed(filter);
  const linked = new Set(useCoachLinks().clients.map(({ athleteId }) => athleteId));
  const entries = feed.data?.filter(({ athleteId }) => linked.has(athleteId));

  return (
    <Screen back title={t('coach.review.title')} subtitle={t('coach.review.subtitle')}>
      <Segmented
        label={t('coach.review.show')}
        options={FEED_FILTERS.map((value) => ({ value, label: t(`coach.review.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
      {entries && feed.isError && (
        <Banner icon="cloud-offline-outline" message={t('coach.review.stale')} />
      )}
      <Loaded query={{ ...feed, data: entries }}>
        {(loaded) =>
          loaded.length === 0 ? (
            <EmptyState
              icon="checkmark-done"
              tone="success"
              title={t('coach.review.caughtUp')}
              message={t('coach.review.caughtUpDetail')}
            />
          ) : (
            <Feed entries={loaded} />
          )
        }
      </Loaded>
      {feed.hasNextPage && (
        <Button
          variant="secondary"
          label={t('coach.review.more')}
          busy={feed.isFetchingNextPage}
          onPress={() => feed.fetchNextPage()}
        />
      )}
    </Screen>
  );
}
