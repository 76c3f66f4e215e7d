import type { WallClockTime } from '@evenfare/shared/rules/localTime';

/** An inline row of two fields that open the system's date and time pickers. */
export interface DateTimePickerProps {
  value: WallClockTime;
  /** The limits restrict only the day. The caller validates the time. */
  minimum: WallClockTime;
  maximum: WallClockTime;
  scheme: 'light' | 'dark';
  onChange: (value: WallClockTime) => void;
}
