import { formatDay } from '@ghatline/domain/common/format';
import { addMilliseconds, toIndiaTime, WEEK_MS } from '@ghatline/domain/common/time';
import { MAX_REPEAT_COUNT } from '@ghatline/domain/rides/inputSchemas';
import type { ReactNode } from 'react';
import { Stepper } from '../../../components/forms/Stepper';
import { SwitchRow } from '../../../components/forms/SwitchRow';
import { useServerTime } from '../../../hooks/useServerTime';
import type { DraftSectionProps } from './useRideDraft';

const DEFAULT_REPEAT_COUNT = 4;

export function RepeatField({
  draft: { startAt, repeatCount },
  onChange,
}: DraftSectionProps): ReactNode {
  const now = useServerTime();
  const firstStart = startAt ?? now;
  const lastStart = addMilliseconds(firstStart, (repeatCount - 1) * WEEK_MS);
  return (
    <>
      <SwitchRow
        title="Repeat weekly"
        subtitle={`Every ${toIndiaTime(firstStart).format('dddd')}`}
        value={repeatCount > 1}
        onChange={(isRepeating) =>
          onChange({ repeatCount: isRepeating ? DEFAULT_REPEAT_COUNT : 1 })
        }
      />
      {repeatCount > 1 && (
        <Stepper
          label="Rides"
          subtitle={`Until ${formatDay(lastStart)}`}
          value={repeatCount}
          min={2}
          max={MAX_REPEAT_COUNT}
          onChange={(count) => onChange({ repeatCount: count })}
        />
      )}
    </>
  );
}
