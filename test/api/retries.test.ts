import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { expectApiError } from '../support/api-test';
import { addTestDocument, createPng } from '../support/documents';
import { reportSickness, requestLeave } from '../support/leave';
import { createTeam, editTimes, proposeTimes } from './timesheet/fixtures';
import { buildTimes } from './timesheet/january-times';

/** Each function sends the request `id`, with one value changed if `isEdited`. */
const requestSenders = {
  proposeTimesheetEntry: ({ employee }, id, isEdited) =>
    proposeTimes(
      employee,
      null,
      buildTimes('01:00', isEdited ? '08:00' : '07:00'),
      { id },
    ),
  editTimesheetEntry: ({ manager, employee }, id, isEdited) =>
    editTimes(
      manager,
      employee,
      null,
      buildTimes('01:00', isEdited ? '08:00' : '07:00'),
      { id, isApproved: true },
    ),
  createShifts: ({ org, manager, employee }, id, isEdited) =>
    manager.api.createShifts({
      id,
      siteId: org.site.id,
      userId: employee.id,
      dates: ['2027-01-18'],
      startTime: '09:00',
      endTime: isEdited ? '18:00' : '17:00',
      breakMin: 30,
      note: '',
    }),
  async addDocument({ employee }, id, isEdited) {
    await employee.api.uploadFile({ uploadId: id }, { bytes: createPng() });
    return addTestDocument(employee, {
      id,
      uploadId: id,
      expiresAt: isEdited ? '2028-01-01' : null,
    });
  },
  recordCheck: ({ manager, employee }, id, isEdited) =>
    manager.api.recordCheck({
      id,
      userId: employee.id,
      kind: isEdited ? 'dbs' : 'right_to_work',
      expiresAt: null,
      uploadId: null,
    }),
  requestLeave: ({ employee }, id, isEdited) =>
    requestLeave(employee, '2027-02-01', '2027-02-02', {
      id,
      note: isEdited ? 'Wedding' : '',
    }),
  reportSickness: ({ employee }, id, isEdited) =>
    reportSickness(employee, isEdited ? '2027-01-10' : '2027-01-11', { id }),
};

it.each(Object.keys(requestSenders))(
  '%s accepts an identical retry and refuses an edited one',
  async (routeName) => {
    const team = await createTeam();
    const id = randomUUID();
    const sendRequest = (isEdited) =>
      requestSenders[routeName](team, id, isEdited);
    const response = await sendRequest(false);
    expect(await sendRequest(false)).toMatchObject(response);
    await expectApiError(
      sendRequest(true),
      routeName === 'requestLeave' ? 'leave_already_sent' : 'already_sent',
    );
  },
);
