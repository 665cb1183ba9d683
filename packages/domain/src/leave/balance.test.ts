import { describe, expect, it } from 'vitest';
import { calculateCurrentBalances, calculateLeaveBalance } from './balance';
import { formatLeaveYear } from './labels';
import { createAccount, createRequest } from './test-fixtures';

describe('calculateLeaveBalance', () => {
  it('splits approved holiday at today and reports pending days separately', () => {
    const requests = [
      createRequest('2027-01-07', '2027-01-13'),
      createRequest('2027-02-01', '2027-02-02', {
        status: 'pending',
        halfEnd: true,
      }),
      createRequest('2027-02-08', '2027-02-12', { status: 'rejected' }),
      createRequest('2027-02-15', '2027-02-19', { status: 'cancelled' }),
      createRequest('2027-02-22', '2027-02-23', { type: 'unpaid' }),
      createRequest('2027-02-24', '2027-02-25', {
        type: 'other',
        status: 'pending',
      }),
    ];
    expect(
      calculateLeaveBalance(createAccount({ requests }), 2027),
    ).toMatchObject({
      entitlementDays: 28,
      takenDays: 2,
      bookedDays: 3,
      pendingDays: 1.5,
      remainingDays: 23,
    });
  });

  it('charges no day after the leaving date', () => {
    const account = createAccount({
      profile: { employmentEndDate: '2027-02-02' },
      requests: [
        createRequest('2027-02-01', '2027-02-05'),
        createRequest('2027-06-07', '2027-06-11', { status: 'pending' }),
      ],
    });
    expect(calculateLeaveBalance(account, 2027)).toMatchObject({
      entitlementDays: 2.6,
      bookedDays: 2,
      pendingDays: 0,
      remainingDays: 0.6,
    });
  });

  it('charges each day to the leave year that contains it', () => {
    const requests = [createRequest('2027-12-29', '2028-01-05')];
    expect(calculateCurrentBalances(createAccount({ requests }))).toMatchObject(
      [
        { year: 2027, bookedDays: 3 },
        { year: 2028, bookedDays: 2 },
      ],
    );
  });

  it.each([
    ['2027-04-05', '2026/27', 27],
    ['2027-04-06', '2027/28', 24],
  ])(
    'on %s, a leave year that starts on 6 April is %s',
    (today, expectedLabel, expectedRemainingDays) => {
      const requests = [createRequest('2027-04-05', '2027-04-09')];
      const [balance] = calculateCurrentBalances(
        createAccount({ policy: { leaveYearStart: '04-06' }, requests, today }),
      );
      expect([formatLeaveYear(balance), balance.remainingDays]).toEqual([
        expectedLabel,
        expectedRemainingDays,
      ]);
    },
  );

  it('applies an adjustment to its own year, without float error', () => {
    const profile = {
      workingDays: [1, 2, 3],
      leaveAdjustments: [{ year: 2027, carryOverDays: 0.1, takenDays: 16.2 }],
    };
    expect(calculateCurrentBalances(createAccount({ profile }))).toMatchObject([
      { entitlementDays: 16.9, takenDays: 16.2, remainingDays: 0.7 },
      { entitlementDays: 16.8, takenDays: 0, remainingDays: 16.8 },
    ]);
  });

  it.each([
    [{}, 8, 20],
    [{ workingDays: [2, 3, 4] }, 1, 15.8],
    [{ hasVariablePattern: true }, 0, 28],
    [{ employmentStartDate: '2027-07-01' }, 3, 11],
    [{ region: 'northern-ireland' as const }, 10, 18],
    [{ employmentEndDate: '2027-01-02' }, 0.2, 0],
  ])(
    'deducts the included bank holidays of profile %j',
    (profile, bankHolidayDays, entitlementDays) => {
      const account = createAccount({
        profile,
        policy: { entitlementIncludesBankHolidays: true },
      });
      expect(calculateLeaveBalance(account, 2027)).toMatchObject({
        bankHolidayDays,
        entitlementDays,
      });
    },
  );

  it('keeps the stored charge when the working pattern changes', () => {
    const account = createAccount({
      profile: { workingDays: [1] },
      requests: [createRequest('2027-02-01', '2027-02-05')],
    });
    expect(calculateLeaveBalance(account, 2027).bookedDays).toBe(5);
  });
});
