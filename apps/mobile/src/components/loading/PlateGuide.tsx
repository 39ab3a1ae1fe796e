import { groupBy } from '@rackside/domain/analytics';
import { loadableKg, platesPerSide, type Rack } from '@rackside/domain/loading';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Row, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { radius, spacing, themedStyles } from '@/theme';

const MOST_SPELLED_OUT = 4;
const MOST_DRAWN = 8;

type Props = { loadKg: number; rack: Rack };

/** Which plates go on each side of the bar, drawn and in words. */
export function PlateGuide({ loadKg, rack }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const plates = platesPerSide(loadKg, rack);
  const isLoaded = plates !== null && plates.length > 0;

  function describe(): string {
    if (!plates) {
      return t('player.plates.nearest', {
        load: format.weight(loadableKg(loadKg, 'barbell', rack)),
      });
    }
    if (plates.length === 0) return t('player.plates.emptyBar');
    const terms =
      plates.length <= MOST_SPELLED_OUT
        ? plates.map((plate) => format.number(plate))
        : [...groupBy(plates, (plate) => format.number(plate))].map(([plate, { length }]) =>
            length > 1 ? `${length}×${plate}` : plate,
          );
    return t('common.weight', { value: terms.join(' + '), unit: rack.unit });
  }

  return (
    <Row role="group" aria-label={t('player.plates.title')} style={styles.guide}>
      <View>
        {isLoaded && (
          <Text variant="caption" tone="muted">
            {t('player.plates.perSide')}
          </Text>
        )}
        <Text variant="caption" tone="muted">
          {t('player.plates.bar', { bar: format.number(rack.bar), unit: rack.unit })}
        </Text>
      </View>
      <Text grow align="right" variant={plates ? 'bodyStrong' : 'caption'}>
        {describe()}
      </Text>
      {isLoaded && (
        <Sleeve plates={plates.slice(0, MOST_DRAWN)} heaviest={Math.max(...rack.plates)} />
      )}
    </Row>
  );
}

function Sleeve({ plates, heaviest }: { plates: number[]; heaviest: number }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.sleeve}>
      <View style={styles.bar} />
      <View style={styles.collar} />
      {plates.map((plate, at) => {
        const size = Math.sqrt(plate / heaviest);
        return (
          <View key={at} style={[styles.plate, { width: 3 + size * 5, height: 8 + size * 22 }]} />
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  guide: {
    minHeight: 46,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
    backgroundColor: colors.page,
  },
  sleeve: { flexDirection: 'row', alignItems: 'center', gap: 1, height: 30, paddingHorizontal: 7 },
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: 13,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.borderStrong,
  },
  collar: { width: 4, height: 12, borderRadius: 1, backgroundColor: colors.muted },
  plate: { borderRadius: 2, backgroundColor: colors.text },
}));
