import { ApiError, hasJsonBody, type RouteTable } from '@shiftlark/api';
import { Router, type Request } from 'express';
import type { Dependencies, RequestContext } from '../context';
import { migrateOrg } from '../org/migrate-org';
import { authenticateCaller } from './authenticate';
import { authorizeCaller } from './authorize';
import { enforceRateLimit } from './rate-limit';
import { validateInput } from './validate';

type UntypedHandler = (
  context: RequestContext,
  input: never,
  bytes?: Buffer,
) => Promise<unknown>;

function getJsonBody(request: Request): object {
  const body: unknown = request.body;
  if (
    request.is('json') &&
    typeof body === 'object' &&
    body !== null &&
    !Array.isArray(body)
  )
    return body;
  throw new ApiError(
    'invalid_input',
    'The request body must be an object with Content-Type application/json',
  );
}

export function createApiRouter<Routes extends RouteTable>(
  getDependencies: () => Dependencies,
  routes: Routes,
  handlers: Record<keyof Routes, UntypedHandler>,
): Router {
  const router = Router();
  for (const [name, route] of Object.entries(routes)) {
    const method = route.method.toLowerCase() as Lowercase<typeof route.method>;
    router[method](
      `/v1/orgs/:orgId${route.path}`,
      async (request, response) => {
        const caller = await authenticateCaller(getDependencies(), request);
        authorizeCaller(caller, route);

        const { orgId: _orgId, ...pathParameters } = request.params as Record<
          string,
          string
        >;
        const body: unknown = request.body;
        const bytes = Buffer.isBuffer(body) ? body : undefined;
        const fields = hasJsonBody(route)
          ? getJsonBody(request)
          : request.query;
        const input: unknown = validateInput(
          route.input,
          { ...fields, ...pathParameters },
          hasJsonBody(route),
        );

        if (route.hourlyRateLimit)
          await enforceRateLimit(caller.context, name, route.hourlyRateLimit);
        // Clock events use no migrated record, and must not wait for a migration.
        if (name !== 'sendClockEvents') await migrateOrg(caller.context);
        response.json(
          (await handlers[name as keyof Routes](
            caller.context,
            input as never,
            bytes,
          )) ?? null,
        );
      },
    );
  }
  return router;
}
