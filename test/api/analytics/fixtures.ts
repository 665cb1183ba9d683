import { parseCsv } from '../../support/analytics';
import { server } from '../../support/api-test';
import { createPublishedShift } from '../../support/rota';
import { createWorkedEntry } from '../../support/timesheet';

/** The week before the test server's current time. */
export const WEEK = { startDate: '2027-01-04', endDate: '2027-01-10' };

/** `manager` and `amy` have the first site only; `otherManager` has `otherSite` only. */
export async function createTeam(amyFields = {}) {
  const org = await server.createOrg();
  const otherSite = await org.createSite({ name: 'Mill Lane' });
  const [admin, manager, otherManager, amy] = await Promise.all([
    org.createAdmin({ name: 'Ada Admin' }),
    org.createManager({ name: 'Helen Marsden' }),
    org.createManager({ name: 'Omar Said', siteIds: [otherSite.id] }),
    org.createEmployee({
      name: 'Amy Lee',
      payrollNumber: '1042',
      ...amyFields,
    }),
  ]);
  return {
    org,
    otherSite,
    admin,
    manager,
    otherManager,
    amy,
    addEntry: (user, date, fields = {}) =>
      createWorkedEntry(org, { userId: user.id, date, ...fields }),
    addShift: (user, date, fields = {}) =>
      createPublishedShift(org, { userId: user.id, date, ...fields }),
    setSites: (user, sites) =>
      admin.api.updateUser({
        userId: user.id,
        siteIds: sites.map(({ id }) => id),
      }),
  };
}

export function parseTable({ header, body }) {
  return parseCsv(header + body);
}
