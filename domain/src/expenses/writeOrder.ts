import type { LedgerEntry } from './schemas';

type WriteStamp = Pick<LedgerEntry, 'updatedAt' | 'editorId'>;

/** The later write wins. The editor's id breaks a tie, so that the order of arrival never does. */
export function isSuperseded(write: WriteStamp, stored: WriteStamp): boolean {
  return write.updatedAt === stored.updatedAt
    ? write.editorId < stored.editorId
    : write.updatedAt < stored.updatedAt;
}

/** The time of a write made now. It follows the version that it replaces, whatever the clock says. */
export function getWriteTime(
  nowMs: number,
  replaced?: Pick<WriteStamp, 'updatedAt'> | null,
): string {
  return new Date(Math.max(nowMs, replaced ? Date.parse(replaced.updatedAt) + 1 : 0)).toISOString();
}
