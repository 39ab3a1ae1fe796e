import { AS_CUSTOM, type ExerciseMatch } from '@rackside/domain/transfer';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExercisePicker, ExerciseThumb } from '@/components/exercise';
import { Icon, ListRow, MenuSheet, Row, Section, Text } from '@/components/ui';
import { useExercises } from '@/hooks/useExercises';

import { LongList } from './LongList';

type Props = { matches: ExerciseMatch[]; onChoose: (position: number, choice: string) => void };
type Editing = { position: number; name: string; sheet: 'menu' | 'picker' };

export function MatchList({ matches, onChoose }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { byId } = useExercises();
  const [editing, edit] = useState<Editing>();
  if (matches.length === 0) return null;

  const renderMatch = (
    { name, sets, exerciseId, primaryMuscle }: ExerciseMatch,
    position: number,
  ): ReactElement => {
    const exercise = exerciseId ? byId(exerciseId) : undefined;
    return (
      <ListRow
        key={position}
        leading={<ExerciseThumb exercise={exercise} />}
        title={name}
        subtitle={
          <Row gap="xs" align="flex-start">
            <Icon
              name={exercise ? 'checkmark-circle' : 'add-circle'}
              size={16}
              tone={exercise ? 'success' : 'accent'}
            />
            <Text variant="caption" tone="muted">
              {exercise?.name ??
                t('data.preview.asCustom', { muscle: t(`common.muscle.${primaryMuscle}`) })}
            </Text>
          </Row>
        }
        trailing={t('common.sets', { count: sets })}
        onPress={() => edit({ position, name, sheet: exercise ? 'menu' : 'picker' })}
      />
    );
  };

  return (
    <Section title={t('data.preview.exercises')} aside={t('data.preview.exercisesHint')}>
      <LongList items={matches} atFirst={30} renderItem={renderMatch} />
      {editing?.sheet === 'menu' && (
        <MenuSheet
          title={editing.name}
          onClose={() => edit(undefined)}
          items={[
            {
              icon: 'search-outline',
              label: t('data.preview.chooseMatch'),
              onPress: () => edit({ ...editing, sheet: 'picker' }),
            },
            {
              icon: 'add-circle-outline',
              label: t('data.preview.keepCustom'),
              onPress: () => onChoose(editing.position, AS_CUSTOM),
            },
          ]}
        />
      )}
      {editing?.sheet === 'picker' && (
        <ExercisePicker
          visible
          title={editing.name}
          onPick={([exercise]) => exercise && onChoose(editing.position, exercise.id)}
          onClose={() => edit(undefined)}
        />
      )}
    </Section>
  );
}
