import type { HandlerTable } from '../http/handler';

export const messagesHandlers = {} satisfies HandlerTable;
