import type { InferType } from 'yup';
import { analyticsRoutes } from './analytics';
import { assistantRoutes } from './assistant';
import { authRoutes } from './auth';
import { clockRoutes } from './clock';
import { complianceRoutes } from './compliance';
import { documentsRoutes } from './documents';
import { homeRoutes } from './home';
import { leaveRoutes } from './leave';
import { messagesRoutes } from './messages';
import { notificationsRoutes } from './notifications';
import { orgRoutes } from './org';
import { reportsRoutes } from './reports';
import { rotaRoutes } from './rota';
import { timesheetRoutes } from './timesheet';

export const routes = {
  ...analyticsRoutes,
  ...assistantRoutes,
  ...authRoutes,
  ...clockRoutes,
  ...complianceRoutes,
  ...documentsRoutes,
  ...homeRoutes,
  ...leaveRoutes,
  ...messagesRoutes,
  ...notificationsRoutes,
  ...orgRoutes,
  ...reportsRoutes,
  ...rotaRoutes,
  ...timesheetRoutes,
};

export type RouteName = keyof typeof routes;
export type RouteInput<Name extends RouteName> = InferType<
  (typeof routes)[Name]['input']
>;
export type RouteResponse<Name extends RouteName> =
  (typeof routes)[Name]['response'];
