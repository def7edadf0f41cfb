import { formatCount, formatTime } from '@ghatline/domain/common/format';
import { MAX_RIDE_CAPACITY } from '@ghatline/domain/rides/inputSchemas';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { getServerTimeMs } from '../../../api/serverClock';
import { SwitchRow } from '../../../components/forms/SwitchRow';
import { TextField } from '../../../components/forms/TextField';
import { Icon } from '../../../components/Icon';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Touchable } from '../../../components/Touchable';
import { type RideDraft, toRideFields } from '../core/rideDraft';
import { MeetingTimeField } from './MeetingTimeField';
import { RepeatField } from './RepeatField';
import type { DraftSectionProps } from './useRideDraft';

interface MoreOptionsSectionProps extends DraftSectionProps {
  canChangeTimes: boolean;
  canRepeat: boolean;
  /** Called once the fields have rendered, since they open below the visible area. */
  onExpand: () => void;
}

/** Names the options that are set, so that a copied ride hides none under the fold. */
function describeOptions(draft: RideDraft, canRepeat: boolean): string {
  const { meetAt, capacity, requiresApproval, notes } = toRideFields(draft, getServerTimeMs());
  const descriptions = [
    meetAt && `Meet at ${formatTime(meetAt)}`,
    capacity && formatCount(capacity, 'rider'),
    requiresApproval && 'Lead approves',
    draft.repeatCount > 1 && 'Weekly',
    notes && 'Notes',
  ];
  return (
    descriptions.filter(Boolean).join(' · ') ||
    `Meeting time, capacity, ${canRepeat ? 'repeat weekly' : 'approval'}, notes`
  );
}

export function MoreOptionsSection({
  canChangeTimes,
  canRepeat,
  onExpand,
  ...sectionProps
}: MoreOptionsSectionProps): ReactNode {
  const { draft, errors, onChange } = sectionProps;
  const [isExpanded, setIsExpanded] = useState(false);
  if (!isExpanded && (errors.meetAt ?? errors.capacity ?? errors.notes)) setIsExpanded(true);

  function toggleExpanded(): void {
    setIsExpanded(!isExpanded);
    if (!isExpanded) requestAnimationFrame(onExpand);
  }

  return (
    <View className="gap-3">
      <Touchable aria-expanded={isExpanded} onPress={toggleExpanded} className="-my-1">
        <ListRow
          title="More options"
          subtitle={describeOptions(draft, canRepeat)}
          trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} color="muted" />}
        />
      </Touchable>
      {isExpanded && (
        <>
          {canChangeTimes && <MeetingTimeField {...sectionProps} />}
          <TextField
            label="Capacity"
            placeholder={`Up to ${MAX_RIDE_CAPACITY} riders`}
            hint="Counts you. When it’s full, riders join a waitlist."
            inputMode="numeric"
            value={draft.capacity}
            error={errors.capacity}
            onChangeText={(capacity) => onChange({ capacity })}
          />
          <ListCard>
            <SwitchRow
              title="Approve each rider"
              subtitle="Riders ask, and a lead decides"
              value={draft.requiresApproval}
              onChange={(requiresApproval) => onChange({ requiresApproval })}
            />
            {canRepeat && <RepeatField {...sectionProps} />}
          </ListCard>
          <TextField
            label="Notes"
            placeholder="Pace, gear, breakfast stop"
            multiline
            value={draft.notes}
            error={errors.notes}
            onChangeText={(notes) => onChange({ notes })}
          />
        </>
      )}
    </View>
  );
}
