import type { Exercise } from '@rackside/domain/exercise';
import { searchExercises } from '@rackside/domain/library';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExerciseLine } from '@/components/exercise';
import { Divider, SearchField, Sheet } from '@/components/ui';

import { Hint } from './Hint';

type Props = { exercises: Exercise[]; onPick: (exercise: Exercise) => void; onClose: () => void };

export function TrainedExerciseSheet({ exercises, onPick, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');

  const pick = (exercise: Exercise): void => {
    onPick(exercise);
    onClose();
  };

  return (
    <Sheet scroll={false} title={t('progress.strength.choose')} onClose={onClose}>
      <SearchField label={t('progress.strength.search')} value={query} onChangeText={setQuery} />
      <FlashList
        data={searchExercises(exercises, query)}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<Hint icon="search-outline" message={t('progress.strength.noMatch')} />}
        renderItem={({ item }) => <ExerciseLine exercise={item} onPress={pick} />}
      />
    </Sheet>
  );
}
