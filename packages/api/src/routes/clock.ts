import {
  sendClockEventsSchema,
  type ClockEventResult,
  type ClockStatus,
} from '@shiftlark/domain/clock';
import { object } from 'yup';
import { declareResponse, type RouteTable } from '../route';

export const clockRoutes = {
  sendClockEvents: {
    method: 'POST',
    path: '/clock/events',
    role: 'employee',
    allows: 'deactivated',
    input: sendClockEventsSchema,
    response: declareResponse<{
      results: ClockEventResult[];
      status: ClockStatus;
    }>(),
  },
  getClockStatus: {
    method: 'GET',
    path: '/clock/status',
    role: 'employee',
    input: object({}),
    response: declareResponse<ClockStatus>(),
  },
} satisfies RouteTable;
