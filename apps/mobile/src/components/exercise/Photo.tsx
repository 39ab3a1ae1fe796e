import { Image, type ImageContentFit } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Icon, Text } from '@/components/ui';
import { useImage } from '@/hooks/useImages';

type Look = { contentFit: ImageContentFit };

/** Fills its parent with an image that is already at hand. */
export function Photo({ dataUri, contentFit }: Look & { dataUri: string }): ReactElement {
  return (
    <Image
      source={{ uri: dataUri }}
      accessibilityLabel=""
      contentFit={contentFit}
      // A copy in expo-image's disk cache would outlast signing out.
      cachePolicy="memory"
      draggable={false}
      style={StyleSheet.absoluteFill}
    />
  );
}

type SavedPhotoProps = Look & {
  ownerId: string;
  path: string;
  /** Whether there is room to say in words that the image is missing. */
  explains?: boolean;
};

/** Fills its parent with one of a saved exercise's images. */
export function SavedPhoto({ ownerId, path, explains, contentFit }: SavedPhotoProps): ReactElement {
  const { t } = useTranslation();
  const { data, isFetched } = useImage(ownerId, path);
  if (data) return <Photo dataUri={data} contentFit={contentFit} />;
  return (
    <Column gap="xs" align="center" justify="center" style={StyleSheet.absoluteFill}>
      <Icon name={isFetched ? 'cloud-offline-outline' : 'image-outline'} size={24} tone="muted" />
      {isFetched && explains && (
        <Text variant="caption" tone="muted" align="center">
          {t('library.pictures.unavailable')}
        </Text>
      )}
    </Column>
  );
}
