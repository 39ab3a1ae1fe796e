import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressPanel, WeighInSheet } from '@/components/progress';
import { Button, Row, Screen } from '@/components/ui';
import { useUser } from '@/hooks/useUser';

import { WeekHero } from './WeekHero';

export function ProgressScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const [isWeighingIn, setWeighingIn] = useState(false);

  return (
    <Screen back={user.role === 'coach'} title={t('progress.title')}>
      <WeekHero athleteId={user.id} />
      <Row gap="md" align="stretch">
        <Button
          grow
          variant="secondary"
          icon="time-outline"
          label={t('progress.history.title')}
          onPress={() => router.push('/history')}
        />
        <Button
          grow
          variant="secondary"
          icon="scale-outline"
          label={t('progress.bodyLog.title')}
          onPress={() => router.push('/body-log')}
        />
      </Row>
      <ProgressPanel athleteId={user.id} onLogWeight={() => setWeighingIn(true)} />
      {isWeighingIn && <WeighInSheet onClose={() => setWeighingIn(false)} />}
    </Screen>
  );
}
