import {
  currentStep,
  editSnapshot,
  gymOf,
  liveSnapshot,
  restAfter,
  startRest,
  stepAfter,
  stepsOf,
  type Gym,
  type SessionEdit,
  type Step,
} from '@rackside/domain/player';
import type { Lift, PlannedExercise, SessionLog, SetLog, Snapshot } from '@rackside/domain/session';
import { useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Exercises } from '@/hooks/useExercises';
import { useRepositories } from '@/hooks/useRepositories';
import { useSetRest } from '@/hooks/useRest';
import { useUser } from '@/hooks/useUser';
import { newId } from '@/services/ids';

import { describeStep } from './wording';

const NO_PLAN: Snapshot = { items: [] };

/** A set that is being completed. It has its id already, so logging it twice stores it once. */
export type OpenSet = { step: Step; restSec: number; log: (lift: Lift) => Promise<void> };

export type Player = {
  log: SessionLog;
  gym: Gym;
  items: PlannedExercise[];
  steps: Step[];
  /** `null` when no set is left to do. */
  current: Step | null;
  exerciseOf: Exercises['byId'];
  open: (step: Step) => OpenSet;
  jumpTo: (itemId: string) => void;
  /** Goes back to a set that was just undone. The rest that it started is over. */
  returnTo: (undone: SetLog) => void;
  edit: (edit: SessionEdit) => void;
};

/** Joins the domain's state machine to the stored session. */
export function usePlayer(log: SessionLog, exerciseOf: Exercises['byId']): Player {
  const { session, sets } = log;
  const { t } = useTranslation();
  const user = useUser();
  const { sessions, setLogs } = useRepositories();
  const setRest = useSetRest();
  const [jumpedTo, jumpTo] = useState<string | null>(null);

  const gym = useMemo(() => gymOf(user, exerciseOf), [user, exerciseOf]);
  const plan = useMemo(
    () => liveSnapshot(session.snapshot ?? NO_PLAN, sets, gym),
    [session.snapshot, sets, gym],
  );
  const steps = useMemo(() => stepsOf(plan, sets), [plan, sets]);

  const { mutate: edit } = useMutation({
    mutationFn: (change: SessionEdit) =>
      sessions.update(session, ({ snapshot }) => ({
        snapshot: editSnapshot(snapshot ?? NO_PLAN, change, { ...gym, newId }),
      })),
  });

  function open(step: Step): OpenSet {
    const { item, set } = step;
    const place = {
      id: newId(),
      sessionId: session.id,
      exerciseId: item.exerciseId,
      plannedSetId: set.id,
      setNo: item.sets.indexOf(set) + 1,
    };
    const restSec = restAfter(step, steps);
    const next = stepAfter(step, steps);

    async function logLift(lift: Lift): Promise<void> {
      const now = new Date();
      const saving = setLogs.save({ ...place, ...lift, loggedAt: now.toISOString() });
      const rest = startRest(restSec, now.getTime());
      setRest(rest && next && { ...rest, nextUp: describeStep(next, exerciseOf, t) });
      try {
        await saving;
        jumpTo(null);
      } catch (failure) {
        setRest(null);
        throw failure;
      }
    }
    return { step, restSec, log: logLift };
  }

  function returnTo({ plannedSetId }: SetLog): void {
    setRest(null);
    jumpTo(steps.find(({ set }) => set.id === plannedSetId)?.item.id ?? null);
  }

  const current = currentStep(steps, sets, jumpedTo);
  return { log, gym, items: plan.items, steps, current, exerciseOf, open, jumpTo, returnTo, edit };
}
