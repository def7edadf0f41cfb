import { CLUB_PRIVACY_LABELS } from '@ghatline/domain/clubs/format';
import type { Club } from '@ghatline/domain/clubs/schemas';
import { formatMonth } from '@ghatline/domain/common/format';
import Calendar from 'lucide-react-native/icons/calendar';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconText } from '../../../components/IconText';
import { ListCard } from '../../../components/ListCard';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';

interface ClubAboutProps {
  club: Club;
  /** False under a header that names the city. */
  hasCity?: boolean;
}

export function ClubAbout({ club, hasCity = true }: ClubAboutProps): ReactNode {
  return (
    <>
      {club.description !== '' && <Text>{club.description}</Text>}
      <View className="flex-row flex-wrap gap-x-4 gap-y-1">
        {hasCity && (
          <IconText icon={MapPin} className="shrink">
            {club.city}
          </IconText>
        )}
        <IconText icon={Calendar}>Since {formatMonth(club.createdAt)}</IconText>
        <IconText icon={club.privacy === 'open' ? LockOpen : Lock}>
          {CLUB_PRIVACY_LABELS[club.privacy]}
        </IconText>
      </View>
      {club.rules !== '' && (
        <>
          <SectionHeader title="Club rules" />
          <ListCard>
            {club.rules.split(/\n+/).map((rule, index) => (
              <IconText
                key={index}
                icon={CircleCheck}
                color="foreground"
                iconColor="primary"
                className="!gap-3 py-3"
              >
                {rule}
              </IconText>
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}
