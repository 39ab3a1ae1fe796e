import { useDeferredValue } from 'react';

/** The first `screenful` items on mounting, and all of them once those have been drawn. */
export function useScreenfulFirst<T>(items: readonly T[], screenful: number): readonly T[] {
  return useDeferredValue(true, false) ? items : items.slice(0, screenful);
}
