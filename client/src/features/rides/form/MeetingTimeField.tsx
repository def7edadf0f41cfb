import { formatTime } from '@ghatline/domain/common/format';
import { addMilliseconds, MINUTE_MS } from '@ghatline/domain/common/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FieldMessage } from '../../../components/forms/FieldMessage';
import { Text } from '../../../components/Text';
import { getMeetingLeadMs } from '../core/startChoices';
import { QuickTimeChoices } from './QuickTimeChoices';
import type { DraftSectionProps } from './useRideDraft';

const LEAD_CHOICES_MS = [0, 15 * MINUTE_MS, 30 * MINUTE_MS];

export function MeetingTimeField({
  draft: { startAt, meetingLeadMs },
  errors,
  onChange,
}: DraftSectionProps): ReactNode {
  if (startAt === null) return null;
  return (
    <View className="gap-2">
      <Text role="heading" aria-level={2} variant="smallLabel">
        Meeting time
      </Text>
      <QuickTimeChoices
        label="Meeting time"
        choices={LEAD_CHOICES_MS}
        value={meetingLeadMs}
        formatChoice={(leadMs) =>
          leadMs === 0 ? 'At start' : formatTime(addMilliseconds(startAt, -leadMs))
        }
        onChange={(leadMs) => onChange({ meetingLeadMs: leadMs })}
        picker={{
          mode: 'time',
          label: 'Pick a meeting time',
          value: addMilliseconds(startAt, -meetingLeadMs),
          onChange: (time) => onChange({ meetingLeadMs: getMeetingLeadMs(time, startAt) }),
        }}
      />
      <FieldMessage error={errors.meetAt} />
    </View>
  );
}
