import type { Route } from './defineRoute.ts';

export const quoteRoutes: Route[] = [];
