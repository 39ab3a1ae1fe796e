import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column, EmptyState, Row } from '@/components/ui';
import { useCoachLinks } from '@/hooks/useCoachLinks';
import { themedStyles, useIsDesk } from '@/theme';

import { ClientDetail } from './ClientDetail';
import { Roster } from './Roster';

/** The Roster, and at a desk the chosen client beside it. */
export function ClientsScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isDesk = useIsDesk();
  const { clients } = useCoachLinks();
  const [chosenId, choose] = useState<string>();

  if (!isDesk || clients.length === 0)
    return <Roster onOpen={(id) => router.push(`/client/${id}`)} />;

  return (
    <Row grow gap="none" align="stretch" style={styles.desk}>
      <View style={styles.list}>
        <Roster chosenId={chosenId} onOpen={choose} />
      </View>
      {chosenId ? (
        <ClientDetail
          key={chosenId}
          athleteId={chosenId}
          besideRoster
          onLeave={() => choose(undefined)}
        />
      ) : (
        <Column grow justify="center">
          <EmptyState
            icon="people-outline"
            title={t('coach.roster.choose')}
            message={t('coach.roster.chooseDetail')}
          />
        </Column>
      )}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  desk: { backgroundColor: colors.page },
  list: { width: 410, borderRightWidth: 1, borderRightColor: colors.border },
}));
