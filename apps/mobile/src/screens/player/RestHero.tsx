import {
  extendRest,
  REST_EXTENSION_SEC,
  restLeftSec,
  restLengthSec,
  type Rest,
} from '@rackside/domain/player';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Button, Column, Hero, Row, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useSetRest, type RunningRest } from '@/hooks/useRest';
import { spacing, useColors } from '@/theme';

import { useNow } from './useNow';

const SIZE = 232;
const STROKE = 9;
const RING = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - STROKE) / 2,
  strokeWidth: STROKE,
  fill: 'none',
};
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

export function RestHero({ rest, isOver }: { rest: RunningRest; isOver: boolean }): ReactElement {
  const { t } = useTranslation();
  const setRest = useSetRest();
  const seconds = REST_EXTENSION_SEC;
  return (
    <Hero gap="lg" style={[styles.hero, isOver && styles.over]}>
      <Countdown rest={rest} />
      <Row>
        <Button
          grow
          variant="quiet"
          label={t('player.rest.extend', { seconds })}
          aria-label={t('player.rest.extendLabel', { seconds })}
          onPress={() => setRest({ ...rest, ...extendRest(rest) })}
        />
        <Button
          grow
          variant="strong"
          icon="play-skip-forward"
          label={t('player.rest.skip')}
          aria-label={t('player.rest.skipLabel')}
          onPress={() => setRest(null)}
        />
      </Row>
    </Hero>
  );
}

function Countdown({ rest }: { rest: Rest }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const left = restLeftSec(rest, useNow(rest.startedAt));
  const length = restLengthSec(rest);

  return (
    <Column gap="none" align="center" justify="center" style={styles.dial}>
      <View aria-hidden style={styles.ring}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING} stroke={colors.fill} />
          <Circle
            {...RING}
            stroke={colors.accentText}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            strokeDashoffset={CIRCUMFERENCE * (1 - left / length)}
          />
        </Svg>
      </View>
      <Text variant="overline" tone="accent">
        {t('player.rest.title')}
      </Text>
      <Text
        role="timer"
        aria-label={t('player.rest.left')}
        variant="numeralHuge"
        allowFontScaling={false}
      >
        {format.clock(left)}
      </Text>
      <Text tone="muted">{t('player.rest.of', { rest: format.clock(length) })}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  hero: { paddingTop: spacing.xl },
  over: { opacity: 0.6, pointerEvents: 'none' },
  dial: { alignSelf: 'center', width: SIZE, height: SIZE },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
