import { formatTime } from '@ghatline/domain/common/format';
import { formatCoordinate } from '@ghatline/domain/maps/coordinateText';
import { buildMapLink, formatFixAge, type SosFix } from '@ghatline/domain/sos/fix';

/** It gives the time as well as the age, since an SMS can wait a long time for a signal. */
export function buildComposerText(riderName: string, fix: SosFix | null, nowMs: number): string {
  const location = fix
    ? `Location ${formatCoordinate(fix)} at ${formatTime(fix.fixAt)} (${formatFixAge(fix.fixAt, nowMs)}): ${buildMapLink(fix)}`
    : 'Location unknown.';
  return `SOS: ${riderName} needs help. ${location}`;
}
