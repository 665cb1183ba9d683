import { randomUUID } from 'node:crypto';
import { createManagedPair } from './org';

function createLeaveInput(startDate, endDate, fields) {
  return {
    id: randomUUID(),
    type: 'holiday',
    startDate,
    endDate,
    halfStart: false,
    halfEnd: false,
    ...fields,
  };
}

/** Creates a pending holiday request. */
export function requestLeave(
  user,
  startDate,
  endDate = startDate,
  fields = {},
) {
  return user.api.requestLeave(createLeaveInput(startDate, endDate, fields));
}

/** Creates approved holiday. */
export function recordLeave(
  manager,
  user,
  startDate,
  endDate = startDate,
  fields = {},
) {
  return manager.api.recordLeave(
    createLeaveInput(startDate, endDate, { userId: user.id, ...fields }),
  );
}

export function decideLeave(
  manager,
  request,
  decision = 'approved',
  fields = {},
) {
  return manager.api.decideLeaveRequest({
    requestId: request.id,
    decision,
    ...fields,
  });
}

export function reportSickness(user, startDate, fields = {}) {
  return user.api.reportSickness({
    id: randomUUID(),
    startDate,
    expectedReturn: null,
    reason: 'cold_flu',
    ...fields,
  });
}

export async function getCurrentBalance(user) {
  return (await user.api.getLeave()).balances[0];
}

export function createLeaveTeam(org, employeeFields = {}) {
  return createManagedPair(org, { name: 'Amara Okafor', ...employeeFields });
}
