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
import { joinFacts } from '../../../components/joinFacts';
import { ListRow } from '../../../components/ListRow';
import { MaxFontScaleContext } from '../../../components/MaxFontScaleContext';
import { Text } from '../../../components/Text';

/** Leads to the announcements, and shows the pinned one. */
export function AnnouncementPreview({ club }: { club: Club }): ReactNode {
  const announcement = club.pinnedAnnouncement;
  const openAnnouncements = (): void => router.push(`/club/${club.id}/announcements`);
  if (!announcement) {
    return (
      <Card padding="rows">
        {/* At a larger scale the title breaks inside the word on a narrow phone. */}
        <MaxFontScaleContext value={1.45}>
          <ListRow
            icon={Megaphone}
            iconColor="primary"
            title="Announcements"
            subtitle="From the admins and leads"
            onPress={openAnnouncements}
          />
        </MaxFontScaleContext>
      </Card>
    );
  }
  const { text, authorName, createdAt } = announcement;
  return (
    <Card padding="rows" className="flex-row items-center gap-3 py-3" onPress={openAnnouncements}>
      <Icon icon={Pin} color="primary" />
      <View className="flex-1 gap-0.5">
        <Text variant="small" numberOfLines={4}>
          {text}
        </Text>
        <Text variant="caption" color="muted" maxFontSizeMultiplier={1.5}>
          {joinFacts([
            `Pinned by ${getFirstName(authorName)}`,
            formatAge(createdAt, getServerTimeMs()),
          ])}
        </Text>
      </View>
      <Icon icon={ChevronRight} color="muted" />
    </Card>
  );
}
