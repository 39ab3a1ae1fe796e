import type { RoutineContent } from '@rackside/domain/routine';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RoutineLines } from '@/components/routine';
import { Column, Text } from '@/components/ui';
import type { Exercises } from '@/hooks/useExercises';
import { spacing } from '@/theme';

type Props = { routine: RoutineContent; exerciseOf: Exercises['byId'] };

// Memoized, because each step of the cursor renders all of the grid's 112 days.
export const DayContents = memo(function DayContents({ routine, exerciseOf }: Props): ReactElement {
  return (
    <Column gap="xs">
      <Text variant="bodyStrong" numberOfLines={1} style={styles.clearOfMenu}>
        {routine.name}
      </Text>
      <RoutineLines items={routine.items} exerciseOf={exerciseOf} maxLines={4} />
    </Column>
  );
});

const styles = StyleSheet.create({ clearOfMenu: { marginRight: spacing.xxl } });
