import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, Hero, LoadingState, Text } from '@/components/ui';
import { useCoachLinks } from '@/hooks/useCoachLinks';
import { useSyncStatus } from '@/hooks/useSyncStatus';

export function Welcome(): ReactElement {
  const { t } = useTranslation();
  const hasCoach = useCoachLinks().coaches.length > 0;
  const { online, firstPullDone } = useSyncStatus();

  // On a new device, an old account looks like a new one until its data arrives.
  if (online && !firstPullDone) return <LoadingState rows={2} />;

  return (
    <Hero gap="lg">
      <Column gap="xs">
        <Text variant="overline" tone="accent">
          {t('home.welcome.overline')}
        </Text>
        <Text variant="headline">{t('home.welcome.title')}</Text>
        <Text tone="muted">
          {t(hasCoach ? 'home.welcome.linkedMessage' : 'home.welcome.message')}
        </Text>
      </Column>
      <Column gap="sm">
        <Button
          icon="add"
          label={t('home.welcome.create')}
          onPress={() => router.push('/routine/new')}
        />
        {!hasCoach && (
          <Button
            variant="quiet"
            icon="qr-code-outline"
            label={t('home.linkCoach')}
            onPress={() => router.push('/link-coach')}
          />
        )}
        <Button
          variant="quiet"
          icon="calendar-outline"
          label={t('home.welcome.starter')}
          onPress={() => router.push('/starter-programs')}
        />
      </Column>
    </Hero>
  );
}
