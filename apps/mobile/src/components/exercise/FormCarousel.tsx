import type { Exercise } from '@rackside/domain/exercise';
import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import {
  Carousel,
  type CarouselItemAnimation,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';

import { Column, Hero, Text, Touchable } from '@/components/ui';
import { layout, palettes, radius, spacing } from '@/theme';

import { EnlargeButton } from './EnlargeButton';
import { slidesOf } from './slides';

const DRIFT_PX = 72;
const SWIPE_START_PX = 10;

// The whole card takes the swipe, so pictures fade in place instead of sliding under the title.
const driftAndFade: CarouselItemAnimation = (offset) => {
  'worklet';
  return {
    opacity: Math.max(0, 1 - Math.abs(offset) * 1.6),
    transform: [{ translateX: offset * DRIFT_PX }],
  };
};

function leaveVerticalScrolling(gesture: CarouselPanGesture): void {
  gesture.activeOffsetX([-SWIPE_START_PX, SWIPE_START_PX]);
  gesture.config.touchAction = 'pan-y';
}

type Props = {
  exercise: Exercise | undefined;
  /** The least height. Long names and large text make the card taller. */
  height?: number;
  /** The title, drawn at the top left. */
  children?: ReactNode;
};

/** A navy hero that swipes through an exercise's images and form pictures. Key it by exercise. */
export function FormCarousel({ exercise, height = 284, children }: Props): ReactElement {
  const { t } = useTranslation();
  const carousel = useRef<CarouselRef>(null);
  const slides = useMemo(() => slidesOf(exercise, t), [exercise, t]);
  const [turns, setTurns] = useState(0);
  const [size, setSize] = useState<LayoutRectangle>();
  const current = slides.at(turns % slides.length)!;
  const name = exercise?.name ?? t('library.detail.title');
  const canTurn = slides.length > 1;

  return (
    <Hero style={[styles.hero, { minHeight: height }]}>
      <View
        accessible
        role="img"
        aria-label={t('library.pictures.showing', { name, caption: current.caption })}
        style={StyleSheet.absoluteFill}
        onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setSize(nativeEvent.layout)}
      >
        {size && (
          <Carousel
            // A resize in the middle of a turn would leave it stuck between two slides.
            key={size.width}
            defaultIndex={slides.indexOf(current)}
            ref={carousel}
            data={slides}
            loop={canTurn}
            scrollEnabled={canTurn}
            style={{ width: size.width, height: size.height }}
            animation={{ type: 'timing', duration: 260 }}
            itemAnimation={driftAndFade}
            onConfigurePanGesture={leaveVerticalScrolling}
            onProgressChange={(progress) => setTurns(Math.round(progress))}
            renderItem={({ item }) => <View style={styles.picture}>{item.picture}</View>}
          />
        )}
      </View>
      <Column justify="space-between" style={styles.words}>
        <Column gap="xxs" style={styles.title}>
          {children}
        </Column>
        <Column gap="xxs" aria-live="polite" style={styles.cue}>
          <Text variant="overline" tone="muted">
            {current.caption}
          </Text>
          {current.cue && <Text variant="bodyStrong">{current.cue}</Text>}
        </Column>
      </Column>
      {canTurn ? (
        <Touchable
          aria-label={t('library.pictures.next')}
          style={styles.dots}
          onPress={() => carousel.current?.next()}
        >
          {slides.map((slide) => (
            <View key={slide.caption} style={[styles.dot, slide === current && styles.activeDot]} />
          ))}
        </Touchable>
      ) : (
        <View style={styles.noDots} />
      )}
      {current.isPhoto && <EnlargeButton name={name} slide={current} />}
    </Hero>
  );
}

const styles = StyleSheet.create({
  hero: { gap: 0, paddingBottom: 0 },
  picture: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    bottom: spacing.sm,
    left: '44%',
  },
  words: { flexGrow: 1, width: '44%', pointerEvents: 'box-none' },
  title: { pointerEvents: 'box-none' },
  cue: { pointerEvents: 'none' },
  dots: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
    minWidth: layout.minTarget,
    height: layout.minTarget,
  },
  noDots: { height: spacing.lg },
  dot: { width: 7, height: 7, borderRadius: radius.round, backgroundColor: palettes.navy.muted },
  activeDot: { width: 22, backgroundColor: palettes.navy.accentText },
});
