import type { Exercise, Muscle } from '@rackside/domain/exercise';
import { alternativesTo } from '@rackside/domain/library';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton, Sheet } from '@/components/ui';
import { useExercises } from '@/hooks/useExercises';
import { useTrainedExercises } from '@/hooks/usePerformances';
import { useUser } from '@/hooks/useUser';

import { ExerciseBrowser, type Suggestions } from './ExerciseBrowser';
import { NewExerciseSheet } from './NewExerciseSheet';

const SUGGESTION_COUNT = 6;

type Props = {
  visible?: boolean;
  title?: string;
  /** Lets several be ticked and then added, in the order that they were ticked. */
  multiple?: boolean;
  /** The client that the choice is for, when it is not for the user. */
  athleteId?: string;
  /** The muscle filter to start with. */
  muscle?: Muscle;
  /** The exercise being swapped out. Its alternatives come first, in place of recent exercises. */
  replacing?: Exercise;
  onPick: (exercises: Exercise[]) => void;
  /** Also called after `onPick`. */
  onClose: () => void;
};

export function ExercisePicker({ visible = true, ...props }: Props): ReactElement | null {
  return visible ? <OpenPicker {...props} /> : null;
}

function OpenPicker({
  title,
  multiple,
  athleteId,
  muscle,
  replacing,
  onPick,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const { exercises, isLoading } = useExercises(athleteId);
  const { data: trained, isPending } = useTrainedExercises(athleteId ?? user.id);
  const [ticked, setTicked] = useState<Exercise[]>([]);
  const [nameToCreate, setNameToCreate] = useState<string | null>(null);

  const suggestions = useMemo((): Suggestions => {
    const ids = replacing
      ? alternativesTo(replacing, exercises).map(({ id }) => id)
      : (trained ?? []).map(({ exerciseId }) => exerciseId);
    return {
      title: t(replacing ? 'library.section.alternatives' : 'library.section.recent'),
      ids: ids.slice(0, SUGGESTION_COUNT),
    };
  }, [replacing, exercises, trained, t]);

  function finish(picked: Exercise[]): void {
    onPick(picked);
    onClose();
  }

  function choose(exercise: Exercise): void {
    if (!multiple) return finish([exercise]);
    setTicked((before) => {
      const others = before.filter(({ id }) => id !== exercise.id);
      return others.length < before.length ? others : [...before, exercise];
    });
  }

  return (
    <Sheet
      scroll={false}
      title={title ?? t(multiple ? 'library.picker.addTitle' : 'library.picker.chooseTitle')}
      footer={
        multiple && (
          <Button
            label={t('library.picker.add', { count: ticked.length })}
            disabled={ticked.length === 0}
            onPress={() => finish(ticked)}
          />
        )
      }
      onClose={onClose}
    >
      {!isLoading && !isPending && (
        <ExerciseBrowser
          exercises={exercises}
          suggestions={suggestions}
          startingMuscle={muscle}
          checked={multiple ? ticked : undefined}
          action={
            <IconButton
              icon="add"
              variant="quiet"
              label={t('library.newExercise')}
              onPress={() => setNameToCreate('')}
            />
          }
          onPress={choose}
          onCreate={setNameToCreate}
        />
      )}
      {nameToCreate !== null && (
        <NewExerciseSheet
          name={nameToCreate}
          onCreated={choose}
          onClose={() => setNameToCreate(null)}
        />
      )}
    </Sheet>
  );
}
