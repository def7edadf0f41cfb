import type { Participant } from '@ghatline/domain/rides/schemas';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo, type ReactNode } from 'react';
import { IconText } from '../../../components/IconText';
import { ListRow, type ListRowContent } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { CallButton } from '../../rides/components/CallButton';
import { ROLE_NAMES } from '../../rides/core/rideLabels';
import type { GroupRow } from '../core/groupRows';
import { describeGap, describeMember } from '../core/groupTexts';
import { RiderDot } from '../map/RiderDot';
import { STATUS_STYLES } from '../map/statusStyles';

function Gap({ gapKm }: { gapKm: number }): ReactNode {
  const { distance, direction } = describeGap(gapKm);
  return (
    <Text variant="small" color="muted" className="text-right">
      {distance !== '' && (
        <Text variant="label" isTabular>
          {distance}
          {'\n'}
        </Text>
      )}
      {direction}
    </Text>
  );
}

interface GroupRowViewProps {
  row: GroupRow;
  ownUserId: string;
  showsAll: boolean;
  onToggleAll: () => void;
  onSelectRider: (participantNumber: number) => void;
}

/** Memoized, since the list renders all of its rows again with each batch that it adds. */
export const GroupRowView = memo(function GroupRowView(props: GroupRowViewProps): ReactNode {
  const { row, ownUserId, showsAll, onToggleAll, onSelectRider } = props;
  const getTitleProps = ({ userId, name, role }: Participant): ListRowContent => ({
    title: userId === ownUserId ? 'You' : name,
    numberOfLines: 2,
    titleAccessory: role !== 'rider' && <Pill label={ROLE_NAMES[role]} tone="blue" />,
  });

  if (row.kind === 'subgroup') {
    return (
      <ListRow
        leading={<RiderDot subject={row.riderCount} freshness="live" />}
        title={`${row.riderCount} riders together`}
        subtitle={
          <IconText icon={showsAll ? ChevronUp : ChevronDown} variant="smallLabel" color="primary">
            {showsAll ? 'Show fewer' : 'Show all'}
          </IconText>
        }
        trailing={<Gap gapKm={row.gapKm} />}
        onPress={onToggleAll}
      />
    );
  }
  if (row.kind === 'unlocated') {
    const { participant } = row;
    const reason = participant.sharing ? 'No position yet' : 'Not sharing';
    return (
      <ListRow
        {...getTitleProps(participant)}
        leading={<RiderDot subject={participant} freshness="offline" />}
        subtitle={participant.hasFinished ? 'Finished' : reason}
        action={participant.userId !== ownUserId && <CallButton participant={participant} />}
      />
    );
  }

  const { participant, freshness, isOwn } = row.member;
  const { kind, text } = describeMember(row.member);
  const { icon, color } = STATUS_STYLES[kind];
  return (
    <ListRow
      {...getTitleProps(participant)}
      leading={<RiderDot subject={participant} freshness={freshness} />}
      subtitle={
        icon ? (
          <IconText icon={icon} color={color}>
            {text}
          </IconText>
        ) : (
          text
        )
      }
      trailing={row.gapKm !== null && <Gap gapKm={row.gapKm} />}
      action={kind !== 'live' && !isOwn && <CallButton participant={participant} />}
      hasChevron={false}
      onPress={() => onSelectRider(participant.participantNumber)}
    />
  );
});
