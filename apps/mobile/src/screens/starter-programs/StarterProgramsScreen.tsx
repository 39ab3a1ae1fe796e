import { templateBySlug } from '@rackside/domain/library';
import { STARTERS, type Starter } from '@rackside/domain/starters';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExerciseThumb } from '@/components/exercise';
import { WeekDots } from '@/components/routine';
import { Card, Column, Icon, Row, Screen, Tag, Text, Touchable } from '@/components/ui';
import { useUser } from '@/hooks/useUser';

import { StarterSheet } from './StarterSheet';

export function StarterProgramsScreen(): ReactElement {
  const { t } = useTranslation();
  const isCoach = useUser().role === 'coach';
  const [opened, setOpened] = useState<Starter>();
  return (
    <Screen
      back
      title={t('programs.starters.title')}
      subtitle={t(isCoach ? 'programs.starters.forCoach' : 'programs.starters.forAthlete')}
    >
      {STARTERS.map((starter) => (
        <Touchable key={starter.name} onPress={() => setOpened(starter)}>
          <Card>
            <Row gap="md">
              <ExerciseThumb exercise={templateBySlug(starter.cover)} size={64} />
              <Column grow gap="xs">
                <Text variant="heading">{starter.name}</Text>
                <WeekDots dayIndexes={starter.dayIndexes} />
              </Column>
              <Icon name="chevron-forward" size={18} tone="muted" />
            </Row>
            <Text tone="muted">{starter.summary}</Text>
            <Row wrap gap="xs">
              <Tag label={t(`programs.starters.level.${starter.level}`)} />
              <Tag label={t('common.weeks', { count: starter.weeks })} />
              <Tag label={t(`programs.starters.needs.${starter.needs}`)} />
            </Row>
          </Card>
        </Touchable>
      ))}
      {opened && <StarterSheet starter={opened} onClose={() => setOpened(undefined)} />}
    </Screen>
  );
}
