import { ImageManipulator } from 'expo-image-manipulator';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { phoneSharing } from './phoneSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => {
  const image = { saveAsync: async () => ({ uri: 'file:///cache/code.png' }) };
  return {
    SaveFormat: { PNG: 'png' },
    ImageManipulator: { manipulate: jest.fn(() => ({ renderAsync: async () => image })) },
  };
});

test('text goes to the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  expect(await phoneSharing.shareText('My code')).toBe('shared');
  expect(share).toHaveBeenCalledWith({ message: 'My code' });
});

test('an image is shared as a file, whatever line breaks its base64 had', async () => {
  await phoneSharing.shareImage({ pngBase64: 'iVBO\r\nRw0K', name: 'code' });
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith('data:image/png;base64,iVBORw0K');
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/code.png', {
    mimeType: 'image/png',
    UTI: 'public.png',
  });
});
