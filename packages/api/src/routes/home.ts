import type { HomeSummary } from '@shiftlark/domain/home';
import { boolean, object } from 'yup';
import { declareResponse, type RouteTable } from '../route';

export const homeRoutes = {
  getHome: {
    method: 'GET',
    path: '/home',
    role: 'employee',
    input: object({ omitsAttendance: boolean() }),
    response: declareResponse<HomeSummary>(),
  },
} satisfies RouteTable;
