import type { Exercise } from '@rackside/domain/exercise';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import { SectionHeading } from '@/components/ui';
import { radius, spacing, themedStyles } from '@/theme';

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
  const styles = useStyles();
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
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      renderItem={({ item }) =>
        item.type === 'heading' ? (
          <View style={styles.heading}>
            <SectionHeading title={item.key} aside={String(item.count)} />
          </View>
        ) : (
          <View style={[styles.cell, item.isFirst && styles.first, item.isLast && styles.last]}>
            <ExerciseLine
              exercise={item.exercise}
              checked={checked?.some(({ id }) => id === item.key)}
              onPress={onPress}
            />
          </View>
        )
      }
    />
  );
});

const useStyles = themedStyles((colors) => ({
  content: { paddingTop: spacing.xs },
  heading: { paddingBottom: spacing.sm, paddingRight: spacing.xs },
  cell: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    marginBottom: spacing.lg,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
