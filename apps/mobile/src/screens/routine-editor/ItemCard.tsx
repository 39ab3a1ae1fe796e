import type { Exercise } from '@rackside/domain/exercise';
import { printSets } from '@rackside/domain/notation';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { describeMuscles, ExerciseThumb } from '@/components/exercise';
import { Card, Column, MenuButton, Row, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { spacing, themedStyles } from '@/theme';

import { ItemFields } from './ItemFields';
import type { ItemBinding } from './routineForm';
import { typedSets } from './setsForm';
import type { ItemList, ListedItem } from './useItemList';

type Props = ItemBinding & {
  item: ListedItem;
  list: ItemList;
  exercise: Exercise | undefined;
  handle: ReactNode;
  collapsed: boolean;
  onSwap: () => void;
};

export function ItemCard({
  form,
  index,
  item,
  list,
  exercise,
  handle,
  collapsed,
  onSwap,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { unit, number } = useFormat();
  const name = exercise?.name ?? t('routines.editor.unknownExercise');
  const hasNext = index < list.items.length - 1;

  function summary(): string {
    const sets = typedSets(form.getValues(`items.${index}.sets`), unit);
    return sets
      ? printSets(sets, { unit, number, tracking: exercise?.tracking })
      : t('routines.editor.hasMistake');
  }

  return (
    <Card
      role="group"
      aria-label={name}
      gap="none"
      style={[styles.card, item.supersetLabel !== null && styles.inSuperset]}
    >
      <Row gap="none" style={styles.header}>
        {handle}
        <ExerciseThumb exercise={exercise} size={44} />
        <Column grow gap="none" style={styles.title}>
          {item.supersetLabel && (
            <Text variant="overline" tone="accent">
              {t('routines.editor.superset', { label: item.supersetLabel })}
            </Text>
          )}
          <Text role="heading" aria-level={3} variant="bodyStrong" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {collapsed ? summary() : exercise && describeMuscles(exercise, t)}
          </Text>
        </Column>
        <MenuButton
          title={name}
          items={[
            hasNext && {
              label: t(item.linkedToNext ? 'routines.editor.unlink' : 'routines.editor.link'),
              hint: item.linkedToNext ? undefined : t('routines.editor.linkHint'),
              icon: item.linkedToNext ? 'unlink-outline' : 'link-outline',
              onPress: () => list.link(index, !item.linkedToNext),
            },
            index > 0 && {
              label: t('routines.editor.moveUp'),
              icon: 'arrow-up',
              onPress: () => list.move(index, index - 1),
            },
            hasNext && {
              label: t('routines.editor.moveDown'),
              icon: 'arrow-down',
              onPress: () => list.move(index, index + 1),
            },
            { label: t('routines.editor.swap'), icon: 'swap-horizontal', onPress: onSwap },
            {
              label: t('routines.editor.remove'),
              icon: 'trash-outline',
              destructive: true,
              onPress: () => list.remove(index),
            },
          ]}
        />
      </Row>
      {!collapsed && (
        <Column style={styles.fields}>
          {/* Fields are registered by index, so they start afresh when theirs changes. */}
          <ItemFields key={index} form={form} index={index} restsAfter={!item.linkedToNext} />
        </Column>
      )}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { padding: 0 },
  inSuperset: { borderLeftWidth: 4, borderLeftColor: colors.accentText },
  header: { paddingVertical: 10, paddingRight: spacing.xs },
  title: { paddingLeft: spacing.md },
  fields: { padding: spacing.md, paddingTop: 0 },
}));
