import type { Exercise, Muscle } from '@rackside/domain/exercise';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listMuscles } from '@/components/exercise';
import { Card, Column, Section, Text } from '@/components/ui';

export function MusclesWorked({ exercise }: { exercise: Exercise }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('library.detail.muscles')}>
      <Card>
        <Role label={t('library.detail.primary')} muscles={[exercise.primaryMuscle]} />
        <Role label={t('library.detail.secondary')} muscles={exercise.secondaryMuscles} />
      </Card>
    </Section>
  );
}

function Role({ label, muscles }: { label: string; muscles: Muscle[] }): ReactElement | null {
  const { t } = useTranslation();
  if (muscles.length === 0) return null;
  return (
    <Column gap="none">
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text variant="bodyStrong">{listMuscles(muscles, t)}</Text>
    </Column>
  );
}
