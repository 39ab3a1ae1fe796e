import type { Tracking } from '@rackside/domain/exercise';
import { runsOf } from '@rackside/domain/notation';
import type { SetTarget } from '@rackside/domain/routine';
import { RANGES } from '@rackside/domain/validation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Icon, ListCard, Row, Text, Touchable } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { layout, radius, spacing, themedStyles } from '@/theme';

import { describeTarget } from './describeTarget';
import { usualSets } from './setsForm';
import { TargetSheet } from './TargetSheet';

type Props = {
  sets: SetTarget[];
  tracking: Tracking;
  /** Left out while only a part of the text is understood, since an edit would drop the rest. */
  onChange?: (sets: SetTarget[]) => void;
};

/** The sets in words, one line for each run of equal ones. A line opens a form for its sets. */
export function SetRuns({ sets, tracking, onChange }: Props): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const [editedStart, setEditedStart] = useState<number>();
  if (sets.length === 0 && !onChange) return null;

  const runs = runsOf(sets).map((run) => {
    const span = { from: run.start + 1, to: run.start + run.count };
    return {
      ...run,
      ...span,
      name: t(run.count === 1 ? 'routines.sets.one' : 'routines.sets.several', span),
    };
  });
  const edited = runs.find(({ start }) => start === editedStart) ?? {
    name: t('routines.sets.add'),
    start: sets.length,
    count: 0,
    target: sets.at(-1) ?? usualSets(tracking)[0]!,
  };

  return (
    <>
      <ListCard role="group" aria-label={t('routines.sets.understood')} style={styles.list}>
        {runs.map(({ start, from, to, name, target }) => {
          const words = describeTarget(target, tracking, format);
          const line = (
            <>
              <Text variant="numeral" tone="muted" style={styles.span}>
                {from === to ? from : `${from}–${to}`}
              </Text>
              <Column grow gap="none">
                {target.kind !== 'working' && (
                  <Text variant="overline" tone="accent">
                    {t(`common.setKind.${target.kind}`)}
                  </Text>
                )}
                <Text variant="captionStrong">{words}</Text>
              </Column>
            </>
          );
          if (!onChange)
            return (
              <Row key={start} style={styles.line}>
                {line}
              </Row>
            );
          return (
            <Touchable
              key={start}
              aria-label={t('routines.sets.edit', { sets: name, target: words })}
              style={styles.line}
              onPress={() => setEditedStart(start)}
            >
              {line}
              <Icon name="chevron-forward" size={16} tone="muted" />
            </Touchable>
          );
        })}
        {onChange && sets.length < RANGES.sets.max && (
          <Touchable style={styles.line} onPress={() => setEditedStart(sets.length)}>
            <Icon name="add" tone="accent" />
            <Text variant="captionStrong" tone="accent">
              {t('routines.sets.add')}
            </Text>
          </Touchable>
        )}
      </ListCard>
      {onChange && editedStart !== undefined && (
        <TargetSheet
          title={edited.name}
          run={edited}
          maxCount={RANGES.sets.max - sets.length + edited.count}
          tracking={tracking}
          onSave={(replacement) =>
            onChange([
              ...sets.slice(0, edited.start),
              ...replacement,
              ...sets.slice(edited.start + edited.count),
            ])
          }
          onClose={() => setEditedStart(undefined)}
        />
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  list: { borderRadius: radius.button, backgroundColor: colors.page },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: layout.minTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  span: { flexShrink: 0, minWidth: 30, fontSize: 19 },
}));
