// The entry point of debug builds: the real ports and the local PushService.
import { Platform } from 'react-native';
import { createNativePorts } from '../../src/native/createNativePorts.ts';
import { registerRiderApp } from '../../src/native/registerRiderApp.ts';
import { createLocalPushService } from '../fakes/createLocalPushService.ts';

registerRiderApp(({ apiBaseUrl }) => ({
  ...createNativePorts(apiBaseUrl),
  push: createLocalPushService({
    apiBaseUrl,
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
  }),
}));
