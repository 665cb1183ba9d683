import type { HomeSummary } from '@shiftlark/domain/home';
import { object } from 'yup';
import { declareResponse, type RouteTable } from '../route';

export const homeRoutes = {
  getHome: {
    method: 'GET',
    path: '/home',
    role: 'employee',
    input: object({}),
    response: declareResponse<HomeSummary>(),
  },
} satisfies RouteTable;
