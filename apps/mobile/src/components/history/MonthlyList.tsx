import { groupBy } from '@rackside/domain/analytics';
import { monthOf, type Day, type Month } from '@rackside/domain/calendar';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeading } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { spacing } from '@/theme';

type Line<T> = { month: Month; ofMonth: T[]; entry?: T };

type Props<T> = Pick<FlashListProps<unknown>, 'ListHeaderComponent' | 'onEndReached'> & {
  entries: readonly T[];
  rowOf: (entry: T) => { id: string; date: Day };
  /** Stands at the far end of a month's heading. */
  summarize: (ofMonth: T[]) => string;
  renderEntry: (entry: T, ofMonth: T[]) => ReactElement;
};

/** A long list with a heading for each month. */
export function MonthlyList<T>({
  entries,
  rowOf,
  summarize,
  renderEntry,
  ...list
}: Props<T>): ReactElement {
  const format = useFormat();
  const lines = useMemo(
    () =>
      [...groupBy(entries, (entry) => monthOf(rowOf(entry).date))].flatMap(
        ([month, ofMonth]): Line<T>[] => [
          { month, ofMonth },
          ...ofMonth.map((entry) => ({ month, ofMonth, entry })),
        ],
      ),
    [entries, rowOf],
  );

  return (
    <FlashList
      data={lines}
      keyExtractor={({ month, entry }) => (entry ? rowOf(entry).id : month)}
      getItemType={({ entry }) => (entry ? 'entry' : 'month')}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReachedThreshold={1}
      contentContainerStyle={styles.content}
      renderItem={({ item: { month, ofMonth, entry } }) =>
        entry ? (
          renderEntry(entry, ofMonth)
        ) : (
          <View style={styles.month}>
            <SectionHeading title={format.month(month)} aside={summarize(ofMonth)} />
          </View>
        )
      }
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xl },
  month: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
