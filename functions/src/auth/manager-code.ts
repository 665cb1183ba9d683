import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import { ApiError } from '@shiftlark/api';
import {
  getManagerCodeRetryDelay,
  MANAGER_CODE_LIFETIME_MIN,
  MAX_MANAGER_CODE_ATTEMPTS,
  MAX_MANAGER_CODES_PER_HOUR,
} from '@shiftlark/domain/auth';
import { requiresTwoStep } from '@shiftlark/domain/org';
import { addMinutes } from '@shiftlark/domain/time';
import { FieldValue } from 'firebase-admin/firestore';
import type { RequestContext } from '../context';
import { findRecord } from '../db/read';

function computeCodeHmac(
  { user, services }: RequestContext,
  code: string,
): string {
  return createHmac('sha256', services.config.managerCodeSecret)
    .update(`${user.id}:${code}`)
    .digest('hex');
}

export async function sendManagerCode(
  context: RequestContext,
): Promise<{ maskedEmail: string }> {
  const { db, org, user, now, services } = context;
  if (!requiresTwoStep(user))
    throw new ApiError(
      'role_required',
      'Two-step requires role manager or admin',
    );

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const reference = db.managerCodes.doc(user.id);
  await db.runTransaction(async (transaction) => {
    const sendTimes =
      (await findRecord(reference, transaction))?.sendTimes ?? [];
    const retryAfterSeconds = getManagerCodeRetryDelay(sendTimes, now);
    if (retryAfterSeconds > 0) {
      throw new ApiError(
        'rate_limited',
        `The next code can be sent in ${retryAfterSeconds} s`,
        { retryAfterSeconds },
      );
    }
    transaction.set(reference, {
      codeHmac: computeCodeHmac(context, code),
      expiresAt: addMinutes(now, MANAGER_CODE_LIFETIME_MIN),
      attemptCount: 0,
      sendTimes: [...sendTimes, now].slice(-MAX_MANAGER_CODES_PER_HOUR),
    });
  });

  try {
    await services.mailer.sendMail({
      to: user.email,
      subject: 'Your Shiftlark sign-in code',
      text: [
        `Your code is ${code}`,
        `Enter it within ${MANAGER_CODE_LIFETIME_MIN} minutes to finish signing in to ${org.name}.`,
        'If you didn’t just sign in, someone else knows your password. Change it now.',
      ].join('\n\n'),
    });
  } catch (error) {
    // An undelivered code is unusable, and counts towards the send limit only if it was guessed at.
    await db.runTransaction(async (transaction) => {
      const attemptCount = (await findRecord(reference, transaction))
        ?.attemptCount;
      transaction.update(reference, {
        codeHmac: null,
        ...(attemptCount === 0 && { sendTimes: FieldValue.arrayRemove(now) }),
      });
    });
    throw error;
  }
  return { maskedEmail: user.email.replace(/(?<=.)[^@]*(?=@)/, '•••') };
}

export async function verifyManagerCode(
  context: RequestContext,
  code: string,
): Promise<{ customToken: string }> {
  const { db, user, now, services } = context;
  const reference = db.managerCodes.doc(user.id);
  const blockedError = new ApiError(
    'code_blocked',
    `attemptCount reached ${MAX_MANAGER_CODE_ATTEMPTS}`,
  );

  // The error is returned, not thrown, so that the transaction commits the attempt count.
  const error = await db.runTransaction(async (transaction) => {
    const record = await findRecord(reference, transaction);
    if (!record?.codeHmac || record.expiresAt <= now) {
      return new ApiError(
        'code_expired',
        'The user has no unused, unexpired code',
      );
    }
    if (record.attemptCount >= MAX_MANAGER_CODE_ATTEMPTS) return blockedError;
    if (
      timingSafeEqual(
        Buffer.from(record.codeHmac),
        Buffer.from(computeCodeHmac(context, code)),
      )
    ) {
      transaction.update(reference, { codeHmac: null });
      return undefined;
    }
    const attemptCount = record.attemptCount + 1;
    transaction.update(reference, { attemptCount });
    const remainingAttemptCount = MAX_MANAGER_CODE_ATTEMPTS - attemptCount;
    return remainingAttemptCount === 0
      ? blockedError
      : new ApiError('code_incorrect', 'code does not match the stored HMAC', {
          remainingAttemptCount,
        });
  });
  if (error) throw error;

  // Custom-token claims override later claim updates, so orgId and role are not included.
  return {
    customToken: await services.auth.createCustomToken(user.id, {
      twoStepVerified: true,
    }),
  };
}
