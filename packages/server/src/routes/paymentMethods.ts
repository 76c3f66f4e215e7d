import type { Route } from './defineRoute.ts';

export const paymentMethodRoutes: Route[] = [];
