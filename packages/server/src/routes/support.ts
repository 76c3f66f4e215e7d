import type { Route } from './defineRoute.ts';

export const supportRoutes: Route[] = [];
