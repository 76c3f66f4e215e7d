import type { Route } from './defineRoute.ts';

export const areaRoutes: Route[] = [];
