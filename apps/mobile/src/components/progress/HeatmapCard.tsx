import {
  HEATMAP_DAYS,
  muscleHeat,
  recentDays,
  type HeatmapDays,
  type MuscleHeat,
} from '@rackside/domain/analytics';
import type { Muscle } from '@rackside/domain/exercise';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Card,
  Column,
  Loaded,
  Row,
  SectionHeading,
  Segmented,
  Text,
} from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useLoadContext } from '@/hooks/useLoadContext';
import { useSessionLogs } from '@/hooks/useSessionLogs';
import { useToday } from '@/hooks/useToday';
import { radius, themedStyles, useHeatColors } from '@/theme';

import { BodyMap } from './BodyMap';
import { Hint } from './Hint';

const SHOWN_AT_FIRST = 6;

export function HeatmapCard({ athleteId }: { athleteId: string }): ReactElement {
  const { t } = useTranslation();
  const [days, setDays] = useState<HeatmapDays>(7);
  const range = recentDays(days, useToday());
  const { data: logs, error, refetch } = useSessionLogs(athleteId, range);
  const context = useLoadContext(athleteId, range.from);
  const heat = logs && context && muscleHeat(logs, range, context);
  const title = t('progress.heatmap.title');
  const heatColors = useHeatColors();

  const colorOf = (muscle: Muscle): string | undefined => {
    const trained = heat?.find((each) => each.muscle === muscle);
    return trained && heatColors[trained.bucket - 1];
  };

  return (
    <Card role="group" aria-label={title}>
      <SectionHeading title={title} aside={t('progress.heatmap.measure')} />
      <Segmented
        label={t('progress.chart.period', { title })}
        options={HEATMAP_DAYS.map((count) => ({
          value: count,
          label: t('common.days', { count }),
        }))}
        value={days}
        onChange={setDays}
      />
      <BodyMap label={t('progress.heatmap.picture')} colorOf={colorOf} />
      <Legend />
      <Loaded query={{ data: heat, error, refetch }}>
        {(muscles) =>
          muscles.length > 0 ? (
            <MuscleRanking muscles={muscles} />
          ) : (
            <Hint icon="body-outline" message={t('progress.heatmap.empty', { count: days })} />
          )
        }
      </Loaded>
    </Card>
  );
}

function Legend(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row wrap justify="space-between">
      <Row gap="xs">
        <View style={[styles.swatch, styles.untrained]} />
        <Text variant="caption" tone="muted">
          {t('progress.heatmap.untrained')}
        </Text>
      </Row>
      <Row gap="xs">
        <Text variant="caption" tone="muted">
          {t('progress.heatmap.less')}
        </Text>
        {useHeatColors().map((backgroundColor) => (
          <View key={backgroundColor} style={[styles.swatch, { backgroundColor }]} />
        ))}
        <Text variant="caption" tone="muted">
          {t('progress.heatmap.more')}
        </Text>
      </Row>
    </Row>
  );
}

function MuscleRanking({ muscles }: { muscles: MuscleHeat[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const heatColors = useHeatColors();
  const [showsAll, setShowsAll] = useState(false);
  const maximum = muscles[0]?.volume || 1;
  const shown = showsAll ? muscles : muscles.slice(0, SHOWN_AT_FIRST);

  return (
    <>
      <Column role="list">
        {shown.map(({ muscle, volume, sets, bucket }) => (
          <Column key={muscle} accessible role="listitem" gap="xs">
            <Row gap="md" align="baseline">
              <Text grow variant="bodyStrong">
                {t(`common.muscle.${muscle}`)}
              </Text>
              <Text variant="caption" tone="muted">
                {t('progress.heatmap.sets', { count: sets, sets: format.number(sets) })}
              </Text>
              <Text variant="captionStrong">{format.weight(volume, 0)}</Text>
            </Row>
            <View style={[styles.bar, styles.track]}>
              <View
                style={[
                  styles.bar,
                  {
                    width: `${(volume / maximum) * 100}%`,
                    backgroundColor: heatColors[bucket - 1],
                  },
                ]}
              />
            </View>
          </Column>
        ))}
      </Column>
      {muscles.length > SHOWN_AT_FIRST && (
        <Button
          variant="quiet"
          size="sm"
          label={
            showsAll
              ? t('progress.heatmap.showFewer')
              : t('progress.heatmap.showAll', { count: muscles.length })
          }
          onPress={() => setShowsAll(!showsAll)}
        />
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  swatch: { width: 12, height: 12, borderRadius: 4 },
  untrained: { backgroundColor: colors.borderStrong },
  bar: { minWidth: 6, height: 6, borderRadius: radius.round },
  track: { backgroundColor: colors.fill },
}));
