import { randomUUID } from 'node:crypto';
import { removeDuplicates } from '@shiftlark/domain/common';
import type { User, UserProfile } from '@shiftlark/domain/org';
import type { OrgContext } from '../context';
import { createNotFoundError, findRecord } from '../db/read';
import { runScheduleTransaction } from '../derived/schedule-transaction';
import { publishUserChange } from './publish-user-change';
import { assertAccountReplaceable, prepareReservations } from './reservations';
import { writeAuditRecord } from './write-audit-record';

const MAX_SYNC_ATTEMPTS = 4;

/** Errors caused by a concurrent request or sign-up between the lookup and the write. */
const CONCURRENT_CHANGE_CODES = [
  'auth/email-already-exists',
  'auth/uid-already-exists',
  'auth/user-not-found',
];

/**
 * Splits the accounts that have the uid or the email address of `user` into the
 * one that can be kept and those to delete. Throws if one must not be changed.
 */
export async function inspectAccounts(context: OrgContext, user: User) {
  const { users: accounts } = await context.services.auth.getUsers([
    { uid: user.id },
    { email: user.email },
  ]);
  for (const account of accounts) {
    if (account.uid !== user.id)
      await assertAccountReplaceable(context, user, account);
    else if ((account.customClaims?.orgId ?? user.orgId) !== user.orgId)
      throw createNotFoundError();
  }
  const ownAccount = accounts.find(
    ({ uid, email, customClaims, providerData }) =>
      uid === user.id &&
      email === user.email &&
      (customClaims?.orgId === user.orgId || providerData.length === 0),
  );
  const obsoleteUids = removeDuplicates(accounts.map(({ uid }) => uid)).filter(
    (uid) => uid !== ownAccount?.uid,
  );
  return { ownAccount, obsoleteUids };
}

async function reconcileAccount(
  context: OrgContext,
  user: User,
  password?: string,
): Promise<void> {
  const { auth } = context.services;
  const { ownAccount, obsoleteUids } = await inspectAccounts(context, user);
  // Deletion ends the password and tokens of whoever registered the address, or received a misaddressed invitation.
  for (const uid of obsoleteUids) await auth.deleteUser(uid);
  if (!ownAccount)
    await auth.createUser({ uid: user.id, email: user.email, password });
  if (ownAccount?.customClaims?.role !== user.role) {
    await auth.setCustomUserClaims(user.id, {
      orgId: user.orgId,
      role: user.role,
    });
  }
}

/**
 * Makes the Authentication account and its claims match the record of an active
 * `user`, whose email address must be reserved. It is idempotent, so any later
 * call completes an interrupted one.
 */
export async function syncAccount(
  context: OrgContext,
  user: User,
  password?: string,
): Promise<void> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await reconcileAccount(context, user, password);
    } catch (error) {
      const { code = '' } = error as { code?: string };
      if (
        attemptCount === MAX_SYNC_ATTEMPTS ||
        !CONCURRENT_CHANGE_CODES.includes(code)
      )
        throw error;
    }
  }
}

/** Creates the user record, then the Authentication account and its claims. Repeating it with the same `id` is safe. */
export async function createUser(
  context: OrgContext,
  profile: UserProfile,
  { id = randomUUID(), password }: { id?: string; password?: string } = {},
): Promise<User> {
  const { db, org, now } = context;
  const newUser: User = {
    ...profile,
    email: profile.email.toLowerCase(),
    id,
    orgId: org.id,
    status: 'active',
    deactivatedAt: null,
    invitedAt: password ? now : null,
    createdAt: now,
    updatedAt: now,
  };
  // A refusal must precede the record's creation.
  await inspectAccounts(context, newUser);

  const user = await runScheduleTransaction(context, async (transaction) => {
    const existingUser = await findRecord(db.users.doc(id), transaction);
    if (existingUser) return existingUser;
    const writeReservations = await prepareReservations(
      context,
      transaction,
      newUser,
    );
    writeReservations();
    transaction.create(db.users.doc(id), newUser);
    transaction.changes.createdUsers.push(newUser);
    writeAuditRecord(context, transaction, {
      action: 'user_created',
      recordId: id,
      userIds: [id],
      summary: `Added ${newUser.name} as ${newUser.isAdmin ? 'admin and ' : ''}${newUser.role}`,
    });
    publishUserChange(context, transaction, newUser);
    return newUser;
  });
  if (user.status === 'active') await syncAccount(context, user, password);
  return user;
}
