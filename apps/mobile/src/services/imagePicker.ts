import { IMAGE_LIMITS, MEGABYTE } from '@rackside/domain/exercise';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';

export type ImageFault = { kind: 'tooMany' | 'tooLarge' | 'notAnImage'; fileName?: string | null };
export type PickedImages = { dataUris: string[]; faults: ImageFault[] };

// Measured after decoding, since the picker's own width and height can be 0 or swapped.
async function fitted(image: ImageRef): Promise<ImageRef> {
  const { longestSidePx } = IMAGE_LIMITS;
  if (Math.max(image.width, image.height) <= longestSidePx) return image;
  const size = image.width > image.height ? { width: longestSidePx } : { height: longestSidePx };
  return ImageManipulator.manipulate(image).resize(size).renderAsync();
}

async function shrink({ uri, mimeType }: ImagePickerAsset): Promise<string> {
  const original = await ImageManipulator.manipulate(uri).renderAsync();
  // As a JPEG, a drawing on a transparent ground would turn black.
  const format = mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const { base64 } = await (
    await fitted(original)
  ).saveAsync({ format, compress: 0.85, base64: true });
  original.release();
  return `data:image/${format};base64,${base64}`;
}

/** Lets the user choose up to `room` images. One bad file does not cost them the others. */
export async function pickImages(room: number): Promise<PickedImages> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: room,
  });

  const dataUris: string[] = [];
  const faults: ImageFault[] = [];
  for (const asset of assets ?? []) {
    const { fileName, fileSize = 0 } = asset;
    if (dataUris.length === room) return { dataUris, faults: [...faults, { kind: 'tooMany' }] };
    if (fileSize > IMAGE_LIMITS.pickedMb * MEGABYTE) {
      faults.push({ kind: 'tooLarge', fileName });
      continue;
    }
    try {
      dataUris.push(await shrink(asset));
    } catch {
      faults.push({ kind: 'notAnImage', fileName });
    }
  }
  return { dataUris, faults };
}
