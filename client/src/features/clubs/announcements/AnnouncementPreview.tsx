import type { Club } from '@ghatline/domain/clubs/schemas';
import { formatAge, getFirstName } from '@ghatline/domain/common/format';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getServerTimeMs } from '../../../api/serverClock';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';

/** Leads to the announcements, and shows the pinned one. */
export function AnnouncementPreview({ club }: { club: Club }): ReactNode {
  const announcement = club.pinnedAnnouncement;
  return (
    <Card
      padding="rows"
      className="flex-row items-center gap-3 py-3"
      onPress={() => router.push(`/club/${club.id}/announcements`)}
    >
      <Icon icon={announcement ? Pin : Megaphone} color="primary" />
      <View className="flex-1 gap-0.5">
        <Text variant={announcement ? 'small' : 'smallLabel'} numberOfLines={4}>
          {announcement?.text ?? 'Announcements'}
        </Text>
        <Text variant="caption" color="muted">
          {announcement
            ? `Announcement by ${getFirstName(announcement.authorName)} · ${formatAge(announcement.createdAt, getServerTimeMs())}`
            : 'News from the admins and leads'}
        </Text>
      </View>
      <Icon icon={ChevronRight} color="muted" />
    </Card>
  );
}
