import type { Muscle } from '@rackside/domain/exercise';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Body, { type Slug } from 'react-native-body-highlighter';

import { Row } from '@/components/ui';
import { useColors } from '@/theme';

/** Every region is listed, because the library paints any other in its own dark grey. */
const REGIONS: Record<Slug, Muscle | null> = {
  chest: 'chest',
  'upper-back': 'back',
  'lower-back': 'lower_back',
  trapezius: 'traps',
  deltoids: 'shoulders',
  biceps: 'biceps',
  triceps: 'triceps',
  forearm: 'forearms',
  abs: 'abs',
  obliques: 'obliques',
  gluteal: 'glutes',
  quadriceps: 'quads',
  hamstring: 'hamstrings',
  adductors: 'adductors',
  calves: 'calves',
  tibialis: null,
  knees: null,
  ankles: null,
  feet: null,
  hands: null,
  neck: null,
  head: null,
  hair: null,
};
const SIDES = ['front', 'back'] as const;
/** The width of one body at the library's scale of 1. */
const BODY_WIDTH = 200;

type Props = {
  /** What a screen reader says in place of the picture. */
  label: string;
  /** A muscle without a colour stays grey. */
  colorOf: (muscle: Muscle) => string | undefined;
  maxWidth?: number;
};

/** The front and the back of the body side by side, in a square. */
export function BodyMap({ label, colorOf, maxWidth = 2 * BODY_WIDTH }: Props): ReactElement {
  const grey = useColors().borderStrong;
  const [width, setWidth] = useState(0);
  const regions = Object.entries(REGIONS).map(([slug, muscle]) => ({
    slug: slug as Slug,
    color: (muscle && colorOf(muscle)) ?? grey,
  }));

  return (
    <Row
      accessible
      role="img"
      aria-label={label}
      gap="none"
      style={[styles.bodies, { maxWidth }]}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 &&
        SIDES.map((side) => (
          <View key={side} aria-hidden style={styles.body}>
            <Body side={side} data={regions} scale={width / 2 / BODY_WIDTH} border="none" />
          </View>
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bodies: { alignSelf: 'center', width: '100%', aspectRatio: 1 },
  // The library makes every region pressable, and none has anything to do here.
  body: { flex: 1, pointerEvents: 'none' },
});
