import { canDeleteAnnouncement } from '@ghatline/domain/clubs/policy';
import type { Announcement } from '@ghatline/domain/clubs/schemas';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../../api/useApiMutation';
import { DividedList } from '../../../components/DividedList';
import { ListRow } from '../../../components/ListRow';
import { DestructiveRow } from '../../../components/sheets/DestructiveRow';
import { Sheet } from '../../../components/sheets/Sheet';
import { Spinner } from '../../../components/Spinner';
import { useCurrentUser } from '../../../session/sessionStore';
import type { ClubSheetProps } from '../sheets/clubSheetProps';

export function AnnouncementOptionsSheet({
  club,
  announcement,
  onClose,
}: ClubSheetProps & { announcement: Announcement }): ReactNode {
  const { pinned } = announcement;
  const input = { clubId: club.id, announcementId: announcement.id };
  const canDelete = canDeleteAnnouncement(club.membership, useCurrentUser().id, announcement);
  const pinning = useApiMutation('updateAnnouncement', {
    successText: pinned ? 'Announcement unpinned' : 'Announcement pinned',
    onSuccess: onClose,
  });
  const deletion = useApiMutation('deleteAnnouncement', {
    successText: 'Announcement deleted',
    onSuccess: onClose,
  });

  return (
    <Sheet isOpen onClose={onClose} title="Announcement" subtitle={`By ${announcement.authorName}`}>
      <DividedList>
        <ListRow
          title={pinned ? 'Unpin' : 'Pin to the club’s page'}
          subtitle={!pinned && club.pinnedAnnouncement ? 'It replaces the pinned one' : undefined}
          icon={pinned ? PinOff : Pin}
          hasChevron={false}
          trailing={pinning.isPending && <Spinner />}
          onPress={() => pinning.mutate({ ...input, pinned: !pinned })}
        />
        {canDelete && (
          <DestructiveRow
            row={{ title: 'Delete', icon: Trash }}
            title="Delete this announcement?"
            message="It’s removed from every member’s inbox too."
            confirmLabel="Delete announcement"
            isLoading={deletion.isPending}
            onConfirm={() => deletion.mutate(input)}
          />
        )}
      </DividedList>
    </Sheet>
  );
}
