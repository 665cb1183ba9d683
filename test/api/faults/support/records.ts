import { randomUUID } from 'node:crypto';
import { createThreadId } from '@shiftlark/domain/messages';
import { addDays } from '@shiftlark/domain/time';
import {
  addTestDocument,
  createPng,
  issueTestDocument,
  issueTestPolicy,
  signTestDocument,
  uploadTestFile,
} from '../../../support/documents';
import {
  recordLeave,
  reportSickness,
  requestLeave,
} from '../../../support/leave';
import {
  postTestAnnouncement,
  sendTestMessage,
} from '../../../support/messages';
import { createTestNotification } from '../../../support/notifications';
import { submitTestIncident } from '../../../support/reports';
import { createTestShifts, offerTestSwap } from '../../../support/rota';
import { createWorkedEntry } from '../../../support/timesheet';

export const NOW = '2027-01-11T09:00:00.000Z';
export const DRAFT_WEEK_START = '2027-04-05';

async function createRotaRecords({ org, site, siteText, employee, peer }) {
  const ownerIdsByName = {
    shift: employee.id,
    editedShift: employee.id,
    reassignedShift: employee.id,
    deletedShift: employee.id,
    peerShift: peer.id,
    openShift: null,
    incomingSwapShift: employee.id,
    incomingSwapPeerShift: peer.id,
    outgoingSwapShift: employee.id,
    outgoingSwapPeerShift: peer.id,
    acceptedSwapShift: employee.id,
    acceptedSwapPeerShift: peer.id,
  };
  const rows = [
    ...Object.entries(ownerIdsByName).map(([name, userId], index) => [
      name,
      { userId, date: addDays('2027-02-01', index) },
    ]),
    ['sicknessShift', { userId: employee.id, date: '2027-01-12' }],
    ['leaveShift', { userId: employee.id, date: '2027-03-01' }],
    [
      'draftShift',
      { userId: employee.id, date: DRAFT_WEEK_START, isDraft: true },
    ],
  ];
  const shifts = await createTestShifts(
    org,
    rows.map(([, fields]) => ({ ...fields, siteId: site.id, note: siteText })),
  );
  const ids = Object.fromEntries(
    rows.map(([name], index) => [name, shifts[index].id]),
  );
  const offerSwap = async (user, fromId, toId) =>
    (await offerTestSwap(user, { id: fromId }, { id: toId })).id;
  ids.incomingSwap = await offerSwap(
    peer,
    ids.incomingSwapPeerShift,
    ids.incomingSwapShift,
  );
  ids.outgoingSwap = await offerSwap(
    employee,
    ids.outgoingSwapShift,
    ids.outgoingSwapPeerShift,
  );
  ids.acceptedSwap = await offerSwap(
    employee,
    ids.acceptedSwapShift,
    ids.acceptedSwapPeerShift,
  );
  await peer.api.answerSwap({ swapId: ids.acceptedSwap, status: 'accepted' });
  return ids;
}

async function createTimesheetRecords({ org, site, employee, entryVersions }) {
  const ids = {};
  const names = [
    'entry',
    'queriedEntry',
    'editedEntry',
    'decidedEntry',
    'bulkApprovedEntry',
  ];
  const rows = names.map((_, index) => ({
    userId: employee.id,
    siteId: site.id,
    date: addDays('2026-12-14', index),
    breakMin: 0,
  }));
  await createTestShifts(org, rows);
  for (const [index, name] of names.entries()) {
    const { id, version } = await createWorkedEntry(org, {
      ...rows[index],
      status: name === 'queriedEntry' ? 'queried' : 'pending',
    });
    ids[name] = id;
    entryVersions[name] = version;
  }
  return { ...ids, clockEvent: ids.entry.replace('clock_', '') };
}

async function createLeaveRecords({ manager, employee, privateText }) {
  const createRequest = async (date) =>
    (await requestLeave(employee, date, date, { note: privateText })).id;
  await recordLeave(manager, employee, '2027-01-08');
  const { id: reportId } = await reportSickness(employee, '2027-01-07', {
    expectedReturn: '2027-01-14',
  });
  const uploadId = await uploadTestFile(employee.api);
  await employee.api.attachFitNote({ reportId, uploadId });
  return {
    leaveRequest: await createRequest('2027-03-01'),
    cancelledLeaveRequest: await createRequest('2027-03-02'),
    sicknessReport: reportId,
    fitNote: uploadId,
  };
}

async function createDocumentRecords({
  site,
  admin,
  employee,
  siteText,
  privateText,
}) {
  const fields = { title: privateText };
  const policyFields = { title: siteText, siteId: site.id };
  const signedContract = await issueTestDocument(admin, employee, fields);
  await signTestDocument(employee, signedContract.id);
  return {
    signedContract: signedContract.id,
    contract: (await issueTestDocument(admin, employee, fields)).id,
    payslip: (
      await issueTestDocument(admin, employee, { ...fields, kind: 'payslip' })
    ).id,
    document: (await addTestDocument(employee, fields)).id,
    deletedDocument: (await addTestDocument(employee, fields)).id,
    policy: (await issueTestPolicy(admin, policyFields)).id,
  };
}

async function createUnusedUploads({ admin, manager, employee }) {
  return {
    documentUpload: await uploadTestFile(employee.api),
    fitNoteUpload: await uploadTestFile(employee.api),
    photoUpload: await uploadTestFile(employee.api, createPng()),
    checkUpload: await uploadTestFile(manager.api),
    contractUpload: await uploadTestFile(admin.api),
    policyUpload: await uploadTestFile(admin.api),
  };
}

async function createMessagesAndReports({
  org,
  manager,
  employee,
  siteText,
  privateText,
}) {
  const photoId = await uploadTestFile(employee.api, createPng());
  return {
    thread: createThreadId(manager.id, employee.id),
    message: (await sendTestMessage(manager, employee, privateText)).id,
    announcement: (await postTestAnnouncement(manager, { body: siteText })).id,
    notification: await createTestNotification(org, employee, {
      body: privateText,
    }),
    report: (
      await submitTestIncident(employee, {
        description: privateText,
        uploadIds: [photoId],
      })
    ).id,
    reportPhoto: photoId,
    assistantQuery: (
      await manager.api.askAssistant({
        id: randomUUID(),
        question: privateText,
      })
    ).id,
  };
}

/**
 * Creates an employee with one record of every kind, and a caller for each role, at `existingSite` or a new site.
 * Records that the site's staff can read contain `siteText`; the employee's other records contain `privateText`.
 */
export async function createRecordSet(org, existingSite) {
  const site =
    existingSite ??
    (await org.createSite({ name: `Riverside ${randomUUID().slice(-12)}` }));
  const [, siteText] = site.name.split(' ');
  const userFields = { name: `Amara ${siteText}`, siteIds: [site.id] };
  const [admin, manager, employee, peer, formerEmployee] = await Promise.all([
    org.createAdmin(),
    org.createManager(userFields),
    ...Array.from({ length: 3 }, () => org.createEmployee(userFields)),
  ]);
  const recordSet = {
    org,
    site,
    admin,
    manager,
    employee,
    peer,
    siteText,
    privateText: `Private ${randomUUID()}`,
    entryVersions: {},
  };
  const ids = {
    site: site.id,
    employee: employee.id,
    peer: peer.id,
    formerEmployee: formerEmployee.id,
  };
  for (const createRecords of [
    createRotaRecords,
    createTimesheetRecords,
    createLeaveRecords,
    createDocumentRecords,
    createUnusedUploads,
    createMessagesAndReports,
  ])
    Object.assign(ids, await createRecords(recordSet));
  return { ...recordSet, ids };
}
