import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState, type ReactElement } from 'react';
import { BackHandler, Modal } from 'react-native';

import {
  BeneathLayers,
  confirm,
  MenuButton,
  OverlayHost,
  Sheet,
  Stepper,
  Text,
  TextField,
} from '.';
import { distanceToReveal } from './FormScroll';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const backListeners = jest.spyOn(BackHandler, 'addEventListener');

function show(content: ReactElement): void {
  render(
    <>
      <BeneathLayers>{content}</BeneathLayers>
      <OverlayHost />
    </>,
  );
}

function Routine({ onAnswer }: { onAnswer?: (isSure: boolean) => void }): ReactElement {
  const [name, setName] = useState('Lower A');
  const [isRenaming, setRenaming] = useState(false);
  const askToDelete = () =>
    confirm({ title: 'Delete it?', message: 'It is gone for good.', confirmLabel: 'Yes' }).then(
      onAnswer,
    );
  return (
    <>
      <MenuButton
        title="Lower A"
        items={[
          { label: 'Rename', icon: 'pencil', onPress: () => setRenaming(true) },
          { label: 'Delete', icon: 'trash', onPress: askToDelete },
        ]}
      />
      <Sheet visible={isRenaming} title="New name" onClose={askToDelete}>
        <TextField label="Name" value={name} onChangeText={(text) => setName(text.toUpperCase())} />
      </Sheet>
    </>
  );
}

const menuButton = () => screen.queryByRole('button', { name: /Lower A/ });

function choose(item: string): void {
  fireEvent.press(menuButton()!);
  fireEvent.press(screen.getByText(item));
}

test('a menu gives way to a dialog, with no native modal that iOS could refuse', async () => {
  const onAnswer = jest.fn();
  show(<Routine onAnswer={onAnswer} />);
  choose('Delete');
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  expect(menuButton()).toBeNull();

  await act(async () => fireEvent.press(screen.getByText('Yes')));
  expect(onAnswer).toHaveBeenCalledWith(true);
  expect(menuButton()).not.toBeNull();
});

test('Android’s back button dismisses only the topmost layer', async () => {
  const pressBack = () => act(async () => void backListeners.mock.lastCall?.[1]({} as never));
  show(<Routine />);
  choose('Rename');
  await pressBack();
  expect(screen.getByText('Delete it?')).toBeTruthy();
  expect(screen.queryByText('New name')).toBeNull();

  await pressBack();
  expect(screen.queryByText('Delete it?')).toBeNull();
  expect(screen.getByText('New name')).toBeTruthy();
});

test('a field in a sheet follows a value that is held outside the sheet', async () => {
  show(<Routine />);
  choose('Rename');
  await act(async () => fireEvent.changeText(screen.getByLabelText('Name'), 'Legs'));
  expect(screen.getByLabelText('Name').props.value).toBe('LEGS');
});

test('a number that may be negative gets a keypad with a minus sign', () => {
  show(<Stepper label="Step" min={-50} value="0" onChangeText={jest.fn()} />);
  const { keyboardType, inputMode } = screen.getByLabelText('Step').props;
  expect([keyboardType, inputMode]).toEqual(['numbers-and-punctuation', undefined]);
});

test('a labelled timer also says its time', () => {
  show(<Text aria-label="Rest left">1:30</Text>);
  expect(screen.getByLabelText('Rest left').props.accessibilityValue).toEqual({ text: '1:30' });
});

test.each([
  ['stays put for a field with room beneath it', { top: 150, bottom: 200 }, 0],
  ['lifts a covered field and its button above the keyboard', { top: 500, bottom: 550 }, 282],
  ['keeps the label of a tall field in view', { top: 300, bottom: 700 }, 172],
])('a form %s', (_, field, distance) => {
  expect(distanceToReveal(field, { top: 100, bottom: 400 })).toBe(distance);
});

test('a sheet with unsaved edits asks before it closes', async () => {
  const onClose = jest.fn();
  show(
    <Sheet hasEdits title="New name" onClose={onClose}>
      {null}
    </Sheet>,
  );
  fireEvent.press(screen.getByLabelText('Close'));
  expect(onClose).not.toHaveBeenCalled();

  await act(async () => fireEvent.press(screen.getByText('Discard')));
  expect(onClose).toHaveBeenCalled();
});
