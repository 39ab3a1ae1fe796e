import type { Tracking } from '@rackside/domain/exercise';
import { fellShort, kindOf, type SetOutcome } from '@rackside/domain/session';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describePlannedSet } from '@/components/set';
import { Icon, Row, Text, Touchable } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { layout, spacing, themedStyles } from '@/theme';

/** The columns that an exercise has something to put in. */
export type Columns = { planned: boolean; rpe: boolean };

export function SetColumnHeads({ columns }: { columns: Columns }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const heads = (['set', 'planned', 'lifted', 'rpe'] as const).filter(
    (column) => column === 'set' || column === 'lifted' || columns[column],
  );
  return (
    <Row aria-hidden style={styles.heads}>
      {heads.map((column) => (
        <Text key={column} variant="overline" tone="muted" style={styles[column]}>
          {t(`progress.report.${column}`)}
        </Text>
      ))}
    </Row>
  );
}

type Props = {
  outcome: SetOutcome;
  /** Its place among the exercise's sets, warm-ups aside. */
  number: number;
  tracking: Tracking;
  columns: Columns;
  isRecord: boolean;
  onPress?: () => void;
};

export function SetLine({
  outcome,
  number,
  tracking,
  columns,
  isRecord,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();

  const { status, planned, actual } = outcome;
  const kind = kindOf(outcome);
  const plan = planned && describePlannedSet(planned, tracking, format);
  const result =
    status === 'lifted' ? format.lift(actual, tracking) : t(`progress.report.status.${status}`);
  const rpe = actual?.rpe && format.number(actual.rpe);
  const isShort = actual && planned && fellShort(actual, planned, tracking);

  const label = [
    kind !== 'warmup' && t('progress.report.setNumber', { number }),
    kind !== 'working' && t(`common.setKind.${kind}`),
    result,
    rpe && t('common.rpe', { rpe }),
    plan && t('progress.report.plannedAs', { plan }),
    isShort && t('progress.report.short'),
    isRecord && t('progress.report.record'),
  ]
    .filter(Boolean)
    .join(', ');

  const cells = (
    <>
      <Text variant="bodyStrong" tone={kind === 'working' ? 'muted' : 'accent'} style={styles.set}>
        {kind === 'working' ? number : t(`progress.report.marks.${kind}`)}
      </Text>
      {columns.planned && (
        <Text variant="caption" tone="muted" style={styles.planned}>
          {plan}
        </Text>
      )}
      <Row gap="xs" style={styles.lifted}>
        {actual ? (
          <Text variant="numeral" tone={isShort ? 'warning' : 'neutral'} style={styles.figure}>
            {result}
          </Text>
        ) : (
          <Text variant="captionStrong" tone={status === 'missed' ? 'warning' : 'muted'}>
            {result}
          </Text>
        )}
        {isShort && <Icon name="arrow-down" size={14} tone="warning" />}
        {isRecord && <Icon name="trophy" size={14} tone="accent" />}
      </Row>
      {columns.rpe && (
        <Text variant="captionStrong" style={styles.rpe}>
          {rpe}
        </Text>
      )}
    </>
  );

  return onPress ? (
    <Touchable aria-label={label} style={styles.line} onPress={onPress}>
      {cells}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} style={styles.line}>
      {cells}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  heads: { paddingHorizontal: 14, paddingBottom: 6 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: layout.minTarget,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  set: { minWidth: 28, flexShrink: 0 },
  planned: { flex: 1 },
  lifted: { flex: 1, minWidth: 100 },
  rpe: { minWidth: 28, flexShrink: 0, textAlign: 'right' },
  figure: { fontSize: 20, lineHeight: 24 },
}));
