import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow } from '@/components/ui';
import { useCoachLinks } from '@/hooks/useCoachLinks';
import { useRoster } from '@/hooks/useRoster';

/** A coach's way from their own training to their clients. */
export function CoachingRow(): ReactElement {
  const { t } = useTranslation();
  const count = useCoachLinks().clients.length;
  const flagged = useRoster().data?.filter(({ attention }) => attention.length > 0).length;
  const status = flagged === undefined ? undefined : t('home.needAttention', { count: flagged });
  return (
    <ListCard>
      <ListRow
        icon="people"
        tone={flagged || count === 0 ? 'accent' : 'neutral'}
        title={count > 0 ? t('coach.roster.clients', { count }) : t('home.firstClient')}
        subtitle={count > 0 ? status : t('home.firstClientHint')}
        onPress={() => router.navigate('/clients')}
      />
    </ListCard>
  );
}
