import { routes } from '@shiftlark/api';
import { managerCodeSchema } from '@shiftlark/domain/auth';
import { Router, type Express } from 'express';
import { sendManagerCode, verifyManagerCode } from './auth/manager-code';
import type { Dependencies, RequestContext } from './context';
import { handlers } from './handlers';
import { createApiRouter } from './http/api-router';
import { authenticateCaller } from './http/authenticate';
import { assertUserActive } from './http/authorize';
import { createExpressApp } from './http/express-app';
import { validateInput } from './http/validate';

/** Returns the Express app of each JSON function, keyed by function name. */
export function createHttpApps(getDependencies: () => Dependencies) {
  function createTwoStepApp(
    handleRequest: (context: RequestContext, body: unknown) => Promise<object>,
  ): Express {
    return createExpressApp(
      Router().post('/', async (request, response) => {
        const { context } = await authenticateCaller(
          getDependencies(),
          request,
        );
        assertUserActive(context.user);
        response.json(await handleRequest(context, request.body));
      }),
    );
  }

  return {
    api: createExpressApp(createApiRouter(getDependencies, routes, handlers)),
    sendManagerCode: createTwoStepApp(sendManagerCode),
    verifyManagerCode: createTwoStepApp((context, body) =>
      verifyManagerCode(context, validateInput(managerCodeSchema, body).code),
    ),
  };
}
