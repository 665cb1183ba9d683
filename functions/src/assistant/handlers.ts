import type { HandlerTable } from '../http/handler';

export const assistantHandlers = {} satisfies HandlerTable;
