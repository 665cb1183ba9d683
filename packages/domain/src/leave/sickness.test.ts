import { describe, expect, it } from 'vitest';
import {
  findReturnViolation,
  findSicknessViolation,
  isFitNoteDue,
  findHolidayOverlap,
} from './sickness';
import { createRequest, createSicknessReport } from './test-fixtures';

const TODAY = '2027-01-11';

describe('isFitNoteDue', () => {
  it.each([
    [null, '2027-01-10', false],
    [null, '2027-01-11', true],
    ['2027-01-10', '2027-01-20', false],
    ['2027-01-11', '2027-01-20', true],
  ])(
    'sickness from 4 January to %s, on %s, gives %s',
    (endDate, today, expected) => {
      expect(
        isFitNoteDue(createSicknessReport('2027-01-04', { endDate }), today),
      ).toBe(expected);
    },
  );
});

describe('findSicknessViolation', () => {
  const reports = [
    createSicknessReport('2027-01-04', { endDate: '2027-01-06' }),
    createSicknessReport('2027-01-10', { endDate: '2027-01-09' }),
  ];

  it.each([
    ['2027-01-06', null, 'sickness_overlap'],
    ['2027-01-07', null, undefined],
    ['2027-01-12', '2027-01-13', undefined],
    ['2027-01-13', null, 'sickness_start_invalid'],
    ['2025-01-11', null, 'sickness_start_invalid'],
    ['2027-01-11', '2027-01-11', 'sickness_expected_return_invalid'],
  ])(
    'startDate %s with expectedReturn %s gives %s',
    (startDate, expectedReturn, expectedCode) => {
      expect(
        findSicknessViolation({ startDate, expectedReturn }, reports, TODAY)
          ?.code,
      ).toBe(expectedCode);
    },
  );

  it('allows one open report', () => {
    const report = createSicknessReport(TODAY);
    expect(findSicknessViolation(report, [report], TODAY)?.code).toBe(
      'sickness_already_open',
    );
  });
});

describe('findReturnViolation', () => {
  it.each([
    ['2027-01-07', 'sickness_return_invalid'],
    ['2027-01-08', undefined],
    ['2027-01-12', undefined],
    ['2027-01-13', 'sickness_return_invalid'],
  ])('returnDate %s gives %s', (returnDate, expectedCode) => {
    expect(
      findReturnViolation(
        createSicknessReport('2027-01-08'),
        returnDate,
        [],
        TODAY,
      )?.code,
    ).toBe(expectedCode);
  });
});

describe('findHolidayOverlap', () => {
  const requests = [
    createRequest('2027-01-07', '2027-01-13', { halfEnd: true }),
    createRequest('2027-01-14', '2027-01-14', { type: 'unpaid' }),
    createRequest('2027-01-15', '2027-01-15', { status: 'pending' }),
  ];

  it.each([
    [{}, 2],
    [{ endDate: '2027-01-10' }, 1],
    [{ expectedReturn: '2027-01-18' }, 3.5],
  ])('sickness from 8 January with %j overlaps %d days', (fields, days) => {
    expect(
      findHolidayOverlap(
        createSicknessReport('2027-01-08', fields),
        requests,
        TODAY,
      ).days,
    ).toBe(days);
  });
});
