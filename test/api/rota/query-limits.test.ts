import { createOrgContext } from '@shiftlark/functions/context';
import {
  listAssignedShifts,
  listSiteShifts,
} from '@shiftlark/functions/rota/shift-queries';
import { expect, test } from 'vitest';
import { server } from '../../support/api-test';

const ids = Array.from({ length: 60 }, (_, index) => `id-${index}`);
const interval = {
  start: '2027-01-11T00:00:00.000Z',
  end: '2027-01-18T00:00:00.000Z',
};

test.each([listAssignedShifts, listSiteShifts])(
  '%o stays within the query limits of production with 60 ids',
  async (listShifts) => {
    const context = createOrgContext(
      server.dependencies,
      await server.createOrg(),
    );
    expect(await listShifts(context, ids, interval)).toEqual([]);
  },
);
