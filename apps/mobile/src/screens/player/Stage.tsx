import { useEffect, useRef, type ReactElement, type RefObject } from 'react';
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
  const setRest = useSetRest();
  const sheet = useRef<SheetOpener>(null);
  const record = useRecordNews(player);
  const exerciseIds = current?.group.map(({ exerciseId }) => exerciseId) ?? [];
  const { data: earlier, isPending } = useTrackRecords(session.athleteId, exerciseIds, session);
  const lastTime = current ? earlier?.[current.item.exerciseId]?.recent.at(-1) : undefined;

  useEffect(() => {
    page.current?.scrollTo({ y: 0, animated: false });
  }, [page, current?.item.id, rest?.startedAt]);

  // Skipping all that was left leaves nothing to rest for.
  const isRestIdle = Boolean(rest) && !current;
  useEffect(() => {
    if (isRestIdle) setRest(null);
  }, [isRestIdle, setRest]);

  return (
    <>
      {record && <Banner tone="accent" icon="trophy" message={record} />}
      {!current && <NoSetsLeft player={player} onFinish={onFinish} />}
      {current && rest && (
        <>
          <RestHero rest={rest} />
          <NextSetCard player={player} step={current} lastTime={lastTime} />
        </>
      )}
      {current && !rest && (
        <>
          <ExerciseHero player={player} step={current} isUnderBanner={record !== null} />
          {!isPending && (
            <SetCard
              key={current.item.id}
              player={player}
              step={current}
              lastTime={lastTime}
              onComplete={(lift) => sheet.current?.open({ ...player.open(current), ...lift })}
            />
          )}
        </>
      )}
      <CompleteSetSheet ref={sheet} exerciseOf={player.exerciseOf} />
    </>
  );
}
