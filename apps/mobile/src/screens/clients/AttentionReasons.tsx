import type { AttentionReason } from '@rackside/domain/review';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, Row, Text, type IconName } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { formatComingDay } from '@/i18n/format';

const ICONS: Record<AttentionReason['kind'], IconName> = {
  missed_workouts: 'calendar-outline',
  low_recovery: 'battery-dead-outline',
  lasting_soreness: 'body-outline',
  rpe_over_target: 'speedometer-outline',
  program_ending: 'flag-outline',
};

export function AttentionReasons({ reasons }: { reasons: AttentionReason[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();

  const describe = (reason: AttentionReason): string => {
    switch (reason.kind) {
      case 'missed_workouts':
        return t('coach.attention.missed', { count: reason.missed });
      case 'low_recovery':
        return t('coach.attention.recovery', { latest: reason.latest });
      case 'lasting_soreness':
        return t('coach.attention.soreness', {
          muscle: t(`common.muscle.${reason.muscle}`),
          days: reason.days,
        });
      case 'rpe_over_target':
        return t('coach.attention.rpe', {
          over: format.number(reason.averageOver),
          sets: reason.sets,
        });
      case 'program_ending':
        if (reason.daysLeft === 0) return t('coach.attention.endsToday');
        return reason.daysLeft > 0
          ? t('coach.attention.ends', { day: formatComingDay(reason.lastDate) })
          : t('coach.attention.ended', { day: format.day(reason.lastDate) });
    }
  };

  return (
    <>
      {reasons.map((reason) => (
        <Row key={reason.kind} gap="xs" align="flex-start">
          <Icon name={ICONS[reason.kind]} size={16} tone="accent" />
          <Text variant="captionStrong" tone="accent">
            {describe(reason)}
          </Text>
        </Row>
      ))}
    </>
  );
}
