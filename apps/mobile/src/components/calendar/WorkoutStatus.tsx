import type { ShownStatus } from '@rackside/domain/schedule';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, Row, Tag, Text, type IconName, type Tint, type Tone } from '@/components/ui';

const LOOKS: Record<ShownStatus, { icon: IconName; tone: Tint }> = {
  done: { icon: 'checkmark-circle', tone: 'success' },
  in_progress: { icon: 'play', tone: 'accent' },
  planned: { icon: 'ellipse-outline', tone: 'neutral' },
  skipped: { icon: 'close', tone: 'neutral' },
  missed: { icon: 'alert-circle', tone: 'warning' },
};

// A workout in progress announces itself above the calendar.
const LEGEND: ShownStatus[] = ['done', 'planned', 'missed', 'skipped'];

export function StatusMark({
  status,
  tone = LOOKS[status].tone,
}: {
  status: ShownStatus;
  tone?: Tone;
}): ReactElement {
  return <Icon name={LOOKS[status].icon} size={12} tone={tone} />;
}

export function StatusTag({ status }: { status: ShownStatus }): ReactElement {
  const { t } = useTranslation();
  return <Tag label={t(`common.status.${status}`)} {...LOOKS[status]} />;
}

export function StatusLegend(): ReactElement {
  const { t } = useTranslation();
  return (
    <Row aria-hidden wrap justify="space-evenly" gap="xs">
      {LEGEND.map((status) => (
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
