import {
  cursorSchema,
  dateRangeSchema,
  idSchema,
  uuidSchema,
  type Page,
} from '@shiftlark/domain/common';
import {
  MAX_INVITATIONS_PER_REQUEST,
  orgSettingsSchema,
  siteSettingsSchema,
  userProfileSchema,
  type AuditRecord,
  type Org,
  type Site,
  type StaffMember,
  type User,
} from '@shiftlark/domain/org';
import { array, object } from 'yup';
import type { CodedError } from '../api-error';
import { declareResponse, type RouteTable } from '../route';

/** A `user` whose `invitedAt` is `null` was created, but their invitation was not sent. */
type InvitationResult =
  { user: User; error: null } | { user: null; error: CodedError };

const userIdSchema = object({ userId: idSchema.required() });

export const orgRoutes = {
  updateOrg: {
    method: 'PATCH',
    path: '/org',
    role: 'admin',
    input: orgSettingsSchema.partial(),
    response: declareResponse<Org>(),
  },
  listSites: {
    method: 'GET',
    path: '/org/sites',
    role: 'admin',
    input: object({}),
    response: declareResponse<Site[]>(),
  },
  saveSite: {
    method: 'PUT',
    path: '/org/sites/:id',
    role: 'admin',
    input: siteSettingsSchema.shape({ id: idSchema.required() }),
    response: declareResponse<Site>(),
  },
  listUsers: {
    method: 'GET',
    path: '/org/users',
    role: 'admin',
    input: object({ cursor: cursorSchema }),
    response: declareResponse<Page<StaffMember>>(),
  },
  inviteUsers: {
    method: 'POST',
    path: '/org/users',
    role: 'admin',
    hourlyRateLimit: 400,
    input: object({
      users: array(userProfileSchema.shape({ id: uuidSchema.required() }))
        .min(1)
        .max(MAX_INVITATIONS_PER_REQUEST)
        .required(),
    }),
    response: declareResponse<InvitationResult[]>(),
  },
  updateUser: {
    method: 'PATCH',
    path: '/org/users/:userId',
    role: 'admin',
    hourlyRateLimit: 1000,
    input: userProfileSchema.partial().concat(userIdSchema),
    response: declareResponse<User>(),
  },
  reinviteUser: {
    method: 'POST',
    path: '/org/users/:userId/invitation',
    role: 'admin',
    hourlyRateLimit: 200,
    input: userIdSchema,
    response: declareResponse<User>(),
  },
  deactivateUser: {
    method: 'POST',
    path: '/org/users/:userId/deactivation',
    role: 'admin',
    hourlyRateLimit: 1000,
    input: userIdSchema,
    response: declareResponse<User>(),
  },
  reactivateUser: {
    method: 'DELETE',
    path: '/org/users/:userId/deactivation',
    role: 'admin',
    hourlyRateLimit: 200,
    input: userIdSchema,
    response: declareResponse<User>(),
  },
  listAuditRecords: {
    method: 'GET',
    path: '/org/audit-records',
    role: 'admin',
    input: dateRangeSchema.shape({ userId: idSchema, cursor: cursorSchema }),
    response: declareResponse<Page<AuditRecord>>(),
  },
} satisfies RouteTable;
