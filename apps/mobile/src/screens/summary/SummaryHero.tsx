import { trainingMs } from '@rackside/domain/player';
import type { SessionLog } from '@rackside/domain/session';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormPicture } from '@/components/exercise';
import { Column, Divider, Hero, Row, Stat, Text } from '@/components/ui';
import type { Exercises } from '@/hooks/useExercises';
import { useFormat } from '@/hooks/useFormat';
import { useSessionVolume } from '@/hooks/useSessionVolume';

type Props = { log: SessionLog; finishedAt: number; exerciseOf: Exercises['byId'] };

export function SummaryHero({ log, finishedAt, exerciseOf }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { session, sets } = log;
  const volume = useSessionVolume(log) ?? 0;
  const exercises = [...new Set(sets.flatMap(({ exerciseId }) => exerciseOf(exerciseId) ?? []))];

  return (
    <Hero>
      <Row>
        <Column grow gap="xxs">
          <Text variant="overline" tone="accent">
            {format.day(session.date, 'full')}
          </Text>
          <Text variant="headline" numberOfLines={3}>
            {session.name || t('common.workout')}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={3}>
            {exercises.map(({ name }) => name).join(' · ')}
          </Text>
        </Column>
        <FormPicture exercise={exercises[0]} size={96} />
      </Row>
      <Divider />
      <Row wrap gap="lg">
        <Stat
          label={t('player.summary.duration')}
          value={format.duration(trainingMs(log, finishedAt) / 1000)}
        />
        <Stat label={t('player.summary.sets')} value={format.number(sets.length)} />
        {volume > 0 && <Stat label={t('player.summary.volume')} value={format.weight(volume, 0)} />}
      </Row>
    </Hero>
  );
}
