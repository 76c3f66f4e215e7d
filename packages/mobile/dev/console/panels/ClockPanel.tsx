import { formatCalendarDate } from '@evenfare/shared/format/dates';
import { formatClockTime } from '@evenfare/shared/format/time';
import { findUtcOffsetMin } from '@evenfare/shared/rules/localTime';
import { ActionButton, Panel } from '../controls.tsx';
import { advanceClock, type PanelProps } from '../serverSnapshot.ts';

const SECONDS_BY_LABEL = {
  '+2 min': 120,
  '+5 min': 300,
  '+15 min': 900,
  '+1 h': 3600,
  '+1 day': 86_400,
};

export function ClockPanel({ snapshot: { now, areas, areaId } }: PanelProps) {
  const area = areas.find(({ id }) => id === areaId);
  const utcOffsetMin = area
    ? findUtcOffsetMin(area.utcOffsets, Date.parse(now))
    : 0;

  return (
    <Panel title="Skip time">
      <p>
        {formatClockTime(now, utcOffsetMin)},{' '}
        {formatCalendarDate(now, utcOffsetMin)} in {area?.name}
      </p>
      <div className="row">
        {Object.entries(SECONDS_BY_LABEL).map(([label, seconds]) => (
          <ActionButton
            key={label}
            label={label}
            onPress={() => advanceClock(seconds)}
          />
        ))}
      </div>
    </Panel>
  );
}
