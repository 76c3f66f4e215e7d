import { useEffect, useState } from 'react';
import {
  readDeviceSettings,
  subscribeToDeviceSettings,
  updateDeviceSettings,
} from '../../browser/deviceSettings.ts';
import { Panel, Select, Toggle } from '../controls.tsx';

const LOCATION_LABELS = {
  granted: 'Allowed',
  denied: 'Denied',
  timeout: 'Times out',
  coarse: 'Approximate',
};
const MID_ATLANTIC = { lat: 35, lon: -40 };

function restartApp(): void {
  document.querySelector('iframe')?.contentWindow?.location.reload();
}

export function DevicePanel() {
  const [settings, setSettings] = useState(readDeviceSettings);
  useEffect(() => subscribeToDeviceSettings(setSettings), []);

  // The app reads permissions and its position when it opens.
  function updateAndRestart(changes: Partial<typeof settings>): void {
    updateDeviceSettings(changes);
    restartApp();
  }

  return (
    <Panel title="Phone">
      <Select
        label="Location"
        value={settings.location}
        labelsByValue={LOCATION_LABELS}
        onChange={location => updateAndRestart({ location })}
      />
      <Toggle
        label="Outside the service area"
        isOn={settings.coordinate !== null}
        onChange={isOn =>
          updateAndRestart({ coordinate: isOn ? MID_ATLANTIC : null })
        }
      />
      <Toggle
        label="Deny notifications"
        isOn={settings.areNotificationsDenied}
        onChange={areNotificationsDenied =>
          updateAndRestart({ areNotificationsDenied })
        }
      />
      <Toggle
        label="No connection"
        isOn={settings.isOffline}
        onChange={isOffline => updateDeviceSettings({ isOffline })}
      />
      <button onClick={restartApp}>Close and reopen the app</button>
    </Panel>
  );
}
