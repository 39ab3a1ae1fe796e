import { sessionVolume } from '@rackside/domain/analytics';
import { ATTENTION, type FeedEntry } from '@rackside/domain/review';
import { outcomesOf } from '@rackside/domain/session';
import { RANGES } from '@rackside/domain/validation';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SetDigest } from '@/components/coaching';
import { Field, Row, Stat, Text } from '@/components/ui';
import type { Exercises } from '@/hooks/useExercises';
import { useFormat } from '@/hooks/useFormat';

type Props = { entry: FeedEntry; exerciseOf: Exercises['byId'] };

export const SessionGlance = memo(function SessionGlance({
  entry,
  exerciseOf,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const {
    session: { recovery, notes },
    sets,
    records,
    bodyWeightKg,
  } = entry;
  const due = outcomesOf(entry).flatMap((exercise) => exercise.sets).length;
  const volume = sessionVolume(entry, { exerciseOf, bodyWeightOn: () => bodyWeightKg });
  const isDrained = recovery !== null && recovery <= ATTENTION.recovery.atMost;

  return (
    <>
      <Row wrap align="flex-start">
        <Stat
          label={t('player.summary.sets')}
          value={`${sets.length}/${due}`}
          tone={sets.length < due ? 'warning' : 'neutral'}
        />
        <Stat label={t('player.summary.volume')} value={format.weight(volume, 0)} />
        <Stat
          label={t('progress.recovery.title')}
          value={recovery ? `${recovery}/${RANGES.recovery.max}` : '–'}
          tone={isDrained ? 'warning' : 'neutral'}
        />
        <Stat
          label={t('coach.review.records')}
          value={format.number(records.length)}
          tone={records.length > 0 ? 'accent' : 'neutral'}
        />
      </Row>
      <SetDigest log={entry} exerciseOf={exerciseOf} />
      {notes !== '' && (
        <Field label={t('progress.report.notes')}>
          <Text selectable>{notes}</Text>
        </Field>
      )}
    </>
  );
});
