import { workoutsOfWeek } from '@rackside/domain/program';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, IconButton, Row, Text, Touchable } from '@/components/ui';

import { canCopyForward } from './BuilderControls';
import type { Builder } from './useBuilder';

export function WeekHeading({ builder, week }: { builder: Builder; week: number }): ReactElement {
  const { t } = useTranslation();
  const count = workoutsOfWeek(builder.outline, week).length;
  const isChosen = week === builder.cursor.week;
  const slot = { ...builder.cursor, week };
  return (
    <Column grow justify="space-between">
      <Touchable tabIndex={-1} onPress={() => builder.choose(slot)}>
        <Text variant="numeral">{t('programs.week', { week })}</Text>
        <Text variant="caption" tone="muted">
          {count > 0 ? t('common.workouts', { count }) : t('programs.builder.emptyWeek')}
        </Text>
      </Touchable>
      <Row gap="none">
        {canCopyForward(builder, week) && (
          <IconButton
            icon="copy-outline"
            variant={isChosen ? 'strong' : 'secondary'}
            label={t('programs.copyWeek.title', { week })}
            tabIndex={isChosen ? 0 : -1}
            onPress={() => builder.show('copyWeek', slot)}
          />
        )}
        {isChosen && (
          <IconButton
            icon="trash-outline"
            tone="muted"
            label={t('programs.builder.removeWeek', { week })}
            onPress={() => builder.removeWeek(week)}
          />
        )}
      </Row>
    </Column>
  );
}
