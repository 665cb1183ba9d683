import { analyticsHandlers } from './analytics/handlers';
import { assistantHandlers } from './assistant/handlers';
import { authHandlers } from './auth/handlers';
import { clockHandlers } from './clock/handlers';
import { complianceHandlers } from './compliance/handlers';
import { documentsHandlers } from './documents/handlers';
import { homeHandlers } from './home/handlers';
import { leaveHandlers } from './leave/handlers';
import { messagesHandlers } from './messages/handlers';
import { notificationsHandlers } from './notifications/handlers';
import { orgHandlers } from './org/handlers';
import { reportsHandlers } from './reports/handlers';
import { rotaHandlers } from './rota/handlers';
import { timesheetHandlers } from './timesheet/handlers';
import type { HandlerTable } from './http/handler';

export const handlers: Required<HandlerTable> = {
  ...analyticsHandlers,
  ...assistantHandlers,
  ...authHandlers,
  ...clockHandlers,
  ...complianceHandlers,
  ...documentsHandlers,
  ...homeHandlers,
  ...leaveHandlers,
  ...messagesHandlers,
  ...notificationsHandlers,
  ...orgHandlers,
  ...reportsHandlers,
  ...rotaHandlers,
  ...timesheetHandlers,
};
