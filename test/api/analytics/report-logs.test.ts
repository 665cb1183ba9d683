import { expect, it } from 'vitest';
import { expectApiError, server } from '../../support/api-test';
import {
  submitTestIncident,
  submitTestRefusedSale,
} from '../../support/reports';
import { createTeam, parseTable } from './fixtures';

const TODAY = { startDate: '2027-01-11', endDate: '2027-01-11' };

it("exports each kind separately, with its sign-off and with users' text as text", async () => {
  const { org, manager, amy } = await createTeam({ name: 'Łucja Żółć' });
  await org.db.sites.doc(org.site.id).update({ name: '=1+1' });
  const description = 'She said "careful", then\nليلى slipped.';
  await submitTestIncident(amy, { description });
  const refusal = await submitTestRefusedSale(amy);
  await manager.api.reviewReport({
    reportId: refusal.id,
    status: 'reviewed',
    note: 'Seen',
  });
  const listRows = async (kind) =>
    parseTable((await manager.api.exportReportLog({ ...TODAY, kind })).data);

  expect(await listRows('incident')).toMatchObject([
    {
      'Date and time': '2027-01-11 09:00',
      Site: "'=1+1",
      'What happened': description,
      'Reported by': 'Łucja Żółć',
      Status: 'Submitted',
    },
  ]);
  expect(await listRows('refused_sale')).toMatchObject([
    {
      Product: 'Alcohol',
      Reason: 'No ID shown',
      'Reviewed by': 'Helen Marsden',
      'Reviewed note': 'Seen',
      'Closed by': '',
    },
  ]);
});

it('refuses the log of a kind whose feature is off', async () => {
  const org = await server.createOrg({ features: { refusedSales: false } });
  const { api } = await org.createManager();
  await expectApiError(
    api.exportReportLog({ ...TODAY, kind: 'refused_sale' }),
    'feature_disabled',
  );
});
