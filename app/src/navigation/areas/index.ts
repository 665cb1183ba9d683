import type { AreaDefinition } from '../area-definition';
import { analyticsArea } from './analytics';
import { approvalsArea } from './approvals';
import { assistantArea } from './assistant';
import { clockArea } from './clock';
import { complianceArea } from './compliance';
import { documentsArea } from './documents';
import { homeArea } from './home';
import { leaveArea } from './leave';
import { messagesArea } from './messages';
import { notificationsArea } from './notifications';
import { reportsArea } from './reports';
import { rotaArea } from './rota';
import { settingsArea } from './settings';
import { timesheetArea } from './timesheet';

export const areas: AreaDefinition[] = [
  analyticsArea,
  approvalsArea,
  assistantArea,
  clockArea,
  complianceArea,
  documentsArea,
  homeArea,
  leaveArea,
  messagesArea,
  notificationsArea,
  reportsArea,
  rotaArea,
  settingsArea,
  timesheetArea,
];
