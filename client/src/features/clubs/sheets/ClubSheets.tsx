import { hasClubPermission } from '@ghatline/domain/clubs/policy';
import type { Club } from '@ghatline/domain/clubs/schemas';
import { formatCount } from '@ghatline/domain/common/format';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../../api/useApiQuery';
import { Emblem } from '../../../components/Emblem';
import { ActionSheet } from '../../../components/sheets/ActionSheet';
import { useIsNarrowScreen } from '../../../hooks/useIsCompactScreen';
import { InviteSheet } from '../../invites/components/InviteSheet';
import { buildClubInviteMessage } from '../core/clubTexts';
import type { ClubSheetName } from './clubSheetProps';
import { DeleteClubSheet } from './DeleteClubSheet';
import { HandOverClubSheet } from './HandOverClubSheet';
import { JoinClubSheet } from './JoinClubSheet';
import { LeaveClubSheet } from './LeaveClubSheet';
import { useClubActions } from './useClubActions';

interface ClubSheetsProps {
  club: Club;
  openSheet: ClubSheetName | null;
  onOpenSheet: (name: ClubSheetName | null) => void;
}

export function ClubSheets({ club, openSheet, onOpenSheet }: ClubSheetsProps): ReactNode {
  const isAdmin = hasClubPermission(club.membership, 'manageClub');
  const isNarrow = useIsNarrowScreen();
  const actions = useClubActions(club, onOpenSheet);
  const adminsQuery = useApiQuery(
    'listClubMembers',
    { clubId: club.id, role: 'admin', limit: 2 },
    { enabled: isAdmin },
  );
  const isOnlyAdmin = isAdmin && adminsQuery.data?.items.length === 1;
  const onClose = (): void => onOpenSheet(null);

  if (club.membership?.status !== 'active') {
    return openSheet === 'join' && <JoinClubSheet club={club} onClose={onClose} />;
  }
  return (
    <>
      <ActionSheet
        isOpen={openSheet === 'options'}
        onClose={onClose}
        title={club.name}
        // Beside the emblem, a long city name in `title` breaks inside the word on a narrow phone.
        leading={!isNarrow && <Emblem id={club.id} name={club.name} photoUrl={club.emblemUrl} />}
        actions={actions}
      />
      <InviteSheet
        isOpen={openSheet === 'invite'}
        onClose={onClose}
        target={{ kind: 'club', id: club.id }}
        subtitle={`${club.name} · ${formatCount(club.memberCount, 'member')}`}
        note={
          club.privacy === 'open'
            ? 'Any rider can join at once'
            : 'An admin still approves each rider'
        }
        canRotate={isAdmin}
        buildMessage={(invite) => buildClubInviteMessage(club, invite)}
      />
      {openSheet === 'leave' &&
        (isOnlyAdmin ? (
          <HandOverClubSheet club={club} onClose={onClose} onOpenSheet={onOpenSheet} />
        ) : (
          <LeaveClubSheet club={club} onClose={onClose} />
        ))}
      {openSheet === 'delete' && <DeleteClubSheet club={club} onClose={onClose} />}
    </>
  );
}
