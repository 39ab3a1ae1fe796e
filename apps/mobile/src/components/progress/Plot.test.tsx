import { fireEvent, render, screen } from '@testing-library/react-native';
import { Circle } from 'react-native-svg';

import { Plot } from './Plot';
import type { Scale } from './useScale';

jest.mock('@/hooks/useUser', () => ({ useUser: () => ({ units: 'kg' }) }));

// The chart library starts timers that it never clears.
jest.useFakeTimers();

const scale: Scale = {
  text: String,
  showsChange: true,
  plotted: (value) => value,
  axisFor: () => ({ min: 100, max: 140, step: 10 }),
  tickText: (value) => `${value} kg`,
};
const series = [
  { date: '2027-03-01', value: 100 },
  { date: '2027-03-04', value: 120 },
  { date: '2027-03-31', value: 140 },
];

const viewWith = (handler: string) =>
  screen.root.findAll(({ type, props }) => typeof type === 'string' && props[handler]);

function drawPlot(onMark = jest.fn()): void {
  render(<Plot series={series} scale={scale} label="Squat" marked={series[2]!} onMark={onMark} />);
  fireEvent(viewWith('onLayout')[0]!, 'layout', { nativeEvent: { layout: { width: 320 } } });
}

test('on a phone, points are placed by their date and value', () => {
  drawPlot();
  expect(screen.UNSAFE_getAllByType(Circle).map(({ props }) => [props.cx, props.cy])).toEqual([
    [10, 166],
    [40, 88],
    [310, 10],
  ]);
});

test('a finger marks the nearest point, and scrolling away lets go of it', () => {
  const onMark = jest.fn();
  drawPlot(onMark);
  const surface = viewWith('onResponderTerminate').at(-1)!;

  fireEvent(surface, 'responderGrant', { nativeEvent: { locationX: 170 } });
  fireEvent(surface, 'responderMove', { nativeEvent: { locationX: 180 } });
  fireEvent(surface, 'responderTerminate');
  expect(onMark.mock.calls.flat()).toEqual(['2027-03-04', '2027-03-31', null]);
});
