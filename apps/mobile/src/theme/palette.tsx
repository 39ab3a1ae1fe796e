import { createContext, use, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { palettes, type Palette } from './colors';

const PaletteContext = createContext(palettes.light);

/** Follows the system's light or dark setting. */
export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const palette = useColorScheme() === 'dark' ? palettes.dark : palettes.light;
  return <PaletteContext value={palette}>{children}</PaletteContext>;
}

/** Recolours everything inside it to stand on navy. */
export function OnNavy({ children }: PropsWithChildren): ReactElement {
  return <PaletteContext value={palettes.navy}>{children}</PaletteContext>;
}

export function useColors(): Palette {
  return use(PaletteContext);
}

/** `StyleSheet.create` for styles that use colours. Gives a hook, and builds each sheet once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Palette) => Styles,
): () => Styles {
  const sheets = new Map<Palette, Styles>();
  const sheetFor = (colors: Palette): Styles => {
    const sheet = sheets.get(colors) ?? StyleSheet.create(build(colors));
    sheets.set(colors, sheet);
    return sheet;
  };
  return function useStyles() {
    return sheetFor(useColors());
  };
}
