import type { Route } from './defineRoute.ts';

export const sharingRoutes: Route[] = [];
