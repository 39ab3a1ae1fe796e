import { workoutAt, type Slot } from '@rackside/domain/program';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { describeSlot } from '@/components/routine';
import { IconButton, Touchable, type TouchableProps } from '@/components/ui';
import type { Exercises } from '@/hooks/useExercises';
import { layout, radius, spacing, themedStyles } from '@/theme';

import { DayContents } from './DayContents';
import type { Builder } from './useBuilder';

type Props = Omit<TouchableProps, 'children'> & {
  builder: Builder;
  slot: Slot;
  exerciseOf: Exercises['byId'];
  /** What a rest day shows. */
  placeholder: ReactNode;
};

/** One day of the program, which fills its parent. */
export function DayCard({
  builder,
  slot,
  exerciseOf,
  placeholder,
  style,
  ...props
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const routine = workoutAt(builder.outline, slot)?.routine;
  const label = t('programs.slotHolds', {
    slot: describeSlot(slot),
    name: routine?.name ?? t('programs.builder.addRoutine'),
  });
  return (
    <>
      <Touchable
        aria-label={label}
        style={[styles.day, routine ? styles.filled : styles.empty, style]}
        onPress={() => builder.open(slot)}
        {...props}
      >
        {routine ? <DayContents routine={routine} exerciseOf={exerciseOf} /> : placeholder}
      </Touchable>
      {routine && (
        <IconButton
          icon="ellipsis-horizontal"
          tone="muted"
          label={t('common.optionsFor', { name: describeSlot(slot) })}
          tabIndex={props.tabIndex}
          style={styles.menu}
          onPress={() => builder.show('dayMenu', slot)}
        />
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  day: { flexGrow: 1, minHeight: layout.target, borderRadius: radius.card, borderWidth: 1 },
  filled: {
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  empty: {
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: colors.borderStrong,
    borderStyle: 'dashed',
  },
  menu: { position: 'absolute', top: 0, right: 0 },
}));
