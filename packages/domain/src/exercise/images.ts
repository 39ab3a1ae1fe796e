export const MEGABYTE = 1024 * 1024;

export const IMAGE_LIMITS = {
  /** The largest file that can be picked, before the device shrinks it. */
  pickedMb: 20,
  /** The largest body that the server takes. Any shrunk image fits. */
  uploadMb: 5,
  longestSidePx: 1080,
  perAccount: 1500,
} as const;

export function imagePath(imageId: string): string {
  return `/images/${imageId}`;
}
