import { formatPhone } from '@ghatline/domain/auth/phone';
import type { ClubMember } from '@ghatline/domain/clubs/membership';
import Calendar from 'lucide-react-native/icons/calendar';
import MapPin from 'lucide-react-native/icons/map-pin';
import Motorbike from 'lucide-react-native/icons/motorbike';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { IconText } from '../../../components/IconText';
import { callNumber } from '../../../platform/callNumber';
import { JoinAnswers } from '../../joinRequests/components/JoinAnswers';
import { describeLastRide } from '../core/clubTexts';

export function MemberFacts({ member }: { member: ClubMember }): ReactNode {
  const { city, bikes, lastRideAt, phone, answers = [] } = member;
  return (
    <>
      <View className="gap-1">
        {city !== '' && <IconText icon={MapPin}>{city}</IconText>}
        {bikes.length > 0 && <IconText icon={Motorbike}>{bikes.join(', ')}</IconText>}
        {lastRideAt !== null && <IconText icon={Calendar}>{describeLastRide(lastRideAt)}</IconText>}
      </View>
      <JoinAnswers answers={answers} />
      {phone !== undefined && (
        <Button
          label={`Call ${formatPhone(phone)}`}
          icon={Phone}
          variant="outline"
          size="medium"
          onPress={() => callNumber(phone)}
        />
      )}
    </>
  );
}
