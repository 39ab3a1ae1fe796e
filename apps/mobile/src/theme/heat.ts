import { palettes } from './colors';
import { useColors } from './palette';

const ON_LIGHT = ['#FCD5B8', '#F9A877', '#EF7440', '#CF3A17', '#86200A'];
const ON_DARK = ['#6E382E', '#A2412A', '#D8532A', '#FF8442', '#FFC066'];

/** One colour for each heatmap bucket, lowest first. Each stands further out from the card. */
export function useHeatColors(): readonly string[] {
  return useColors() === palettes.light ? ON_LIGHT : ON_DARK;
}
