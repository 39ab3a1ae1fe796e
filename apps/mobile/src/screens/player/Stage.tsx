import type { Step } from '@rackside/domain/player';
import type { Performance } from '@rackside/domain/session';
import {
  memo,
  useDeferredValue,
  useEffect,
  useRef,
  type ReactElement,
  type RefObject,
} from 'react';
import type { ScrollView } from 'react-native';

import { Banner } from '@/components/ui';
import { useTrackRecords } from '@/hooks/usePerformances';
import { useRest, useSetRest } from '@/hooks/useRest';

import { CompleteSetSheet, type SheetOpener } from './CompleteSetSheet';
import { ExerciseHero } from './ExerciseHero';
import { NextSetCard } from './NextSetCard';
import { NoSetsLeft } from './NoSetsLeft';
import { RestHero } from './RestHero';
import { SetCard } from './SetCard';
import type { Player } from './usePlayer';
import { useRecordNews } from './useRecordNews';

type Props = { player: Player; page: RefObject<ScrollView | null>; onFinish: () => void };

/** What the athlete is doing now: lifting, resting, or done. */
export function Stage({ player, page, onFinish }: Props): ReactElement {
  const { current } = player;
  const { session } = player.log;
  const rest = useRest();
  // Changing between lifting and resting is a lot to draw, so the tap is answered first.
  const shownRest = useDeferredValue(rest);
  const setRest = useSetRest();
  const sheet = useRef<SheetOpener>(null);
  const record = useRecordNews(player);
  const exerciseIds = current?.group.map(({ exerciseId }) => exerciseId) ?? [];
  const { data: earlier, isPending } = useTrackRecords(session.athleteId, exerciseIds, session);
  const lastTime = current ? earlier?.[current.item.exerciseId]?.recent.at(-1) : undefined;

  useEffect(() => {
    page.current?.scrollTo({ y: 0, animated: false });
  }, [page, current?.item.id, shownRest?.startedAt]);

  // Skipping all that was left leaves nothing to rest for.
  const isRestIdle = Boolean(rest) && !current;
  useEffect(() => {
    if (isRestIdle) setRest(null);
  }, [isRestIdle, setRest]);

  return (
    <>
      {record && <Banner tone="accent" icon="trophy" message={record} />}
      {!current && <NoSetsLeft player={player} onFinish={onFinish} />}
      {current && shownRest && (
        <>
          <RestHero rest={rest ?? shownRest} isOver={!rest} />
          <NextSetCard player={player} step={current} lastTime={lastTime} />
        </>
      )}
      {current && !shownRest && (
        <Lifting
          player={player}
          step={current}
          lastTime={lastTime}
          isReady={!isPending}
          isUnderBanner={record !== null}
          sheet={sheet}
        />
      )}
      <CompleteSetSheet ref={sheet} exerciseOf={player.exerciseOf} />
    </>
  );
}

type LiftingProps = {
  player: Player;
  step: Step;
  lastTime: Performance | undefined;
  /** Whether `lastTime` has been looked up. */
  isReady: boolean;
  isUnderBanner: boolean;
  sheet: RefObject<SheetOpener | null>;
};

const Lifting = memo(function Lifting({
  player,
  step,
  lastTime,
  isReady,
  isUnderBanner,
  sheet,
}: LiftingProps): ReactElement {
  return (
    <>
      <ExerciseHero player={player} step={step} isUnderBanner={isUnderBanner} />
      {isReady && (
        <SetCard
          key={step.item.id}
          player={player}
          step={step}
          lastTime={lastTime}
          onComplete={(lift) => sheet.current?.open({ ...player.open(step), ...lift })}
        />
      )}
    </>
  );
});
