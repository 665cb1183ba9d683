import type { HandlerTable } from '../http/handler';

export const analyticsHandlers = {} satisfies HandlerTable;
