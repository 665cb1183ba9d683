import { expect, test } from 'vitest';
import {
  createFileName,
  findFileSizeViolation,
  MAX_FILE_BYTE_COUNT,
} from './rules';

test.each([
  ['Payslip 2026/27: March', 'Payslip 2026 27 March.pdf'],
  ['../../contract', 'contract.pdf'],
  ['Umowa – Łukasz Żółć', 'Umowa – Łukasz Żółć.pdf'],
  ['عقد العمل', 'عقد العمل.pdf'],
  ['100%\n"final"?', '100 final.pdf'],
  ['...', 'Document.pdf'],
])('the title %j becomes the file name %j', (title, expected) => {
  expect(createFileName(title, 'application/pdf')).toBe(expected);
});

test('a file name fits in 255 bytes', () => {
  expect(
    new TextEncoder().encode(createFileName('𝒜'.repeat(120), 'image/jpeg'))
      .length,
  ).toBeLessThan(256);
});

test.each([
  [0, 'file_empty'],
  [1, undefined],
  [MAX_FILE_BYTE_COUNT, undefined],
  [MAX_FILE_BYTE_COUNT + 1, 'file_too_large'],
])('byteCount %i has violation %s', (byteCount, expected) => {
  expect(findFileSizeViolation(byteCount)?.code).toBe(expected);
});
