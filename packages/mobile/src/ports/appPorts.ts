// Everything that the app needs from its platform. An entry point passes one
// implementation to `buildRiderApp`.
import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';
import type { View } from 'react-native';
import type { DateTimePickerProps } from './dateTimePicker.ts';
import type { FileService } from './files.ts';
import type { LinkService } from './links.ts';
import type { LocationService } from './location.ts';
import type { MapViewProps } from './mapView.ts';
import type { PushService } from './push.ts';
import type { SecureForm } from './secureForm.ts';
import type { SocketFactory } from './socket.ts';

export interface AppPorts {
  /** The server's absolute HTTP(S) address, with no trailing slash. */
  apiBaseUrl: string;
  /** The transport of the HTTP client. */
  httpAdapter: AxiosAdapter;
  createSocket: SocketFactory;
  MapView: ComponentType<MapViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Moves the screen reader's focus to `view`. */
  focusAccessibly: (view: View) => void;
  location: LocationService;
  files: FileService;
  links: LinkService;
  secureForm: SecureForm;
  /** Without it, notices arrive only over the socket. */
  push?: PushService;
}
