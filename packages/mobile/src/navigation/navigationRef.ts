// Navigation for code that runs outside a screen.
import { createNavigationContainerRef } from '@react-navigation/native';
import type { RouteParams } from './routes.ts';

export const navigationRef = createNavigationContainerRef<RouteParams>();
