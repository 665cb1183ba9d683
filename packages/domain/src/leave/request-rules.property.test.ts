import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDays } from '../time';
import { calculateLeaveBalance, type LeaveAccount } from './balance';
import {
  calculateApprovalCharge,
  calculateLeaveCharge,
  findApprovalViolation,
  findRequestViolation,
} from './request-rules';
import { createAccount, createDraft, createRequest } from './test-fixtures';
import type { LeaveRequest } from './types';

// The window spans two leave years and three bank holidays.
const FIRST_DATE = '2027-12-22';

const operationArbitrary = fc.record({
  action: fc.constantFrom(
    'request',
    'request',
    'request',
    'approve',
    'approve',
    'reject',
    'cancel',
    'advance',
  ),
  type: fc.constantFrom('holiday', 'holiday', 'holiday', 'unpaid'),
  startOffset: fc.nat(16),
  endOffset: fc.nat(3),
  halfStart: fc.boolean(),
  halfEnd: fc.boolean(),
  workOffsets: fc.array(fc.nat(2), { maxLength: 3 }),
  requestIndex: fc.nat(),
});
type Operation =
  typeof operationArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function applyOperation(
  account: LeaveAccount,
  operation: Operation,
): LeaveAccount {
  const { action, type, halfStart, endOffset, workOffsets } = operation;
  const listWorkDates = (startDate: string) =>
    workOffsets.map((offset) => addDays(startDate, offset));
  if (action === 'advance')
    return { ...account, today: addDays(account.today, 1) };

  if (action === 'request') {
    const startDate = addDays(FIRST_DATE, operation.startOffset);
    const halfEnd = operation.halfEnd && !(halfStart && endOffset === 0);
    const draft = createDraft(startDate, addDays(startDate, endOffset), {
      type,
      halfStart,
      halfEnd,
      workDates: listWorkDates(startDate),
    });
    if (findRequestViolation(draft, account)) return account;
    const request = createRequest(startDate, draft.endDate, {
      ...draft,
      ...calculateLeaveCharge(draft, account),
      status: 'pending',
    });
    return { ...account, requests: [...account.requests, request] };
  }

  const target =
    account.requests[operation.requestIndex % account.requests.length];
  const updateTarget = (fields: Partial<LeaveRequest>) => ({
    ...account,
    requests: account.requests.map((request) =>
      request === target ? { ...request, ...fields } : request,
    ),
  });
  if (action === 'cancel') return updateTarget({ status: 'cancelled' });
  if (target?.status !== 'pending') return account;
  if (action === 'reject') return updateTarget({ status: 'rejected' });
  const workDates = listWorkDates(target.startDate);
  if (findApprovalViolation(target, account, workDates)) return account;
  return updateTarget({
    ...calculateApprovalCharge(target, account, workDates),
    status: 'approved',
  });
}

/** An oracle that shares no code with the rules. */
function listHalfDayKeys({
  chargedDates,
  startDate,
  endDate,
  halfStart,
  halfEnd,
}: LeaveRequest) {
  return chargedDates.flatMap((date) => [
    ...(halfStart && date === startDate ? [] : [`${date} am`]),
    ...(halfEnd && date === endDate ? [] : [`${date} pm`]),
  ]);
}

it('no sequence of operations overdraws a balance or charges a half day twice', () => {
  const profileArbitrary = fc.record({
    entitlementDays: fc.constantFrom(1, 2.5, 3.2, 5),
    hasVariablePattern: fc.boolean(),
    workingDays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 3 }),
  });
  let exhaustedBalanceCount = 0;

  fc.assert(
    fc.property(
      profileArbitrary,
      fc.array(operationArbitrary, { minLength: 20, maxLength: 40 }),
      (profile, operations) => {
        let account = createAccount({ profile, today: FIRST_DATE });
        for (const operation of operations) {
          account = applyOperation(account, operation);
          const activeRequests = account.requests.filter(
            ({ status }) => status === 'pending' || status === 'approved',
          );
          const activeKeys = activeRequests.flatMap(listHalfDayKeys);
          expect(new Set(activeKeys).size).toBe(activeKeys.length);

          const chargedKeys = activeRequests
            .filter(
              ({ type, status }) => type === 'holiday' && status === 'approved',
            )
            .flatMap(listHalfDayKeys);
          for (const year of [2027, 2028]) {
            const { takenDays, bookedDays, remainingDays } =
              calculateLeaveBalance(account, year);
            expect(takenDays + bookedDays).toBe(
              chargedKeys.filter((key) => key.startsWith(String(year))).length /
                2,
            );
            expect(remainingDays).toBeGreaterThanOrEqual(0);
            if (remainingDays < 0.5) exhaustedBalanceCount += 1;
          }
        }
      },
    ),
    { seed: 2027, numRuns: 200 },
  );
  expect(exhaustedBalanceCount).toBeGreaterThan(100);
});
