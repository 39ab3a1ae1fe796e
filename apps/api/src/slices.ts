import { setImmediate as otherWork } from 'node:timers/promises';

type Sliceable<Slice> = { length: number; slice(start: number, end: number): Slice };

/** Hands out a long text or list in slices, and lets other requests be answered between them. */
export async function* inSlices<Slice>(
  whole: Sliceable<Slice>,
  size: number,
): AsyncGenerator<Slice> {
  for (let start = 0; start < whole.length; start += size) {
    yield whole.slice(start, start + size);
    await otherWork();
  }
}
