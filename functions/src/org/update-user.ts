import { ApiError } from '@shiftlark/api';
import {
  isPermanentAdmin,
  pickChangedFields,
  type User,
  type UserProfile,
} from '@shiftlark/domain/org';
import type { Transaction } from 'firebase-admin/firestore';
import { syncAssistantUser } from '../assistant/history';
import type { RequestContext } from '../context';
import { getRecord, listRecords } from '../db/read';
import { runScheduleTransaction } from '../derived/schedule-transaction';
import { syncUserDocuments } from '../documents/sync-user';
import { syncLeaveUser } from '../leave/sync-user';
import { syncRotaUser } from '../rota/sync-user';
import { syncTimesheetUser } from '../timesheet/sync-user';
import { inspectAccounts, syncAccount } from './accounts';
import { assertValidProfile } from './assert-valid-profile';
import { describeChanges } from './describe-changes';
import { sendPendingInvitation } from './invitations';
import { publishUserChange } from './publish-user-change';
import { prepareReservations } from './reservations';
import { writeAuditRecord } from './write-audit-record';

interface UserChange {
  fields: Partial<User>;
  audit: { action: string; summary: string; details?: object };
}

async function assertOtherAdminExists(
  { db }: RequestContext,
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const admins = await listRecords(
    db.users.where('isAdmin', '==', true),
    transaction,
  );
  if (!admins.some((admin) => admin.id !== userId && isPermanentAdmin(admin))) {
    throw new ApiError(
      'last_admin_required',
      `User ${userId} is the only active admin without an employmentEndDate`,
    );
  }
}

/**
 * Commits the result of `createChange`, then updates the account and the other
 * areas. Those steps also run if nothing changed, so a retry completes an interrupted request.
 */
async function changeUser(
  context: RequestContext,
  userId: string,
  createChange: (
    user: User,
  ) => Promise<UserChange | undefined> | UserChange | undefined,
): Promise<User> {
  const { db, now } = context;
  const user = await runScheduleTransaction(context, async (transaction) => {
    const previousUser = await getRecord(
      db.users.doc(userId),
      () => true,
      transaction,
    );
    const change = await createChange(previousUser);
    if (!change) return previousUser;

    const nextUser = { ...previousUser, ...change.fields, updatedAt: now };
    if (isPermanentAdmin(previousUser) && !isPermanentAdmin(nextUser))
      await assertOtherAdminExists(context, transaction, userId);
    const writeReservations = await prepareReservations(
      context,
      transaction,
      nextUser,
    );
    if (
      nextUser.status === 'active' &&
      !(await inspectAccounts(context, nextUser)).ownAccount
    )
      nextUser.invitedAt = null;

    writeReservations();
    transaction.set(db.users.doc(userId), nextUser);
    transaction.changes.updatedUsers.push(nextUser);
    writeAuditRecord(context, transaction, {
      ...change.audit,
      recordId: userId,
      userIds: [userId],
    });
    publishUserChange(context, transaction, nextUser, previousUser);
    return nextUser;
  });

  // A deactivated user's account is left enabled: their record refuses every request except queued clock events.
  if (user.status === 'active') await syncAccount(context, user);
  await syncRotaUser(context, user);
  await syncLeaveUser(context, user);
  await syncTimesheetUser(context, user);
  await syncUserDocuments(context, user);
  await syncAssistantUser(context, userId);
  return sendPendingInvitation(context, user);
}

/** A changed email address ends the user's password and sessions, and sends a new invitation. */
export function updateUser(
  context: RequestContext,
  userId: string,
  profile: Partial<UserProfile>,
): Promise<User> {
  return changeUser(context, userId, async (user) => {
    const fields = pickChangedFields<User>(user, profile);
    if (Object.keys(fields).length === 0) return undefined;
    if (fields.email && userId === context.user?.id) {
      throw new ApiError(
        'own_email_change_denied',
        'email cannot be changed when userId is the caller',
      );
    }
    await assertValidProfile(context, { ...user, ...fields });
    return {
      fields,
      audit: { action: 'user_updated', ...describeChanges(user, fields) },
    };
  });
}

export function setUserStatus(
  context: RequestContext,
  userId: string,
  status: User['status'],
): Promise<User> {
  return changeUser(context, userId, (user) => {
    if (user.status === status) return undefined;
    return status === 'active'
      ? {
          fields: { status, deactivatedAt: null },
          audit: {
            action: 'user_reactivated',
            summary: `Reactivated ${user.name}`,
          },
        }
      : {
          fields: { status, deactivatedAt: context.now },
          audit: {
            action: 'user_deactivated',
            summary: `Deactivated ${user.name}`,
          },
        };
  });
}
