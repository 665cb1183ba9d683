import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { createCsvFile, formatCsvTable, toDecimalHours } from './csv';

const RANGE = { startDate: '2027-01-04', endDate: '2027-01-10' };

function formatTable(cells) {
  return formatCsvTable({ Value: (cell) => cell, Count: () => 1 }, cells);
}

function parseCell(cell) {
  return Papa.parse(formatTable([cell]).body, {
    delimiter: ',',
    newline: '\r\n',
  }).data[0][0];
}

describe('formatCsvTable', () => {
  it.each([
    '=1+1',
    '+44 113',
    '-2',
    '@SUM(A1)',
    ' =1+1',
    '\t=1',
    '=1+1\nsecond line',
  ])('escapes the formula %j', (text) => {
    expect(parseCell(text)).toBe(`'${text}`);
  });

  it.each([
    '0042',
    '1E5',
    '3/2',
    '12-3',
    '1234567890123456',
    'MAR1',
    '9am',
    'TRUE',
  ])('appends a tab to %j, which Excel would convert', (text) => {
    expect(formatTable([text]).body).toBe(`"${text}\t",1\r\n`);
  });

  it.each([
    '1042',
    'HC-0042',
    'May',
    'Łucja Żółć',
    'Siân Gŵyr',
    'ليلى حسن',
    'a, "b"\nc; d',
  ])('leaves %j unchanged', (text) => {
    expect(parseCell(text)).toBe(text);
  });

  it('leaves numbers and dates convertible', () => {
    expect(formatTable([7.5, { temporal: '2027-01-04' }, null]).body).toBe(
      '7.5,1\r\n2027-01-04,1\r\n,1\r\n',
    );
  });

  it('keeps any text in one cell that is not a formula', () => {
    const textArbitrary = fc.string({
      unit: fc.constantFrom(...'=+-@,;"\'\t\r\n 01aŁ'),
    });
    fc.assert(
      fc.property(textArbitrary, (text) => {
        const cell = parseCell(text);
        expect(cell).toContain(text);
        expect(cell).not.toMatch(/^\s*[=+\-@]/);
      }),
      { seed: 8, numRuns: 500 },
    );
  });
});

describe('createCsvFile', () => {
  it('writes one byte order mark and one header for several pages', () => {
    const tables = [[], ['a'], [], ['b']].map(formatTable);
    expect(createCsvFile('Log', RANGE, tables).content).toBe(
      '\uFEFFValue,Count\r\na,1\r\nb,1\r\n',
    );
  });

  it('removes path characters from the name and keeps the dates', () => {
    expect(createCsvFile('Payroll ../Tŷ Gwyn: 50%', RANGE, []).fileName).toBe(
      'Payroll Tŷ Gwyn 50 2027-01-04 to 2027-01-10.csv',
    );
  });
});

it.each([
  [450, 7.5],
  [460, 7.67],
  [1, 0.02],
  [0, 0],
])('toDecimalHours(%i) is %d', (minutes, expected) => {
  expect(toDecimalHours(minutes)).toBe(expected);
});
