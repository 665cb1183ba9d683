import { describe, expect, it } from 'vitest';
import {
  coversWholeShift,
  hasAbsenceOverlap,
  toLeaveAbsence,
  toSicknessAbsence,
} from './absence';
import { countAbsenceDays } from './absence-days';
import { formatDateList, formatLeavePeriod } from './labels';
import {
  createAccount,
  createDraft,
  createRequest,
  createSicknessReport,
} from './test-fixtures';

describe('hasAbsenceOverlap and coversWholeShift', () => {
  // Local time in June is UTC+1, so midday is 11:00Z.
  const absence = toLeaveAbsence(
    createRequest('2027-06-07', '2027-06-10', {
      halfStart: true,
      halfEnd: true,
      restoredDates: ['2027-06-09'],
    }),
  );

  it.each([
    ['06-07T07:00', '06-07T11:00', false, false],
    ['06-07T07:00', '06-07T11:01', true, false],
    ['06-07T11:00', '06-07T19:00', true, true],
    ['06-06T21:00', '06-07T05:00', false, false],
    ['06-08T21:00', '06-09T05:00', true, true],
    ['06-08T23:00', '06-09T23:00', false, false],
    ['06-09T21:00', '06-10T05:00', true, false],
    ['06-10T07:00', '06-10T11:00', true, true],
    ['06-10T10:59', '06-10T16:00', true, false],
    ['06-10T11:00', '06-10T16:00', false, false],
  ])(
    'shift %sZ to %sZ gives %s and %s',
    (start, end, expectedOverlap, expectedCover) => {
      const shift = {
        start: `2027-${start}:00.000Z`,
        end: `2027-${end}:00.000Z`,
      };
      expect(hasAbsenceOverlap(absence, shift, 'Europe/London')).toBe(
        expectedOverlap,
      );
      expect(coversWholeShift(absence, shift, 'Europe/London')).toBe(
        expectedCover,
      );
    },
  );
});

describe('toSicknessAbsence', () => {
  it.each([
    [{}, null],
    [{ expectedReturn: '2027-01-13' }, '2027-01-12'],
    [{ expectedReturn: '2027-01-11' }, null],
    [{ expectedReturn: '2027-01-13', endDate: '2027-01-09' }, '2027-01-09'],
  ])(
    'on 11 January, a report with %j ends on %s and has no reason',
    (fields, expectedEndDate) => {
      const absence = toSicknessAbsence(
        createSicknessReport('2027-01-08', fields),
        '2027-01-11',
      );
      expect(absence.endDate).toBe(expectedEndDate);
      expect(absence).not.toHaveProperty('reason');
    },
  );
});

describe('countAbsenceDays', () => {
  const january = { startDate: '2027-01-01', endDate: '2027-01-31' };
  const february = { startDate: '2027-02-01', endDate: '2027-02-28' };

  it('clips approved leave to the range and keeps each half day on its own date', () => {
    const requests = [
      createRequest('2027-01-28', '2027-02-02', { halfStart: true }),
      createRequest('2027-02-26', '2027-03-02', {
        type: 'unpaid',
        halfEnd: true,
      }),
      createRequest('2027-02-10', '2027-02-10', { type: 'other' }),
      createRequest('2027-02-15', '2027-02-19', { status: 'pending' }),
    ];
    const input = { ...createAccount({ requests }), sicknessReports: [] };
    expect(countAbsenceDays({ ...input, range: january }).holidayDays).toBe(
      1.5,
    );
    expect(countAbsenceDays({ ...input, range: february })).toEqual({
      holidayDays: 2,
      unpaidDays: 1,
      otherDays: 1,
      sickDays: 0,
    });
  });

  it.each([
    [[], 2.5, 2.5],
    [['2027-02-04', '2027-02-05'], 0.5, 4.5],
  ])(
    'counts a date with holiday and sickness once, with restoredDates %j',
    (restoredDates, holidayDays, sickDays) => {
      const account = createAccount({
        requests: [
          createRequest('2027-02-03', '2027-02-05', {
            halfStart: true,
            restoredDates,
          }),
        ],
      });
      const sicknessReports = [
        createSicknessReport('2027-01-29', { endDate: '2027-02-07' }),
      ];
      expect(
        countAbsenceDays({ ...account, sicknessReports, range: february }),
      ).toMatchObject({ holidayDays, sickDays });
    },
  );

  it.each([
    [{}, 4],
    [{ workingDays: [6, 7] }, 2],
    [{ employmentEndDate: '2027-01-07' }, 2],
    [{ hasVariablePattern: true, workingDays: [1, 2] }, 3],
  ])(
    'counts open sickness from Wed 6 to Mon 11 January for profile %j',
    (profile, expectedDays) => {
      const sicknessReports = [
        createSicknessReport('2027-01-06', { expectedReturn: '2027-01-25' }),
      ];
      expect(
        countAbsenceDays({
          ...createAccount({ profile }),
          sicknessReports,
          range: january,
        }).sickDays,
      ).toBe(expectedDays);
    },
  );
});

describe('formatLeavePeriod', () => {
  it.each([
    [
      createDraft('2027-02-01', '2027-02-03', { halfStart: true }),
      'Mon 1 Feb (pm) – Wed 3 Feb',
    ],
    [
      createDraft('2027-02-01', '2027-02-01', { halfEnd: true }),
      'Mon 1 Feb (am)',
    ],
    [createDraft('2027-12-29', '2028-01-05'), 'Wed 29 Dec – Wed 5 Jan 2028'],
  ])('formats period %#', (period, expected) => {
    expect(formatLeavePeriod(period, '2027-01-11')).toBe(expected);
  });
});

it('formatDateList merges consecutive dates', () => {
  expect(
    formatDateList(['2027-01-31', '2027-02-01', '2027-02-02', '2027-02-04']),
  ).toBe('31 Jan – 2 Feb, 4 Feb');
});
