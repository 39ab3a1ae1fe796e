import { ADHERENCE_PERIODS } from '@rackside/domain/review';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, Hero, Meter, Row, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useRoster } from '@/hooks/useRoster';

import { AttentionReasons } from './AttentionReasons';

export function ClientOverview({ athleteId }: { athleteId: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const figureSize = useIsNarrow() ? 'numeral' : 'numeralLarge';
  const summary = useRoster().data?.find(({ id }) => id === athleteId);

  const assign = (
    <Button
      icon="calendar-outline"
      label={t('coach.client.assign')}
      onPress={() => router.push({ pathname: '/assign', params: { athleteId } })}
    />
  );
  if (!summary) return assign;

  return (
    <Hero>
      <Text variant="overline" tone="accent">
        {t('coach.client.adherence')}
      </Text>
      <Row gap="lg" align="flex-start">
        {ADHERENCE_PERIODS.map((days) => {
          const { done, due } = summary.adherence[days];
          return (
            <Column key={days} grow gap="xs">
              <Text variant="captionStrong">{t('common.days', { count: days })}</Text>
              <Text variant={figureSize}>{due > 0 ? format.percent(done / due) : '–'}</Text>
              <Meter fraction={due > 0 ? done / due : 0} />
              <Text variant="caption" tone="muted">
                {due > 0 ? t('coach.client.doneOfDue', { done, due }) : t('coach.client.noneDue')}
              </Text>
            </Column>
          );
        })}
      </Row>
      {summary.attention.length > 0 && (
        <Column gap="xs">
          <AttentionReasons reasons={summary.attention} />
        </Column>
      )}
      {assign}
    </Hero>
  );
}
