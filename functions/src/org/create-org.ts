import {
  DEFAULT_USER_PROFILE,
  type OrgSettings,
  type User,
} from '@shiftlark/domain/org';
import {
  createOrgContext,
  type Dependencies,
  type OrgContext,
} from '../context';
import { createOrgDatabase } from '../db/org-database';
import { findRecord, listRecords } from '../db/read';
import { createUser } from './accounts';
import { reinviteUser } from './invitations';
import { FORMAT_VERSION } from './migrate-org';

/** Rejects if an organisation with `orgId` exists. */
export async function createOrg(
  dependencies: Dependencies,
  orgId: string,
  settings: OrgSettings,
): Promise<OrgContext> {
  const now = dependencies.getCurrentTime();
  const org = {
    ...settings,
    id: orgId,
    formatVersion: FORMAT_VERSION,
    clockSettingsUpdatedAt: now,
    createdAt: now,
    updatedAt: now,
  };
  const context = createOrgContext(dependencies, org);
  await context.db.org.create(org);
  return context;
}

/**
 * Creates an organisation and invites its first admin. While that admin is its only
 * user, repeating the call completes an interrupted one and sends a new invitation.
 */
export async function createOrgWithAdmin(
  dependencies: Dependencies,
  orgId: string,
  settings: OrgSettings,
  admin: Pick<User, 'name' | 'email'>,
): Promise<User> {
  const conflictError = new Error(
    `An organisation with code "${orgId}" already exists`,
  );
  const existingOrg = await findRecord(
    createOrgDatabase(dependencies.firestore, orgId).org,
  );
  const context = existingOrg
    ? createOrgContext(dependencies, existingOrg)
    : await createOrg(dependencies, orgId, settings);
  const users = await listRecords(context.db.users.limit(2));
  if (
    context.org.name !== settings.name ||
    users.some(({ email }) => email !== admin.email)
  )
    throw conflictError;

  // A fixed id lets only one of two concurrent calls create an admin.
  const id = users[0]?.id ?? `${orgId}-first-admin`;
  const user = await createUser(
    context,
    { ...DEFAULT_USER_PROFILE, ...admin, role: 'manager', isAdmin: true },
    { id },
  );
  if (user.email !== admin.email) throw conflictError;
  return reinviteUser(context, user.id);
}
