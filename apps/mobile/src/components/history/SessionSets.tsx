import type { SessionRecord } from '@rackside/domain/analytics';
import { trackingOf } from '@rackside/domain/exercise';
import {
  kindOf,
  outcomesOf,
  type ExerciseOutcome,
  type SessionLog,
  type SetOutcome,
} from '@rackside/domain/session';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeMuscles, ExerciseThumb } from '@/components/exercise';
import { Column, IconButton, ListCard, ListRow } from '@/components/ui';
import type { Exercises } from '@/hooks/useExercises';

import { SetColumnHeads, SetLine } from './SetLine';

export type SessionSetsProps = {
  log: SessionLog;
  exerciseOf: Exercises['byId'];
  records?: readonly SessionRecord[];
  onPressExercise?: (exerciseId: string) => void;
  onPressSet?: (set: SetOutcome, exerciseId: string) => void;
  onAddSet?: (exerciseId: string) => void;
};

/** A card for each exercise, with what was planned beside what was lifted. */
export function SessionSets({ log, ...props }: SessionSetsProps): ReactElement[] {
  return outcomesOf(log).map((outcome) => (
    <ExerciseSets key={outcome.key} outcome={outcome} {...props} />
  ));
}

function ExerciseSets({
  outcome: { exerciseId, planned, sets },
  exerciseOf,
  records = [],
  onPressExercise,
  onPressSet,
  onAddSet,
}: Omit<SessionSetsProps, 'log'> & { outcome: ExerciseOutcome }): ReactElement {
  const { t } = useTranslation();
  const exercise = exerciseOf(exerciseId);
  const name = exercise?.name ?? t('progress.unknownExercise');
  const columns = {
    planned: sets.some((set) => set.planned),
    rpe: sets.some((set) => set.actual?.rpe),
  };
  const numbered = sets.filter((set) => kindOf(set) !== 'warmup');

  return (
    <ListCard role="group" aria-label={name}>
      <Column gap="none">
        <ListRow
          title={name}
          subtitle={
            planned?.linkedToNext
              ? t('progress.report.superset')
              : exercise && describeMuscles(exercise, t)
          }
          leading={<ExerciseThumb exercise={exercise} size={44} />}
          action={
            onAddSet && (
              <IconButton
                icon="add"
                tone="accent"
                label={t('progress.session.addSetTo', { name })}
                onPress={() => onAddSet(exerciseId)}
              />
            )
          }
          onPress={onPressExercise && (() => onPressExercise(exerciseId))}
        />
        <SetColumnHeads columns={columns} />
        {sets.map((set) => (
          <SetLine
            key={set.actual ? set.actual.id : set.planned.id}
            outcome={set}
            number={numbered.indexOf(set) + 1}
            tracking={trackingOf(exercise)}
            columns={columns}
            isRecord={records.some(({ setId }) => setId === set.actual?.id)}
            onPress={onPressSet && (() => onPressSet(set, exerciseId))}
          />
        ))}
      </Column>
    </ListCard>
  );
}
