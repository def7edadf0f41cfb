import { formatDuration, formatKilometres, getFirstName } from '@ghatline/domain/common/format';
import { MINUTE_MS } from '@ghatline/domain/common/time';
import { formatStepDistance } from '@ghatline/domain/maps/routeFormat';
import type { Freshness } from '@ghatline/domain/tracking/freshness';
import { countByFreshness, type GroupMember, hasLeftRoute, type RiderAlert } from './group';

const TOGETHER_KM = 0.05;

/** `kind` selects the icon and the colour that go with the text. */
export interface RiderStatus {
  kind: Freshness | 'alert';
  text: string;
}

/** "now", "2 min ago", "3 h ago" */
function formatLastSeen(ageMs: number): string {
  const minutes = Math.floor(ageMs / MINUTE_MS);
  if (minutes === 0) return 'now';
  return `${formatDuration(minutes < 60 ? minutes : minutes - (minutes % 60))} ago`;
}

function describeAlert(alert: RiderAlert): string {
  return alert.kind === 'stopped'
    ? `Stopped for ${formatDuration(Math.floor(alert.durationMs / MINUTE_MS))}`
    : `${formatKilometres(alert.gapKm)} behind the group`;
}

export function describeMember(member: GroupMember): RiderStatus {
  const { freshness: kind, alert } = member;
  const lastSeen = formatLastSeen(member.ageMs);
  if (kind === 'offline') return { kind, text: `Offline · ${lastSeen}` };
  if (kind === 'stale') return { kind, text: `Stale · ${lastSeen}` };
  if (alert?.kind === 'farBehind') return { kind: 'alert', text: 'Far behind' };
  if (alert) return { kind: 'alert', text: describeAlert(alert) };
  if (hasLeftRoute(member)) return { kind: 'alert', text: 'Off route' };
  if (!member.isOwn) return { kind, text: 'Seen now' };
  return { kind, text: `${formatKilometres(Math.max(0, member.alongKm))} from the start` };
}

/** The short status on a map label. For several riders it tells the worst case. */
export function describeCluster(members: [GroupMember, ...GroupMember[]]): RiderStatus {
  const [{ freshness, ageMs, alert }] = members;
  if (members.length === 1) {
    if (!alert || freshness !== 'live') return { kind: freshness, text: formatLastSeen(ageMs) };
    return { kind: 'alert', text: alert.kind === 'stopped' ? 'stopped' : 'far behind' };
  }
  for (const kind of ['offline', 'stale'] as const) {
    const count = countByFreshness(members, kind);
    if (count > 0) return { kind, text: count === members.length ? kind : `${count} ${kind}` };
  }
  return { kind: 'live', text: 'now' };
}

/** `gapKm` is positive for a rider who is ahead. */
export function describeGap(gapKm: number): { distance: string; direction: string } {
  if (Math.abs(gapKm) < TOGETHER_KM) return { distance: '', direction: 'close by' };
  const distance = formatStepDistance(Math.abs(gapKm), 'street');
  return { distance, direction: gapKm > 0 ? 'ahead' : 'behind' };
}

/** "Rohan: stopped for 4 min, and 2 more", or null while the group is together. */
export function summarizeAlerts(members: GroupMember[]): string | null {
  const flaggedMembers = members.filter(({ alert }) => alert);
  const member = flaggedMembers.find(({ alert }) => alert?.kind === 'stopped') ?? flaggedMembers[0];
  if (!member?.alert) return null;
  const text = `${getFirstName(member.participant.name)}: ${describeAlert(member.alert).toLowerCase()}`;
  return flaggedMembers.length > 1 ? `${text}, and ${flaggedMembers.length - 1} more` : text;
}
