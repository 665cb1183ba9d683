import { randomUUID } from 'node:crypto';
import { createOrgContext } from '@shiftlark/functions/context';
import { listSiteReports } from '@shiftlark/functions/reports/report-queries';
import { describe, expect, test } from 'vitest';
import { expectApiError, server } from '../../support/api-test';
import { createPdf, createPng, uploadTestFile } from '../../support/documents';
import { createMessagingPair } from '../../support/messages';
import {
  submitTestIncident,
  submitTestRefusedSale,
} from '../../support/reports';

const createTeam = async () => createMessagingPair(await server.createOrg());
const uploadPhoto = async ({ api }) => uploadTestFile(api, await createPng());

describe('submission', () => {
  test('an incident with photos is stored once, and its managers are notified without the description', async () => {
    const { org, manager, employee } = await createTeam();
    const fields = {
      id: randomUUID(),
      uploadIds: [await uploadPhoto(employee), await uploadPhoto(employee)],
      peopleInvolved: '',
    };
    const report = await submitTestIncident(employee, fields);
    expect(await submitTestIncident(employee, fields)).toEqual(report);
    for (const edit of [
      { location: 'Lounge' },
      { uploadIds: [] },
      { occurredAt: '2027-01-11T08:00:00Z' },
    ]) {
      await expectApiError(
        submitTestIncident(employee, { ...fields, ...edit }),
        'already_sent',
      );
    }

    expect(report).toMatchObject({
      status: 'submitted',
      occurredAt: server.getCurrentTime(),
      peopleInvolved: null,
      photos: fields.uploadIds.map((id) => ({ id })),
    });
    expect((await employee.api.listMyReports()).items).toEqual([report]);
    expect(
      (await manager.api.listTeamReports({ status: 'submitted' })).items,
    ).toEqual([report]);
    expect(await org.listNotifications(manager)).toMatchObject([
      {
        title: 'Incident reported',
        body: 'Amy Lee reported an incident at Harbour House',
      },
    ]);
    expect(
      (
        await manager.api.getReportPhotoUrl({
          reportId: report.id,
          fileId: fields.uploadIds[0],
        })
      ).fileUrl,
    ).toContain(fields.uploadIds[0]);
  });

  test('a refused sale needs only a product and a reason that fits it', async () => {
    const { employee } = await createTeam();
    expect(
      await submitTestRefusedSale(employee, {
        productCategory: 'tobacco',
        refusalReason: 'born_from_2009',
      }),
    ).toMatchObject({
      kind: 'refused_sale',
      location: 'Harbour House',
      description: 'Tobacco: Born in 2009 or later',
      customerDescription: null,
    });
    await expectApiError(
      submitTestRefusedSale(employee, { refusalReason: 'born_from_2009' }),
      'invalid_input',
      { field: 'refusalReason' },
    );
  });

  test('an incident outside the limits is refused and stores nothing', async () => {
    const { org, manager, employee } = await createTeam();
    const cases = [
      [{ description: ' 123456789 ' }, 'invalid_input'],
      [{ description: 'a'.repeat(2001) }, 'invalid_input'],
      [{ status: 'closed' }, 'invalid_input'],
      [
        { uploadIds: Array.from({ length: 6 }, () => randomUUID()) },
        'invalid_input',
      ],
      [{ occurredAt: '2027-01-11T09:06:00Z' }, 'report_in_future'],
      [{ uploadIds: [await uploadPhoto(manager)] }, 'upload_unavailable'],
      [
        { uploadIds: [await uploadTestFile(employee.api, await createPdf())] },
        'photo_required',
      ],
      [{ siteId: (await org.createSite()).id }, 'not_found'],
    ];
    for (const [fields, code] of cases)
      await expectApiError(submitTestIncident(employee, fields), code);
    expect((await employee.api.listMyReports()).items).toEqual([]);

    for (const length of [10, 2000])
      await submitTestIncident(employee, { description: 'a'.repeat(length) });
    expect((await employee.api.listMyReports()).items).toHaveLength(2);
  });
});

describe('review', () => {
  test('a report moves forward only, and its author is told once per step', async () => {
    const { org, manager, employee } = await createTeam();
    const otherManager = await org.createManager({ name: 'David Osei' });
    const { id: reportId } = await submitTestIncident(employee);
    const review = { reportId, status: 'reviewed', note: 'Mat ordered' };

    await manager.api.reviewReport(review);
    await manager.api.reviewReport(review);
    await expectApiError(
      otherManager.api.reviewReport(review),
      'already_decided',
      { deciderName: manager.name },
    );
    await otherManager.api.reviewReport({ reportId, status: 'closed' });
    await expectApiError(manager.api.reviewReport(review), 'already_decided', {
      deciderName: 'David Osei',
    });

    expect(await employee.api.getReport({ reportId })).toMatchObject({
      status: 'closed',
      reviews: [
        { status: 'reviewed', note: 'Mat ordered' },
        { status: 'closed', reviewerName: 'David Osei' },
      ],
    });
    expect(await org.listNotifications(employee)).toHaveLength(2);
    expect(
      (await manager.api.listTeamReports({ status: 'submitted' })).items,
    ).toEqual([]);
  });

  test('a colleague, another site and another organisation cannot reach a report', async () => {
    const { org, employee } = await createTeam();
    const fileId = await uploadPhoto(employee);
    const { id: reportId } = await submitTestIncident(employee, {
      uploadIds: [fileId],
    });
    const colleague = await org.createEmployee();
    const colleagueReport = await submitTestIncident(colleague);
    const otherManagers = [
      await org.createManager({ siteIds: [(await org.createSite()).id] }),
      (await createTeam()).manager,
    ];
    const dataBefore = await org.readAllData();

    for (const { api } of [colleague, ...otherManagers]) {
      await expectApiError(api.getReport({ reportId }), 'not_found');
      await expectApiError(
        api.getReportPhotoUrl({ reportId, fileId }),
        'not_found',
      );
    }
    for (const { api } of otherManagers) {
      await expectApiError(
        api.reviewReport({ reportId, status: 'closed' }),
        'not_found',
      );
      expect(
        (await api.listTeamReports({ status: 'submitted' })).items,
      ).toEqual([]);
    }
    await expectApiError(
      colleague.api.getReportPhotoUrl({ reportId: colleagueReport.id, fileId }),
      'not_found',
    );
    await expectApiError(
      submitTestIncident(colleague, { id: reportId }),
      'not_found',
    );
    expect(await org.readAllData()).toEqual(dataBefore);
  });
});

test('a disabled kind cannot be submitted, listed, read or reviewed', async () => {
  const { org, manager, employee } = await createTeam();
  const incident = await submitTestIncident(employee);
  const { id: reportId } = await submitTestRefusedSale(employee);
  await org.db.org.update({ 'features.refusedSales': false });

  expect((await employee.api.listMyReports()).items).toEqual([incident]);
  await expectApiError(submitTestRefusedSale(employee), 'feature_disabled');
  await expectApiError(
    employee.api.listMyReports({ kind: 'refused_sale' }),
    'feature_disabled',
  );
  await expectApiError(
    employee.api.getReport({ reportId }),
    'feature_disabled',
  );
  await expectApiError(
    manager.api.reviewReport({ reportId, status: 'closed' }),
    'feature_disabled',
  );

  await org.db.org.update({ 'features.incidents': false });
  await expectApiError(employee.api.listMyReports(), 'feature_disabled');
});

test('listSiteReports selects by local date', async () => {
  const { org, employee } = await createTeam();
  server.setCurrentTime('2027-06-09T09:00:00Z');
  for (const occurredAt of [
    '2027-06-06T22:59:00Z',
    '2027-06-06T23:00:00Z',
    '2027-06-07T23:00:00Z',
  ]) {
    await submitTestRefusedSale(employee, { occurredAt });
  }
  const reports = await listSiteReports(
    createOrgContext(server.dependencies, org),
    [org.site.id],
    { startDate: '2027-06-07', endDate: '2027-06-07' },
    'refused_sale',
  );
  expect(reports).toMatchObject([{ occurredAt: '2027-06-06T23:00:00.000Z' }]);
});

test('Home counts the unreviewed incidents at a manager’s sites', async () => {
  const { org, manager, employee } = await createTeam();
  const otherManager = await org.createManager({
    siteIds: [(await org.createSite()).id],
  });
  const countIncidents = async ({ api }) =>
    (await api.getHome()).team.unreviewedIncidentCount;
  const { id: reportId } = await submitTestIncident(employee);
  await submitTestRefusedSale(employee);

  expect(await countIncidents(manager)).toBe(1);
  expect(await countIncidents(otherManager)).toBe(0);
  await manager.api.reviewReport({ reportId, status: 'reviewed' });
  expect(await countIncidents(manager)).toBe(0);
});
