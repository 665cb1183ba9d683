import type { RouteTable } from '../route';

export const homeRoutes = {} satisfies RouteTable;
