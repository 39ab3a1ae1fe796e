import { WORKOUT_STATUSES, type WorkoutStatus } from '@rackside/domain/schedule';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, Row, Tag, Text, type IconName, type Tint, type Tone } from '@/components/ui';

const LOOKS: Record<WorkoutStatus, { icon: IconName; tone: Tint }> = {
  done: { icon: 'checkmark-circle', tone: 'success' },
  in_progress: { icon: 'play', tone: 'accent' },
  planned: { icon: 'ellipse-outline', tone: 'neutral' },
  skipped: { icon: 'close', tone: 'neutral' },
};

export function StatusMark({
  status,
  tone = LOOKS[status].tone,
}: {
  status: WorkoutStatus;
  tone?: Tone;
}): ReactElement {
  return <Icon name={LOOKS[status].icon} size={12} tone={tone} />;
}

export function StatusTag({ status }: { status: WorkoutStatus }): ReactElement {
  const { t } = useTranslation();
  return <Tag label={t(`common.status.${status}`)} {...LOOKS[status]} />;
}

export function StatusLegend(): ReactElement {
  const { t } = useTranslation();
  return (
    <Row aria-hidden wrap justify="space-evenly" gap="xs">
      {WORKOUT_STATUSES.map((status) => (
        <Row key={status} gap="xs">
          <StatusMark status={status} />
          <Text variant="caption" tone="muted">
            {t(`common.status.${status}`)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}
