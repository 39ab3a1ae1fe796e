import { workoutsOfWeek } from '@rackside/domain/program';
import { RANGES } from '@rackside/domain/validation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, Icon, IconButton, Row, Text, Touchable } from '@/components/ui';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { layout, radius, spacing, themedStyles, useIsDesk } from '@/theme';

import type { Builder } from './useBuilder';

type Props = { builder: Builder };

/** The program's name, which renames it when pressed. */
export function ProgramTitle({ builder: { outline, show } }: Props): ReactElement {
  const { t } = useTranslation();
  const { online, unsentCount } = useSyncStatus();
  const isOnlyHere = !online && unsentCount > 0;
  return (
    <Column role="heading">
      <Touchable
        aria-label={t('programs.builder.renameNamed', { name: outline.name })}
        style={useStyles().title}
        onPress={() => show('rename')}
      >
        <Row>
          <Text variant={useIsDesk() ? 'headline' : 'title'} numberOfLines={1}>
            {outline.name}
          </Text>
          <Icon name="create-outline" size={18} tone="muted" />
        </Row>
        <Row gap="xs">
          <Icon name="checkmark-circle" size={15} tone="success" />
          <Text variant="captionStrong" tone="success">
            {t(isOnlyHere ? 'programs.builder.savedHere' : 'common.saved')}
          </Text>
        </Row>
      </Touchable>
    </Column>
  );
}

export function UndoButton({ builder }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="arrow-undo-outline"
      variant="secondary"
      label={t('programs.builder.undo')}
      disabled={!builder.canUndo}
      onPress={builder.undo}
    />
  );
}

export function WeekCounter({ builder }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { weeks } = builder.outline;
  return (
    <Row gap="none" justify="space-between" style={styles.counter}>
      <IconButton
        icon="remove"
        label={t('programs.builder.removeLastWeek')}
        disabled={weeks === RANGES.weeks.min}
        onPress={() => builder.removeWeek(weeks)}
      />
      <Text role="status" variant="bodyStrong" align="center" style={styles.count}>
        {t('common.weeks', { count: weeks })}
      </Text>
      <IconButton
        icon="add"
        label={t('programs.builder.addWeek')}
        disabled={weeks === RANGES.weeks.max}
        onPress={builder.addWeek}
      />
    </Row>
  );
}

export const canCopyForward = ({ outline }: Builder, week: number): boolean =>
  week < RANGES.weeks.max && workoutsOfWeek(outline, week).length > 0;

export function CopyWeekButton({ builder, grow }: Props & { grow?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      grow={grow}
      variant="secondary"
      icon="copy-outline"
      label={t('programs.copyWeek.action')}
      disabled={!canCopyForward(builder, builder.cursor.week)}
      onPress={() => builder.show('copyWeek')}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  title: { alignSelf: 'flex-start', maxWidth: '100%', minHeight: layout.minTarget },
  counter: {
    minHeight: layout.target,
    paddingHorizontal: spacing.xxs,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  count: { minWidth: 72 },
}));
