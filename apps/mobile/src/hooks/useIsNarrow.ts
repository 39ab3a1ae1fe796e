import { useWindowDimensions } from 'react-native';

const NARROW_PX = 360;

/** Whether this is one of the smallest phones. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width < NARROW_PX;
}
