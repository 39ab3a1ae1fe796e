import type { SessionLog } from '@rackside/domain/session';
import { useKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { Button, Screen } from '@/components/ui';
import type { Exercises } from '@/hooks/useExercises';
import { useSetRest } from '@/hooks/useRest';

import { CompletedSets } from './CompletedSets';
import { ProgressDock } from './ProgressDock';
import { SessionClock } from './SessionClock';
import { Stage } from './Stage';
import { useDiscardWorkout } from './useDiscardWorkout';
import { usePlayer } from './usePlayer';

type Props = { log: SessionLog; exerciseOf: Exercises['byId'] };

export function Workout({ log, exerciseOf }: Props): ReactElement {
  const { t } = useTranslation();
  const player = usePlayer(log, exerciseOf);
  const page = useRef<ScrollView>(null);
  const setRest = useSetRest();
  const discard = useDiscardWorkout(log);
  // A browser may refuse the lock, and then there is none to release.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  function finish(): void {
    if (log.sets.length === 0) return discard();
    setRest(null);
    router.navigate('/summary');
  }

  return (
    <Screen
      back
      scrollRef={page}
      header={<SessionClock log={log} />}
      actions={
        <Button
          size="sm"
          variant="secondary"
          tone="accent"
          label={t('player.finish')}
          onPress={finish}
        />
      }
      footer={player.steps.length > 0 && <ProgressDock player={player} onDiscard={discard} />}
    >
      <Stage player={player} page={page} onFinish={finish} />
      <CompletedSets player={player} />
    </Screen>
  );
}
