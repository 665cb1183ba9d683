import type { HandlerTable } from '../http/handler';

export const reportsHandlers = {} satisfies HandlerTable;
