import { isSameSlot, slotsOfWeek, weekNumbers, type Slot } from '@rackside/domain/program';
import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Icon, Row, Text } from '@/components/ui';
import { useExercises } from '@/hooks/useExercises';
import { useOverlays } from '@/store/overlays';
import { useScreenfulFirst } from '@/hooks/useScreenfulFirst';
import { radius, spacing, themedStyles } from '@/theme';

import { DayCard } from './DayCard';
import type { Builder } from './useBuilder';
import { dayKey, useDayDrag, type DayDrag, type DayViews } from './useDayDrag';
import { useGridKeys } from './useGridKeys';
import { WeekHeading } from './WeekHeading';

/** The least width of the weeks' headings, of a day that some week trains on, and of a rest day. */
const WIDTH = { heading: 88, training: 172, rest: 56 };
const WEEKS_IN_VIEW = 4;

/** Weeks by days. Only the cursor's day is a tab stop, and the arrow keys reach the rest. */
export function ProgramGrid({ builder }: { builder: Builder }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { byId } = useExercises();
  const { outline, cursor, sheet } = builder;
  const [days] = useState<DayViews>(() => new Map());
  const drag = useDayDrag(builder, days);
  const keys = useGridKeys(builder);
  const weeks = useScreenfulFirst(weekNumbers(outline.weeks), cursor.week + WEEKS_IN_VIEW);

  const cursorKey = dayKey(cursor);
  const isAsking = useOverlays(({ asking }) => asking !== null);
  const hasKeyboard = useIsFocused() && sheet === null && !isAsking;
  useEffect(() => {
    if (hasKeyboard) days.get(cursorKey)?.view.focus();
  }, [days, cursorKey, hasKeyboard]);

  const trained = new Set(outline.workouts.map(({ dayIndex }) => dayIndex));
  const isWide = ({ dayIndex }: Slot): boolean => trained.size === 0 || trained.has(dayIndex);
  const columnOf = (slot: Slot) => (isWide(slot) ? styles.trainingColumn : styles.restColumn);
  const minWidth =
    WIDTH.heading +
    trained.size * WIDTH.training +
    (7 - trained.size) * WIDTH.rest +
    9 * spacing.sm;

  const day = (slot: Slot): ReactElement => (
    <DayCard
      ref={(view) => {
        if (view) days.set(dayKey(slot), { slot, view });
        else days.delete(dayKey(slot));
      }}
      builder={builder}
      slot={slot}
      exerciseOf={byId}
      tabIndex={isSameSlot(slot, cursor) ? 0 : -1}
      style={[
        isSameSlot(slot, cursor) && styles.cursor,
        drag.held && isSameSlot(slot, drag.held) && styles.lifted,
        drag.over && isSameSlot(slot, drag.over) && styles.target,
      ]}
      placeholder={
        <>
          <Icon name="add" tone="muted" />
          <Text variant="caption" tone="muted">
            {t(isWide(slot) ? 'programs.builder.addRoutine' : 'common.add')}
          </Text>
        </>
      }
      onPress={() => drag.held || builder.open(slot)}
    />
  );

  return (
    <ScrollView horizontal contentContainerStyle={[styles.fill, { minWidth }]}>
      <View role="table" aria-label={outline.name} style={styles.fill} {...keys}>
        <Row role="row" style={styles.dayNames}>
          <Text
            role="columnheader"
            variant="captionStrong"
            tone="muted"
            style={styles.headingColumn}
          >
            {t('programs.weekLabel')}
          </Text>
          {slotsOfWeek(1).map((slot) => (
            <Text
              key={slot.dayIndex}
              role="columnheader"
              variant="captionStrong"
              tone="muted"
              align="center"
              style={columnOf(slot)}
            >
              {t('programs.day', { day: slot.dayIndex + 1 })}
            </Text>
          ))}
        </Row>
        <ScrollView role="rowgroup" scrollEventThrottle={50} onScroll={drag.held && drag.measure}>
          <GestureDetector gesture={drag.gesture} touchAction="manipulation">
            <View collapsable={false} style={styles.weeks}>
              {weeks.map((week) => (
                <Row
                  key={week}
                  role="row"
                  align="stretch"
                  style={[styles.week, week === cursor.week && styles.chosenWeek]}
                >
                  <View role="rowheader" style={styles.headingColumn}>
                    <WeekHeading builder={builder} week={week} />
                  </View>
                  {slotsOfWeek(week).map((slot) => (
                    <View key={slot.dayIndex} role="cell" style={columnOf(slot)}>
                      {day(slot)}
                    </View>
                  ))}
                </Row>
              ))}
              {drag.held && <HeldName name={drag.held.routine.name} pointer={drag.pointer} />}
            </View>
          </GestureDetector>
        </ScrollView>
      </View>
    </ScrollView>
  );
}

function HeldName({ name, pointer }: { name: string } & Pick<DayDrag, 'pointer'>): ReactElement {
  const follow = useAnimatedStyle(() => ({
    transform: [{ translateX: pointer.get().x }, { translateY: pointer.get().y }],
  }));
  return (
    <Animated.View aria-hidden style={[useStyles().held, follow]}>
      <Text variant="bodyStrong" tone="onSelected" numberOfLines={1}>
        {name}
      </Text>
    </Animated.View>
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  dayNames: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  weeks: { paddingBottom: spacing.md, overflow: 'hidden' },
  week: {
    minHeight: 128,
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderRadius: radius.hero,
  },
  chosenWeek: { backgroundColor: colors.border },
  headingColumn: { width: WIDTH.heading, flexShrink: 0 },
  trainingColumn: { flex: 3, minWidth: 0 },
  restColumn: { flex: 1, minWidth: WIDTH.rest },
  cursor: { borderColor: colors.text },
  lifted: { opacity: 0.4 },
  target: { borderColor: colors.accentText, backgroundColor: colors.accentSoft },
  held: {
    position: 'absolute',
    top: -spacing.xl,
    left: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
    backgroundColor: colors.selected,
    pointerEvents: 'none',
  },
}));
