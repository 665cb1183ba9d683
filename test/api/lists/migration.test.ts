import { randomUUID } from 'node:crypto';
import { findRecord } from '@shiftlark/functions/db/read';
import { getPolicyCopyId } from '@shiftlark/functions/documents/policy-copies';
import { afterEach, expect, test, vi } from 'vitest';
import { server } from '../../support/api-test';
import { issueTestPolicy, signTestDocument } from '../../support/documents';
import { convertToVersion1 } from '../../support/format-versions';
import { reportSickness } from '../../support/leave';
import { buildClockEvent } from '../../support/timesheet';
import { createScheduledTeam } from './fixtures';

afterEach(() => vi.restoreAllMocks());

test('version 1 accepts clock events at once, and gives the same lists after an interrupted migration', async () => {
  const team = await createScheduledTeam();
  const { org, admin, manager, amy } = team;
  const policy = await issueTestPolicy(admin);
  await signTestDocument(amy, getPolicyCopyId(policy.id, amy.id));
  await manager.api.askAssistant({ id: randomUUID(), question: 'Who is in?' });
  const report = await reportSickness(amy, '2027-01-04');
  await amy.api.closeSicknessReport({
    reportId: report.id,
    returnDate: '2027-01-06',
  });
  const [draft] = await team.createDrafts({ userId: manager.id });
  await manager.api.deleteShift({ shiftId: draft.id, version: draft.version });
  await convertToVersion1(org);

  const deviceTime = server.getCurrentTime();
  const { results } = await amy.api.sendClockEvents({
    deviceTime,
    events: [buildClockEvent(amy, 'in', deviceTime)],
  });
  expect(results).toMatchObject([{ syncState: 'sent' }]);
  vi.spyOn(
    server.dependencies.firestore,
    'runTransaction',
  ).mockRejectedValueOnce(new Error('Simulated outage'));
  await expect(manager.api.listLeaveApprovals()).rejects.toMatchObject({
    code: 'internal',
  });
  expect(await findRecord(org.db.org)).not.toHaveProperty('formatVersion');

  expect((await admin.api.listPolicies()).items).toMatchObject([
    { recipientCount: 3, signedCount: 1 },
  ]);
  expect(await findRecord(org.db.org)).toMatchObject({ formatVersion: 2 });
  expect((await manager.api.listAssistantQueries()).items).toHaveLength(1);
  expect(
    await manager.api.listTeamAbsences({
      startDate: '2027-01-04',
      endDate: '2027-01-10',
    }),
  ).toMatchObject([{ id: report.id }]);
  await team.expectCurrentLists();
});
