import { describe, expect, it } from 'vitest';
import {
  calculateApprovalCharge,
  calculateLeaveCharge,
  findApprovalViolation,
  findRequestViolation,
} from './request-rules';
import { createAccount, createDraft, createRequest } from './test-fixtures';

describe('findRequestViolation', () => {
  const requests = [
    createRequest('2027-02-01', '2027-02-02', { halfEnd: true }),
    createRequest('2027-02-08', '2027-02-12', { status: 'pending' }),
    createRequest('2027-02-15', '2027-02-15', { status: 'rejected' }),
    createRequest('2027-02-16', '2027-02-16', { status: 'cancelled' }),
    createRequest('2027-02-22', '2027-02-24', {
      restoredDates: ['2027-02-23'],
    }),
  ];

  it.each([
    ['2027-02-02', '2027-02-03', { halfStart: true }, undefined],
    ['2027-02-02', '2027-02-03', {}, 'leave_overlap'],
    ['2027-02-02', '2027-02-02', { halfEnd: true }, 'leave_overlap'],
    ['2027-02-09', '2027-02-11', {}, 'leave_overlap'],
    ['2027-02-05', '2027-02-13', { type: 'unpaid' }, 'leave_overlap'],
    ['2027-02-15', '2027-02-16', {}, undefined],
    ['2027-02-23', '2027-02-23', {}, undefined],
    ['2027-01-11', '2027-01-11', {}, undefined],
    ['2027-01-10', '2027-01-11', {}, 'leave_in_past'],
    ['2029-12-31', '2030-01-02', {}, 'leave_outside_calendar'],
  ] as const)(
    '%s to %s with %j gives %s',
    (startDate, endDate, fields, expectedCode) => {
      expect(
        findRequestViolation(
          createDraft(startDate, endDate, fields),
          createAccount({ requests }),
        )?.code,
      ).toBe(expectedCode);
    },
  );

  it.each([
    ['2027-01-04', 'leave_before_employment'],
    ['2027-01-05', undefined],
    ['2027-06-30', undefined],
    ['2027-07-01', 'leave_after_employment'],
  ])('with past dates allowed, %s gives %s', (date, expectedCode) => {
    const account = createAccount({
      profile: {
        employmentStartDate: '2027-01-05',
        employmentEndDate: '2027-06-30',
      },
    });
    expect(
      findRequestViolation(createDraft(date), account, {
        allowsPastDates: true,
      })?.code,
    ).toBe(expectedCode);
  });

  it('counts pending days against a new request', () => {
    const pendingRequests = ['2027-02-01', '2027-02-02', '2027-02-03'].map(
      (date) => createRequest(date, date, { status: 'pending' }),
    );
    const findViolation = (pendingCount: number) =>
      findRequestViolation(
        createDraft('2027-02-04'),
        createAccount({
          profile: { entitlementDays: 3 },
          requests: pendingRequests.slice(0, pendingCount),
        }),
      );
    expect(findViolation(2)).toBeNull();
    expect(findViolation(3)).toEqual({
      code: 'leave_balance_insufficient',
      details: { yearLabel: '2027', days: 1, remainingDays: 3, pendingDays: 3 },
    });
  });

  it('checks each leave year separately', () => {
    const draft = createDraft('2027-12-29', '2028-01-05');
    const profile = {
      entitlementDays: 1,
      leaveAdjustments: [{ year: 2027, carryOverDays: 10, takenDays: 0 }],
    };
    expect(
      findRequestViolation(draft, createAccount({ profile }))?.details,
    ).toMatchObject({ yearLabel: '2028', days: 2 });
    expect(
      findRequestViolation(
        draft,
        createAccount({ profile: { entitlementDays: 3 } }),
      ),
    ).toBeNull();
  });

  it('allows unpaid leave and a 0-day holiday on an overdrawn balance', () => {
    const account = createAccount({
      profile: { entitlementDays: 1 },
      requests,
    });
    expect(
      findRequestViolation(
        createDraft('2027-03-01', '2027-03-05', { type: 'unpaid' }),
        account,
      ),
    ).toBeNull();
    expect(findRequestViolation(createDraft('2027-05-03'), account)).toBeNull();
  });
});

describe('variable working pattern', () => {
  const account = createAccount({
    profile: { hasVariablePattern: true, entitlementDays: 2 },
  });
  const draft = createDraft('2027-05-01', '2027-05-07', { halfStart: true });

  it('charges the listed dates once each, including weekends and bank holidays', () => {
    const workDates = ['2027-05-03', '2027-05-01', '2027-05-03'];
    expect(calculateLeaveCharge({ ...draft, workDates }, account)).toEqual({
      chargedDates: ['2027-05-01', '2027-05-03'],
      days: 1.5,
    });
  });

  it('requires work dates inside the range', () => {
    expect(findRequestViolation(draft, account)?.code).toBe(
      'leave_work_dates_missing',
    );
    expect(
      findRequestViolation({ ...draft, workDates: ['2027-05-08'] }, account)
        ?.code,
    ).toBe('leave_work_dates_outside_range');
  });

  it('checks the balance against the dates that the manager chose', () => {
    const request = createRequest('2027-02-01', '2027-02-05', {
      status: 'pending',
    });
    expect(findApprovalViolation(request, account)?.code).toBe(
      'leave_balance_insufficient',
    );
    expect(
      findApprovalViolation(request, account, ['2027-02-01', '2027-02-02']),
    ).toBeNull();
  });

  it('ignores work dates for a fixed pattern', () => {
    const request = createRequest('2027-02-01', '2027-02-05');
    expect(
      calculateLeaveCharge({ ...request, workDates: [] }, createAccount()).days,
    ).toBe(5);
    expect(calculateApprovalCharge(request, createAccount(), []).days).toBe(5);
  });
});

describe('findApprovalViolation', () => {
  const request = createRequest('2027-02-01', '2027-02-02', {
    status: 'pending',
  });

  it.each([
    ['pending', undefined],
    ['approved', 'leave_balance_insufficient'],
  ] as const)('with another %s request gives %s', (status, expectedCode) => {
    const requests = [
      request,
      createRequest('2027-03-01', '2027-03-02', { status }),
    ];
    expect(
      findApprovalViolation(
        request,
        createAccount({ profile: { entitlementDays: 3 }, requests }),
      )?.code,
    ).toBe(expectedCode);
  });
});
