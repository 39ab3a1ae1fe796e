import { slotsOfWeek } from '@rackside/domain/program';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { WeekTabs } from '@/components/routine';
import {
  Button,
  Card,
  Column,
  Icon,
  IconButton,
  Row,
  Screen,
  Section,
  Text,
} from '@/components/ui';
import { useExercises } from '@/hooks/useExercises';

import { CopyWeekButton, ProgramTitle, UndoButton, WeekCounter } from './BuilderControls';
import { DayCard } from './DayCard';
import { MuscleSpread } from './MuscleSpread';
import type { Builder } from './useBuilder';

/** One week at a time, as a list of its days. */
export function PhoneBuilder({ builder }: { builder: Builder }): ReactElement {
  const { t } = useTranslation();
  const { byId } = useExercises();
  const { outline, cursor } = builder;
  const placeholder = (
    <Row gap="xs">
      <Icon name="add" size={18} tone="muted" />
      <Text variant="caption" tone="muted">
        {t('programs.builder.addRoutine')}
      </Text>
    </Row>
  );
  return (
    <Screen
      back
      header={<ProgramTitle builder={builder} />}
      actions={<UndoButton builder={builder} />}
      footer={
        <Button size="lg" icon="person-add" label={t('programs.assign')} onPress={builder.assign} />
      }
    >
      <WeekCounter builder={builder} />
      <WeekTabs
        weeks={outline.weeks}
        value={cursor.week}
        onChange={(week) => builder.choose({ ...cursor, week })}
      />
      <Section title={t('programs.week', cursor)} aside={t('programs.builder.restDays')}>
        {slotsOfWeek(cursor.week).map((slot) => (
          <Row key={slot.dayIndex} align="flex-start">
            <Text variant="captionStrong" tone="muted" style={styles.dayName}>
              {t('programs.day', { day: slot.dayIndex + 1 })}
            </Text>
            <Column grow>
              <DayCard builder={builder} slot={slot} exerciseOf={byId} placeholder={placeholder} />
            </Column>
          </Row>
        ))}
      </Section>
      <Row>
        <CopyWeekButton grow builder={builder} />
        <IconButton
          icon="trash-outline"
          variant="secondary"
          tone="danger"
          label={t('programs.builder.removeWeek', cursor)}
          onPress={() => builder.removeWeek(cursor.week)}
        />
      </Row>
      <Section title={t('programs.builder.muscles')}>
        <Card>
          <MuscleSpread builder={builder} />
        </Card>
        <Text variant="caption" tone="muted">
          {t('programs.builder.musclesHint')}
        </Text>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({ dayName: { minWidth: 40, paddingTop: 14 } });
