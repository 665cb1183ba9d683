import { ApiError, hasErrorCode, type RouteResponse } from '@shiftlark/api';
import type { User, UserProfile } from '@shiftlark/domain/org';
import * as logger from 'firebase-functions/logger';
import pMap from 'p-map';
import type { OrgContext } from '../context';
import { getRecord } from '../db/read';
import { syncUserDocuments } from '../documents/sync-user';
import { assertRetryUnchanged } from '../retries';
import { createUser, syncAccount } from './accounts';
import { assertValidProfile } from './assert-valid-profile';
import { createInvitationMail } from './invitation-mail';

type InvitationResult = RouteResponse<'inviteUsers'>[number];

const INVITATION_CONCURRENCY = 5;

/** Emails `user` a link to set a password and returns the updated record. Their account must exist. */
async function sendInvitation(
  { db, org, now, services }: OrgContext,
  user: User,
  idempotencyKey?: string,
): Promise<User> {
  const resetLink = await services.auth.generatePasswordResetLink(user.email);
  const oobCode = new URL(resetLink).searchParams.get('oobCode');
  if (!oobCode)
    throw new Error('The password reset link has no oobCode parameter');
  await services.mailer.sendMail({
    ...createInvitationMail({
      user,
      org,
      oobCode,
      consoleUrl: services.config.consoleUrl,
    }),
    ...(idempotencyKey && { idempotencyKey }),
  });
  await db.users.doc(user.id).update({ invitedAt: now });
  return { ...user, invitedAt: now };
}

/** Invites an active `user` whose `invitedAt` is `null`. It stays `null` if the SMTP server refuses the message. */
export async function sendPendingInvitation(
  context: OrgContext,
  user: User,
): Promise<User> {
  if (user.invitedAt !== null || user.status !== 'active') return user;
  try {
    // A crash between the email and `invitedAt` repeats the email with the same key.
    return await sendInvitation(
      context,
      user,
      `invitation/${user.id}/${user.email}/${user.updatedAt}`,
    );
  } catch (error) {
    if (hasErrorCode(error, 'mail_unavailable')) return user;
    throw error;
  }
}

/** Repeating it with the same `id` completes the remaining steps and sends no second invitation. A repeat with another `profile` is refused. */
export async function inviteUser(
  context: OrgContext,
  profile: UserProfile,
  id?: string,
): Promise<User> {
  await assertValidProfile(context, profile);
  const user = await createUser(context, profile, { id });
  await syncUserDocuments(context, user);
  assertRetryUnchanged(user, {
    ...profile,
    email: profile.email.toLowerCase(),
  });
  return sendPendingInvitation(context, user);
}

/** Returns one result per element of `users`; a failure blocks no other. */
export function inviteUsers(
  context: OrgContext,
  users: (UserProfile & { id: string })[],
): Promise<InvitationResult[]> {
  return pMap(
    users,
    async ({ id, ...profile }): Promise<InvitationResult> => {
      try {
        return { user: await inviteUser(context, profile, id), error: null };
      } catch (error) {
        if (error instanceof ApiError)
          return {
            user: null,
            error: { code: error.code, details: error.details },
          };
        logger.error(`The invitation of user ${id} failed`, error);
        return { user: null, error: { code: 'internal' } };
      }
    },
    { concurrency: INVITATION_CONCURRENCY },
  );
}

/** Sends a new link. The current password stays valid until the link is used. */
export async function reinviteUser(
  context: OrgContext,
  userId: string,
): Promise<User> {
  const user = await getRecord(context.db.users.doc(userId), () => true);
  if (user.status !== 'active')
    throw new ApiError('user_deactivated', `user.status is ${user.status}`);
  await syncAccount(context, user);
  await syncUserDocuments(context, user);
  return sendInvitation(context, user);
}
