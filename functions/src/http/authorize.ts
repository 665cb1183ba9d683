import { ApiError, type RouteDefinition } from '@shiftlark/api';
import {
  hasEmploymentEnded,
  hasRole,
  requiresTwoStep,
  type FeatureName,
  type Org,
  type User,
} from '@shiftlark/domain/org';
import type { Caller } from './authenticate';

export function assertUserActive(user: User): void {
  if (user.status !== 'active')
    throw new ApiError('org_access_denied', `user.status is ${user.status}`);
}

export function assertFeatureEnabled(org: Org, feature: FeatureName): void {
  if (!org.features[feature]) {
    throw new ApiError('feature_disabled', `features.${feature} is false`, {
      feature,
    });
  }
}

export function authorizeCaller(
  { context, isTwoStepVerified }: Caller,
  route: RouteDefinition,
): void {
  const { user, org, today } = context;
  if (route.allows !== 'deactivated') assertUserActive(user);
  if (requiresTwoStep(user) && !isTwoStepVerified) {
    throw new ApiError(
      'two_step_required',
      'The token lacks the twoStepVerified claim',
    );
  }
  if (!route.allows && hasEmploymentEnded(user, today)) {
    throw new ApiError(
      'employment_ended',
      `employmentEndDate ${user.employmentEndDate} has passed`,
    );
  }
  if (!hasRole(user, route.role)) {
    throw new ApiError(
      'role_required',
      `The route requires role ${route.role}`,
      { role: route.role },
    );
  }
  if (route.feature) assertFeatureEnabled(org, route.feature);
}
