import { groupBy } from '@rackside/domain/analytics';
import type { Tracking } from '@rackside/domain/exercise';
import { fellShort, outcomesOf, type SessionLog, type SetOutcome } from '@rackside/domain/session';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describePlannedSet } from '@/components/set';
import { Column, Row, Tag, Text } from '@/components/ui';
import type { Exercises } from '@/hooks/useExercises';
import { useFormat } from '@/hooks/useFormat';

type Props = { log: SessionLog; exerciseOf: Exercises['byId'] };

/** Each exercise's plan over a tag for each set, so that what fell short stands out at a glance. */
export function SetDigest({ log, exerciseOf }: Props): ReactElement[] {
  const { t } = useTranslation();
  const format = useFormat();

  return outcomesOf(log).map(({ key, exerciseId, sets }) => {
    const { name, tracking = 'weight' } = exerciseOf(exerciseId) ?? {};
    const planned = sets.flatMap((set) => set.planned ?? []);
    const plans = [...groupBy(planned, (set) => describePlannedSet(set, tracking, format))]
      .filter(([plan]) => plan)
      .map(([plan, alike]) => t('coach.review.setsOf', { count: alike.length, plan }));
    return (
      <Column key={key} gap="xs">
        <Text variant="bodyStrong">
          {name ?? t('progress.unknownExercise')}
          {plans.length > 0 && (
            <Text variant="caption" tone="muted">{`  ${plans.join(', ')}`}</Text>
          )}
        </Text>
        <Row wrap gap="xs">
          {sets.map((set) => (
            <SetTag key={(set.actual ?? set.planned).id} set={set} tracking={tracking} />
          ))}
        </Row>
      </Column>
    );
  });
}

function SetTag({ set, tracking }: { set: SetOutcome; tracking: Tracking }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  if (set.status !== 'lifted') {
    return (
      <Tag
        tone={set.status === 'to_do' ? 'neutral' : 'warning'}
        label={t(`progress.report.status.${set.status}`)}
      />
    );
  }
  const { actual, planned } = set;
  const isShort = planned && fellShort(actual, planned, tracking);
  const facts = [
    format.lift(actual, tracking),
    actual.rpe && t('common.rpe', { rpe: format.number(actual.rpe) }),
    isShort && t('progress.report.short'),
  ];
  return <Tag tone={isShort ? 'warning' : 'success'} label={facts.filter(Boolean).join(' · ')} />;
}
