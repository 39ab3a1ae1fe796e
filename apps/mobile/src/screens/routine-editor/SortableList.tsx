import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
  type AnimatedRef,
} from 'react-native-reanimated';

import { Icon } from '@/components/ui';
import { layout, spacing } from '@/theme';

import { useDragToSort, type DragToSort } from './useDragToSort';

type Props<Item> = {
  items: Item[];
  /** The scroll view around the list, which follows a row that is dragged to its edge. */
  page: AnimatedRef<ScrollView>;
  onMove: (from: number, to: number) => void;
  /** The handle is hidden from screen readers, so a row must offer another way to move. */
  children: (item: Item, index: number, handle: ReactNode) => ReactNode;
};

export function SortableList<Item extends { id: string }>({
  items,
  page,
  onMove,
  children,
}: Props<Item>): ReactElement {
  const { dragged, gestureFor, setHeight } = useDragToSort(
    items.map(({ id }) => id),
    page,
    onMove,
  );
  return (
    <View style={styles.list}>
      {items.map((item, index) => (
        <SortableRow
          key={item.id}
          index={index}
          dragged={dragged}
          onHeight={(height) => setHeight(item.id, height)}
        >
          {children(
            item,
            index,
            <GestureDetector gesture={gestureFor(index)}>
              <View aria-hidden testID="drag-handle" collapsable={false} style={styles.handle}>
                <Icon name="reorder-two" size={24} tone="muted" />
              </View>
            </GestureDetector>,
          )}
        </SortableRow>
      ))}
    </View>
  );
}

type RowProps = Pick<DragToSort, 'dragged'> & {
  index: number;
  onHeight: (height: number) => void;
  children: ReactNode;
};

function SortableRow({ index, dragged, onHeight, children }: RowProps): ReactElement {
  const givesWay = useDerivedValue(() => {
    const row = dragged.get();
    if (!row) return 0;
    if (index > row.from && index <= row.to) return -row.height;
    return index < row.from && index >= row.to ? row.height : 0;
  });
  const eased = useDerivedValue(() => withTiming(givesWay.get(), { duration: 150 }));

  const motion = useAnimatedStyle(() => {
    const row = dragged.get();
    const isHeld = row?.from === index;
    const translateY = row ? (isHeld ? row.offset : eased.get()) : 0;
    return { zIndex: isHeld ? 1 : 0, transform: [{ translateY }, { scale: isHeld ? 1.02 : 1 }] };
  });

  return (
    <Animated.View
      style={[styles.row, motion]}
      onLayout={(event) => onHeight(event.nativeEvent.layout.height)}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { marginBottom: -spacing.md },
  row: { paddingBottom: spacing.md },
  handle: {
    width: layout.minTarget,
    height: layout.target,
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
  },
});
