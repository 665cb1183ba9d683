import type { HandlerTable } from '../http/handler';

export const homeHandlers = {} satisfies HandlerTable;
