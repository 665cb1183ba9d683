import { DRAFT_WEEK_START, NOW } from './records';

const range = { startDate: '2026-12-14', endDate: '2027-03-07' };
const cursor = 'record:2027-06-01T00:00:00.000Z';

/** Returns a valid input for each route that changes no record. */
export function createReadInputs({ ids }) {
  const { site: siteId, employee: userId } = ids;
  const siteWeek = { siteId, weekStart: DRAFT_WEEK_START };
  return {
    getSession: {},
    getHome: { omitsAttendance: false },
    getClockStatus: {},

    getHoursReport: { ...range, siteId, userId },
    getTeamPayroll: { ...range, siteId },
    getOrgPayroll: range,
    exportEntries: { ...range, siteId },
    exportReportLog: { ...range, siteId, kind: 'incident' },

    listAssistantQueries: { cursor },

    listCompliance: { siteId },
    getUserCompliance: { userId },
    listDocuments: { category: 'payslips', cursor },
    getDocument: { documentId: ids.payslip },
    getDocumentFileUrl: { documentId: ids.document },
    getSigningCertificateUrl: { documentId: ids.signedContract },
    listIssuedDocuments: { kind: 'payslip', userId, cursor },
    listPolicies: { cursor },
    getPolicyFileUrl: { policyId: ids.policy },
    listPolicySignatures: { policyId: ids.policy, status: 'unsigned', cursor },

    getLeave: { userId },
    listLeaveShifts: { ...range, userId },
    listLeaveUsers: {},
    listLeaveApprovals: { cursor },
    listTeamAbsences: { ...range, siteId },
    getLeaveRequest: { requestId: ids.leaveRequest },
    getSicknessReport: { reportId: ids.sicknessReport },
    getFitNoteUrl: { reportId: ids.sicknessReport, fileId: ids.fitNote },

    listMessageContacts: {},
    listThreads: { cursor },
    getConversation: {
      threadId: ids.thread,
      afterSequenceNumber: 0,
      beforeSequenceNumber: 9,
    },
    listAnnouncements: { cursor },
    getAnnouncement: { announcementId: ids.announcement },
    listAnnouncementRecipients: {
      announcementId: ids.announcement,
      status: 'unread',
      cursor,
    },
    listChanges: { cursor: '1' },
    listNotifications: { cursor },

    listSites: {},
    listUsers: { cursor },
    listAuditRecords: { ...range, userId, cursor },

    listMyReports: { kind: 'incident', cursor },
    listTeamReports: { kind: 'incident', status: 'submitted', cursor },
    getReport: { reportId: ids.report },
    getReportPhotoUrl: { reportId: ids.report, fileId: ids.reportPhoto },

    listMyShifts: range,
    getShift: { shiftId: ids.shift },
    listSiteStaff: { siteId },
    listOpenShifts: { cursor },
    listSwaps: { cursor },
    listSwapOptions: { shiftId: ids.shift, colleagueId: ids.peer },
    listSwapApprovals: { cursor },
    getRotaWeek: siteWeek,
    listRotaRows: { ...siteWeek, cursor },
    listRotaDayRows: { siteId, date: DRAFT_WEEK_START, cursor },
    checkShifts: {
      siteId,
      userId,
      shiftId: ids.shift,
      dates: ['2027-02-01'],
      startTime: '10:00',
      endTime: '18:00',
      breakMin: 30,
    },
    listCoverCandidates: { shiftId: ids.openShift },
    previewPublication: siteWeek,

    getTimesheet: { ...range, userId },
    getTimesheetEntry: { entryId: ids.entry },
    listTimesheetApprovals: { cursor, pageSize: 10 },
    listQueriedEntries: { cursor },
    listRejectedClockEvents: { cursor },
    getAttendance: {},
    listAttendanceRecords: { updatedAfter: NOW, limit: 10 },
  };
}
