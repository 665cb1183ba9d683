import { expect, test } from 'vitest';
import { formatTaxYear, getExpiryStatus } from './rules';
import { signatureSchema } from './schemas';

test.each([
  ['2027-04-05', '2026/27'],
  ['2027-04-06', '2027/28'],
  ['2027-01-31', '2026/27'],
  ['2099-12-31', '2099/00'],
])('a payslip of %s is in tax year %s', (date, expected) => {
  expect(formatTaxYear(date)).toBe(expected);
});

test.each([
  ['2027-01-10', 'expired'],
  ['2027-01-11', 'expiring'],
  ['2027-02-10', 'expiring'],
  ['2027-02-11', 'valid'],
])('on 2027-01-11, expiresAt %s is %s', (expiresAt, expected) => {
  expect(getExpiryStatus(expiresAt, '2027-01-11')).toBe(expected);
});

test.each([
  ['Łucja Wiśniewska', null, true],
  ['محمد', 'M0 0L600 240M5 5L5 5', true],
  ['   ', null, false],
  ['...', null, false],
  ['Amy Lee', '', false],
  ['Amy Lee', 'M0 0A1 1 0 0 0 5 5', false],
])(
  'the validity of signedName %j with strokePath %j is %s',
  (signedName, strokePath, expected) => {
    expect(signatureSchema.isValidSync({ signedName, strokePath })).toBe(
      expected,
    );
  },
);
