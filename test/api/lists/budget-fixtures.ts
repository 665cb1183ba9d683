import { randomUUID } from 'node:crypto';
import { MAX_SITES_PER_USER } from '@shiftlark/domain/org';
import { expect } from 'vitest';
import { server } from '../../support/api-test';
import { createUserRecords } from '../../support/org';
import { countRows, getReadBudget } from '../../support/read-budget';

/** With this many rows, one read too many per row exceeds the budget. */
export const ROW_COUNT = 10;
export const INDEXES = Array.from({ length: ROW_COUNT }, (_, index) => index);

/** Returns the row count of the response. */
export async function expectWithinBudget(caller, routeName, input) {
  const { result, readCount } = await server.countOperations(() =>
    caller.api[routeName](input),
  );
  expect(readCount, routeName).toBeLessThanOrEqual(getReadBudget(result));
  return countRows(result);
}

export function askAssistant({ api }) {
  return api.askAssistant({ id: randomUUID(), question: 'Hello' });
}

/** Creates a team with the most sites that a user can have, and with managers who have left. */
export async function createTeam() {
  const org = await server.createOrg();
  const sites = await Promise.all(
    Array.from({ length: MAX_SITES_PER_USER - 1 }, () => org.createSite()),
  );
  const siteIds = [org.site, ...sites].map(({ id }) => id);
  const manager = await org.createManager({ siteIds, isAdmin: true });
  const employee = await org.createEmployee({ siteIds });
  await createUserRecords(
    org,
    manager,
    INDEXES.map(() => ({ name: 'A Leaver', employmentEndDate: '2026-06-30' })),
  );
  return { org, siteIds, manager, employee };
}
