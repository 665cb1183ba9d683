import { randomUUID } from 'node:crypto';
import { DEFAULT_ORG_SETTINGS } from '@shiftlark/domain/org';
import { createInvitee } from '../../../support/org';
import { buildClockEvent } from '../../../support/timesheet';
import { DRAFT_WEEK_START, NOW } from './records';

const PUBLISHED_SHIFT_VERSION = 2;
const note = 'Agreed by phone';

/**
 * Returns an input for each route that changes records; they are valid in this order.
 * `createId(name)` returns a client-generated id for a record of the same kind as `ids[name]`.
 */
export function createWriteInputs(
  { org, employee, ids, entryVersions },
  createId,
) {
  const { site: siteId, employee: userId, sicknessReport: reportId } = ids;
  const expiresAt = '2028-01-31';
  const shiftFields = {
    userId,
    startTime: '10:00',
    endTime: '18:00',
    breakMin: 30,
    note,
  };
  const { id: _id, ...profile } = createInvitee(org, {
    siteIds: [siteId],
    payrollNumber: randomUUID().slice(0, 8),
    dateOfBirth: '1990-05-17',
    employmentStartDate: '2026-06-02',
    employmentEndDate: '2028-06-02',
    leaveAdjustments: [{ year: 2027, carryOverDays: 1, takenDays: 2 }],
  });
  const getTarget = (name) => ({
    entryId: ids[name],
    version: entryVersions[name],
  });
  const createLeaveFields = (date) => ({
    id: createId('leaveRequest'),
    type: 'holiday',
    startDate: date,
    endDate: date,
    halfStart: false,
    halfEnd: false,
    workDates: [date],
    note,
  });
  const createTimes = (date) => ({
    start: `${date}T08:00:00.000Z`,
    end: `${date}T17:00:00.000Z`,
    breaks: [{ start: `${date}T12:00:00.000Z`, end: `${date}T12:30:00.000Z` }],
  });

  return {
    sendClockEvents: {
      deviceTime: NOW,
      events: [
        buildClockEvent(employee, 'in', NOW, { id: createId('clockEvent') }),
      ],
    },

    askAssistant: {
      id: createId('assistantQuery'),
      question: 'How many hours did Amara work at Riverside last month?',
      userId,
      siteId,
    },

    sendComplianceReminder: { userId },
    recordCheck: {
      id: createId('document'),
      userId,
      kind: 'dbs',
      expiresAt,
      uploadId: ids.checkUpload,
    },
    markDocumentChecked: { documentId: ids.document, expiresAt },
    uploadFile: { uploadId: createId('documentUpload') },
    uploadAdminFile: { uploadId: createId('documentUpload') },
    addDocument: {
      id: createId('document'),
      kind: 'dbs',
      title: 'DBS',
      expiresAt,
      uploadId: ids.documentUpload,
    },
    deleteDocument: { documentId: ids.deletedDocument },
    signDocument: {
      documentId: ids.contract,
      signedName: 'Amy Lee',
      strokePath: 'M1 1L9 9',
    },
    issueDocument: {
      id: createId('contract'),
      userId,
      kind: 'contract',
      title: 'Contract',
      uploadId: ids.contractUpload,
      issuedAt: '2027-01-05',
      expiresAt,
      requiresSignature: true,
    },
    withdrawDocument: { documentId: ids.payslip },
    issuePolicy: {
      id: createId('policy'),
      title: 'Uniform',
      uploadId: ids.policyUpload,
      siteId,
      requiresSignature: true,
    },
    withdrawPolicy: { policyId: ids.policy },

    requestLeave: createLeaveFields('2027-03-03'),
    recordLeave: { ...createLeaveFields('2027-03-04'), userId },
    decideLeaveRequest: {
      requestId: ids.leaveRequest,
      decision: 'approved',
      note,
      workDates: ['2027-03-01'],
      openShiftIds: [ids.leaveShift],
    },
    cancelLeaveRequest: { requestId: ids.cancelledLeaveRequest, note },
    updateExpectedReturn: { reportId, expectedReturn: '2027-01-15' },
    attachFitNote: { reportId, uploadId: ids.fitNoteUpload },
    openSicknessShifts: { reportId, shiftIds: [ids.sicknessShift] },
    restoreHolidayDays: { reportId, dates: ['2027-01-08'] },
    closeSicknessReport: { reportId, returnDate: '2027-01-09' },
    reportSickness: {
      id: createId('sicknessReport'),
      userId,
      startDate: '2027-01-11',
      expectedReturn: '2027-01-13',
      reason: 'cold_flu',
    },

    sendMessage: { id: createId('message'), threadId: ids.thread, body: note },
    markThreadRead: { threadId: ids.thread, sequenceNumber: 1 },
    postAnnouncement: {
      id: createId('announcement'),
      title: 'Fire drill',
      body: note,
      siteIds: [siteId],
    },
    markAnnouncementRead: { announcementId: ids.announcement },
    deleteAnnouncement: { announcementId: ids.announcement },
    markNotificationRead: { notificationId: ids.notification },
    markAllNotificationsRead: {},
    registerPushDevice: { platform: 'ios', deviceToken: 'device-token' },
    unregisterPushDevice: { deviceToken: 'device-token' },

    submitIncident: {
      id: createId('report'),
      siteId,
      occurredAt: NOW,
      location: 'Kitchen',
      description: note,
      peopleInvolved: note,
      uploadIds: [ids.photoUpload],
    },
    submitRefusedSale: {
      id: createId('report'),
      siteId,
      occurredAt: NOW,
      productCategory: 'alcohol',
      refusalReason: 'no_id',
      customerDescription: note,
    },
    reviewReport: { reportId: ids.report, status: 'reviewed', note },

    pickUpShift: { shiftId: ids.openShift, version: PUBLISHED_SHIFT_VERSION },
    offerSwap: {
      id: createId('outgoingSwap'),
      fromShiftId: ids.shift,
      toShiftId: ids.peerShift,
    },
    answerSwap: { swapId: ids.incomingSwap, status: 'accepted' },
    withdrawSwap: { swapId: ids.outgoingSwap },
    decideSwap: { swapId: ids.acceptedSwap, status: 'approved', note },
    createShifts: {
      ...shiftFields,
      id: randomUUID(),
      siteId,
      dates: ['2027-04-06'],
    },
    updateShift: {
      ...shiftFields,
      shiftId: ids.editedShift,
      version: PUBLISHED_SHIFT_VERSION,
      date: '2027-02-02',
    },
    assignShift: {
      shiftId: ids.reassignedShift,
      version: PUBLISHED_SHIFT_VERSION,
      userId: ids.peer,
    },
    deleteShift: {
      shiftId: ids.deletedShift,
      version: PUBLISHED_SHIFT_VERSION,
    },
    copyRotaWeek: {
      siteId,
      weekStart: '2027-04-12',
      sourceWeekStart: DRAFT_WEEK_START,
    },
    publishRotaWeek: { siteId, weekStart: DRAFT_WEEK_START, reviewedAt: NOW },

    proposeTimesheetEntry: {
      id: randomUUID(),
      target: getTarget('entry'),
      siteId,
      times: createTimes('2026-12-14'),
      note,
    },
    replyToTimesheetQuery: {
      ...getTarget('queriedEntry'),
      id: randomUUID(),
      note,
    },
    editTimesheetEntry: {
      id: randomUUID(),
      userId,
      target: getTarget('editedEntry'),
      siteId,
      times: createTimes('2026-12-16'),
      note,
      isApproved: true,
    },
    decideTimesheetEntry: {
      ...getTarget('decidedEntry'),
      id: randomUUID(),
      decision: 'approve',
      note,
    },
    approveTimesheetEntries: {
      id: randomUUID(),
      targets: [getTarget('bulkApprovedEntry')],
    },

    updateOrg: {
      ...DEFAULT_ORG_SETTINGS,
      name: 'Harbour Group',
      features: org.features,
      requiredDocumentKinds: ['dbs'],
    },
    saveSite: {
      id: createId('site'),
      name: `Annexe ${randomUUID()}`,
      lat: 53.8,
      lng: -1.55,
      radiusM: 150,
      plateIds: [randomUUID().slice(0, 8).toUpperCase()],
    },
    inviteUsers: { users: [{ ...profile, id: createId('employee') }] },
    updateUser: {
      ...profile,
      userId: ids.formerEmployee,
      email: `new.${profile.email}`,
      payrollNumber: `N${profile.payrollNumber}`,
    },
    reinviteUser: { userId: ids.formerEmployee },
    deactivateUser: { userId: ids.formerEmployee },
    reactivateUser: { userId: ids.formerEmployee },
  };
}
