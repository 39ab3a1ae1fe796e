import { useEffect, useState } from 'react';

/** The time, read again at each whole second from `origin`. Only its caller renders on a tick. */
export function useNow(origin: number): number {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const untilNextSecond = (): number => 1000 - ((Date.now() - origin) % 1000);
    let timer = setTimeout(function tick() {
      setNow(Date.now());
      timer = setTimeout(tick, untilNextSecond());
    }, untilNextSecond());
    return () => clearTimeout(timer);
  }, [origin]);

  return now;
}
