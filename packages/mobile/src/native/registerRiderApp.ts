import { createElement, useState } from 'react';
import { AppRegistry } from 'react-native';
import {
  ROOT_COMPONENT_NAME,
  type BuildSettings,
} from '../config/nativeProject.ts';
import { buildRiderApp } from '../launch.tsx';
import type { AppPorts } from '../ports/appPorts.ts';

export function registerRiderApp(
  createPorts: (settings: BuildSettings) => AppPorts
): void {
  function Root(settings: BuildSettings) {
    const [RiderApp] = useState(() => buildRiderApp(createPorts(settings)));
    return createElement(RiderApp);
  }

  AppRegistry.registerComponent(ROOT_COMPONENT_NAME, () => Root);
}
