import type { HandlerTable } from '../http/handler';
import { getClockStatus } from './get-clock-status';
import { sendClockEvents } from './send-clock-events';

export const clockHandlers = {
  sendClockEvents,
  getClockStatus,
} satisfies HandlerTable;
