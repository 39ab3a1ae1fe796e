import { FIRST_TRY, type OpeningLift } from '@rackside/domain/player';
import { addedSet, type PlannedSet, type SetLog } from '@rackside/domain/session';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExercisePicker } from '@/components/exercise';
import { SetSheet } from '@/components/set';
import { newId } from '@/services/ids';

import { SessionReport } from './SessionReport';
import type { SessionSetsProps } from './SessionSets';

/** It has its id from the start, so that a double tap on Save adds it once. */
type NewSet = { id: string; exerciseId: string; planned: PlannedSet | null };

type Props = Omit<SessionSetsProps, 'onPressSet' | 'onAddSet'> & {
  onAdd: (set: SetLog) => unknown;
  onCorrect: (set: SetLog) => void;
};

/** A report that takes more sets: of any exercise, or in place of one that was missed. */
export function EditableReport({ onAdd, onCorrect, ...report }: Props): ReactElement {
  const { t } = useTranslation();
  const [isPicking, setPicking] = useState(false);
  const [adding, setAdding] = useState<NewSet | null>(null);
  const { log, exerciseOf } = report;

  const startSet = (exerciseId: string, planned: PlannedSet | null = null): void =>
    setAdding({ id: newId(), exerciseId, planned });

  return (
    <>
      <SessionReport
        {...report}
        onPressSet={({ planned, actual }, exerciseId) =>
          actual ? onCorrect(actual) : startSet(exerciseId, planned)
        }
        onAddSet={startSet}
        onAddExercise={() => setPicking(true)}
      />
      <ExercisePicker
        visible={isPicking}
        onPick={([exercise]) => exercise && startSet(exercise.id)}
        onClose={() => setPicking(false)}
      />
      {adding && (
        <SetSheet
          asksKind
          title={t('progress.session.addSet')}
          subtitle={exerciseOf(adding.exerciseId)?.name}
          exercise={exerciseOf(adding.exerciseId)}
          lift={likelyLift(adding, report)}
          onSave={(lift) => {
            const { id, exerciseId, planned } = adding;
            return onAdd(
              addedSet(log, { id, exerciseId, plannedSetId: planned?.id ?? null }, lift),
            );
          }}
          onClose={() => setAdding(null)}
        />
      )}
    </>
  );
}

/** What the plan asked for or, where it says nothing, what the set before was. */
function likelyLift(
  { exerciseId, planned }: NewSet,
  { log, exerciseOf }: SessionSetsProps,
): OpeningLift {
  const previous = log.sets.filter((set) => set.exerciseId === exerciseId).at(-1);
  const isTimed = exerciseOf(exerciseId)?.tracking === 'timed';
  const likely = (amount: keyof typeof FIRST_TRY): number =>
    planned?.target[amount] ?? previous?.[amount] ?? FIRST_TRY[amount];
  return {
    kind: planned?.target.kind ?? 'working',
    load: planned?.load ?? previous?.load ?? null,
    reps: isTimed ? 1 : likely('reps'),
    durationSec: isTimed ? likely('durationSec') : null,
    rpe: null,
  };
}
