import type { SessionLog } from '@rackside/domain/session';
import { useKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { Button, Screen } from '@/components/ui';
import type { Exercises } from '@/hooks/useExercises';
import { useSetRest, type RunningRest } from '@/hooks/useRest';

import { CompletedSets } from './CompletedSets';
import { ProgressDock } from './ProgressDock';
import { SessionClock } from './SessionClock';
import { Stage } from './Stage';
import { useDiscardWorkout } from './useDiscardWorkout';
import { usePlayer } from './usePlayer';

type Props = { log: SessionLog; rest: RunningRest | null; exerciseOf: Exercises['byId'] };

export function Workout({ log, rest, exerciseOf }: Props): ReactElement {
  const { t } = useTranslation();
  const player = usePlayer(log, exerciseOf);
  const setRest = useSetRest();
  const discard = useDiscardWorkout(log);
  // A browser may refuse the lock, and then there is none to release.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const page = useRef<ScrollView>(null);
  const currentItemId = player.current?.item.id;
  const restStart = rest?.startedAt;
  useEffect(() => {
    page.current?.scrollTo({ y: 0, animated: false });
  }, [currentItemId, restStart]);

  // Skipping all that was left leaves nothing to rest for.
  const isRestIdle = rest !== null && player.current === null;
  useEffect(() => {
    if (isRestIdle) setRest(null);
  }, [isRestIdle, setRest]);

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
      <Stage player={player} rest={rest} onFinish={finish} />
      <CompletedSets player={player} />
    </Screen>
  );
}
