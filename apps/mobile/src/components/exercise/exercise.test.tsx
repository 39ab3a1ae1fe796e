import { templateBySlug, TEMPLATES } from '@rackside/domain/library';
import { formFrames } from '@rackside/figures';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import '@/i18n';

import { Drawing } from './Drawing';
import { ExerciseBrowser } from './ExerciseBrowser';
import { FormCarousel } from './FormCarousel';

jest.useFakeTimers();

const SQUAT = templateBySlug('back-squat');
const settle = (): Promise<void> => act(() => jest.advanceTimersByTimeAsync(1000));

describe('FormCarousel on a phone', () => {
  it('opens on the first frame with its cue', async () => {
    render(<FormCarousel exercise={SQUAT} />);
    const layout = { x: 0, y: 0, width: 358, height: 284 };
    fireEvent(screen.getByLabelText('Back squat: Start'), 'layout', { nativeEvent: { layout } });
    await settle();

    expect(screen.UNSAFE_getAllByType(Drawing)).toHaveLength(3);
    expect(screen.getByText(formFrames('back-squat')[0]!.cue)).toBeOnTheScreen();
  });

  it('says so when an exercise has no pictures that this app knows', async () => {
    render(<FormCarousel exercise={{ ...SQUAT, figure: 'from-a-newer-app' }} />);
    await settle();

    expect(screen.getByText('No pictures yet')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Next picture')).toBeNull();
  });
});

describe('ExerciseBrowser on a phone', () => {
  it('finds an exercise by its shorthand and hands it over', async () => {
    const onPress = jest.fn();
    render(<ExerciseBrowser exercises={TEMPLATES} onPress={onPress} onCreate={jest.fn()} />);

    fireEvent.changeText(screen.getByLabelText('Search exercises'), 'rdl');
    await settle();
    fireEvent.press(screen.getByLabelText('Romanian deadlift'));

    expect(onPress).toHaveBeenCalledWith(templateBySlug('romanian-deadlift'));
  });
});
