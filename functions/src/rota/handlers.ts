import type { HandlerTable } from '../http/handler';

export const rotaHandlers = {} satisfies HandlerTable;
