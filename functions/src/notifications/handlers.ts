import type { HandlerTable } from '../http/handler';

export const notificationsHandlers = {} satisfies HandlerTable;
