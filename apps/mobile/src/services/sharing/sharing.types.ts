export type Sharing = {
  copy(text: string): Promise<void>;
  /** A browser without a share sheet copies the text instead. */
  shareText(text: string): Promise<'shared' | 'copied'>;
  /** A browser saves the image as `<name>.png`. */
  shareImage(image: { pngBase64: string; name: string }): Promise<void>;
};
