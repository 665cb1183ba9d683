import { expect, test } from 'vitest';
import { matchPayslips } from './match-payslips';

const users = [
  ['ann', 'Ann Lee', '1001'],
  ['mary', 'Mary Ann Lee', '10011'],
  ['john1', 'John Smith', 'E-0042'],
  ['john2', 'John Smith', 'E-0043'],
  ['lucja', 'Łucja O’Neill-Wójcik', null],
  ['may', 'April May', '1'],
  ['sam', 'Sam Cole', '2027'],
  ['omar', 'عمر خالد', '031'],
].map(([id, name, payrollNumber]) => ({ id, name, payrollNumber }));

const matchFiles = (...fileNames) =>
  matchPayslips(fileNames, users, 'Harbour Care');

test.each([
  ['1001.pdf', 'ann'],
  ['Payslip_001001_2027-01-31.PDF', 'ann'],
  ['Harbour Care - LEE, Ann - 31 Jan 2027 (1).pdf', 'ann'],
  ['AnnLee_Week1.pdf', 'ann'],
  ['Ann Lee 2027.pdf', 'ann'],
  ['A Lee 1001 month 10.pdf', 'ann'],
  ['Lee 1001 June.pdf', 'ann'],
  ['Mary Ann Lee.pdf', 'mary'],
  ['John Smith e43.pdf', 'john2'],
  ['lucja_oneill_wojcik_01.2027.pdf', 'lucja'],
  ['April May - January 2027.pdf', 'may'],
  ['عمر خالد.pdf', 'omar'],
  ['031.pdf', 'omar'],
])('%s matches %s', (fileName, userId) => {
  expect(matchFiles(fileName)).toMatchObject([{ userId }]);
});

test.each([
  ['John Smith.pdf', ['john1', 'john2']],
  ['Ann Lee E-0042.pdf', ['ann', 'john1']],
  ['Ann Lee 1099.pdf', ['ann']],
  ['Jo Ann Lee.pdf', ['ann']],
  ['Zed Brown 1001.pdf', ['ann']],
  ['Joann Leeson.pdf', []],
  ['Payslip 1.pdf', ['may']],
  ['Payslips 2027.pdf', ['sam']],
  ['Payslips 31-01-2027.pdf', []],
])('%s is not assigned', (fileName, candidateIds) => {
  expect(matchFiles(fileName)).toEqual([{ userId: null, candidateIds }]);
});

test('two files for one user are not assigned', () => {
  expect(
    matchFiles('1001.pdf', 'Ann Lee.pdf').map(({ userId }) => userId),
  ).toEqual([null, null]);
});

test('words that every file name shares are ignored', () => {
  const matches = matchFiles(
    'Sage run 1001 Mary Ann Lee.pdf',
    'Sage run 1001 E42.pdf',
    'Sage run 1001.pdf',
  );
  expect(matches.map(({ userId }) => userId)).toEqual(['mary', 'john1', null]);
});
