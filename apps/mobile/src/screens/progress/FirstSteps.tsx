import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, Hero, Text } from '@/components/ui';

export function FirstSteps(): ReactElement {
  const { t } = useTranslation();
  return (
    <Hero>
      <Column gap="xs">
        <Text variant="title">{t('progress.firstSteps.title')}</Text>
        <Text tone="muted">{t('progress.firstSteps.message')}</Text>
      </Column>
      <Button label={t('progress.firstSteps.action')} onPress={() => router.navigate('/')} />
    </Hero>
  );
}
