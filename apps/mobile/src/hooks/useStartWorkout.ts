import type { Routine } from '@rackside/domain/routine';
import type { ScheduledWorkout } from '@rackside/domain/schedule';
import type { Session, SessionLog } from '@rackside/domain/session';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { confirm, toast } from '@/components/ui/prompts';
import { findRow } from '@/data/repositories/rows';
import { activeSessionLog } from '@/data/repositories/sessions';
import { changesToStart } from '@/data/repositories/workouts';
import { createTurns } from '@/services/turns';

import { useAccount } from './useAccount';
import { useEndWorkout } from './useEndWorkout';
import { useUser } from './useUser';

/** A workout from the calendar, a routine, or neither for an empty workout. */
type Choice = { workout?: ScheduledWorkout; routine?: Pick<Routine, 'id'> };

// The second of two quick taps waits, and so finds the session that the first one made.
const inTurn = createTurns();

function isSessionOf({ workout, routine }: Choice, session: Session): boolean {
  return workout ? session.scheduledId === workout.id : session.routineId === (routine?.id ?? null);
}

/** Starts a workout, or resumes it if it is under way, and opens the Player. */
export function useStartWorkout(): (choice?: Choice) => Promise<void> {
  const { t } = useTranslation();
  const { store, repositories } = useAccount();
  const user = useUser();
  const { finish, discard } = useEndWorkout();

  async function agreesToEnd(open: SessionLog): Promise<boolean> {
    const count = open.sets.length;
    const agrees = await confirm({
      title: t('player.start.busy', { name: open.session.name || t('common.workout') }),
      message: t('player.start.busyMessage', { count }),
      confirmLabel: t('player.start.busyConfirm', { count }),
    });
    if (agrees) await (count > 0 ? finish(open, { at: Date.now() }) : discard(open));
    return agrees;
  }

  async function openSession(choice: Choice): Promise<boolean> {
    const open = await store.read((reader) => activeSessionLog(reader, user.id));
    if (open && isSessionOf(choice, open.session)) return true;

    const routineId = choice.workout?.routineId ?? choice.routine?.id;
    const shelf = { table: 'routines', athleteId: user.id } as const;
    const routine = routineId
      ? await store.read((reader) => findRow(reader, shelf, routineId))
      : null;
    if (routineId && !routine) {
      toast.error(t('player.start.routineMissing'));
      return false;
    }
    if (open && !(await agreesToEnd(open))) return false;

    const opening = { routine, workout: choice.workout, now: new Date() };
    await repositories.commit(await store.read((reader) => changesToStart(reader, user, opening)));
    return true;
  }

  return (choice = {}) =>
    inTurn(async () => {
      if (await openSession(choice)) router.navigate('/player');
    });
}
