import { workoutAt, type ProgramWorkout, type Slot } from '@rackside/domain/program';
import { useState } from 'react';
import { Platform, type LayoutRectangle, type View } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { Builder } from './useBuilder';

type Point = { x: number; y: number };
type WindowPoint = { absoluteX: number; absoluteY: number };

/** The grid's days by `dayKey`. */
export type DayViews = Map<string, { slot: Slot; view: View }>;

export const dayKey = ({ week, dayIndex }: Slot): string => `${week}/${dayIndex}`;

export type DayDrag = {
  gesture: PanGesture;
  /** The workout being dragged, and the day that it is over. */
  held: ProgramWorkout | undefined;
  over: Slot | undefined;
  /** Where the pointer is within the gesture's view. */
  pointer: SharedValue<Point>;
  measure: () => void;
};

/** On a tablet a swipe has to scroll, so a day comes loose only after a long press. */
const HOLD_MS = Platform.OS === 'web' ? 0 : 250;

export function useDayDrag(builder: Builder, days: DayViews): DayDrag {
  const [held, setHeld] = useState<ProgramWorkout>();
  const [over, setOver] = useState<Slot>();
  const [frames] = useState(() => new Map<string, LayoutRectangle & { slot: Slot }>());
  const pointer = useSharedValue({ x: 0, y: 0 });
  const start = useSharedValue({ absoluteX: 0, absoluteY: 0 });

  const measure = (): void =>
    days.forEach((day, key) =>
      day.view.measureInWindow((x, y, width, height) =>
        frames.set(key, { slot: day.slot, x, y, width, height }),
      ),
    );

  function slotAt({ absoluteX, absoluteY }: WindowPoint): Slot | undefined {
    return [...frames.values()].find(
      ({ x, y, width, height }) =>
        absoluteX >= x && absoluteX <= x + width && absoluteY >= y && absoluteY <= y + height,
    )?.slot;
  }

  function grabbed(): ProgramWorkout | undefined {
    const slot = slotAt(start.get());
    return slot && workoutAt(builder.outline, slot);
  }

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activateAfterLongPress(HOLD_MS)
    .onBegin(({ absoluteX, absoluteY }) => {
      start.set({ absoluteX, absoluteY });
      frames.clear();
      measure();
    })
    .onUpdate((event) => {
      pointer.set({ x: event.x, y: event.y });
      setHeld(grabbed());
      setOver(slotAt(event));
    })
    .onEnd((event, wasReleased) => {
      const [from, to] = [grabbed(), slotAt(event)];
      if (wasReleased && from && to) builder.move(from, to);
      // A browser follows the release with a click, which must still count as part of the drag.
      setTimeout(() => setHeld(undefined));
    });

  return { gesture, held, over: held && over, pointer, measure };
}
