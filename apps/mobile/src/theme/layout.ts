import { useWindowDimensions } from 'react-native';

export const spacing = {
  none: 0,
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 28,
  xxxl: 36,
} as const;
export type Space = keyof typeof spacing;

export const radius = { chip: 8, button: 12, card: 14, hero: 18, round: 999 } as const;

export const layout = {
  target: 48,
  minTarget: 44,
  readableWidth: 720,
  sheetWidth: 520,
  deskWidth: 900,
} as const;

/** Whether there is room for the side rail and the layouts made for a desk. */
export function useIsDesk(): boolean {
  return useWindowDimensions().width >= layout.deskWidth;
}
