import { ApiError } from '@shiftlark/api';
import type { Org, User } from '@shiftlark/domain/org';
import type { Request } from 'express';
import type { Auth, DecodedIdToken } from 'firebase-admin/auth';
import {
  createOrgContext,
  type Dependencies,
  type RequestContext,
} from '../context';
import { createOrgDatabase } from '../db/org-database';

export interface Caller {
  context: RequestContext;
  isTwoStepVerified: boolean;
}

/** Any other code is an outage of Firebase Authentication, which must not sign users out. */
const INVALID_TOKEN_CODES = new Set([
  'auth/argument-error',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/invalid-id-token',
  'auth/user-disabled',
  'auth/user-not-found',
]);

async function verifyBearerToken(
  auth: Auth,
  request: Request,
): Promise<DecodedIdToken> {
  const idToken = /^Bearer (\S+)$/.exec(
    request.headers.authorization ?? '',
  )?.[1];
  if (!idToken)
    throw new ApiError(
      'unauthenticated',
      'The Authorization header has no Bearer token',
    );
  try {
    return await auth.verifyIdToken(idToken, true);
  } catch (error) {
    const { code = '', message = '' } = error as {
      code?: string;
      message?: string;
    };
    // firebase-admin reports a failed download of Google's public keys as auth/argument-error.
    const isKeyFetchFailure =
      /Error (fetching public keys|while making request)/.test(message);
    if (!INVALID_TOKEN_CODES.has(code) || isKeyFetchFailure) throw error;
    throw new ApiError(
      'unauthenticated',
      `ID token verification failed with code ${code}`,
    );
  }
}

export async function authenticateCaller(
  dependencies: Dependencies,
  request: Request,
): Promise<Caller> {
  const token = await verifyBearerToken(dependencies.auth, request);
  const orgId: unknown = token.orgId;
  if (typeof orgId !== 'string' || (request.params.orgId ?? orgId) !== orgId) {
    throw new ApiError(
      'org_access_denied',
      'The orgId claim is missing or differs from :orgId',
    );
  }
  const db = createOrgDatabase(dependencies.firestore, orgId);
  const snapshots = await dependencies.firestore.getAll(
    db.org,
    db.users.doc(token.uid),
  );
  const [org, user] = snapshots.map((snapshot) => snapshot.data()) as [
    Org?,
    User?,
  ];
  if (!org || !user)
    throw new ApiError('org_access_denied', 'The token has no user record');
  return {
    context: { ...createOrgContext(dependencies, org), user },
    isTwoStepVerified: token.twoStepVerified === true,
  };
}
