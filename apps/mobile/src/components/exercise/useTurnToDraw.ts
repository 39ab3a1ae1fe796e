import { useEffect, useState } from 'react';

import { createTurns } from '@/services/turns';

const TYPING_PAUSE_MS = 250;

const inTurn = createTurns();
const nextFrame = (): Promise<number> => new Promise(requestAnimationFrame);

let pausedUntil = 0;

/** Holds pictures back for as long as another keystroke is likely to follow. */
export function pauseDrawing(): void {
  pausedUntil = performance.now() + TYPING_PAUSE_MS;
}

/**
 * Whether the picture with this key may be drawn yet. Pictures take turns, one to a frame, because
 * drawing a screenful at once would hold up the keystroke or the tap that brought them.
 */
export function useTurnToDraw(key: string): boolean {
  const [allowedKey, allow] = useState<string | null>(null);

  useEffect(() => {
    let isWanted = true;
    void inTurn(async () => {
      if (isWanted) await nextFrame();
      while (isWanted && performance.now() < pausedUntil) await nextFrame();
      if (isWanted) allow(key);
    });
    return () => {
      isWanted = false;
    };
  }, [key]);

  return allowedKey === key;
}
