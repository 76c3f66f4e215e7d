// The system pickers work with instants. Running them in GMT, which has no
// clock changes, maps each wall-clock time to exactly one instant.
import type { DateTimePickerProps } from '../../ports/dateTimePicker.ts';

const DATE_LENGTH = 'YYYY-MM-DD'.length;
const WALL_CLOCK_LENGTH = 'YYYY-MM-DDTHH:mm'.length;

export function buildPickerOptions({
  value,
  minimum,
  maximum,
  onChange,
}: DateTimePickerProps) {
  return {
    timeZoneName: 'GMT',
    value: new Date(`${value}:00Z`),
    minimumDate: new Date(`${minimum.slice(0, DATE_LENGTH)}T00:00:00Z`),
    maximumDate: new Date(`${maximum.slice(0, DATE_LENGTH)}T23:59:00Z`),
    onValueChange: (_event: unknown, date: Date) =>
      onChange(date.toISOString().slice(0, WALL_CLOCK_LENGTH)),
  };
}
