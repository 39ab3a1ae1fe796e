import type { KeyValueAccess } from '@/services/keyValue';

/** Android cannot read back a value over 2 MB, and a character takes up to three bytes. */
export const PART_LENGTH = 300_000;

/** Starts a value that only lists the keys of its parts. No JSON text starts this way. */
const SPLIT = '#';

const partKeysIn = (stored: string | null): string[] =>
  stored?.startsWith(SPLIT) ? JSON.parse(stored.slice(SPLIT.length)) : [];

function split(value: string): string[] {
  const parts: string[] = [];
  for (let start = 0, end = 0; start < value.length; start = end) {
    end = start + PART_LENGTH;
    // Half of a surrogate pair would not survive being stored.
    if ((value.codePointAt(end - 1) ?? 0) > 0xffff) end--;
    parts.push(value.slice(start, end));
  }
  return parts;
}

/** Stores long values in parts. Each value still changes in one step, when its own key is set. */
export function withLargeValues(storage: KeyValueAccess): KeyValueAccess {
  async function replace(key: string, change: (oldParts: string[]) => Promise<void>) {
    const oldParts = partKeysIn(await storage.get(key));
    await change(oldParts);
    for (const part of oldParts) await storage.remove(part);
  }

  return {
    keys: storage.keys,

    async get(key) {
      const stored = await storage.get(key);
      const parts = partKeysIn(stored);
      return parts.length === 0 ? stored : (await Promise.all(parts.map(storage.get))).join('');
    },

    set: (key, value) =>
      replace(key, async (oldParts) => {
        if (value.length <= PART_LENGTH) return storage.set(key, value);
        // The new parts go beside the old ones, which stay whole until the last step.
        const side = oldParts.includes(`${key}#a0`) ? 'b' : 'a';
        const parts = new Map(split(value).map((text, index) => [`${key}#${side}${index}`, text]));
        for (const [partKey, text] of parts) await storage.set(partKey, text);
        await storage.set(key, SPLIT + JSON.stringify([...parts.keys()]));
      }),

    remove: (key) => replace(key, () => storage.remove(key)),
  };
}
