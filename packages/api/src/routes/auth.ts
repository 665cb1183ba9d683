import type { Session } from '@shiftlark/domain/auth';
import { object } from 'yup';
import { declareResponse, type RouteTable } from '../route';

export const authRoutes = {
  getSession: {
    method: 'GET',
    path: '/session',
    role: 'employee',
    allows: 'leaver',
    input: object({}),
    response: declareResponse<Session>(),
  },
} satisfies RouteTable;
