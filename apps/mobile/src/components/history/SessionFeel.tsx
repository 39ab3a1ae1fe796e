import type { Session } from '@rackside/domain/session';
import { RANGES } from '@rackside/domain/validation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, Field, Meter, Row, SectionHeading, Tag, Text } from '@/components/ui';

const VERY_SORE = 4;

/** The recovery, soreness and notes of a session. Nothing, when it has none of them. */
export function SessionFeel({ session }: { session: Session }): ReactElement | null {
  const { t } = useTranslation();
  const { recovery, soreness, notes } = session;
  if (recovery === null && soreness.length === 0 && notes === '') return null;

  const sorestFirst = [...soreness].sort((a, b) => b.level - a.level);
  const title = t('progress.report.feel');
  return (
    <Card role="group" aria-label={title}>
      <SectionHeading title={title} />
      {recovery !== null && (
        <Field label={t('progress.recovery.title')}>
          <Row gap="md">
            <Text variant="numeral">
              {t('progress.chart.outOf', { value: recovery, max: RANGES.recovery.max })}
            </Text>
            <Column grow>
              <Meter fraction={recovery / RANGES.recovery.max} tone="neutral" />
            </Column>
          </Row>
        </Field>
      )}
      {soreness.length > 0 && (
        <Field label={t('progress.soreness.title')}>
          <Row wrap gap="xs">
            {sorestFirst.map(({ muscle, level }) => (
              <Tag
                key={muscle}
                tone={level >= VERY_SORE ? 'warning' : 'neutral'}
                label={t('progress.soreness.level', {
                  muscle: t(`common.muscle.${muscle}`),
                  level,
                  max: RANGES.soreness.max,
                })}
              />
            ))}
          </Row>
        </Field>
      )}
      {notes !== '' && (
        <Field label={t('progress.report.notes')}>
          <Text selectable>{notes}</Text>
        </Field>
      )}
    </Card>
  );
}
