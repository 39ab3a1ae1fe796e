import { router, useIsFocused } from 'expo-router';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressPanel, WeighInSheet } from '@/components/progress';
import { Button, Row, Screen } from '@/components/ui';
import { useTrainedExercises } from '@/hooks/usePerformances';
import { useActiveSession } from '@/hooks/useSessionLogs';
import { useUser } from '@/hooks/useUser';

import { FirstSteps } from './FirstSteps';
import { WeekHero } from './WeekHero';

export function ProgressScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const isInView = useIsFocused();
  const isTraining = Boolean(useActiveSession(user.id).data);

  // The tab stays mounted behind the Player, where every logged set would redraw its charts.
  return (
    <Screen back={user.role === 'coach'} title={t('progress.title')}>
      {(isInView || !isTraining) && <Overview />}
    </Screen>
  );
}

function Opening({ athleteId }: { athleteId: string }): ReactElement {
  const { data: trained } = useTrainedExercises(athleteId);
  return trained?.length === 0 ? <FirstSteps /> : <WeekHero athleteId={athleteId} />;
}

const Overview = memo(function Overview(): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const [isWeighingIn, setWeighingIn] = useState(false);

  return (
    <>
      <Opening athleteId={user.id} />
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
    </>
  );
});
