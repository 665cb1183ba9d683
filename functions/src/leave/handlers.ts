import type { HandlerTable } from '../http/handler';

export const leaveHandlers = {} satisfies HandlerTable;
