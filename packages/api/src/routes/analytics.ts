import type { RouteTable } from '../route';

export const analyticsRoutes = {} satisfies RouteTable;
