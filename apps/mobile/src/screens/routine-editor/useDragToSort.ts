import { useLayoutEffect } from 'react';
import { useWindowDimensions, type ScrollView } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  clamp,
  scrollTo,
  useDerivedValue,
  useFrameCallback,
  useScrollOffset,
  useSharedValue,
  type AnimatedRef,
  type DerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** The row in the hand: where it came from, where it would land, and how far it has moved. */
type Dragged = { from: number; to: number; offset: number; height: number };

export type DragToSort = {
  dragged: DerivedValue<Dragged | null>;
  gestureFor: (index: number) => PanGesture;
  setHeight: (id: string, height: number) => void;
};

type Finger = { index: number; travel: number; windowY: number; scrollAtStart: number };

/** The page scrolls while the finger is this near the top or the bottom of the window. */
const EDGE = 150;
const SCROLL_PER_MS = 0.7;

/** A row passes a neighbour once it has moved by half of that neighbour's height. */
function landing(heights: number[], from: number, travel: number): Dragged {
  'worklet';
  let [to, above, below] = [from, 0, 0];
  for (let index = from - 1; index >= 0; index -= 1) {
    if (-travel > above + heights[index]! / 2) to = index;
    above += heights[index]!;
  }
  for (let index = from + 1; index < heights.length; index += 1) {
    if (travel > below + heights[index]! / 2) to = index;
    below += heights[index]!;
  }
  return { from, to, offset: clamp(travel, -above, below), height: heights[from]! };
}

export function useDragToSort(
  ids: string[],
  page: AnimatedRef<ScrollView>,
  onMove: (from: number, to: number) => void,
): DragToSort {
  const windowHeight = useWindowDimensions().height;
  const scroll = useScrollOffset(page);
  const heights = useSharedValue<Record<string, number>>({});
  const finger = useSharedValue<Finger | null>(null);

  const dragged = useDerivedValue(() => {
    const held = finger.get();
    if (!held) return null;
    const travel = held.travel + scroll.get() - held.scrollAtStart;
    return landing(
      ids.map((id) => heights.get()[id] ?? 0),
      held.index,
      travel,
    );
  });

  const { setActive: setScrolling } = useFrameCallback(({ timeSincePreviousFrame }) => {
    const held = finger.get();
    if (!held) return;
    const isAtEdge = held.travel < 0 ? held.windowY < EDGE : held.windowY > windowHeight - EDGE;
    const distance = Math.sign(held.travel) * SCROLL_PER_MS * (timeSincePreviousFrame ?? 0);
    if (isAtEdge) scrollTo(page, 0, Math.max(0, scroll.get() + distance), false);
  }, false);

  // A dropped row is let go only once the new order is drawn, or it would flash at its old place.
  const order = ids.join();
  useLayoutEffect(() => finger.set(null), [finger, order]);

  return {
    dragged,
    setHeight: (id, height) =>
      heights.modify((known) => {
        'worklet';
        return { ...known, [id]: height };
      }),
    gestureFor: (index) =>
      Gesture.Pan()
        .minDistance(2)
        .onStart(({ absoluteY }) => {
          finger.set({ index, travel: 0, windowY: absoluteY, scrollAtStart: scroll.get() });
          scheduleOnRN(setScrolling, true);
        })
        .onUpdate(({ translationY, absoluteY }) => {
          finger.set((held) => held && { ...held, travel: translationY, windowY: absoluteY });
        })
        .onEnd((_, wasReleased) => {
          scheduleOnRN(setScrolling, false);
          const to = dragged.get()?.to ?? index;
          if (wasReleased && to !== index) scheduleOnRN(onMove, index, to);
          else finger.set(null);
        }),
  };
}
