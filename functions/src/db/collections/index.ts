import { assistantCollections } from './assistant';
import { clockCollections } from './clock';
import { complianceCollections } from './compliance';
import { coreCollections } from './core';
import { derivedCollections } from './derived';
import { documentsCollections } from './documents';
import { leaveCollections } from './leave';
import { messagesCollections } from './messages';
import { notificationsCollections } from './notifications';
import { orgCollections } from './org';
import { reportsCollections } from './reports';
import { rotaCollections } from './rota';
import { timesheetCollections } from './timesheet';

/** Every collection under `orgs/{orgId}/`. */
export const collections = {
  ...assistantCollections,
  ...clockCollections,
  ...complianceCollections,
  ...coreCollections,
  ...derivedCollections,
  ...documentsCollections,
  ...leaveCollections,
  ...messagesCollections,
  ...notificationsCollections,
  ...orgCollections,
  ...reportsCollections,
  ...rotaCollections,
  ...timesheetCollections,
};
