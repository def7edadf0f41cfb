import type { Announcement } from '@ghatline/domain/clubs/schemas';
import { formatAge } from '@ghatline/domain/common/format';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactNode } from 'react';
import { getServerTimeMs } from '../../../api/serverClock';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';

interface AnnouncementItemProps {
  announcement: Announcement;
  onOpenOptions?: () => void;
}

export function AnnouncementCard({
  announcement,
  onOpenOptions,
}: AnnouncementItemProps): ReactNode {
  const { authorId, authorName, authorPhotoUrl, pinned, createdAt, text } = announcement;
  return (
    <Card padding="rows" className="pb-4 pt-1">
      <ListRow
        title={authorName}
        titleAccessory={pinned && <Pill label="Pinned" tone="green" icon={Pin} />}
        subtitle={formatAge(createdAt, getServerTimeMs())}
        leading={<Avatar id={authorId} name={authorName} photoUrl={authorPhotoUrl} />}
        action={
          onOpenOptions && (
            <IconButton
              icon={EllipsisVertical}
              label="Announcement options"
              color="muted"
              className="-mr-3"
              onPress={onOpenOptions}
            />
          )
        }
      />
      <Text selectable>{text}</Text>
    </Card>
  );
}
