import { MUSCLES } from '@rackside/domain/exercise';
import { render, screen } from '@testing-library/react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { BodyMap } from './BodyMap';
import type { PlotLayout } from './plotLayout';
import { PlotLine } from './PlotLine';

// The chart library starts timers that it never clears.
jest.useFakeTimers();

const series = [
  { date: '2027-03-01', value: 100 },
  { date: '2027-03-31', value: 140 },
];
const layout = { width: 320, xOf: (day) => Number(day.slice(-2)), yOf: (kg) => kg } as PlotLayout;

test.each(MUSCLES)('the body has a place for %s', (muscle) => {
  render(<BodyMap label="Body" colorOf={(each) => (each === muscle ? 'red' : undefined)} />);
  expect(screen.UNSAFE_getAllByType(Path).map(({ props }) => props.fill)).toContain('red');
});

test.each([
  ['body', <BodyMap key="body" label="Body" colorOf={() => undefined} />],
  ['chart', <PlotLine key="chart" series={series} layout={layout} />],
])('no shape of a %s has a prop that a browser’s SVG would report as unknown', (_, drawing) => {
  render(drawing);
  const given = [Svg, Path, Circle, Rect]
    .flatMap((shape) => screen.UNSAFE_queryAllByType(shape as typeof Path))
    .flatMap(({ props }) => Object.keys(props).filter((name) => props[name]));
  expect(given.filter((name) => /^(onPress|accessible)/.test(name))).toEqual([]);
});
