const FNV_OFFSET = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** A version 8 UUID that starts with the slug's FNV-1a hash: the same on every device and server. */
export function templateId(slug: string): string {
  let hash = FNV_OFFSET;
  for (const letter of slug) hash = Math.imul(hash ^ letter.charCodeAt(0), FNV_PRIME);
  return `${(hash >>> 0).toString(16).padStart(8, '0')}-0000-8000-8000-000000000000`;
}
