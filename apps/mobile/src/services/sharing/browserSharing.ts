import { copy } from './clipboard';
import { download } from './download';
import type { Sharing } from './sharing.types';

function allowDismissal(error: Error): void {
  if (error.name !== 'AbortError') throw error;
}

export const browserSharing: Sharing = {
  copy,

  async shareText(text) {
    if (!navigator.share) return copy(text).then(() => 'copied');
    await navigator.share({ text }).catch(allowDismissal);
    return 'shared';
  },

  async shareImage({ pngBase64, name }) {
    download(`data:image/png;base64,${pngBase64}`, `${name}.png`);
  },
};
