/** Crockford's base32, which leaves out the letters that look like digits. */
export const SHARE_ID_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const SHARE_ID_LENGTH = 8;

export type ShareKind = 'coach' | 'routine';

const SHARE_ID = new RegExp(`^[${SHARE_ID_ALPHABET}]{${SHARE_ID_LENGTH}}$`);
const LINK_PREFIX: Record<ShareKind, string> = {
  coach: 'rackside://link-coach?code=',
  routine: 'rackside://add-routine?code=',
};

/** What a QR code holds. A phone's own camera opens it in the app. */
export function shareLink(kind: ShareKind, shareId: string): string {
  return LINK_PREFIX[kind] + shareId;
}

/** Reads a typed ID, forgiving case, spaces, dashes and look-alike letters. */
export function parseShareId(text: string): string | null {
  const id = text
    .toUpperCase()
    .replace(/[\s\-‐-―]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return SHARE_ID.test(id) ? id : null;
}

/** Reads a scanned QR code. `null` unless it is one of ours, of this kind. */
export function parseShareLink(kind: ShareKind, text: string): string | null {
  const prefix = LINK_PREFIX[kind];
  return text.startsWith(prefix) ? parseShareId(text.slice(prefix.length)) : null;
}
