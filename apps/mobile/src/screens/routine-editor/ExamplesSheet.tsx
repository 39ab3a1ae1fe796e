import type { Tracking } from '@rackside/domain/exercise';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuSheet } from '@/components/ui';

const IN_REPS = [
  ['percent', 'speedometer-outline', '3x5 @ 75%'],
  ['range', 'barbell-outline', '3x8-12 @ 60'],
  ['backOff', 'trending-down', '1x3 @ RPE 8, 3x5 @ -10%'],
  ['wave', 'trending-up', '5 @ 65%, 5 @ 75%, 5+ @ 85%'],
  ['kinds', 'layers-outline', 'warm-up 2x5, 3x8, drop 12 @ -30%'],
] as const;

const IN_TIME = [
  ['hold', 'timer-outline', '3x45s'],
  ['longer', 'trending-up', '30s, 45s, 1:30'],
  ['openHold', 'infinite', '2x30s, 30s+'],
] as const;

type Props = { tracking: Tracking; onPick: (notation: string) => void; onClose: () => void };

export function ExamplesSheet({ tracking, onPick, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <MenuSheet
      title={t('routines.sets.examples')}
      subtitle={t('routines.sets.examplesHint')}
      items={(tracking === 'timed' ? IN_TIME : IN_REPS).map(([meaning, icon, notation]) => ({
        label: notation,
        hint: t(`routines.sets.example.${meaning}`),
        icon,
        onPress: () => onPick(notation),
      }))}
      onClose={onClose}
    />
  );
}
