import type { Reader, Writer } from './localStore';

const CLOCK_OFFSET = 'clockOffset';

export async function correctedNow(reader: Reader, deviceNow: number): Promise<number> {
  return deviceNow + (await reader.get(CLOCK_OFFSET, 0));
}

export type TimeReading = { serverTime: string; askedAt: number; answeredAt: number };

/**
 * The server read its clock somewhere between the question and the answer. The offset moves only
 * as far as that proves it wrong, so a slow answer cannot spoil a good one.
 */
export async function noteServerTime(writer: Writer, reading: TimeReading): Promise<void> {
  const serverMs = Date.parse(reading.serverTime);
  const known = await writer.get(CLOCK_OFFSET, 0);
  const [least, most] = [serverMs - reading.answeredAt, serverMs - reading.askedAt];
  const offset = Math.min(Math.max(known, least), most);
  if (offset !== known) writer.put(CLOCK_OFFSET, offset);
}
