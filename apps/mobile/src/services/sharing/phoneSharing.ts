import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { copy } from './clipboard';
import type { Sharing } from './sharing.types';

export const phoneSharing: Sharing = {
  copy,

  async shareText(message) {
    await Share.share({ message });
    return 'shared';
  },

  async shareImage({ pngBase64 }) {
    // react-native-svg may wrap its base64 in lines, which a data URI cannot hold.
    const dataUri = `data:image/png;base64,${pngBase64.replace(/\s/g, '')}`;
    const image = await ImageManipulator.manipulate(dataUri).renderAsync();
    const file = await image.saveAsync({ format: SaveFormat.PNG });
    await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
  },
};
