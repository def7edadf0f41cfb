import { fromIndiaTime, toIndiaTime } from '@ghatline/domain/common/time';
import type { ReactNode } from 'react';

type PickerMode = 'date' | 'time';

export interface DateTimePickerProps {
  mode: PickerMode;
  label: string;
  /** The picker changes only the part that `mode` names, in India's time zone. */
  value: Date;
  /** `value` is only a default: picking it counts as a change. */
  isEmpty?: boolean;
  onChange: (value: Date) => void;
  /** Applies to `mode="date"`. */
  minimumDate?: Date;
  /** What the rider presses to open the picker. */
  children: ReactNode;
}

const PART_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

export function formatPart(value: Date, mode: PickerMode): string {
  return toIndiaTime(value).format(PART_FORMATS[mode]);
}

/** `part` has the format that `formatPart` returns for `mode`. */
export function replacePart(value: Date, mode: PickerMode, part: string): Date {
  const parts = { date: formatPart(value, 'date'), time: formatPart(value, 'time'), [mode]: part };
  return fromIndiaTime(`${parts.date}T${parts.time}`);
}
