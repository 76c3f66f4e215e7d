// The browser entry point: the rider app on a simulated device.
import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import { buildRiderApp } from '../../src/launch.tsx';
import { createLocalPushService } from '../fakes/createLocalPushService.ts';
import { BrowserDateTimePicker } from './BrowserDateTimePicker.tsx';
import { browserFiles } from './browserFiles.ts';
import { browserLinks } from './browserLinks.tsx';
import { browserLocation } from './browserLocation.ts';
import { browserHttpAdapter, createBrowserSocket } from './browserNetwork.ts';
import { browserSecureForm } from './browserSecureForm.tsx';
import {
  readDeviceSettings,
  subscribeToDeviceSettings,
} from './deviceSettings.ts';
import { BrowserMapView } from './map/BrowserMapView.tsx';

function applySafeAreaInsets() {
  const { top, bottom } = readDeviceSettings().safeAreaInsets;
  document.body.style.setProperty('--device-inset-top', `${top}px`);
  document.body.style.setProperty('--device-inset-bottom', `${bottom}px`);
}

applySafeAreaInsets();
subscribeToDeviceSettings(applySafeAreaInsets);

const RiderApp = buildRiderApp({
  apiBaseUrl: location.origin,
  httpAdapter: browserHttpAdapter,
  createSocket: createBrowserSocket,
  MapView: BrowserMapView,
  DateTimePicker: BrowserDateTimePicker,
  focusAccessibly: view => view.focus(),
  location: browserLocation,
  files: browserFiles,
  links: browserLinks,
  secureForm: browserSecureForm,
  push: createLocalPushService({
    apiBaseUrl: location.origin,
    platform: 'web',
    isPermitted: () => !readDeviceSettings().areNotificationsDenied,
    isOnline: () => !readDeviceSettings().isOffline,
  }),
});

// As on a phone, every font is present before the device can go offline.
await Promise.all([...document.fonts].map(font => font.load()));

const container = document.getElementById('app');
if (!container) throw new Error('app.html has no #app element');
createRoot(container).render(createElement(RiderApp));
