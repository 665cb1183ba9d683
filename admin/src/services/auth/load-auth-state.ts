import {
  createApiClient,
  createTokenGetter,
  hasErrorCode,
  type ApiClient,
  type ApiError,
} from '@shiftlark/api';
import { hasEmploymentEnded, type Org, type User } from '@shiftlark/domain/org';
import { toLocalDate, type LocalDate } from '@shiftlark/domain/time';
import type { Auth } from 'firebase/auth';

export interface AdminSession {
  api: ApiClient;
  user: User;
  org: Org;
  today: LocalDate;
}

export type AuthState =
  | { status: 'signed_out'; error?: ApiError }
  | { status: 'two_step_required' }
  | { status: 'not_admin' }
  | { status: 'signed_in'; session: AdminSession };

export async function loadAuthState(
  auth: Auth,
  functionsUrl: string,
): Promise<AuthState> {
  await auth.authStateReady();
  const authUser = auth.currentUser;
  if (!authUser) return { status: 'signed_out' };

  try {
    const getIdToken = createTokenGetter(authUser);
    await getIdToken(false);
    const { claims } = await authUser.getIdTokenResult();
    const api = createApiClient({
      functionsUrl,
      getIdToken,
      orgId: String(claims.orgId),
    });
    const { user, org } = await api.getSession();
    const today = toLocalDate(new Date().toISOString(), org.timezone);
    if (!user.isAdmin || hasEmploymentEnded(user, today))
      return { status: 'not_admin' };
    return { status: 'signed_in', session: { api, user, org, today } };
  } catch (error) {
    if (
      !hasErrorCode(
        error,
        'two_step_required',
        'unauthenticated',
        'invalid_credentials',
        'org_access_denied',
      )
    )
      throw error;
    if (error.code === 'two_step_required')
      return { status: 'two_step_required' };
    await auth.signOut();
    return { status: 'signed_out', error };
  }
}
