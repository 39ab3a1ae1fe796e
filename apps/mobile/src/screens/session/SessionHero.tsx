import { sessionMinutes, type SessionLog } from '@rackside/domain/session';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Hero, Row, Stat, Tag, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useSessionVolume } from '@/hooks/useSessionVolume';

export function SessionHero({ log }: { log: SessionLog }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { session, sets } = log;
  const volume = useSessionVolume(log);
  const minutes = sessionMinutes(session);

  return (
    <Hero>
      <Column gap="xs" align="flex-start">
        <Text variant="overline" tone="accent">
          {format.day(session.date, 'full')}
        </Text>
        <Text role="heading" aria-level={2} variant="headline">
          {session.name || t('common.workout')}
        </Text>
        {!session.endedAt && <Tag icon="play" label={t('common.status.in_progress')} />}
      </Column>
      <Row>
        {minutes !== null && (
          <Stat label={t('progress.figures.time')} value={format.duration(minutes * 60)} />
        )}
        <Stat label={t('progress.figures.sets')} value={format.number(sets.length)} />
        {volume !== 0 && (
          <Stat
            label={t('progress.figures.volume')}
            value={volume ? format.weight(volume, 0) : ' '}
          />
        )}
      </Row>
    </Hero>
  );
}
