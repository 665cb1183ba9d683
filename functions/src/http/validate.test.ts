import {
  dateRangeSchema,
  idSchema,
  instantSchema,
  noteSchema,
} from '@shiftlark/domain/common';
import { expect, test } from 'vitest';
import { array, number, object } from 'yup';
import { validateInput } from './validate';

const schema = object({
  id: idSchema,
  note: noteSchema,
  at: instantSchema,
  count: number(),
  rows: array(object({ id: idSchema })),
});

function getValidationError(...parameters) {
  try {
    validateInput(...parameters);
  } catch (error) {
    return error;
  }
}

test('trims text and normalises instants', () => {
  expect(
    validateInput(schema, { note: ' a ', at: '2027-06-07T09:00+01:00' }),
  ).toEqual({ note: 'a', at: '2027-06-07T08:00:00.000Z' });
});

test('replaces a lone surrogate and keeps a surrogate pair', () => {
  expect(validateInput(schema, { note: '👍\ud83d' })).toEqual({
    note: '👍\uFFFD',
  });
});

test('casts the values of a query string', () => {
  expect(validateInput(schema, { count: '5' }, false)).toEqual({ count: 5 });
});

test.each([
  { status: 'approved' },
  { rows: [{ id: 'a', status: 'approved' }] },
  { constructor: 'a' },
  { note: 5 },
  { note: ['a'] },
  { count: '5' },
  { id: 'a/b' },
  { id: '__id__' },
  { id: '' },
  { at: '2027-02-30T09:00:00Z' },
])('refuses %j', (input) => {
  expect(getValidationError(schema, input)).toMatchObject({
    code: 'invalid_input',
  });
});

test("a refusal above a limit names the limit in the user's words", () => {
  expect(getValidationError(schema, { note: 'a'.repeat(501) }).details).toEqual(
    { field: 'note', reason: 'Use 500 characters or fewer' },
  );
  expect(
    getValidationError(dateRangeSchema, {
      startDate: '2027-01-01',
      endDate: '2028-01-02',
    }).details.reason,
  ).toBe('Choose 366 days or fewer');
});
