import type { Exercise, Muscle } from '@rackside/domain/exercise';
import {
  NO_FILTER,
  passesFilter,
  searchExercises,
  sectionsOf,
  type LibraryFilter,
  type SectionKind,
} from '@rackside/domain/library';
import { LIMITS } from '@rackside/domain/validation';
import type { TFunction } from 'i18next';
import { useDeferredValue, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Button, Column, EmptyState, Row, SearchField } from '@/components/ui';

import { ExerciseList, type ExerciseGroup } from './ExerciseList';
import { LibraryFilters } from './LibraryFilters';
import { pauseDrawing } from './useTurnToDraw';

export type Suggestions = { title: string; ids: readonly string[] };

type Asked = { query: string; filter: LibraryFilter };

function groupsFor(
  { query, filter }: Asked,
  exercises: readonly Exercise[],
  suggestions: Suggestions | undefined,
  t: TFunction,
): ExerciseGroup[] {
  const sections = sectionsOf(
    exercises.filter((exercise) => passesFilter(exercise, filter)),
    { suggestedIds: suggestions?.ids ?? [], firstMuscle: filter.muscle },
  );
  if (query !== '') {
    const matches = searchExercises(
      sections.flatMap((section) => section.exercises),
      query,
    );
    return matches.length > 0 ? [{ title: t('library.section.matches'), exercises: matches }] : [];
  }

  const titleOf = (kind: SectionKind): string => {
    if (kind === 'suggested') return suggestions?.title ?? '';
    return kind === 'custom' ? t('library.section.custom') : t(`common.muscle.${kind}`);
  };
  return sections.map((section) => ({ ...section, title: titleOf(section.kind) }));
}

type Props = {
  exercises: readonly Exercise[];
  /** Listed first, and preferred among equal matches. */
  suggestions?: Suggestions;
  startingMuscle?: Muscle;
  /** When given, each line is a checkbox. */
  checked?: readonly Exercise[];
  /** Drawn beside the search field. */
  action?: ReactNode;
  onPress: (exercise: Exercise) => void;
  /** Offered when nothing matches, with what was searched for. */
  onCreate: (name: string) => void;
};

/** Search, filters and the list: the body of both the Library and the picker. */
export function ExerciseBrowser({
  exercises,
  suggestions,
  startingMuscle,
  checked,
  action,
  onPress,
  onCreate,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [filter, setFilter] = useState({ ...NO_FILTER, muscle: startingMuscle ?? null });
  const query = useDeferredValue(typed.trim());
  const asked = useMemo(() => ({ query, filter }), [query, filter]);
  const groups = useMemo(
    () => groupsFor(asked, exercises, suggestions, t),
    [asked, exercises, suggestions, t],
  );

  return (
    <Column grow gap="sm">
      <Row>
        <SearchField
          grow
          label={t('library.search')}
          value={typed}
          maxLength={LIMITS.name}
          onChangeText={(text) => {
            pauseDrawing();
            setTyped(text);
          }}
        />
        {action}
      </Row>
      <LibraryFilters filter={filter} onChange={setFilter} />
      {groups.length > 0 ? (
        <ExerciseList groups={groups} scrollKey={asked} checked={checked} onPress={onPress} />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled">
          <EmptyState
            icon="search-outline"
            title={t('library.noMatch.title')}
            message={t('library.noMatch.message')}
          >
            <Button
              icon="add"
              label={
                query ? t('library.noMatch.create', { name: query }) : t('library.newExercise')
              }
              onPress={() => onCreate(query)}
            />
            {(filter.muscle ?? filter.equipment) && (
              <Button
                variant="secondary"
                label={t('library.filter.clear')}
                onPress={() => setFilter(NO_FILTER)}
              />
            )}
          </EmptyState>
        </ScrollView>
      )}
    </Column>
  );
}
