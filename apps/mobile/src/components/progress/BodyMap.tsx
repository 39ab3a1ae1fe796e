import { MUSCLES, type Muscle } from '@rackside/domain/exercise';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { useColors } from '@/theme';

import { BACK, BODY, FRONT, SILHOUETTE } from './bodyOutlines';

const HALVES = [FRONT, BACK].flatMap((outlines, place) =>
  [1, -1].map((mirror) => ({
    outlines,
    transform: `translate(${(place + 0.5) * BODY.width} 0) scale(${mirror} 1)`,
  })),
);

type Props = {
  /** What a screen reader says in place of the picture. */
  label: string;
  /** A muscle without a colour stays grey. */
  colorOf: (muscle: Muscle) => string | undefined;
};

/** The front and the back of the body side by side, in a square. */
export function BodyMap({ label, colorOf }: Props): ReactElement {
  const colors = useColors();
  return (
    <View accessible role="img" aria-label={label} style={styles.bodies}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${2 * BODY.width} ${BODY.height}`}>
        {HALVES.map(({ outlines, transform }) => (
          <G key={transform} transform={transform}>
            <Path d={SILHOUETTE} fill={colors.fill} />
            {MUSCLES.filter((muscle) => muscle in outlines).map((muscle) => (
              <Path
                key={muscle}
                d={outlines[muscle]?.join('')}
                fill={colorOf(muscle) ?? colors.borderStrong}
              />
            ))}
          </G>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  bodies: { alignSelf: 'center', width: '100%', maxWidth: 400, aspectRatio: 1 },
});
