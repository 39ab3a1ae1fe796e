import { Image } from 'expo-image';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

/** Fills its parent with SVG text. As one image it costs a list row far less than as elements. */
export function Drawing({ svg }: { svg: string }): ReactElement {
  const source = useMemo(() => ({ uri: `data:image/svg+xml;base64,${btoa(svg)}` }), [svg]);
  return (
    <Image
      source={source}
      accessibilityLabel=""
      contentFit="contain"
      cachePolicy="memory"
      draggable={false}
      style={StyleSheet.absoluteFill}
    />
  );
}
