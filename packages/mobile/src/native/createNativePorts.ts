// The ports of a real phone.
import axios from 'axios';
import { AccessibilityInfo, Linking, Platform } from 'react-native';
import { FORM_RETURN_URL } from '../config/nativeProject.ts';
import type { AppPorts } from '../ports/appPorts.ts';
import { createSecureForm } from './createSecureForm.ts';
import { createWebSocket } from './createWebSocket.ts';
import { createLocationService } from './location/createLocationService.ts';
import { GoogleMapView } from './map/GoogleMapView.tsx';
import { nativeFiles } from './nativeFiles.ts';
import { nativeLinks } from './nativeLinks.ts';
import { AndroidDateTimePicker } from './picker/AndroidDateTimePicker.tsx';
import { IosDateTimePicker } from './picker/IosDateTimePicker.tsx';

export function createNativePorts(apiBaseUrl: string): AppPorts {
  return {
    apiBaseUrl,
    httpAdapter: axios.getAdapter('xhr'),
    createSocket: createWebSocket,
    MapView: GoogleMapView,
    DateTimePicker:
      Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
    focusAccessibly: view =>
      AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
    location: createLocationService(),
    files: nativeFiles,
    links: nativeLinks,
    secureForm: createSecureForm(FORM_RETURN_URL, Linking),
  };
}
