import type { HandlerTable } from '../http/handler';
import { inviteUsers, reinviteUser } from './invitations';
import { listAuditRecords } from './list-audit-records';
import { listUsers } from './list-users';
import { listSites, saveSite } from './sites';
import { updateOrg } from './update-org';
import { setUserStatus, updateUser } from './update-user';

export const orgHandlers = {
  updateOrg,
  listSites,
  saveSite,
  listUsers: (context, { cursor }) => listUsers(context, cursor),
  inviteUsers: (context, { users }) => inviteUsers(context, users),
  updateUser: (context, { userId, ...profile }) =>
    updateUser(context, userId, profile),
  reinviteUser: (context, { userId }) => reinviteUser(context, userId),
  deactivateUser: (context, { userId }) =>
    setUserStatus(context, userId, 'deactivated'),
  reactivateUser: (context, { userId }) =>
    setUserStatus(context, userId, 'active'),
  listAuditRecords,
} satisfies HandlerTable;
