import { formatDay, formatTime } from '@ghatline/domain/common/format';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FieldMessage } from '../../../components/forms/FieldMessage';
import { Text } from '../../../components/Text';
import { useServerTime } from '../../../hooks/useServerTime';
import { listEarlyStarts, listWeekendStarts, rollToNextDay } from '../core/startChoices';
import { QuickTimeChoices } from './QuickTimeChoices';
import type { DraftSectionProps } from './useRideDraft';

/** The no-break space makes a narrow chip wrap after the weekday. */
function formatDayChoice(day: string | null): string {
  return day === null ? 'Now' : formatDay(day).replace(/(\d) /, '$1\u00a0');
}

export function StartTimeSection({
  draft: { startAt, clubId },
  errors,
  onChange,
}: DraftSectionProps): ReactNode {
  const now = useServerTime();
  const weekendStarts = listWeekendStarts(startAt, now);
  const pickerValue = { value: new Date(startAt ?? now), isEmpty: startAt === null };

  function changeTime(time: string): void {
    onChange({ startAt: startAt === null ? rollToNextDay(time, now) : time });
  }

  return (
    <View className="gap-2">
      <Text role="heading" aria-level={2} variant="smallLabel">
        Start time
      </Text>
      <QuickTimeChoices
        label="Day"
        choices={clubId ? weekendStarts : [null, ...weekendStarts]}
        value={startAt}
        formatChoice={formatDayChoice}
        onChange={(day) => onChange({ startAt: day })}
        picker={{
          ...pickerValue,
          mode: 'date',
          label: 'Pick a date',
          minimumDate: new Date(now),
          onChange: (day) => onChange({ startAt: day.toISOString() }),
        }}
      />
      <QuickTimeChoices
        label="Time"
        choices={listEarlyStarts(startAt ?? now)}
        value={startAt ?? undefined}
        formatChoice={formatTime}
        onChange={changeTime}
        picker={{
          ...pickerValue,
          mode: 'time',
          label: 'Pick a start time',
          onChange: (time) => changeTime(time.toISOString()),
        }}
      />
      <FieldMessage error={errors.startAt} />
    </View>
  );
}
