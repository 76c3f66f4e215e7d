// The release entry point. To add push notifications, pass a `push` port here.
import { createNativePorts } from './src/native/createNativePorts.ts';
import { registerRiderApp } from './src/native/registerRiderApp.ts';

registerRiderApp(({ apiBaseUrl }) => createNativePorts(apiBaseUrl));
