import { palettes } from './colors';
import { useColors } from './palette';

const ON_LIGHT = ['#FCD5B8', '#F9A877', '#EF7440', '#CF3A17', '#86200A'];
const ON_DARK = ['#73392C', '#AB4526', '#E25C2D', '#FF9160', '#FFD0A6'];

/** One colour for each heatmap bucket, lowest first. Each stands further out from the card. */
export function useHeatColors(): readonly string[] {
  return useColors() === palettes.light ? ON_LIGHT : ON_DARK;
}
