import { test as baseTest } from '@playwright/test';
import { createDevDependencies } from '../../../dev/functions/dependencies';
import { FUNCTIONS_PATH } from '../../../dev/gateway-contract';
import { testProfile } from '../../support/profile';
import { createTestOrg } from '../../support/test-org';

export { expect } from '@playwright/test';

export const dependencies = createDevDependencies(testProfile);

export function createOrg(settings) {
  return createTestOrg(
    { dependencies, functionsUrl: testProfile.gatewayUrl + FUNCTIONS_PATH },
    settings,
  );
}

export const test = baseTest.extend({
  /** Returns a page in a new browser context, which stands for another phone. */
  openDevice: async ({ browser }, provide) => {
    const contexts = [];
    await provide(async (contextOptions) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
