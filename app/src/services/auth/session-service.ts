import {
  ApiError,
  createApiClient,
  createAuthClient,
  getErrorText,
  hasErrorCode,
  type ApiClient,
  type Credentials,
} from '@shiftlark/api';
import type { Session } from '@shiftlark/domain/auth';
import { signOut as signOutOfFirebase } from 'firebase/auth';
import type { AppDependencies } from '@/adapters/types';
import { dismissFeedback } from '../common/feedback';
import { pendingLinkStore } from '../common/navigation';
import { removePersistedCache } from '../common/query-cache';
import { createStore } from '../common/store';
import { applyTimeout } from '../common/timeout';
import {
  collectSignOutWarnings,
  runSessionCleanup,
  type SignOutStep,
} from './sign-out-steps';
import {
  getUserToken,
  sessionStorage,
  type ActiveSession,
  type SentCode,
  type StoredSession,
} from './stored-session';

const SIGN_OUT_TIMEOUT_MS = 2000;

export type SessionState =
  | { status: 'restoring' | 'signingOut' }
  /** `notices` explain a forced sign-out. */
  | { status: 'signedOut'; notices: string[] }
  | { status: 'twoStep'; sentCode: SentCode | null }
  /** `isRestored` is false if the user entered a password since launch. */
  | ({ status: 'signedIn'; isRestored: boolean } & ActiveSession);

export function createSessionService(
  { auth, functionsUrl, adapters }: AppDependencies,
  signOutSteps: SignOutStep[],
) {
  const authClient = createAuthClient({ auth, functionsUrl });
  const store = createStore<SessionState>({ status: 'restoring' });
  let current: { stored: StoredSession; api: ApiClient } | null = null;
  let isRestored = true;
  let isSigningOut = false;
  /** A password change revokes the previous tokens, so requests wait for it. */
  let passwordChange: Promise<unknown> = Promise.resolve();

  function createUserApi({
    orgId,
    userId,
  }: Pick<StoredSession, 'orgId' | 'userId'>): ApiClient {
    const api: ApiClient = createApiClient({
      orgId,
      functionsUrl,
      getIdToken: (forceRefresh) =>
        passwordChange.then(() => getUserToken(auth, userId, forceRefresh)),
      onError(error) {
        // A late response to an earlier sign-in must not affect the current one.
        if (current?.api !== api || isSigningOut) return;
        if (hasErrorCode(error, 'two_step_required')) {
          if (!current.stored.twoStep)
            updateSession({ twoStep: { sentCode: null } });
        } else if (
          hasErrorCode(
            error,
            'role_required',
            'feature_disabled',
            'employment_ended',
          )
        ) {
          // The cached role, flags or employment dates are out of date.
          refreshSession(api).catch(() => undefined);
        } else {
          void signOutIfRefused(error);
        }
      },
    });
    return api;
  }

  function activateSession(stored: StoredSession, api: ApiClient): void {
    current = { stored, api };
    const { session, twoStep } = stored;
    store.setState(
      session && !twoStep
        ? { status: 'signedIn', session, api, isRestored }
        : { status: 'twoStep', sentCode: twoStep?.sentCode ?? null },
    );
    // After a failed write the session still works until the app exits.
    sessionStorage.writeValue(stored).catch(() => undefined);
  }

  function updateSession(changes: Partial<StoredSession>): void {
    if (current && !isSigningOut)
      activateSession({ ...current.stored, ...changes }, current.api);
  }

  async function refreshSession(api: ApiClient): Promise<Session> {
    const session = await api.getSession();
    if (
      isCurrentApi(api) &&
      JSON.stringify(session) !== JSON.stringify(current?.stored.session)
    )
      updateSession({ session });
    return session;
  }

  function getSignOutContext() {
    return current?.stored.session
      ? { session: current.stored.session, api: current.api, adapters }
      : null;
  }

  /** Sends pending work and returns warnings about what remains. */
  async function prepareSignOut(): Promise<string[]> {
    const context = getSignOutContext();
    return context ? collectSignOutWarnings(signOutSteps, context) : [];
  }

  async function signOut(notices: string[] = []): Promise<void> {
    if (!current) return;
    const context = getSignOutContext();
    current = null;
    store.setState({ status: 'signingOut' });
    await Promise.allSettled([
      sessionStorage.removeValue(),
      removePersistedCache(),
    ]);
    if (context) await runSessionCleanup(signOutSteps, context);
    await Promise.allSettled([
      applyTimeout(signOutOfFirebase(auth), SIGN_OUT_TIMEOUT_MS),
    ]);
    dismissFeedback();
    pendingLinkStore.setState(null);
    isSigningOut = false;
    store.setState({ status: 'signedOut', notices });
  }

  async function signOutIfRefused(error: unknown): Promise<void> {
    if (
      !current ||
      !hasErrorCode(error, 'org_access_denied', 'unauthenticated')
    )
      return;
    isSigningOut = true;
    const refusedApi = current.api;
    const warnings = await prepareSignOut();
    if (isCurrentApi(refusedApi))
      await signOut([getErrorText(error), ...warnings]);
  }

  function isCurrentApi(api: ApiClient): boolean {
    return current?.api === api;
  }

  function handleTwoStepError(error: unknown): never {
    void signOutIfRefused(error);
    throw error;
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    refreshSession,
    prepareSignOut,
    signOut,
    requestPasswordReset: (email: string) =>
      authClient.requestPasswordReset(email),

    /** Uses device storage only, so that launch never waits for the network. */
    async restoreSession(): Promise<void> {
      const stored = await sessionStorage.readValue().catch(() => null);
      if (stored) return activateSession(stored, createUserApi(stored));
      store.setState({ status: 'signedOut', notices: [] });
      // The iOS Keychain retains tokens after the app is uninstalled.
      await Promise.allSettled([signOutOfFirebase(auth)]);
    },

    async signIn(credentials: Credentials): Promise<void> {
      const { authUser, orgId } = await authClient.signIn(credentials);
      const identity = { orgId, userId: authUser.uid };
      const api = createUserApi(identity);
      const session = await api.getSession().catch(async (error: unknown) => {
        if (hasErrorCode(error, 'two_step_required')) return null;
        await signOutOfFirebase(auth);
        throw hasErrorCode(error, 'org_access_denied')
          ? new ApiError('invalid_credentials', error.message)
          : error;
      });
      isRestored = false;
      activateSession(
        { ...identity, session, twoStep: session ? null : { sentCode: null } },
        api,
      );
    },

    async sendManagerCode(): Promise<void> {
      await auth.authStateReady();
      const { maskedEmail } = await authClient
        .sendManagerCode()
        .catch(handleTwoStepError);
      if (current?.stored.twoStep)
        updateSession({
          twoStep: { sentCode: { maskedEmail, sentAtMs: Date.now() } },
        });
    },

    async verifyManagerCode(code: string): Promise<void> {
      await auth.authStateReady();
      // The code is single-use: a retry after a failed `getSession` must not send it again.
      const token = await auth.currentUser
        ?.getIdTokenResult()
        .catch(() => null);
      if (token?.claims.twoStepVerified !== true)
        await authClient.verifyManagerCode(code).catch(handleTwoStepError);
      if (!current) return;
      const { stored, api: previousApi } = current;
      const api = createUserApi(stored);
      const session = await api.getSession().catch(handleTwoStepError);
      if (isCurrentApi(previousApi))
        activateSession({ ...stored, session, twoStep: null }, api);
    },

    changePassword(
      currentPassword: string,
      newPassword: string,
    ): Promise<void> {
      const result = authClient.changePassword(currentPassword, newPassword);
      passwordChange = Promise.allSettled([result]);
      return result;
    },
  };
}

export type SessionService = ReturnType<typeof createSessionService>;
