import { credentialsSchema, emailSchema } from '@shiftlark/domain/auth';
import {
  confirmPasswordReset,
  EmailAuthProvider,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
  verifyPasswordResetCode,
  type Auth,
  type User as AuthUser,
} from 'firebase/auth';
import type { InferType } from 'yup';
import { ApiError, type ErrorCode } from './api-error';
import { createHttpClient, REQUEST_TIMEOUT_MS } from './http-client';

export type Credentials = InferType<typeof credentialsSchema>;

const ERROR_CODES_BY_FIREBASE_CODE: Record<string, ErrorCode> = {
  'auth/network-request-failed': 'network_unreachable',
  'auth/timeout': 'timeout',
  'auth/too-many-requests': 'sign_in_throttled',
  'auth/invalid-credential': 'invalid_credentials',
  'auth/invalid-email': 'invalid_credentials',
  'auth/user-not-found': 'invalid_credentials',
  'auth/wrong-password': 'invalid_credentials',
  'auth/user-disabled': 'invalid_credentials',
  'auth/invalid-user-token': 'unauthenticated',
  'auth/user-token-expired': 'unauthenticated',
  'auth/weak-password': 'weak_password',
  'auth/password-does-not-meet-requirements': 'weak_password',
  'auth/expired-action-code': 'password_link_invalid',
  'auth/invalid-action-code': 'password_link_invalid',
};

/** Applies the request timeout to a Firebase Authentication call and maps its error to an `ApiError`. */
async function runAuthOperation<Result>(
  operation: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_, reject) => {
    timer = setTimeout(() => {
      controller.abort();
      reject(
        new ApiError(
          'timeout',
          `Authentication exceeded ${REQUEST_TIMEOUT_MS} ms`,
        ),
      );
    }, REQUEST_TIMEOUT_MS);
  });
  try {
    return await Promise.race([operation(controller.signal), timeout]);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    const { code = '' } = error as { code?: string };
    throw new ApiError(
      ERROR_CODES_BY_FIREBASE_CODE[code] ?? 'internal',
      `Authentication failed with code "${code}"`,
    );
  } finally {
    clearTimeout(timer);
  }
}

/** Returns a `getIdToken` that is bound to `authUser`, whoever signs in later. */
export function createTokenGetter(authUser: AuthUser) {
  return (forceRefresh: boolean) =>
    runAuthOperation(() => authUser.getIdToken(forceRefresh));
}

/** The sign-in operations that the app and the console share. Each rejects with an `ApiError`. */
export function createAuthClient({
  auth,
  functionsUrl,
}: {
  auth: Auth;
  functionsUrl: string;
}) {
  let signInCount = 0;

  function getAuthUser(): AuthUser {
    if (!auth.currentUser)
      throw new ApiError('unauthenticated', 'auth.currentUser is null');
    return auth.currentUser;
  }
  const sendRequest = createHttpClient({
    functionsUrl,
    getIdToken: (forceRefresh) =>
      createTokenGetter(getAuthUser())(forceRefresh),
  });

  return {
    /** Leaves no user signed in if `orgCode` is wrong or the response arrives after the timeout. */
    signIn(credentials: Credentials) {
      const { orgCode, email, password } = credentialsSchema.cast(credentials);
      const attemptNumber = ++signInCount;
      return runAuthOperation(async (signal) => {
        const { user } = await signInWithEmailAndPassword(
          auth,
          email,
          password,
        );
        const { claims } = await user.getIdTokenResult();
        if (claims.orgId === orgCode && !signal.aborted)
          return { authUser: user, orgId: orgCode };
        // A late response must not end the session that a retry has started.
        if (attemptNumber === signInCount) await signOut(auth);
        throw new ApiError(
          'invalid_credentials',
          'orgCode differs from the orgId claim',
        );
      });
    },

    sendManagerCode() {
      return sendRequest<{ maskedEmail: string }>({
        method: 'POST',
        url: '/sendManagerCode',
        data: {},
      });
    },

    async verifyManagerCode(code: string): Promise<AuthUser> {
      const { customToken } = await sendRequest<{ customToken: string }>({
        method: 'POST',
        url: '/verifyManagerCode',
        data: { code },
      });
      return (
        await runAuthOperation(() => signInWithCustomToken(auth, customToken))
      ).user;
    },

    /** Resolves for an unknown `email` too, so that the result does not reveal accounts. */
    requestPasswordReset(email: string) {
      return runAuthOperation(() =>
        sendPasswordResetEmail(auth, emailSchema.cast(email)).catch(
          (error: unknown) => {
            if ((error as { code?: string }).code !== 'auth/user-not-found')
              throw error;
          },
        ),
      );
    },

    /** Returns the email address that `oobCode` was issued for. */
    verifyPasswordLink(oobCode: string) {
      return runAuthOperation(() => verifyPasswordResetCode(auth, oobCode));
    },

    setPassword(oobCode: string, password: string) {
      return runAuthOperation(() =>
        confirmPasswordReset(auth, oobCode, password),
      );
    },

    /** The resulting token lacks `twoStepVerified`, so a manager verifies a code again. */
    changePassword(currentPassword: string, newPassword: string) {
      return runAuthOperation(async () => {
        const user = getAuthUser();
        const reauthenticateUser = (password: string) =>
          reauthenticateWithCredential(
            user,
            EmailAuthProvider.credential(user.email ?? '', password),
          );
        await reauthenticateUser(currentPassword);
        await updatePassword(user, newPassword);
        // The update revokes tokens with an earlier `auth_time`, including the one that it returns.
        // If this fails, the password has still changed, and the next request signs the user out.
        await reauthenticateUser(newPassword).catch(() => undefined);
      });
    },
  };
}

export type AuthClient = ReturnType<typeof createAuthClient>;
