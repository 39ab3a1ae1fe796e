/** One write to a row: its stamp, and the id of the outbox item that carried it. */
export type Version = { updatedAt: string; writeId: string };

/** The latest stamp wins. Equal stamps go to the greater write id, so arrival order never decides. */
export function supersedes(incoming: Version, stored: Version): boolean {
  return incoming.updatedAt === stored.updatedAt
    ? incoming.writeId > stored.writeId
    : incoming.updatedAt > stored.updatedAt;
}

/** The stamp for an edit: now, but always after the version that is being edited. */
export function nextStamp(nowMs: number, editedStamp?: string): string {
  return new Date(Math.max(nowMs, editedStamp ? Date.parse(editedStamp) + 1 : 0)).toISOString();
}

/** A stamp from the future would block every edit until that time comes. */
export function clampStamp(stamp: string, serverTime: string): string {
  return stamp > serverTime ? serverTime : stamp;
}
