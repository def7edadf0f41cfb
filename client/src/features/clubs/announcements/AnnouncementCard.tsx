import type { Announcement } from '@ghatline/domain/clubs/schemas';
import { formatAge } from '@ghatline/domain/common/format';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactNode } from 'react';
import { getServerTimeMs } from '../../../api/serverClock';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { IconText } from '../../../components/IconText';
import { ListRow } from '../../../components/ListRow';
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
      {pinned && (
        <IconText
          icon={Pin}
          variant="caption"
          color="green-text"
          className="-mx-4 -mt-1 bg-green-fill px-4 py-2"
        >
          Pinned to the club’s page
        </IconText>
      )}
      <ListRow
        title={authorName}
        numberOfLines={2}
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
