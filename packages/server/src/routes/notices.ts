import type { Route } from './defineRoute.ts';

export const noticeRoutes: Route[] = [];
