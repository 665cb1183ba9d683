import type { RouteTable } from '../route';

export const assistantRoutes = {} satisfies RouteTable;
