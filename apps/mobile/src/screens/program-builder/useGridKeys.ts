import { workoutAt, type Slot } from '@rackside/domain/program';
import type { RoutineContent } from '@rackside/domain/routine';
import { RANGES } from '@rackside/domain/validation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { NativeSyntheticEvent } from 'react-native';
import { clamp } from 'react-native-reanimated';

import { toast } from '@/components/ui';

import { canCopyForward } from './BuilderControls';
import type { Builder } from './useBuilder';

/** The grid's keyboard. Command does what Ctrl does. */
export function useGridKeys(builder: Builder): {
  onKeyDown: (event: NativeSyntheticEvent<KeyboardEvent>) => void;
} {
  const { t } = useTranslation();
  const [copied, setCopied] = useState<RoutineContent>();
  const { outline, cursor } = builder;
  const routine = workoutAt(outline, cursor)?.routine;

  const near = (weeks: number, days: number): Slot => ({
    week: clamp(cursor.week + weeks, 1, outline.weeks),
    dayIndex: clamp(cursor.dayIndex + days, RANGES.dayIndex.min, RANGES.dayIndex.max),
  });
  const destinations: Record<string, Slot> = {
    arrowleft: near(0, -1),
    arrowright: near(0, 1),
    arrowup: near(-1, 0),
    arrowdown: near(1, 0),
    home: near(0, -Infinity),
    end: near(0, Infinity),
  };

  const clear = (): unknown => routine && builder.clear(cursor);
  const commands: Record<string, () => unknown> = {
    delete: clear,
    backspace: clear,
    'ctrl+c': () => {
      setCopied(routine);
      if (routine) toast.success(t('programs.builder.held', { name: routine.name }));
    },
    'ctrl+v': () => copied && builder.place(copied, cursor),
    'ctrl+d': () => canCopyForward(builder, cursor.week) && builder.show('copyWeek'),
    'ctrl+z': builder.undo,
  };

  function commandFor({
    key,
    ctrlKey,
    metaKey,
    shiftKey,
    altKey,
  }: KeyboardEvent): (() => unknown) | undefined {
    if (altKey) return undefined;
    const name = `${ctrlKey || metaKey ? 'ctrl+' : ''}${key.toLowerCase()}`;
    const to = destinations[name];
    if (to) return () => (shiftKey ? builder.move(cursor, to) : builder.choose(to));
    return shiftKey ? undefined : commands[name];
  }

  return {
    onKeyDown(event) {
      const command = commandFor(event.nativeEvent);
      if (!command) return;
      event.preventDefault();
      command();
    },
  };
}
