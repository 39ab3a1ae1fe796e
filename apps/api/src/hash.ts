import { hash } from 'node:crypto';

/** For what is looked up but must not be stored, such as a token or an IP address. */
export function hashOf(text: string): string {
  return hash('sha256', text, 'base64url');
}
