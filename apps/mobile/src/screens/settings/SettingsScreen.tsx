import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, Text } from '@/components/ui';

import { AccountSection } from './AccountSection';
import { CoachingSection } from './CoachingSection';
import { DataSection } from './DataSection';
import { Identity } from './Identity';
import { TrainingSection } from './TrainingSection';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.title')}>
      <Identity />
      <TrainingSection />
      <CoachingSection />
      <DataSection />
      <AccountSection />
      <Text variant="caption" tone="muted" align="center">
        {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </Screen>
  );
}
