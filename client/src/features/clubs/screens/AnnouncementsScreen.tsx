import { hasClubPermission } from '@ghatline/domain/clubs/policy';
import type { Announcement } from '@ghatline/domain/clubs/schemas';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useApiInfiniteQuery } from '../../../api/useApiInfiniteQuery';
import { Button } from '../../../components/Button';
import { CardListSkeleton } from '../../../components/feedback/CardListSkeleton';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { PagedList } from '../../../components/feedback/PagedList';
import { Screen } from '../../../components/layout/Screen';
import { AnnouncementCard } from '../announcements/AnnouncementCard';
import { AnnouncementOptionsSheet } from '../announcements/AnnouncementOptionsSheet';
import { NewAnnouncementSheet } from '../announcements/NewAnnouncementSheet';
import { useRouteClub } from '../hooks/useRouteClub';

export function AnnouncementsScreen(): ReactNode {
  const { clubId, clubQuery } = useRouteClub();
  const query = useApiInfiniteQuery('listAnnouncements', { clubId });
  const [isComposing, setIsComposing] = useState(false);
  const [openAnnouncement, setOpenAnnouncement] = useState<Announcement | null>(null);
  const club = clubQuery.data;
  const canPost = hasClubPermission(club?.membership, 'postAnnouncements');

  /** The pinned announcement may be older than every loaded page, so it comes from the club. */
  function movePinnedFirst(announcements: Announcement[]): Announcement[] {
    const pinned = club?.pinnedAnnouncement;
    if (!pinned || announcements.length === 0) return announcements;
    return [pinned, ...announcements.filter(({ id }) => id !== pinned.id)];
  }

  return (
    <Screen
      title="Announcements"
      subtitle={club?.name}
      fallbackHref={`/club/${clubId}`}
      body="fixed"
      footer={
        canPost && (
          <Button label="New announcement" icon={Plus} onPress={() => setIsComposing(true)} />
        )
      }
    >
      <PagedList
        query={query}
        toRows={movePinnedFirst}
        getKey={({ id }) => id}
        separator="gap"
        skeleton={<CardListSkeleton />}
        renderItem={(announcement) => (
          <AnnouncementCard
            announcement={announcement}
            onOpenOptions={canPost ? () => setOpenAnnouncement(announcement) : undefined}
          />
        )}
        empty={
          <EmptyState
            icon={Megaphone}
            title="No announcements yet"
            message={
              canPost
                ? 'Post one, and it reaches every member’s inbox.'
                : 'News from the admins and leads appears here.'
            }
          />
        }
      />
      {club && isComposing && (
        <NewAnnouncementSheet club={club} onClose={() => setIsComposing(false)} />
      )}
      {club && openAnnouncement && (
        <AnnouncementOptionsSheet
          club={club}
          announcement={openAnnouncement}
          onClose={() => setOpenAnnouncement(null)}
        />
      )}
    </Screen>
  );
}
