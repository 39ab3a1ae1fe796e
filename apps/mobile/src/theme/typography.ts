import { BarlowCondensed_600SemiBold } from '@expo-google-fonts/barlow-condensed/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import type { TextStyle } from 'react-native';

export const FONT_ASSETS = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  BarlowCondensed_600SemiBold,
  ...Ionicons.font,
};

export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  numerals: 'BarlowCondensed_600SemiBold',
} as const;

const style = (fontFamily: string, fontSize: number, lineHeight: number): TextStyle => ({
  fontFamily,
  fontSize,
  lineHeight,
});

const numerals = (fontSize: number): TextStyle => ({
  ...style(fonts.numerals, fontSize, Math.round(fontSize * 1.15)),
  fontVariant: ['tabular-nums'],
});

export const typography = {
  display: { ...style(fonts.bold, 32, 38), letterSpacing: -0.7 },
  headline: { ...style(fonts.bold, 26, 32), letterSpacing: -0.6 },
  title: { ...style(fonts.bold, 20, 26), letterSpacing: -0.3 },
  heading: { ...style(fonts.bold, 17, 22), letterSpacing: -0.2 },
  body: style(fonts.regular, 15, 21),
  bodyStrong: style(fonts.semibold, 15, 21),
  caption: style(fonts.regular, 13, 18),
  captionStrong: style(fonts.semibold, 13, 18),
  overline: { ...style(fonts.bold, 12, 16), letterSpacing: 0.6, textTransform: 'uppercase' },
  numeral: numerals(24),
  numeralLarge: numerals(34),
  numeralHuge: numerals(88),
} satisfies Record<string, TextStyle>;
