import type { ClubRole, Membership } from '@ghatline/domain/clubs/membership';
import { CLUB_ROLE_TEXTS } from '@ghatline/domain/clubs/roles';
import type { ReactNode } from 'react';
import { Pill } from '../../../components/Pill';
import type { Tone } from '../../../theme/colors';

const ROLE_TONES: Record<ClubRole, Tone> = { admin: 'green', lead: 'blue', member: 'neutral' };

export function MembershipPill({ membership }: { membership: Membership | null }): ReactNode {
  if (membership?.status === 'pending') return <Pill label="Requested" tone="amber" />;
  if (membership?.status !== 'active') return null;
  return <Pill label={CLUB_ROLE_TEXTS[membership.role].label} tone={ROLE_TONES[membership.role]} />;
}
