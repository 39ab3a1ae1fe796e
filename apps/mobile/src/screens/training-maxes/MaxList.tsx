import type { User } from '@rackside/domain/account';
import type { Exercise } from '@rackside/domain/exercise';
import type { TrainingMax } from '@rackside/domain/loading';
import { setsOf } from '@rackside/domain/routine';
import { localDay } from '@rackside/domain/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExerciseThumb } from '@/components/exercise';
import { EmptyState, ListCard, ListRow, Loaded, Tag, Text } from '@/components/ui';
import type { Exercises } from '@/hooks/useExercises';
import { useRows } from '@/hooks/useRows';
import { formatFor } from '@/i18n/format';

type Props = { athlete: User; exerciseOf: Exercises['byId']; onEdit: (exerciseId: string) => void };

/** The athlete's training maxes, with the ones that their routines call for and they lack. */
export function MaxList({ athlete, exerciseOf, onEdit }: Props): ReactElement {
  const { t } = useTranslation();
  const format = formatFor(athlete.units);
  const maxesQuery = useRows('trainingMaxes', athlete.id);
  const { data: routines = [] } = useRows('routines', athlete.id);
  const calledFor = routines
    .flatMap(({ programId, items }) => (programId ? [] : items))
    .filter((item) => setsOf(item).some(({ percentOfMax }) => percentOfMax));

  const renderRow = (exercise: Exercise, max: TrainingMax | undefined): ReactElement => (
    <ListRow
      key={exercise.id}
      title={exercise.name}
      subtitle={
        max
          ? t('player.maxes.updated', { day: format.day(localDay(new Date(max.updatedAt))) })
          : t('player.maxes.calledFor')
      }
      leading={<ExerciseThumb exercise={exercise} />}
      trailing={
        max ? (
          <Text variant="numeral">{format.weight(max.loadKg)}</Text>
        ) : (
          <Tag tone="accent" label={t('player.maxes.notSet')} />
        )
      }
      onPress={() => onEdit(exercise.id)}
    />
  );

  return (
    <Loaded query={maxesQuery}>
      {(maxes) => {
        const exercises = [
          ...new Set(
            [...maxes, ...calledFor].flatMap(({ exerciseId }) => exerciseOf(exerciseId) ?? []),
          ),
        ].sort((a, b) => a.name.localeCompare(b.name));
        if (exercises.length === 0) {
          return (
            <EmptyState
              icon="speedometer-outline"
              title={t('player.maxes.none')}
              message={t('player.maxes.about')}
            />
          );
        }
        return (
          <>
            <Text tone="muted">{t('player.maxes.about')}</Text>
            <ListCard>
              {exercises.map((exercise) =>
                renderRow(
                  exercise,
                  maxes.find(({ exerciseId }) => exerciseId === exercise.id),
                ),
              )}
            </ListCard>
          </>
        );
      }}
    </Loaded>
  );
}
