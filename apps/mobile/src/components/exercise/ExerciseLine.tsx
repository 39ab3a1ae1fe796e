import type { Exercise } from '@rackside/domain/exercise';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Icon, Text, Touchable } from '@/components/ui';
import { spacing } from '@/theme';

import { describeMuscles } from './describeMuscles';
import { ExerciseThumb } from './FormPicture';

type Props = {
  exercise: Exercise;
  /** When given, the line is a checkbox. */
  checked?: boolean;
  onPress: (exercise: Exercise) => void;
};

function Mark({ checked }: Pick<Props, 'checked'>): ReactElement {
  if (checked === undefined) return <Icon name="chevron-forward" size={18} tone="muted" />;
  if (checked) return <Icon name="checkmark-circle" size={26} tone="accent" />;
  return <Icon name="ellipse-outline" size={26} tone="muted" />;
}

export const ExerciseLine = memo(function ExerciseLine({
  exercise,
  checked,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const facts = `${describeMuscles(exercise, t)} · ${t(`common.equipment.${exercise.equipment}`)}`;
  return (
    <Touchable
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-label={exercise.name}
      aria-checked={checked}
      accessibilityHint={facts}
      style={styles.line}
      onPress={() => onPress(exercise)}
    >
      <ExerciseThumb exercise={exercise} size={56} />
      <Column grow gap="none">
        <Text variant="bodyStrong" numberOfLines={2}>
          {exercise.name}
        </Text>
        <Text variant="caption" tone="muted">
          {facts}
        </Text>
      </Column>
      <Mark checked={checked} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingRight: spacing.md,
  },
});
