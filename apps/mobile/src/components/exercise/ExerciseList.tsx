import type { Exercise } from '@rackside/domain/exercise';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardSlice, SectionHeading } from '@/components/ui';
import { spacing } from '@/theme';

import { ExerciseLine } from './ExerciseLine';

export type ExerciseGroup = { title: string; exercises: Exercise[] };

type Entry =
  | { type: 'heading'; key: string; count: number }
  | { type: 'exercise'; key: string; exercise: Exercise; isFirst: boolean; isLast: boolean };

function entriesOf({ title, exercises }: ExerciseGroup): Entry[] {
  return [
    { type: 'heading', key: title, count: exercises.length },
    ...exercises.map((exercise, index) => ({
      type: 'exercise' as const,
      key: exercise.id,
      exercise,
      isFirst: index === 0,
      isLast: index === exercises.length - 1,
    })),
  ];
}

type Props = {
  groups: ExerciseGroup[];
  /** The list returns to its top whenever this changes. */
  scrollKey: unknown;
  /** When given, each line is a checkbox. */
  checked?: readonly Exercise[];
  onPress: (exercise: Exercise) => void;
};

export const ExerciseList = memo(function ExerciseList({
  groups,
  scrollKey,
  checked,
  onPress,
}: Props): ReactElement {
  const list = useRef<FlashListRef<Entry>>(null);
  const entries = useMemo(() => groups.flatMap(entriesOf), [groups]);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollKey]);

  return (
    <FlashList
      ref={list}
      data={entries}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      drawDistance={100}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      renderItem={({ item }) =>
        item.type === 'heading' ? (
          <View style={styles.heading}>
            <SectionHeading title={item.key} aside={String(item.count)} />
          </View>
        ) : (
          <View style={item.isLast && styles.last}>
            <CardSlice isFirst={item.isFirst} isLast={item.isLast}>
              <ExerciseLine
                exercise={item.exercise}
                checked={checked?.some(({ id }) => id === item.key)}
                onPress={onPress}
              />
            </CardSlice>
          </View>
        )
      }
    />
  );
});

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs },
  heading: { paddingBottom: spacing.sm, paddingRight: spacing.xs },
  last: { paddingBottom: spacing.lg },
});
