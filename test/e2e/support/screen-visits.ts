import { createThreadId } from '@shiftlark/domain/messages';
import { addDays, getWeekStart } from '@shiftlark/domain/time';

/** Returns the screens that `employee` and `manager` of a seeded organisation open, each with a text of its loaded state. */
export async function listScreenVisits({ db, today }, employee, manager) {
  async function findRecord(collection, field, value, isMatch = () => true) {
    const { docs } = await collection.where(field, '==', value).get();
    return docs.map((snapshot) => snapshot.data()).find(isMatch);
  }
  const findOwnRecord = (collection, isMatch) =>
    findRecord(collection, 'userId', employee.id, isMatch);

  const weekStart = getWeekStart(today);
  const nextWeekStart = addDays(weekStart, 7);
  const lastWeek = {
    startDate: addDays(weekStart, -7),
    endDate: addDays(weekStart, -1),
  };
  const shift = await findOwnRecord(db.shifts, ({ start }) =>
    start.startsWith(addDays(nextWeekStart, 2)),
  );
  const entry = await findOwnRecord(
    db.timesheetEntries,
    ({ status }) => status === 'queried',
  );
  const leave = await findOwnRecord(
    db.leaveRequests,
    ({ status }) => status === 'pending',
  );
  const report = await findOwnRecord(
    db.reports,
    ({ kind, status }) => kind === 'incident' && status === 'submitted',
  );
  const contract = await findOwnRecord(
    db.documents,
    ({ kind }) => kind === 'contract',
  );
  const sickness = await findRecord(
    db.sicknessReports,
    'userName',
    'Grace Mensah',
  );
  const announcement = await findRecord(
    db.announcements,
    'title',
    'Fire drill next week',
  );
  const announcementParams = { announcementId: announcement.id };
  const userId = employee.id;

  // prettier-ignore
  const employeeRows = [
    ['Home', 'Needs your attention'],
    ['ShiftDetail', 'Who else is on', { shiftId: shift.id }],
    ['SwapColleague', 'Callum Reid', { shift }],
    ['OfferSwap', 'you’d work instead', { shift, colleague: manager }],
    ['Timesheet', 'Rowan House', { date: lastWeek.startDate }],
    ['TimesheetEntry', 'has a question', { entryId: entry.id }],
    ['ProposeEntry', 'Send to manager', { entryId: entry.id }],
    ['TimeOff', 'Your requests'],
    ['NewLeaveRequest', 'Type of leave'],
    ['NewSicknessReport', 'First day off'],
    ['Documents', 'Contracts & Policies'],
    ['Document', 'Sign', { documentId: contract.id }],
    ['AddDocument', 'Expiry date'],
    ['Thread', 'first aid refresher', { threadId: createThreadId(userId, manager.id) }],
    ['NewThread', 'Choose a manager'],
    ['Reports', 'My reports'],
    ['NewIncident', 'People involved'],
    ['NewRefusedSale', 'Alcohol'],
    ['Notifications', 'Mark all'],
    ['NotificationSettings', 'Reminders'],
    ['Settings', 'Sign out'],
    ['ChangePassword', 'New password'],
    ['Rota', 'Breaks', { date: nextWeekStart }],
    ['Rota', 'Pick up', { tab: 'open' }],
    ['Rota', 'Needs your reply', { tab: 'swaps' }],
    ['Clock', 'Start break'],
    ['Messages', manager.name],
  ];
  // prettier-ignore
  const managerRows = [
    ['Home', '1 incident to review'],
    ['More', 'My work'],
    ['Approvals', 'Scheduled', { tab: 'timesheets' }],
    ['Approvals', 'after this', { tab: 'leave' }],
    ['Approvals', 'Callum Reid takes', { tab: 'swaps' }],
    ['TimesheetFollowUp', employee.name],
    ['LeaveRequest', 'Waiting for a manager', { requestId: leave.id }],
    ['WhosIn', 'Who’s In'],
    ['RotaEditor', employee.name, { siteId: shift.siteId, date: addDays(weekStart, 14) }],
    ['ShiftForm', 'Recent times', { siteId: shift.siteId, date: nextWeekStart }],
    ['FindCover', 'Assign', { shiftId: shift.id }],
    ['TeamAbsence', 'Whole month'],
    ['LeaveBalance', 'days remaining', { userId }],
    ['SicknessReport', 'Shifts affected', { reportId: sickness.id }],
    ['Compliance', 'people up to date'],
    ['UserCompliance', 'Documents and checks', { userId }],
    ['RecordCheck', 'What did you check?', { userId, userName: employee.name }],
    ['Reports', 'entrance mat', { tab: 'team' }],
    ['Report', 'Mark reviewed', { reportId: report.id }],
    ['Announcement', 'assembly point', announcementParams],
    ['AnnouncementRecipients', 'in your team', announcementParams],
    ['NewAnnouncement', 'Post to'],
    ['ReportsRun', 'Worked of scheduled', lastWeek],
    ['UserHours', 'Entries', { ...lastWeek, userId }],
    ['PayrollExport', 'Check before you export', { ...lastWeek, endDate: today }],
    ['Assistant', 'What do you need to know?'],
  ];
  const toVisit = ([screen, expectedText, params]) => ({
    screen,
    expectedText,
    params,
  });
  return {
    employeeVisits: employeeRows.map(toVisit),
    managerVisits: managerRows.map(toVisit),
  };
}
