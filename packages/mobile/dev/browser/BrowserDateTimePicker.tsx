// The browser's date and time inputs, styled like the compact picker of iOS.
import { COLORS_BY_SCHEME } from '@evenfare/shared/design/colors';
import type { CSSProperties } from 'react';
import type { DateTimePickerProps } from '../../src/ports/dateTimePicker.ts';

export function BrowserDateTimePicker({
  value,
  minimum,
  maximum,
  scheme,
  onChange,
}: DateTimePickerProps) {
  const [date, time] = value.split('T');
  const colors = COLORS_BY_SCHEME[scheme];
  const inputStyle: CSSProperties = {
    flex: '1 1 auto',
    minWidth: 0,
    height: 44,
    padding: '0 8px',
    border: 0,
    borderRadius: 12,
    background: colors.inset,
    color: colors.ink,
    colorScheme: scheme,
    font: '16px Inter-Medium',
  };

  // An input's value is empty while one of its fields is incomplete.
  function handleChange(nextDate?: string, nextTime?: string) {
    if (nextDate && nextTime) onChange(`${nextDate}T${nextTime}`);
  }

  return (
    <div style={{ display: 'flex', flexWrap: 'wrap', gap: 8 }}>
      <input
        type="date"
        aria-label="Pickup date"
        value={date}
        min={minimum.split('T')[0]}
        max={maximum.split('T')[0]}
        onChange={event => handleChange(event.target.value, time)}
        style={inputStyle}
      />
      <input
        type="time"
        aria-label="Pickup time"
        value={time}
        onChange={event => handleChange(date, event.target.value)}
        style={inputStyle}
      />
    </div>
  );
}
