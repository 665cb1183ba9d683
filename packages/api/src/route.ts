import type { FeatureName, RequiredRole } from '@shiftlark/domain/org';
import type { AnyObjectSchema } from 'yup';

export interface RouteDefinition {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Relative to `/v1/orgs/:orgId`. Each `:name` segment is a field of `input`. */
  path: string;
  /** Path parameters plus the JSON body, or the query string where there is no JSON body. */
  input: AnyObjectSchema;
  /** Carries only the response type; see `declareResponse`. */
  response: unknown;
  role: RequiredRole;
  feature?: FeatureName;
  /** Also serves users after their leaving date, or after deactivation as well. */
  allows?: 'leaver' | 'deactivated';
  /** The request body is a file's bytes. */
  hasBinaryBody?: true;
  /** Maximum requests per user in one clock hour. */
  hourlyRateLimit?: number;
}

export type RouteTable = Record<string, RouteDefinition>;

export function declareResponse<Response = void>(): Response {
  return undefined as Response;
}

export function hasJsonBody(route: RouteDefinition): boolean {
  return (
    route.method !== 'GET' && route.method !== 'DELETE' && !route.hasBinaryBody
  );
}
