import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Column } from '@/components/ui';
import { spacing } from '@/theme';

import { BodyWeightChart } from './BodyWeightChart';
import { HeatmapCard } from './HeatmapCard';
import { RecoveryChart, SorenessChart, VolumeChart } from './SessionCharts';
import { StrengthChart } from './StrengthChart';

type Props = { athleteId: string; onLogWeight?: () => void };

/** Every chart of an athlete's, for them or for their coach. */
export function ProgressPanel({ athleteId, onLogWeight }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Column key={athleteId}>
      <StrengthChart athleteId={athleteId} />
      <HeatmapCard athleteId={athleteId} />
      <BodyWeightChart
        athleteId={athleteId}
        aside={
          onLogWeight && (
            <Button
              variant="ghost"
              size="sm"
              icon="add"
              label={t('progress.bodyLog.add')}
              style={styles.aside}
              onPress={onLogWeight}
            />
          )
        }
      />
      <VolumeChart athleteId={athleteId} />
      <SorenessChart athleteId={athleteId} />
      <RecoveryChart athleteId={athleteId} />
    </Column>
  );
}

const styles = StyleSheet.create({
  aside: { margin: -spacing.md },
});
