import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow } from '@/components/ui';
import { useCoachLinks } from '@/hooks/useCoachLinks';

/** Shown until the athlete has a coach. Settings can always add another. */
export function LinkCoachRow(): ReactElement | null {
  const { t } = useTranslation();
  const { coaches, isLoading } = useCoachLinks();
  if (isLoading || coaches.length > 0) return null;
  return (
    <ListCard>
      <ListRow
        icon="qr-code-outline"
        title={t('home.linkCoach')}
        subtitle={t('home.linkCoachHint')}
        onPress={() => router.push('/link-coach')}
      />
    </ListCard>
  );
}
