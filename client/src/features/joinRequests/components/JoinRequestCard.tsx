import { formatPhone } from '@ghatline/domain/auth/phone';
import { formatAge } from '@ghatline/domain/common/format';
import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Motorbike from 'lucide-react-native/icons/motorbike';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getServerTimeMs } from '../../../api/serverClock';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Card } from '../../../components/Card';
import { Checkbox } from '../../../components/forms/Checkbox';
import { IconText } from '../../../components/IconText';
import { RiderAvatar } from '../../../components/RiderAvatar';
import { Text } from '../../../components/Text';
import type { JoinRequest } from '../core/joinRequests';
import { JoinAnswers } from './JoinAnswers';

interface JoinRequestCardProps {
  request: JoinRequest;
  isSelected: boolean;
  onSelect: (isSelected: boolean) => void;
  isApproving: boolean;
  onApprove: () => void;
  onDecline: () => void;
}

export function JoinRequestCard({
  request,
  isSelected,
  onSelect,
  isApproving,
  onApprove,
  onDecline,
}: JoinRequestCardProps): ReactNode {
  const { name, city, bikes, phone, requestedAt, answers = [] } = request;
  return (
    <Card isSelected={isSelected} className="gap-3">
      <View className="flex-row items-center gap-3">
        <RiderAvatar rider={request} />
        <View className="flex-1">
          <Text variant="label">{name}</Text>
          {requestedAt !== null && (
            <Text variant="caption" color="muted" maxFontSizeMultiplier={1.6}>
              {formatAge(requestedAt, getServerTimeMs())}
            </Text>
          )}
        </View>
        <View className="-my-1 -mr-3">
          <Checkbox label={`Select ${name}`} isChecked={isSelected} onChange={onSelect} />
        </View>
      </View>
      <View className="flex-row flex-wrap gap-x-4 gap-y-1">
        {city !== '' && (
          <IconText icon={MapPin} className="shrink">
            {city}
          </IconText>
        )}
        {bikes.length > 0 && (
          <IconText icon={Motorbike} className="shrink">
            {bikes.join(', ')}
          </IconText>
        )}
        {phone !== undefined && (
          <IconText icon={Phone} className="shrink">
            {formatPhone(phone)}
          </IconText>
        )}
      </View>
      <JoinAnswers answers={answers} />
      {!isSelected && (
        <ButtonRow>
          <Button
            label="Decline"
            accessibilityLabel={`Decline ${name}`}
            variant="outline"
            size="medium"
            onPress={onDecline}
          />
          <Button
            label="Approve"
            accessibilityLabel={`Approve ${name}`}
            icon={Check}
            variant="tonal"
            size="medium"
            isLoading={isApproving}
            onPress={onApprove}
          />
        </ButtonRow>
      )}
    </Card>
  );
}
