import { describe, expect, it } from 'vitest';
import { calculateEntitlementDays } from './entitlement';
import { countLeaveDays } from './leave-days';
import { createDraft } from './test-fixtures';

describe('countLeaveDays', () => {
  it.each([
    ['2027-02-01', '2027-02-07', {}, 5],
    ['2027-05-03', '2027-05-07', {}, 4],
    ['2027-05-03', '2027-05-07', { halfStart: true }, 4],
    ['2027-05-03', '2027-05-03', { halfStart: true }, 0],
    ['2027-02-01', '2027-02-05', { workingDays: [1, 2, 3] }, 3],
    ['2027-02-06', '2027-02-07', { workingDays: [6, 7] }, 2],
    ['2027-02-01', '2027-02-02', { halfEnd: true }, 1.5],
    ['2027-02-02', '2027-02-03', { halfStart: true }, 1.5],
    ['2027-02-01', '2027-02-02', { halfStart: true, halfEnd: true }, 1],
    ['2027-02-05', '2027-02-06', { halfEnd: true }, 1],
    ['2027-03-22', '2027-04-02', {}, 8],
    ['2027-10-29', '2027-11-08', {}, 7],
    ['2027-08-02', '2027-08-06', { region: 'scotland' }, 4],
    ['2027-08-02', '2027-08-06', {}, 5],
    ['2027-03-15', '2027-03-19', { region: 'northern-ireland' }, 4],
    ['2027-02-05', '2027-02-01', { halfStart: true }, 0],
  ] as const)(
    '%s to %s with %j counts %d',
    (startDate, endDate, fields, expectedDays) => {
      const pattern = {
        region: 'england-and-wales',
        workingDays: [1, 2, 3, 4, 5],
      } as const;
      expect(
        countLeaveDays({
          ...createDraft(startDate, endDate),
          ...pattern,
          ...fields,
        }),
      ).toBe(expectedDays);
    },
  );
});

describe('calculateEntitlementDays', () => {
  it.each([
    [5, '2027-01-01', null, null, 28],
    [7, '2027-04-06', null, null, 28],
    [3.5, '2027-01-01', null, null, 19.6],
    [3, '2027-01-01', null, null, 16.8],
    [1, '2027-01-01', null, null, 5.6],
    [5, '2019-01-01', '2019-06-01', null, 16.5],
    [3, '2019-04-01', '2019-11-23', null, 7],
    [5, '2019-01-01', null, '2019-06-01', 11.7],
    [5, '2019-01-01', '2019-01-20', '2019-07-18', 13.9],
    [5, '2028-01-01', null, '2028-07-01', 14],
    [5, '2027-01-01', '2027-12-31', null, 2.5],
    [5, '2027-01-01', '2027-01-01', '2027-12-31', 28],
    [5, '2027-01-01', '2020-06-01', '2028-06-01', 28],
    [5, '2027-01-01', '2028-01-01', null, 0],
    [5, '2027-01-01', null, '2026-12-31', 0],
  ])(
    '%d days a week, year from %s, employed %s to %s gives %d',
    (
      workingDaysPerWeek,
      leaveYearStartDate,
      employmentStartDate,
      employmentEndDate,
      expectedDays,
    ) => {
      expect(
        calculateEntitlementDays({
          workingDaysPerWeek,
          leaveYearStartDate,
          employmentStartDate,
          employmentEndDate,
        }),
      ).toBe(expectedDays);
    },
  );

  it.each([
    [{ fullTimeDays: 33 }, 19.8],
    [{ fullTimeDays: 33, annualDays: 20.25 }, 20.25],
    [{ annualDays: 0 }, 0],
    [{ annualDays: 20, employmentStartDate: '2027-07-01' }, 10],
  ])(
    'applies the employer’s figures %j to a three-day week',
    (fields, expectedDays) => {
      expect(
        calculateEntitlementDays({
          workingDaysPerWeek: 3,
          leaveYearStartDate: '2027-01-01',
          ...fields,
        }),
      ).toBe(expectedDays);
    },
  );
});
