import { Panel, Select, Toggle } from '../controls.tsx';
import { updateControls, type PanelProps } from '../serverSnapshot.ts';

const PACE_LABELS = {
  stopped: 'Stopped',
  real: 'Real time',
  demo: 'A ride in a minute',
  fast: 'A ride in seconds',
};

export function DriversPanel({ snapshot: { controls } }: PanelProps) {
  return (
    <Panel title="Drivers">
      <Select
        label="Car speed"
        value={controls.pace}
        labelsByValue={PACE_LABELS}
        onChange={pace => updateControls({ pace })}
      />
      <Toggle
        label="No drivers"
        isOn={!controls.isAcceptingRides}
        onChange={isOn => updateControls({ isAcceptingRides: !isOn })}
      />
      <Toggle
        label="Run ten minutes late"
        isOn={controls.isRunningLate}
        onChange={isRunningLate => updateControls({ isRunningLate })}
      />
      <Toggle
        label="Keep waiting at the pickup"
        isOn={controls.isWaitingAtPickup}
        onChange={isWaitingAtPickup => updateControls({ isWaitingAtPickup })}
      />
      <Toggle
        label="Stop reporting positions"
        isOn={!controls.isReportingPositions}
        onChange={isOn => updateControls({ isReportingPositions: !isOn })}
      />
    </Panel>
  );
}
